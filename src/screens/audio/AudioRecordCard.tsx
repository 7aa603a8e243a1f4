import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLAYBACK_ACTIONS } from '../../components/audio/playbackActions';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AudioRecord } from '../../features/audio/audioRecord';
import { formatDuration } from '../../features/audio/formatDuration';
import { usePlayback, usePlaybackController } from '../../hooks/audio/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/layout';

export function AudioRecordCard({ record }: { record: AudioRecord }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = usePlaybackController();
  const status = usePlayback((playback) =>
    playback?.record.id === record.id ? playback.status : null,
  );
  const action = PLAYBACK_ACTIONS[status ?? 'paused'];
  const { title, speaker } = record;
  const duration = formatDuration(record.durationSec);

  return (
    <Card
      label={t('audio.recordLabel', { action: t(action.labelKey), title, speaker, duration })}
      background={status ? 'brandTint' : 'cardBackground'}
      onPress={() => controller.toggle(record)}
      style={styles.card}
    >
      <View
        style={[styles.icon, { backgroundColor: colors[status ? 'brand' : 'controlBackground'] }]}
      >
        <Icon glyph={action.icon} color={status ? 'textOnBrand' : 'brandText'} size={20} />
      </View>
      <Column isFlexible>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {speaker} · {duration}
        </Text>
        {status === 'failed' && (
          <Text role="alert" variant="captionStrong" color="error">
            {t('audio.statuses.failed')} · {t('common.retry')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function AudioRecordCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} radius={radii.pill} />
      <Column gap="sm" isFlexible>
        <Skeleton width="75%" height={18} />
        <Skeleton width="45%" height={14} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
