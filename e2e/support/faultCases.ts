import { adminFirestore } from '../../dev/admin';
import { publishRecording } from '../../dev/audio/publishRecording';
import { storeReading } from '../../dev/seed/readingDocuments';
import {
  backdateDeletionRequest,
  readProfile,
  saveFeedback,
} from '../../dev/testing/accountFixtures';
import { buildSaying } from '../../dev/testing/buildSaying';
import { buildHolyDayOn, buildNotificationRecord } from '../../dev/testing/notificationFixtures';
import { saveOrder, savePaidBook, saveSeller } from '../../dev/testing/orderFixtures';
import { sampleBook, sampleSeller } from '../../dev/testing/orderSamples';
import { createCityStorage } from '../../dev/testing/prayerTimes';
import { storeNotificationRecords } from '../../dev/testing/storeNotificationRecords';
import { storeSayings } from '../../dev/testing/storeSayings';
import { testLogins } from '../../dev/testLogins';
import { addDays, getLocalDate } from '../../src/features/common/dates';
import { getTranslator } from '../../src/i18n/locales/translate';
import { fillOrderForm, submitOrderForm } from './checkout';
import { readFieldValues, type Scenario } from './faults';
import { BOOK_ID, publishReaderBook } from './readerBooks';
import { downloadAndRead } from './readerDriver';

interface ScreenCase extends Scenario {
  /** Shown once the screen has loaded; by default `SEEDED_TEXT`. */
  content?: string;
}

interface WriteCase extends Scenario {
  submitLabel: string;
  read: () => Promise<unknown>;
  /** What `read` returns once the write is stored exactly once. */
  expected: unknown;
}

interface CallCase extends WriteCase {
  /** Shown once the call has landed. Without it, the form stays open and is submitted again. */
  result?: string;
}

export const SEEDED_TEXT = 'Deneme metni';
const TYPED_TEXT = 'Yazılan metin';

const t = getTranslator('tr');
const { user, member, staff } = testLogins;
const saying = buildSaying(1, { text: SEEDED_TEXT });
const holyDay = { ...buildHolyDayOn(addDays(getLocalDate(Date.now()), 9)), name: SEEDED_TEXT };
const paidBook = { ...sampleBook, title: SEEDED_TEXT };

export const seeds = {
  saying: () => storeSayings([saying]),
  holyDay: () => adminFirestore.doc(`holyDays/${holyDay.id}`).set(holyDay),
  freeBook: () => publishReaderBook({ title: SEEDED_TEXT }),
  recording: () =>
    publishRecording(adminFirestore, { id: 'a', title: SEEDED_TEXT, durationSec: 60 }),
  store: () => Promise.all([saveSeller(), savePaidBook(paidBook)]),
  order: () => Promise.all([saveSeller(), saveOrder({ buyer: user, book: paidBook })]),
  feedback: () => saveFeedback({ text: SEEDED_TEXT }),
  record: () => storeNotificationRecords([buildNotificationRecord({ userId: user.id })]),
  reading: () =>
    storeReading({ id: 'a', title: SEEDED_TEXT, holdings: [{ holder: member, taken: [9] }] }),
} satisfies Record<string, Scenario['seed']>;

function inStaffArea(...taps: string[]): Scenario {
  return { login: staff, path: '/profile', taps: [t('staff.title'), ...taps] };
}

function inReading(...taps: string[]): Scenario {
  return { seed: seeds.reading, login: member, path: '/readings/a', taps };
}

function inSection(sectionNumber: number, ...taps: string[]): Scenario {
  return inReading(t('readings.sectionTitle', { sectionNumber }), ...taps);
}

function expectValues(
  path: string,
  field: string,
  ...expected: unknown[]
): Pick<WriteCase, 'read' | 'expected'> {
  return { read: () => readFieldValues(path, field), expected };
}

function expectProfile(field: string, expected: unknown): Pick<WriteCase, 'read' | 'expected'> {
  return { read: async () => (await readProfile(user.id))?.[field], expected };
}

export const SCREEN_CASES: Record<string, ScreenCase> = {
  Home: { seed: seeds.saying, path: '/' },
  'the readings': { seed: seeds.reading, path: '/readings' },
  'a reading': inReading(),
  'the prayer times': {
    storage: createCityStorage('tr-34'),
    path: '/times',
    content: t('prayerTimes.names.sunrise'),
  },
  'the holy days': { seed: seeds.holyDay, path: '/holy-days' },
  'a holy day': { seed: seeds.holyDay, path: `/holy-days/${holyDay.id}` },
  'the sayings': { seed: seeds.saying, path: '/sayings' },
  'a saying': { seed: seeds.saying, path: `/sayings/${saying.id}` },
  'the free books': { seed: seeds.freeBook, path: '/library' },
  'a free book': { seed: seeds.freeBook, path: `/books/${BOOK_ID}` },
  'the recordings': {
    seed: seeds.recording,
    path: '/library',
    taps: [t('library.segments.audio')],
  },
  'the store': { seed: seeds.store, path: '/library', taps: [t('library.segments.store')] },
  'the orders': { seed: seeds.order, path: '/orders' },
  'an order': { path: '/orders/missing', content: t('orders.detail.notFoundTitle') },
  'the notifications': {
    seed: seeds.record,
    path: '/notifications',
    content: t('notifications.orderStatus.shipped'),
  },
  'the privacy notice': { seed: saveSeller, path: '/privacy', content: sampleSeller.name },
  'the staff’s orders': { ...inStaffArea(t('staff.orders')), seed: seeds.order },
  'the staff’s inbox': { ...inStaffArea(t('staff.inbox')), seed: seeds.feedback },
  'a content list': { ...inStaffArea(t('staff.sayings.title')), seed: seeds.saying },
  'the foundation’s form': {
    ...inStaffArea(t('staff.foundation.title')),
    content: t('staff.foundation.introduction'),
  },
  'the members': { ...inStaffArea(t('staff.members')), content: member.email },
};

