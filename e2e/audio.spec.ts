import { adminFirestore } from '../dev/admin';
import { publishRecording } from '../dev/audio/publishRecording';
import { getMiniPlayer, getRecordingCard, showRecordings } from './support/audio';
import type { Device } from './support/device';
import { expect, test, type OpenDevice } from './support/fixtures';

async function openRecordings(openDevice: OpenDevice) {
  await publishRecording(adminFirestore, { id: 'c', title: 'C', durationSec: 60 });
  await publishRecording(adminFirestore, { id: 'b', title: 'B', durationSec: 2 });
  await publishRecording(adminFirestore, { id: 'a', title: 'A', durationSec: 60 });
  const device = await openDevice({ path: '/library' });
  await showRecordings(device);
  return device;
}

/** The file names that the page's audio elements are sounding now. */
function listAudibleFiles({ page }: Device) {
  return page.evaluate(() =>
    [...document.querySelectorAll('audio')]
      .filter((audio) => !audio.paused && audio.currentTime > 0)
      .map((audio) => audio.src.split('/').at(-1)),
  );
}

function getPositionSec({ page }: Device) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
}

async function playRecording(device: Device, title: string) {
  await getRecordingCard(device, title).click();
  await expect
    .poll(() => listAudibleFiles(device), { intervals: [50] })
    .toEqual([`${title.toLowerCase()}.wav`]);
}

test('acceptance 11: tapping B while A plays sounds only B, and nothing follows it', async ({
  openDevice,
  t,
}) => {
  const device = await openRecordings(openDevice);
  await playRecording(device, 'A');

  await playRecording(device, 'B');

  await expect(getRecordingCard(device, 'B')).toHaveAccessibleName(new RegExp(t('audio.replay')));
  await expect(getMiniPlayer(device, 'B')).toContainText('0:02 / 0:02');
  expect(await listAudibleFiles(device)).toEqual([]);
});

test('playback continues on another tab until the mini player is closed', async ({
  openDevice,
  t,
}) => {
  const device = await openRecordings(openDevice);
  await playRecording(device, 'A');
  await device.page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  expect(await listAudibleFiles(device)).toEqual(['a.wav']);

  await device.page.getByRole('button', { name: t('audio.close') }).click();

  await expect(getMiniPlayer(device, 'A')).toBeHidden();
  expect(await listAudibleFiles(device)).toEqual([]);
});

test('the player sheet skips 15 seconds each way', async ({ openDevice, t }) => {
  const device = await openRecordings(openDevice);
  const getSkipButton = (direction: 'Forward' | 'Backward') =>
    device.page.getByRole('button', { name: t(`audio.skip${direction}`, { seconds: 15 }) });
  await playRecording(device, 'A');
  await getRecordingCard(device, 'A').click();
  const startSec = await getPositionSec(device);
  await getMiniPlayer(device, 'A').click();

  await getSkipButton('Forward').click();
  await getSkipButton('Forward').click();
  await getSkipButton('Backward').click();

  await expect.poll(() => getPositionSec(device)).toBeCloseTo(startSec + 15, 0);
});

test('the slider seeks to where it is released', async ({ openDevice, t }) => {
  const device = await openRecordings(openDevice);
  await playRecording(device, 'A');
  await getRecordingCard(device, 'A').click();
  await getMiniPlayer(device, 'A').click();

  await device.page.getByLabel(t('audio.seek')).tap();

  await expect.poll(() => getPositionSec(device)).toBeCloseTo(30, -1);
});

test('a missing file offers a retry', async ({ openDevice, t }) => {
  const device = await openRecordings(openDevice);
  await publishRecording(adminFirestore, {
    id: 'd',
    title: 'D',
    durationSec: 1,
    fileKey: 'missing.wav',
  });

  await getRecordingCard(device, 'D').click();

  await expect(getMiniPlayer(device, 'D')).toContainText(t('audio.statuses.failed'));
  await expect(
    device.page.getByRole('button', { name: t('common.retry'), exact: true }),
  ).toBeVisible();
});

test('a retry plays the recording once the connection is back', async ({ openDevice, t }) => {
  const device = await openRecordings(openDevice);
  await device.refuseConnections(['media']);
  await getRecordingCard(device, 'A').click();
  await expect(getMiniPlayer(device, 'A')).toContainText(t('audio.statuses.failed'));

  await device.restoreConnections();
  await device.page.getByRole('button', { name: t('common.retry'), exact: true }).click();

  await expect.poll(() => listAudibleFiles(device)).toEqual(['a.wav']);
});
