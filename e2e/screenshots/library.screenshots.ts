import { adminFirestore } from '../../dev/admin';
import { KEY_PREFIXES } from '../../dev/media/mediaSettings';
import { seedAudio } from '../../dev/seed/audio';
import { seedLibrary } from '../../dev/seed/library';
import { runSeeds } from '../../dev/seed/seedContext';
import { getRecordingCard, showRecordings } from '../support/audio';
import { downloadBook, getBookButton, publishTestBook } from '../support/library';
import { ReaderDriver } from '../support/readerDriver';
import { expect, test } from '../support/screenshotFixtures';

const TITLE = 'Bir Kitabın Yolculuğu';
const LONG_TITLE =
  'Kütüphanelerimizdeki El Yazmalarının Korunması ve Kataloglanması Üzerine Notlar';

test('the list', async ({ openDevice, capture, t }) => {
  await runSeeds([seedLibrary]);
  await publishTestBook({
    id: 'long-title',
    title: LONG_TITLE,
    chapters: ['<p>Notlar</p>'],
    keyPrefix: KEY_PREFIXES.stalled,
  });
  const device = await openDevice({ path: '/library' });
  const { page } = device;
  await downloadBook(device, TITLE);
  await getBookButton(device, 'download', LONG_TITLE).click();
  await expect(page.getByText(t('library.downloading', { percent: 50 }))).toBeVisible();
  await capture('list');

  await getBookButton(device, 'cancelDownload', LONG_TITLE).click();
  await adminFirestore.doc('books/long-title').delete();
  await adminFirestore
    .doc('books/making-of-a-book')
    .update({ version: 2, fileKey: 'missing.json' });
  await expect(page.getByText(t('library.updateTitle'))).toBeVisible();
  await capture('update-available');

  await page.getByRole('button', { name: t('library.update'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('update-failed');

  await device.goOffline();
  await device.restart();
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('offline');
});

test('the list while reading and listening', async ({ openDevice, capture, t }) => {
  await runSeeds([seedLibrary, seedAudio]);
  const device = await openDevice({ path: '/library' });
  const reader = new ReaderDriver(device);
  await downloadBook(device, TITLE);
  await getBookButton(device, 'read', TITLE).click();
  await reader.waitForPage();
  await reader.tapEdge('right', 5);
  await reader.close();
  await showRecordings(device);
  await getRecordingCard(device, 'Sabah ezgisi').click();
  await device.page.getByRole('tab', { name: t('library.segments.freeBooks') }).click();
  await getBookButton(device, 'download', 'Atölye Şiirleri').click();
  await expect(device.page.getByText(/·\s%?[2-9]\d/)).toBeVisible();
  await capture('reading-and-listening');

  await device.open('/books/making-of-a-book');
  await expect(reader.getButton(t('library.continueReading'))).toBeVisible();
  await capture('detail-reading', { isFullHeight: true });
});

test('a book’s details', async ({ openDevice, capture, t }) => {
  await runSeeds([seedLibrary]);
  const device = await openDevice({ path: '/books/workshop-verses' });
  const { page } = device;
  const downloadButton = page.getByRole('button', {
    name: t('library.downloadWithSize', { size: '' }),
  });
  await expect(downloadButton).toBeVisible();
  await capture('detail');

  await downloadButton.click();
  await expect(page.getByText(/·\s%?[2-9]\d/)).toBeVisible();
  await capture('detail-downloading');

  await device.open('/books/making-of-a-book');
  await downloadButton.click();
  await expect(page.getByRole('button', { name: t('library.read'), exact: true })).toBeVisible();
  await capture('detail-downloaded');

  await page.getByRole('button', { name: t('library.deleteDownload') }).click();
  await expect(page.getByText(t('library.deleteTitle'))).toBeVisible();
  await capture('delete');

  await device.open('/books/unknown');
  await expect(page.getByText(t('library.missingTitle'))).toBeVisible();
  await capture('detail-missing');
});

test('the list without books', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: null });
  const { page } = device;
  await device.stallConnections(['firestore']);
  await device.open('/library');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await device.open('/books/making-of-a-book');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('detail-loading');
  await device.open('/library');

  await device.goOffline();
  await expect(page.getByText(t('common.noConnection'))).toBeVisible();
  await capture('no-connection');

  const onlineDevice = await openDevice({ path: '/library' });
  await expect(onlineDevice.page.getByText(t('library.emptyTitle'))).toBeVisible();
  await capture('empty');
});
