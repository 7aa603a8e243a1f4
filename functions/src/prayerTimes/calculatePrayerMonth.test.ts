import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../../src/features/common/dates';
import { PRAYER_NAMES } from '../../../src/features/prayerTimes/prayerDay';
import { calculatePrayerMonth } from './calculatePrayerMonth';
import { CITY_IDS, getCity, searchCities } from './cityIndex';

function calculateDay(cityName, date) {
  const [city] = searchCities(cityName);
  return calculatePrayerMonth(city, date.slice(0, 7)).find((day) => day.date === date);
}

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function expectOrderedTimes(day) {
  const instants = PRAYER_NAMES.map((name) => day.instants[name]);
  expect(instants.every(Number.isFinite)).toBe(true);
  expect(instants).toEqual([...instants].sort((first, second) => first - second));
}

it.each([
  ['İstanbul', '2026-03-10', '05:53 07:18 13:19 16:34 19:11 20:30'],
  ['Mekke', '2026-06-21', '04:14 05:32 12:27 15:46 19:13 20:26'],
  ['Berlin', '2026-06-21', '03:10 04:36 13:13 17:37 21:40 22:57'],
  ['München', '2026-06-21', '03:27 05:06 13:20 17:35 21:24 22:53'],
  ['Helsinki', '2026-06-10', '02:58 03:57 13:25 18:04 22:49 23:42'],
  ['Tromsø', '2026-12-21', '06:28 09:17 11:47 11:47 14:17 16:31'],
])("is within a minute of Diyanet's times for %s on %s", (cityName, date, publishedTimes) => {
  const { times } = calculateDay(cityName, date);

  const differences = publishedTimes
    .split(' ')
    .map((time, index) => Math.abs(toMinutes(time) - toMinutes(times[PRAYER_NAMES[index]])));
  expect(Math.max(...differences)).toBeLessThanOrEqual(1);
});

it('gives six finite, non-decreasing times for any indexed city and date', () => {
  const month = fc
    .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 7));

  fc.assert(
    fc.property(fc.nat(CITY_IDS.length - 1), month, (cityIndex, sampledMonth) => {
      calculatePrayerMonth(getCity(CITY_IDS[cityIndex]), sampledMonth).forEach(expectOrderedTimes);
    }),
    { seed: 1448, numRuns: 300 },
  );
});

it.each(['2027-06', '2027-12'])('keeps the times in order north of 64° in %s', (month) => {
  const northernCities = CITY_IDS.map(getCity).filter((city) => city.latitude > 64);

  const days = northernCities.flatMap((city) => calculatePrayerMonth(city, month));

  expect(days).not.toHaveLength(0);
  days.forEach(expectOrderedTimes);
});

it('gives 2028-02-29 six times', () => {
  const { times } = calculateDay('İstanbul', '2028-02-29');

  expect(Object.values(times)).toEqual(Array(6).fill(expect.stringMatching(/^\d\d:\d\d$/)));
});

it('puts a night that falls after midnight on the next date', () => {
  const day = calculateDay('Reykjavik', '2026-06-21');

  expect(day.instants.night).toBe(Date.parse(`2026-06-22T${day.times.night}Z`));
});

it("keeps Apia's noon on its own date, across the date line", () => {
  const day = calculateDay('Apia', '2027-01-10');

  expect(day.instants.noon - day.startsAt).toBe(toMinutes(day.times.noon) * MINUTE_MS);
});

it.each([
  ['2027-03-28', 23, 120],
  ['2027-10-31', 25, 60],
])('makes %s in Köln %i hours long, with the new offset', (date, hourCount, utcOffsetMinutes) => {
  const day = calculateDay('Köln', date);

  expect((day.endsAt - day.startsAt) / HOUR_MS).toBe(hourCount);
  expect(day.utcOffsetMinutes).toBe(utcOffsetMinutes);
});

it('gives a day its Hijri date', () => {
  expect(calculateDay('İstanbul', '2027-02-08').hijriDate).toBe('1448-09-01');
});

it('gives times without a Hijri date past the end of the table', () => {
  const day = calculateDay('İstanbul', '2090-01-10');

  expect(day).toMatchObject({ hijriDate: null, times: { noon: expect.stringMatching(/^13:1/) } });
});
