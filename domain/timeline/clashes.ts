import {compareSets} from '../festival/recordOrder';
import type {LineupSet} from '../festival/schemas';
import {roundToMinutes} from '../time/units';

export interface Clash {
  first: LineupSet;
  /** Starts no earlier than `first`. */
  second: LineupSet;
  overlapMinutes: number;
}

/** Returns every overlapping pair, ordered by `second`. Cancelled sets never clash. */
export function findClashes(sets: readonly LineupSet[]): Clash[] {
  const clashes: Clash[] = [];
  let runningSets: LineupSet[] = [];
  for (const second of sets
    .filter(set => set.status !== 'cancelled')
    .sort(compareSets)) {
    runningSets = runningSets.filter(set => set.end > second.start);
    for (const first of runningSets) {
      const overlapMs = Math.min(first.end, second.end) - second.start;
      clashes.push({first, second, overlapMinutes: roundToMinutes(overlapMs)});
    }
    runningSets.push(second);
  }
  return clashes;
}
