import { createFakePushService } from '../../../dev/fakes/fakePushService';
import { commitDeferredJobs, DEFERRED_TIME } from '../../../dev/testing/commitDeferredJobs';
import {
  buildNotificationPrefs,
  buildNotificationRecord,
} from '../../../dev/testing/notificationFixtures';
import { resetData } from '../../../dev/testing/resetData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { HOUR_MS } from '../../../src/features/common/dates';
import { firestore } from '../common/database';
import { retryDueJobs } from '../delivery/deliveryQueue';
import { createPushQueue } from './pushQueue';
import { queueNotification } from './queueNotification';

jest.mock('firebase-functions/logger');

const record = buildNotificationRecord();

let pushService;

const storePrefs = (overrides) =>
  firestore
    .doc('notificationPrefs/user')
    .set(buildNotificationPrefs('user', { pushToken: 'token', ...overrides }));
const runJobs = (elapsedHours = 0, sender = pushService) =>
  retryDueJobs(createPushQueue(sender), () => DEFERRED_TIME + elapsedHours * HOUR_MS);
const countJobs = async () => (await firestore.collection('pushQueue').get()).size;

beforeEach(async () => {
  await resetData();
  pushService = createFakePushService();
  await commitDeferredJobs((writer) => queueNotification(writer, record));
});

it("sends to the user's token in the user's language", async () => {
  await storePrefs({ language: 'en' });

  await runJobs();

  expect(pushService.sends).toEqual([
    {
      userId: 'user',
      type: 'order',
      payload: {
        notificationId: 'record',
        pushToken: 'token',
        title: 'Your order has shipped',
        body: 'Order no. 2027-0042',
        path: '/orders/order',
      },
    },
  ]);
});

it('delivers a failing push later, once', async () => {
  await storePrefs();
  pushService.failNextSends(2);
  const sendCounts = [];

  for (const elapsedHours of [0, 1, 2, 3]) {
    await runJobs(elapsedHours);
    sendCounts.push(pushService.sends.length);
  }

  expect(sendCounts).toEqual([0, 0, 1, 1]);
});

it('does not send again while a slow send is under way', async () => {
  await storePrefs();
  pushService.delaySends(300);
  const send = jest.spyOn(pushService, 'send');
  const slowRun = runJobs();
  await waitUntil(() => expect(send).toHaveBeenCalled());

  await Promise.all([runJobs(), slowRun]);

  expect(pushService.sends).toHaveLength(1);
});

it.each([
  ['its toggle is off', { order: false }],
  ['the user has no token', { pushToken: '' }],
  [
    "it is quiet hours in the user's zone",
    { timezone: 'America/New_York', quietStart: '22:00', quietEnd: '06:00' },
  ],
])('drops the push when %s', async (_, prefs) => {
  await storePrefs(prefs);

  await runJobs();

  expect([pushService.sends.length, await countJobs()]).toEqual([0, 0]);
});

it('sends when the same quiet hours do not apply in the zone', async () => {
  await storePrefs({ quietStart: '22:00', quietEnd: '06:00' });

  await runJobs();

  expect(pushService.sends).toHaveLength(1);
});

it('does not push a record that the user has read meanwhile', async () => {
  await storePrefs();
  await firestore.doc('notifications/record').update({ isRead: true });

  await runJobs();

  expect(pushService.sends).toEqual([]);
});

it('keeps the record and deletes the job when there is no vendor', async () => {
  await storePrefs();

  await runJobs(0, null);

  expect(await countJobs()).toBe(0);
  expect((await firestore.doc('notifications/record').get()).exists).toBe(true);
});

it('makes the first attempt as soon as a notification is committed', async () => {
  const batch = firestore.batch();
  queueNotification(batch, { ...record, id: 'immediate' });

  await batch.commit();

  await waitUntil(async () =>
    expect((await firestore.doc('pushQueue/immediate').get()).exists).toBe(false),
  );
});
