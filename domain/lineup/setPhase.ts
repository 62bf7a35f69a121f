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

export function isOverOrCancelled(phase: SetPhase): boolean {
  return phase === 'finished' || phase === 'cancelled';
}

export function moveFinishedSetsLast(
  sets: readonly LineupSet[],
  nowMs: number,
): LineupSet[] {
  return [
    ...sets.filter(set => set.end > nowMs),
    ...sets.filter(set => set.end <= nowMs),
  ];
}
