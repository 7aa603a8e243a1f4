import { convertBook, convertChapter } from '../../dev/books/convertTestBook';

describe('long chapters', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `${index} ${'söz '.repeat(24)}son`);
  const wrapLines = (tag: string, texts = lines) =>
    texts.map((line) => `<${tag}>${line}</${tag}>`).join('');

  it.each([
    ['paragraphs', wrapLines('p')],
    ['nested sections', `<section><div>${wrapLines('p')}</div></section>`],
    ['one paragraph with line breaks', `<p>${lines.join('<br/>')}</p>`],
  ])('splits %s between lines, with no text lost', async (_structure, body) => {
    const { chapters } = await convertBook({ chapters: [body] });

    expect(chapters).toHaveLength(3);
    expect(Math.max(...chapters.map(({ text }) => text.length))).toBeLessThanOrEqual(40_000);
    expect(chapters.flatMap(({ text }) => text.trim().split('\n'))).toEqual(lines);
  });

  it('splits a long poem between its lines', async () => {
    const verses = lines.map((line) => line.slice(0, 60).trim());

    const { chapters } = await convertBook({ chapters: [`<p>${verses.join('<br/>')}</p>`] });

    expect(chapters).toHaveLength(2);
    expect(chapters.flatMap(({ text }) => text.trim().split('\n'))).toEqual(verses);
  });

  it('splits before a heading, and adds no contents entry', async () => {
    const body = `<h1>Bir</h1>${wrapLines('p', lines.slice(0, 300))}<h1>İki</h1>${wrapLines('p', lines.slice(300))}`;

    const { contents } = await convertBook({ chapters: [body] });

    expect(contents).toMatchObject([
      { title: 'Bir', chapterIndex: 0, characterOffset: 0 },
      { title: 'İki', chapterIndex: 1, characterOffset: 0 },
    ]);
  });

  it('leads a link past the split when its empty anchor stays before it', async () => {
    const body = `<p><a href="#b">bkz.</a></p>${wrapLines('p', lines.slice(0, 300))}
      <a id="b"/><h1>İki</h1>${wrapLines('p', lines.slice(300))}`;

    const { html } = await convertChapter(body);

    expect(html).toContain('<a data-chapter-index="1" data-character-offset="0">');
  });

  it('continues the numbering of a split list', async () => {
    const { chapters } = await convertBook({ chapters: [`<ol>${wrapLines('li')}</ol>`] });

    const [, start, index] = /^<ol start="(\d+)"><li>(\d+)/.exec(chapters[2]!.html)!;
    expect(Number(start)).toBe(Number(index) + 1);
  });
});
