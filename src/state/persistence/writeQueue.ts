import {SECOND_MS} from '../../../domain/time/units';
import type {KeyValueStorage} from '../../services/deviceServices';
import {reserveSpace, writeWithReservedSpace} from './reservedSpace';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

interface WriteFailure {
  key: string;
  error: unknown;
  /** No other failed write awaits a retry. */
  isFirstFailure: boolean;
}

export interface WriteQueue {
  /** Replaces any pending write of `key`, and skips a value equal to the previous one. */
  enqueueWrite(key: string, value: string): void;
  /** Runs between writes, so that it cannot take the space that a write has just released. */
  enqueueSpaceReservation(): void;
  flushWrites(): Promise<void>;
  stopWrites(): void;
}

/** Writes in order and retries failed writes. `onFailure` runs once per failed value. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailure: (failure: WriteFailure) => void,
): WriteQueue {
  const latestValues = new Map<string, string>();
  const writtenValues = new Map<string, string>();
  const failedValues = new Map<string, string>();
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function writeValue(key: string, value: string): Promise<void> {
    try {
      await writeWithReservedSpace(storage, key, value);
      writtenValues.set(key, value);
      failedValues.delete(key);
    } catch (error) {
      if (failedValues.get(key) !== value) {
        onFailure({key, error, isFirstFailure: failedValues.size === 0});
        failedValues.set(key, value);
      }
    }
  }

  async function writePendingValues(): Promise<void> {
    clearTimeout(retryTimer);
    for (const [key, value] of latestValues) {
      if (writtenValues.get(key) === value) {
        failedValues.delete(key);
      } else if (!isStopped) {
        await writeValue(key, value);
      }
    }
    if (failedValues.size > 0 && !isStopped) {
      retryTimer = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
    }
  }

  function flushWrites(): Promise<void> {
    lastFlush = lastFlush.then(writePendingValues);
    return lastFlush;
  }

  return {
    flushWrites,
    enqueueWrite: (key, value) => {
      latestValues.set(key, value);
      flushWrites();
    },
    enqueueSpaceReservation: () => {
      lastFlush = lastFlush.then(() => reserveSpace(storage));
    },
    stopWrites: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
