import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {groupByKey, indexById} from '../../../domain/collections';
import type {Facility} from '../../../domain/festival/schemas';
import {createMapScene} from '../../../domain/map/scene';
import {createPathGraph} from '../../../domain/routing/pathGraph';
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

export const selectPathGraph = createSelector(
  [
    (state: RootState) => selectRecords(state).pathNodes,
    (state: RootState) => selectRecords(state).pathEdges,
  ],
  createPathGraph,
);

/** Null for a festival without grounds data. */
export const selectMapScene = createSelector(
  [
    selectBounds,
    selectStages,
    (state: RootState) => selectRecords(state).areas,
    selectFacilities,
    selectPathGraph,
  ],
  (bounds, stages, areas, facilities, pathGraph) =>
    createMapScene({festival: {bounds}, stages, areas, facilities}, pathGraph),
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
