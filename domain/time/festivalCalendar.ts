import type {Festival} from '../festival/schemas';
import {DAY_MS, HOUR_MS, MINUTE_MS, type TimeInterval} from './units';

export type FestivalZone = Pick<Festival, 'utcOffsets'>;
export type FestivalCalendar = Pick<
  Festival,
  'utcOffsets' | 'startDate' | 'endDate' | 'dayStartHour'
>;
export type FestivalPhase = 'upcoming' | 'live' | 'ended';

/** A programme day: from `dayStartHour` on `date` to the same hour on the next date. */
export interface FestivalDay extends TimeInterval {
  date: string;
}

function getUtcOffsetMs({utcOffsets}: FestivalZone, timeMs: number): number {
  let offsetMinutes = utcOffsets[0]?.offsetMinutes ?? 0;
  for (const offset of utcOffsets) {
    if (offset.from <= timeMs) {
      offsetMinutes = offset.offsetMinutes;
    }
  }
  return offsetMinutes * MINUTE_MS;
}

/** Shifts `timeMs` so that its UTC fields read as the festival's wall clock. */
export function toWallClockMs(festival: FestivalZone, timeMs: number): number {
  return timeMs + getUtcOffsetMs(festival, timeMs);
}

/** The inverse of `toWallClockMs`. */
export function toEpochMs(festival: FestivalZone, wallClockMs: number): number {
  const estimateMs = wallClockMs - getUtcOffsetMs(festival, wallClockMs);
  return wallClockMs - getUtcOffsetMs(festival, estimateMs);
}

function toIsoDate(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getFestivalDay(
  festival: FestivalCalendar,
  date: string,
): FestivalDay {
  const wallClockStartMs = Date.parse(date) + festival.dayStartHour * HOUR_MS;
  return {
    date,
    start: toEpochMs(festival, wallClockStartMs),
    end: toEpochMs(festival, wallClockStartMs + DAY_MS),
  };
}

export function listFestivalDays(festival: FestivalCalendar): FestivalDay[] {
  const days: FestivalDay[] = [];
  for (
    let date = festival.startDate;
    date <= festival.endDate;
    date = addDaysToDate(date, 1)
  ) {
    days.push(getFestivalDay(festival, date));
  }
  return days;
}

/** The programme date of `timeMs`: a time before `dayStartHour` belongs to the previous date. */
export function getFestivalDate(
  festival: FestivalCalendar,
  timeMs: number,
): string {
  return toIsoDate(
    toWallClockMs(festival, timeMs) - festival.dayStartHour * HOUR_MS,
  );
}

export function getFestivalInterval(festival: FestivalCalendar): TimeInterval {
  return {
    start: getFestivalDay(festival, festival.startDate).start,
    end: getFestivalDay(festival, festival.endDate).end,
  };
}

export function getFestivalPhase(
  festival: FestivalCalendar,
  nowMs: number,
): FestivalPhase {
  const {start, end} = getFestivalInterval(festival);
  if (nowMs < start) {
    return 'upcoming';
  }
  return nowMs < end ? 'live' : 'ended';
}
