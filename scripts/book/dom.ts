import { isTag, isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import { collapseWhitespace } from '../../src/features/common/text';

export const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
export const TABLE_GROUP_TAGS = ['table', 'thead', 'tbody', 'tfoot', 'tr'];
export const TABLE_CELL_TAGS = ['th', 'td', 'caption'];

export const BLOCK_TAGS = [
  ...HEADING_TAGS,
  ...TABLE_GROUP_TAGS,
  ...TABLE_CELL_TAGS,
  ...'p div blockquote ul ol li dl dt dd figure figcaption hr'.split(' '),
];

/** Blocks that the book file writes as `div`. */
export const SECTIONING_TAGS =
  'section article aside nav header footer main hgroup address details summary center pre'.split(
    ' ',
  );

/** A content document of the spine. */
export interface SpineDocument {
  path: string;
  root: ParentNode;
  body: Element;
}

/** Parses as HTML, which knows entities such as `&nbsp;`, but honours XML's `<a/>`. */
export function parseXhtml(xhtml: string): ParentNode {
  return parseDocument(xhtml, { recognizeSelfClosing: true, recognizeCDATA: true });
}

export function parseXml(xml: string): ParentNode {
  return parseDocument(xml, { xmlMode: true });
}

/** Matches whatever the namespace prefix: `title` finds `dc:title`. */
export function hasLocalName(element: Element, localName: string): boolean {
  return element.name.split(':').at(-1) === localName;
}

export function findElements(parent: ParentNode, localName: string): Element[] {
  return findAll((element) => hasLocalName(element, localName), parent.children);
}

export function findElement(parent: ParentNode, localName: string): Element | null {
  return findOne((element) => hasLocalName(element, localName), parent.children);
}

export function listElements(parent: ParentNode): Element[] {
  return findAll(() => true, parent.children);
}

/** Tests `node` itself, then its ancestors. */
export function findClosest(
  node: AnyNode | null,
  isMatch: (element: Element) => boolean,
): Element | null {
  return !node || (isTag(node) && isMatch(node)) ? node : findClosest(node.parent, isMatch);
}

export function isBlock(node: AnyNode | null): boolean {
  return (
    !!node && isTag(node) && [BLOCK_TAGS, SECTIONING_TAGS].some((tags) => tags.includes(node.name))
  );
}

export function isLineBreak(node: AnyNode | null): boolean {
  return !!node && isTag(node) && node.name === 'br';
}

export function isVerseLine(node: AnyNode | null): boolean {
  return !!node && isTag(node) && hasToken(node.attribs.class, 'line');
}

export function getLabel(node: AnyNode | null | undefined): string {
  return node ? collapseWhitespace(textContent(node)) : '';
}

export function hasToken(attribute: string | undefined, token: string): boolean {
  return attribute?.split(/\s+/).includes(token) ?? false;
}

/** Tests both EPUB's `epub:type` and its ARIA equivalent. */
export function hasSemanticType({ attribs }: Element, type: string): boolean {
  return hasToken(attribs['epub:type'], type) || hasToken(attribs.role, `doc-${type}`);
}

/** Visits `parent`'s descendants in document order, each with the length of the text before it. */
export function visitNodes(
  parent: ParentNode,
  visit: (node: AnyNode, characterOffset: number) => void,
  startOffset = 0,
): number {
  let characterOffset = startOffset;
  for (const node of parent.children) {
    visit(node, characterOffset);
    if (isText(node)) {
      characterOffset += node.data.length;
    } else if (isTag(node)) {
      characterOffset = visitNodes(node, visit, characterOffset);
    }
  }
  return characterOffset;
}
