import type { PageChapter, VisiblePage } from '../pageMessages';
import { findFirstIndex } from './binarySearch';
import { loadResources, parseBookHtml, raiseNoteMarkers } from './bookHtml';
import { TextIndex } from './textIndex';

const EXCERPT_LENGTH = 120;

// More characters than a phone's page holds at the smallest text size.
const MAX_PAGE_LENGTH = 2500;

/** One chapter, laid out in CSS columns that are each one page. */
export class ChapterView {
  readonly element = document.createElement('section');
  pageCount = 1;
  private readonly columns = document.createElement('article');
  private readonly backdrop = document.createElement('aside');
  private readonly textIndex: TextIndex;
  private readonly startOffsetsByPage = new Map<number, number>();
  private pageWidth = 1;

  constructor(readonly chapter: PageChapter) {
    this.columns.append(parseBookHtml(chapter.html));
    raiseNoteMarkers(this.columns);
    this.element.append(this.backdrop, this.columns);
    this.textIndex = new TextIndex(this.columns);
  }

  loadResources(): Promise<void> {
    return loadResources(this.columns);
  }

  /** Takes the elements after the page of `offset` out of the layout, and returns the undo. */
  hideElementsAfterPage(offset: number): () => void {
    const laterElements = this.textIndex.findElementsAfter(offset + MAX_PAGE_LENGTH);
    laterElements.forEach((element) => element.classList.add('deferred'));
    return () => laterElements.forEach((element) => element.classList.remove('deferred'));
  }

  /** Call once `element` is attached, and after each change of size or font. */
  measure(pageWidth: number): void {
    this.pageWidth = pageWidth;
    this.startOffsetsByPage.clear();
    // The columns are narrower than a page by its two margins.
    const marginsWidth = pageWidth - this.columns.clientWidth;
    this.pageCount = Math.max(1, Math.round((this.columns.scrollWidth + marginsWidth) / pageWidth));
    this.backdrop.style.width = `${this.pageCount * pageWidth}px`;
  }

  /** Whitespace is on no page, so an offset stands for the next character that is drawn. */
  getDrawnOffset(offset: number): number {
    return this.textIndex.findDrawnCharacter(offset, 1)?.offset ?? this.textIndex.text.length;
  }

  /** An offset after the last character is on the last page. */
  getPageIndex(offset: number): number {
    return Math.min(this.findPageIndex(offset, 1), this.pageCount - 1);
  }

  getStartOffset(pageIndex: number): number {
    const startOffset =
      this.startOffsetsByPage.get(pageIndex) ??
      this.getDrawnOffset(
        findFirstIndex(
          this.textIndex.text.length,
          (offset) => this.findPageIndex(offset, 1) >= pageIndex,
        ),
      );
    this.startOffsetsByPage.set(pageIndex, startOffset);
    return startOffset;
  }

  describePage(pageIndex: number, anchorOffset: number): VisiblePage {
    const nextEntryOffset = this.chapter.contentsOffsets.find((offset) => offset > anchorOffset);
    const lastPageIndex =
      nextEntryOffset === undefined ? Infinity : this.findPageIndex(nextEntryOffset - 1, -1);
    const excerpt = this.textIndex.text.slice(anchorOffset, anchorOffset + EXCERPT_LENGTH);
    return {
      anchor: { chapterIndex: this.chapter.chapterIndex, characterOffset: anchorOffset },
      // Half of a surrogate pair is not valid in Firestore's UTF-8.
      excerpt: excerpt.replace(/\p{Surrogate}/gu, ''),
      startOffset: this.getStartOffset(pageIndex),
      endOffset: this.getStartOffset(pageIndex + 1),
      pageCount: this.pageCount,
      remainingPageCount: Math.max(0, Math.min(lastPageIndex, this.pageCount - 1) - pageIndex),
    };
  }

  cloneContents(startOffset: number, endOffset: number): DocumentFragment {
    return this.textIndex.createRange(startOffset, endOffset).cloneContents();
  }

  /** Draws behind the text. Wrapping the text in an element would break Arabic shaping. */
  drawHighlight(startOffset: number, length: number): void {
    const origin = this.backdrop.getBoundingClientRect();
    const rects = this.textIndex.createRange(startOffset, startOffset + length).getClientRects();
    const marks = [...rects].map(({ left, top, width, height }) => {
      const mark = document.createElement('mark');
      mark.style.left = `${left - origin.left}px`;
      mark.style.top = `${top - origin.top}px`;
      mark.style.width = `${width}px`;
      mark.style.height = `${height}px`;
      return mark;
    });
    this.backdrop.replaceChildren(...marks);
  }

  clearHighlight(): void {
    this.backdrop.replaceChildren();
  }

  /** `pageCount` if no character is drawn from `offset` on, in the direction of `step`. */
  private findPageIndex(offset: number, step: 1 | -1): number {
    const rect = this.textIndex.findDrawnCharacter(offset, step)?.rect;
    if (!rect) {
      return this.pageCount;
    }
    // Columns run to the right or to the left of the first page, so only the distance counts.
    const firstPage = this.element.getBoundingClientRect();
    const distance = rect.left + rect.width / 2 - (firstPage.left + firstPage.width / 2);
    return Math.round(Math.abs(distance) / this.pageWidth);
  }
}
