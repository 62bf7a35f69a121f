import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {groupByKey, indexById} from '../../../domain/collections';
import type {Facility} from '../../../domain/festival/schemas';
import {createFacilityIndex} from '../../../domain/map/facilityIndex';
import {createMapScene} from '../../../domain/map/scene';
import {
  addSpatialIndex,
  createPathNetwork,
} from '../../../domain/routing/pathGraph';
import {
  selectFestival,
  selectRecords,
  selectStages,
} from '../festival/selectors';
import type {RootState} from '../types';

function selectFacilities(state: RootState): Facility[] {
  return selectRecords(state).facilities;
}

/** Every version has a new festival document; equal bounds keep their identity. */
const selectBounds = createSelector(
  [selectFestival],
  festival => festival?.bounds ?? null,
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectPathNetwork = createSelector(
  [
    (state: RootState) => selectRecords(state).pathNodes,
    (state: RootState) => selectRecords(state).pathEdges,
  ],
  createPathNetwork,
);

export const selectPathGraph = createSelector(
  [selectPathNetwork],
  addSpatialIndex,
);

export const selectFacilityIndex = createSelector(
  [selectFacilities],
  createFacilityIndex,
);

/** Null for a festival without grounds data. */
export const selectMapScene = createSelector(
  [
    selectBounds,
    selectStages,
    (state: RootState) => selectRecords(state).areas,
    selectPathNetwork,
    selectFacilityIndex,
  ],
  (bounds, stages, areas, pathNetwork, facilityIndex) =>
    createMapScene(
      {festival: {bounds}, stages, areas},
      pathNetwork,
      facilityIndex,
    ),
);

const selectFacilitiesById = createSelector([selectFacilities], facilities =>
  indexById(facilities),
);

export function selectFacility(
  state: RootState,
  facilityId: string,
): Facility | null {
  return selectFacilitiesById(state).get(facilityId) ?? null;
}

export const selectFacilitiesByKind = createSelector(
  [selectFacilities],
  facilities => groupByKey(facilities, facility => facility.kind),
);
