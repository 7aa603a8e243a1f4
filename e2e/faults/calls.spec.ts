import { storeReading } from '../../dev/seed/readingDocuments';
import { backdateDeletionRequest, readProfile } from '../../dev/testing/accountFixtures';
import { storeOrder, storeSeller } from '../../dev/testing/orderFixtures';
import { testLogins } from '../../dev/testLogins';
import { getTranslator } from '../../src/i18n/locales/translate';
import {
  expectInputsKept,
  getControl,
  openScenario,
  readFieldValues,
  submitUnderFault,
} from '../support/faults';
import {
  expectProfile,
  expectValues,
  inOrderReview,
  inReading,
  inSection,
  inStaffArea,
  paidBook,
  SEEDED_TEXT,
  seeds,
  TYPED_TEXT,
  type WriteCase,
} from '../support/faultScenarios';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

const t = getTranslator('tr');
const { user, member, staff } = testLogins;

function seedAssignedSection() {
  return storeReading({ id: 'a', holdings: [{ holder: { displayName: TYPED_TEXT }, taken: [9] }] });
}

/** `result` is shown once the call has landed. Without it, the form is submitted again. */
const CALL_CASES: Record<string, WriteCase & { result?: string }> = {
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
  'an edited reading': {
    ...inReading(t('common.more'), t('readings.menu.edit')),
    inputs: { [t('readings.form.title')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectValues('readings', 'title', TYPED_TEXT),
  },
  'a report': {
    ...inReading(t('common.more'), t('readings.menu.report')),
    login: user,
    inputs: { [t('common.optional', { label: t('readings.report.reason') })]: TYPED_TEXT },
    submitLabel: t('readings.report.send'),
    ...expectValues('feedback', 'text', TYPED_TEXT),
  },
  'the removal of a reading': {
    ...inReading(t('common.more'), t('readings.menu.remove')),
    login: staff,
    submitLabel: t('readings.menu.remove'),
    result: t('readings.detail.notFoundTitle'),
    ...expectValues('readings', 'title'),
  },
  'an assigned section that is finished': {
    ...inSection(9),
    seed: seedAssignedSection,
    submitLabel: t('readings.section.finishForOther'),
    result: t('readings.section.undoFinish'),
    ...expectValues('readings/a/sections', 'state', 'finished'),
  },
  'an assigned section that is released': {
    ...inSection(9, t('readings.section.releaseForOther')),
    seed: seedAssignedSection,
    submitLabel: t('readings.section.releaseForOther'),
    result: t('readings.section.take'),
    ...expectValues('readings/a/sections', 'state'),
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
    ...inOrderReview(),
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
  'a shipment': {
    ...inStaffArea(
      t('staff.orders'),
      t('orders.statuses.confirmed'),
      SEEDED_TEXT,
      t('orders.staff.actions.shipped.label'),
    ),
    seed: () => storeOrder({ buyer: user, book: paidBook, status: 'confirmed' }),
    inputs: { [t('orders.staff.trackingCode')]: 'TR123456' },
    submitLabel: t('orders.staff.actions.shipped.confirm'),
    result: t('orders.staff.actions.delivered.label'),
    ...expectValues('orders', 'trackingCode', 'TR123456'),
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
  'a new saying': {
    ...inStaffArea(t('staff.sayings.title'), t('staff.sayings.add')),
    inputs: {
      [t('staff.sayings.text')]: TYPED_TEXT,
      [t('sayings.author')]: TYPED_TEXT,
      [t('sayings.category')]: TYPED_TEXT,
    },
    submitLabel: t('common.save'),
    ...expectValues('sayings', 'text', TYPED_TEXT),
  },
  'a holy day': {
    ...inStaffArea(t('staff.holyDays.title'), SEEDED_TEXT),
    seed: seeds.holyDay,
    inputs: { [t('staff.holyDays.name')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectValues('holyDays', 'name', TYPED_TEXT),
  },
  'a free book': {
    ...inStaffArea(t('staff.books.title'), SEEDED_TEXT),
    seed: seeds.freeBook,
    inputs: { [t('staff.books.description')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectValues('books', 'description', TYPED_TEXT),
  },
  'a recording': {
    ...inStaffArea(t('staff.audioRecords.title'), SEEDED_TEXT),
    seed: seeds.recording,
    inputs: { [t('staff.audioRecords.recordTitle')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectValues('audioRecords', 'title', TYPED_TEXT),
  },
  'the foundation’s details': {
    ...inStaffArea(t('staff.foundation.title')),
    seed: storeSeller,
    inputs: { [t('staff.foundation.name')]: TYPED_TEXT },
    submitLabel: t('common.save'),
    ...expectValues('foundationSettings', 'name', TYPED_TEXT),
  },
};

test.describe('a call that is refused, and then lands after its timeout, is stored once', () => {
  for (const [name, call] of Object.entries(CALL_CASES)) {
    test(name, async ({ openDevice }) => {
      const device = await openScenario(openDevice, call);
      const submitButton = getControl(device, call.submitLabel);

      await submitUnderFault(device, submitButton, 'refuseConnections', 'functions');
      await expect(getVisibleText(device, t('errors.unconfirmed'))).toBeVisible();
      await submitUnderFault(device, submitButton, 'stallConnections', 'functions');
      await expect(getVisibleText(device, t('errors.unconfirmed'))).toBeVisible();
      await expectInputsKept(device, call);
      await device.restoreConnections();
      await expect.poll(call.read).toEqual(call.expected);

      if (call.result) {
        await expect(getVisibleText(device, call.result)).toBeVisible();
      } else {
        await submitButton.click();
        await expect(submitButton).toBeHidden();
      }
      expect(await call.read()).toEqual(call.expected);
    });
  }
});

test('a calendar that is filled after the timeout needs no second fill', async ({ openDevice }) => {
  const device = await openScenario(openDevice, inStaffArea(t('staff.holyDays.title')));
  const fillButton = getControl(device, t('staff.holyDays.fill'));
  await submitUnderFault(device, fillButton, 'refuseConnections', 'functions');
  await getVisibleText(device, t('errors.unconfirmed')).waitFor();
  await submitUnderFault(device, fillButton, 'stallConnections', 'functions');
  await getVisibleText(device, t('errors.unconfirmed')).waitFor();
  await device.restoreConnections();
  await expect.poll(() => readFieldValues('holyDays', 'name')).not.toEqual([]);

  await fillButton.click();

  await expect(getVisibleText(device, t('staff.holyDays.alreadyFilled'))).toBeVisible();
});
