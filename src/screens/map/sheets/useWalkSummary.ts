import type {LatLng} from '../../../../domain/geo/coordinates';
import {hasArrived} from '../../../../domain/map/arrival';
import {formatWalkSummary} from '../../../../domain/map/directionsText';
import {useAppSelector} from '../../../hooks/store';
import {useWalkTo} from '../../../hooks/useWalkTo';
import {selectOwnPosition} from '../../../state/location/selectors';

/** "430 m · 6 min". `outline` is the polygon of a destination that is a stage. */
export function useWalkSummary(
  point: LatLng | null,
  outline: LatLng[] = [],
): string | null {
  const position = useAppSelector(selectOwnPosition);
  const walk = useWalkTo(point);
  if (!point || !position || !walk) {
    return null;
  }
  return hasArrived(position, point, outline)
    ? 'You’re here'
    : formatWalkSummary(walk);
}
