import fc from 'fast-check';
import { buildPosition } from '../../../dev/testing/buildPosition';
import {
  createPosition,
  findContentsEntry,
  getLocationAtFraction,
  getPercent,
  locatePosition,
  type VersionedManifest,
} from './position';

function buildManifest(chapterLengths: number[], bookVersion = 1) {
  return { chapterLengths, bookVersion } as VersionedManifest;
}

function locateInVersion2(position: ReturnType<typeof buildPosition>, chapterTexts: string[]) {
  const manifest = buildManifest(
    chapterTexts.map((text) => text.length),
    2,
  );
  return locatePosition(position, manifest, chapterTexts);
}

describe('createPosition', () => {
  it('stores the offset over the chapter and the fraction over the book', () => {
    const location = { chapterIndex: 1, characterOffset: 150 };

    const position = createPosition(buildManifest([100, 300]), location, 'text');

    expect(position).toMatchObject({ chapter: 1, offset: 0.5, fraction: 0.625 });
  });

  it('stores the end-of-book page as the end of the last chapter', () => {
    const location = { chapterIndex: 2, characterOffset: 0 };

    const position = createPosition(buildManifest([100, 300]), location, '');

    expect(position).toMatchObject({ chapter: 1, offset: 1, fraction: 1 });
  });
});

describe('locatePosition', () => {
  it('restores exactly the character that was stored', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 300_000 }), fc.nat(), (length, seed) => {
        const manifest = buildManifest([50, length]);
        const location = { chapterIndex: 1, characterOffset: seed % length };

        const position = createPosition(manifest, location, '');

        expect(locatePosition(position, manifest, [])).toEqual(location);
      }),
    );
  });

  it('follows the excerpt into a version with a new first chapter', () => {
    const position = buildPosition({ chapter: 0, offset: 0.5, fraction: 0.5, excerpt: 'kandil' });

    const location = locateInVersion2(position, ['Yeni bir önsöz.', 'Eski kandil']);

    expect(location).toEqual({ chapterIndex: 1, characterOffset: 5 });
  });

  it('chooses the repeat of the excerpt that is nearest to the stored fraction', () => {
    const position = buildPosition({ fraction: 0.7, excerpt: 'nakarat' });

    const location = locateInVersion2(position, ['nakarat bir', 'nakarat iki', 'nakarat üç.']);

    expect(location).toEqual({ chapterIndex: 2, characterOffset: 0 });
  });

  it('keeps the fraction when the new version lacks the excerpt', () => {
    const position = buildPosition({ fraction: 0.75, excerpt: 'silindi' });

    const location = locateInVersion2(position, ['a'.repeat(100), 'b'.repeat(100)]);

    expect(location).toEqual({ chapterIndex: 1, characterOffset: 50 });
  });

  it('keeps the fraction when the stored chapter does not exist', () => {
    const position = buildPosition({ chapter: 9, fraction: 0.5 });

    const location = locatePosition(position, buildManifest([100]), []);

    expect(location).toEqual({ chapterIndex: 0, characterOffset: 50 });
  });
});

describe('getLocationAtFraction', () => {
  it.each([
    [0, 0, 0],
    [0.25, 1, 0],
    [1, 1, 300],
  ])('maps %d to chapter %d at offset %d', (fraction, chapterIndex, characterOffset) => {
    expect(getLocationAtFraction([100, 300], fraction)).toEqual({ chapterIndex, characterOffset });
  });
});

describe('getPercent', () => {
  it('stays below 100 until the book is finished', () => {
    expect(getPercent(0.999)).toBe(99);
  });
});

describe('findContentsEntry', () => {
  const contents = [
    { title: 'Bir', depth: 0, chapterIndex: 1, characterOffset: 0 },
    { title: 'İki', depth: 0, chapterIndex: 1, characterOffset: 500 },
  ];

  it.each([
    [1, 499, 'Bir'],
    [1, 500, 'İki'],
    [2, 0, 'İki'],
    [0, 10, undefined],
  ])('puts chapter %d at offset %d under %s', (chapterIndex, characterOffset, expectedTitle) => {
    const entry = findContentsEntry(contents, { chapterIndex, characterOffset });

    expect(entry?.title).toBe(expectedTitle);
  });
});
