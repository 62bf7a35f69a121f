import {createSelector} from '@reduxjs/toolkit';

import {getDistanceM, type LatLng} from '../../../domain/geo/coordinates';
import {createWalk, type Walk} from '../../../domain/geo/walking';
import type {SavedLocation} from '../../../domain/map/savedLocations';
import {findRoute, type Route} from '../../../domain/routing/route';
import {selectFestivalId} from '../festival/selectors';
import {selectOwnPosition} from '../location/selectors';
import {selectVisibleRouteName} from '../navigation/selectors';
import type {RootState} from '../types';
import {selectPathGraph} from './sceneSelectors';

const MAX_WALK_DISTANCE_M = 8000;
const NO_SAVED_LOCATIONS: SavedLocation[] = [];

export function selectIsMapVisible(state: RootState): boolean {
  return selectVisibleRouteName(state) === 'Map';
}

/** From the own position. Null without one, or when `point` is too far away to walk to. */
export const selectRouteTo = createSelector(
  [
    selectPathGraph,
    selectOwnPosition,
    // Memoised by coordinates, so that callers can pass a new object on every render.
    (_state: RootState, point: LatLng | null) => point?.lat,
    (_state: RootState, point: LatLng | null) => point?.lng,
  ],
  (graph, position, lat, lng): Route | null => {
    if (!position || lat === undefined || lng === undefined) {
      return null;
    }
    return getDistanceM(position, {lat, lng}) <= MAX_WALK_DISTANCE_M
      ? findRoute(graph, position, {lat, lng})
      : null;
  },
);

export const selectWalkTo = createSelector(
  [selectRouteTo],
  (route): Walk | null =>
    route && createWalk(route.distanceM, route.isEstimate),
);

export function selectSavedLocations(state: RootState): SavedLocation[] {
  const festivalId = selectFestivalId(state);
  return (
    (festivalId !== null && state.map.savedLocationsByFestivalId[festivalId]) ||
    NO_SAVED_LOCATIONS
  );
}
