import { parseArgs } from 'node:util';
import { calculatePrayerMonth } from '../functions/src/prayerTimes/calculatePrayerMonth';
import { searchCities } from '../functions/src/prayerTimes/cityIndex';
import { describeCityLocation } from '../src/features/prayerTimes/city';
import { PRAYER_NAMES } from '../src/features/prayerTimes/prayerDay';
import { runScript, ScriptError } from './tooling/processes';

const USAGE = 'Usage: npm run --silent times:print -- --city "Köln" --year 2027';

async function printTimes(): Promise<void> {
  const { city: query, year } = parseArgs({
    options: { city: { type: 'string' }, year: { type: 'string' } },
  }).values;
  if (!query || !year) {
    throw new ScriptError(`--city and --year are required. ${USAGE}`);
  }
  if (!/^20\d\d$/.test(year)) {
    throw new ScriptError(`--year must be from 2000 to 2099, received "${year}"`);
  }
  const [city] = searchCities(query);
  if (!city) {
    throw new ScriptError(`--city matches no city, received "${query}"`);
  }

  const rows = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'))
    .flatMap((month) => calculatePrayerMonth(city, `${year}-${month}`))
    .map((day) => [day.date, ...PRAYER_NAMES.map((name) => day.times[name]), day.hijriDate ?? '']);
  // The matched city goes to stderr, so that stdout is plain CSV.
  console.error(`${city.name.en}, ${describeCityLocation(city, 'en')} (${city.id})`);
  console.log([['date', ...PRAYER_NAMES, 'hijri'], ...rows].map((row) => row.join(',')).join('\n'));
}

void runScript(printTimes);
