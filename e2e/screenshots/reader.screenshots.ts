import { adminFirestore } from '../../dev/admin';
import { runSeeds } from '../../dev/seed/seedContext';
import { seedLibrary } from '../../dev/seed/library';
import { buildProgress } from '../../dev/testing/buildPosition';
import { testLogins } from '../../dev/testLogins';
import { downloadAndRead } from '../support/readerDriver';
import { expect, test } from '../support/screenshotFixtures';

const BOOK_ID = 'making-of-a-book';

test.beforeEach(() => runSeeds([seedLibrary]));

test('pages and themes', async ({ openDevice, capture, t }) => {
  const reader = await downloadAndRead(await openDevice({ path: null }), BOOK_ID);
  await reader.getButton(t('reader.appearance.title')).waitFor();
  await capture('controls');
  await reader.tap(0.5);
  await expect(reader.page.getByRole('slider')).toBeHidden();
  await capture('page');

  await reader.setAppearance({ theme: 'sepia' });
  await reader.pressControl(t('reader.appearance.title'));
  await capture('appearance');
  await reader.closeSheet();

  const noteMarker = reader.track.locator('a[data-note-id]').first();
  while (await noteMarker.evaluate((marker) => marker.getBoundingClientRect().x > innerWidth)) {
    await reader.tapEdge('right');
    await reader.waitForRest();
  }
  await reader.tapElement(noteMarker);
  await reader.page.getByRole('dialog').waitFor();
  await capture('note');
  await reader.closeSheet();

  await reader.setAppearance({ theme: 'dark', textSize: 'large' });
  await reader.openChapter('Mürekkep');
  await reader.showControls();
  await capture('dark-large-after-jump');

  await reader.setAppearance({ theme: 'light', textSize: 'small' });
  await reader.openChapter('Küçük sözlük');
  while (!(await reader.page.getByText(t('reader.end.title')).isVisible())) {
    await reader.tapEdge('right');
    await reader.waitForRest();
  }
  await capture('end');
});

test('contents, bookmarks and search', async ({ openDevice, capture, t }) => {
  const reader = await downloadAndRead(await openDevice({ path: null }), BOOK_ID);
  const showBookmarks = async () => {
    await reader.pressControl(t('reader.contents.title'));
    await reader.page.getByRole('tab', { name: t('reader.bookmarks.title') }).click();
  };
  await reader.pressControl(t('reader.bookmarks.add'));
  await reader.openChapter('Mürekkep');
  await reader.pressControl(t('reader.bookmarks.add'));
  await reader.pressControl(t('reader.contents.title'));
  await reader.page.getByRole('dialog').waitFor();
  await capture('contents');
  await reader.getButton(t('common.close')).click();

  await showBookmarks();
  await capture('bookmarks');
  const removeButton = reader.page.getByRole('dialog').getByLabel(t('reader.bookmarks.remove'));
  await removeButton.last().click();
  await removeButton.first().click();
  await capture('bookmarks-empty');
  await reader.getButton(t('common.close')).click();

  await reader.search('');
  await reader.page.getByRole('dialog').waitFor();
  await capture('search-empty');
  await reader.page.getByRole('searchbox').fill('zeplin');
  await reader.page.getByText(t('common.noResults')).waitFor();
  await capture('search-no-results');
  await reader.page.getByRole('searchbox').fill('kamis');
  const result = reader.page.getByRole('dialog').getByRole('button', { name: /kamış/i }).nth(1);
  await result.waitFor();
  await capture('search');
  await result.click();
  await expect(reader.page.getByRole('searchbox')).toBeHidden();
  await capture('search-match');

  await reader.close();
  await reader.page.getByText(t('reader.continueReading')).scrollIntoViewIfNeeded();
  await capture('home-card');
});

test('verse and right-to-left books', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: null });
  const verseReader = await downloadAndRead(device, 'workshop-verses');
  await verseReader.tap(0.5);
  await capture('verse');

  const arabicReader = await downloadAndRead(device, 'arabic-library');
  await arabicReader.getButton(t('reader.contents.title')).waitFor();
  await capture('right-to-left');
});

test('states of an account', async ({ openDevice, capture, t }) => {
  const { user } = testLogins;
  const device = await openDevice({ user, path: `/books/${BOOK_ID}/read` });
  await device.page
    .getByRole('button', { name: t('library.downloadWithSize', { size: '' }) })
    .waitFor();
  await capture('not-downloaded');

  const reader = await downloadAndRead(device, BOOK_ID);
  await reader.tapEdge('right');
  const progress = buildProgress({ bookId: BOOK_ID, chapter: 4, fraction: 0.62 });
  await adminFirestore
    .doc(`readingProgress/${user.id}_${BOOK_ID}`)
    .set({ ...progress, userId: user.id, updatedAt: new Date() });
  await reader.getButton(t('reader.offer.accept')).waitFor();
  await capture('offer');
  await reader.getButton(t('reader.offer.decline')).click();

  await device.goOffline();
  await reader.pressControl(t('reader.bookmarks.add'));
  await reader.page.getByRole('alert').waitFor();
  await capture('bookmark-offline');

  await device.goOnline();
  await reader.restartWithoutFiles();
  await device.page.getByText(t('errors.downloadDamaged')).waitFor();
  await capture('damaged');
});
