import { adminFirestore } from '../../dev/admin';
import { seedAudio } from '../../dev/seed/audio';
import { runSeeds } from '../../dev/seed/seedContext';
import { getMiniPlayer, getRecordingCard, showRecordings } from '../support/audio';
import { expect, test } from '../support/screenshotFixtures';

const TITLE = 'Sabah ezgisi';

test('the list and the player', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: '/library' });
  const { page } = device;
  await showRecordings(device);
  await expect(page.getByText(t('audio.emptyTitle'))).toBeVisible();
  await capture('empty');

  await runSeeds([seedAudio]);
  await getRecordingCard(device, TITLE).click();
  await expect(getMiniPlayer(device, TITLE)).toContainText('2:32');
  await capture('playing');

  await getMiniPlayer(device, TITLE).click();
  await page.getByRole('button', { name: t('audio.skipForward', { seconds: 15 }) }).click();
  await capture('player');
});

test('a missing file', async ({ openDevice, capture, t }) => {
  await runSeeds([seedAudio]);
  await adminFirestore.doc('audioRecords/morning-tune').update({ fileKey: 'missing.wav' });
  const device = await openDevice({ path: '/library' });
  await showRecordings(device);
  await getRecordingCard(device, TITLE).click();
  await expect(getMiniPlayer(device, TITLE)).toContainText(t('audio.statuses.failed'));
  await capture('failed');

  await getMiniPlayer(device, TITLE).click();
  await expect(device.page.getByText(t('errors.playbackFailed'))).toBeVisible();
  await capture('player-failed');
});
