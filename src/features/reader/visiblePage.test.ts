import type { BookManifest } from './bookFile';
import { countPagesLeft, isOnPage } from './visiblePage';

const page = {
  anchor: { chapterIndex: 0, characterOffset: 1200 },
  excerpt: '',
  startOffset: 1000,
  endOffset: 2000,
  pageCount: 10,
  remainingPageCount: 8,
};

function buildManifest(nextEntry: { chapterIndex: number; characterOffset: number }) {
  const contents = [{ title: '', depth: 0, ...nextEntry }];
  return { chapterLengths: [10_000, 5000, 5000], contents } as BookManifest;
}

describe('countPagesLeft', () => {
  it('uses the measured count when the next file starts a chapter', () => {
    const manifest = buildManifest({ chapterIndex: 1, characterOffset: 0 });

    expect(countPagesLeft(manifest, page)).toBe(8);
  });

  it('uses the measured count when the next chapter starts in the same file', () => {
    const manifest = buildManifest({ chapterIndex: 0, characterOffset: 9500 });

    expect(countPagesLeft(manifest, page)).toBe(8);
  });

  it('adds an estimate for the file that continues the chapter', () => {
    const manifest = buildManifest({ chapterIndex: 2, characterOffset: 0 });

    expect(countPagesLeft(manifest, page)).toBe(13);
  });
});

describe('isOnPage', () => {
  it.each([
    [0, 999, false],
    [0, 1000, true],
    [0, 2000, false],
    [1, 1500, false],
  ])('for chapter %d at offset %d is %s', (chapterIndex, characterOffset, expected) => {
    expect(isOnPage(page, { chapterIndex, characterOffset })).toBe(expected);
  });
});
