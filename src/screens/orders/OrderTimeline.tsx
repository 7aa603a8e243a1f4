import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Order } from '../../features/orders/order';
import { getTimeline, type TimelineStep } from '../../features/orders/orderStatus';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';

const MARKER_SIZE = 26;

function StepMarker({ status, reachedAt }: TimelineStep): ReactElement {
  const { colors } = useTheme();
  if (reachedAt === null) {
    return <View style={[styles.marker, { backgroundColor: colors.progressTrack }]} />;
  }
  const isCancelled = status === 'cancelled';
  const backgroundColor = isCancelled ? colors.error : colors.brandText;
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      <Icon glyph={isCancelled ? X : Check} color="cardBackground" size={16} />
    </View>
  );
}

function StepLabels({ step, order }: { step: TimelineStep; order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const name = t(`orders.timeline.${step.status}`);
  if (step.reachedAt === null) {
    return (
      <Text
        aria-label={t('orders.timeline.pendingStep', { step: name })}
        variant="bodyStrong"
        color="secondaryText"
      >
        {name}
      </Text>
    );
  }
  const trackingCode = step.status === 'shipped' && order.trackingCode;
  return (
    <>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="caption" color="secondaryText">
        {formatDate(step.reachedAt, 'dayMonthTime')}
      </Text>
      {!!trackingCode && (
        <Row isWrapping gap="xs">
          <Text variant="caption" color="secondaryText">
            {t('orders.timeline.trackingCode')}
          </Text>
          {/* Its own element, because iOS copies a selectable text only as a whole. */}
          <Text selectable variant="captionStrong" style={styles.trackingCode}>
            {trackingCode}
          </Text>
        </Row>
      )}
    </>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { colors } = useTheme();
  const steps = getTimeline(order.statusTimes);
  return (
    <Card>
      <Column>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          return (
            <Row key={step.status} gap="lg" align="stretch">
              <Column align="center">
                <StepMarker {...step} />
                {!isLast && (
                  <View style={[styles.line, { backgroundColor: colors.progressTrack }]} />
                )}
              </Column>
              <Column isFlexible style={!isLast && styles.spacedLabels}>
                <StepLabels step={step} order={order} />
              </Column>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2 },
  spacedLabels: { paddingBottom: spacing.lg },
  trackingCode: { flexShrink: 1 },
});
