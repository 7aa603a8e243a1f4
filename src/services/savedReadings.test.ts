import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildReading, buildSection } from '../../dev/testing/readingBuilders';
import { summarizeSections } from '../features/readings/groupReading';
import { addUpdateTime, DeviceStorage } from './deviceStorage';
import {
  getReadingListEntry,
  getSectionsEntry,
  MAX_SAVED_READING_COUNT,
  readSavedActiveReadings,
  recordOpenedReading,
} from './savedReadings';

let storage: DeviceStorage;

beforeEach(() => {
  storage = new DeviceStorage(createMemoryStorage());
});

it('evicts the grid of the reading that was opened least recently', async () => {
  for (let index = 0; index < MAX_SAVED_READING_COUNT; index++) {
    await storage.write(getSectionsEntry('user', `reading-${index}`), []);
    await recordOpenedReading(storage, 'user', `reading-${index}`);
  }
  await recordOpenedReading(storage, 'user', 'reading-0');

  await recordOpenedReading(storage, 'user', 'another-reading');

  expect(storage.read(getSectionsEntry('user', 'reading-0'))).toEqual([]);
  expect(storage.read(getSectionsEntry('user', 'reading-1'))).toBeUndefined();
});

it("reads the saved active readings with the user's held sections", async () => {
  const reading = buildReading(summarizeSections([buildSection(7, { takenBy: 'user' })], null));
  await storage.write(addUpdateTime(getReadingListEntry('user', 'active')), {
    data: [reading],
    updatedAt: 0,
  });

  const activeReadings = readSavedActiveReadings(storage, 'user');

  expect(activeReadings).toMatchObject([{ id: reading.id, heldSectionNumbers: [7] }]);
});
