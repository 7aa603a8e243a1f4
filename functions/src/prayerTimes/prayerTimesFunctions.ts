import {
  findNearestCityContract,
  getCityContract,
  getPrayerMonthContract,
  searchCitiesContract,
} from '../../../src/features/prayerTimes/prayerTimesContracts';
import { createCallable } from '../common/createCallable';
import { calculatePrayerMonth } from './calculatePrayerMonth';

// Every function starts from one bundle, so the index is evaluated only when a call needs it.
const loadCityIndex = (): Promise<typeof import('./cityIndex')> => import('./cityIndex');

export function createPrayerTimesFunctions(): object {
  return {
    getPrayerMonth: createCallable(getPrayerMonthContract, async ({ cityId, month }) =>
      calculatePrayerMonth((await loadCityIndex()).getCity(cityId), month),
    ),
    getCity: createCallable(getCityContract, async ({ cityId }) =>
      (await loadCityIndex()).getCity(cityId),
    ),
    searchCities: createCallable(
      searchCitiesContract,
      async ({ query }) => (await loadCityIndex()).searchCities(query),
      // The search index takes the process to about 155 MB, near the default of 256 MiB.
      { memory: '512MiB' },
    ),
    findNearestCity: createCallable(findNearestCityContract, async (coordinates) =>
      (await loadCityIndex()).findNearestCity(coordinates),
    ),
  };
}
