import type {Stage} from '../festival/schemas';
import {getDistanceM, isInsidePolygon, type LatLng} from '../geo/coordinates';

/** The stage whose centre is closest to `point` and less than `maxDistanceM` from it. */
export function findNearestStage(
  point: LatLng,
  stages: readonly Stage[],
  maxDistanceM: number = Infinity,
): Stage | null {
  let nearestStage: Stage | null = null;
  let nearestDistanceM = maxDistanceM;
  for (const stage of stages) {
    const distanceM = stage.centroid
      ? getDistanceM(point, stage.centroid)
      : Infinity;
    if (distanceM < nearestDistanceM) {
      nearestStage = stage;
      nearestDistanceM = distanceM;
    }
  }
  return nearestStage;
}

/** The stage whose polygon contains `point`. Where polygons overlap, the nearest centre decides. */
export function findStageAt(
  point: LatLng,
  stages: readonly Stage[],
): Stage | null {
  return findNearestStage(
    point,
    stages.filter(stage => isInsidePolygon(point, stage.polygon)),
  );
}
