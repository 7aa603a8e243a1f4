import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { removeUserNotifications } from './releaseUserNotifications';

it('forgets the push token, so that the next account does not store it', async () => {
  useNotificationSettingsStore.setState({ pushToken: 'token' });

  await removeUserNotifications(createFakeLocalNotifications({ isGranted: true }));

  expect(useNotificationSettingsStore.getState().pushToken).toBeNull();
});
