import type { Element, ParentNode } from 'domhandler';
import type { BookFile } from '../../src/features/reader/bookFile';
import { readText, resolveHref, type Archive } from './archive';
import { ConversionError } from './conversionError';
import { findElement, findElements, getLabel, hasToken, parseXhtml, parseXml } from './dom';

const ENCRYPTION_PATH = 'META-INF/encryption.xml';

// These only obfuscate embedded fonts, which the converter drops.
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];

const RIGHT_TO_LEFT_LANGUAGES = /^(ar|fa|he|ota|ps|ur)(?!\w|-latn)/i;

export interface ManifestItem {
  id: string;
  path: string;
  mediaType: string;
  properties: string;
}

export interface BookMetadata extends Pick<
  BookFile,
  'title' | 'author' | 'language' | 'direction'
> {
  description: string;
  licence: string;
}

export interface PackageDocument {
  metadata: BookMetadata;
  /** In reading order. */
  spine: ManifestItem[];
  navigationPath?: string;
  ncxPath?: string;
  coverPath?: string;
}

function assertNotEncrypted(archive: Archive): void {
  const encryptionXml = archive.has(ENCRYPTION_PATH) ? readText(archive, ENCRYPTION_PATH) : '';
  const isEncrypted = findElements(parseXml(encryptionXml), 'EncryptionMethod').some(
    ({ attribs }) => !FONT_OBFUSCATION_ALGORITHMS.includes(attribs.Algorithm ?? ''),
  );
  if (isEncrypted) {
    throw new ConversionError('the book is DRM-protected; ask the publisher for a plain EPUB');
  }
}

function findMeta(root: ParentNode, name: string): string | undefined {
  const meta = findElements(root, 'meta').find(
    ({ attribs }) => (attribs.property ?? attribs.name) === name,
  );
  return meta && (meta.attribs.content ?? getLabel(meta));
}

function assertReflowable(root: ParentNode, itemReferences: Element[]): void {
  const isFixedLayout =
    findMeta(root, 'rendition:layout') === 'pre-paginated' ||
    findMeta(root, 'fixed-layout') === 'true' ||
    itemReferences.every(({ attribs }) =>
      hasToken(attribs.properties, 'rendition:layout-pre-paginated'),
    );
  if (isFixedLayout) {
    throw new ConversionError('the book has a fixed layout, and the reader needs reflowable text');
  }
}

function readMetadata(root: ParentNode): BookMetadata {
  const readField = (name: string): string => getLabel(findElement(root, name));
  const language = readField('language') || 'und';
  const direction = findElement(root, 'spine')?.attribs['page-progression-direction'];
  const isRightToLeft =
    direction === 'rtl' || (direction !== 'ltr' && RIGHT_TO_LEFT_LANGUAGES.test(language));
  return {
    title: readField('title'),
    author: findElements(root, 'creator').map(getLabel).join(', '),
    language,
    direction: isRightToLeft ? 'rtl' : 'ltr',
    // Publishers often put escaped HTML here.
    description: getLabel(parseXhtml(readField('description'))),
    licence: readField('rights'),
  };
}

/** Auxiliary (`linear="no"`) items move to the end, except those that lead, such as a cover. */
function sortForReading(itemReferences: Element[]): Element[] {
  const firstLinearIndex = itemReferences.findIndex(({ attribs }) => attribs.linear !== 'no');
  const auxiliaryItems = itemReferences.filter(
    ({ attribs }, index) => attribs.linear === 'no' && index > firstLinearIndex,
  );
  return [...itemReferences.filter((item) => !auxiliaryItems.includes(item)), ...auxiliaryItems];
}

function findSpineItem(items: ManifestItem[], { attribs }: Element): ManifestItem {
  const item = items.find(({ id }) => id === attribs.idref);
  if (!item) {
    throw new ConversionError(`the book is damaged: no manifest item has id "${attribs.idref}"`);
  }
  return item;
}

export function readPackageDocument(archive: Archive): PackageDocument {
  assertNotEncrypted(archive);
  const container = parseXml(readText(archive, 'META-INF/container.xml'));
  const packagePath = findElement(container, 'rootfile')?.attribs['full-path']?.normalize();
  if (!packagePath) {
    throw new ConversionError('the book is damaged: container.xml names no package document');
  }
  const root = parseXml(readText(archive, packagePath));
  const itemReferences = findElements(root, 'itemref');
  if (itemReferences.length === 0) {
    throw new ConversionError('the book is empty: its spine lists no document');
  }
  assertReflowable(root, itemReferences);

  const items = findElements(root, 'item').map(({ attribs }) => ({
    id: attribs.id ?? '',
    path: resolveHref(packagePath, attribs.href ?? ''),
    mediaType: attribs['media-type'] ?? '',
    properties: attribs.properties ?? '',
  }));
  const images = items.filter(({ mediaType }) => mediaType.startsWith('image/'));
  const guideCoverPaths = findElements(root, 'reference')
    .filter(({ attribs }) => attribs.type === 'cover')
    .map(({ attribs }) => resolveHref(packagePath, attribs.href ?? ''));
  const cover =
    images.find(({ properties }) => hasToken(properties, 'cover-image')) ??
    images.find(({ id }) => id === findMeta(root, 'cover')) ??
    images.find(({ path }) => guideCoverPaths.includes(path));

  return {
    metadata: readMetadata(root),
    spine: sortForReading(itemReferences).map((reference) => findSpineItem(items, reference)),
    navigationPath: items.find(({ properties }) => hasToken(properties, 'nav'))?.path,
    ncxPath: items.find(({ mediaType }) => mediaType === 'application/x-dtbncx+xml')?.path,
    coverPath: cover?.path,
  };
}
