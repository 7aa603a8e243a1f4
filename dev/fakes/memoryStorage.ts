import type { KeyValueStorage } from '../../src/services/deviceStorage';

export function createMemoryStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getAllKeys: async () => [...items.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
