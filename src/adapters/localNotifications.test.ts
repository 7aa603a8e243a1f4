// notifee's own JavaScript runs here, with its validation; only its native module is replaced.
const NATIVE_METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'createChannels',
  'createTriggerNotification',
  'displayNotification',
  'getChannels',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'openAlarmPermissionSettings',
  'openNotificationSettings',
  'removeListeners',
  'requestPermission',
];
const EVENT_NAME = 'app.notifee.notification-event';

const notification = {
  id: 'prayer/2100-01-10/noon',
  type: 'prayer',
  title: 'Öğle vakti',
  body: 'İstanbul · 13:15',
  path: '/times',
  deliverAt: Date.parse('2100-01-10T13:15+03:00'),
};
const nativeNotification = { id: notification.id, data: { type: 'prayer', path: '/times' } };

function loadAdapter(platform) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = platform;
  const native = Object.fromEntries(
    NATIVE_METHOD_NAMES.map((name) => [name, jest.fn(async () => null)]),
  );
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 1,
    android: { alarm: 1 },
  });
  native.getChannels.mockResolvedValue([]);
  reactNative.NativeModules.NotifeeApiModule = { ...native, ANDROID_API_LEVEL: 34 };
  const registerHeadlessTask = jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation();

  return {
    ...jest.requireActual('@notifee/react-native'),
    adapter: jest.requireActual('./localNotifications').createLocalNotifications(),
    native,
    reactNative,
    emitForegroundEvent: (event) => reactNative.DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event) =>
      registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME)[1]()(event),
  };
}

const flushPromises = () => new Promise(setImmediate);

