import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { buildNotificationRecord } from '../../../dev/testing/notificationFixtures';
import { createTestServices } from '../../../dev/testing/renderWithServices';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../features/notifications/notificationSettings';
import { getLocalInstant } from '../../features/notifications/reminderTimes';
import { changeNotificationSettings } from '../../store/notificationSettingsStore';
import { raiseNewRecords } from './raiseNewRecords';

const orderRecord = buildNotificationRecord({ id: 'order' });
const readingRecord = buildNotificationRecord({
  id: 'reading',
  event: { type: 'reading', readingId: 'weekly', readingTitle: 'Haftalık hatim' },
});

let services;

const raiseRecords = (...records) => raiseNewRecords(services, 'user', records);
const listDisplayedIds = () => services.localNotifications.getState().displayed.map(({ id }) => id);

beforeEach(() => {
  jest.useFakeTimers({ now: getLocalInstant('2027-01-10', '23:00') });
  services = createTestServices({
    localNotifications: createFakeLocalNotifications({ isGranted: true }),
  });
  changeNotificationSettings(DEFAULT_NOTIFICATION_SETTINGS);
});

afterEach(() => jest.useRealTimers());

it('raises each record once, however often it is seen', async () => {
  await Promise.all([raiseRecords(orderRecord), raiseRecords(orderRecord)]);
  await raiseRecords(readingRecord, orderRecord);

  expect(listDisplayedIds()).toEqual(['order', 'reading']);
});

it('does not raise a record that was read on another device', async () => {
  await raiseRecords({ ...orderRecord, isRead: true });

  expect(listDisplayedIds()).toEqual([]);
});

it.each([
  ['order', 'reading'],
  ['reading', 'order'],
])('with the %s toggle off, raises only the %s record', async (disabledType, expectedId) => {
  changeNotificationSettings({ [disabledType]: false });

  await raiseRecords(readingRecord, orderRecord);

  expect(listDisplayedIds()).toEqual([expectedId]);
});

it('drops a record that is first seen in quiet hours', async () => {
  changeNotificationSettings({ quietStart: '22:00', quietEnd: '06:00' });

  await raiseRecords(orderRecord);
  jest.setSystemTime(getLocalInstant('2027-01-11', '10:00'));
  await raiseRecords(orderRecord);

  expect(listDisplayedIds()).toEqual([]);
});
