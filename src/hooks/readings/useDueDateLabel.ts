import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../features/common/dates';
import { useTurkeyDate } from './useTurkeyDate';

/** The time left until `dueDate`, in words. */
export function useDueDateLabel(dueDate: string | null): string | null {
  const { t } = useTranslation();
  const today = useTurkeyDate();
  if (dueDate === null) {
    return null;
  }
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return t('readings.due.overdue');
  }
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'readings.due.today' : 'readings.due.tomorrow');
  }
  return t('readings.due.daysLeft', { dayCount });
}
