import type {KeyValueStorage} from '../../src/services/deviceServices';

export function createFakeStorage(
  initialItems: Record<string, string> = {},
): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItems: async keys => keys.forEach(key => items.delete(key)),
    listKeys: async () => [...items.keys()],
  };
}
