import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildSaying, buildSayings } from '../../dev/testing/buildSaying';
import { DeviceStorage } from './deviceStorage';
import { readDailySaying, readSavedSayings, saveSayings } from './sayingsCache';

async function createStorageWith(sayings) {
  const storage = new DeviceStorage(createMemoryStorage());
  await saveSayings(storage, sayings, 1);
  return storage;
}

it('reads back sayings that span several chunks', async () => {
  const storage = await createStorageWith(buildSayings(250));

  expect(readSavedSayings(storage)).toEqual(buildSayings(250));
});

it("finds the day's saying in a later chunk", async () => {
  const datedSaying = buildSaying(250, { publishOn: '2027-01-10' });
  const storage = await createStorageWith([...buildSayings(250), datedSaying]);

  expect(readDailySaying(storage, '2027-01-10')).toEqual(datedSaying);
});

it('reports the sayings as missing when a chunk is lost', async () => {
  const storage = await createStorageWith(buildSayings(250));

  await storage.remove(['sayings/chunks/1']);

  expect(readSavedSayings(storage)).toBeUndefined();
});
