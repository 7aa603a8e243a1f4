import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { CurrentUser } from '../../features/account/userProfile';
import { getRepeatedDueDate } from '../../features/readings/dueDate';
import type { GroupReading } from '../../features/readings/groupReading';
import { canRepeatReading } from '../../features/readings/readingPermissions';
import { useDueDateLabel } from '../../hooks/readings/useDueDateLabel';
import { useTurkeyDate } from '../../hooks/readings/useTurkeyDate';
import { useFormatDate } from '../../hooks/useFormatDate';
import { spacing } from '../../theme/layout';

// The header cuts a longer title off, so the card repeats it.
const MAX_HEADER_TITLE_LENGTH = 26;

const ENDED_BANNERS = {
  completed: { tone: 'brand', icon: CircleCheck },
  closed: { tone: 'neutral', icon: Lock },
} as const;

interface ReadingOverviewProps {
  reading: GroupReading;
  user: CurrentUser;
}

/** What stands above the grid: how the reading ended, its intention and its due date. */
export function ReadingOverview({ reading, user }: ReadingOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const today = useTurkeyDate();
  const dueDateLabel = useDueDateLabel(reading.dueDate);
  const { title, intention, dueDate, status } = reading;

  function openRepeatForm(): void {
    const initialValues = { title, intention, dueDate: getRepeatedDueDate(reading, today) };
    navigation.navigate('ReadingForm', { initialValues });
  }

  return (
    <>
      {status !== 'open' && (
        <Banner
          {...ENDED_BANNERS[status]}
          title={t(`readings.status.${status}`)}
          message={t(`readings.detail.${status}Message`)}
        />
      )}
      <Card background="controlBackground" style={styles.card}>
        {title.length > MAX_HEADER_TITLE_LENGTH && <Text variant="heading">{title}</Text>}
        {intention ? (
          <Text variant="serif" selectable>
            {intention}
          </Text>
        ) : (
          <Text color="secondaryText">{t('readings.detail.erasedIntention')}</Text>
        )}
        {status === 'open' && dueDate !== null && (
          <Text variant="caption" color="secondaryText">
            {t('readings.due.date', { date: formatDate(dueDate, 'dayMonthWeekday') })} ·{' '}
            {dueDateLabel}
          </Text>
        )}
      </Card>
      {canRepeatReading(reading, user) && (
        <Button icon={RotateCcw} label={t('readings.detail.repeat')} onPress={openRepeatForm} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingVertical: spacing.lg } });
