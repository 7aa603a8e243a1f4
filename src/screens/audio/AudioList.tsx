import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { useAudioRecords } from '../../hooks/audio/useAudioRecords';
import { AudioRecordCard, AudioRecordCardSkeleton } from './AudioRecordCard';

export function AudioList({ onBrowseBooks }: { onBrowseBooks: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      query={useAudioRecords()}
      renderItem={(record) => <AudioRecordCard record={record} />}
      skeleton={<AudioRecordCardSkeleton />}
      emptyState={
        <EmptyState
          icon={Headphones}
          title={t('audio.emptyTitle')}
          message={t('audio.emptyMessage')}
          action={{ label: t('audio.browseBooks'), onPress: onBrowseBooks }}
        />
      }
    />
  );
}
