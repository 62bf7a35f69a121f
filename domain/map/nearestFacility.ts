import type {Facility} from '../festival/schemas';
import {getDistanceM, type LatLng} from '../geo/coordinates';
import type {PathGraph} from '../routing/pathGraph';
import {findRoute} from '../routing/route';

/** The facility with the shortest walk from `origin`, which is not always the closest one. */
export function findNearestFacility(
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
