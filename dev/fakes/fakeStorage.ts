import type {KeyValueStorage} from '../../src/services/deviceServices';

interface FakeStorage extends KeyValueStorage {
  /** Lets the values grow by `freeLength` characters in total. Removing a value frees its length. */
  setFreeLength(freeLength: number): void;
}

export function createFakeStorage(
  initialItems: Record<string, string> = {},
): FakeStorage {
  const items = new Map(Object.entries(initialItems));
  let freeLength = Infinity;

  function getStoredLength(key: string): number {
    return items.get(key)?.length ?? 0;
  }

  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      const addedLength = value.length - getStoredLength(key);
      if (addedLength > freeLength) {
        throw new Error(`storage is full: cannot write key ${key}`);
      }
      freeLength -= addedLength;
      items.set(key, value);
    },
    removeItems: async keys => {
      for (const key of keys) {
        freeLength += getStoredLength(key);
        items.delete(key);
      }
    },
    listKeys: async () => [...items.keys()],
    setFreeLength: length => {
      freeLength = length;
    },
  };
}
