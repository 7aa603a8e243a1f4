import { adminFirestore } from '../dev/admin';
import { buildSaying } from '../dev/testing/buildSaying';
import { storeSayings } from '../dev/testing/storeSayings';
import { waitUntil } from '../dev/testing/waitUntil';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';

const firstSaying = buildSaying(1, { text: 'Birinci deneme metni' });
const secondSaying = buildSaying(2, { text: 'İkinci deneme metni', publishOn: '2027-03-01' });
const firstSayingPath = `/sayings/${firstSaying.id}`;

const countFavourites = async () => (await adminFirestore.collection('favourites').get()).size;

test.beforeEach(() => storeSayings([firstSaying, secondSaying]));

test('acceptance 8: a favourite is listed under favourites until it is removed', async ({
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ user: testLogins.user, path: '/sayings' });
  await page.getByRole('button', { name: firstSaying.text }).click();
  await page.getByRole('button', { name: t('sayings.addFavourite') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('sayings.favourites'), exact: true }).click();
  await expect(page.getByRole('button', { name: 'deneme metni' })).toHaveText([/Birinci/]);

  await page.getByRole('button', { name: t('sayings.removeFavourite') }).click();
  await expect(page.getByText(t('sayings.noFavouritesTitle'))).toBeVisible();
});

test("completes a guest's favourite after sign-in", async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: firstSayingPath });

  await page.getByRole('button', { name: t('sayings.addFavourite') }).click();
  await page.getByLabel('E-posta', { exact: true }).fill(testLogins.user.email);
  await page.getByLabel('Şifre', { exact: true }).fill(testLogins.user.password);
  await page.getByRole('button', { name: t('common.signIn'), exact: true }).click();

  await expect(page.getByRole('button', { name: t('sayings.removeFavourite') })).toBeVisible();
  await waitUntil(async () => (await countFavourites()) === 1);
});

test('refuses a favourite offline with a message', async ({ openDevice, t }) => {
  const device = await openDevice({ user: testLogins.user, path: '/sayings' });
  await device.page.getByRole('button', { name: t('sayings.favourites'), exact: true }).click();
  await device.page.getByRole('button', { name: t('sayings.showAll') }).click();
  await device.goOffline();

  await device.page
    .getByRole('button', { name: t('sayings.addFavourite') })
    .first()
    .click();

  await expect(device.page.getByRole('status')).toHaveText(t('errors.offline'));
});

test('filters by author', async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: '/sayings' });

  await page.getByRole('button', { name: t('sayings.author'), exact: true }).click();
  await page.getByRole('radio', { name: secondSaying.author }).click();

  await expect(page.getByRole('button', { name: 'deneme metni' })).toHaveText([/İkinci/]);
});

test('shares a saying with its author and work', async ({ openDevice, t }) => {
  const { page } = await openDevice({
    path: firstSayingPath,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await page.getByRole('button', { name: t('common.share') }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Birinci deneme metni\n\n— Yazar 1, Deneme eseri');
});

test('Home shows the saying published for today, offline after a restart too', async ({
  openDevice,
}) => {
  const device = await openDevice({ time: '2027-03-01T09:00:00+03:00' });
  await device.page.getByText(secondSaying.text).waitFor();

  await device.goOffline();
  await device.restart();

  await expect(device.page.getByText(secondSaying.text)).toBeVisible();
});

test('downloads the sayings again when their storage is damaged', async ({ openDevice }) => {
  const device = await openDevice({ path: firstSayingPath });
  await device.page.getByRole('heading', { name: 'Söz', exact: true }).waitFor();
  await device.page.waitForFunction(() => localStorage.getItem('sayings/chunks/0'));
  await device.page.evaluate(() => localStorage.setItem('sayings/chunks/0', '{"version":1,"val'));

  await device.open('/sayings');

  await expect(device.page.getByRole('button', { name: firstSaying.text })).toBeVisible();
});
