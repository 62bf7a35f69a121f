import type {Stage} from '../festival/schemas';
import {formatDuration} from '../time/timeFormat';
import {getDistanceM} from './coordinates';

export const WALKING_SPEED_M_PER_S = 1.2;

export interface Walk {
  distanceM: number;
  minutes: number;
  /** True when no path connects the ends and `distanceM` is the straight line. */
  isEstimate: boolean;
}

export function createWalk(distanceM: number, isEstimate: boolean): Walk {
  const minutes = Math.ceil(
    Math.round(distanceM) / (WALKING_SPEED_M_PER_S * 60),
  );
  return {distanceM, minutes, isEstimate};
}

/** Looks up the published path distance. Returns null when either stage has no location. */
export function getWalkBetweenStages(from: Stage, to: Stage): Walk | null {
  if (from.id === to.id) {
    return createWalk(0, false);
  }
  const pathDistanceM = from.walkingDistancesM[to.id];
  if (pathDistanceM !== undefined) {
    return createWalk(pathDistanceM, false);
  }
  if (!from.centroid || !to.centroid) {
    return null;
  }
  return createWalk(getDistanceM(from.centroid, to.centroid), true);
}

/** "430 m", "1.2 km" */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? `${roundedM} m`
    : `${(distanceM / 1000).toFixed(1)} km`;
}

/** "6 min walk", or "about 6 min walk" for an estimate. */
export function formatWalk(walk: Walk): string {
  const text = `${formatDuration(walk.minutes)} walk`;
  return walk.isEstimate ? `about ${text}` : text;
}
