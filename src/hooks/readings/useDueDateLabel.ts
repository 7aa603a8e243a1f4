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
  const count = countDaysBetween(today, dueDate);
  return count < 0 ? t('readings.due.overdue') : t('readings.due.daysLeft', { count });
}
