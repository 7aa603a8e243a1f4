import type { LocalNotification } from '../../../src/features/notifications/localNotification';
import type { LocalNotifications } from '../../../src/services/localNotifications';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from '../../fakes/fakeLocalNotifications';

export const SYSTEM_STATE_KEY = 'preview/notificationSystem';

const DELIVERY_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 5_000;
const BANNER_STYLE =
  'position:fixed;top:8px;left:50%;translate:-50%;z-index:10000;width:min(94vw,374px);' +
  'padding:12px 16px;border:0;border-radius:20px;background:#2b2f2d;color:#fff;' +
  'font:14px/20px system-ui;text-align:left;white-space:pre-line;cursor:pointer';

declare global {
  interface Window {
    /** For tests and the browser's console. */
    notificationSystem: FakeLocalNotifications;
  }
}

/** Draws the system's banner. A closed shadow root keeps its text out of the app's page. */
function showBanner({ id, title, body }: LocalNotification): void {
  const host = document.createElement('div');
  const button = document.createElement('button');
  const heading = document.createElement('strong');
  heading.textContent = title;
  button.append(heading, `\n${body}`);
  button.style.cssText = BANNER_STYLE;
  button.onclick = () => {
    host.remove();
    window.notificationSystem.press(id);
  };
  host.attachShadow({ mode: 'closed' }).append(button);
  document.body.append(host);
  setTimeout(() => host.remove(), BANNER_DURATION_MS);
}

/** The fake system, kept across reloads, delivering by the page's clock. */
export function createBrowserLocalNotifications(): LocalNotifications {
  const system = createFakeLocalNotifications(
    JSON.parse(localStorage.getItem(SYSTEM_STATE_KEY) ?? '{}'),
    {
      onStateChange: (state) => localStorage.setItem(SYSTEM_STATE_KEY, JSON.stringify(state)),
      onDisplay: showBanner,
    },
  );
  system.deliverDueNotifications();
  setInterval(system.deliverDueNotifications, DELIVERY_INTERVAL_MS);
  window.notificationSystem = system;

  /** Reports a return to the app, as after a visit to the phone's settings. */
  async function visitSettings(changeSetting: () => Promise<void>): Promise<void> {
    await changeSetting();
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    ...system,
    openSystemSettings: () => visitSettings(system.openSystemSettings),
    openExactAlarmSettings: () => visitSettings(system.openExactAlarmSettings),
  };
}
