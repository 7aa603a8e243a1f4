import { expect, type Locator } from '@playwright/test';
import { adminFirestore } from '../../dev/admin';
import { PORTS } from '../../dev/settings';
import { testLogins, type TestLogin } from '../../dev/testLogins';
import type { Device, ServerName } from './device';
import type { OpenDevice } from './fixtures';
import { getField } from './locators';

export const FAULTS = ['stallConnections', 'refuseConnections'] as const;

/** Longer than any of the app's timeouts. */
const SKIPPED_DURATION_MS = 21_000;

/** The data and the steps, in this order, that lead to one state of one screen. */
export interface Scenario {
  seed?: () => Promise<unknown>;
  /** By default the test user; null for a guest. */
  login?: TestLogin | null;
  storage?: Record<string, unknown>;
  /** The device's clock at the start; by default the present. */
  time?: string;
  path: string;
  /** The names of controls. */
  taps?: string[];
  /** The text to type, by the label of its field. */
  inputs?: Record<string, string>;
  prepare?: (device: Device) => Promise<void>;
}

/** The topmost button or tab whose name contains `name` as whole words. */
export function getControl({ page }: Device, name: string): Locator {
  const options = { name: new RegExp(`(^|[\\s,])${name}($|[\\s,])`) };
  return page.getByRole('button', options).or(page.getByRole('tab', options)).last();
}

/** Returns a device with a clock that tests can advance, before its app starts. */
export async function createDevice(
  openDevice: OpenDevice,
  { seed, login = testLogins.user, storage, time }: Scenario,
): Promise<Device> {
  await seed?.();
  return openDevice({ user: login ?? undefined, storage, path: null, time: time ?? new Date() });
}

export async function runSteps(device: Device, scenario: Scenario): Promise<void> {
  await device.open(scenario.path);
  for (const name of scenario.taps ?? []) {
    await getControl(device, name).click();
  }
  for (const [label, text] of Object.entries(scenario.inputs ?? {})) {
    await getField(device.page, label).fill(text);
  }
  await scenario.prepare?.(device);
}

export async function openScenario(openDevice: OpenDevice, scenario: Scenario): Promise<Device> {
  const device = await createDevice(openDevice, scenario);
  await runSteps(device, scenario);
  return device;
}

export async function expectInputsKept({ page }: Device, { inputs = {} }: Scenario): Promise<void> {
  for (const [label, text] of Object.entries(inputs)) {
    await expect(getField(page, label)).toHaveValue(text);
  }
}

/** Skips repeatedly, because the test cannot see when the timeout starts. */
export async function skipTimeoutsUntilVisible({ page }: Device, locator: Locator): Promise<void> {
  await expect(async () => {
    await page.clock.fastForward(SKIPPED_DURATION_MS);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 15_000 });
}

/**
 * The app syncs its settings at start-up, possibly just as a fault begins. A stalled commit of
 * that sync would keep Firestore from sending the request under test.
 */
export async function exemptSettingsCommits({ page }: Device): Promise<void> {
  await page.route(/documents:commit/, (route) =>
    route.request().postData()?.includes('/notificationPrefs/')
      ? route.continue()
      : route.fallback(),
  );
}

/** Clicks `control` while `server` has `fault`, and lets a stalled request time out. */
export async function submitUnderFault(
  device: Device,
  control: Locator,
  fault: (typeof FAULTS)[number],
  server: ServerName,
): Promise<void> {
  await control.waitFor();
  await device[fault]([server]);
  const request = device.page.waitForRequest(
    (sent) => sent.url().includes(`:${PORTS[server]}/`) && !sent.url().includes('/Listen/'),
  );
  await control.click();
  await request;
  if (fault === 'stallConnections') {
    await device.page.clock.fastForward(SKIPPED_DURATION_MS);
  }
}

/** The value of `field` in every document of the collection at `path`. */
export async function readFieldValues(path: string, field: string): Promise<unknown[]> {
  const { docs } = await adminFirestore.collection(path).get();
  return docs.map((snapshot) => snapshot.get(field));
}
