// The content security policy blocks scripts, styles and requests. It does not block a `meta`
// refresh, a `link` prefetch or a followed `href`, and a `name` can shadow a member of `document`.
const REMOVED_ELEMENTS =
  'script, style, link, meta, base, iframe, object, embed, audio, video, input, textarea, select, animate, set';
const REMOVED_ATTRIBUTES = ['href', 'xlink:href', 'name', 'id', 'style', 'contenteditable'];

const BLOCK_ELEMENTS = 'p, div, li, dt, dd, tr, blockquote, h1, h2, h3, h4, h5, h6';

/** Parses a book's HTML without trusting it: the file may not have come from the converter. */
export function parseBookHtml(html: string): DocumentFragment {
  // A template's content is inert: nothing in it runs or loads.
  const template = document.createElement('template');
  template.innerHTML = html;
  const { content } = template;
  content.querySelectorAll(REMOVED_ELEMENTS).forEach((element) => element.remove());
  content.querySelectorAll('*').forEach((element) => {
    REMOVED_ATTRIBUTES.forEach((name) => element.removeAttribute(name));
  });
  return content;
}

/** Raises the numbers and symbols that refer to notes, where the publisher did so by a style. */
export function raiseNoteMarkers(content: HTMLElement): void {
  content.querySelectorAll('a[data-note-id]').forEach((link) => {
    const isRaised = link.closest('sup') ?? link.querySelector('sup');
    const hasWord = /\p{Letter}{2}/u.test(link.textContent ?? '');
    link.classList.toggle('marker', !isRaised && !hasWord);
  });
}

/** The paragraphs of `html` as plain text, in which a `<br>` is a line feed. */
export function getParagraphs(html: string): string[] {
  const content = parseBookHtml(html.replace(/\s+/g, ' '));
  content.querySelectorAll('br').forEach((lineBreak) => lineBreak.replaceWith('\n'));
  content.querySelectorAll(BLOCK_ELEMENTS).forEach((block) => block.after('\f'));
  return (content.textContent ?? '')
    .replace(/ *\n */g, '\n')
    .split('\f')
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}

function waitForImage(image: HTMLImageElement): Promise<unknown> {
  return new Promise((resolve) => {
    image.addEventListener('load', resolve);
    image.addEventListener('error', resolve);
  });
}

/** Loads, in each of `styles`, the faces that `text` has a character for. */
export function loadFonts(styles: string[], text: string): Promise<unknown> {
  return Promise.all(
    styles.map((style) => document.fonts.load(`${style} 1em Literata, Amiri`, text)),
  );
}

/** Loads the fonts and images that `content` needs, each of which changes its layout. */
export async function loadResources(content: HTMLElement): Promise<void> {
  const hasItalics = content.querySelector('i, em, cite, dfn, var, address, .italic') !== null;
  const arabicLetter = content.textContent?.match(/[\u0600-\u06ff\ufd3e-\ufdfd]/)?.[0] ?? '';
  await Promise.all([
    loadFonts(['normal', '600', ...(hasItalics ? ['italic'] : [])], `a${arabicLetter}`),
    ...[...content.querySelectorAll('img')].filter((image) => !image.complete).map(waitForImage),
  ]);
}
