import { createChapter, publishUnconvertedBook } from './support/readerBooks';
import { downloadAndRead } from './support/readerDriver';
import { expect, test } from './support/readerFixtures';

const DARK_TEXT_COLOR = 'rgb(221, 227, 216)';

test.describe('jumps', () => {
  test('finds "IŞIK" for "isik", and highlights it on its page', async ({ readBook }) => {
    const chapters = [createChapter(1), `${createChapter(2)}<p>Uzakta bir <b>IŞIK</b> yandı.</p>`];
    const reader = await readBook({ chapters });
    await reader.search('isik');

    await reader.getButton(/Uzakta bir IŞIK yandı/).click();

    await reader.expectWord('IŞIK');
    const match = (await reader.track.locator('b').boundingBox())!;
    const highlight = (await reader.track.locator('mark').first().boundingBox())!;
    expect(highlight.x + highlight.width / 2).toBeCloseTo(match.x + match.width / 2, 0);
    expect(highlight.y).toBeCloseTo(match.y, 0);
  });

  test('reopens the search at the result that was opened last', async ({ readBook, t }) => {
    const paragraphs = Array.from(
      { length: 40 },
      (_, index) => `<p>kandil ${index}. ${'söz '.repeat(index)}</p>`,
    );
    const reader = await readBook({ chapters: [paragraphs.join('')] });
    await reader.search('kandil');
    const result = reader.getButton(/%\d+ ?kandil 25\./);
    await reader.getButton(/kandil 0\./).hover();
    await expect(async () => {
      await reader.page.mouse.wheel(0, 400);
      await expect(result).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await result.click();
    // Unlike a phone's modal, the browser's focuses its last button, which scrolls the list.
    await reader.page.evaluate(() => (HTMLElement.prototype.focus = () => {}));

    await reader.pressControl(t('reader.search.title'));

    await expect(result).toBeInViewport();
  });

  test('returns from the table of contents to the page that was left', async ({ readBook }) => {
    const reader = await readBook();
    await reader.tapEdge('right', 2);
    const words = await reader.getVisibleWords();
    await reader.openChapter('Bölüm 4');

    await reader.getReturnButton().click();

    await expect.poll(() => reader.getVisibleWords()).toEqual(words);
  });

  test('follows a link within the book, with a way back', async ({ readBook }) => {
    const link = '<p><a href="c3.xhtml">Üçüncü bölüme bakınız</a></p>';
    const reader = await readBook({ chapters: [link, createChapter(2), createChapter(3)] });

    await reader.tapElement(reader.track.locator('a'));

    await reader.expectWord('c3w0');
    await expect(reader.getReturnButton()).toBeVisible();
  });

  test('jumps to where the slider is released, with a way back', async ({ readBook }) => {
    const reader = await readBook();
    const slider = (await reader.page.getByRole('slider').boundingBox())!;
    const y = slider.y + slider.height / 2;

    await reader.page.mouse.move(slider.x + 10, y);
    await reader.page.mouse.down();
    await reader.page.mouse.move(slider.x + slider.width * 0.62, y, { steps: 4 });
    await reader.page.mouse.up();

    await expect(reader.frame.getByRole('article')).toContainText('c3w');
    await expect(reader.getReturnButton()).toBeVisible();
  });

  test('keeps a guest’s bookmark, and jumps to it', async ({ readBook, t }) => {
    const reader = await readBook();
    await reader.tapEdge('right');
    const [firstWord] = await reader.getVisibleWords();
    await reader.pressControl(t('reader.bookmarks.add'));
    await reader.openChapter('Bölüm 4');
    await reader.restart();

    await reader.pressControl(t('reader.contents.title'));
    await reader.page.getByRole('tab', { name: t('reader.bookmarks.title') }).click();
    await reader.getButton(new RegExp(firstWord!)).click();

    await reader.expectWord(firstWord!);
    await expect(reader.page.getByLabel(t('reader.bookmarks.onPage'))).toBeVisible();
  });
});

test('opens a damaged book where it was left, once it is downloaded again', async ({
  readBook,
  t,
}) => {
  const reader = await readBook();
  await reader.openChapter('Bölüm 2');
  await reader.restartWithoutFiles();
  await expect(reader.page.getByRole('alert')).toHaveText(t('errors.downloadDamaged'));

  await reader.page
    .getByRole('button', { name: t('library.downloadWithSize', { size: '' }) })
    .click();

  await reader.expectWord('c2w0');
});

test.describe('appearance', () => {
  test('keeps the theme and the text size after a restart', async ({ readBook }) => {
    const reader = await readBook();
    await reader.setAppearance({ theme: 'sepia', textSize: 'large' });

    await reader.restart();

    await expect(reader.page.getByTestId('reader')).toHaveCSS(
      'background-color',
      'rgb(243, 233, 210)',
    );
    await expect(reader.track.locator('p').first()).toHaveCSS('font-size', '24px');
  });

  test('shows a publisher’s black text in the dark theme’s colour', async ({ readBook }) => {
    const reader = await readBook({
      css: 'p { color: #000 }',
      chapters: ['<p style="color: black">Kara</p>'],
    });

    await reader.setAppearance({ theme: 'dark' });

    await expect(reader.track.getByText('Kara')).toHaveCSS('color', DARK_TEXT_COLOR);
  });
});

test.describe('a file that skipped the converter', () => {
  test('cannot colour its text', async ({ openDevice }) => {
    await publishUnconvertedBook(
      `<style>p { color: #000 !important }</style><p>Kara</p><p style="color: #000 !important">Kara</p>
       <font color="black">Kara</font><table bgcolor="white"><tr><td>Kara</td></tr></table>`,
    );

    const reader = await downloadAndRead(await openDevice({ path: null, colorScheme: 'dark' }));

    const passages = await reader.track.getByText('Kara').all();
    expect(passages).toHaveLength(4);
    for (const passage of passages) {
      await expect(passage).toHaveCSS('color', DARK_TEXT_COLOR);
    }
    await expect(reader.track.locator('table')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  });

  test('runs no script', async ({ openDevice }) => {
    const script = "document.title = 'ran'";
    await publishUnconvertedBook(
      `<script>${script}</script><img src="data:," onerror="${script}"><p onclick="${script}">Metin</p>`,
    );
    const reader = await downloadAndRead(await openDevice({ path: null }));

    await reader.tapElement(reader.track.getByText('Metin'));

    expect(await reader.track.evaluate(() => document.title)).toBe('');
  });

  test('requests nothing and navigates nowhere', async ({ openDevice, baseURL }) => {
    const url = `${baseURL}/outside`;
    await publishUnconvertedBook(
      `<meta http-equiv="refresh" content="0; url=${url}"><link rel="prefetch" href="${url}">
       <p><a href="${url}" target="_top">Bağlantı</a></p><img src="${url}"><iframe src="${url}"></iframe>
       <table background="${url}"><tr><td><form action="${url}"><button>Gönder</button></form></td></tr></table>`,
    );
    const device = await openDevice({ path: null });
    const requestedUrls: string[] = [];
    await device.context.route(`${url}*`, (route) => requestedUrls.push(route.request().url()));
    const reader = await downloadAndRead(device);

    await reader.track.getByText('Gönder').dispatchEvent('click');
    await reader.tapElement(reader.track.getByText('Bağlantı'));

    await reader.expectWord('Bağlantı');
    expect(requestedUrls).toEqual([]);
  });
});
