import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

export interface EpubSource {
  /** The body of each spine document. They are named `c1.xhtml`, `c2.xhtml` and so on. */
  chapters: string[];
  title?: string;
  author?: string;
  language?: string;
  css?: string;
  /** Elements to add to the package document's metadata and manifest. */
  metadataXml?: string;
  manifestXml?: string;
  /** Attributes to add to each `itemref`, by chapter index. */
  itemReferenceAttributes?: Record<number, string>;
  /** Files to add or replace, by their path in the archive. The book is in `OPS/`. */
  files?: Record<string, string | Uint8Array>;
}

const CONTAINER_XML = `<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="OPS/book.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function createXhtml(body: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title/><link rel="stylesheet" href="style.css"/></head>
<body>${body}</body></html>`;
}

function createPackageXml(source: EpubSource, chapterNames: string[]): string {
  const { title = 'Deneme', author = 'Rahle', language = 'tr' } = source;
  const items = chapterNames.map(
    (name) => `<item id="${name}" href="${name}.xhtml" media-type="application/xhtml+xml"/>`,
  );
  const itemReferences = chapterNames.map(
    (name, index) => `<itemref idref="${name}" ${source.itemReferenceAttributes?.[index] ?? ''}/>`,
  );
  return `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:title>${escapeHtml(title)}</dc:title><dc:creator>${escapeHtml(author)}</dc:creator>
<dc:language>${language}</dc:language>${source.metadataXml ?? ''}</metadata>
<manifest>${items.join('')}${source.manifestXml ?? ''}</manifest>
<spine>${itemReferences.join('')}</spine></package>`;
}

/** Packs a small EPUB for the seed or a test. It has no table of contents unless one is added. */
export function createEpub(source: EpubSource): Uint8Array {
  const chapterNames = source.chapters.map((_, index) => `c${index + 1}`);
  const files = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER_XML,
    'OPS/book.opf': createPackageXml(source, chapterNames),
    'OPS/style.css': source.css ?? '',
    ...Object.fromEntries(
      source.chapters.map((body, index) => [`OPS/${chapterNames[index]}.xhtml`, createXhtml(body)]),
    ),
    ...source.files,
  };
  const entries = Object.entries<string | Uint8Array>(files).map(
    ([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content] as const,
  );
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
