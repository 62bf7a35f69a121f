import type {StatsTotals} from '../../../domain/stats/schemas';
import {MAX_SPEED_M_PER_S} from '../../../domain/stats/totals';
import {
  type FestivalCalendar,
  getFestivalInterval,
} from '../../../domain/time/festivalCalendar';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time/units';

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
