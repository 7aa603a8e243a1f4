import { createChapter, createParagraphs, createWords } from './support/readerBooks';
import type { ReaderDriver } from './support/readerDriver';
import { expect, test } from './support/readerFixtures';

const FONT_SIZES = { small: '16px', medium: '19px', large: '24px' };
const TALL_IMAGE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="3000"><rect width="1200" height="3000"/></svg>';

async function expectPageWidth(reader: ReaderDriver, width: number) {
  await expect(reader.track.locator('section').first()).toHaveCSS('width', `${width}px`);
}

/** Turns pages towards `side` until `lastWord` is on screen, and returns every word shown. */
async function readUntil(reader: ReaderDriver, lastWord: string, side: 'left' | 'right' = 'right') {
  const words = await reader.getVisibleWords();
  while (!words.includes(lastWord)) {
    await reader.tapEdge(side);
    words.push(...(await reader.getVisibleWords()));
  }
  return words;
}

/** Drags a finger over the page, and returns the function that lifts it. */
async function dragPage(reader: ReaderDriver, distance: number) {
  const [x, y] = await reader.getPoint(0.6);
  const session = await reader.device.context.newCDPSession(reader.page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const fraction of [0.5, 1]) {
    const touchPoints = [{ x: x + distance * fraction, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('keeps the anchor on screen through 10 font changes and 6 resizes', async ({ readBook }) => {
  const reader = await readBook({ chapters: [createChapter(1, 1500)] });
  await reader.tapEdge('right', 9);
  const firstWords = await reader.getVisibleWords();
  const textSizes = [
    'large',
    'small',
    'medium',
    'large',
    'medium',
    'small',
    'large',
    'small',
    'large',
    'medium',
  ] as const;
  const viewports = [
    [480, 320],
    [320, 568],
    [450, 1024],
    [412, 915],
    [360, 640],
    [390, 844],
  ] as const;

  for (const textSize of textSizes) {
    await reader.setAppearance({ textSize });
    await expect(reader.track.locator('article').first()).toHaveCSS(
      'font-size',
      FONT_SIZES[textSize],
    );
    expect(await reader.getVisibleWords()).toContain(firstWords[0]);
  }
  for (const [width, height] of viewports) {
    await reader.page.setViewportSize({ width, height });
    await expectPageWidth(reader, width);
    expect(await reader.getVisibleWords()).toContain(firstWords[0]);
  }
  expect(await reader.getVisibleWords()).toEqual(firstWords);
});

test('shows every word exactly once at a width of 392.7 px', async ({ readBook }) => {
  const words = createWords(1, 1500);
  const reader = await readBook({ chapters: [createParagraphs(words)] });
  await reader.page.setViewportSize({ width: 400, height: 844 });
  await expectPageWidth(reader, 400);
  // Chromium rounds an iframe's viewport to whole pixels, so the document gets the width too.
  await reader.track.evaluate(() => (document.documentElement.style.width = '392.7px'));
  await reader.page.locator('iframe').evaluate((iframe) => (iframe.style.width = '392.7px'));
  await expectPageWidth(reader, 392);

  expect(await readUntil(reader, words.at(-1)!)).toEqual(words);
});

test('pages a right-to-left book to the left, and shows every word once', async ({ readBook }) => {
  const words = Array.from({ length: 400 }, (_, index) => `كتاب${index}`);
  const chapters = [words.slice(0, 200), words.slice(200)].map(createParagraphs);
  const reader = await readBook({ language: 'ar', chapters });

  expect(await readUntil(reader, words.at(-1)!, 'left')).toEqual(words);
});

test('stays on a chapter’s last page through five reopenings', async ({ readBook }) => {
  const reader = await readBook();
  await readUntil(reader, createWords(1, 200).at(-1)!);
  const lastPageWords = await reader.getVisibleWords();

  for (let openingCount = 0; openingCount < 5; openingCount++) {
    await reader.restart();

    expect(await reader.getVisibleWords()).toEqual(lastPageWords);
  }
});

test('turns back from a chapter’s first page to the last page before it', async ({
  readBook,
  t,
}) => {
  const reader = await readBook();
  await reader.openChapter('Bölüm 3');
  await reader.restart();

  await reader.tapEdge('left');

  await reader.expectWord(createWords(2, 200).at(-1)!);
  await expect(reader.page.getByText(t('reader.lastPage'))).toBeVisible();
});

test('counts the pages left down to the next heading in the same file', async ({ readBook, t }) => {
  const reader = await readBook({ chapters: [createChapter(1) + createChapter(2)] });
  await reader.tapEdge('right');
  const label = await reader.page.getByText(/Bölümde \d+ sayfa kaldı/).innerText();

  await reader.tapEdge('right', Number(label.match(/\d+/)));

  await expect(reader.page.getByText(t('reader.lastPage'))).toBeVisible();
  await reader.expectWord(createWords(1, 200).at(-1)!);
});

test('moves the page with the finger', async ({ readBook }) => {
  const reader = await readBook();
  const heading = reader.track.locator('h1').first();
  const restingX = (await heading.boundingBox())!.x;

  await dragPage(reader, -120);

  await expect.poll(async () => (await heading.boundingBox())!.x).toBeCloseTo(restingX - 120, 0);
});

test('turns the page when a swipe ends', async ({ readBook }) => {
  const reader = await readBook();
  const nextWord = createWords(1, 200)[(await reader.getVisibleWords()).length - 2]!;

  const liftFinger = await dragPage(reader, -120);
  await liftFinger();

  await reader.expectWord(nextWord);
});

test('returns to the page after a short swipe', async ({ readBook }) => {
  const reader = await readBook();
  const words = await reader.getVisibleWords();

  const liftFinger = await dragPage(reader, -30);
  await liftFinger();

  expect(await reader.getVisibleWords()).toEqual(words);
});

test('toggles the controls at a tap on the centre', async ({ readBook, t }) => {
  const reader = await readBook();
  const slider = reader.page.getByRole('slider', { name: t('reader.position') });
  await expect(slider).toBeVisible();

  await reader.tap(0.5);
  await expect(slider).toBeHidden();

  await reader.tap(0.5);
  await expect(slider).toBeVisible();
});

test('fits a tall image on a page, and reopens on that page', async ({ readBook }) => {
  const image = '<div><img src="tall.svg" alt="Levha"/></div>';
  const chapters = [createChapter(1, 45) + image + createParagraphs(createWords(2, 90))];
  const reader = await readBook({ chapters, files: { 'OPS/tall.svg': TALL_IMAGE } });
  await reader.tapEdge('right');

  await reader.restart();

  await expect(reader.track.locator('img')).toBeInViewport({ ratio: 1 });
});

test('ends with a page that a tap turns back from', async ({ readBook, t }) => {
  const reader = await readBook({ chapters: ['<p>Son söz.</p>'] });

  await reader.tapEdge('right');
  await expect(reader.page.getByText(t('reader.end.title'))).toBeVisible();
  await expect(reader.page.getByTestId('reader').getByText('%100')).toBeVisible();

  await reader.tapEdge('left');
  await expect(reader.page.getByText(t('reader.end.title'))).toBeHidden();
});

test('gives screen readers the visible page, and a button that turns it', async ({
  readBook,
  t,
}) => {
  const reader = await readBook();
  const accessiblePage = reader.frame.getByRole('article');

  await reader.frame.getByRole('button', { name: t('reader.nextPage') }).press('Enter');

  await expect(accessiblePage).toBeFocused();
  await expect(accessiblePage).not.toContainText('Bölüm 1');
  await expect(accessiblePage).toHaveText((await reader.getVisibleWords()).join(' '));
});
