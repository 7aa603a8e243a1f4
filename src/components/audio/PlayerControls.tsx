import Headphones from 'lucide-react-native/icons/headphones';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../features/audio/formatDuration';
import { usePlaybackController } from '../../hooks/audio/usePlayback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { SKIP_INTERVAL_SEC } from '../../services/audioPlayer';
import type { Playback } from '../../services/playbackController';
import { radii, spacing } from '../../theme/layout';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Slider } from '../Slider';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PLAYBACK_ACTIONS } from './playbackActions';

interface PlayerControlsProps {
  playback: Playback;
}

function SeekBar({ playback }: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const controller = usePlaybackController();
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const { status, durationSec } = playback;
  const positionSec =
    draggedFraction === null ? playback.positionSec : draggedFraction * durationSec;

  function seekToFraction(fraction: number): void {
    controller.seekTo(fraction * durationSec);
    setDraggedFraction(null);
  }

  return (
    <Column>
      <Slider
        label={t('audio.seek')}
        fraction={positionSec / durationSec}
        onDrag={setDraggedFraction}
        onRelease={seekToFraction}
      />
      <Row justify="space-between" style={styles.times}>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {formatDuration(positionSec)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {status === 'loading' && t('audio.statuses.loading')}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.time}>
          {formatDuration(durationSec)}
        </Text>
      </Row>
    </Column>
  );
}

function SkipButton({
  playback,
  direction,
}: PlayerControlsProps & { direction: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = usePlaybackController();
  const labelKey = direction < 0 ? 'audio.skipBackward' : 'audio.skipForward';
  return (
    <Touchable
      aria-label={t(labelKey, { seconds: SKIP_INTERVAL_SEC })}
      onPress={() => controller.seekTo(playback.positionSec + direction * SKIP_INTERVAL_SEC)}
      style={[styles.button, { backgroundColor: colors.controlBackground }]}
    >
      <Icon glyph={direction < 0 ? RotateCcw : RotateCw} size={20} />
      <Text variant="label" color="brandText" allowFontScaling={false}>
        {t('audio.seconds', { seconds: SKIP_INTERVAL_SEC })}
      </Text>
    </Touchable>
  );
}

/** The content of the player sheet. */
export function PlayerControls({ playback }: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const controller = usePlaybackController();
  const { record, status } = playback;
  const action = PLAYBACK_ACTIONS[status];

  return (
    <Column gap="lg">
      <Row gap="lg">
        <View style={[styles.artwork, { backgroundColor: colors.brandTint }]}>
          <Icon glyph={Headphones} size={30} />
        </View>
        <Column isFlexible>
          <Text role="heading" variant="title">
            {record.title}
          </Text>
          <Text color="secondaryText">{record.speaker}</Text>
        </Column>
      </Row>
      {status === 'failed' && (
        <Banner tone="error" message={t(isOnline ? 'errors.playbackFailed' : 'errors.offline')} />
      )}
      <SeekBar playback={playback} />
      <Row gap="xxl" justify="center">
        <SkipButton playback={playback} direction={-1} />
        <Touchable
          aria-label={t(action.labelKey)}
          onPress={() => controller.toggle(record)}
          style={[styles.button, styles.mainButton, { backgroundColor: colors.brand }]}
        >
          <Icon glyph={action.icon} color="textOnBrand" size={30} isFilled={status !== 'failed'} />
        </Touchable>
        <SkipButton playback={playback} direction={1} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: spacing.lg, borderRadius: radii.field },
  // The slider's touch area is much taller than its track.
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
  button: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  mainButton: { width: 76, height: 76 },
});
