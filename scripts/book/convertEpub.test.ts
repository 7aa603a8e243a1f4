import { randomBytes } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import { convertBook } from '../../dev/books/convertTestBook';
import { createEpub, type EpubSource } from '../../dev/books/createEpub';
import { bookFileSchema } from '../../src/features/reader/bookFile';
import { convertEpub } from './convertEpub';

describe('metadata', () => {
  it('produces a file that the app accepts', async () => {
    const { json } = await convertEpub(
      createEpub({ title: 'Kâğıt & kalem', chapters: ['<p>Bir</p>'] }),
    );

    const bookFile = bookFileSchema.parse(JSON.parse(json.toString()));

    expect(bookFile).toMatchObject({
      title: 'Kâğıt & kalem',
      author: 'Rahle',
      language: 'tr',
      direction: 'ltr',
    });
  });

  it.each([
    ['ar', 'rtl'],
    ['ota', 'rtl'],
    ['ota-Latn', 'ltr'],
  ])('gives a book in "%s" the direction %s', async (language, direction) => {
    expect((await convertBook({ language, chapters: ['<p>a</p>'] })).direction).toBe(direction);
  });

  it('moves an auxiliary document to the end', async () => {
    const { chapters } = await convertBook({
      chapters: ['<p>Bir</p>', '<p>Ek</p>', '<p>İki</p>'],
      itemReferenceAttributes: { 1: 'linear="no"' },
    });

    expect(chapters.map(({ text }) => text.trim())).toEqual(['Bir', 'İki', 'Ek']);
  });
});

describe('refusals', () => {
  const chapters = ['<p>bir</p>'];
  const createEncryption = (algorithm: string) => ({
    'META-INF/encryption.xml': `<encryption><enc:EncryptionMethod Algorithm="${algorithm}"/></encryption>`,
  });

  it.each<[string, EpubSource, string]>([
    [
      'a fixed layout',
      { chapters, metadataXml: '<meta property="rendition:layout">pre-paginated</meta>' },
      'fixed layout',
    ],
    [
      'DRM',
      { chapters, files: createEncryption('http://www.w3.org/2001/04/xmlenc#aes128-cbc') },
      'DRM',
    ],
    ['no documents', { chapters: [] }, 'empty'],
    ['only blank documents', { chapters: ['<p> </p>'] }, 'empty'],
    [
      'a document that is not UTF-8',
      { chapters, files: { 'OPS/c1.xhtml': Uint8Array.of(0xfe) } },
      'OPS/c1.xhtml is not UTF-8',
    ],
    [
      'a document cut off before its end',
      { chapters, files: { 'OPS/c1.xhtml': '<html><body><p>bi' } },
      'OPS/c1.xhtml is cut off',
    ],
    [
      'a missing package document',
      { chapters, files: { 'META-INF/container.xml': '<rootfile full-path="a.opf"/>' } },
      'a.opf is missing',
    ],
  ])('refuses a book with %s', async (_defect, source, cause) => {
    await expect(convertBook(source)).rejects.toThrow(cause);
  });

  it('accepts obfuscated fonts, which are not DRM', async () => {
    const files = createEncryption('http://www.idpf.org/2008/embedding');

    expect((await convertBook({ chapters, files })).chapters).toHaveLength(1);
  });

  it('refuses a truncated archive', async () => {
    await expect(convertEpub(createEpub({ chapters }).slice(0, 400))).rejects.toThrow('damaged');
  });

  it('refuses an archive in which one letter has changed', async () => {
    const epub = Buffer.from(zipSync(unzipSync(createEpub({ chapters })), { level: 0 }));
    epub.write('<p>bin', epub.indexOf('<p>bir'));

    await expect(convertEpub(epub)).rejects.toThrow('OPS/c1.xhtml does not match its checksum');
  });

  it('refuses a book that is over 100 MB unpacked', async () => {
    const files = { 'OPS/video.mp4': new Uint8Array(100_000_001) };

    await expect(convertBook({ chapters, files })).rejects.toThrow('over 100 MB unpacked');
  });

  it('refuses a result over 15 MB', async () => {
    const text = randomBytes(4_000_000).toString('hex');

    await expect(convertBook({ chapters: [`<p>${text}</p>`] })).rejects.toThrow(
      'the limit is 15 MB',
    );
  });
});
