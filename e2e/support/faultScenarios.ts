import { adminFirestore } from '../../dev/admin';
import { publishRecording } from '../../dev/audio/publishRecording';
import { storeReading } from '../../dev/seed/readingDocuments';
import { readProfile, storeFeedback } from '../../dev/testing/accountFixtures';
import { buildSaying } from '../../dev/testing/buildSaying';
import { buildHolyDayOn, buildNotificationRecord } from '../../dev/testing/notificationFixtures';
import { storeOrder, storePaidBook, storeSeller } from '../../dev/testing/orderFixtures';
import { sampleBook } from '../../dev/testing/orderSamples';
import { storeNotificationRecords } from '../../dev/testing/storeNotificationRecords';
import { storeSayings } from '../../dev/testing/storeSayings';
import { testLogins } from '../../dev/testLogins';
import { addDays, getLocalDate } from '../../src/features/common/dates';
import { getTranslator } from '../../src/i18n/locales/translate';
import { fillOrderForm, submitOrderForm } from './checkout';
import { readFieldValues, type Scenario } from './faults';
import { publishReaderBook } from './readerBooks';

const t = getTranslator('tr');
const { user, member, staff } = testLogins;

export interface WriteCase extends Scenario {
  submitLabel: string;
  read: () => Promise<unknown>;
  /** What `read` returns once the write is stored exactly once. */
  expected: unknown;
}

export const SEEDED_TEXT = 'Deneme metni';
export const TYPED_TEXT = 'Yazılan metin';

export const saying = buildSaying(1, { text: SEEDED_TEXT });
export const holyDay = {
  ...buildHolyDayOn(addDays(getLocalDate(Date.now()), 9)),
  name: SEEDED_TEXT,
};
export const paidBook = { ...sampleBook, title: SEEDED_TEXT };

export const seeds = {
  saying: () => storeSayings([saying]),
  holyDay: () => adminFirestore.doc(`holyDays/${holyDay.id}`).set(holyDay),
  freeBook: () => publishReaderBook({ title: SEEDED_TEXT }),
  recording: () =>
    publishRecording(adminFirestore, { id: 'a', title: SEEDED_TEXT, durationSec: 60 }),
  store: () => Promise.all([storeSeller(), storePaidBook(paidBook)]),
  order: () => Promise.all([storeSeller(), storeOrder({ buyer: user, book: paidBook })]),
  feedback: () => storeFeedback({ text: SEEDED_TEXT }),
  record: () => storeNotificationRecords([buildNotificationRecord({ userId: user.id })]),
  reading: () =>
    storeReading({ id: 'a', title: SEEDED_TEXT, holdings: [{ holder: member, taken: [9] }] }),
} satisfies Record<string, Scenario['seed']>;

export function inStaffArea(...taps: string[]): Scenario {
  return { login: staff, path: '/profile', taps: [t('staff.title'), ...taps] };
}

export function inReading(...taps: string[]): Scenario {
  return { seed: seeds.reading, login: member, path: '/readings/a', taps };
}

export function inStore(...taps: string[]): Scenario {
  return { seed: seeds.store, path: '/library', taps: [t('library.segments.store'), ...taps] };
}

/** With the contract accepted. */
export function inOrderReview(): Scenario {
  return {
    ...inStore(SEEDED_TEXT, t('orders.store.order')),
    async prepare(device) {
      await fillOrderForm(device);
      await submitOrderForm(device);
      await device.page.getByRole('checkbox').click();
    },
  };
}

export function inSection(sectionNumber: number, ...taps: string[]): Scenario {
  return inReading(t('readings.sectionTitle', { sectionNumber }), ...taps);
}

export function expectValues(
  path: string,
  field: string,
  ...expected: unknown[]
): Pick<WriteCase, 'read' | 'expected'> {
  return { read: () => readFieldValues(path, field), expected };
}

export function expectProfile(
  field: string,
  expected: unknown,
): Pick<WriteCase, 'read' | 'expected'> {
  return { read: async () => (await readProfile(user.id))?.[field], expected };
}
