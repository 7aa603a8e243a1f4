import type { Page } from '@playwright/test';
import type { Book, Rendition } from 'epubjs';

declare global {
  interface Window {
    ePub: (epub: ArrayBuffer) => Book;
    rendition: Rendition;
  }
}

/** Loads epub.js into a blank page, so that its timings leave out its own start-up. */
export async function loadEpubjs(page: Page): Promise<void> {
  await page.setContent(
    '<meta name="viewport" content="width=device-width"><body style="margin: 0"><div id="book"></div>',
  );
  await page.addScriptTag({ path: require.resolve('jszip/dist/jszip.min.js') });
  await page.addScriptTag({ path: require.resolve('epubjs/dist/epub.min.js') });
}

/** From an EPUB in memory to the frame that shows its first page, at the reader's text size. */
export function measureEpubjsOpeningMs(page: Page, epub: Uint8Array): Promise<number> {
  return page.evaluate(async (base64) => {
    window.rendition?.book.destroy();
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const startTime = performance.now();
    window.rendition = window.ePub(bytes.buffer).renderTo('book', { width: 390, height: 712 });
    window.rendition.themes.default({ body: { 'font-size': '19px', 'line-height': '31px' } });
    await window.rendition.display();
    await new Promise(requestAnimationFrame);
    return performance.now() - startTime;
  }, Buffer.from(epub).toString('base64'));
}

/** From the request to the report of the new location, which an app needs to show progress. */
export function measureEpubjsTurnMs(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const startTime = performance.now();
    await new Promise((resolve) => {
      window.rendition.once('relocated', resolve);
      void window.rendition.next();
    });
    return performance.now() - startTime;
  });
}
