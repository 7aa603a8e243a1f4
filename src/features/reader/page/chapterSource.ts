import type { PageChapter } from '../pageMessages';
import { postEvent } from './bridge';

let latestChapter: PageChapter | undefined;
let resolveRequest: ((chapter: PageChapter) => void) | undefined;

/** Requests must not overlap. If the app cannot read the chapter, the app closes this page. */
export function requestChapter(chapterIndex: number): Promise<PageChapter> {
  if (latestChapter?.chapterIndex === chapterIndex) {
    return Promise.resolve(latestChapter);
  }
  return new Promise((resolve) => {
    resolveRequest = resolve;
    postEvent({ type: 'chapterRequested', chapterIndex });
  });
}

export function receiveChapter(chapter: PageChapter): void {
  latestChapter = chapter;
  resolveRequest?.(chapter);
}
