import { filterBySearch, foldForSearch } from './text';

describe('foldForSearch', () => {
  it.each(['İstanbul', 'Istanbul', 'ıstanbul', 'İSTANBUL'])('folds %s to istanbul', (text) => {
    expect(foldForSearch(text)).toBe('istanbul');
  });

  it('folds letters that Unicode does not decompose', () => {
    expect(foldForSearch('Tromsø Łódź Gießen')).toBe('tromso lodz giessen');
  });

  it('ignores apostrophes', () => {
    expect(foldForSearch('Kur’ân')).toBe(foldForSearch('kuran'));
  });

  it('ignores Arabic vowel marks', () => {
    expect(foldForSearch('كِتَاب')).toBe('كتاب');
  });
});

describe('filterBySearch', () => {
  const titles = ['Işık ve gölge', 'Gölgede sabır'];

  it('matches words in any order and spacing', () => {
    expect(filterBySearch(titles, '  GOLGE   isik ', foldForSearch)).toEqual(['Işık ve gölge']);
  });

  it('keeps every item for a blank query', () => {
    expect(filterBySearch(titles, ' ', foldForSearch)).toEqual(titles);
  });
});
