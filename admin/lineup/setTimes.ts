import {getTimezoneOffset} from 'date-fns-tz';

import {
  getFestivalDate,
  toEpochMs,
  toWallClockMs,
} from '../../domain/time/festivalCalendar';
import {formatClockTime, formatDuration} from '../../domain/time/timeFormat';
import {DAY_MS, HOUR_MS, roundToMinutes} from '../../domain/time/units';
import {InvalidRowError, PublisherError} from '../errors';
import type {FestivalConfig} from '../source/festivalConfig';
import {parseClockTime, wrapDuration} from './clockTime';
import type {DateResolver} from './dateResolver';
import type {TimeCells} from './timeCells';

const MAX_OVERNIGHT_HOURS = 12;

export interface TimeContext {
  config: FestivalConfig;
  resolveDate: DateResolver;
  location: string;
}

function convertWallClock(
  wallClockMs: number,
  offsetText: string | undefined,
  config: FestivalConfig,
): number {
  if (!offsetText) {
    return toEpochMs(config, wallClockMs);
  }
  const offsetMs = getTimezoneOffset(offsetText.replace(/utc|z/i, 'Z'));
  if (Number.isNaN(offsetMs)) {
    throw new InvalidRowError(`UTC offset "${offsetText}" is out of range`);
  }
  return wallClockMs - offsetMs;
}

/** For a set that starts between midnight and `dayStartHour`. */
function isListedUnderPreviousDate(
  {dateText, start}: TimeCells,
  {config, location}: TimeContext,
): boolean {
  const isTimestamp = /\d/.test(start.dateText ?? '');
  if (isTimestamp) {
    return false;
  }
  if (!config.dateConvention) {
    throw new PublisherError(
      `${location}: start time ${start.clockText} on "${dateText}" is ambiguous; in festival.json set dateConvention to "programme" if sets after midnight are listed under the evening before, or to "calendar" if under their real date`,
    );
  }
  return config.dateConvention === 'programme';
}

export function parseStartTime(cells: TimeCells, context: TimeContext): number {
  const {dateText, start, end} = cells;
  const {config, resolveDate, location} = context;
  const clockMs = parseClockTime('start', start.clockText, end.clockText);
  const dateMs = Date.parse(resolveDate(dateText, location));
  const isOnNextDate =
    clockMs < config.dayStartHour * HOUR_MS &&
    isListedUnderPreviousDate(cells, context);
  const wallClockMs = dateMs + clockMs + (isOnNextDate ? DAY_MS : 0);
  const startMs = convertWallClock(wallClockMs, start.offsetText, config);

  const festivalDate = getFestivalDate(config, startMs);
  if (festivalDate < config.startDate || festivalDate > config.endDate) {
    throw new InvalidRowError(
      `start time ${start.clockText} on "${dateText}" is in the programme of ${festivalDate}, outside the festival's days, ${config.startDate} to ${config.endDate}`,
    );
  }
  return startMs;
}

/** The first wall-clock time at or after `startMs` that reads `clockMs`. */
function findEndWallClock(
  clockMs: number,
  startMs: number,
  config: FestivalConfig,
): number {
  const startWallClockMs = toWallClockMs(config, startMs);
  const startClockMs = startWallClockMs % DAY_MS;
  const durationMs = wrapDuration(clockMs - startClockMs, DAY_MS);
  const isOvernight = clockMs % DAY_MS < startClockMs;
  if (isOvernight && durationMs > MAX_OVERNIGHT_HOURS * HOUR_MS) {
    throw new InvalidRowError(
      `end time ${formatClockTime(config, startMs + durationMs)} is before start time ${formatClockTime(config, startMs)}; ending on the next day would make ${formatDuration(roundToMinutes(durationMs))}, more than ${MAX_OVERNIGHT_HOURS} hours`,
    );
  }
  return startWallClockMs + durationMs;
}

export function parseEndTime(
  {start, end}: TimeCells,
  startMs: number,
  {config, resolveDate, location}: TimeContext,
): number {
  const clockMs = parseClockTime('end', end.clockText, start.clockText);
  const wallClockMs = end.dateText
    ? Date.parse(resolveDate(end.dateText, location)) + clockMs
    : findEndWallClock(clockMs, startMs, config);
  const endMs = convertWallClock(wallClockMs, end.offsetText, config);
  if (endMs <= startMs) {
    const endText = [end.dateText, end.clockText].filter(Boolean).join(' ');
    throw new InvalidRowError(
      `end time ${endText} is not after start time ${start.clockText}`,
    );
  }
  return endMs;
}
