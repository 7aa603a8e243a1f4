import { render } from 'dom-serializer';
import type { AnyNode, ParentNode } from 'domhandler';
import sanitizeHtml, { type Attributes, type IOptions, type Tag } from 'sanitize-html';
import { BOOK_CLASS_NAMES, NOTE_ID_ATTRIBUTE } from '../../src/features/reader/bookFile';
import { BLOCK_TAGS, parseXhtml, SECTIONING_TAGS } from './dom';
import { TARGET_ATTRIBUTE } from './links';
import { normalizeText } from './normalizeText';

const INLINE_TAGS = 'a span br img em i strong b u s sub sup small cite q code bdi ruby rt rp';
const ALLOWED_TAGS = [...BLOCK_TAGS, ...INLINE_TAGS.split(' ')];

// Renaming an element, where the default is to drop its tags, keeps its id and language.
function transformTag(tagName: string, attribs: Attributes): Tag {
  const lang = attribs.lang ?? attribs['xml:lang'];
  const replacementName = SECTIONING_TAGS.includes(tagName) ? 'div' : 'span';
  return {
    tagName: ALLOWED_TAGS.includes(tagName) ? tagName : replacementName,
    attribs: { ...attribs, ...(lang && { lang }) },
  };
}

const SANITIZE_OPTIONS: IOptions = {
  allowedTags: ALLOWED_TAGS,
  allowedAttributes: {
    '*': ['id', 'lang', 'dir'],
    a: [NOTE_ID_ATTRIBUTE, TARGET_ATTRIBUTE],
    img: ['src', 'width', 'height', 'alt'],
    ol: ['start', 'type'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  allowedClasses: { '*': [...BOOK_CLASS_NAMES] },
  allowedSchemes: ['data'],
  allowProtocolRelative: false,
  transformTags: { '*': transformTag },
};

export function renderHtml(nodes: AnyNode | AnyNode[]): string {
  return render(nodes, { encodeEntities: 'utf8' });
}

/** A new tree with only the book file's tags and attributes, and with its text in final form. */
export function sanitizeNodes(nodes: AnyNode[]): ParentNode {
  const root = parseXhtml(sanitizeHtml(renderHtml(nodes), SANITIZE_OPTIONS));
  normalizeText(root);
  return root;
}
