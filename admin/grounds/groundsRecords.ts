import {bbox} from '@turf/bbox';

import {indexById} from '../../domain/collections';
import {
  type Area,
  areaKindSchema,
  type Facility,
  facilityKindSchema,
  type FestivalRecords,
} from '../../domain/festival/schemas';
import {type Bounds, toGeoJsonPosition} from '../../domain/geo/coordinates';
import {createHashId} from '../recordIds';
import {findRingCentre, listLines, listPoints, listRings} from './geometry';
import type {GroundsFeature} from './groundsFeature';
import {buildPathNetwork, type PathNetwork} from './pathNetwork';

type GroundsRecords = PathNetwork &
  Pick<FestivalRecords, 'facilities' | 'areas'>;

function buildFacilities(feature: GroundsFeature): Facility[] {
  const {name, geometry} = feature;
  const kind = facilityKindSchema.safeParse(feature.kind).data;
  if (!kind) {
    return [];
  }
  return [
    ...listPoints(geometry),
    ...listRings(geometry).map(findRingCentre),
  ].map(point => ({id: createHashId(kind, name, point), kind, name, ...point}));
}

function buildAreas(feature: GroundsFeature): Area[] {
  const kind = areaKindSchema.safeParse(feature.kind).data;
  if (!kind) {
    return [];
  }
  return listRings(feature.geometry).map(polygon => ({
    id: createHashId(kind, polygon),
    kind,
    name: feature.name,
    polygon,
  }));
}

export function buildGroundsRecords(
  features: readonly GroundsFeature[],
): GroundsRecords {
  return {
    ...buildPathNetwork(features.flatMap(({geometry}) => listLines(geometry))),
    facilities: [...indexById(features.flatMap(buildFacilities)).values()],
    areas: [...indexById(features.flatMap(buildAreas)).values()],
  };
}

export function computeBounds(records: FestivalRecords): Bounds | null {
  const points = [
    ...records.stages.flatMap(stage => stage.polygon),
    ...records.areas.flatMap(area => area.polygon),
    ...records.pathNodes,
    ...records.facilities,
  ];
  if (points.length === 0) {
    return null;
  }
  const [w, s, e, n] = bbox({
    type: 'MultiPoint',
    coordinates: points.map(toGeoJsonPosition),
  });
  return {n, s, e, w};
}
