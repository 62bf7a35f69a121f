import {getDistanceM, isInsidePolygon, type LatLng} from '../geo/coordinates';
import type {Position} from '../location/schemas';

const ARRIVAL_DISTANCE_M = 15;
/** A coarser reading can land on the destination from far away. */
const MAX_ARRIVAL_ACCURACY_M = 100;

/** `outline` is the polygon of a destination that is a stage, and empty otherwise. */
export function hasArrived(
  position: Position,
  destination: LatLng,
  outline: readonly LatLng[],
): boolean {
  return (
    position.accuracyM <= MAX_ARRIVAL_ACCURACY_M &&
    (getDistanceM(position, destination) <= ARRIVAL_DISTANCE_M ||
      isInsidePolygon(position, outline))
  );
}
