import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import type { ReaderThemeName, TextSizeName } from '../../src/features/reader/appearance';
import type { Device } from './device';
import { BOOK_ID } from './readerBooks';

/** Runs in the reader's page: the words that lie wholly inside the viewport. */
function findVisibleWords(track: Element): string[] {
  const words = [];
  const walker = document.createTreeWalker(track, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const match of (node.textContent ?? '').matchAll(/\S+/g)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const middle = (top + bottom) / 2;
      if (left >= 0 && right <= innerWidth && middle > 0 && middle < innerHeight) {
        words.push(match[0]);
      }
    }
  }
  return words;
}

/** Operates the reader on one device as a user would. */
export class ReaderDriver {
  readonly page: Page;
  readonly frame: FrameLocator;
  /** The element that holds the chapters, and moves to show a page. */
  readonly track: Locator;

  constructor(readonly device: Device) {
    this.page = device.page;
    this.frame = device.page.frameLocator('iframe');
    this.track = this.frame.locator('#track');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** The button that undoes a jump. */
  getReturnButton(): Locator {
    return this.getButton(new RegExp(this.device.t('reader.returnTo', { percent: '\\d+' })));
  }

  async waitForPage(): Promise<void> {
    await expect(this.track).toHaveAttribute('style', /translateX/);
    await expect(this.track.locator('.deferred')).toHaveCount(0);
  }

  async restart(): Promise<void> {
    await this.waitForRest();
    await this.device.restart();
    await this.waitForPage();
  }

  async waitForRest(): Promise<void> {
    await this.track.evaluate((track) =>
      Promise.allSettled(track.getAnimations().map((animation) => animation.finished)),
    );
  }

  async getVisibleWords(): Promise<string[]> {
    await this.waitForRest();
    return this.track.evaluate(findVisibleWords);
  }

  async expectWord(word: string): Promise<void> {
    await expect.poll(() => this.getVisibleWords()).toContain(word);
  }

  private async getFrameBox(): Promise<Pick<DOMRect, 'x' | 'y' | 'width' | 'height'>> {
    const box = await this.page.locator('iframe').boundingBox();
    if (!box) {
      throw new Error('the reader’s iframe is not on screen');
    }
    return box;
  }

  /** A point on the upper part of the page, which no control covers. */
  async getPoint(widthFraction: number): Promise<[x: number, y: number]> {
    const box = await this.getFrameBox();
    return [box.x + box.width * widthFraction, box.y + box.height * 0.4];
  }

  async tap(widthFraction: number): Promise<void> {
    await this.page.touchscreen.tap(...(await this.getPoint(widthFraction)));
  }

  /** Taps where `element` is drawn. The layer that listens for gestures lies above it. */
  async tapElement(element: Locator): Promise<void> {
    await this.waitForRest();
    // Playwright's own box can be a page off for an inline element in a later column.
    const { x, y, width, height } = await element.evaluate((node) => node.getBoundingClientRect());
    const frameBox = await this.getFrameBox();
    await this.page.touchscreen.tap(frameBox.x + x + width / 2, frameBox.y + y + height / 2);
  }

  async tapEdge(side: 'left' | 'right', tapCount = 1): Promise<void> {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      const style = await this.track.getAttribute('style');
      await this.tap(side === 'left' ? 0.03 : 0.97);
      await expect(this.track).not.toHaveAttribute('style', String(style));
    }
  }

  async showControls(): Promise<void> {
    const { t } = this.device;
    const title = this.getButton(new RegExp(t('reader.showControls', { title: '' })));
    const searchButton = this.getButton(t('reader.search.title'));
    await title.or(searchButton).waitFor();
    if (await title.isVisible()) {
      await title.click();
    }
  }

  async pressControl(name: string): Promise<void> {
    await this.showControls();
    await this.getButton(name).click();
  }

  async openChapter(title: string): Promise<void> {
    await this.pressControl(this.device.t('reader.contents.title'));
    await this.page.getByRole('dialog').getByRole('button', { name: title }).first().click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await expect(this.frame.getByRole('heading', { name: title })).toBeAttached();
  }

  async search(query: string): Promise<void> {
    await this.pressControl(this.device.t('reader.search.title'));
    await this.page.getByRole('searchbox').fill(query);
  }

  async setAppearance(choice: { theme?: ReaderThemeName; textSize?: TextSizeName }): Promise<void> {
    const { t } = this.device;
    await this.pressControl(t('reader.appearance.title'));
    if (choice.theme) {
      await this.page
        .getByRole('radio', { name: t(`reader.appearance.themes.${choice.theme}`) })
        .click();
    }
    if (choice.textSize) {
      await this.page
        .getByRole('tab', { name: t(`reader.appearance.textSizes.${choice.textSize}`) })
        .click();
    }
    await this.closeSheet();
  }

  async closeSheet(): Promise<void> {
    await this.page.getByTestId('sheetBackdrop').click({ position: { x: 10, y: 10 } });
  }

  /** Deletes the preview's files but not its list of downloads, and starts the app again. */
  async restartWithoutFiles(): Promise<void> {
    await this.waitForRest();
    await this.page.evaluate(() => void indexedDB.deleteDatabase('rahle-files'));
    await this.device.restart();
  }

  async close(): Promise<void> {
    await this.pressControl(this.device.t('common.back'));
  }
}

/** Opens a book by its link, downloads it and waits for its first page. */
export async function downloadAndRead(device: Device, bookId = BOOK_ID): Promise<ReaderDriver> {
  await device.open(`/books/${bookId}/read`);
  const name = device.t('library.downloadWithSize', { size: '' });
  await device.page.getByRole('button', { name }).click();
  const reader = new ReaderDriver(device);
  await reader.waitForPage();
  return reader;
}
