import type {StatsTotals} from './schemas';

/** A faster step is a vehicle or a GPS jump. */
export const MAX_SPEED_M_PER_S = 3;

export const EMPTY_TOTALS: StatsTotals = {
  stagesVisited: [],
  distanceM: 0,
  mainStageMinutes: 0,
};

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

/** The phone accumulates fractions; reports, badges and screens use whole metres and minutes. */
export function floorTotals(totals: StatsTotals): StatsTotals {
  return {
    stagesVisited: totals.stagesVisited,
    distanceM: Math.floor(totals.distanceM),
    mainStageMinutes: Math.floor(totals.mainStageMinutes),
  };
}
