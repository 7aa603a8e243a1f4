import { adminFirestore } from '../dev/admin';
import { storeReading } from '../dev/seed/readingDocuments';
import { readSections } from '../dev/testing/storedReadings';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import {
  fillReadingForm,
  getCell,
  getSheet,
  getSheetButton,
  pressInSectionSheet,
} from './support/readings';

const { user, secondUser, member } = testLogins;
const FIELDS = { title: 'Weekly reading', intention: 'For the recovery of the sick.' };

test('acceptance 3: a member creates a reading with 30 free sections', async ({
  openDevice,
  t,
}) => {
  const device = await openDevice({ user: member, path: '/readings' });
  const { page } = device;

  await page.getByRole('button', { name: t('readings.list.newReading') }).click();
  await fillReadingForm(device, FIELDS);
  await page.getByRole('button', { name: t('readings.form.create') }).click();

  await expect(page.getByRole('heading', { name: FIELDS.title })).toBeVisible();
  await expect(page.getByRole('button', { name: /^\d+\. cüz, Boş$/ })).toHaveCount(30);
});

test('acceptance 4: a take appears on a second device, which is told "Already taken"', async ({
  openDevice,
  t,
}) => {
  const path = `/readings/${await storeReading()}`;
  const firstDevice = await openDevice({ user: secondUser, path });
  const secondDevice = await openDevice({ user, path });
  await expect(getCell(secondDevice, 5, 'free')).toBeVisible();

  await pressInSectionSheet(firstDevice, 5, t('readings.section.take'));
  await expect(getCell(firstDevice, 5, 'taken')).toBeVisible();

  await expect(getCell(secondDevice, 5, 'taken')).toContainText('İI', { timeout: 2_000 });
  await getCell(secondDevice, 5).click();
  await expect(getSheet(secondDevice)).toContainText(t('errors.sectionAlreadyTaken'));
});

test('acceptance 5: a fourth section is refused with the limit message', async ({
  openDevice,
  t,
}) => {
  const readingId = await storeReading({ holdings: [{ holder: user, taken: [1, 2, 3] }] });
  const device = await openDevice({ user, path: `/readings/${readingId}` });

  await getCell(device, 4).click();

  await expect(getSheet(device)).toContainText(t('errors.sectionLimitReached'));
  await expect(getSheetButton(device, t('readings.section.take'))).toBeDisabled();
});

test('acceptance 6: a non-member sees no "New reading"', async ({ openDevice, t }) => {
  const { page } = await openDevice({ user, path: '/readings' });

  await expect(page.getByText(t('readings.list.open.emptyTitle'))).toBeVisible();

  await expect(page.getByRole('button', { name: t('readings.list.newReading') })).toHaveCount(0);
});

test('a double tap creates one reading', async ({ openDevice, t }) => {
  const device = await openDevice({ user: member, path: '/readings' });
  await device.page.getByRole('button', { name: t('readings.list.newReading') }).click();
  await fillReadingForm(device, FIELDS);

  await device.page.getByRole('button', { name: t('readings.form.create') }).dblclick();

  await expect(getCell(device, 1)).toBeVisible();
  expect((await adminFirestore.collection('readings').get()).size).toBe(1);
});

test('an invited guest signs in and arrives at the reading', async ({ openDevice, t }) => {
  const device = await openDevice({ path: `/readings/${await storeReading()}` });
  const { page } = device;

  await page.getByRole('button', { name: t('common.signIn') }).click();
  await page.getByLabel('E-posta', { exact: true }).fill(user.email);
  await page.getByLabel('Şifre', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: t('common.signIn'), exact: true }).click();

  await expect(getCell(device, 1, 'free')).toBeVisible();
});

