import type {LineupEntry} from '../festival/lineupEntry';
import {getWalkMs} from './attendance';
import {hasOverlap, padInterval} from './intervals';
import {buildPlan, includesSet} from './plan';
import type {Plan, Visit} from './planModel';
import {isReachable} from './visits';

/**
 * The earliest of `candidates` that can take the place of `current`: it has not started, and it
 * leaves time to walk to and from every other starred set. One that is already starred comes first.
 */
export function findReplacement(
  plan: Plan,
  current: LineupEntry,
  candidates: readonly LineupEntry[],
  nowMs: number,
): LineupEntry | null {
  const otherEntries = plan.entries.filter(
    ({set}) => set.id !== current.set.id && set.status !== 'cancelled',
  );
  const freeCandidates = candidates.filter(
    candidate =>
      candidate.set.id !== current.set.id &&
      candidate.set.status !== 'cancelled' &&
      candidate.set.start > nowMs &&
      otherEntries.every(
        other =>
          other.set.id === candidate.set.id ||
          !hasOverlap(
            candidate.set,
            padInterval(other.set, getWalkMs(other, candidate)),
          ),
      ),
  );
  return (
    freeCandidates.find(({set}) => includesSet(plan, set.id)) ??
    freeCandidates[0] ??
    null
  );
}

/** The visits that the plan would have once `entry` is swapped out. */
export function listVisitsWithout(plan: Plan, entry: LineupEntry): Visit[] {
  const otherEntries = plan.entries.filter(({set}) => set.id !== entry.set.id);
  return buildPlan(otherEntries, plan.resolutions).visits.filter(isReachable);
}
