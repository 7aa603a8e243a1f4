import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import { ExactAlarmSheet } from '../../components/notifications/ExactAlarmSheet';
import { getLocalInstant } from '../../features/notifications/reminderTimes';
import { i18n } from '../../i18n/locales/translate';
import {
  changeNotificationSettings,
  useNotificationSettingsStore,
} from '../../store/notificationSettingsStore';
import { useToastStore } from '../../store/toastStore';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const { t } = i18n;

function renderScreen(systemState) {
  const system = createFakeLocalNotifications(systemState);
  renderWithServices(
    <>
      <NotificationSettingsScreen />
      <ExactAlarmSheet />
    </>,
    { localNotifications: system },
  );
  return system;
}

const pressText = async (key) => fireEvent.press(await screen.findByText(t(key)));
const expectToast = (key) =>
  waitFor(() => expect(useToastStore.getState().toast?.message).toBe(t(key)));

beforeEach(() => {
  jest.useFakeTimers({ now: getLocalInstant('2027-01-10', '23:00') });
  useNotificationSettingsStore.setState(useNotificationSettingsStore.getInitialState());
});

afterEach(() => jest.useRealTimers());

it("offers the phone's settings after a refused permission", async () => {
  renderScreen({ willGrantPermission: false });

  await pressText('notifications.access.allow');

  expect(await screen.findByText(t('notifications.access.openSettings'))).toBeOnTheScreen();
});

it('names a type whose channel is blocked', async () => {
  renderScreen({ isGranted: true, blockedTypes: ['prayer'] });

  expect(await screen.findByText(/kapalı: Namaz vakitleri/)).toBeOnTheScreen();
});

it('opens the alarm setting while exact alarms are denied', async () => {
  const system = renderScreen({ isGranted: true, canScheduleExactly: false });

  await pressText('notifications.exactAlarms.openSettings');

  expect(system.getState().canScheduleExactly).toBe(true);
});

it('displays a test notification', async () => {
  const system = renderScreen({ isGranted: true });

  await pressText('notifications.test.send');

  await expectToast('notifications.test.sent');
  expect(system.getState().displayed).toMatchObject([{ id: 'test' }]);
});

it('says why a test notification cannot arrive without the permission', async () => {
  renderScreen({ willGrantPermission: false });

  await pressText('notifications.test.send');

  await expectToast('errors.notificationsBlocked');
});

it('makes no exception to quiet hours for a test notification', async () => {
  changeNotificationSettings({ quietStart: '22:00', quietEnd: '06:00' });
  const system = renderScreen({ isGranted: true });

  await pressText('notifications.test.send');

  await expectToast('errors.quietHoursActive');
  expect(system.getState().displayed).toEqual([]);
});

it('restores the chosen times when quiet hours are switched off and on', async () => {
  changeNotificationSettings({ quietStart: '23:30', quietEnd: '05:00' });
  renderScreen({ isGranted: true });

  await pressText('notifications.quietHours.title');
  await pressText('notifications.quietHours.title');

  expect(screen.getByLabelText('Başlangıç, 23:30')).toBeOnTheScreen();
});

it('offers exact alarms right after the permission is granted without them', async () => {
  renderScreen({ canScheduleExactly: false });

  await pressText('notifications.access.allow');

  expect(await screen.findByText(t('notifications.exactAlarms.title'))).toBeOnTheScreen();
});
