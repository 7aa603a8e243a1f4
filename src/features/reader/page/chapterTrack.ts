import type { BookLocation } from '../bookFile';
import { requestChapter } from './chapterSource';
import { ChapterView } from './chapterView';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/**
 * The current chapter and its two neighbours, side by side in one element that is translated to
 * show a page. A slot is a page's index along that element.
 */
export class ChapterTrack {
  private readonly views = new Map<number, ChapterView>();
  private readonly firstSlots = new Map<ChapterView, number>();
  private pageWidth = 1;
  private visibleSlot = 0;

  constructor(
    private readonly element: HTMLElement,
    /** 1 if later pages lie to the right, -1 if to the left. */
    private readonly directionSign: 1 | -1,
  ) {}

  async loadChapter(chapterIndex: number): Promise<ChapterView> {
    const loadedView = this.views.get(chapterIndex);
    if (loadedView) {
      return loadedView;
    }
    const view = await this.attachChapter(chapterIndex);
    view.measure(this.pageWidth);
    return view;
  }

  /** Loads a chapter, and paints the page of `location` before laying out the text after it. */
  async loadFirstChapter({ chapterIndex, characterOffset }: BookLocation): Promise<ChapterView> {
    const view = await this.attachChapter(chapterIndex);
    const showLaterElements = view.hideElementsAfterPage(characterOffset);
    view.measure(this.pageWidth);
    this.showPage(view, view.getPageIndex(characterOffset), false);
    await waitForPaint();
    showLaterElements();
    view.measure(this.pageWidth);
    return view;
  }

  /** Measures `currentView` again. The others are dropped, and load again when they are near. */
  resize(pageWidth: number, currentView?: ChapterView): void {
    this.pageWidth = pageWidth;
    this.removeViews((view) => view !== currentView);
    currentView?.measure(pageWidth);
  }

  /** Lines the neighbours up with `currentView`, which does not move, and drops other chapters. */
  arrangeAround(currentView: ChapterView): void {
    const { chapterIndex } = currentView.chapter;
    this.removeViews((view) => Math.abs(view.chapter.chapterIndex - chapterIndex) > 1);
    const firstSlot = this.firstSlots.get(currentView) ?? 0;
    const previousView = this.views.get(chapterIndex - 1);
    const nextView = this.views.get(chapterIndex + 1);
    this.moveView(currentView, firstSlot);
    if (previousView) {
      this.moveView(previousView, firstSlot - previousView.pageCount);
    }
    if (nextView) {
      this.moveView(nextView, firstSlot + currentView.pageCount);
    }
  }

  showPage(view: ChapterView, pageIndex: number, isAnimated: boolean): void {
    this.arrangeAround(view);
    this.visibleSlot = (this.firstSlots.get(view) ?? 0) + pageIndex;
    this.translate(0, isAnimated);
  }

  /** Moves the visible page `distance` pixels to the right of its resting position. */
  translate(distance: number, isAnimated: boolean): void {
    this.element.classList.toggle('animated', isAnimated);
    this.element.style.transform = `translateX(${distance - this.getX(this.visibleSlot)}px)`;
  }

  private async attachChapter(chapterIndex: number): Promise<ChapterView> {
    const view = new ChapterView(await requestChapter(chapterIndex));
    await view.loadResources();
    this.element.append(view.element);
    this.views.set(chapterIndex, view);
    return view;
  }

  private getX(slot: number): number {
    return slot * this.pageWidth * this.directionSign;
  }

  private moveView(view: ChapterView, firstSlot: number): void {
    this.firstSlots.set(view, firstSlot);
    view.element.style.transform = `translateX(${this.getX(firstSlot)}px)`;
  }

  private removeViews(shouldRemove: (view: ChapterView) => boolean): void {
    for (const view of [...this.views.values()].filter(shouldRemove)) {
      view.element.remove();
      this.views.delete(view.chapter.chapterIndex);
      this.firstSlots.delete(view);
    }
  }
}
