import type {LineupSet} from '../festival/schemas';

export interface NowAndNext {
  now: LineupSet | null;
  next: LineupSet | null;
}

/**
 * `stageSets` are one stage's sets in time order. Cancelled sets are skipped, and of overlapping
 * sets `now` is the one that started last.
 */
export function getNowAndNext(
  stageSets: readonly LineupSet[],
  nowMs: number,
): NowAndNext {
  let now: LineupSet | null = null;
  for (const set of stageSets) {
    if (set.status === 'cancelled') {
      continue;
    }
    if (set.start > nowMs) {
      return {now, next: set};
    }
    if (nowMs < set.end) {
      now = set;
    }
  }
  return {now, next: null};
}
