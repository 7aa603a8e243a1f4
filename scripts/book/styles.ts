import { Element, isText, Text } from 'domhandler';
import { appendChild, filter, prepend, removeElement, textContent } from 'domutils';
import type { BookClassName } from '../../src/features/reader/bookFile';
import type { Archive } from './archive';
import { computeStyles, type Declarations } from './cascade';
import {
  getLabel,
  HEADING_TAGS,
  isBlock,
  isLineBreak,
  listElements,
  type SpineDocument,
} from './dom';

const MAX_VERSE_LINE_LENGTH = 90;
const VERSE_LINE_CLASS = /(^|\s)(line|verse-?line|dize|misra|mısra)(\s|$)/i;

function keepsLineFeeds(element: Element, style: Declarations): boolean {
  return element.name === 'pre' || /^(pre|break-spaces)/.test(style['white-space'] ?? '');
}

function replaceLineFeeds(element: Element): void {
  const textNodes = filter(isText, element.children).filter(isText);
  for (const textNode of textNodes) {
    const lines = textNode.data.split(/\r\n?|\n/);
    textNode.data = lines.pop() ?? '';
    for (const line of lines) {
      prepend(textNode, new Text(line));
      prepend(textNode, new Element('br', {}));
    }
  }
}

/** Short lines that end in `<br>`, unlike prose that has a break or two. */
function isStanza(element: Element): boolean {
  const lineCount = element.children.filter(isLineBreak).length + 1;
  return (
    isBlock(element) &&
    lineCount > 1 &&
    !element.children.some(isBlock) &&
    getLabel(element).length / lineCount <= MAX_VERSE_LINE_LENGTH
  );
}

/** Gives each line an element, so that the reader can indent the part of it that wraps. */
function wrapLines(stanza: Element): void {
  let line: Element | null = null;
  for (const node of [...stanza.children]) {
    if (!line) {
      line = new Element('span', { class: 'line' satisfies BookClassName });
      prepend(node, line);
    }
    appendChild(line, node);
    line = isLineBreak(node) ? null : line;
  }
}

function startsRightToLeft(element: Element): boolean {
  return /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(textContent(element));
}

function getClassNames(element: Element, style: Declarations): BookClassName[] {
  const isHeading = HEADING_TAGS.includes(element.name);
  const alignment = style['text-align'] ?? element.attribs.align;
  const isLine = isBlock(element)
    ? VERSE_LINE_CLASS.test(element.attribs.class ?? '')
    : style.display === 'block' && element.name !== 'img';
  const conditions: Record<BookClassName, boolean> = {
    center: alignment === 'center' || element.name === 'center',
    // In right-to-left text, "right" is the start; `dir` already aligns it.
    end: alignment === 'end' || (alignment === 'right' && !startsRightToLeft(element)),
    verse: !isHeading && isStanza(element),
    line: isLine,
    italic: style['font-style'] === 'italic',
    bold: !isHeading && /^(bold|[6-9]00)/.test(style['font-weight'] ?? ''),
  };
  return (Object.keys(conditions) as BookClassName[]).filter((name) => conditions[name]);
}

/** Replaces the publisher's classes and CSS with the book file's classes, `<br>` and `dir`. */
export function applyStyles(archive: Archive, document: SpineDocument): void {
  const styles = computeStyles(archive, document);
  for (const element of listElements(document.root)) {
    const style = styles.get(element) ?? {};
    if (isLineBreak(element) && style.display === 'none') {
      removeElement(element);
    }
    if (keepsLineFeeds(element, style)) {
      replaceLineFeeds(element);
    }
    if (style.direction) {
      element.attribs.dir = style.direction;
    }
    const classNames = getClassNames(element, style);
    element.attribs.class = classNames.join(' ');
    if (classNames.includes('verse') && !classNames.includes('center')) {
      wrapLines(element);
    }
  }
}
