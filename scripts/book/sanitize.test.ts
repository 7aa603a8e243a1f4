import { convertChapter } from '../../dev/books/convertTestBook';
import { createXhtml } from '../../dev/books/createEpub';

describe('text', () => {
  it('separates blocks and lines with a line feed', async () => {
    const { text } = await convertChapter('<h1>Bir</h1><p>iki<br/>üç</p>');

    expect(text).toBe('Bir\niki\nüç\n');
  });

  it('collapses indentation but not a no-break space', async () => {
    const { text } = await convertChapter('<p>\n  iki\r\n  <i>üç</i>&nbsp;&amp;</p>');

    expect(text).toBe('iki üç\u00a0&\n');
  });

  it('separates text from a block that follows it directly', async () => {
    expect((await convertChapter('<ul><li>bir<ul><li>iki</li></ul></li></ul>')).text).toMatch(
      /^bir\niki\n/,
    );
  });

  it('keeps escaped markup as text', async () => {
    expect((await convertChapter('<p>&lt;script&gt;</p>')).html).toBe('<p>&lt;script&gt;</p>\n');
  });

  it('keeps the text of unknown elements', async () => {
    expect((await convertChapter('<p><font>bir</font> <mark>iki</mark></p>')).text).toBe(
      'bir iki\n',
    );
  });

  it('puts a table’s stray text in a cell, where a browser leaves it in order', async () => {
    const { html } = await convertChapter('<table><tr><td>bir</td>iki</tr></table>');

    expect(html).toContain('<td>iki</td>');
  });

  it('drops a printed edition’s page numbers', async () => {
    const { text } = await convertChapter('<p>bir <span epub:type="pagebreak">17</span>iki</p>');

    expect(text).toBe('bir iki\n');
  });

  it('keeps the language and direction of a passage', async () => {
    const { html } = await convertChapter('<section xml:lang="ar" dir="rtl">قلم</section>');

    expect(html).toBe('<div dir="rtl" lang="ar">قلم</div>\n');
  });

  it('keeps the language and direction of a whole document', async () => {
    const xhtml = createXhtml('<p>قلم</p>').replace('<html ', '<html lang="ar" dir="rtl" ');

    const { html } = await convertChapter('', { files: { 'OPS/c1.xhtml': xhtml } });

    expect(html).toMatch(/^<div lang="ar" dir="rtl"><p>قلم/);
  });
});

describe('verse', () => {
  it.each([
    ['<br>', '<p>bir<br/>iki</p>', ''],
    ['<pre>', '<pre>bir\niki</pre>', ''],
    ['white-space', '<p class="poem">bir\niki</p>', '.poem { white-space: pre-line }'],
  ])('keeps line breaks made with %s', async (_method, body, css) => {
    expect((await convertChapter(body, { css })).html).toContain(
      'class="verse"><span class="line">bir<br>\n</span><span class="line">iki</span>',
    );
  });

  it('keeps lines that the style sheet draws as blocks', async () => {
    const { html } = await convertChapter('<p class="poem"><span>bir</span><span>iki</span></p>', {
      css: '.poem span { display: block }',
    });

    expect(html).toBe('<p><span class="line">bir</span>\n<span class="line">iki</span></p>\n');
  });
});

describe('a publisher’s additions', () => {
  it.each([
    ['a script', '<p>bir</p><script>alert(1)</script>'],
    ['an event handler', '<p onclick="alert(1)">bir</p>'],
    ['a frame', '<p>bir</p><iframe src="https://example.org/"></iframe>'],
    ['colours', '<p class="black" style="color: black">bir</p><style>p { color: black }</style>'],
  ])('drops %s', async (_addition, body) => {
    expect((await convertChapter(body)).html).toBe('<p>bir</p>\n');
  });

  it.each(['https://example.org/', 'javascript:alert(1)', 'missing.xhtml'])(
    'turns a link to %s into text',
    async (href) => {
      expect((await convertChapter(`<p><a href="${href}">bir</a></p>`)).html).toBe(
        '<p><span>bir</span></p>\n',
      );
    },
  );

  it('keeps emphasis and centring from the most specific rule', async () => {
    const { html } = await convertChapter('<p class="motto">bir</p>', {
      css: '.motto { text-align: center; font-style: italic; color: red } p { text-align: justify }',
    });

    expect(html).toBe('<p class="center italic">bir</p>\n');
  });

  it('converts a book whose style sheet is broken', async () => {
    expect((await convertChapter('<p>bir</p>', { css: 'p { color: ' })).text).toBe('bir\n');
  });
});
