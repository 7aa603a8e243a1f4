import { formatDate, getTranslator } from '../../i18n/locales/translate';
import type { Language } from '../common/schemas';
import type { GroupReading } from './groupReading';
import type { Section } from './section';

/** Ascending numbers, with each run of three or more as a range: "1–4, 7, 9, 10". */
export function formatNumberRanges(numbers: number[]): string {
  const runs: number[][] = [];
  for (const number of numbers) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === number - 1) {
      lastRun.push(number);
    } else {
      runs.push([number]);
    }
  }
  return runs
    .map((run) => (run.length < 3 ? run.join(', ') : `${run[0]}–${run.at(-1)}`))
    .join(', ');
}

interface InvitationOptions {
  reading: Pick<GroupReading, 'id' | 'title' | 'dueDate'>;
  sections: Section[];
  websiteUrl: string;
  language: Language;
}

/** The text leaves the app, so it has no holder's name and no intention, which can name people. */
export function createInvitation({
  reading,
  sections,
  websiteUrl,
  language,
}: InvitationOptions): string {
  const t = getTranslator(language);
  const freeNumbers = sections
    .filter((section) => section.state === 'free')
    .map((section) => section.sectionNumber);
  const lines = [
    reading.title || t('readings.untitled'),
    reading.dueDate &&
      t('readings.invitation.dueDate', {
        date: formatDate(reading.dueDate, 'dayMonthWeekday', language),
      }),
    freeNumbers.length > 0
      ? t('readings.invitation.freeSections', { numbers: formatNumberRanges(freeNumbers) })
      : t('readings.invitation.noFreeSections'),
    `${websiteUrl}/readings/${reading.id}`,
  ];
  return lines.filter(Boolean).join('\n');
}
