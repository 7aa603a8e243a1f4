import { isTag, type Element, type ParentNode } from 'domhandler';
import type { ContentsEntry } from '../../src/features/reader/bookFile';
import { readText, resolveHref, type Archive } from './archive';
import {
  findElement,
  findElements,
  getLabel,
  hasLocalName,
  hasSemanticType,
  parseXhtml,
  parseXml,
  visitNodes,
} from './dom';
import type { ChapterTree, LocateTarget } from './links';
import type { PackageDocument } from './packageDocument';

interface NavigationEntry {
  title: string;
  depth: number;
  target: string;
}

function countAncestors({ parent }: Element, localName: string): number {
  return parent && isTag(parent)
    ? countAncestors(parent, localName) + Number(hasLocalName(parent, localName))
    : 0;
}

function readNavigationDocument(root: ParentNode, path: string): NavigationEntry[] {
  const navigation = findElements(root, 'nav').find((nav) => hasSemanticType(nav, 'toc'));
  return findElements(navigation ?? root, 'li').map((item) => ({
    title: getLabel(item.children.find(isTag)),
    depth: countAncestors(item, 'li'),
    // A heading without a link of its own leads to its first child.
    target: resolveHref(path, findElement(item, 'a')?.attribs.href ?? ''),
  }));
}

function readNcx(root: ParentNode, path: string): NavigationEntry[] {
  return findElements(root, 'navPoint').map((point) => ({
    title: getLabel(findElement(point, 'navLabel')),
    depth: countAncestors(point, 'navPoint'),
    target: resolveHref(path, findElement(point, 'content')?.attribs.src ?? ''),
  }));
}

function readNavigation(
  archive: Archive,
  { navigationPath, ncxPath }: PackageDocument,
): NavigationEntry[] {
  if (navigationPath && archive.has(navigationPath)) {
    return readNavigationDocument(parseXhtml(readText(archive, navigationPath)), navigationPath);
  }
  if (ncxPath && archive.has(ncxPath)) {
    return readNcx(parseXml(readText(archive, ncxPath)), ncxPath);
  }
  return [];
}

function listHeadings(chapters: ChapterTree[]): ContentsEntry[] {
  const entries: ContentsEntry[] = [];
  chapters.forEach(({ root }, chapterIndex) =>
    visitNodes(root, (node, characterOffset) => {
      if (isTag(node) && /^h[12]$/.test(node.name)) {
        const depth = node.name === 'h1' ? 0 : 1;
        entries.push({ title: getLabel(node), depth, chapterIndex, characterOffset });
      }
    }),
  );
  const hasTopLevel = entries.some(({ depth }) => depth === 0);
  return hasTopLevel ? entries : entries.map((entry) => ({ ...entry, depth: 0 }));
}

/** The publisher's table of contents or, in a book without one, its main headings. */
export function createContents(
  archive: Archive,
  packageDocument: PackageDocument,
  chapters: ChapterTree[],
  locateTarget: LocateTarget,
): ContentsEntry[] {
  const entries = readNavigation(archive, packageDocument).flatMap(({ target, ...entry }) => {
    const location = locateTarget(target);
    return location ? [{ ...entry, ...location }] : [];
  });
  return (entries.length > 0 ? entries : listHeadings(chapters)).filter(({ title }) => title);
}
