import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';

import {
  type FestivalCalendar,
  type FestivalZone,
  getFestivalDate,
  toWallClockMs,
} from './festivalCalendar';
import {DAY_MS, HOUR_MS, MINUTE_MS, type TimeInterval} from './units';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "21:00", in the festival's time zone. */
export function formatClockTime(
  festival: FestivalZone,
  timeMs: number,
): string {
  const timeOfDayMs = toWallClockMs(festival, timeMs) % DAY_MS;
  const hours = Math.floor(timeOfDayMs / HOUR_MS);
  const minutes = Math.floor((timeOfDayMs % HOUR_MS) / MINUTE_MS);
  return `${padToTwoDigits(hours)}:${padToTwoDigits(minutes)}`;
}

/** "20:00–21:00" */
export function formatTimeRange(
  festival: FestivalZone,
  {start, end}: TimeInterval,
): string {
  return `${formatClockTime(festival, start)}–${formatClockTime(festival, end)}`;
}

/** Formats an ISO date with a date-fns pattern: 'EEE d' gives "Sat 26". */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "25–27 June", "30 June – 2 July" */
export function formatDateRange(startDate: string, endDate: string): string {
  const endText = formatDate(endDate, 'd MMMM');
  if (startDate === endDate) {
    return endText;
  }
  return isSameMonth(parseISO(startDate), parseISO(endDate))
    ? `${formatDate(startDate, 'd')}–${endText}`
    : `${formatDate(startDate, 'd MMMM')} – ${endText}`;
}

/** "Sat" or "Saturday"; after midnight, "Sat night" or "Saturday night". */
export function formatWeekday(
  festival: FestivalCalendar,
  timeMs: number,
  length: 'short' | 'long' = 'short',
): string {
  const weekday = formatDate(
    getFestivalDate(festival, timeMs),
    length === 'short' ? 'EEE' : 'EEEE',
  );
  const isAfterMidnight =
    toWallClockMs(festival, timeMs) % DAY_MS < festival.dayStartHour * HOUR_MS;
  return isAfterMidnight ? `${weekday} night` : weekday;
}

/** "45 min", "2 h", "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < 2 * DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
