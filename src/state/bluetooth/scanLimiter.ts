import {SECOND_MS} from '../../../domain/time/units';
import type {Unsubscribe} from '../../services/subscription';

/** Android ignores a sixth scan start within 30 s, and reports no error. */
const MAX_START_COUNT = 5;
const START_WINDOW_MS = 31 * SECOND_MS;

/** Returns a function that calls `startScan` as soon as the system allows another scan. */
export function createScanLimiter(): (
  startScan: () => Unsubscribe,
) => Unsubscribe {
  let startTimes: number[] = [];

  function getDelayMs(): number {
    const oldestStartMs = startTimes[MAX_START_COUNT - 1] ?? -Infinity;
    // The difference is negative after the phone's clock was set back.
    const elapsedMs = Math.max(0, Date.now() - oldestStartMs);
    return Math.max(0, START_WINDOW_MS - elapsedMs);
  }

  return startScan => {
    let stopScan: Unsubscribe | undefined;
    const timer = setTimeout(() => {
      startTimes = [Date.now(), ...startTimes].slice(0, MAX_START_COUNT);
      stopScan = startScan();
    }, getDelayMs());
    return () => {
      clearTimeout(timer);
      stopScan?.();
    };
  };
}
