import { Element, isTag, type ParentNode } from 'domhandler';
import { textContent } from 'domutils';
import {
  BOOK_FORMAT_VERSION,
  MAX_BOOK_FILE_BYTES,
  NOTE_ID_ATTRIBUTE,
  type BookChapter,
  type BookFile,
} from '../../src/features/reader/bookFile';
import { openArchive } from './archive';
import { createContents } from './contents';
import { ConversionError } from './conversionError';
import { findElement, findElements, getLabel, type SpineDocument } from './dom';
import { createCover, embedImages } from './images';
import { createLocator, markLinkTargets, resolveLinks, type ChapterTree } from './links';
import { extractNotes } from './notes';
import { readPackageDocument, type BookMetadata } from './packageDocument';
import { renderHtml, sanitizeNodes } from './sanitize';
import { readSpineDocument, removeNonText } from './spineDocument';
import { splitChapter } from './splitChapter';
import { applyStyles } from './styles';

export interface ConvertedBook {
  metadata: BookMetadata;
  bookFile: BookFile;
  /** `bookFile`, serialised. */
  json: Buffer;
  /** A JPEG image, or null if the EPUB has no cover. */
  cover: Buffer | null;
  warnings: string[];
}

/** Moves a language or direction that differs from the book's from `<html>` or `<body>` to a div. */
function getContentNodes({ body }: SpineDocument, metadata: BookMetadata): Element['children'] {
  const attribs = {
    ...(body.parent && isTag(body.parent) && body.parent.attribs),
    ...body.attribs,
  };
  const lang = attribs.lang ?? attribs['xml:lang'] ?? metadata.language;
  const dir = attribs.dir ?? metadata.direction;
  return lang === metadata.language && dir === metadata.direction
    ? body.children
    : [new Element('div', { lang, dir }, body.children)];
}

function hasContent(root: ParentNode): boolean {
  return getLabel(root) !== '' || findElement(root, 'img') !== null;
}

function createChapterTrees(document: SpineDocument, metadata: BookMetadata): ChapterTree[] {
  return splitChapter(sanitizeNodes(getContentNodes(document, metadata)))
    .filter(hasContent)
    .map((root) => ({ path: document.path, root }));
}

function renderNote(note: Element): string {
  const root = sanitizeNodes([note]);
  resolveLinks(root, () => undefined);
  return renderHtml(root);
}

function renderChapter(root: ParentNode, notes: Map<string, Element>): BookChapter {
  const noteIds = new Set(findElements(root, 'a').map(({ attribs }) => attribs[NOTE_ID_ATTRIBUTE]));
  const chapterNotes = [...notes]
    .filter(([noteId]) => noteIds.has(noteId))
    .map(([noteId, note]) => [noteId, renderNote(note)] as const);
  return {
    html: renderHtml(root),
    text: textContent(root),
    notes: Object.fromEntries(chapterNotes),
  };
}

function serializeBookFile(bookFile: BookFile): Buffer {
  const json = Buffer.from(JSON.stringify(bookFile));
  if (json.length > MAX_BOOK_FILE_BYTES) {
    throw new ConversionError(
      `the book file would be ${(json.length / 1e6).toFixed(1)} MB after scaling its images, ` +
        `and the limit is ${MAX_BOOK_FILE_BYTES / 1e6} MB; publish it in volumes`,
    );
  }
  return json;
}

/** Rejects with a `ConversionError` that names the cause if the book cannot be published. */
export async function convertEpub(epub: Uint8Array): Promise<ConvertedBook> {
  const warnings: string[] = [];
  const addWarning = (message: string): void => void warnings.push(message);
  const archive = openArchive(epub);
  const packageDocument = readPackageDocument(archive);
  const { metadata, spine, coverPath = '' } = packageDocument;

  const documents = spine.map((item) => readSpineDocument(archive, item));
  for (const document of documents) {
    applyStyles(archive, document);
    removeNonText(document);
    markLinkTargets(document);
    await embedImages(archive, document, addWarning);
  }
  const notes = extractNotes(documents);
  const chapters = documents.flatMap((document) => createChapterTrees(document, metadata));
  if (chapters.length === 0) {
    throw new ConversionError('the book is empty: it has neither text nor images');
  }

  const locateTarget = createLocator(
    spine.map(({ path }) => path),
    chapters,
  );
  chapters.forEach(({ root }) => resolveLinks(root, locateTarget));
  const bookFile: BookFile = {
    formatVersion: BOOK_FORMAT_VERSION,
    title: metadata.title,
    author: metadata.author,
    language: metadata.language,
    direction: metadata.direction,
    contents: createContents(archive, packageDocument, chapters, locateTarget),
    chapters: chapters.map(({ root }) => renderChapter(root, notes)),
  };
  const json = serializeBookFile(bookFile);
  const cover = await createCover(archive.get(coverPath), addWarning);
  return { metadata, bookFile, json, cover, warnings };
}
