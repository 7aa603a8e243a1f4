import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { ScreenshotOptions } from '../support/screenshotFixtures';

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'tr-light' },
    { name: 'en-dark', use: { locale: 'en-GB', colorScheme: 'dark' } },
    { name: 'tr-narrow', use: { viewport: { width: 320, height: 568 } } },
    { name: 'tr-large-text', use: { fontScale: 1.5 } },
  ],
});
