import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time/units';
import {InvalidRowError} from '../errors';

const HALF_DAY_MS = DAY_MS / 2;
/** Night programmes write 01:30 on the next date as 25:30. */
const MAX_EXTENDED_HOUR = 29;
const CLOCK_PATTERN =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|(h|hrs))?$/;

interface ParsedClockText {
  timeOfDayMs: number;
  hasMeridiem: boolean;
  /** True for an hour from 1 to 12 without am or pm. */
  acceptsMeridiem: boolean;
  isBareHour: boolean;
}

function parseClockText(text: string): ParsedClockText | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/^(12 ?)?(noon|midday)$/, '12pm')
    .replace(/^(12 ?)?midnight$/, '12am');
  const [, hourText, minuteText, meridiem, hourUnit] =
    CLOCK_PATTERN.exec(normalizedText) ?? [];
  const writtenHour = Number(hourText);
  if (!hourText || writtenHour > (meridiem ? 12 : MAX_EXTENDED_HOUR)) {
    return null;
  }
  const meridiemHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (writtenHour % 12) + meridiemHours : writtenHour;
  return {
    timeOfDayMs: hour * HOUR_MS + Number(minuteText ?? 0) * MINUTE_MS,
    hasMeridiem: Boolean(meridiem),
    acceptsMeridiem: !meridiem && hour >= 1 && hour <= 12,
    isBareHour: !minuteText && !meridiem && !hourUnit,
  };
}

/** The non-negative remainder, for time differences that wrap around the clock. */
export function wrapDuration(durationMs: number, periodMs: number): number {
  return ((durationMs % periodMs) + periodMs) % periodMs;
}

/**
 * Returns milliseconds after midnight. When only `otherText`, the set's other end, has am or pm
 * ("8:30–9:30 PM"), `text` takes the half of the day that makes the set shortest.
 */
export function parseClockTime(
  field: 'start' | 'end',
  text: string,
  otherText: string,
): number {
  if (text === '') {
    throw new InvalidRowError(`${field} time is missing`);
  }
  const clock = parseClockText(text);
  const otherClock = parseClockText(otherText);
  if (clock?.acceptsMeridiem && otherClock?.hasMeridiem) {
    const direction = field === 'end' ? 1 : -1;
    const durationMs = wrapDuration(
      direction * (clock.timeOfDayMs - otherClock.timeOfDayMs),
      HALF_DAY_MS,
    );
    return wrapDuration(
      otherClock.timeOfDayMs + direction * durationMs,
      DAY_MS,
    );
  }
  if (!clock || clock.isBareHour) {
    throw new InvalidRowError(
      `${field} time "${text}" is not a clock time such as 21:30 or 9:30 PM`,
    );
  }
  return clock.timeOfDayMs;
}
