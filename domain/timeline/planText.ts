import type {Festival} from '../festival/schemas';
import {formatWalk} from '../geo/walking';
import {formatCount, formatNameList, joinDetails} from '../text/textFormat';
import type {FestivalCalendar, FestivalZone} from '../time/festivalCalendar';
import {
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimeRange,
  formatWeekday,
} from '../time/timeFormat';
import {getOtherEntry} from './plan';
import type {Plan, Visit} from './planModel';
import {getDepartureTime, isReachable, MIN_GAP_MS} from './visits';

/** "Sun 16:00" */
export function formatDayAndTime(
  festival: FestivalCalendar,
  timeMs: number,
): string {
  return `${formatWeekday(festival, timeMs)} ${formatClockTime(festival, timeMs)}`;
}

/** "6 min walk · 9 min to spare". Null when the walk to `visit` is unknown. */
export function describeTransfer(
  festival: FestivalZone,
  visit: Visit,
  isOriginNamed: boolean,
): string | null {
  if (!visit.transfer?.walk) {
    return null;
  }
  const {origin, walk, slackMinutes} = visit.transfer;
  const slackText =
    slackMinutes === 0
      ? 'no time to spare'
      : `${formatDuration(slackMinutes)} to spare`;
  const isAfterGap = visit.start - origin.end >= MIN_GAP_MS;
  if (origin.entry.stage.id === visit.entry.stage.id) {
    return isAfterGap
      ? `Back at ${visit.entry.stage.name}`
      : joinDetails([
          `Stay at ${visit.entry.stage.name}`,
          slackMinutes > 0 && slackText,
        ]);
  }

  const walkText = isOriginNamed
    ? `${formatWalk(walk)} from ${origin.entry.stage.name}`
    : formatWalk(walk);
  if (!isReachable(visit)) {
    return `${walkText} · it ends before you arrive`;
  }
  if (slackMinutes < 0) {
    return visit.start === visit.entry.set.start
      ? `${walkText} · you’ll miss the first ${formatDuration(-slackMinutes)}`
      : `${walkText} · you’ll arrive at ${formatClockTime(festival, visit.arrivalTime)}`;
  }
  const isPartOfClash =
    origin.end < origin.entry.set.end || visit.start > visit.entry.set.start;
  return isAfterGap || isPartOfClash
    ? `${walkText} · leave by ${formatClockTime(festival, getDepartureTime(visit, walk))}`
    : `${walkText} · ${slackText}`;
}

/** "Leave at 20:41", "Join at 20:49" or "20:49–21:10". Null for a visit that covers its whole set. */
export function describePartialVisit(
  festival: FestivalZone,
  {entry, start, end, arrivalTime}: Visit,
): string | null {
  const isStartSkipped = start > entry.set.start;
  const isEndSkipped = end < entry.set.end;
  if (isStartSkipped && isEndSkipped) {
    return `There ${formatTimeRange(festival, {start: arrivalTime, end})}`;
  }
  if (isStartSkipped) {
    return `Join at ${formatClockTime(festival, arrivalTime)}`;
  }
  return isEndSkipped ? `Leave at ${formatClockTime(festival, end)}` : null;
}

function listDayVisits(plan: Plan, date: string): Visit[] {
  return plan.visits.filter(
    visit => visit.entry.date === date && isReachable(visit),
  );
}

/** "6 sets" and "48 min on foot". The walks are unknown while a clash is undecided. Null for a day without visits. */
export function describeDayTotals(
  plan: Plan,
  date: string,
): {setText: string; walkText: string | null} | null {
  const visits = listDayVisits(plan, date);
  if (visits.length === 0) {
    return null;
  }
  const setCount = plan.entries.filter(
    entry => entry.date === date && entry.visits.length > 0,
  ).length;
  const walkMinutes = visits.reduce(
    (total, {transfer}) => total + (transfer?.walk?.minutes ?? 0),
    0,
  );
  const hasUnresolvedClash = plan.clashes.some(
    ({isUnresolved, second}) => isUnresolved && second.date === date,
  );
  return {
    setText: formatCount(setCount, 'set'),
    walkText:
      walkMinutes > 0 && !hasUnresolvedClash
        ? `${formatDuration(walkMinutes)} on foot`
        : null,
  };
}

/** Plain text with one line for each visit of `date`. */
export function formatDayPlan(
  festival: Festival,
  plan: Plan,
  date: string,
): string {
  const lines = listDayVisits(plan, date).map(
    ({entry: {set, artist, stage, clashes}, arrivalTime, end}) => {
      const clashingNames = clashes
        .filter(clash => clash.isUnresolved)
        .map(clash => getOtherEntry(clash, set.id).artist.name);
      return joinDetails([
        `${formatTimeRange(festival, {start: arrivalTime, end})} ${artist.name}`,
        stage.name,
        (arrivalTime > set.start || end < set.end) && 'part of the set',
        clashingNames.length > 0 &&
          `clashes with ${formatNameList(clashingNames)}`,
      ]);
    },
  );
  const title = `My ${festival.name} plan for ${formatDate(date, 'EEEE d MMMM')}`;
  return [title, '', ...lines].join('\n');
}
