import { getParagraphs } from './bookHtml';
import { postEvent } from './bridge';
import type { Paginator } from './paginator';

/** Reports a press on a note reference or a link within the book; false if `target` is neither. */
export function pressLink(target: Element, paginator: Paginator): boolean {
  const link = target.closest('a');
  const { noteId, chapterIndex, characterOffset } = link?.dataset ?? {};
  const noteHtml = noteId && paginator.getNoteHtml(noteId);
  if (typeof noteHtml === 'string') {
    const label = link?.textContent?.trim() ?? '';
    postEvent({ type: 'notePressed', note: { label, paragraphs: getParagraphs(noteHtml) } });
    return true;
  }
  if (chapterIndex && characterOffset) {
    postEvent({
      type: 'linkPressed',
      location: { chapterIndex: Number(chapterIndex), characterOffset: Number(characterOffset) },
    });
    return true;
  }
  return false;
}
