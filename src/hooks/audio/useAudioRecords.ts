import type { AudioRecord } from '../../features/audio/audioRecord';
import { subscribeToAudioRecords } from '../../services/firebase/audioRecords';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useServices } from '../useServices';

/** Not saved on the device, because a recording streams and cannot play offline. */
export function useAudioRecords(): LiveListState<AudioRecord> {
  const { firebase } = useServices();
  return useLiveList<AudioRecord>({
    queryKey: ['audioRecords'],
    subscribe: (maxItemCount, observer) =>
      subscribeToAudioRecords(firebase, maxItemCount, observer),
  });
}
