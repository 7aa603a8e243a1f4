import type {
  LocalNotification,
  PlannedNotification,
} from '../../src/features/notifications/localNotification';
import type { LocalNotifications, NotificationAccess } from '../../src/services/localNotifications';

/** What a phone's system remembers about the app between launches. */
export interface FakeSystemState extends NotificationAccess {
  /** The user's answer to the permission dialog. */
  willGrantPermission: boolean;
  scheduled: PlannedNotification[];
  /** One entry for each delivery, so that a duplicate shows. */
  displayed: LocalNotification[];
  /** The path of a notification that was tapped while the app was closed. */
  launchPath: string | null;
}

export interface FakeLocalNotifications extends LocalNotifications {
  getState(): FakeSystemState;
  /** Displays the scheduled notifications whose time has come. */
  deliverDueNotifications(): void;
  press(id: string): void;
}

interface FakeOptions {
  onStateChange?: (state: FakeSystemState) => void;
  onDisplay?: (notification: LocalNotification) => void;
}

const FRESH_INSTALL_STATE: FakeSystemState = {
  isGranted: false,
  canScheduleExactly: true,
  blockedTypes: [],
  willGrantPermission: true,
  scheduled: [],
  displayed: [],
  launchPath: null,
};

/** A phone's notification system in memory. In its settings, the user allows what is asked. */
export function createFakeLocalNotifications(
  initialState: Partial<FakeSystemState> = {},
  { onStateChange, onDisplay }: FakeOptions = {},
): FakeLocalNotifications {
  let state = { ...FRESH_INSTALL_STATE, ...initialState };
  let pressListener: ((path: string) => void) | null = null;

  function updateState(changes: Partial<FakeSystemState>): void {
    state = { ...state, ...changes };
    onStateChange?.(state);
  }

  function listScheduledExcept(ids: string[]): PlannedNotification[] {
    return state.scheduled.filter(({ id }) => !ids.includes(id));
  }

  function displayNotification(notification: LocalNotification): void {
    if (state.isGranted && !state.blockedTypes.includes(notification.type)) {
      updateState({ displayed: [...state.displayed, notification] });
      onDisplay?.(notification);
    }
  }

  function reportPress(path: string | null): void {
    updateState({ launchPath: pressListener ? null : path });
    if (path !== null) {
      pressListener?.(path);
    }
  }

  return {
    getState: () => state,
    deliverDueNotifications() {
      for (const notification of state.scheduled) {
        if (notification.deliverAt <= Date.now()) {
          updateState({ scheduled: listScheduledExcept([notification.id]) });
          displayNotification(notification);
        }
      }
    },
    press(id) {
      const notification = state.displayed.find((candidate) => candidate.id === id);
      if (!notification) {
        throw new Error(`no displayed notification has id ${id}`);
      }
      updateState({ displayed: state.displayed.filter((other) => other !== notification) });
      reportPress(notification.path);
    },
    async getAccess() {
      const { isGranted, canScheduleExactly, blockedTypes } = state;
      return { isGranted, canScheduleExactly, blockedTypes };
    },
    requestPermission: async () =>
      updateState({ isGranted: state.isGranted || state.willGrantPermission }),
    openSystemSettings: async () => updateState({ isGranted: true, blockedTypes: [] }),
    openExactAlarmSettings: async () => updateState({ canScheduleExactly: true }),
    listScheduled: async () => state.scheduled,
    async schedule(notifications) {
      const keptNotifications = listScheduledExcept(notifications.map(({ id }) => id));
      updateState({ scheduled: [...keptNotifications, ...notifications] });
    },
    cancelScheduled: async (ids) => updateState({ scheduled: listScheduledExcept(ids) }),
    display: async (notification) => displayNotification(notification),
    removeAll: async (types) =>
      updateState({
        scheduled: state.scheduled.filter(({ type }) => !types.includes(type)),
        displayed: state.displayed.filter(({ type }) => !types.includes(type)),
      }),
    subscribeToPresses(listener) {
      pressListener = listener;
      // Like notifee, it reports the launch press asynchronously.
      void Promise.resolve().then(() => reportPress(state.launchPath));
      return () => {
        pressListener = null;
      };
    },
    // Like iOS, it has no channels and never wakes the app.
    setUpChannels: async () => undefined,
    registerBackgroundHandler: () => undefined,
  };
}
