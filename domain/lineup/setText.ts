import type {LineupEntry} from '../festival/lineupEntry';
import type {
  Festival,
  FestivalPack,
  LineupSet,
  Stage,
} from '../festival/schemas';
import {formatDistance, formatWalk, type Walk} from '../geo/walking';
import {joinDetails} from '../text/textFormat';
import {type FestivalCalendar, getFestivalDate} from '../time/festivalCalendar';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimeRange,
  formatWeekday,
} from '../time/timeFormat';
import {getMinutesUntil, HOUR_MS} from '../time/units';
import {getSetPhase} from './setPhase';

const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

/** "Sat 20:00–21:00" or "Saturday night 01:15–02:30" */
export function formatDayAndTimeRange(
  festival: FestivalCalendar,
  set: LineupSet,
  length: 'short' | 'long',
): string {
  return `${formatWeekday(festival, set.start, length)} ${formatTimeRange(festival, set)}`;
}

/** "26 June": the programme date, which tells two weekends apart. */
export function formatSetDate(
  festival: FestivalCalendar,
  set: LineupSet,
): string {
  return formatDate(getFestivalDate(festival, set.start), 'd MMMM');
}

function formatPreviousStart(
  festival: FestivalCalendar,
  previousStart: number,
  start: number,
): string {
  const previousDate = getFestivalDate(festival, previousStart);
  const clockTime = formatClockTime(festival, previousStart);
  return previousDate === getFestivalDate(festival, start)
    ? clockTime
    : `${formatDate(previousDate, 'EEE d')}, ${clockTime}`;
}

/** "Moved from 19:30", "Moved from Foundry" or "Moved from Fri 25, 19:30". Null for a set that has not moved. */
export function describeSetMove(
  {festival, stages}: Pick<FestivalPack, 'festival' | 'stages'>,
  set: LineupSet,
): string | null {
  const previous = set.previousSlot;
  if (set.status !== 'changed' || !previous) {
    return null;
  }
  const origins: string[] = [];
  if (previous.start !== set.start) {
    origins.push(formatPreviousStart(festival, previous.start, set.start));
  }
  if (previous.stageId !== set.stageId) {
    const stage = stages.find(({id}) => id === previous.stageId);
    origins.push(stage?.name ?? 'another stage');
  }
  return origins.length > 0
    ? `Moved from ${origins.join(' at ')}`
    : `Was until ${formatClockTime(festival, previous.end)}`;
}

/** "Starts in 19 min" or "On now · 4 min left". Null for a set that is more than 12 hours away. */
export function describeSetPhase(set: LineupSet, nowMs: number): string | null {
  switch (getSetPhase(set, nowMs)) {
    case 'cancelled':
      return 'Cancelled';
    case 'finished':
      return 'Finished';
    case 'playing':
      return `On now · ${formatDuration(getMinutesUntil(set.end, nowMs))} left`;
    case 'upcoming':
      return set.start - nowMs <= MAX_COUNTDOWN_MS
        ? `Starts in ${formatDuration(getMinutesUntil(set.start, nowMs))}`
        : null;
  }
}

/** "Main stage · 430 m · 6 min walk". `walk` is from the own position, when there is one. */
export function describeStageLocation(
  stage: Stage,
  walk: Walk | null,
  isUserAtStage: boolean,
): string {
  const walkParts = walk
    ? [formatDistance(walk.distanceM), formatWalk(walk)]
    : [];
  return joinDetails([
    stage.isMainStage && 'Main stage',
    stage.centroid === null && 'Not on the map',
    ...(isUserAtStage ? ['You’re here'] : walkParts),
  ]);
}

export function formatSharedSet(
  festival: Festival,
  {set, artist, stage}: LineupEntry,
): string {
  const lines = [
    `${artist.name} at ${festival.name}`,
    joinDetails([
      set.status === 'cancelled' && 'Cancelled',
      formatSetDate(festival, set),
      formatDayAndTimeRange(festival, set, 'long'),
      stage.name,
    ]),
    artist.streamingUrl,
  ];
  return lines.filter(line => line !== null).join('\n');
}
