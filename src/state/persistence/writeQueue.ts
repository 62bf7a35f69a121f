import {SECOND_MS} from '../../../domain/time/units';
import type {KeyValueStorage} from '../../services/deviceServices';
import {reserveSpace, writeWithReservedSpace} from './reservedSpace';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

export interface WriteQueue {
  /** Replaces any pending write of `key`, and skips a value equal to the previous one. */
  enqueueWrite(key: string, value: string): void;
  /** Runs between writes, so that it cannot take the space that a write has just released. */
  enqueueSpaceReservation(): void;
  flushWrites(): Promise<void>;
  stopWrites(): void;
}

/** Writes in order and retries failed writes. `onFailure` runs once per run of failures. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailure: (error: unknown) => void,
): WriteQueue {
  const latestValues = new Map<string, string>();
  const writtenValues = new Map<string, string>();
  let lastFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isFailing = false;
  let isStopped = false;

  async function writePendingValues(): Promise<void> {
    clearTimeout(retryTimer);
    const errors: unknown[] = [];
    for (const [key, value] of latestValues) {
      if (isStopped || writtenValues.get(key) === value) {
        continue;
      }
      try {
        await writeWithReservedSpace(storage, key, value);
        writtenValues.set(key, value);
      } catch (error) {
        errors.push(error);
      }
    }
    const wasFailing = isFailing;
    isFailing = errors.length > 0;
    if (isFailing && !isStopped) {
      retryTimer = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
    }
    if (isFailing && !wasFailing) {
      onFailure(errors[0]);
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
