import { adminFirestore } from '../dev/admin';
import { buildSaying, buildSayings } from '../dev/testing/buildSaying';
import { storeSayings } from '../dev/testing/storeSayings';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/locators';
import { openStaffArea } from './support/staffArea';

async function openNewSayingForm(openDevice) {
  const device = await openStaffArea(openDevice);
  const { page, t } = device;
  await clickButton(page, t('staff.sayings.title'));
  await clickButton(page, t('staff.sayings.add'));
  await page.getByLabel(t('staff.sayings.text')).fill('Yeni bir deneme metni');
  await page.getByLabel(t('sayings.author')).fill('Yazar');
  await page.getByLabel(t('sayings.category')).fill('Konu');
  return device;
}

test('lists a new saying after it is saved', async ({ openDevice, t }) => {
  const { page } = await openNewSayingForm(openDevice);

  await clickButton(page, t('common.save'));

  await expect(page.getByRole('button', { name: 'Yeni bir deneme metni' })).toBeVisible();
});

test('keeps the typed text when the server refuses connections', async ({ openDevice, t }) => {
  const device = await openNewSayingForm(openDevice);
  await device.refuseConnections();

  await clickButton(device.page, t('common.save'));

  await expect(device.page.getByRole('alert')).toHaveText(t('errors.unconfirmed'));
  await expect(device.page.getByLabel(t('staff.sayings.text'))).toHaveValue(
    'Yeni bir deneme metni',
  );
});

test('asks before it discards a half-filled form', async ({ openDevice, t }) => {
  const { page } = await openNewSayingForm(openDevice);

  await clickButton(page, t('common.back'));

  await expect(page.getByText(t('common.discardTitle'))).toBeVisible();
});

test('finds a retired saying beyond the first page', async ({ openDevice, t }) => {
  await storeSayings([buildSaying(99, { text: 'IŞIK', active: false })]);
  await storeSayings(buildSayings(45));
  const { page } = await openStaffArea(openDevice);
  await clickButton(page, t('staff.sayings.title'));

  await page.getByRole('searchbox').fill('isik');

  await expect(page.getByRole('button', { name: 'IŞIK' })).toContainText(t('staff.retired'));
});

test('saves a price typed with a decimal comma', async ({ openDevice, t }) => {
  const { page } = await openStaffArea(openDevice);
  await clickButton(page, t('staff.books.title'));
  await clickButton(page, t('staff.books.add'));
  await clickButton(page, t('staff.books.paid'));
  const values = {
    bookTitle: 'Kitap',
    author: 'Yazar',
    description: 'Tanıtım',
    price: '19,90',
    stock: '4',
  };
  for (const [field, value] of Object.entries(values)) {
    await page.getByLabel(t(`staff.books.${field}`), { exact: true }).fill(value);
  }

  await clickButton(page, t('common.save'));

  await page.getByText(t('common.saved')).waitFor();
  const books = await adminFirestore.collection('books').get();
  expect(books.docs.map((book) => book.data())).toMatchObject([{ priceTry: 19.9, stock: 4 }]);
});

test('fills the calendar with holy days', async ({ openDevice, t }) => {
  const { page } = await openStaffArea(openDevice);
  await clickButton(page, t('staff.holyDays.title'));

  await clickButton(page, t('staff.holyDays.fill'));

  await expect(page.getByRole('button', { name: 'Kadir Gecesi' }).first()).toBeVisible();
});

test('closes the staff area when the role is revoked', async ({ openDevice, t }) => {
  const { page } = await openStaffArea(openDevice);
  await page.getByRole('heading', { name: t('staff.title') }).waitFor();

  await adminFirestore.doc(`users/${testLogins.staff.id}`).update({ isStaff: false });

  await expect(page.getByRole('heading', { name: t('staff.title') })).toBeHidden();
});
