import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../features/common/dates';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { isHolyNight } from '../../features/holyDays/holyDayRules';
import { useToday } from '../useClock';

/** "12 gün sonra", "Yarın", or for a kandil's own day "Bu akşam". */
export function useDaysRemainingLabel({ kind, gregorianDate }: HolyDay): string {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), gregorianDate);
  if (dayCount < 0) {
    return t('holyDays.past');
  }
  if (dayCount === 0) {
    return t(isHolyNight(kind) ? 'holyDays.tonight' : 'holyDays.today');
  }
  return t('holyDays.inDays', { count: dayCount });
}
