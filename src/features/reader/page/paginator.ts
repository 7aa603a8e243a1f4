import type { BookLocation } from '../bookFile';
import type { PageAppearance, PageCause } from '../pageMessages';
import { postEvent } from './bridge';
import type { ChapterTrack } from './chapterTrack';
import type { ChapterView } from './chapterView';
import { applyPageStyle } from './pageStyle';

// A neighbouring chapter is laid out when it is this near.
const PRELOAD_PAGE_COUNT = 2;

// Work that the next frame does not need waits until the turn's animation has ended.
const SETTLE_DELAY_MS = 250;

// The fraction of a drag that the page follows at either end of the book.
const OVERSCROLL_FACTOR = 0.25;

export type Step = 1 | -1;

interface CurrentPage {
  view: ChapterView;
  pageIndex: number;
  anchorOffset: number;
  highlightLength?: number;
}

interface PaginatorOptions {
  track: ChapterTrack;
  chapterCount: number;
  appearance: PageAppearance;
  /** Receives a copy of the visible page's content, once it is at rest. */
  onPageSettled: (contents: DocumentFragment) => void;
}

/** Decides which page is shown. Only `goTo` and `turnPage` move the anchor; a layout never does. */
export class Paginator {
  private current?: CurrentPage;
  private appearance: PageAppearance;
  private queue = Promise.resolve();
  private settleTimer?: number;

  constructor(private readonly options: PaginatorOptions) {
    this.appearance = options.appearance;
    options.track.resize(applyPageStyle(this.appearance));
  }

  goTo(location: BookLocation, cause: PageCause, highlightLength?: number): void {
    this.enqueue(async () => {
      const { track } = this.options;
      const view = await (this.current
        ? track.loadChapter(location.chapterIndex)
        : track.loadFirstChapter(location));
      const anchorOffset = view.getDrawnOffset(location.characterOffset);
      const pageIndex = view.getPageIndex(anchorOffset);
      this.show({ view, pageIndex, anchorOffset, highlightLength }, cause);
    });
  }

  turnPage(step: Step): void {
    this.enqueue(async () => {
      if (!this.current || !this.canTurn(step)) {
        this.cancelDrag();
        return;
      }
      let { view } = this.current;
      let pageIndex = this.current.pageIndex + step;
      if (pageIndex < 0 || pageIndex >= view.pageCount) {
        view = await this.loadNeighbour(view, step);
        pageIndex = step === 1 ? 0 : view.pageCount - 1;
      }
      this.show({ view, pageIndex, anchorOffset: view.getStartOffset(pageIndex) }, 'turn');
    });
  }

  /** Lays the chapter out for the viewport's present size, and for `appearance`. */
  layOut(appearance = this.appearance): void {
    this.appearance = appearance;
    this.enqueue(() => {
      this.options.track.resize(applyPageStyle(appearance), this.current?.view);
      if (this.current) {
        const pageIndex = this.current.view.getPageIndex(this.current.anchorOffset);
        this.show({ ...this.current, pageIndex }, 'layout');
      }
    });
  }

  drag(distance: number, step: Step): void {
    const factor = this.canTurn(step) ? 1 : OVERSCROLL_FACTOR;
    this.options.track.translate(distance * factor, false);
  }

  cancelDrag(): void {
    this.options.track.translate(0, true);
  }

  getNoteHtml(noteId: string): string | undefined {
    return this.current?.view.chapter.notes[noteId];
  }

  /** Operations run in order, so that taps made while a chapter loads all count. */
  private enqueue(operation: () => void | Promise<void>): void {
    this.queue = this.queue
      .then(operation)
      .catch((error: unknown) => postEvent({ type: 'failed', message: String(error) }));
  }

  private hasChapter(chapterIndex: number): boolean {
    return chapterIndex >= 0 && chapterIndex < this.options.chapterCount;
  }

  private canTurn(step: Step): boolean {
    return (
      this.current !== undefined &&
      (countPagesToEdge(this.current, step) > 0 ||
        this.hasChapter(this.current.view.chapter.chapterIndex + step))
    );
  }

  private async loadNeighbour(view: ChapterView, step: Step): Promise<ChapterView> {
    const neighbour = await this.options.track.loadChapter(view.chapter.chapterIndex + step);
    this.options.track.arrangeAround(view);
    return neighbour;
  }

  private async prepareNextTurn(): Promise<void> {
    const { current } = this;
    if (!current) {
      return;
    }
    // Measures where the next page ends, which the view remembers.
    current.view.getStartOffset(current.pageIndex + 2);
    for (const step of [1, -1] as const) {
      if (
        countPagesToEdge(current, step) < PRELOAD_PAGE_COUNT &&
        this.hasChapter(current.view.chapter.chapterIndex + step)
      ) {
        await this.loadNeighbour(current.view, step);
      }
    }
  }

  private show(page: CurrentPage, cause: PageCause): void {
    const { view, pageIndex, anchorOffset, highlightLength } = page;
    const visiblePage = view.describePage(pageIndex, anchorOffset);
    this.current?.view.clearHighlight();
    this.current = page;
    if (highlightLength) {
      view.drawHighlight(anchorOffset, highlightLength);
    }
    this.options.track.showPage(view, pageIndex, cause === 'turn');
    postEvent({ type: 'pageShown', cause, page: visiblePage });

    clearTimeout(this.settleTimer);
    this.settleTimer = window.setTimeout(() => {
      this.options.onPageSettled(
        view.cloneContents(visiblePage.startOffset, visiblePage.endOffset),
      );
      this.enqueue(() => this.prepareNextTurn());
    }, SETTLE_DELAY_MS);
  }
}

/** The number of the chapter's pages that lie beyond `page` in the direction of `step`. */
function countPagesToEdge({ view, pageIndex }: CurrentPage, step: Step): number {
  return step === 1 ? view.pageCount - 1 - pageIndex : pageIndex;
}
