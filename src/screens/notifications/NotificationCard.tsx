import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../features/common/dates';
import { describeEvent } from '../../features/notifications/notificationContent';
import type { NotificationRecord } from '../../features/notifications/notificationRecord';
import { useToday } from '../../hooks/useClock';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/layout';

const ICON_CIRCLE_SIZE = 44;

interface NotificationCardProps {
  record: NotificationRecord;
  onPress: () => void;
}

export function NotificationCard({ record, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const { event, isRead, createdAt } = record;
  const { title, body } = describeEvent(event, t);
  const isThisYear = useToday().slice(0, 4) === getLocalDate(createdAt).slice(0, 4);
  const circleColor = isRead ? colors.controlBackground : colors.brandTint;

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <View style={[styles.iconCircle, { backgroundColor: circleColor }]}>
          <Icon
            glyph={event.type === 'reading' ? BookOpenCheck : Package}
            color={isRead ? 'secondaryText' : 'brandText'}
          />
        </View>
        <Column isFlexible gap="xs">
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text variant="caption" color="secondaryText">
            {body}
          </Text>
          <Row gap="sm" justify="space-between" isWrapping>
            <Text variant="caption" color="secondaryText">
              {formatDate(createdAt, isThisYear ? 'dayMonthTime' : 'dateTime')}
            </Text>
            {!isRead && <Badge tone="accent" label={t('notifications.inbox.unread')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function NotificationCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Skeleton width={ICON_CIRCLE_SIZE} height={ICON_CIRCLE_SIZE} radius={radii.pill} />
        <Column isFlexible gap="sm">
          <Skeleton width="75%" height={20} />
          <Skeleton />
          <Skeleton width="40%" />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
