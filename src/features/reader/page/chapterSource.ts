import type { PageChapter } from '../pageMessages';
import { postEvent } from './bridge';

const resolversByChapter = new Map<number, (chapter: PageChapter) => void>();

/** Asks the app for a chapter. If the app cannot read it, the app closes this page. */
export function requestChapter(chapterIndex: number): Promise<PageChapter> {
  return new Promise((resolve) => {
    resolversByChapter.set(chapterIndex, resolve);
    postEvent({ type: 'chapterRequested', chapterIndex });
  });
}

export function receiveChapter(chapter: PageChapter): void {
  resolversByChapter.get(chapter.chapterIndex)?.(chapter);
  resolversByChapter.delete(chapter.chapterIndex);
}
