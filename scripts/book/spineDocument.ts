import { posix } from 'node:path';
import type { Element } from 'domhandler';
import { removeElement } from 'domutils';
import { readText, type Archive } from './archive';
import { ConversionError } from './conversionError';
import {
  findElement,
  getLabel,
  hasSemanticType,
  listElements,
  parseXhtml,
  type SpineDocument,
} from './dom';
import type { ManifestItem } from './packageDocument';

const NON_TEXT_TAGS = ['script', 'style', 'template', 'iframe', 'textarea', 'select', 'annotation'];
const MAX_PAGE_LABEL_LENGTH = 12;

/** A printed edition's page number, which would interrupt a sentence. */
function isPageLabel(element: Element): boolean {
  return hasSemanticType(element, 'pagebreak') && getLabel(element).length <= MAX_PAGE_LABEL_LENGTH;
}

function isMachineNavigation(element: Element): boolean {
  return element.name === 'nav' && 'hidden' in element.attribs;
}

/** A page label keeps its element, because an index may link to it. */
export function removeNonText({ body }: SpineDocument): void {
  for (const element of listElements(body)) {
    if (NON_TEXT_TAGS.includes(element.name) || isMachineNavigation(element)) {
      removeElement(element);
    } else if (isPageLabel(element)) {
      element.children = [];
    }
  }
}

function readXhtml(archive: Archive, { path, mediaType }: ManifestItem): string {
  if (mediaType.startsWith('image/')) {
    return `<body><p><img src="${encodeURIComponent(posix.basename(path))}"/></p></body>`;
  }
  const xhtml = readText(archive, path);
  // The parser is lenient, and would pass half a chapter without an error.
  if (!/<\/(html|body)\s*>/i.test(xhtml)) {
    throw new ConversionError(`the book is damaged: ${path} is cut off or is not XHTML`);
  }
  return xhtml;
}

export function readSpineDocument(archive: Archive, item: ManifestItem): SpineDocument {
  const root = parseXhtml(readXhtml(archive, item));
  const body = findElement(root, 'body');
  if (!body) {
    throw new ConversionError(`the book is damaged: ${item.path} has no <body>`);
  }
  return { path: item.path, root, body };
}
