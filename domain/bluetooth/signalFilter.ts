import {SECOND_MS} from '../time/units';
import {appendToWindow, type Reading} from './readings';

const MAXIMUM_WINDOW_MS = SECOND_MS;
const AVERAGE_TIME_CONSTANT_MS = SECOND_MS;

/** `rssiDbm` is the filter's output at the time of the latest reading. */
export interface FilteredSignal extends Reading {
  recentReadings: Reading[];
}

/**
 * A moving maximum, since fading and bodies mostly weaken a signal, followed by an exponential
 * moving average. The average is weighted by time, because phones report at different rates.
 */
export function filterSignal(
  previous: FilteredSignal | null,
  reading: Reading,
): FilteredSignal {
  if (!previous) {
    return {...reading, recentReadings: [reading]};
  }
  const recentReadings = appendToWindow(
    previous.recentReadings,
    reading,
    MAXIMUM_WINDOW_MS,
  );
  const maxDbm = Math.max(...recentReadings.map(({rssiDbm}) => rssiDbm));
  // A clock correction can make the difference negative.
  const elapsedMs = Math.max(0, reading.at - previous.at);
  const weight = 1 - Math.exp(-elapsedMs / AVERAGE_TIME_CONSTANT_MS);
  return {
    at: reading.at,
    rssiDbm: previous.rssiDbm + weight * (maxDbm - previous.rssiDbm),
    recentReadings,
  };
}
