import { adminFirestore } from '../../dev/admin';
import { storeReading } from '../../dev/seed/readingDocuments';
import { testLogins } from '../../dev/testLogins';
import { getTranslator } from '../../src/i18n/locales/translate';
import {
  exemptSettingsCommits,
  expectInputsKept,
  FAULTS,
  getControl,
  openScenario,
  submitUnderFault,
  skipTimeoutsUntilVisible,
  readFieldValues,
} from '../support/faults';
import {
  expectProfile,
  expectValues,
  inSection,
  saying,
  seeds,
  TYPED_TEXT,
  type WriteCase,
} from '../support/faultScenarios';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { BOOK_ID } from '../support/readerBooks';
import { downloadAndRead } from '../support/readerDriver';

const t = getTranslator('tr');
const { user, member } = testLogins;

const TRANSACTION_CASES: Record<string, WriteCase> = {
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
  'a removed favourite': {
    seed: () =>
      Promise.all([
        seeds.saying(),
        adminFirestore
          .doc(`favourites/${user.id}_${saying.id}`)
          .set({ userId: user.id, sayingId: saying.id }),
      ]),
    path: `/sayings/${saying.id}`,
    submitLabel: t('sayings.removeFavourite'),
    ...expectValues('favourites', 'sayingId'),
  },
  'a bookmark': {
    seed: seeds.freeBook,
    path: '/library',
    prepare: async (device) => (await downloadAndRead(device)).showControls(),
    submitLabel: t('reader.bookmarks.add'),
    ...expectValues('bookmarks', 'bookId', BOOK_ID),
  },
  'a removed bookmark': {
    seed: seeds.freeBook,
    path: '/library',
    async prepare(device) {
      await (await downloadAndRead(device)).pressControl(t('reader.bookmarks.add'));
    },
    submitLabel: t('reader.bookmarks.remove'),
    ...expectValues('bookmarks', 'bookId'),
  },
  'a taken section': {
    ...inSection(5),
    submitLabel: t('readings.section.take'),
    ...expectValues('readings/a/sections', 'sectionNumber', 5, 9),
  },
  'a finished section': {
    ...inSection(9),
    submitLabel: t('readings.section.finish'),
    ...expectValues('readings/a/sections', 'state', 'finished'),
  },
  'an unfinished section': {
    ...inSection(9),
    seed: () => storeReading({ id: 'a', holdings: [{ holder: member, finished: [9] }] }),
    submitLabel: t('readings.section.undoFinish'),
    ...expectValues('readings/a/sections', 'state', 'taken'),
  },
  'a released section': {
    ...inSection(9, t('readings.section.release')),
    submitLabel: t('readings.section.release'),
    ...expectValues('readings/a/sections', 'state'),
  },
};

for (const fault of FAULTS) {
  test.describe(`after ${fault}`, () => {
    for (const [name, write] of Object.entries(TRANSACTION_CASES)) {
      test(`${name} is stored only by a second attempt`, async ({ openDevice }) => {
        const device = await openScenario(openDevice, write);
        const submitButton = getControl(device, write.submitLabel);
        await exemptSettingsCommits(device);

        await submitUnderFault(device, submitButton, fault, 'firestore');
        await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
        await expectInputsKept(device, write);
        await device.restoreConnections();
        await submitButton.click({ trial: true });
        expect(await write.read()).not.toEqual(write.expected);
        await submitButton.click();

        await expect.poll(write.read).toEqual(write.expected);
      });
    }

    test('read marks are stored only by a second attempt', async ({ openDevice }) => {
      const device = await openScenario(openDevice, { seed: seeds.record, path: '/notifications' });
      const submitButton = getControl(device, t('notifications.inbox.markAllRead'));
      const readMarks = () => readFieldValues('notifications', 'isRead');
      await submitButton.waitFor();

      await device[fault](['firestore']);
      await submitButton.click();
      await skipTimeoutsUntilVisible(device, getVisibleText(device, t('errors.unreachable')));
      await device.restoreConnections();
      expect(await readMarks()).toEqual([false]);
      await submitButton.click();

      await expect.poll(readMarks).toEqual([true]);
    });
  });
}
