import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getLocalDate } from '../features/common/dates';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToday } from '../hooks/useClock';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useFormatDate } from '../hooks/useFormatDate';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/layout';
import { Icon, type IconGlyph } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  /** A bold line above the message. */
  title?: string;
  /** A few words that follow the title on its line. */
  titleDetail?: string;
  message?: string;
  tone?: Tone;
  icon?: IconGlyph;
  actions?: { label: string; onPress: () => void }[];
  /** An action is waiting for the server. */
  isBusy?: boolean;
}

export function Banner({
  title,
  titleDetail,
  message,
  tone = 'accent',
  icon = tone === 'error' ? CircleAlert : Info,
  actions,
  isBusy = false,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (message ?? title) : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color={foreground} size={20} />
      <Column isFlexible>
        {!!title && (
          <Text variant="caption" color={foreground}>
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
            {!!titleDetail && ` · ${titleDetail}`}
          </Text>
        )}
        {!!message && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {actions && (
          <Row isWrapping gap="sm" style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                disabled={isBusy}
                onPress={() => onPress()}
                hitSlop={spacing.xs}
                style={[styles.action, { backgroundColor: colors.cardBackground }]}
              >
                <Text variant="captionStrong" color={foreground}>
                  {label}
                </Text>
              </Touchable>
            ))}
            {isBusy && <ActivityIndicator color={colors[foreground]} />}
          </Row>
        )}
      </Column>
    </View>
  );
}

interface ErrorBannerProps {
  /** Nothing is drawn while it is null. */
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const actions = onRetry && [{ label: t('common.retry'), onPress: onRetry }];
  return error && <Banner tone="error" message={getErrorMessage(error)} actions={actions} />;
}

interface OfflineBannerProps {
  updatedAt?: number;
  onRetry?: () => void;
}

export function OfflineBanner({ updatedAt, onRetry }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();

  function describeUpdate(instant: number): string {
    const time = formatDate(instant, getLocalDate(instant) === today ? 'time' : 'dayMonthTime');
    return t('common.lastUpdate', { time });
  }

  const detail = updatedAt ? describeUpdate(updatedAt) : undefined;
  const actions = onRetry && [{ label: t('common.retry'), onPress: onRetry }];
  return (
    <Banner icon={WifiOff} title={t('common.offline')} titleDetail={detail} actions={actions} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  actions: { marginTop: spacing.sm, paddingVertical: spacing.xs },
  action: {
    // `hitSlop` supplies the rest of the touch target.
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
