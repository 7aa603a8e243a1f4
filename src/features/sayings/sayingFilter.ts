import { filterBySearch, foldForSearch } from '../common/text';
import type { Saying } from './saying';

export type SayingFacet = 'author' | 'category';

export interface SayingFilter extends Record<SayingFacet, string | null> {
  query: string;
  isFavouritesOnly: boolean;
}

export const EMPTY_SAYING_FILTER: SayingFilter = {
  query: '',
  author: null,
  category: null,
  isFavouritesOnly: false,
};

// Folding thousands of sayings at each keystroke would delay typing.
const foldedTextCache = new WeakMap<Saying, string>();

function getFoldedSayingText(saying: Saying): string {
  let foldedText = foldedTextCache.get(saying);
  if (foldedText === undefined) {
    const { text, author, sourceTitle, category } = saying;
    foldedText = foldForSearch([text, author, sourceTitle, category].join(' '));
    foldedTextCache.set(saying, foldedText);
  }
  return foldedText;
}

export function filterSayings(
  sayings: Saying[],
  { query, author, category, isFavouritesOnly }: SayingFilter,
  favouriteIds: ReadonlySet<string>,
): Saying[] {
  const matches = sayings.filter(
    (saying) =>
      (author === null || saying.author === author) &&
      (category === null || saying.category === category) &&
      (!isFavouritesOnly || favouriteIds.has(saying.id)),
  );
  return query === '' ? matches : filterBySearch(matches, query, getFoldedSayingText);
}

/** The distinct authors or categories, in Turkish alphabetical order. */
export function listFacetValues(sayings: Saying[], facet: SayingFacet): string[] {
  return [...new Set(sayings.map((saying) => saying[facet]))].sort(new Intl.Collator('tr').compare);
}
