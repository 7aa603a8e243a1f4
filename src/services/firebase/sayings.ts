import { collection, orderBy, query, Timestamp, where } from 'firebase/firestore';
import { mergeSayings } from '../../features/sayings/dailySaying';
import { sayingSchema, type Saying } from '../../features/sayings/saying';
import type { DeviceStorage } from '../deviceStorage';
import { readSavedSayings, saveSayings, SAYINGS_MANIFEST_ENTRY } from '../sayingsCache';
import type { FirebaseClient } from './client';
import { fetchAllPages } from './reads';

function fetchSayingsChangedAfter(client: FirebaseClient, instant: number): Promise<Saying[]> {
  const changesQuery = query(
    collection(client.firestore, 'sayings'),
    where('updatedAt', '>', Timestamp.fromMillis(instant)),
    orderBy('updatedAt'),
  );
  return fetchAllPages(client, changesQuery, sayingSchema);
}

/** Replaces the device's sayings with the server's. */
export async function downloadSayings(
  client: FirebaseClient,
  storage: DeviceStorage,
): Promise<void> {
  const sayings = await fetchSayingsChangedAfter(client, 0);
  await saveSayings(storage, mergeSayings([], sayings), getSyncedUntil(sayings));
}

/** Reads only what changed since the last sync. Sayings are retired, never deleted, for this. */
export async function syncSayings(client: FirebaseClient, storage: DeviceStorage): Promise<void> {
  const manifest = storage.read(SAYINGS_MANIFEST_ENTRY);
  if (!manifest) {
    return downloadSayings(client, storage);
  }
  const changedSayings = await fetchSayingsChangedAfter(client, manifest.syncedUntil);
  if (changedSayings.length === 0) {
    return;
  }
  const savedSayings = readSavedSayings(storage);
  if (!savedSayings) {
    return downloadSayings(client, storage);
  }
  await saveSayings(
    storage,
    mergeSayings(savedSayings, changedSayings),
    getSyncedUntil(changedSayings),
  );
}

/** Every saying, last edited first. The device has the active ones, so it reads few documents. */
export async function fetchAllSayings(
  client: FirebaseClient,
  storage: DeviceStorage,
): Promise<Saying[]> {
  const retiredQuery = query(collection(client.firestore, 'sayings'), where('active', '==', false));
  const [retiredSayings] = await Promise.all([
    fetchAllPages(client, retiredQuery, sayingSchema),
    (readSavedSayings(storage) ? syncSayings : downloadSayings)(client, storage),
  ]);
  return [...retiredSayings, ...(readSavedSayings(storage) ?? [])].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
}

// Timestamps have microseconds; rounding down would read the newest sayings again at each sync.
function getSyncedUntil(sayingsByUpdateTime: Saying[]): number {
  return Math.ceil(sayingsByUpdateTime.at(-1)?.updatedAt ?? 0);
}
