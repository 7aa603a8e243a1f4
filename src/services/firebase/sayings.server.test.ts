import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createGuestClient } from '../../../dev/nodeClients';
import { buildSaying, buildSayings } from '../../../dev/testing/buildSaying';
import { resetData } from '../../../dev/testing/resetData';
import { storeSayings } from '../../../dev/testing/storeSayings';
import { DeviceStorage } from '../deviceStorage';
import { readSavedSayings } from '../sayingsCache';
import { fetchAllSayings, syncSayings } from './sayings';

beforeEach(resetData);

async function createSyncedDevice(sayingCount) {
  await storeSayings(buildSayings(sayingCount));
  const device = { client: createGuestClient(), storage: new DeviceStorage(createMemoryStorage()) };
  await syncSayings(device.client, device.storage);
  return device;
}

it('downloads more than a page of sayings that share an update time', async () => {
  const { storage } = await createSyncedDevice(620);

  expect(readSavedSayings(storage)).toHaveLength(620);
});

it('receives nothing when no saying has changed', async () => {
  const { client, storage } = await createSyncedDevice(3);
  const write = jest.spyOn(storage, 'write');

  await syncSayings(client, storage);

  expect(write).not.toHaveBeenCalled();
});

it('removes a saying that was retired since the last sync', async () => {
  const { client, storage } = await createSyncedDevice(2);
  await storeSayings([buildSaying(0, { active: false })]);

  await syncSayings(client, storage);

  expect(readSavedSayings(storage).map(({ id }) => id)).toEqual([buildSaying(1).id]);
});

it('lists retired and active sayings together, last edited first', async () => {
  const { client, storage } = await createSyncedDevice(2);
  await storeSayings([buildSaying(1, { active: false })]);
  await storeSayings([buildSaying(2)]);

  const sayings = await fetchAllSayings(client, storage);

  expect(sayings.map(({ id }) => id)).toEqual([2, 1, 0].map((index) => buildSaying(index).id));
});
