import type {StatsTotals} from '../../../domain/stats/schemas';
import {
  type FestivalCalendar,
  getFestivalInterval,
} from '../../../domain/time/festivalCalendar';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/units';

const MAX_SPEED_M_PER_S = 3;

/** Reduces `totals` to what is possible in the time that the festival has been running. */
export function clampTotals(
  totals: StatsTotals,
  festival: FestivalCalendar,
  nowMs: number,
): StatsTotals {
  const {start, end} = getFestivalInterval(festival);
  const elapsedMs = Math.max(0, Math.min(nowMs, end) - start);
  return {
    stagesVisited: elapsedMs > 0 ? totals.stagesVisited : [],
    distanceM: Math.min(
      totals.distanceM,
      (elapsedMs / SECOND_MS) * MAX_SPEED_M_PER_S,
    ),
    mainStageMinutes: Math.min(
      totals.mainStageMinutes,
      Math.floor(elapsedMs / MINUTE_MS),
    ),
  };
}

/** Merges by maximum and union, so that duplicated and reordered reports give the same result. */
export function mergeTotals(
  first: StatsTotals,
  second: StatsTotals,
): StatsTotals {
  return {
    stagesVisited: [
      ...new Set([...first.stagesVisited, ...second.stagesVisited]),
    ],
    distanceM: Math.max(first.distanceM, second.distanceM),
    mainStageMinutes: Math.max(first.mainStageMinutes, second.mainStageMinutes),
  };
}
