import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { removePushToken } from '../../services/firebase/notificationPrefs';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import {
  removeUserNotifications,
  unregisterUserNotifications,
} from './unregisterUserNotifications';

jest.mock('../../services/firebase/notificationPrefs');

it('forgets the push token, so that the next account does not store it', async () => {
  useNotificationSettingsStore.setState({ pushToken: 'token' });

  await removeUserNotifications(createFakeLocalNotifications({ isGranted: true }));

  expect(useNotificationSettingsStore.getState().pushToken).toBeNull();
});

it('resolves while the server does not answer', async () => {
  jest.useFakeTimers();
  useNotificationSettingsStore.setState({ pushToken: 'token' });
  jest.mocked(removePushToken).mockReturnValue(new Promise(() => {}));
  const localNotifications = createFakeLocalNotifications({ isGranted: true });

  const removal = unregisterUserNotifications({ localNotifications }, 'user');
  await jest.runAllTimersAsync();

  await expect(removal).resolves.toBeUndefined();
});