test('taking a section lists the reading as joined', async ({ openDevice, t }) => {
  await storeReading({ title: 'Katıldığım hatim' });
  await storeReading({ title: 'Başka bir hatim' });
  const device = await openDevice({ user, path: '/readings' });
  const { page } = device;

  await page.getByRole('button', { name: 'Katıldığım hatim' }).click();
  await pressInSectionSheet(device, 7, t('readings.section.take'));
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('readings.list.joined.label') }).click();

  await expect(page.getByRole('button', { name: 'Katıldığım hatim' })).toContainText(
    '7. cüz sizde',
  );
  await expect(page.getByText('Başka bir hatim')).toBeHidden();
});

test('the list loads its next page at the end of the first', async ({ openDevice }) => {
  await storeReading({ title: 'En eski hatim', createdAt: 0 });
  await Promise.all(Array.from({ length: 20 }, () => storeReading()));
  const { page } = await openDevice({ user, path: '/readings' });
  await page.getByText('Haftalık hatim').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('En eski hatim')).toBeVisible({ timeout: 250 });
  }).toPass({ timeout: 15_000 });
});

test('a holder finishes a section and undoes it', async ({ openDevice, t }) => {
  const readingId = await storeReading({ holdings: [{ holder: user, taken: [7] }] });
  const device = await openDevice({ user, path: `/readings/${readingId}` });
  await device.page.getByRole('button', { name: t('readings.section.finish') }).click();
  await expect(getCell(device, 7, 'finished')).toBeVisible();

  await pressInSectionSheet(device, 7, t('readings.section.undoFinish'));

  await expect(getCell(device, 7, 'taken')).toBeVisible();
});

test('a holder releases a section after confirming', async ({ openDevice, t }) => {
  const readingId = await storeReading({ holdings: [{ holder: user, taken: [7] }] });
  const device = await openDevice({ user, path: `/readings/${readingId}` });

  await pressInSectionSheet(device, 7, t('readings.section.release'));
  await expect(getSheet(device)).toContainText(t('readings.section.releaseMessage'));
  await getSheetButton(device, t('readings.section.release')).click();

  await expect(getCell(device, 7, 'free')).toBeVisible();
});

test.describe('without the server', () => {
  let readingId: string;

  test.beforeEach(async () => {
    readingId = await storeReading({ holdings: [{ holder: secondUser, taken: [9] }] });
  });

  test('the saved grid is read-only under the banner after a restart', async ({
    openDevice,
    t,
  }) => {
    const device = await openDevice({ user, path: `/readings/${readingId}` });
    await expect(getCell(device, 9, 'taken')).toBeVisible();

    await device.goOffline();
    await device.restart();

    await expect(device.page.getByText(t('common.lastUpdate', { time: '' }))).toBeVisible();
    await expect(getCell(device, 9, 'taken')).toBeVisible();
    await getCell(device, 5).click();
    await expect(getSheetButton(device, t('readings.section.take'))).toBeDisabled();
  });

  test('a refused take does not land once the server is back', async ({ openDevice, t }) => {
    const device = await openDevice({ user, path: `/readings/${readingId}` });
    await getCell(device, 5).click();
    await device.context.route('**/documents:batchGet*', (route) => route.abort());
    await getSheetButton(device, t('readings.section.take')).click();
    await expect(getSheet(device)).toContainText(t('errors.unreachable'));

    await device.context.unroute('**/documents:batchGet*');
    await getSheetButton(device, t('common.cancel')).click();
    await pressInSectionSheet(device, 6, t('readings.section.take'));

    await expect(getCell(device, 6, 'taken')).toBeVisible();
    expect(await readSections(readingId)).toMatchObject([
      { sectionNumber: 6 },
      { sectionNumber: 9 },
    ]);
  });

  test('a take whose reply is lost is reported as unconfirmed and re-read', async ({
    openDevice,
    t,
  }) => {
    const device = await openDevice({ user, path: `/readings/${readingId}` });
    await device.context.route('**/documents:commit*', async (route) => {
      await route.fetch();
      await route.abort();
    });

    await pressInSectionSheet(device, 5, t('readings.section.take'));

    await expect(getSheet(device)).toContainText(t('errors.unconfirmed'));
    await expect(getCell(device, 5, 'taken')).toContainText(t('readings.detail.you'));
  });
});
