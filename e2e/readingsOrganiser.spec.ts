import { adminFirestore } from '../dev/admin';
import { createSignedInClient } from '../dev/nodeClients';
import { getDateInDays, storeReading } from '../dev/seed/readingDocuments';
import { testLogins } from '../dev/testLogins';
import { getInitials } from '../src/features/account/initials';
import { SECTION_NUMBERS } from '../src/features/readings/section';
import { finishSection, takeSection } from '../src/services/firebase/sections';
import { expect, test } from './support/fixtures';
import {
  assignSection,
  fillReadingForm,
  getCell,
  getSheet,
  getSheetButton,
  pressInReadingMenu,
  pressInSectionSheet,
} from './support/readings';

const { user, secondUser, member, staff } = testLogins;
const FIELDS = { title: 'Cuma hatmi', intention: 'Hastalarımızın şifasına.' };

async function finishAsSecondUser(readingId: string, sectionNumbers: number[]) {
  const client = await createSignedInClient(secondUser);
  const holder = { id: secondUser.id, initials: getInitials(secondUser.displayName) };
  for (const sectionNumber of sectionNumbers) {
    await takeSection(client, { readingId, sectionNumber, user: holder });
    await finishSection(client, { readingId, sectionNumber, user: holder });
  }
}

test("the organiser's week", async ({ openDevice, t }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const organiser = await openDevice({ user: member, path: '/readings', permissions });
  const { page } = organiser;

  await test.step('create a reading with a due date', async () => {
    await page.getByRole('button', { name: t('readings.list.newReading') }).click();
    await fillReadingForm(organiser, FIELDS);
    await page.getByRole('button', { name: t('common.chooseDate') }).click();
    await getSheet(organiser).locator('input').fill(getDateInDays(7));
    await getSheetButton(organiser, t('common.done')).click();
    await page.getByRole('button', { name: t('readings.form.create') }).click();
    await expect(getCell(organiser, 1, 'free')).toBeVisible();
  });

  const readingId = await test.step('invite a user, who takes a section', async () => {
    await page.getByRole('button', { name: t('readings.detail.invite') }).click();
    const invitation = await page.evaluate(() => navigator.clipboard.readText());
    expect(invitation).toContain('Boş cüzler: 1–30');
    const path = new URL(invitation.split('\n').at(-1)!).pathname;
    const invitee = await openDevice({ user, path });
    await pressInSectionSheet(invitee, 1, t('readings.section.take'));
    await expect(getCell(organiser, 1, 'taken')).toBeVisible();
    return path.split('/').at(-1)!;
  });

  await test.step('assign a section to someone without the app', async () => {
    await assignSection(organiser, 2, 'hatice çelik');
    await expect(getCell(organiser, 2, 'taken')).toContainText('HÇ');
  });

  await test.step("see the holder's name, and release the section once it is overdue", async () => {
    await getCell(organiser, 1).click();
    await expect(getSheet(organiser)).toContainText(user.displayName);
    await expect(getSheet(organiser)).toContainText(t('readings.section.releaseLater'));
    await adminFirestore.doc(`readings/${readingId}`).update({ dueDate: getDateInDays(-1) });
    await getSheetButton(organiser, t('readings.section.releaseForOther')).click();
    await getSheetButton(organiser, t('readings.section.releaseForOther')).click();
    await expect(getCell(organiser, 1, 'free')).toBeVisible();
  });

  await test.step('complete the reading with the assigned section', async () => {
    await finishAsSecondUser(
      readingId,
      SECTION_NUMBERS.filter((sectionNumber) => sectionNumber !== 2),
    );
    await pressInSectionSheet(organiser, 2, t('readings.section.finishForOther'));
    await expect(page.getByText(t('readings.detail.completedMessage'))).toBeVisible();
  });

  await test.step('start again', async () => {
    await page.getByRole('button', { name: t('readings.detail.repeat') }).click();
    await expect(page.getByRole('textbox', { name: t('readings.form.title') })).toHaveValue(
      FIELDS.title,
    );
    await page.getByRole('button', { name: t('readings.form.create') }).click();
    await expect(getCell(organiser, 2, 'free')).toBeVisible();
  });
});

test('the organiser edits the title', async ({ openDevice, t }) => {
  const device = await openDevice({ user: member, path: `/readings/${await storeReading()}` });

  await pressInReadingMenu(device, t('readings.menu.edit'));
  await fillReadingForm(device, FIELDS);
  await device.page.getByRole('button', { name: t('common.save') }).click();

  await expect(device.page.getByRole('heading', { name: FIELDS.title })).toBeVisible();
});

test('the organiser lists the holders by full name', async ({ openDevice, t }) => {
  const readingId = await storeReading({ holdings: [{ holder: user, taken: [7] }] });
  const device = await openDevice({ user: member, path: `/readings/${readingId}` });

  await pressInReadingMenu(device, t('readings.menu.holders'));

  await expect(device.page.getByText(user.displayName)).toBeVisible();
});

test('a double tap on "Close reading" only asks', async ({ openDevice, t }) => {
  const device = await openDevice({ user: member, path: `/readings/${await storeReading()}` });
  await pressInReadingMenu(device);

  await getSheetButton(device, t('readings.menu.close')).dblclick();

  await expect(getSheet(device)).toContainText(t('readings.menu.closeTitle'));
  await expect(getSheetButton(device, t('readings.menu.close'))).toBeEnabled();
});

test('a user reports a reading', async ({ openDevice, t }) => {
  const readingId = await storeReading();
  const device = await openDevice({ user, path: `/readings/${readingId}` });

  await pressInReadingMenu(device, t('readings.menu.report'));
  await device.page.getByRole('textbox').fill('Niyet uygun değil.');
  await device.page.getByRole('button', { name: t('readings.report.send'), exact: true }).click();

  await expect(device.page.getByText(t('readings.report.sent'))).toBeVisible();
  const { docs } = await adminFirestore.collection('feedback').get();
  expect(docs.map((report) => report.data())).toMatchObject([{ kind: 'report', readingId }]);
});

test("staff close a member's reading, which becomes read-only", async ({ openDevice, t }) => {
  const device = await openDevice({ user: staff, path: `/readings/${await storeReading()}` });

  await pressInReadingMenu(device, t('readings.menu.close'), t('readings.menu.close'));

  await expect(device.page.getByText(t('readings.detail.closedMessage'))).toBeVisible();
  await getCell(device, 1).click();
  await expect(getSheet(device).getByRole('button')).toHaveText([t('common.close')]);
});

test("staff remove a member's reading", async ({ openDevice, t }) => {
  const device = await openDevice({ user: staff, path: `/readings/${await storeReading()}` });

  await pressInReadingMenu(device, t('readings.menu.remove'), t('readings.menu.remove'));

  await expect(device.page.getByText(t('readings.detail.notFoundTitle'))).toBeVisible();
});
