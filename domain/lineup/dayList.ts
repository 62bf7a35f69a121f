import {groupByKey, sortByKey} from '../collections';
import type {LineupEntry} from '../festival/lineupEntry';
import {type FestivalZone, toWallClockMs} from '../time/festivalCalendar';
import {formatClockTime} from '../time/timeFormat';
import {HOUR_MS} from '../time/units';
import {flattenSections, type ListRow, type ListSection} from './listRows';
import {getSetPhase} from './setPhase';

export interface DayList {
  rows: ListRow[];
  /** The index of the "On now" heading, else of the next heading; null when every set is over. */
  nowIndex: number | null;
  onNowCount: number;
}

/** The start of the hour on the festival's clock, which in some zones is not a whole UTC hour. */
export function getHourStart(festival: FestivalZone, timeMs: number): number {
  return timeMs - (toWallClockMs(festival, timeMs) % HOUR_MS);
}

/** By start; of sets that start together, the one on the bigger stage comes first. */
export function sortEntries(entries: readonly LineupEntry[]): LineupEntry[] {
  const entriesByStage = sortByKey(entries, entry => entry.stageRank);
  return sortByKey(entriesByStage, entry => entry.set.start);
}

function groupByHour(
  festival: FestivalZone,
  entries: readonly LineupEntry[],
): ListSection[] {
  // Formats once per hour, not once per set. An hour that repeats when the clocks go back has one label.
  let hour = {end: -Infinity, label: ''};
  const entriesByLabel = groupByKey(entries, ({set}) => {
    if (set.start >= hour.end) {
      const start = getHourStart(festival, set.start);
      hour = {end: start + HOUR_MS, label: formatClockTime(festival, start)};
    }
    return hour.label;
  });
  return Array.from(entriesByLabel, ([label, hourEntries]) => ({
    label,
    isOnNow: false,
    entries: hourEntries,
  }));
}

/** Earlier sets by hour, then all that are on now, then later sets by hour. `entries` are in time order. */
export function buildDayList(
  festival: FestivalZone,
  entries: readonly LineupEntry[],
  nowMs: number,
): DayList {
  const entriesByPeriod = groupByKey(entries, ({set}) => {
    if (set.start > nowMs) {
      return 'later';
    }
    return getSetPhase(set, nowMs) === 'playing' ? 'now' : 'earlier';
  });
  const onNowEntries = (entriesByPeriod.get('now') ?? []).sort(
    (first, second) => first.stageRank - second.stageRank,
  );
  const onNowSections =
    onNowEntries.length > 0
      ? [{label: 'On now', isOnNow: true, entries: onNowEntries}]
      : [];
  const earlierRows = flattenSections(
    'earlier',
    groupByHour(festival, entriesByPeriod.get('earlier') ?? []),
  );
  const remainingRows = flattenSections('remaining', [
    ...onNowSections,
    ...groupByHour(festival, entriesByPeriod.get('later') ?? []),
  ]);
  return {
    rows: earlierRows.concat(remainingRows),
    nowIndex: remainingRows.length > 0 ? earlierRows.length : null,
    onNowCount: onNowEntries.length,
  };
}
