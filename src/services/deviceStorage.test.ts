import { z } from 'zod';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { DeviceStorage, getUserKey } from './deviceStorage';

const createEntry = (key) => ({ key, version: 1, schema: z.number() });

async function loadStorage(keyValueStorage) {
  const storage = new DeviceStorage(keyValueStorage);
  await storage.load();
  return storage;
}

it('reads a written value after a restart', async () => {
  const keyValueStorage = createMemoryStorage();
  await (await loadStorage(keyValueStorage)).write(createEntry('count'), 3);

  const restartedStorage = await loadStorage(keyValueStorage);

  expect(restartedStorage.read(createEntry('count'))).toBe(3);
});

it.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong type', '{"version":1,"value":"three"}'],
  ['an unknown version', '{"version":2,"value":3}'],
])('resets only the entry that holds %s', async (_damage, json) => {
  const storage = await loadStorage(
    createMemoryStorage({ damaged: json, intact: '{"version":1,"value":3}' }),
  );

  const values = ['damaged', 'intact'].map((key) => storage.read(createEntry(key)));

  expect(values).toEqual([undefined, 3]);
});

it('resets only the entry that the storage cannot read', async () => {
  const memoryStorage = createMemoryStorage({ damaged: '', intact: '{"version":1,"value":3}' });
  const getMany = (keys) =>
    keys.includes('damaged')
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : memoryStorage.getMany(keys);

  const storage = await loadStorage({ ...memoryStorage, getMany });

  expect(storage.read(createEntry('intact'))).toBe(3);
});

it("removes one user's entries and keeps the rest", async () => {
  const storage = await loadStorage(createMemoryStorage());
  for (const key of [getUserKey('ab', 'count'), getUserKey('abc', 'count'), 'count']) {
    await storage.write(createEntry(key), 1);
  }

  await storage.removeUserEntries('ab');

  expect(storage.listKeys('')).toEqual([getUserKey('abc', 'count'), 'count']);
});
