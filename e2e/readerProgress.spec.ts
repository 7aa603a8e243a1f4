import { adminFirestore } from '../dev/admin';
import { buildProgress } from '../dev/testing/buildPosition';
import { testLogins } from '../dev/testLogins';
import { expect, test, type OpenDevice } from './support/fixtures';
import { downloadBook, getBookButton } from './support/library';
import { BOOK_ID, createChapter, publishReaderBook } from './support/readerBooks';
import { downloadAndRead, ReaderDriver } from './support/readerDriver';

const { user } = testLogins;
const progressDocument = adminFirestore.doc(`readingProgress/${user.id}_${BOOK_ID}`);

async function readAsUser(openDevice: OpenDevice) {
  return downloadAndRead(await openDevice({ user, path: null }));
}

async function expectServerChapter(chapterIndex: number) {
  await expect.poll(async () => (await progressDocument.get()).get('chapter')).toBe(chapterIndex);
}

/** Reads to the start of a chapter on a new device, and closes the book. */
async function readOnAnotherDevice(openDevice: OpenDevice, chapterNumber: number) {
  const reader = await readAsUser(openDevice);
  await reader.openChapter(`Bölüm ${chapterNumber}`);
  await reader.close();
  await expectServerChapter(chapterNumber - 1);
}

/** Every record of progress on the device. */
function readDeviceProgress({ page }: ReaderDriver, keyPattern = /progress/i) {
  return page.evaluate(
    (pattern) =>
      Object.entries(localStorage)
        .filter(([key]) => pattern.test(key))
        .flatMap(([, json]) => JSON.parse(json).value),
    keyPattern,
  );
}

async function signIn({ device, page }: ReaderDriver) {
  const { t } = device;
  await device.open('/profile');
  await page
    .getByRole('button', { name: t('common.signIn') })
    .first()
    .click();
  await page.getByLabel('E-posta', { exact: true }).fill(user.email);
  await page.getByLabel('Şifre', { exact: true }).fill(user.password);
  await page.getByLabel('Şifre', { exact: true }).press('Enter');
  await expect(page.getByText(user.displayName)).toBeVisible();
}

test.beforeEach(() => publishReaderBook());

test('acceptance 10: a book read to chapter 3 opens there on a second device', async ({
  openDevice,
  t,
}) => {
  const firstDevice = await openDevice({ user, path: '/library' });
  const firstReader = new ReaderDriver(firstDevice);
  await downloadBook(firstDevice, 'Deneme');
  await getBookButton(firstDevice, 'read', 'Deneme').click();
  await firstReader.waitForPage();
  await firstReader.setAppearance({ theme: 'sepia', textSize: 'large' });
  while (!(await firstReader.getVisibleWords()).includes('c3w0')) {
    await firstReader.tapEdge('right');
  }
  await firstReader.close();

  const secondDevice = await openDevice({ user });
  const secondReader = new ReaderDriver(secondDevice);
  await secondDevice.page.getByText(t('reader.continueReading')).click();
  await secondDevice.page
    .getByRole('button', { name: t('library.downloadWithSize', { size: '' }) })
    .click();

  await expect(secondReader.frame.getByRole('heading', { name: 'Bölüm 3' })).toBeAttached();
  await secondReader.expectWord('c3w0');
});

test('leaves the server’s position alone when a second device opens the book', async ({
  openDevice,
}) => {
  await readOnAnotherDevice(openDevice, 3);
  const { updateTime } = await progressDocument.get();

  const reader = await readAsUser(openDevice);
  await reader.expectWord('c3w0');
  await reader.setAppearance({ textSize: 'large' });
  await reader.close();

  expect(await readDeviceProgress(reader, /^unsyncedProgress/)).toEqual([]);
  expect((await progressDocument.get()).updateTime).toEqual(updateTime);
});

test('never lets a stale device overwrite a newer position', async ({ openDevice }) => {
  const staleReader = await readAsUser(openDevice);
  await staleReader.device.goOffline();
  await staleReader.openChapter('Bölüm 2');
  await staleReader.close();
  await readOnAnotherDevice(openDevice, 4);
  const { updateTime } = await progressDocument.get();

  await staleReader.device.goOnline();

  await expect.poll(() => readDeviceProgress(staleReader)).toMatchObject([{ chapter: 3 }]);
  expect((await progressDocument.get()).updateTime).toEqual(updateTime);
});

test('uploads what was read offline when the device reconnects', async ({ openDevice }) => {
  const reader = await readAsUser(openDevice);
  await reader.device.goOffline();
  await reader.openChapter('Bölüm 2');
  await reader.restart();

  await reader.device.goOnline();

  await expectServerChapter(1);
});

