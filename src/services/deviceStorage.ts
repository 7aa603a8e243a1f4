import { z } from 'zod';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** One stored value. Changing its shape takes a new `version` and a tested migration. */
export interface StorageEntry<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

/** The key of an entry that belongs to a user and is removed at sign-out. */
export function getUserKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

/** The entry in which a live query saves its last result, with the time of that result. */
export function addUpdateTime<Data>(
  entry: StorageEntry<Data>,
): StorageEntry<{ data: Data; updatedAt: number }> {
  return { ...entry, schema: z.object({ data: entry.schema, updatedAt: z.number() }) };
}

/** For a write that nothing awaits. If the disk refuses it, the value stays in memory. */
export function logStorageError(error: unknown): void {
  console.warn('writing to device storage failed', error);
}

/** One unreadable row, such as one over Android's size limit, fails a whole `getMany`. */
async function readAllItems(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const keys = await storage.getAllKeys();
  try {
    return await storage.getMany(keys);
  } catch {
    const items = await Promise.all(keys.map((key) => storage.getMany([key]).catch(() => ({}))));
    return Object.fromEntries(items.flatMap((item) => Object.entries<string | null>(item)));
  }
}

function parseStoredValue<Value>(entry: StorageEntry<Value>, json: string): Value | undefined {
  try {
    const { version, value } = JSON.parse(json) as { version: number; value: unknown };
    return version === entry.version ? entry.schema.parse(value) : undefined;
  } catch {
    // A damaged entry reads as missing, so that it resets alone.
    return undefined;
  }
}

/**
 * Versioned, validated values on the device. `load` copies them into memory once, so reads are
 * synchronous and a screen's first frame has its content. An entry is parsed on first read.
 */
export class DeviceStorage {
  private readonly jsonByKey = new Map<string, string>();
  private readonly valueByKey = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const storedItems = await readAllItems(this.storage);
    for (const [key, json] of Object.entries(storedItems)) {
      if (json !== null) {
        this.jsonByKey.set(key, json);
      }
    }
  }

  read<Value>(entry: StorageEntry<Value>): Value | undefined {
    const json = this.jsonByKey.get(entry.key);
    if (json !== undefined && !this.valueByKey.has(entry.key)) {
      this.valueByKey.set(entry.key, parseStoredValue(entry, json));
    }
    return this.valueByKey.get(entry.key) as Value | undefined;
  }

  /** The value is readable at once; the promise settles when it is on disk. */
  async write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
    const json = JSON.stringify({ version: entry.version, value });
    this.jsonByKey.set(entry.key, json);
    this.valueByKey.set(entry.key, value);
    this.notifyListeners();
    await this.storage.setItem(entry.key, json);
  }

  listKeys(prefix: string): string[] {
    return [...this.jsonByKey.keys()].filter((key) => key.startsWith(prefix));
  }

  async remove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.jsonByKey.delete(key);
      this.valueByKey.delete(key);
    }
    this.notifyListeners();
    await this.storage.removeMany(keys);
  }

  removeUserEntries(userId: string): Promise<void> {
    return this.remove(this.listKeys(getUserKey(userId, '')));
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
