import Supercluster from 'supercluster';

import {groupByKey} from '../collections';
import type {Facility, FacilityKind} from '../festival/schemas';
import {toGeoJsonPosition} from '../geo/coordinates';

/** With an `extent` of one tile, `radius` is in points. */
const CLUSTER_OPTIONS = {minZoom: 13, maxZoom: 17, radius: 40, extent: 256};

/** Each kind clusters on its own, so that a cluster can show what it holds. */
export type FacilityIndex = Map<FacilityKind, Supercluster<Facility, object>>;

export function createFacilityIndex(
  facilities: readonly Facility[],
): FacilityIndex {
  const index: FacilityIndex = new Map();
  groupByKey(facilities, facility => facility.kind).forEach((group, kind) => {
    const clusters = new Supercluster<Facility, object>(CLUSTER_OPTIONS).load(
      group.map(facility => ({
        type: 'Feature',
        properties: facility,
        geometry: {type: 'Point', coordinates: toGeoJsonPosition(facility)},
      })),
    );
    index.set(kind, clusters);
  });
  return index;
}
