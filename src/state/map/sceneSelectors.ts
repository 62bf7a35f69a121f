import {createSelector} from '@reduxjs/toolkit';

import {groupByKey, indexById} from '../../../domain/collections';
import type {Facility} from '../../../domain/festival/schemas';
import {createMapScene} from '../../../domain/map/scene';
import {createPathGraph} from '../../../domain/routing/pathGraph';
import {selectPack} from '../festival/selectors';
import type {RootState} from '../types';

export const selectPathGraph = createSelector([selectPack], pack =>
  createPathGraph(pack?.pathNodes ?? [], pack?.pathEdges ?? []),
);

/** Null for a festival without grounds data. */
export const selectMapScene = createSelector(
  [selectPack, selectPathGraph],
  (pack, pathGraph) => pack && createMapScene(pack, pathGraph),
);

const selectFacilitiesById = createSelector([selectPack], pack =>
  indexById(pack?.facilities ?? []),
);

export function selectFacility(
  state: RootState,
  facilityId: string,
): Facility | null {
  return selectFacilitiesById(state).get(facilityId) ?? null;
}

export const selectFacilitiesByKind = createSelector([selectPack], pack =>
  groupByKey(pack?.facilities ?? [], facility => facility.kind),
);
