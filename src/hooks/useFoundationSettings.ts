import {
  foundationSettingsSchema,
  type FoundationSettings,
} from '../features/foundation/foundationSettings';
import { subscribeToFoundationSettings } from '../services/firebase/foundationSettings';
import { useLiveQuery, type LiveQueryState } from './useLiveQuery';
import { useServices } from './useServices';

export function useFoundationSettings(): LiveQueryState<FoundationSettings> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['foundationSettings'],
    subscribe: (observer) => subscribeToFoundationSettings(firebase, observer),
    savedEntry: { key: 'foundationSettings', version: 1, schema: foundationSettingsSchema },
  });
}
