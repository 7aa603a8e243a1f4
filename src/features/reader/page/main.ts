// The entry point of the script in the reader's WebView. `npm run reader:build` bundles it.
import type { PageAppearance, PageBook } from '../pageMessages';
import { listenForCommands, postEvent } from './bridge';
import { receiveChapter } from './chapterSource';
import { ChapterTrack } from './chapterTrack';
import { listenForGestures } from './gestures';
import { pressLink } from './links';
import { Paginator } from './paginator';
import { ScreenReaderView } from './screenReaderView';

function openBook(book: PageBook, appearance: PageAppearance): Paginator {
  const forwardSide = book.direction === 'rtl' ? -1 : 1;
  document.documentElement.lang = book.language;
  document.documentElement.dir = book.direction;

  const trackElement = document.createElement('div');
  trackElement.id = 'track';
  const surface = document.createElement('div');
  surface.id = 'surface';
  surface.setAttribute('aria-hidden', 'true');
  surface.append(trackElement);

  const screenReaderView = new ScreenReaderView({
    labels: book.labels,
    turnPage: (step) => paginator.turnPage(step),
    pressLink: (target) => pressLink(target, paginator),
  });
  document.body.append(surface, screenReaderView.element);

  const paginator: Paginator = new Paginator({
    track: new ChapterTrack(trackElement, forwardSide),
    chapterCount: book.chapterCount,
    appearance,
    onPageShown: (page, cause, view) => {
      postEvent({ type: 'pageShown', cause, page });
      screenReaderView.showPage(view.cloneContents(page.startOffset, page.endOffset));
    },
  });

  listenForGestures({
    surface,
    paginator,
    forwardSide,
    pressLink: (target) => pressLink(target, paginator),
    pressCentre: () => postEvent({ type: 'centrePressed' }),
  });
  window.addEventListener('resize', () => paginator.layOut());
  return paginator;
}

let paginator: Paginator | undefined;

listenForCommands((command) => {
  switch (command.type) {
    case 'open':
      paginator ??= openBook(command.book, command.appearance);
      paginator.goTo(command.location, 'restore');
      break;
    case 'provideChapter':
      receiveChapter(command.chapter);
      break;
    case 'setAppearance':
      paginator?.layOut(command.appearance);
      break;
    case 'goTo':
      paginator?.goTo(command.location, command.cause, command.highlightLength);
      break;
  }
});
