import {formatInTimeZone} from 'date-fns-tz';

import type {Festival} from '../../domain/festival/schemas';
import {addDaysToDate} from '../../domain/time/festivalCalendar';
import {DAY_MS} from '../../domain/time/units';

const EARLIEST_LOCAL_TIME = '19:00';
const WEEK_MS = 7 * DAY_MS;
/** Whole weeks keep the weekdays, and a year keeps the season's UTC offset. */
const UPCOMING_STEP_DAYS = 52 * 7;

export type FestivalStart = Pick<Festival, 'startDate' | 'timezone'>;

/** A clock change during the festival would change the length of a set. */
function hasConstantOffset(timezone: string, nowMs: number): boolean {
  return (
    formatInTimeZone(nowMs - WEEK_MS, timezone, 'xxx') ===
    formatInTimeZone(nowMs + WEEK_MS, timezone, 'xxx')
  );
}

/** The zone whose local time is 19:00, or the earliest after it. */
function findEveningTimezone(nowMs: number): string {
  const zone = Intl.supportedValuesOf('timeZone')
    .map(name => ({name, time: formatInTimeZone(nowMs, name, 'HH:mm')}))
    .filter(({time}) => time >= EARLIEST_LOCAL_TIME)
    .sort((first, second) => first.time.localeCompare(second.time))
    .find(({name}) => hasConstantOffset(name, nowMs));
  if (!zone) {
    throw new Error(`no time zone is in the evening at nowMs ${nowMs}`);
  }
  return zone.name;
}

/** A start that makes `nowMs` the evening of the second day, or of the only day. */
export function getLiveStart(
  {startDate, endDate}: Pick<Festival, 'startDate' | 'endDate'>,
  nowMs: number,
): FestivalStart {
  const timezone = findEveningTimezone(nowMs);
  const localDate = formatInTimeZone(nowMs, timezone, 'yyyy-MM-dd');
  const elapsedDayCount = startDate === endDate ? 0 : 1;
  return {timezone, startDate: addDaysToDate(localDate, -elapsedDayCount)};
}

/** Postpones `start` until it is over a week after `nowMs`. */
export function getUpcomingStart(
  start: FestivalStart,
  nowMs: number,
): FestivalStart {
  let {startDate} = start;
  while (Date.parse(startDate) <= nowMs + WEEK_MS) {
    startDate = addDaysToDate(startDate, UPCOMING_STEP_DAYS);
  }
  return {timezone: start.timezone, startDate};
}
