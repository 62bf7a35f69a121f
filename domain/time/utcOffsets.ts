import {formatInTimeZone, getTimezoneOffset} from 'date-fns-tz';

import type {UtcOffset} from '../festival/schemas';
import {DAY_MS, MINUTE_MS} from './units';

const SCAN_STEP_MS = 7 * DAY_MS;
const SCAN_MARGIN_MS = 56 * SCAN_STEP_MS;

function getOffsetMinutes(timezone: string, timeMs: number): number {
  // getTimezoneOffset(timezone, timeMs) reads timeMs as wall-clock time, which is wrong near a transition.
  const offsetText = formatInTimeZone(timeMs, timezone, 'xxx');
  return getTimezoneOffset(offsetText) / MINUTE_MS;
}

/** Binary search for the first minute in (lowMs, highMs] whose offset differs from that of lowMs. */
function findTransitionTime(
  timezone: string,
  lowMs: number,
  highMs: number,
): number {
  const minuteCount = (highMs - lowMs) / MINUTE_MS;
  if (minuteCount <= 1) {
    return highMs;
  }
  const middleMs = lowMs + Math.floor(minuteCount / 2) * MINUTE_MS;
  return getOffsetMinutes(timezone, middleMs) ===
    getOffsetMinutes(timezone, lowMs)
    ? findTransitionTime(timezone, middleMs, highMs)
    : findTransitionTime(timezone, lowMs, middleMs);
}

/**
 * Lists the offsets of `timezone` for a year on either side of `startDate`. The publisher stores
 * them with the festival, because time-zone formatting through Intl is slow on Hermes.
 */
export function listUtcOffsets(
  timezone: string,
  startDate: string,
): UtcOffset[] {
  const firstMs = Date.parse(startDate) - SCAN_MARGIN_MS;
  const lastMs = Date.parse(startDate) + SCAN_MARGIN_MS;
  const offsets = [
    {from: firstMs, offsetMinutes: getOffsetMinutes(timezone, firstMs)},
  ];
  for (let timeMs = firstMs; timeMs <= lastMs; timeMs += SCAN_STEP_MS) {
    const offsetMinutes = getOffsetMinutes(timezone, timeMs);
    if (offsetMinutes !== offsets.at(-1)?.offsetMinutes) {
      const from = findTransitionTime(timezone, timeMs - SCAN_STEP_MS, timeMs);
      offsets.push({from, offsetMinutes});
    }
  }
  return offsets;
}
