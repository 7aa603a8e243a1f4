import { resolve } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { HOST } from '../../dev/settings';
import { requireCommand } from '../../scripts/tooling/prerequisites';

const executablePath =
  process.env.CHROMIUM_PATH ??
  requireCommand('chromium', 'Install Chromium, or set CHROMIUM_PATH to Chromium or Chrome.');

const DISABLED_FEATURES = [
  // Chromium preloads these two pages for every device, at about a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list, of which these affect navigation and closing.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: resolve(__dirname, 'startPreview.ts'),
  outputDir: resolve(__dirname, '../../test-results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // All tests share one database.
  workers: 1,
  timeout: 90_000,
  // The emulator starts a process for a function at its first call.
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'tr-TR',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
        // No request leaves the machine, not even Firestore's connectivity probe.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
};
