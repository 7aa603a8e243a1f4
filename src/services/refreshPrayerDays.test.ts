import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSavedDays } from '../../dev/testing/prayerTimes';
import { DAY_MS } from '../features/common/dates';
import { DeviceStorage } from './deviceStorage';
import { callFunction } from './firebase/callFunction';
import { getPrayerDaysEntry, readSavedPrayerDays } from './prayerDayStorage';
import { refreshPrayerDays } from './refreshPrayerDays';

jest.mock('./firebase/callFunction', () => ({ callFunction: jest.fn() }));

const CITY_ID = 'tr-34';
const JANUARY_MONTHS = ['2026-12', '2027-01', '2027-02', '2027-03'];

let storage;

const saveMonths = (months, fetchedAt) =>
  storage.write(getPrayerDaysEntry(CITY_ID), createSavedDays(CITY_ID, months, fetchedAt));
const refreshDays = (today) => refreshPrayerDays({ storage }, CITY_ID, today);
const listFetchedMonths = () => callFunction.mock.calls.map(([, , input]) => input.month);
const listSavedDates = () => readSavedPrayerDays(storage, CITY_ID).map((day) => day.date);

beforeEach(() => {
  storage = new DeviceStorage(createMemoryStorage());
  callFunction
    .mockReset()
    .mockImplementation(async (_client, _contract, { month }) => createSavedDays(CITY_ID, [month]));
});

it('saves two whole months ahead', async () => {
  await refreshDays('2027-01-31');

  expect(listSavedDates().at(-1)).toBe('2027-03-31');
});

it('fetches the current month first', async () => {
  await refreshDays('2027-01-10');

  expect(listFetchedMonths()).toEqual(['2027-01', '2026-12', '2027-02', '2027-03']);
});

it('fetches only the months that are missing', async () => {
  await saveMonths(JANUARY_MONTHS);

  await refreshDays('2027-02-01');

  expect(listFetchedMonths()).toEqual(['2027-04']);
});

it('fetches a month again after 30 days', async () => {
  await saveMonths(JANUARY_MONTHS, Date.now() - 30 * DAY_MS);

  await refreshDays('2027-01-10');

  expect(listFetchedMonths()).toHaveLength(4);
});

it('drops the months that have passed', async () => {
  await saveMonths(JANUARY_MONTHS);

  await refreshDays('2027-02-01');

  expect(listSavedDates()[0]).toBe('2027-01-01');
});

it('keeps the saved days when a fetch fails', async () => {
  await saveMonths(['2027-01'], 0);
  callFunction.mockRejectedValue(new Error('unreachable'));

  await expect(refreshDays('2027-01-10')).rejects.toThrow('unreachable');

  expect(listSavedDates()).toHaveLength(31);
});
