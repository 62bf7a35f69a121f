import type {Facility} from '../festival/schemas';
import {getDistanceM, type LatLng} from '../geo/coordinates';
import type {PathGraph} from '../routing/pathGraph';
import {findRoute} from '../routing/route';
import {createProjection} from './projection';

/** The facility that is closest to `point` in a straight line, and less than `maxDistanceM` from it. */
export function findClosestFacility(
  facilities: readonly Facility[],
  point: LatLng,
  maxDistanceM: number,
): Facility | null {
  // A planar distance is exact enough here, and several times faster than the Haversine distance.
  const {projectPoint} = createProjection(point);
  let closestFacility: Facility | null = null;
  let closestDistanceM = maxDistanceM;
  for (const facility of facilities) {
    const {x, y} = projectPoint(facility);
    const distanceM = Math.hypot(x, y);
    if (distanceM < closestDistanceM) {
      closestFacility = facility;
      closestDistanceM = distanceM;
    }
  }
  return closestFacility;
}

export function findFacilityByShortestWalk(
  graph: PathGraph,
  facilities: readonly Facility[],
  origin: LatLng,
): Facility | null {
  const candidates = facilities
    .map(facility => ({
      facility,
      straightLineM: getDistanceM(origin, facility),
    }))
    .sort((first, second) => first.straightLineM - second.straightLineM);
  let nearestFacility: Facility | null = null;
  let shortestWalkM = Infinity;
  for (const {facility, straightLineM} of candidates) {
    // No walk is shorter than the straight line.
    if (straightLineM >= shortestWalkM) {
      break;
    }
    const {distanceM} = findRoute(graph, origin, facility);
    if (distanceM < shortestWalkM) {
      nearestFacility = facility;
      shortestWalkM = distanceM;
    }
  }
  return nearestFacility;
}