describe('scheduling', () => {
  it("uses an exact alarm and the type's channel", async () => {
    const { adapter, native, AlarmType } = loadAdapter('android');

    await adapter.schedule([notification]);

    expect(native.createTriggerNotification.mock.calls).toMatchObject([
      [
        { id: notification.id, android: { channelId: 'prayer', smallIcon: 'ic_notification' } },
        {
          timestamp: notification.deliverAt,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ],
    ]);
  });

  it('still schedules, inexactly, when exact alarms are denied', async () => {
    const { adapter, native, AlarmType } = loadAdapter('android');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 0 },
    });

    await adapter.schedule([notification]);

    expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: notification.deliverAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('schedules a time that has just passed instead of throwing', async () => {
    const { adapter, native } = loadAdapter('ios');

    await adapter.schedule([{ ...notification, deliverAt: Date.now() - 1 }]);

    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it("rejects with the system's error", async () => {
    const { adapter, native } = loadAdapter('ios');
    native.createTriggerNotification.mockRejectedValue(new Error('not allowed'));

    await expect(adapter.schedule([notification])).rejects.toThrow('not allowed');
  });

  it('lists the id and the time of each scheduled notification', async () => {
    const { adapter, native } = loadAdapter('android');
    native.getTriggerNotifications.mockResolvedValue([
      { notification: nativeNotification, trigger: { timestamp: notification.deliverAt } },
    ]);

    expect(await adapter.listScheduled()).toEqual([
      { id: notification.id, deliverAt: notification.deliverAt },
    ]);
  });

  it('lists nothing on a new installation', async () => {
    const { adapter, native } = loadAdapter('ios');
    native.getTriggerNotifications.mockResolvedValue([]);

    expect(await adapter.listScheduled()).toEqual([]);
  });

  it('cancels only triggers, and none for an empty list', async () => {
    const { adapter, native } = loadAdapter('android');

    await adapter.cancelScheduled([]);

    expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith([], 2, null);
  });
});

it.each([
  ['android', '&lt;b&gt;A &amp; B<br>C'],
  ['ios', '<b>A & B\nC'],
])("keeps a user's markup as text on %s", async (platform, expectedBody) => {
  const { adapter, native } = loadAdapter(platform);

  await adapter.display({ ...notification, body: '<b>A & B\nC' });

  expect(native.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

it('creates an audible channel for each type', async () => {
  const { adapter, native } = loadAdapter('android');

  await adapter.setUpChannels((type) => `name of ${type}`);

  expect(native.createChannels.mock.calls[0][0]).toMatchObject(
    ['prayer', 'reading', 'holyDay', 'order', 'dailySaying'].map((id) => ({
      id,
      name: `name of ${id}`,
      sound: 'default',
    })),
  );
});

it('removes the scheduled and displayed notifications of the given types only', async () => {
  const { adapter, native } = loadAdapter('android');
  native.getTriggerNotifications.mockResolvedValue([
    { notification: nativeNotification },
    { notification: { id: 'due', data: { type: 'reading' } } },
  ]);
  native.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'shipped', data: { type: 'order' } } },
    { notification: { id: 'audio player' } },
  ]);

  await adapter.removeAll(['reading', 'order']);

  expect(native.cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual(['due', 'shipped']);
});

describe('access', () => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('reads iOS authorization status %i as granted: %s', async (authorizationStatus, isGranted) => {
    const { adapter, native } = loadAdapter('ios');
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus, ios: {} });

    expect(await adapter.getAccess()).toEqual({
      isGranted,
      canScheduleExactly: true,
      blockedTypes: [],
    });
  });

  it('reports a blocked channel', async () => {
    const { adapter, native } = loadAdapter('android');
    native.getChannels.mockResolvedValue([
      { id: 'prayer', blocked: true },
      { id: 'order', blocked: false },
    ]);

    expect((await adapter.getAccess()).blockedTypes).toEqual(['prayer']);
  });

  it.each(['android', 'ios'])(
    'resolves when the user denies the request on %s',
    async (platform) => {
      const { adapter, native } = loadAdapter(platform);
      native.requestPermission.mockResolvedValue({ authorizationStatus: 0, android: {}, ios: {} });

      await expect(adapter.requestPermission()).resolves.toBeUndefined();
    },
  );

  it('rejects when Android cannot open the exact-alarm settings', async () => {
    const { adapter, native } = loadAdapter('android');
    native.openAlarmPermissionSettings.mockRejectedValue(new Error('No Activity found'));

    await expect(adapter.openExactAlarmSettings()).rejects.toThrow('No Activity found');
  });

  it("opens the app's page in the iOS settings", async () => {
    const { adapter, reactNative } = loadAdapter('ios');

    await adapter.openSystemSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});

describe('presses', () => {
  it('reports the press that started the app', async () => {
    const { adapter, native } = loadAdapter('android');
    native.getInitialNotification.mockResolvedValue({ notification: nativeNotification });
    const listener = jest.fn();

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['/times']]);
  });

  it('reports a press whose event precedes the subscription', async () => {
    const { adapter, emitForegroundEvent, EventType } = loadAdapter('ios');
    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: nativeNotification } });
    const listener = jest.fn();

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['/times']]);
  });

  it('reports no press after a start from the launcher', async () => {
    const { adapter } = loadAdapter('android');
    const listener = jest.fn();

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports an earlier press event when reading the initial notification fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapter, native, emitForegroundEvent, EventType } = loadAdapter('android');
    native.getInitialNotification.mockRejectedValue(new Error('the intent could not be read'));
    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: nativeNotification } });
    const listener = jest.fn();

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['/times']]);
  });

  it('reports a press once when it is both an event and the initial notification', async () => {
    const { adapter, native, emitForegroundEvent, EventType } = loadAdapter('android');
    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: nativeNotification } });
    native.getInitialNotification.mockResolvedValue({ notification: nativeNotification });
    const listener = jest.fn();

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a press that brings the app out of the background', async () => {
    const { adapter, emitBackgroundEvent, EventType } = loadAdapter('android');
    const listener = jest.fn();
    adapter.registerBackgroundHandler(jest.fn());
    adapter.subscribeToPresses(listener);

    await emitBackgroundEvent({
      type: EventType.PRESS,
      detail: { notification: nativeNotification },
    });

    expect(listener.mock.calls).toEqual([['/times']]);
  });

  it('does not report a press again when Android recreates the activity', async () => {
    const { adapter, native, emitForegroundEvent, EventType } = loadAdapter('android');
    const listener = jest.fn();
    const unsubscribe = adapter.subscribeToPresses(listener);
    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: nativeNotification } });
    unsubscribe();
    native.getInitialNotification.mockResolvedValue({ notification: nativeNotification });

    adapter.subscribeToPresses(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('runs the background handler after a delivery, and not after a dismissal', async () => {
  const { adapter, emitBackgroundEvent, EventType } = loadAdapter('android');
  const onDelivery = jest.fn();
  adapter.registerBackgroundHandler(onDelivery);

  await emitBackgroundEvent({ type: EventType.DELIVERED, detail: {} });
  await emitBackgroundEvent({ type: EventType.DISMISSED, detail: {} });

  expect(onDelivery).toHaveBeenCalledTimes(1);
});
