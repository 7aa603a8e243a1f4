import { cloneNode, isTag, type Element } from 'domhandler';
import { nextElementSibling, removeElement, textContent } from 'domutils';
import { NOTE_ID_ATTRIBUTE } from '../../src/features/reader/bookFile';
import {
  findClosest,
  findElements,
  getLabel,
  hasSemanticType,
  HEADING_TAGS,
  isBlock,
  type SpineDocument,
} from './dom';
import { indexTargets, TARGET_ATTRIBUTE } from './links';

const MARKER = /^[[(]?(\p{Nd}{1,4}|\p{Ll}|[*†‡§]+)[\])]?$/u;
const DECORATED_MARKER = /^[[(*†‡§]/;
const RETURN_ARROW = /^[↩↑←⤴]/;
const NOTE_TYPES = ['footnote', 'endnote', 'rearnote', 'note'];

function findNoteElement(target: Element): Element | null {
  const typedNote = findClosest(target, (element) =>
    NOTE_TYPES.some((type) => hasSemanticType(element, type)),
  );
  // Older books mark a note with an empty anchor before its paragraph.
  const nextElement = getLabel(target) === '' ? nextElementSibling(target) : null;
  return typedNote ?? (isBlock(nextElement) ? nextElement : findClosest(target, isBlock));
}

/** A note starts with its link back to the text, whereas a reference follows some text. */
function startsBlock(link: Element): boolean {
  const blockText = getLabel(findClosest(link, isBlock));
  return blockText.replace(/^[[(]/, '').startsWith(getLabel(link).replace(/^[[(]/, ''));
}

function isSuperscript(link: Element): boolean {
  return [link.parent, ...link.children].some((node) => node && isTag(node) && node.name === 'sup');
}

/** EPUB 2 has no markup for notes, so a reference is recognised by its marker and position. */
function isUntypedReference(link: Element, note: Element, targets: Map<string, Element>): boolean {
  const marker = getLabel(link);
  if (!MARKER.test(marker) || startsBlock(link) || HEADING_TAGS.includes(note.name)) {
    return false;
  }
  const linksBack = findElements(note, 'a').some(
    ({ attribs }) => targets.get(attribs[TARGET_ATTRIBUTE] ?? '') === link,
  );
  return linksBack || isSuperscript(link) || DECORATED_MARKER.test(marker);
}

function isTypedReference(link: Element): boolean {
  return hasSemanticType(link, 'noteref') || hasSemanticType(link, 'annoref');
}

/** A copy for the note sheet, in which links lead nowhere. */
function copyNote(note: Element): Element {
  const copy = cloneNode(note, true);
  if (copy.name !== 'p') {
    copy.name = 'div';
  }
  for (const link of findElements(copy, 'a')) {
    link.name = 'span';
    if (RETURN_ARROW.test(textContent(link).trim())) {
      removeElement(link);
    }
  }
  return copy;
}

/**
 * Turns links to notes into note references, and returns the notes by id. A note in an `<aside>`
 * leaves the text, as EPUB intends; an endnote stays in its chapter too.
 */
export function extractNotes(documents: SpineDocument[]): Map<string, Element> {
  const targets = indexTargets(documents);
  const noteIds = new Map<Element, string>();
  // A reference inside an aside stays a link, so that its note is not removed along with it.
  const links = documents
    .flatMap(({ body }) => findElements(body, 'a'))
    .filter((link) => !findClosest(link, ({ name }) => name === 'aside'));

  for (const link of links) {
    const target = targets.get(link.attribs[TARGET_ATTRIBUTE] ?? '');
    const note = target && findNoteElement(target);
    if (note && (isTypedReference(link) || isUntypedReference(link, note, targets))) {
      const noteId = noteIds.get(note) ?? `n${noteIds.size + 1}`;
      noteIds.set(note, noteId);
      link.attribs[NOTE_ID_ATTRIBUTE] = noteId;
    }
  }

  const notes = new Map([...noteIds].map(([note, noteId]) => [noteId, copyNote(note)]));
  [...noteIds.keys()].filter(({ name }) => name === 'aside').forEach(removeElement);
  return notes;
}