test('moves to a newer position that arrives before the first page turn', async ({
  openDevice,
}) => {
  const reader = await readAsUser(openDevice);

  await readOnAnotherDevice(openDevice, 3);

  await reader.expectWord('c3w0');
});

test('offers a newer position that arrives after a page turn', async ({ openDevice, t }) => {
  const reader = await readAsUser(openDevice);
  await reader.tapEdge('right');
  const words = await reader.getVisibleWords();

  await readOnAnotherDevice(openDevice, 3);
  await expect(reader.getButton(t('reader.offer.accept'))).toBeVisible();
  expect(await reader.getVisibleWords()).toEqual(words);

  await reader.getButton(t('reader.offer.accept')).click();
  await reader.expectWord('c3w0');
});

test('offers the position that a device missed while it was offline', async ({ openDevice, t }) => {
  const reader = await readAsUser(openDevice);
  await reader.device.goOffline();
  await readOnAnotherDevice(openDevice, 3);
  await reader.tapEdge('right');

  await reader.device.goOnline();

  await expect(
    reader.page.getByText(t('reader.offer.otherDevice', { position: 'Bölüm 3' })),
  ).toBeVisible();
});

test('leaves progress unchanged when a footnote is read', async ({ openDevice }) => {
  const reference = '<p>Filigran<a epub:type="noteref" href="#n1">1</a></p>';
  const note = '<aside epub:type="footnote" id="n1"><p>Kâğıdın işareti.</p></aside>';
  await publishReaderBook({ chapters: ['<p>Önsöz</p>', reference + createChapter(2) + note] });
  const reader = await readAsUser(openDevice);
  await reader.tapEdge('right');
  await expect.poll(() => readDeviceProgress(reader)).toHaveLength(1);
  const progress = await readDeviceProgress(reader);
  const words = await reader.getVisibleWords();

  await reader.tapElement(reader.track.locator('a'));
  await expect(reader.page.getByRole('dialog')).toContainText('Kâğıdın işareti.');
  await reader.closeSheet();

  expect(await readDeviceProgress(reader)).toEqual(progress);
  expect(await reader.getVisibleWords()).toEqual(words);
});

test('finds the position in a version that has a new first chapter', async ({ openDevice }) => {
  await readOnAnotherDevice(openDevice, 3);
  const chapters = [9, 1, 2, 3, 4].map((chapterNumber) => createChapter(chapterNumber));
  await publishReaderBook({ chapters }, 2);

  const reader = await readAsUser(openDevice);

  await reader.expectWord('c3w0');
});

test('carries a guest’s progress into an account that has none', async ({ openDevice }) => {
  const reader = await downloadAndRead(await openDevice({ path: null }));
  await reader.openChapter('Bölüm 2');

  await signIn(reader);

  await expectServerChapter(1);
});

test('offers a guest’s progress to an account that has its own', async ({ openDevice, t }) => {
  await readOnAnotherDevice(openDevice, 4);
  const reader = await downloadAndRead(await openDevice({ path: null }));
  await reader.openChapter('Bölüm 2');

  await signIn(reader);
  await reader.device.open(`/books/${BOOK_ID}/read`);

  await reader.expectWord('c4w0');
  await expect(
    reader.page.getByText(t('reader.offer.guest', { position: 'Bölüm 2' })),
  ).toBeVisible();
});

test('adds and removes a bookmark on both of a user’s devices', async ({ openDevice, t }) => {
  const firstReader = await readAsUser(openDevice);
  const secondReader = await readAsUser(openDevice);

  await firstReader.pressControl(t('reader.bookmarks.add'));
  await secondReader.pressControl(t('reader.bookmarks.remove'));

  await expect(firstReader.getButton(t('reader.bookmarks.add'))).toBeEnabled();
  await expect.poll(async () => (await adminFirestore.collection('bookmarks').get()).size).toBe(0);
});

test('refuses an account’s bookmark offline, and says why', async ({ openDevice, t }) => {
  const reader = await readAsUser(openDevice);
  await reader.device.goOffline();

  await reader.pressControl(t('reader.bookmarks.add'));

  await expect(reader.page.getByRole('alert')).toHaveText(t('errors.offline'));
});

test('Home offers the previous book once the last one has left the catalogue', async ({
  openDevice,
  t,
}) => {
  await publishReaderBook({ title: 'Önceki kitap' });
  const value = ['retired', BOOK_ID].map((bookId, index) =>
    buildProgress({ bookId, updatedAt: 2 - index }),
  );

  const { page } = await openDevice({
    storage: { 'unsyncedProgress/guest': { version: 1, value } },
  });

  await expect(page.getByRole('button', { name: t('reader.continueReading') })).toContainText(
    'Önceki kitap',
  );
});
