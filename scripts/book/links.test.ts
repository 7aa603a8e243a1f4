import { convertBook, convertChapter } from '../../dev/books/convertTestBook';
import { createXhtml } from '../../dev/books/createEpub';
import type { BookFile, BookLocation } from '../../src/features/reader/bookFile';

function getFirstLineAt({ chapters }: BookFile, { chapterIndex, characterOffset }: BookLocation) {
  return chapters[chapterIndex]!.text.slice(characterOffset).split('\n')[0];
}

describe('notes and links', () => {
  it('moves an EPUB 3 footnote out of the text', async () => {
    const chapter = await convertChapter(
      '<p>bir<a epub:type="noteref" href="#n">1</a></p><aside id="n"><p>Not</p></aside>',
    );

    expect(chapter.html).toBe('<p>bir<a data-note-id="n1">1</a></p>\n');
    expect(chapter.notes.n1).toContain('<p>Not</p>');
  });

  it('recognises an EPUB 2 endnote in another document, and keeps it there too', async () => {
    const { chapters } = await convertBook({
      chapters: [
        '<p>bir<a id="r" href="c2.xhtml#n">1</a></p>',
        '<p id="n"><a href="c1.xhtml#r">1</a> Not</p>',
      ],
    });

    expect(chapters[0]!.notes).toEqual({ n1: '<p><span>1</span> Not</p>\n' });
    expect(chapters[1]).toMatchObject({ text: '1 Not\n', notes: {} });
  });

  it('turns a cross-reference into the location of its target', async () => {
    const { chapters } = await convertBook({
      chapters: ['<p>bkz. <a href="c2.xhtml#b">2</a></p>', '<p>bir</p><h2 id="b">İki</h2>'],
    });

    expect(chapters[0]!.html).toContain(
      '<a data-chapter-index="1" data-character-offset="4">2</a>',
    );
  });
});

describe('contents', () => {
  const chapters = ['<h1>Bir</h1><p>metin</p><h2 id="b">İki</h2>', '<h1>Üç</h1>'];
  const navigationDocument = {
    manifestXml: '<item href="nav.xhtml" properties="nav"/>',
    files: {
      'OPS/nav.xhtml': createXhtml(`<nav epub:type="toc"><ol>
        <li><a href="c1.xhtml">I</a><ol><li><a href="c1.xhtml#b">II</a></li></ol></li>
        <li><a href="c2.xhtml">III</a></li></ol></nav>`),
    },
  };
  const createPoint = (title: string, src: string, children = '') =>
    `<navPoint><navLabel><text>${title}</text></navLabel><content src="${src}"/>${children}</navPoint>`;
  const ncx = {
    manifestXml: '<item href="toc.ncx" media-type="application/x-dtbncx+xml"/>',
    files: {
      'OPS/toc.ncx': `<ncx><navMap>${createPoint('I', 'c1.xhtml', createPoint('II', 'c1.xhtml#b'))}
        ${createPoint('III', 'c2.xhtml')}</navMap></ncx>`,
    },
  };

  it.each([
    ['an EPUB 3 navigation document', navigationDocument, ['I', 'II', 'III']],
    ['an EPUB 2 NCX', ncx, ['I', 'II', 'III']],
    ['the headings of a book without either', {}, ['Bir', 'İki', 'Üç']],
  ])('reads %s', async (_source, source, expectedTitles) => {
    const book = await convertBook({ chapters, ...source });

    expect(book.contents.map(({ title }) => title)).toEqual(expectedTitles);
    expect(book.contents.map(({ depth }) => depth)).toEqual([0, 1, 0]);
    expect(book.contents.map((entry) => getFirstLineAt(book, entry))).toEqual(['Bir', 'İki', 'Üç']);
  });
});
