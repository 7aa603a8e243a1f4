import { DAY_MS } from '../../src/features/common/dates';
import { SECTION_NUMBERS } from '../../src/features/readings/section';
import { testLogins } from '../testLogins';
import { getDateInDays, storeReading, type ReadingOptions } from './readingDocuments';

const { user, secondUser, member, staff } = testLogins;

/** Two open readings under way, an overdue one and a completed one. */
export function buildSampleReadings(): Record<
  'weekly' | 'holyDay' | 'overdue' | 'completed',
  ReadingOptions
> {
  const getInstantDaysAgo = (dayCount: number): number => Date.now() - dayCount * DAY_MS;
  return {
    weekly: {
      id: 'weekly',
      dueDate: getDateInDays(4),
      createdAt: getInstantDaysAgo(3),
      holdings: [
        { holder: user, taken: [7], finished: [1] },
        { holder: secondUser, taken: [9], finished: [8] },
        { holder: member, finished: [2, 21] },
        { holder: staff, taken: [12], finished: [3] },
        { holder: { displayName: 'Hatice Çelik' }, taken: [23], finished: [4] },
        { holder: { displayName: 'Emine Şahin' }, taken: [5] },
        { holder: { displayName: 'Fatma Tekin' }, finished: [6, 15] },
        { holder: { displayName: 'Osman Türk' }, taken: [16, 19], finished: [10] },
        { holder: { displayName: 'Ümmühan Koç' }, finished: [13, 30] },
      ],
    },
    holyDay: {
      id: 'holy-day',
      title: 'Berat Kandili hatmi',
      intention: 'Berat gecesi duası yapılmak üzere.',
      dueDate: getDateInDays(12),
      createdAt: getInstantDaysAgo(4),
      holdings: [
        { holder: member, taken: [2, 3], finished: [1] },
        { holder: secondUser, taken: [4, 6] },
        { holder: staff, taken: [29, 30] },
      ],
    },
    overdue: {
      id: 'overdue',
      title: 'Talebeler için',
      intention: 'İmtihana girecek talebelerimiz için.',
      dueDate: getDateInDays(-1),
      createdAt: getInstantDaysAgo(8),
      holdings: [
        { holder: member, finished: [1, 2, 3, 4, 5] },
        { holder: secondUser, taken: [10], finished: [6, 7, 8, 9] },
        { holder: { displayName: 'Hatice Çelik' }, taken: [17], finished: [16] },
      ],
    },
    completed: {
      id: 'completed',
      title: 'Üç aylar hatmi',
      intention: 'Vakfımıza emeği geçenlerin ruhuna.',
      dueDate: getDateInDays(-3),
      status: 'completed',
      createdAt: getInstantDaysAgo(10),
      endedAt: getInstantDaysAgo(4),
      holdings: [user, secondUser, member, staff].map((holder, holderIndex, holders) => ({
        holder,
        finished: SECTION_NUMBERS.filter((_, index) => index % holders.length === holderIndex),
      })),
    },
  };
}

export async function seedReadings(): Promise<void> {
  await Promise.all(Object.values(buildSampleReadings()).map(storeReading));
}
