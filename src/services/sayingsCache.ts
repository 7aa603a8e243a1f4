import { z } from 'zod';
import {
  createSayingSchedule,
  pickDailySayingIndex,
  sayingScheduleSchema,
} from '../features/sayings/dailySaying';
import { sayingSchema, type Saying } from '../features/sayings/saying';
import type { DeviceStorage, StorageEntry } from './deviceStorage';

// The sayings are stored in chunks, so that Home parses one chunk however many there are, and no
// entry nears Android's 2 MB row limit.
const CHUNK_SIZE = 100;

const manifestSchema = sayingScheduleSchema.extend({
  /** The newest `updatedAt` that the device has received. */
  syncedUntil: z.number(),
});

const chunkSchema = z.object({ syncedUntil: z.number(), sayings: z.array(sayingSchema) });

export type SayingsManifest = z.infer<typeof manifestSchema>;

export const SAYINGS_MANIFEST_ENTRY: StorageEntry<SayingsManifest> = {
  key: 'sayings/manifest',
  version: 1,
  schema: manifestSchema,
};

function getChunkEntry(chunkIndex: number): StorageEntry<z.infer<typeof chunkSchema>> {
  return { key: `sayings/chunks/${chunkIndex}`, version: 1, schema: chunkSchema };
}

function listChunkIndexes(sayingCount: number): number[] {
  return Array.from({ length: Math.ceil(sayingCount / CHUNK_SIZE) }, (_, index) => index);
}

/** Undefined if the chunk is damaged, or belongs to a save that was interrupted. */
function readChunk(
  storage: DeviceStorage,
  manifest: SayingsManifest,
  chunkIndex: number,
): Saying[] | undefined {
  const chunk = storage.read(getChunkEntry(chunkIndex));
  return chunk?.syncedUntil === manifest.syncedUntil ? chunk.sayings : undefined;
}

/** Every active saying, or undefined unless the device has all of them. */
export function readSavedSayings(storage: DeviceStorage): Saying[] | undefined {
  const manifest = storage.read(SAYINGS_MANIFEST_ENTRY);
  if (!manifest) {
    return undefined;
  }
  const sayings = listChunkIndexes(manifest.sayingCount).flatMap(
    (chunkIndex) => readChunk(storage, manifest, chunkIndex) ?? [],
  );
  return sayings.length === manifest.sayingCount ? sayings : undefined;
}

/** Null if the foundation has no sayings; undefined if the device does not have that day's. */
export function readDailySaying(storage: DeviceStorage, date: string): Saying | null | undefined {
  const manifest = storage.read(SAYINGS_MANIFEST_ENTRY);
  if (!manifest) {
    return undefined;
  }
  const index = pickDailySayingIndex(manifest, date);
  if (index === null) {
    return null;
  }
  return readChunk(storage, manifest, Math.floor(index / CHUNK_SIZE))?.[index % CHUNK_SIZE];
}

export async function saveSayings(
  storage: DeviceStorage,
  sayings: Saying[],
  syncedUntil: number,
): Promise<void> {
  const chunkWrites = listChunkIndexes(sayings.length).map((chunkIndex) =>
    storage.write(getChunkEntry(chunkIndex), {
      syncedUntil,
      sayings: sayings.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE),
    }),
  );
  const manifest = { ...createSayingSchedule(sayings), syncedUntil };
  await Promise.all([...chunkWrites, storage.write(SAYINGS_MANIFEST_ENTRY, manifest)]);
}
