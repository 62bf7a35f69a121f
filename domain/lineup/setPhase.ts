import type {LineupSet} from '../festival/schemas';

export type SetPhase = 'upcoming' | 'playing' | 'finished' | 'cancelled';

export function getSetPhase(set: LineupSet, nowMs: number): SetPhase {
  if (set.status === 'cancelled') {
    return 'cancelled';
  }
  if (nowMs < set.start) {
    return 'upcoming';
  }
  return nowMs < set.end ? 'playing' : 'finished';
}
