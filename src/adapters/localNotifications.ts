import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  PlannedNotification,
} from '../features/notifications/localNotification';
import {
  NOTIFICATION_TYPES,
  type NotificationType,
} from '../features/notifications/notificationSettings';
import type { LocalNotifications, NotificationAccess } from '../services/localNotifications';
import { lightTheme } from '../theme/colors';

/** notifee throws for a time that has passed, as one can between planning and scheduling. */
const MIN_TRIGGER_DELAY_MS = 2_000;

/** notifee parses text as HTML on Android, and shows it as it is on iOS. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;
}

function toNotifeeNotification({ id, type, title, body, path }: LocalNotification): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { type, path },
    android: {
      channelId: type,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.brand,
      // Android 7 has no channels and takes the sound from here.
      sound: 'default',
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      // Without this action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: type },
  };
}

async function getAccess(): Promise<NotificationAccess> {
  const [settings, channels] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getChannels(),
  ]);
  return {
    isGranted: settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExactly: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    blockedTypes: NOTIFICATION_TYPES.filter((type) =>
      channels.some(({ id, blocked }) => id === type && blocked),
    ),
  };
}

function setUpChannels(getName: (type: NotificationType) => string): Promise<void> {
  return notifee.createChannels(
    NOTIFICATION_TYPES.map((type) => ({
      id: type,
      name: getName(type),
      importance: type === 'dailySaying' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
      // A notifee channel is silent unless it names a sound.
      sound: 'default',
    })),
  );
}

async function scheduleNotifications(notifications: PlannedNotification[]): Promise<void> {
  // Without the permission, notifee skips an exact alarm and still resolves.
  const alarmType = (await getAccess()).canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await Promise.all(
    notifications.map((notification) =>
      notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.deliverAt, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager: { type: alarmType },
      }),
    ),
  );
}

async function listScheduled(): ReturnType<LocalNotifications['listScheduled']> {
  return (await notifee.getTriggerNotifications()).map(({ notification, trigger }) => ({
    id: String(notification.id),
    deliverAt: (trigger as TimestampTrigger).timestamp,
  }));
}

async function removeAll(types: NotificationType[]): Promise<void> {
  const [scheduled, displayed] = await Promise.all([
    notifee.getTriggerNotifications(),
    notifee.getDisplayedNotifications(),
  ]);
  const ids = [...scheduled, ...displayed]
    .filter(({ notification }) => types.some((type) => type === notification.data?.type))
    .map(({ notification }) => String(notification.id));
  await notifee.cancelAllNotifications(ids);
}

export function createLocalNotifications(): LocalNotifications {
  let pressListener: ((path: string) => void) | null = null;
  let lastReportedId: string | undefined;
  // iOS reports the press that starts the app only as an event, which can precede the navigator.
  let unreportedPress: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    unreportedPress = pressListener ? undefined : notification;
    const path = notification?.data?.path;
    if (pressListener && typeof path === 'string') {
      lastReportedId = notification?.id;
      pressListener(path);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  async function reportLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification().catch((error: unknown) => {
      console.warn('reading the initial notification failed', error);
      return null;
    });
    // Android also returns an earlier press when it recreates the activity.
    const isNewLaunch = launch && launch.notification.id !== lastReportedId;
    reportPress(unreportedPress ?? (isNewLaunch ? launch.notification : undefined));
  }

  notifee.onForegroundEvent(handleEvent);

  return {
    getAccess,
    setUpChannels,
    schedule: scheduleNotifications,
    listScheduled,
    removeAll,
    cancelScheduled: (ids) => notifee.cancelTriggerNotifications(ids),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    // notifee's call does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async requestPermission() {
      await notifee.requestPermission();
    },
    async display(notification) {
      await notifee.displayNotification(toNotifeeNotification(notification));
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      void reportLaunchPress();
      return () => {
        pressListener = null;
      };
    },
    registerBackgroundHandler(onDelivery) {
      notifee.onBackgroundEvent(async (event) => {
        // A press that brings the app forward arrives here, before the app is active.
        handleEvent(event);
        if (event.type === EventType.DELIVERED) {
          await onDelivery();
        }
      });
    },
  };
}
