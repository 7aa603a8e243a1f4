import { runSeeds } from '../../dev/seed/seedContext';
import { seedSayings } from '../../dev/seed/sayings';
import { testLogins } from '../../dev/testLogins';
import { test } from '../support/screenshotFixtures';

test('list, filters and detail', async ({ openDevice, capture, t }) => {
  await runSeeds([seedSayings]);
  const device = await openDevice({ user: testLogins.user, path: '/sayings' });
  const { page } = device;
  await page
    .getByRole('button', { name: t('sayings.addFavourite') })
    .first()
    .waitFor();
  await capture('list');

  await page.getByRole('button', { name: t('sayings.author'), exact: true }).click();
  await capture('author-sheet');
  await page.getByRole('radio', { name: t('sayings.all'), exact: true }).click();

  await page.getByRole('button', { name: t('sayings.favourites'), exact: true }).click();
  await page.getByRole('button', { name: t('sayings.showAll') }).waitFor();
  await capture('no-favourites');
  await page.getByRole('button', { name: t('sayings.showAll') }).click();

  await page.getByRole('searchbox').fill('xyz');
  await capture('no-results');

  await device.open('/sayings/saying-4');
  await page.getByRole('button', { name: t('sayings.addFavourite') }).click();
  await capture('detail');

  await device.open('/sayings/missing');
  await page.getByText(t('sayings.notFoundTitle')).waitFor();
  await capture('not-found');
});

test('loading, offline and empty', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: null });
  await device.stallConnections();
  await device.open('/sayings');
  await device.page.getByRole('progressbar').first().waitFor();
  await capture('loading');

  await device.goOffline();
  await device.restart();
  await device.page.getByRole('heading', { name: t('common.noConnection') }).waitFor();
  await capture('offline');

  await device.restoreConnections();
  await device.goOnline();
  await device.page.getByText(t('sayings.emptyTitle')).waitFor();
  await capture('empty');
});
