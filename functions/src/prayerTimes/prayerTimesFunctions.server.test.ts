import { createGuestClient } from '../../../dev/nodeClients';
import {
  findNearestCityContract,
  getCityContract,
  getPrayerMonthContract,
  searchCitiesContract,
} from '../../../src/features/prayerTimes/prayerTimesContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

const callAsGuest = (contract, input) => callFunction(createGuestClient(), contract, input);

it("gives a guest a city's month", async () => {
  const days = await callAsGuest(getPrayerMonthContract, { cityId: 'tr-34', month: '2026-03' });

  expect(days).toHaveLength(31);
  expect(days[9]).toMatchObject({
    date: '2026-03-10',
    times: { evening: '19:11' },
    instants: { evening: Date.parse('2026-03-10T19:11+03:00') },
    utcOffsetMinutes: 180,
    hijriDate: '1447-09-20',
  });
});

it('searches cities for a guest', async () => {
  const cities = await callAsGuest(searchCitiesContract, { query: 'koln' });

  expect(cities[0]).toMatchObject({ name: { en: 'Cologne' }, timezone: 'Europe/Berlin' });
});

it("finds a guest's nearest city", async () => {
  const city = await callAsGuest(findNearestCityContract, { latitude: 38.5, longitude: 43.39 });

  expect(city.name.tr).toBe('Van');
});

it('reports a city that is not in the index', async () => {
  const call = callAsGuest(getCityContract, { cityId: 'tr-99' });

  await expect(call).rejects.toMatchObject({ code: 'notFound' });
});

it.each([
  ['month', getPrayerMonthContract, { cityId: 'tr-34', month: '2027-13' }],
  ['cityId', getPrayerMonthContract, { cityId: 'İstanbul', month: '2027-01' }],
  ['query', searchCitiesContract, { query: 'a'.repeat(101) }],
  ['latitude', findNearestCityContract, { latitude: 91, longitude: 0 }],
])('names a bad %s in its error', async (field, contract, input) => {
  await expect(callAsGuest(contract, input)).rejects.toMatchObject({
    code: 'invalidInput',
    message: expect.stringContaining(field),
  });
});
