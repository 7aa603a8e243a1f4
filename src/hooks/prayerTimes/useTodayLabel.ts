import { getHijriDate, parseHijriDate } from '../../features/holyDays/hijriCalendar';
import { formatHijriDate } from '../../features/holyDays/holyDayLabels';
import { formatDate } from '../../i18n/locales/translate';
import { useToday } from '../useClock';
import { useLanguage } from '../useLanguage';
import { useCurrentDay } from './useCurrentDay';

/** "10 Ocak Pazar · 2 Şaban 1448": the chosen city's date, or else the device's. */
export function useTodayLabel(): string {
  const language = useLanguage();
  const deviceDate = useToday();
  const currentDay = useCurrentDay();
  const date = currentDay?.date ?? deviceDate;
  // The server's Hijri table can be longer than this release's.
  const hijriDate = currentDay?.hijriDate
    ? parseHijriDate(currentDay.hijriDate)
    : getHijriDate(date);
  const gregorianLabel = formatDate(date, 'dayMonthWeekday', language);
  if (!hijriDate) {
    return gregorianLabel;
  }
  // No-break spaces make a label that is too long wrap between the two dates.
  return `${gregorianLabel} · ${formatHijriDate(hijriDate, language).replaceAll(' ', '\u00a0')}`;
}
