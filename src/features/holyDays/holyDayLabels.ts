import { tr } from '../../i18n/locales/tr';
import { getTranslator } from '../../i18n/locales/translate';
import type { Language } from '../common/schemas';
import type { HijriDate } from './hijriCalendar';
import type { HolyDay } from './holyDay';

/** Translates a generated name. A name that staff typed is shown as typed, in every language. */
export function getHolyDayName(
  { kind, name }: Pick<HolyDay, 'kind' | 'name'>,
  language: Language,
): string {
  return kind && name === tr.holyDays.names[kind]
    ? getTranslator(language)(`holyDays.names.${kind}`)
    : name;
}

/** Formats as "2 Şaban 1448". */
export function formatHijriDate({ year, month, day }: HijriDate, language: Language): string {
  const monthNames = getTranslator(language)('holyDays.hijriMonths', { returnObjects: true });
  return `${day} ${monthNames[month - 1]} ${year}`;
}

export function formatHolyDayHijriDate(holyDay: HolyDay, language: Language): string {
  const { hijriYear: year, hijriMonth: month, hijriDay: day } = holyDay;
  return formatHijriDate({ year, month, day }, language);
}
