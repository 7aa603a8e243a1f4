import { adminFirestore } from '../../../dev/admin';
import { buildNotificationPrefs } from '../../../dev/testing/notificationFixtures';
import { createTestUser } from '../../../dev/testing/testUsers';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../features/notifications/notificationSettings';
import { removePushToken, syncNotificationPrefs } from './notificationPrefs';

let user;
let reference;

const storePrefs = (overrides) => reference.set(buildNotificationPrefs(user.id, overrides));
const readPrefs = async () => (await reference.get()).data();
const syncDevice = (overrides) =>
  syncNotificationPrefs(user.client, {
    userId: user.id,
    timezone: 'Europe/Istanbul',
    language: 'tr',
    settings: DEFAULT_NOTIFICATION_SETTINGS,
    unsyncedChanges: {},
    pushToken: null,
    ...overrides,
  });

beforeEach(async () => {
  user = await createTestUser();
  reference = adminFirestore.doc(`notificationPrefs/${user.id}`);
});

it("gives an account without settings the device's", async () => {
  await syncDevice({
    settings: { ...DEFAULT_NOTIFICATION_SETTINGS, order: false },
    pushToken: 'token',
  });

  expect(await readPrefs()).toEqual(
    buildNotificationPrefs(user.id, { order: false, pushToken: 'token' }),
  );
});

it("merges a device's change with another device's", async () => {
  await storePrefs({ order: false });

  const settings = await syncDevice({ unsyncedChanges: { prayer: false } });

  expect(settings).toEqual({ ...DEFAULT_NOTIFICATION_SETTINGS, order: false, prayer: false });
  expect(await readPrefs()).toMatchObject(settings);
});

it('writes nothing when nothing differs', async () => {
  const { writeTime } = await storePrefs();

  await syncDevice();

  expect((await reference.get()).updateTime).toEqual(writeTime);
});

it("removes the device's token", async () => {
  await storePrefs({ pushToken: 'token' });

  await removePushToken(user.client, user.id, 'token');

  expect(await readPrefs()).toEqual(buildNotificationPrefs(user.id));
});

it("keeps another device's token", async () => {
  await storePrefs({ pushToken: 'other-token' });

  await removePushToken(user.client, user.id, 'token');

  expect((await readPrefs()).pushToken).toBe('other-token');
});
