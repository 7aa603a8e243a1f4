import { Element, isTag, isText, Text, type AnyNode, type ParentNode } from 'domhandler';
import { append, appendChild, prepend, removeElement, replaceElement, textContent } from 'domutils';
import { isBlock, isLineBreak, isVerseLine, TABLE_CELL_TAGS, TABLE_GROUP_TAGS } from './dom';

// Unlike \s, this leaves no-break spaces alone. NUL is included because an HTML parser drops it.
const COLLAPSIBLE_WHITESPACE = /[ \t\r\n\f\0]+/g;

function endsLine(node: AnyNode | null): boolean {
  return isBlock(node) || isLineBreak(node) || isVerseLine(node);
}

function collapseText(node: Text, isParentBlock: boolean): void {
  const isAtBoundary = (sibling: AnyNode | null): boolean =>
    sibling ? endsLine(sibling) : isParentBlock;
  node.data = node.data.replace(COLLAPSIBLE_WHITESPACE, ' ');
  if (isAtBoundary(node.prev)) {
    node.data = node.data.replace(/^ /, '');
  }
  if (isAtBoundary(node.next)) {
    node.data = node.data.replace(/ $/, '');
  }
  if (node.data === '') {
    removeElement(node);
  }
}

/** A browser would move such text in front of the table, and so shift every offset in it. */
function wrapTextOutsideCells(tableGroup: Element): void {
  for (const child of [...tableGroup.children]) {
    const isTablePart =
      isTag(child) && [...TABLE_GROUP_TAGS, ...TABLE_CELL_TAGS].includes(child.name);
    if (!isTablePart && (isBlock(child) || isLineBreak(child) || textContent(child).trim())) {
      const cell = new Element('td', {});
      replaceElement(child, cell);
      appendChild(cell, child);
    }
  }
}

function endsWithLineFeed(node: AnyNode): boolean {
  return textContent(node).endsWith('\n');
}

function addLineFeeds(element: Element): void {
  if (!isLineBreak(element) && element.prev && !endsWithLineFeed(element.prev)) {
    prepend(element, new Text('\n'));
  }
  // A line of verse may get its line feed from its own <br>, or from the end of its stanza.
  const hasLineFeed = isVerseLine(element) && (!element.next || endsWithLineFeed(element));
  if (!hasLineFeed) {
    append(element, new Text('\n'));
  }
}

function normalizeChildren(parent: ParentNode): void {
  if (isTag(parent) && TABLE_GROUP_TAGS.includes(parent.name)) {
    wrapTextOutsideCells(parent);
  }
  const isParentBlock = !isTag(parent) || endsLine(parent);
  parent.children.filter(isText).forEach((node) => collapseText(node, isParentBlock));
  for (const element of parent.children.filter(isTag)) {
    normalizeChildren(element);
    if (endsLine(element)) {
      addLineFeeds(element);
    }
  }
}

/**
 * Collapses the source's indentation and puts a line feed around each block and after each `<br>`, so that
 * the text nodes alone read as plain text in which no two words run together.
 */
export function normalizeText(root: ParentNode): void {
  normalizeChildren(root);
  if (!endsWithLineFeed(root)) {
    appendChild(root, new Text('\n'));
  }
}
