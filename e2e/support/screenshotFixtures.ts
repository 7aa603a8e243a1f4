import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import { test as baseTest } from './fixtures';

export { expect } from '@playwright/test';

export interface ScreenshotOptions {
  fontScale: number;
}

interface CaptureOptions {
  /** Defaults to the page of the device that was opened last. */
  page?: Page;
  /** Makes the screen as tall as its scrolling content. */
  isFullHeight?: boolean;
}

type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

const MAX_HEIGHT = 4000;

/** Runs in the page: the height that the longest visible scroll view hides. */
function getScrollOverflow(): number {
  const overflows = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Runs in the page. React Native's `onLayout` reports a change one frame after it. */
async function waitForLayout(): Promise<void> {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

export const test = baseTest.extend<ScreenshotOptions & { capture: Capture }>({
  fontScale: [1, { option: true }],

  openDevice: ({ openDevice, fontScale }, use) =>
    use((options) => openDevice({ ...options, storage: { ...options?.storage, fontScale } })),

  capture: async ({ browser }, use, testInfo) => {
    const area = basename(testInfo.file, '.screenshots.ts');
    await use(async (name, options = {}) => {
      const page = options.page ?? browser.contexts().at(-1)?.pages()[0];
      const viewport = page?.viewportSize();
      if (!page || !viewport) {
        throw new Error(`capture("${name}") needs a device; call openDevice first`);
      }
      if (options.isFullHeight) {
        const height = viewport.height + (await page.evaluate(getScrollOverflow));
        await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_HEIGHT) });
      }
      await page.evaluate(waitForLayout);
      await page.screenshot({
        path: `screenshots/${area}/${testInfo.project.name}/${name}.png`,
        animations: 'disabled',
      });
      await page.setViewportSize(viewport);
    });
  },
});
