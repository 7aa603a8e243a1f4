import { isTag, isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import {
  CHAPTER_INDEX_ATTRIBUTE,
  CHARACTER_OFFSET_ATTRIBUTE,
  NOTE_ID_ATTRIBUTE,
  type BookLocation,
} from '../../src/features/reader/bookFile';
import { isRemote, resolveHref } from './archive';
import { findElements, listElements, visitNodes, type SpineDocument } from './dom';

/** Holds a link's `path#id` until the chapters are final and it can become a location. */
export const TARGET_ATTRIBUTE = 'data-target';

export interface ChapterTree {
  /** The spine document that it is a part of. */
  path: string;
  root: ParentNode;
}

export type LocateTarget = (target: string) => BookLocation | undefined;

export function markLinkTargets({ path, body }: SpineDocument): void {
  for (const { attribs } of findElements(body, 'a')) {
    if (attribs.href !== undefined && !isRemote(attribs.href)) {
      attribs[TARGET_ATTRIBUTE] = resolveHref(path, attribs.href);
    }
    if (attribs.name) {
      attribs.id ??= attribs.name;
    }
  }
}

/** Every element that has an id, by `path#id`. */
export function indexTargets(documents: SpineDocument[]): Map<string, Element> {
  return new Map(
    documents.flatMap(({ path, body }) =>
      listElements(body)
        .filter(({ attribs }) => attribs.id)
        .map((element) => [`${path}#${element.attribs.id}`.normalize(), element] as const),
    ),
  );
}

function isContent(node: AnyNode): boolean {
  return isText(node) ? node.data.trim() !== '' : isTag(node) && node.name === 'img';
}

/**
 * A target is located at the first text or image from its element on, which for an empty anchor
 * may be in the next chapter. An unknown id falls back to the start of its document.
 */
export function createLocator(spinePaths: string[], chapters: ChapterTree[]): LocateTarget {
  const locations = new Map<string, BookLocation>();
  const pendingTargets: string[] = [];

  function locateInChapter({ path, root }: ChapterTree, chapterIndex: number): void {
    let hasSeenContent = false;
    visitNodes(root, (node, offset) => {
      if (isTag(node) && node.attribs.id) {
        pendingTargets.push(`${path}#${node.attribs.id}`.normalize());
      }
      if (isContent(node)) {
        const location = { chapterIndex, characterOffset: hasSeenContent ? offset : 0 };
        pendingTargets.splice(0).forEach((target) => locations.set(target, location));
        hasSeenContent = true;
      }
    });
  }

  for (const path of new Set(spinePaths)) {
    pendingTargets.push(path);
    for (const [chapterIndex, chapter] of chapters.entries()) {
      if (chapter.path === path) {
        locateInChapter(chapter, chapterIndex);
      }
    }
  }
  return (target) => locations.get(target) ?? locations.get(target.replace(/#.*/, ''));
}

/** Gives each link its location and drops the ids. A link that leads nowhere becomes text. */
export function resolveLinks(root: ParentNode, locateTarget: LocateTarget): void {
  for (const element of listElements(root)) {
    const { id: _id, [TARGET_ATTRIBUTE]: target, ...attribs } = element.attribs;
    element.attribs = attribs;
    if (element.name !== 'a' || NOTE_ID_ATTRIBUTE in attribs) {
      continue;
    }
    const location = target === undefined ? undefined : locateTarget(target);
    if (location) {
      attribs[CHAPTER_INDEX_ATTRIBUTE] = String(location.chapterIndex);
      attribs[CHARACTER_OFFSET_ATTRIBUTE] = String(location.characterOffset);
    } else {
      element.name = 'span';
    }
  }
}
