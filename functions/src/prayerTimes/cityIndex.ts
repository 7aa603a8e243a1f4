import { AppError } from '../../../src/features/common/appError';
import type { City, Coordinates } from '../../../src/features/prayerTimes/city';
import { createCitySearch, type CitySearch } from '../../../src/features/prayerTimes/citySearch';
import encodedRows from './cities.json';
import { decodeCityRow, type CityRow } from './cityRow';
import { findNearest } from './sphericalGeometry';

// A city farther east or west than this differs by more than ten minutes.
const MAX_NEAREST_DISTANCE_KM = 300;

const turkishCountryNames = new Intl.DisplayNames('tr', { type: 'region' });
const englishCountryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Provinces first, then by population. */
const rows = encodedRows.map(decodeCityRow);
const rowsById = new Map(rows.map((row) => [row.id, row]));

export const CITY_IDS = [...rowsById.keys()];

let citySearch: CitySearch | undefined;

function toCity({ turkishName, englishName, aliases, ...row }: CityRow): City {
  const { countryCode } = row;
  return {
    ...row,
    name: { tr: turkishName, en: englishName },
    countryName: {
      tr: turkishCountryNames.of(countryCode) ?? countryCode,
      en: englishCountryNames.of(countryCode) ?? countryCode,
    },
  };
}

export function getCity(cityId: string): City {
  const row = rowsById.get(cityId);
  if (!row) {
    throw new AppError('notFound', `cityId ${cityId} is not in the city index`);
  }
  return toCity(row);
}

export function searchCities(query: string): City[] {
  // Folding every name is the slow part of loading, and only a search needs it.
  citySearch ??= createCitySearch(rows.map((row) => ({ city: toCity(row), aliases: row.aliases })));
  return citySearch(query);
}

/** A district that shares its province's coordinates yields to the province. */
export function findNearestCity(coordinates: Coordinates): City {
  const row = findNearest(rows, coordinates, MAX_NEAREST_DISTANCE_KM);
  if (!row) {
    // The coordinates stay out of the message, which can be logged.
    throw new AppError('noNearbyCity', `no city is within ${MAX_NEAREST_DISTANCE_KM} km`);
  }
  return toCity(row);
}
