import {area} from '@turf/area';
import {circle} from '@turf/circle';

import type {Stage} from '../../domain/festival/schemas';
import {toGeoJsonPosition} from '../../domain/geo/coordinates';
import {
  findRingCentre,
  listPoints,
  listRings,
  toOpenRing,
  toPolygon,
} from './geometry';
import type {GroundsFeature} from './groundsFeature';

const PEOPLE_PER_SQUARE_METRE = 2;
/** Also the radius for an unknown capacity. A GPS fix would often miss a smaller circle. */
const MIN_RADIUS_M = 15;
const CIRCLE_VERTEX_COUNT = 24;

function getRadiusM(capacity: number | null): number {
  const areaM2 = (capacity ?? 0) / PEOPLE_PER_SQUARE_METRE;
  return Math.max(MIN_RADIUS_M, Math.sqrt(areaM2 / Math.PI));
}

/** Uses the largest polygon among a stage's `features`, otherwise a circle around the first point. */
export function buildStageOutline(
  features: readonly GroundsFeature[],
  capacity: number | null,
): Pick<Stage, 'polygon' | 'centroid'> {
  const [largestRing] = features
    .flatMap(({geometry}) => listRings(geometry))
    .sort((first, second) => area(toPolygon(second)) - area(toPolygon(first)));
  if (largestRing) {
    return {polygon: largestRing, centroid: findRingCentre(largestRing)};
  }
  const [centre] = features.flatMap(({geometry}) => listPoints(geometry));
  if (!centre) {
    return {polygon: [], centroid: null};
  }
  const outline = circle(toGeoJsonPosition(centre), getRadiusM(capacity), {
    steps: CIRCLE_VERTEX_COUNT,
    units: 'meters',
  });
  return {
    polygon: outline.geometry.coordinates.flatMap(toOpenRing),
    centroid: centre,
  };
}
