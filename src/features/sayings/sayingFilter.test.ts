import { buildSaying } from '../../../dev/testing/buildSaying';
import { EMPTY_SAYING_FILTER, filterSayings, listFacetValues } from './sayingFilter';

const sayings = [
  buildSaying(0, { text: 'IŞIK', author: 'Zeki', category: 'İlim' }),
  buildSaying(1, { author: 'Çelik', category: 'İlim' }),
  buildSaying(2, { author: 'Zeki', category: 'Sabır' }),
];

const applyFilter = (changes, favouriteIds = []) =>
  filterSayings(sayings, { ...EMPTY_SAYING_FILTER, ...changes }, new Set(favouriteIds));

it('combines the author and category filters', () => {
  expect(applyFilter({ author: 'Zeki', category: 'Sabır' })).toEqual([sayings[2]]);
});

it('keeps only favourites', () => {
  expect(applyFilter({ isFavouritesOnly: true }, [sayings[1].id])).toEqual([sayings[1]]);
});

it('finds Turkish text typed without its letters', () => {
  expect(applyFilter({ query: 'isik' })).toEqual([sayings[0]]);
});

it('lists each author once, in Turkish order', () => {
  expect(listFacetValues(sayings, 'author')).toEqual(['Çelik', 'Zeki']);
});
