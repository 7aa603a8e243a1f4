import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../features/audio/formatDuration';
import { usePlayback, usePlaybackController } from '../../hooks/audio/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PLAYBACK_ACTIONS } from './playbackActions';
import { PlayerControls } from './PlayerControls';

/** Sits above the tab bar while a recording is open, and opens the player sheet. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const controller = usePlaybackController();
  const playback = usePlayback((state) => state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!playback) {
    return null;
  }

  const { record, status, positionSec, durationSec } = playback;
  const action = PLAYBACK_ACTIONS[status];
  const caption =
    status === 'loading' || status === 'failed'
      ? t(`audio.statuses.${status}`)
      : `${formatDuration(positionSec)} / ${formatDuration(durationSec)}`;

  return (
    <>
      <Row style={[styles.bar, { backgroundColor: colors.brand }]}>
        <Touchable
          aria-label={t('audio.openPlayer', { title: record.title })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.summary}
        >
          <Text
            variant="bodyStrong"
            color="textOnBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {record.title}
          </Text>
          <Text
            variant="caption"
            color="secondaryTextOnBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.caption}
          >
            {caption}
          </Text>
        </Touchable>
        <IconButton
          icon={action.icon}
          label={t(action.labelKey)}
          color="textOnBrand"
          background={null}
          onPress={() => controller.toggle(record)}
        />
        <IconButton
          icon={X}
          label={t('audio.close')}
          color="textOnBrand"
          background={null}
          onPress={() => controller.close()}
        />
      </Row>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <PlayerControls playback={playback} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  summary: { flex: 1, paddingVertical: 10, paddingLeft: spacing.xl },
  caption: { fontVariant: ['tabular-nums'] },
});
