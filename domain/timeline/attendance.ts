import type {LineupEntry} from '../festival/lineupEntry';
import {getWalkBetweenStages} from '../geo/walking';
import {MINUTE_MS, type TimeInterval} from '../time/units';
import {hasOverlap, padInterval} from './intervals';
import type {PlanClash, PlanEntry, Visit} from './planModel';

/** A shorter remainder of a set is dropped from the plan. */
const MIN_REMAINDER_MS = 10 * MINUTE_MS;

/** Zero when either stage has no location. */
export function getWalkMs(from: LineupEntry, to: LineupEntry): number {
  return (getWalkBetweenStages(from.stage, to.stage)?.minutes ?? 0) * MINUTE_MS;
}

function subtractInterval(
  intervals: TimeInterval[],
  removed: TimeInterval,
): TimeInterval[] {
  const remainders: TimeInterval[] = [];
  for (const interval of intervals) {
    if (!hasOverlap(interval, removed)) {
      remainders.push(interval);
      continue;
    }
    if (removed.start - interval.start >= MIN_REMAINDER_MS) {
      remainders.push({start: interval.start, end: removed.start});
    }
    if (interval.end - removed.end >= MIN_REMAINDER_MS) {
      remainders.push({start: removed.end, end: interval.end});
    }
  }
  return remainders;
}

/** Centres the walk on the overlap, so that both sets lose the same time. */
function getSplitArrivalTime({
  first,
  second,
  overlapMinutes,
}: PlanClash): number {
  const lostMinutes = overlapMinutes + getWalkMs(first, second) / MINUTE_MS;
  return second.set.start + Math.floor(lostMinutes / 2) * MINUTE_MS;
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
        intervals = subtractInterval(
          intervals,
          padInterval(visit, getWalkMs(entry, preferred)),
        );
      }
    } else if (choice === 'split') {
      intervals = subtractInterval(intervals, {
        start: entry.set.start,
        end: getSplitArrivalTime(clash),
      });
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
