import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeLocalNotifications } from '../../../dev/fakes/fakeLocalNotifications';
import { buildPrayerDays } from '../../../dev/testing/notificationFixtures';
import {
  createTestServices,
  renderHookWithServices,
} from '../../../dev/testing/renderWithServices';
import { registerBackgroundHandlers } from '../../app/registerBackgroundHandlers';
import { HOUR_MS } from '../../features/common/dates';
import { getLocalInstant } from '../../features/notifications/reminderTimes';
import { PROVINCES } from '../../features/prayerTimes/provinces';
import { getPrayerDaysEntry } from '../../services/prayerDayStorage';
import { chooseCity } from '../../store/cityStore';
import { hydrateStores } from '../../store/hydrateStores';
import { chooseLanguage } from '../../store/languageStore';
import { changeNotificationSettings } from '../../store/notificationSettingsStore';
import { PLANNING_DELAY_MS, useNotificationSchedule } from './useNotificationSchedule';

const [firstCity, secondCity, thirdCity] = PROVINCES;

let system;
let services;

const listScheduled = () => system.getState().scheduled;
const runPlanning = () => act(() => jest.advanceTimersByTimeAsync(PLANNING_DELAY_MS));
const mountSchedule = () =>
  renderHookWithServices(() => useNotificationSchedule('Europe/Istanbul'), services);

async function openApp() {
  const app = mountSchedule();
  await runPlanning();
  return app;
}

async function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

async function selectCity(city, dayCount = 30) {
  await services.storage.write(
    getPrayerDaysEntry(city.id),
    buildPrayerDays('2027-01-10', dayCount),
  );
  chooseCity(city);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: getLocalInstant('2027-01-10', '14:20') });
  AppState.addEventListener.mockClear();
  system = createFakeLocalNotifications({ isGranted: true });
  services = createTestServices({ localNotifications: system });
  await hydrateStores(services.storage);
  chooseLanguage('tr');
  await selectCity(firstCity);
});

afterEach(() => jest.useRealTimers());

it('leaves no duplicate after 20 opens', async () => {
  for (let openCount = 1; openCount <= 20; openCount++) {
    (await openApp()).unmount();
  }

  const times = listScheduled().map(({ deliverAt }) => deliverAt);
  expect(times).not.toHaveLength(0);
  expect(times).toEqual([...new Set(times)]);
});

it('leaves nothing for an earlier city after two city changes', async () => {
  await openApp();
  await selectCity(secondCity);
  await runPlanning();

  // A shorter cache, so that the old city's later days are not merely replaced.
  await selectCity(thirdCity, 3);
  await runPlanning();

  expect(listScheduled().map(({ body }) => body.split(' · ')[0])).toEqual(
    Array(13).fill(thirdCity.name.tr),
  );
});

it('makes no call to the system while the first screen draws', () => {
  const getAccess = jest.spyOn(system, 'getAccess');

  mountSchedule();

  expect(getAccess).not.toHaveBeenCalled();
});

it('reschedules in the new language', async () => {
  await openApp();

  await act(async () => chooseLanguage('en'));
  await runPlanning();

  expect(listScheduled()[0].title).toBe('Afternoon time');
});

it('reschedules when the zone changes', async () => {
  let timezone = 'Europe/Istanbul';
  const app = renderHookWithServices(() => useNotificationSchedule(timezone), services);
  await runPlanning();
  const schedule = jest.spyOn(system, 'schedule');

  timezone = 'Europe/Berlin';
  app.rerender();
  await runPlanning();

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('applies a change at once when the app goes to the background', async () => {
  await openApp();

  changeNotificationSettings({ prayer: false });
  await changeAppState('background');

  expect(listScheduled()).toEqual([]);
});

it('does not reschedule for a storage write that changes no notification', async () => {
  await openApp();
  const schedule = jest.spyOn(system, 'schedule');

  await services.storage.write({ key: 'unrelated', version: 1 }, 1);
  await runPlanning();

  expect(schedule).not.toHaveBeenCalled();
});

it("schedules on return from the phone's settings, where the user gave the permission", async () => {
  system = createFakeLocalNotifications({ isGranted: false });
  services.localNotifications = system;
  await openApp();

  await system.openSystemSettings();
  await changeAppState('active');
  await runPlanning();

  expect(listScheduled()).toHaveLength(35);
});

it('keeps a notification whose inexact alarm is late', async () => {
  (await openApp()).unmount();
  jest.setSystemTime(getLocalInstant('2027-01-10', '16:45'));

  await openApp();

  expect(listScheduled().map(({ id }) => id)).toContain('prayer/2027-01-10/afternoon');
});

it('extends the plan in the background after a delivery', async () => {
  const registerHandler = jest.spyOn(system, 'registerBackgroundHandler');
  registerBackgroundHandlers(services, Promise.resolve());
  (await openApp()).unmount();
  jest.setSystemTime(Date.now() + 3 * HOUR_MS);
  system.deliverDueNotifications();

  await registerHandler.mock.calls[0][0]();

  expect(listScheduled().at(-1).id).toBe('prayer/2027-01-17/afternoon');
});
