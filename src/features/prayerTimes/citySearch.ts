import { foldForSearch } from '../common/text';
import { describeCityLocation, type City } from './city';

export type CitySearch = (query: string) => City[];

interface SearchEntry {
  city: City;
  /** Each spelling of each name, folded and without spaces. */
  nameKeys: string[];
  /** The words of the names and the location, each after a space. */
  wordText: string;
}

const MAX_RESULT_COUNT = 20;

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ø: 'oe', ü: 'ue' };

function spellWithDigraphs(name: string): string {
  return name.toLowerCase().replace(/[äöøü]/g, (letter) => DIGRAPHS[letter] ?? letter);
}

function splitIntoWords(text: string): string[] {
  return foldForSearch(text)
    .split(/[\s.,()/-]+/)
    .filter(Boolean);
}

function createSearchEntry(city: City, aliases: string[]): SearchEntry {
  const names = [city.name.tr, city.name.en, ...aliases];
  const spellings = new Set(names.flatMap((name) => [name.toLowerCase(), spellWithDigraphs(name)]));
  const locations = new Set([describeCityLocation(city, 'tr'), describeCityLocation(city, 'en')]);
  return {
    city,
    nameKeys: [...spellings].map((spelling) => splitIntoWords(spelling).join('')),
    wordText: ` ${splitIntoWords([...spellings, ...locations].join(' ')).join(' ')}`,
  };
}

/**
 * Ranks an exact name before a name's prefix, and that before a match of separate words, as in
 * "gölbaşı ankara". Within a rank, cities keep the order of `entries`.
 */
function rankEntries(entries: SearchEntry[], words: string[]): City[] {
  const queryKey = words.join('');
  const wordPrefixes = words.map((word) => ` ${word}`);
  const exactMatches: City[] = [];
  const prefixMatches: City[] = [];
  const wordMatches: City[] = [];
  for (const { city, nameKeys, wordText } of entries) {
    if (nameKeys.some((key) => key.startsWith(queryKey))) {
      (nameKeys.includes(queryKey) ? exactMatches : prefixMatches).push(city);
    } else if (wordPrefixes.every((prefix) => wordText.includes(prefix))) {
      wordMatches.push(city);
    }
  }
  return exactMatches.concat(prefixMatches, wordMatches).slice(0, MAX_RESULT_COUNT);
}

/** Prepares a search of `cities`, which are in order of priority. */
export function createCitySearch(cities: { city: City; aliases: string[] }[]): CitySearch {
  // Every match has a word with the query's first letter, so a search reads one group.
  const entriesByInitial = new Map<string, SearchEntry[]>();
  for (const { city, aliases } of cities) {
    const entry = createSearchEntry(city, aliases);
    const words = entry.wordText.trimStart().split(' ');
    for (const initial of new Set(words.map((word) => word.charAt(0)))) {
      const group = entriesByInitial.get(initial) ?? [];
      group.push(entry);
      entriesByInitial.set(initial, group);
    }
  }
  return (query) => {
    const words = splitIntoWords(query);
    return rankEntries(entriesByInitial.get(words.join('').charAt(0)) ?? [], words);
  };
}
