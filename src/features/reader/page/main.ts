// The entry point of the script in the reader's WebView. `npm run reader:build` bundles it.
import type { PageAppearance, PageBook } from '../pageMessages';
import { loadFonts } from './bookHtml';
import { listenForCommands, postEvent } from './bridge';
import { receiveChapter } from './chapterSource';
import { ChapterTrack } from './chapterTrack';
import { listenForGestures } from './gestures';
import { pressLink } from './links';
import { Paginator } from './paginator';
import { ScreenReaderView } from './screenReaderView';

function createLayer(id: string): HTMLElement {
  const layer = document.createElement('div');
  layer.id = id;
  layer.setAttribute('aria-hidden', 'true');
  return layer;
}

function openBook(book: PageBook, appearance: PageAppearance): Paginator {
  const forwardSide = book.direction === 'rtl' ? -1 : 1;
  document.documentElement.lang = book.language;
  document.documentElement.dir = book.direction;

  const trackElement = createLayer('track');
  const viewport = createLayer('viewport');
  const surface = createLayer('surface');
  viewport.append(trackElement);

  const screenReaderView = new ScreenReaderView({
    labels: book.labels,
    turnPage: (step) => paginator.turnPage(step),
    pressLink: (target) => pressLink(target, paginator),
  });
  document.body.append(viewport, surface, screenReaderView.element);

  const paginator: Paginator = new Paginator({
    track: new ChapterTrack(trackElement, forwardSide),
    chapterCount: book.chapterCount,
    appearance,
    onPageSettled: (contents) => screenReaderView.showPage(contents),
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

// Every book needs these, so they are decoded while the app prepares its first command.
void loadFonts(['normal', '600'], 'a');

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
