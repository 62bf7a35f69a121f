import type {LineupEntry} from '../festival/lineupEntry';
import {getWalkBetweenStages} from '../geo/walking';
import {MINUTE_MS, type TimeInterval} from '../time/units';
import {hasOverlap, padInterval} from './intervals';
import type {PlanClash, PlanEntry, Visit} from './planModel';

const MIN_REMAINDER_MS = 15 * MINUTE_MS;

/** Zero when either stage has no location. */
export function getWalkMs(from: LineupEntry, to: LineupEntry): number {
  return (getWalkBetweenStages(from.stage, to.stage)?.minutes ?? 0) * MINUTE_MS;
}

/** Drops a remainder that is shorter than `MIN_REMAINDER_MS` or than the walk that it costs. */
function subtractInterval(
  intervals: TimeInterval[],
  removed: TimeInterval,
  walkMs: number,
): TimeInterval[] {
  const minRemainderMs = Math.max(MIN_REMAINDER_MS, walkMs);
  const remainders: TimeInterval[] = [];
  for (const interval of intervals) {
    if (!hasOverlap(interval, removed)) {
      remainders.push(interval);
      continue;
    }
    if (removed.start - interval.start >= minRemainderMs) {
      remainders.push({start: interval.start, end: removed.start});
    }
    if (interval.end - removed.end >= minRemainderMs) {
      remainders.push({start: removed.end, end: interval.end});
    }
  }
  return remainders;
}

/** The start of the second set that a split gives up. Both sets lose the same time. */
function getSplitLoss(
  {second, overlapMinutes}: PlanClash,
  walkMs: number,
): TimeInterval {
  const {start} = second.set;
  const lostMinutes = Math.floor((overlapMinutes + walkMs / MINUTE_MS) / 2);
  return {start, end: start + lostMinutes * MINUTE_MS};
}

/**
 * The slot of `entry`, minus the visits of each set that the user prefers to it and the walks
 * there and back. A split prefers the second set from the arrival there. An undecided clash removes nothing.
 */
function listAttendedIntervals(
  entry: PlanEntry,
  getVisits: (preferred: PlanEntry) => Visit[],
): TimeInterval[] {
  let intervals: TimeInterval[] = [entry.set];
  for (const clash of entry.clashes) {
    if (!clash.resolution || intervals.length === 0) {
      continue;
    }
    const {choice} = clash.resolution;
    const preferred = choice === 'first' ? clash.first : clash.second;
    if (preferred !== entry) {
      for (const visit of getVisits(preferred)) {
        const walkMs = getWalkMs(entry, preferred);
        intervals = subtractInterval(
          intervals,
          padInterval(visit, walkMs),
          walkMs,
        );
      }
    } else if (choice === 'split') {
      const walkMs = getWalkMs(clash.first, entry);
      intervals = subtractInterval(
        intervals,
        getSplitLoss(clash, walkMs),
        walkMs,
      );
    }
  }
  return intervals;
}

/** Sets the `visits` of every entry, preferred sets first, and returns all visits in time order. */
export function addVisits(entries: readonly PlanEntry[]): Visit[] {
  const completedEntries = new Set<PlanEntry>();

  function getVisits(entry: PlanEntry): Visit[] {
    if (!completedEntries.has(entry) && entry.set.status !== 'cancelled') {
      completedEntries.add(entry);
      for (const {start, end} of listAttendedIntervals(entry, getVisits)) {
        entry.visits.push({
          entry,
          start,
          end,
          arrivalTime: start,
          transfer: null,
        });
      }
    }
    return entry.visits;
  }

  const visits: Visit[] = [];
  for (const entry of entries) {
    visits.push(...getVisits(entry));
  }
  return visits.sort((left, right) => left.start - right.start);
}
