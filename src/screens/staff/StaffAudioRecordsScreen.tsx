import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { formatDuration } from '../../features/audio/formatDuration';
import type { ScreenProps } from '../../navigation/routes';
import { CONTENT_COLLECTIONS } from '../../services/firebase/staffContent';
import { ContentListScreen } from './ContentListScreen';

export function StaffAudioRecordsScreen({
  navigation,
}: ScreenProps<'StaffAudioRecords'>): ReactElement {
  return (
    <ContentListScreen
      content={CONTENT_COLLECTIONS.audioRecords}
      icon={Headphones}
      describeItem={({ title, speaker, durationSec }) => ({
        title,
        details: [speaker, formatDuration(durationSec)],
      })}
      onAdd={() => navigation.navigate('AudioRecordForm')}
      onEdit={(record) => navigation.navigate('AudioRecordForm', { record })}
    />
  );
}
