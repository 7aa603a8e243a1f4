import { addDays } from '../common/dates';
import { getGregorianDate, getHijriDate, HIJRI_YEARS } from './hijriCalendar';
import { formatHijriDate } from './holyDayLabels';

it('makes 2026-02-18 30 Şaban, where Umm al-Qura has 1 Ramadan', () => {
  expect(formatHijriDate(getHijriDate('2026-02-18'), 'tr')).toBe('30 Şaban 1447');
});

it.each([
  [1447, '2025-06-26'],
  [1448, '2026-06-16'],
  [1452, '2030-05-03'],
  [1456, '2034-03-21'],
])('begins %i on %s', (year, expectedDate) => {
  expect(getGregorianDate({ year, month: 1, day: 1 })).toBe(expectedDate);
});

it('has no date before the table', () => {
  expect(getHijriDate('2025-06-25')).toBeNull();
});

it('has no date after the table', () => {
  const lastMonthStart = getGregorianDate({ year: HIJRI_YEARS.at(-1), month: 12, day: 1 });

  expect(getHijriDate(addDays(lastMonthStart, 30))).toBeNull();
});

it('refuses to convert a year outside the table', () => {
  expect(() => getGregorianDate({ year: 1400, month: 1, day: 1 })).toThrow('received 1400');
});
