import { Document, Element, isTag, type AnyNode, type ParentNode } from 'domhandler';
import { append, appendChild, prevElementSibling } from 'domutils';
import {
  findClosest,
  HEADING_TAGS,
  isBlock,
  isLineBreak,
  isVerseLine,
  TABLE_CELL_TAGS,
  visitNodes,
} from './dom';

const MAX_CHAPTER_LENGTH = 40_000;
const MIN_PART_LENGTH = MAX_CHAPTER_LENGTH / 4;

// A megabyte of image data counts as a full chapter, so a picture book opens quickly too.
const IMAGE_BYTES_PER_CHARACTER = 25;

const BOUNDARY_KINDS = ['heading', 'block', 'line'] as const;

interface Boundary {
  /** The first node after the boundary. */
  node: AnyNode;
  position: number;
  kind: (typeof BOUNDARY_KINDS)[number];
}

function isHeading(node: AnyNode | null): boolean {
  return !!node && isTag(node) && HEADING_TAGS.includes(node.name);
}

function getBoundaryKind(node: AnyNode): Boundary['kind'] | null {
  const isInCell = findClosest(node, ({ name }) => TABLE_CELL_TAGS.includes(name));
  if (isInCell || isHeading(prevElementSibling(node))) {
    return null;
  }
  if (isBlock(node)) {
    return isHeading(node) ? 'heading' : 'block';
  }
  // The node between them is the break's line feed.
  const followsLineBreak = isLineBreak(node.prev?.prev ?? null);
  return followsLineBreak || isVerseLine(node) ? 'line' : null;
}

function listBoundaries(root: ParentNode): { boundaries: Boundary[]; length: number } {
  const boundaries: Boundary[] = [];
  let imageLength = 0;
  const textLength = visitNodes(root, (node, characterOffset) => {
    const kind = getBoundaryKind(node);
    if (kind) {
      boundaries.push({ node, kind, position: characterOffset + imageLength });
    }
    imageLength += isTag(node) ? (node.attribs.src?.length ?? 0) / IMAGE_BYTES_PER_CHARACTER : 0;
  });
  return { boundaries, length: textLength + imageLength };
}

/** The last boundary of the best kind within the limit, or else the first one beyond it. */
function chooseBoundary(boundaries: Boundary[], start: number, end: number): Boundary | undefined {
  const candidates = boundaries.filter(
    ({ position }) => position >= start + MIN_PART_LENGTH && position <= end - MIN_PART_LENGTH,
  );
  const withinLimit = candidates.filter(({ position }) => position <= start + MAX_CHAPTER_LENGTH);
  const lastByKind = BOUNDARY_KINDS.map((kind) =>
    withinLimit.findLast((boundary) => boundary.kind === kind),
  );
  return lastByKind.find(Boolean) ?? candidates[0];
}

function moveFrom(node: AnyNode, destination: ParentNode): void {
  const siblings = node.parent?.children ?? [];
  const movedNodes = siblings.splice(siblings.indexOf(node));
  for (const movedNode of movedNodes) {
    appendChild(destination, movedNode);
  }
}

/** Moves `node` and all that follows it to a new tree, repeating the elements around it. */
function cutBefore(node: AnyNode): ParentNode {
  const { parent } = node;
  if (!parent || !isTag(parent)) {
    const root = new Document([]);
    moveFrom(node, root);
    return root;
  }
  if (!node.prev) {
    return cutBefore(parent);
  }
  const { id: _id, ...attribs } = parent.attribs;
  const continuation = new Element(parent.name, attribs);
  moveFrom(node, continuation);
  if (parent.name === 'ol') {
    attribs.start = String(Number(attribs.start ?? 1) + parent.children.filter(isTag).length);
  }
  append(parent, continuation);
  return cutBefore(continuation);
}

/** Splits a long chapter before a heading where it can, else before a block, else after a line. */
export function splitChapter(root: ParentNode): ParentNode[] {
  const { boundaries, length } = listBoundaries(root);
  const parts = [root];
  let start = 0;
  while (length - start > MAX_CHAPTER_LENGTH) {
    const boundary = chooseBoundary(boundaries, start, length);
    if (!boundary) {
      break;
    }
    parts.push(cutBefore(boundary.node));
    start = boundary.position;
  }
  return parts;
}
