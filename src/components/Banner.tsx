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
  /** Leads the message in bold. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconGlyph;
  actions?: { label: string; onPress: () => void }[];
  /** An action is waiting for the server. */
  isBusy?: boolean;
}

export function Banner({
  title,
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
        <Text variant="caption" color={foreground}>
          {title && (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          )}
          {title && message && ' · '}
          {message}
        </Text>
        {actions && (
          <Row isWrapping style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable
                key={label}
                disabled={isBusy}
                onPress={() => onPress()}
                style={styles.action}
              >
                <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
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

  const message = updatedAt ? describeUpdate(updatedAt) : undefined;
  const actions = onRetry && [{ label: t('common.retry'), onPress: onRetry }];
  return <Banner icon={WifiOff} title={t('common.offline')} message={message} actions={actions} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  actions: { columnGap: spacing.xl, marginBottom: -spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
