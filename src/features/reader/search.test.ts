import { createSearchIndex, searchBook } from './search';

function searchTexts(chapterTexts: string[], query: string, maxResultCount = 50) {
  return searchBook(createSearchIndex(chapterTexts), query, maxResultCount);
}

describe('searchBook', () => {
  it.each([
    ['isik', 'Bir IŞIK yandı', 'IŞIK'],
    ['IŞIK', 'Bir ışık yandı', 'ışık'],
    ['istanbul', 'Eski İstanbul', 'İstanbul'],
    ['kuran', 'Kur’ân okundu', 'Kur’ân'],
    ['  iki   satır ', 'iki\nsatır', 'iki satır'],
    ['كتاب', 'هذا كِتَابٌ جميل', 'كِتَابٌ'],
    ['(a+b)', 'toplam (a+b) eder', '(a+b)'],
  ])('finds "%s" in "%s"', (query, text, expectedMatch) => {
    const results = searchTexts([text], query);

    expect(results.map((result) => result.matchedText)).toEqual([expectedMatch]);
  });

  it('gives offsets in the original text after characters that folding drops or expands', () => {
    const text = 'Straße’de 😀 بِسْمِ mânâ ışık';

    const [result] = searchTexts(['', text], 'isik');

    expect(result).toMatchObject({
      location: { chapterIndex: 1, characterOffset: text.indexOf('ışık') },
      length: 4,
    });
  });

  it('cuts the context at whole words', () => {
    const filler = 'kelimeler '.repeat(30);

    const [result] = searchTexts([`${filler}kandil ${filler}`], 'kandil');

    expect(result!.textBefore).toMatch(/^…(kelimeler )+$/);
    expect(result!.textAfter).toMatch(/^( kelimeler)+…$/);
  });

  it('starts the context with the match’s own paragraph', () => {
    const [result] = searchTexts(['Başlık\nBir kandil yandı.'], 'kandil');

    expect(result!.textBefore).toBe('Bir ');
  });

  it('stops at maxResultCount, in reading order', () => {
    const results = searchTexts(['su su', 'su su'], 'su', 3);

    expect(results.map((result) => result.id)).toEqual(['0/0', '0/3', '1/0']);
  });

  it.each(['', 'a', ' ’ '])('finds nothing for the short query "%s"', (query) => {
    expect(searchTexts(['a ’ a'], query)).toEqual([]);
  });
});