export const CALL_CASES: Record<string, CallCase> = {
  feedback: {
    path: '/profile',
    taps: [t('account.feedback.title')],
    inputs: { [t('account.feedback.label')]: TYPED_TEXT },
    submitLabel: t('account.feedback.submit'),
    ...expectValues('feedback', 'text', TYPED_TEXT),
  },
  'a new reading': {
    login: member,
    path: '/readings',
    taps: [t('readings.list.newReading')],
    inputs: { [t('readings.form.title')]: TYPED_TEXT, [t('readings.form.intention')]: TYPED_TEXT },
    submitLabel: t('readings.form.create'),
    ...expectValues('readings', 'title', TYPED_TEXT),
  },
  'an assignment': {
    ...inSection(5, t('readings.section.assign')),
    inputs: { [t('readings.section.assigneeName')]: TYPED_TEXT },
    submitLabel: t('readings.section.confirmAssign'),
    result: t('readings.section.finishForOther'),
    ...expectValues('readings/a/assignees', 'name', TYPED_TEXT),
  },
  'the closing of a reading': {
    ...inReading(t('common.more'), t('readings.menu.close')),
    submitLabel: t('readings.menu.close'),
    result: t('readings.detail.closedMessage'),
    ...expectValues('readings', 'status', 'closed'),
  },
  'an order': {
    seed: seeds.store,
    path: '/library',
    taps: [t('library.segments.store'), SEEDED_TEXT, t('orders.store.order')],
    async prepare(device) {
      await fillOrderForm(device);
      await submitOrderForm(device);
      await device.page.getByRole('checkbox').click();
    },
    submitLabel: t('orders.review.submit'),
    result: t('orders.confirmation.number'),
    ...expectValues('orders', 'userId', user.id),
  },
  'a withdrawal notice': {
    seed: seeds.order,
    path: '/orders',
    taps: [SEEDED_TEXT, t('orders.withdrawal.title')],
    inputs: { [t('common.optional', { label: t('orders.withdrawal.note') })]: TYPED_TEXT },
    submitLabel: t('orders.withdrawal.send'),
    ...expectValues('orders', 'withdrawal.note', TYPED_TEXT),
  },
  'an order’s status': {
    ...inStaffArea(t('staff.orders'), SEEDED_TEXT, t('orders.staff.actions.confirmed.label')),
    seed: seeds.order,
    submitLabel: t('orders.staff.actions.confirmed.confirm'),
    result: t('orders.staff.actions.shipped.label'),
    ...expectValues('orders', 'status', 'confirmed'),
  },
  'a deletion request': {
    path: '/profile',
    taps: [t('account.deletion.action')],
    submitLabel: t('account.deletion.confirm'),
    result: t('account.deletion.cancel'),
    ...expectProfile('status', 'pendingDeletion'),
  },
  'the cancellation of a deletion': {
    seed: () => backdateDeletionRequest(user.id, 1),
    path: '/profile',
    submitLabel: t('account.deletion.cancel'),
    result: t('account.deletion.action'),
    ...expectProfile('status', 'active'),
  },
  'a resolved message': {
    ...inStaffArea(t('staff.inbox')),
    seed: seeds.feedback,
    submitLabel: t('account.inbox.resolve'),
    result: t('account.inbox.open.emptyTitle'),
    ...expectValues('feedback', 'isResolved', true),
  },
  'a role': {
    ...inStaffArea(t('staff.members'), member.email),
    prepare: ({ page }) => page.getByRole('switch').first().click(),
    submitLabel: t('common.save'),
    read: async () => (await readProfile(member.id))?.isMember,
    expected: false,
  },
  'a book’s stock': {
    ...inStaffArea(t('staff.books.title'), SEEDED_TEXT),
    seed: seeds.store,
    inputs: { [t('staff.books.stock')]: String(paidBook.stock + 5) },
    submitLabel: t('common.save'),
    ...expectValues('books', 'stock', paidBook.stock + 5),
  },
};

export const TRANSACTION_CASES: Record<string, WriteCase> = {
  'a name': {
    path: '/profile',
    taps: [t('account.profile.edit')],
    inputs: { [t('account.fields.displayName')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectProfile('displayName', TYPED_TEXT),
  },
  'a favourite': {
    seed: seeds.saying,
    path: `/sayings/${saying.id}`,
    submitLabel: t('sayings.addFavourite'),
    ...expectValues('favourites', 'sayingId', saying.id),
  },
  'a read mark': {
    seed: seeds.record,
    path: '/notifications',
    submitLabel: t('notifications.inbox.markAllRead'),
    ...expectValues('notifications', 'isRead', true),
  },
  'a bookmark': {
    seed: seeds.freeBook,
    path: '/library',
    prepare: async (device) => (await downloadAndRead(device)).showControls(),
    submitLabel: t('reader.bookmarks.add'),
    ...expectValues('bookmarks', 'bookId', BOOK_ID),
  },
  'a finished section': {
    ...inSection(9),
    submitLabel: t('readings.section.finish'),
    ...expectValues('readings/a/sections', 'state', 'finished'),
  },
};
