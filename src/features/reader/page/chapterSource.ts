import type { PageChapter } from '../pageMessages';
import { postEvent } from './bridge';

let latestChapter: PageChapter | undefined;
const resolversByChapter = new Map<number, (chapter: PageChapter) => void>();

/** If the app cannot read the chapter, the app closes this page. */
export function requestChapter(chapterIndex: number): Promise<PageChapter> {
  if (latestChapter?.chapterIndex === chapterIndex) {
    return Promise.resolve(latestChapter);
  }
  return new Promise((resolve) => {
    resolversByChapter.set(chapterIndex, resolve);
    postEvent({ type: 'chapterRequested', chapterIndex });
  });
}

export function receiveChapter(chapter: PageChapter): void {
  latestChapter = chapter;
  resolversByChapter.get(chapter.chapterIndex)?.(chapter);
  resolversByChapter.delete(chapter.chapterIndex);
}
