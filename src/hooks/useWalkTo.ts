import type {LatLng} from '../../domain/geo/coordinates';
import type {Walk} from '../../domain/geo/walking';
import {selectWalkTo} from '../state/map/selectors';
import {useAppSelector} from './store';

/** The walk from the own position. Null without one, or when `point` is too far away to walk to. */
export function useWalkTo(point: LatLng | null): Walk | null {
  return useAppSelector(state => selectWalkTo(state, point));
}
