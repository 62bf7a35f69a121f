import type {KeyValueStorage} from '../../services/deviceServices';

const RESERVED_SPACE_KEY = 'reservedSpace';
const RESERVED_BYTE_COUNT = 512 * 1024;

/** Stores a filler value, which `writeWithReservedSpace` removes when storage is full. */
export async function reserveSpace(storage: KeyValueStorage): Promise<void> {
  try {
    if (!(await storage.listKeys()).includes(RESERVED_SPACE_KEY)) {
      await storage.setItem(
        RESERVED_SPACE_KEY,
        '0'.repeat(RESERVED_BYTE_COUNT),
      );
    }
  } catch {
    // Expected while storage is full. The next call tries again.
  }
}

/** Rejects only when the write also fails after the reserved space has been released. */
export async function writeWithReservedSpace(
  storage: KeyValueStorage,
  key: string,
  value: string,
): Promise<void> {
  try {
    await storage.setItem(key, value);
  } catch {
    await storage.removeItems([RESERVED_SPACE_KEY]);
    await storage.setItem(key, value);
  }
}
