import { writeFileSync } from 'node:fs';
import { encodeCityRow } from '../../functions/src/prayerTimes/cityRow';
import { readForeignCities } from './foreignCities';
import { readTurkishCities } from './turkishCities';

const INDEX_PATH = 'functions/src/prayerTimes/cities.json';
const PROVINCES_PATH = 'src/assets/provinces.json';

/** Writes one item a line, so that a change of data gives a readable diff. */
function writeJsonArray(path: string, items: unknown[]): void {
  writeFileSync(path, `[\n${items.map((item) => `  ${JSON.stringify(item)}`).join(',\n')}\n]\n`);
  console.log(`Wrote ${items.length} cities to ${path}`);
}

const { provinces, districts } = readTurkishCities();
const cities = [...provinces, ...districts, ...readForeignCities()].sort(
  (first, second) => second.population - first.population,
);

writeJsonArray(INDEX_PATH, cities.map(encodeCityRow));
writeJsonArray(
  PROVINCES_PATH,
  provinces.map(({ id, turkishName: name, aliases, latitude, longitude }) => ({
    id,
    name,
    aliases,
    latitude,
    longitude,
  })),
);
