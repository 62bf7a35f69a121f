import {compareSets} from '../festival/recordOrder';
import type {LineupSet} from '../festival/schemas';
import {roundToMinutes} from '../time/units';

export interface Clash {
  first: LineupSet;
  /** Starts no earlier than `first`. */
  second: LineupSet;
  overlapMinutes: number;
}

/** Calls `createClash` for every overlapping pair of `items`, which must be in time order. Cancelled sets never clash. */
export function mapClashes<Item extends {set: LineupSet}, Result>(
  items: readonly Item[],
  createClash: (first: Item, second: Item, overlapEnd: number) => Result,
): Result[] {
  const clashes: Result[] = [];
  let runningItems: Item[] = [];
  for (const second of items) {
    const {start, end, status} = second.set;
    if (status !== 'cancelled') {
      runningItems = runningItems.filter(({set}) => set.end > start);
      for (const first of runningItems) {
        clashes.push(createClash(first, second, Math.min(first.set.end, end)));
      }
      runningItems.push(second);
    }
  }
  return clashes;
}

/** Returns every overlapping pair, ordered by `second`. */
export function findClashes(sets: readonly LineupSet[]): Clash[] {
  return mapClashes(
    [...sets].sort(compareSets).map(set => ({set})),
    ({set: first}, {set: second}, overlapEnd) => ({
      first,
      second,
      overlapMinutes: roundToMinutes(overlapEnd - second.start),
    }),
  );
}
