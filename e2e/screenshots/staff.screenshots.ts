import { seedAudio } from '../../dev/seed/audio';
import { seedHolyDays } from '../../dev/seed/holyDays';
import { seedLibrary } from '../../dev/seed/library';
import { seedOrders } from '../../dev/seed/orders';
import { seedSayings } from '../../dev/seed/sayings';
import { runSeeds } from '../../dev/seed/seedContext';
import { buildSaying } from '../../dev/testing/buildSaying';
import { storeSayings } from '../../dev/testing/storeSayings';
import { clickButton, getVisibleText } from '../support/locators';
import { test } from '../support/screenshotFixtures';
import { openStaffArea } from '../support/staffArea';

const CONTENT = [
  { name: 'sayings', collectionName: 'sayings', seed: seedSayings, rowText: '·' },
  { name: 'holy-days', collectionName: 'holyDays', seed: seedHolyDays, rowText: 'Kandili' },
  { name: 'free-books', collectionName: 'books', seed: seedLibrary, rowText: '·' },
  { name: 'paid-books', collectionName: 'books', seed: seedOrders, rowText: '·' },
  { name: 'recordings', collectionName: 'audioRecords', seed: seedAudio, rowText: '·' },
];

for (const { name, collectionName, seed, rowText } of CONTENT) {
  test(`${name}: list and form`, async ({ openDevice, capture, t }) => {
    await runSeeds([seed]);
    const { page } = await openStaffArea(openDevice);
    await clickButton(page, t(`staff.${collectionName}.title`));
    await page.getByRole('searchbox').waitFor();
    await page.getByRole('button', { name: rowText }).first().waitFor();
    await capture(`${name}-list`);

    await clickButton(page, rowText);
    await page.getByRole('switch').waitFor();
    await capture(`${name}-form`, { isFullHeight: true });
  });
}

test('menu, empty list and refused forms', async ({ openDevice, capture, t }) => {
  const { page } = await openStaffArea(openDevice);
  await page.getByText(t('staff.foundation.incomplete')).waitFor();
  await capture('menu', { isFullHeight: true });

  await clickButton(page, t('staff.foundation.title'));
  await page.getByLabel(t('staff.foundation.phone')).fill('0212');
  await clickButton(page, t('common.save'));
  await page.getByText(t('errors.invalidPhone')).waitFor();
  await capture('foundation-errors', { isFullHeight: true });

  await clickButton(page, t('common.back'));
  await capture('discard-sheet');
  await clickButton(page, t('common.discard'));

  await clickButton(page, t('staff.books.title'));
  await page.getByText(t('staff.books.empty')).waitFor();
  await capture('empty-list');

  await clickButton(page, t('staff.books.add'));
  await capture('book-kind-sheet');

  await clickButton(page, t('staff.books.paid'));
  await clickButton(page, t('common.save'));
  await page.getByText(t('errors.invalidStock')).waitFor();
  await capture('new-book-errors', { isFullHeight: true });
});

test('unpublished content, search and failure', async ({ openDevice, capture, t }) => {
  await storeSayings([buildSaying(1, { active: false }), buildSaying(2)]);
  const device = await openStaffArea(openDevice);
  const { page } = device;
  await clickButton(page, t('staff.sayings.title'));
  await page.getByText(t('staff.retired')).waitFor();
  await capture('unpublished-list');

  await page.getByRole('searchbox').fill('xyz');
  await page.getByText(t('common.noResults')).waitFor();
  await capture('no-results');

  await clickButton(page, t('common.back'));
  await device.goOffline();
  await clickButton(page, t('staff.audioRecords.title'));
  await getVisibleText(device, t('common.noConnection')).waitFor();
  await capture('list-offline');
});
