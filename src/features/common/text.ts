const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
};

// Latin diacritics, Arabic vowel marks and tatweel, soft hyphens and apostrophes.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|[\u0640\u00ad'’‘ʼʻʿʾ]/g;

/**
 * Folds case and diacritics, so that "isik" equals "IŞIK" and "Işık". The result can be
 * shorter or longer than `text`.
 */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(/[ıøłđßæ]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Keeps the items whose folded text contains every word of `query`, in any order. */
export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getFoldedText: (item: Item) => string,
): Item[] {
  const words = collapseWhitespace(foldForSearch(query)).split(' ');
  return items.filter((item) => {
    const foldedText = getFoldedText(item);
    return words.every((word) => foldedText.includes(word));
  });
}
