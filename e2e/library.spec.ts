import { adminFirestore } from '../dev/admin';
import { writeMediaFile } from '../dev/media/mediaFiles';
import { KEY_PREFIXES } from '../dev/media/mediaSettings';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { downloadBook, getBookButton, publishTestBook } from './support/library';
import { getButton } from './support/locators';
import { ReaderDriver } from './support/readerDriver';

const TITLE = 'Kalem';
const firstEdition = { id: 'pen', title: TITLE, chapters: ['<p>Birinci baskı</p>'] };
const secondEdition = { ...firstEdition, version: 2, chapters: ['<p>İkinci baskı</p>'] };

function updateBook(fields: Record<string, unknown>) {
  return adminFirestore.doc('books/pen').update(fields);
}

async function expectBookToRead(device: Device, text: string) {
  await getBookButton(device, 'read', TITLE).click();
  await expect(new ReaderDriver(device).track).toContainText(text);
}

test('a guest downloads a book and reads it offline after a restart', async ({ openDevice }) => {
  await publishTestBook(firstEdition);
  const device = await openDevice({ path: '/library' });
  await downloadBook(device, TITLE);

  await device.goOffline();
  await device.restart();

  await expectBookToRead(device, 'Birinci baskı');
});

test('a download shows its progress and can be cancelled', async ({ openDevice, t }) => {
  await publishTestBook({ ...firstEdition, keyPrefix: KEY_PREFIXES.stalled });
  const device = await openDevice({ path: '/library' });
  await getBookButton(device, 'download', TITLE).click();
  await expect(device.page.getByText(t('library.downloading', { percent: 50 }))).toBeVisible();

  await getBookButton(device, 'cancelDownload', TITLE).click();

  await expect(getBookButton(device, 'download', TITLE)).toBeVisible();
  await expect(device.page.getByRole('alert')).toBeHidden();
});

test('a missing file is reported, and a retry downloads it once it exists', async ({
  openDevice,
  t,
}) => {
  await publishTestBook(firstEdition);
  await updateBook({ fileKey: 'missing.json' });
  const device = await openDevice({ path: '/library' });
  await getBookButton(device, 'download', TITLE).click();
  await expect(device.page.getByText(t('errors.mediaNotFound'))).toBeVisible();

  await publishTestBook({ ...firstEdition, title: 'Kalem ve kâğıt' });
  await expect(device.page.getByText('Kalem ve kâğıt').first()).toBeVisible();
  await getButton(device.page, t('common.retry')).click();

  await expect(getBookButton(device, 'read', 'Kalem ve kâğıt')).toBeVisible();
});

test('a new version is offered and replaces the old one', async ({ openDevice, t }) => {
  await publishTestBook(firstEdition);
  const device = await openDevice({ path: '/library' });
  await downloadBook(device, TITLE);

  await publishTestBook(secondEdition);
  await getButton(device.page, t('library.update')).click();

  await expect(device.page.getByText(t('library.updateTitle'))).toBeHidden();
  await expectBookToRead(device, 'İkinci baskı');
});

test('a version 2 cut off at 50% leaves version 1 readable', async ({ openDevice, t }) => {
  await publishTestBook(firstEdition);
  const device = await openDevice({ path: '/library' });
  await downloadBook(device, TITLE);

  await publishTestBook({ ...secondEdition, keyPrefix: KEY_PREFIXES.truncated });
  await getButton(device.page, t('library.update')).click();

  await expect(device.page.getByRole('alert')).toContainText(t('errors.downloadInterrupted'));
  await expectBookToRead(device, 'Birinci baskı');
});

test('a file that is not a book is refused', async ({ openDevice, t }) => {
  await publishTestBook(firstEdition);
  await writeMediaFile('not-a-book.json', '<html>Wi-Fi sign-in</html>');
  await updateBook({ fileKey: 'not-a-book.json' });
  const device = await openDevice({ path: '/library' });

  await getBookButton(device, 'download', TITLE).click();

  await expect(device.page.getByText(t('errors.bookFileInvalid'))).toBeVisible();
});

test('a retired book stays readable for those who downloaded it', async ({ openDevice }) => {
  await publishTestBook(firstEdition);
  await publishTestBook({ ...firstEdition, id: 'ink', title: 'Mürekkep' });
  const device = await openDevice({ path: '/library' });
  await downloadBook(device, TITLE);

  await updateBook({ active: false });
  await adminFirestore.doc('books/ink').update({ active: false });

  await expect(getBookButton(device, 'download', 'Mürekkep')).toBeHidden();
  await expectBookToRead(device, 'Birinci baskı');
});

test('a download is deleted after a confirmation', async ({ openDevice, t }) => {
  await publishTestBook(firstEdition);
  const device = await openDevice({ path: '/library' });
  await downloadBook(device, TITLE);
  await device.open('/books/pen');

  await getButton(device.page, t('library.deleteDownload')).click();
  await getButton(device.page, t('library.delete')).click();

  await expect(device.page.getByText(t('library.deleted'))).toBeVisible();
  await device.open('/library');
  await expect(getBookButton(device, 'download', TITLE)).toBeVisible();
});

test('keeps its segment after a visit to another tab', async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: '/library' });
  const getTab = (name) => page.getByRole('tab', { name });
  await getTab(t('library.segments.audio')).click();

  await getTab(t('common.tabs.Home')).click();
  await getTab(t('common.tabs.Library')).click();

  await expect(page.getByText(t('audio.emptyTitle'))).toBeVisible();
});
