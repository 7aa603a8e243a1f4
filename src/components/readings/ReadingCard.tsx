import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHeldSectionNumbers, type GroupReading } from '../../features/readings/groupReading';
import { countSectionStates } from '../../features/readings/section';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useDueDateLabel } from '../../hooks/readings/useDueDateLabel';
import { useFormatDate } from '../../hooks/useFormatDate';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SectionStrip } from './SectionStrip';

function ReadingBadge({ reading }: { reading: GroupReading }): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (reading.status !== 'open') {
    const tone = reading.status === 'completed' ? 'brand' : 'neutral';
    return <Badge tone={tone} label={t(`readings.status.${reading.status}`)} />;
  }
  const heldNumbers = user ? getHeldSectionNumbers(reading, user.id) : [];
  if (heldNumbers.length > 0) {
    const label = t(heldNumbers.length === 1 ? 'readings.heldSection' : 'readings.heldSections', {
      sectionNumber: heldNumbers.at(-1),
      otherNumbers: heldNumbers.slice(0, -1).join(', '),
    });
    return <Badge tone="accent" label={label} />;
  }
  const { free } = countSectionStates(reading.sectionStates);
  return free > 0 ? <Badge label={t('readings.counts.free', { count: free })} /> : null;
}

interface ReadingCardProps {
  reading: GroupReading;
  /** Leaves out the intention and the taken count. */
  isCompact?: boolean;
}

export function ReadingCard({ reading, isCompact = false }: ReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const dueDateLabel = useDueDateLabel(reading.dueDate);
  const { taken, finished } = countSectionStates(reading.sectionStates);
  const countsLabel =
    isCompact || reading.status !== 'open'
      ? t('readings.counts.finishedOfAll', { count: finished })
      : t('readings.counts.takenAndFinished', {
          takenCount: taken + finished,
          finishedCount: finished,
        });

  return (
    <Card onPress={() => navigation.navigate('ReadingDetail', { readingId: reading.id })}>
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="heading" numberOfLines={2}>
          {reading.title || t('readings.untitled')}
        </Text>
        <ReadingBadge reading={reading} />
      </Row>
      {!isCompact && !!reading.intention && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {reading.intention}
        </Text>
      )}
      <SectionStrip states={reading.sectionStates} />
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="caption" color="secondaryText">
          {countsLabel}
        </Text>
        <Text variant="caption" color="secondaryText">
          {reading.endedAt === null ? dueDateLabel : formatDate(reading.endedAt, 'date')}
        </Text>
      </Row>
    </Card>
  );
}
