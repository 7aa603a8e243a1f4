import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import type { TFunction } from 'i18next';
import { adminFirestore } from '../../dev/admin';
import { closeClients, createSignedInClient } from '../../dev/nodeClients';
import { createTestLogins } from '../../dev/seed/accounts';
import { EMULATOR_SETTINGS } from '../../dev/settings';
import { resetData } from '../../dev/testing/resetData';
import type { TestLogin } from '../../dev/testLogins';
import { userProfileSchema } from '../../src/features/account/userProfile';
import { getTranslator } from '../../src/i18n/locales/translate';
import { Device } from './device';

export { expect };

interface DeviceOptions extends BrowserContextOptions {
  /** Starts the device signed in. Without it, the device is a guest's. */
  user?: TestLogin;
  /** The deep-link path at which the app starts. `null` leaves the app unopened. */
  path?: string | null;
  /** The device's clock starts at this time and runs on. */
  time?: Date | string;
  /** Entries of the device's storage, by key; each is stored as JSON. */
  storage?: Record<string, unknown>;
}

export type OpenDevice = (options?: DeviceOptions) => Promise<Device>;

interface Fixtures {
  openDevice: OpenDevice;
  /** The app's translator, in the language that devices use by default. */
  t: TFunction;
  freshData: undefined;
}

function getTranslatorForLocale(locale = 'tr'): TFunction {
  return getTranslator(locale.startsWith('tr') ? 'tr' : 'en');
}

/** What a signed-in device has stored: Firebase's session, and the app's copy of the profile. */
async function createSessionEntries(login: TestLogin): Promise<Record<string, unknown>> {
  const { auth } = await createSignedInClient(login);
  const snapshot = await adminFirestore.doc(`users/${login.id}`).get();
  const user = snapshot.exists
    ? {
        ...userProfileSchema.parse({ ...snapshot.data(), id: login.id }),
        isEmailVerified: auth.currentUser?.emailVerified,
      }
    : null;
  return {
    [`firebase:authUser:${EMULATOR_SETTINGS.options.apiKey}:[DEFAULT]`]: auth.currentUser,
    session: { version: 1, value: { user } },
  };
}

export const test = baseTest.extend<Fixtures>({
  // Every test starts with the test logins and no other data.
  freshData: [
    async ({}, use) => {
      await resetData();
      await createTestLogins();
      await use(undefined);
      await closeClients();
    },
    { auto: true },
  ],

  t: ({ locale }, use) => use(getTranslatorForLocale(locale)),

  openDevice: async ({ browser, baseURL, locale }, use) => {
    const previewUrl = String(baseURL);
    const devices: Device[] = [];
    const pageErrors: string[] = [];

    await use(async ({ user, path = '/', time, storage, ...contextOptions } = {}) => {
      const entries = { ...(user && (await createSessionEntries(user))), ...storage };
      const localStorage = Object.entries(entries).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...contextOptions,
      });
      if (time) {
        await context.clock.install({ time });
      }
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));

      const translator = getTranslatorForLocale(contextOptions.locale ?? locale);
      const device = new Device(context, page, translator, previewUrl);
      devices.push(device);
      if (path !== null) {
        await device.open(path);
      }
      return device;
    });

    await Promise.all(devices.map(({ context }) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
