import {groupByKey} from '../collections';
import type {LineupEntry} from '../festival/lineupEntry';
import {getWalkBetweenStages} from '../geo/walking';
import {MINUTE_MS, type TimeInterval} from '../time/units';
import {
  type ClashResolution,
  getPreferredSetId,
  getYieldingSetId,
} from './clashResolution';
import {hasOverlap, padInterval} from './intervals';

/** A shorter remainder of a set is dropped from the plan. */
const MIN_REMAINDER_MS = 10 * MINUTE_MS;

export interface ResolvedClash {
  first: LineupEntry;
  second: LineupEntry;
  resolution: ClashResolution;
}

/** Zero when either stage has no location. */
export function getWalkMs(from: LineupEntry, to: LineupEntry): number {
  return (getWalkBetweenStages(from.stage, to.stage)?.minutes ?? 0) * MINUTE_MS;
}

function subtractInterval(
  intervals: TimeInterval[],
  removed: TimeInterval,
): TimeInterval[] {
  return intervals.flatMap(interval => {
    if (!hasOverlap(interval, removed)) {
      return [interval];
    }
    return [
      {start: interval.start, end: removed.start},
      {start: removed.end, end: interval.end},
    ].filter(({start, end}) => end - start >= MIN_REMAINDER_MS);
  });
}

/** Centres the walk on the overlap, so that both sets lose the same time. */
function getSplitArrivalTime({first, second}: ResolvedClash): number {
  const overlapMs = Math.min(first.set.end, second.set.end) - second.set.start;
  const lostMinutes = (overlapMs + getWalkMs(first, second)) / MINUTE_MS;
  return second.set.start + Math.floor(lostMinutes / 2) * MINUTE_MS;
}

/**
 * Returns a function that gives the parts of a set which the user attends: its slot, minus the
 * time at each preferred set and the walks there and back. An undecided clash removes nothing.
 * `clashes` must be free of contradictions, or the recursion does not end.
 */
export function createAttendanceLookup(
  clashes: readonly ResolvedClash[],
): (entry: LineupEntry) => TimeInterval[] {
  const clashesByYieldingId = groupByKey(clashes, ({resolution}) =>
    getYieldingSetId(resolution),
  );
  const splitsByPreferredId = groupByKey(
    clashes.filter(({resolution}) => resolution.choice === 'split'),
    ({resolution}) => getPreferredSetId(resolution),
  );
  const intervalsBySetId = new Map<string, TimeInterval[]>();

  function listUnavailableIntervals(entry: LineupEntry): TimeInterval[] {
    const {id, start} = entry.set;
    const intervals = (splitsByPreferredId.get(id) ?? []).map(split => ({
      start,
      end: getSplitArrivalTime(split),
    }));
    for (const {first, second} of clashesByYieldingId.get(id) ?? []) {
      const preferred = first.set.id === id ? second : first;
      const walkMs = getWalkMs(entry, preferred);
      for (const interval of getAttendedIntervals(preferred)) {
        intervals.push(padInterval(interval, walkMs));
      }
    }
    return intervals;
  }

  function getAttendedIntervals(entry: LineupEntry): TimeInterval[] {
    const {id, start, end} = entry.set;
    const intervals =
      intervalsBySetId.get(id) ??
      listUnavailableIntervals(entry).reduce(subtractInterval, [{start, end}]);
    intervalsBySetId.set(id, intervals);
    return intervals;
  }

  return getAttendedIntervals;
}
