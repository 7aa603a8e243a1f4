import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { buildNotificationRecord } from '../../../dev/testing/notificationFixtures';
import { createTestServices } from '../../../dev/testing/renderWithServices';
import { DAY_MS } from '../../features/common/dates';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../features/notifications/notificationSettings';
import { getLocalInstant } from '../../features/notifications/reminderTimes';
import { changeNotificationSettings } from '../../store/notificationSettingsStore';
import { displayUnseenRecords } from './displayUnseenRecords';

const NOW = getLocalInstant('2027-01-10', '23:00');
const orderRecord = buildNotificationRecord({ id: 'order', createdAt: NOW });
const oldRecord = buildNotificationRecord({ id: 'old', createdAt: NOW - 2 * DAY_MS });
const readingRecord = buildNotificationRecord({
  id: 'reading',
  createdAt: NOW,
  event: { type: 'reading', readingId: 'weekly', readingTitle: 'Haftalık hatim' },
});

let services;

const displayRecords = (...records) => displayUnseenRecords(services, 'user', records);
const listDisplayedIds = () => services.localNotifications.getState().displayed.map(({ id }) => id);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  services = createTestServices({
    localNotifications: createFakeLocalNotifications({ isGranted: true }),
  });
  changeNotificationSettings(DEFAULT_NOTIFICATION_SETTINGS);
});

afterEach(() => jest.useRealTimers());

it('displays each record once, however often it is seen', async () => {
  await Promise.all([displayRecords(orderRecord), displayRecords(orderRecord)]);
  await displayRecords(readingRecord, orderRecord);

  expect(listDisplayedIds()).toEqual(['order', 'reading']);
});

it('does not display a record that was read on another device', async () => {
  await displayRecords({ ...orderRecord, isRead: true });

  expect(listDisplayedIds()).toEqual([]);
});

it.each([
  ['order', 'reading'],
  ['reading', 'order'],
])('with the %s toggle off, displays only the %s record', async (disabledType, expectedId) => {
  changeNotificationSettings({ [disabledType]: false });

  await displayRecords(readingRecord, orderRecord);

  expect(listDisplayedIds()).toEqual([expectedId]);
});

it('drops a record that is first seen in quiet hours', async () => {
  changeNotificationSettings({ quietStart: '22:00', quietEnd: '06:00' });

  await displayRecords(orderRecord);
  jest.setSystemTime(getLocalInstant('2027-01-11', '10:00'));
  await displayRecords(orderRecord);

  expect(listDisplayedIds()).toEqual([]);
});

it('skips an old record at the first sync after a sign-in', async () => {
  await displayRecords(orderRecord, oldRecord);

  expect(listDisplayedIds()).toEqual(['order']);
});

it('displays an old record that arrived while the app was closed', async () => {
  await displayRecords();

  await displayRecords(oldRecord);

  expect(listDisplayedIds()).toEqual(['old']);
});
