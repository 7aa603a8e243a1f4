import sharp from 'sharp';
import { convertChapter } from '../../dev/books/convertTestBook';
import { createEpub } from '../../dev/books/createEpub';
import { convertEpub } from './convertEpub';

function createPng(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
}

describe('images', () => {
  it('embeds an image at phone size', async () => {
    const files = { 'OPS/ilk resim.png': await createPng(2400, 1200) };

    const { html } = await convertChapter('<img src="ilk%20resim.png" alt="Resim"/>', { files });

    expect(html).toMatch(
      /^<img src="data:image\/webp;base64,[^"]+" width="1200" height="600" alt="Resim">/,
    );
  });

  it.each([
    ['a bitmap in an SVG frame', '<svg><image xlink:href="a.png"/></svg>'],
    [
      'an inline drawing',
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 20"><rect width="9" height="9"/></svg>',
    ],
  ])('embeds %s', async (_kind, body) => {
    const { html } = await convertChapter(body, {
      files: { 'OPS/a.png': await createPng(30, 20) },
    });

    expect(html).toContain('width="30" height="20"');
  });

  it('replaces a remote image with its description, and warns', async () => {
    const epub = createEpub({
      chapters: ['<p><img src="https://example.org/a.png" alt="Resim"/></p>'],
    });

    const { bookFile, warnings } = await convertEpub(epub);

    expect(bookFile.chapters[0]!.html).toBe('<p>Resim</p>\n');
    expect(warnings).toEqual([expect.stringContaining('https://example.org/a.png')]);
  });

  it('scales the cover', async () => {
    const { cover } = await convertEpub(
      createEpub({
        chapters: ['<p>bir</p>'],
        metadataXml: '<meta name="cover" content="art"/>',
        manifestXml: '<item id="art" href="art.png" media-type="image/png"/>',
        files: { 'OPS/art.png': await createPng(1080, 1560) },
      }),
    );

    expect(await sharp(cover!).metadata()).toMatchObject({
      format: 'jpeg',
      width: 540,
      height: 780,
    });
  });
});
