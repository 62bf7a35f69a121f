import {lineIntersect} from '@turf/line-intersect';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';

import {groupByKey} from '../../domain/collections';
import {
  getDistanceM,
  type LatLng,
  toGeoJsonPosition,
} from '../../domain/geo/coordinates';
import {toLatLng} from './geometry';
import {
  type PathSegment,
  type SegmentIndex,
  toLineString,
} from './pathSegments';

export const SNAP_DISTANCE_M = 3;
/** A vertex snaps to its own path only when that closes a loop of at least this length. */
const MIN_LOOP_LENGTH_M = 4 * SNAP_DISTANCE_M;

export interface SegmentPoint {
  segment: PathSegment;
  point: LatLng;
}

export interface Snap {
  vertex: LatLng;
  target: SegmentPoint;
}

/** Lists each crossing twice, once on either segment, with identical coordinates. */
export function findCrossings(
  segments: readonly PathSegment[],
  segmentIndex: SegmentIndex,
): SegmentPoint[] {
  const crossings: SegmentPoint[] = [];
  const visitedSegments = new Set<PathSegment>();
  for (const segment of segments) {
    visitedSegments.add(segment);
    for (const other of segmentIndex.findOverlapping(segment)) {
      if (visitedSegments.has(other)) {
        continue;
      }
      const [intersection] = lineIntersect(
        toLineString(segment),
        toLineString(other),
      ).features;
      if (intersection) {
        const point = toLatLng(intersection.geometry.coordinates);
        crossings.push({segment, point}, {segment: other, point});
      }
    }
  }
  return crossings;
}

function getOffsetM({segment, point}: SegmentPoint): number {
  return segment.offsetM + getDistanceM(segment.from, point);
}

function canSnap(vertex: SegmentPoint, target: SegmentPoint): boolean {
  if (getDistanceM(vertex.point, target.point) > SNAP_DISTANCE_M) {
    return false;
  }
  return (
    vertex.segment.pathIndex !== target.segment.pathIndex ||
    Math.abs(getOffsetM(vertex) - getOffsetM(target)) >= MIN_LOOP_LENGTH_M
  );
}

function projectPoint(point: LatLng, segment: PathSegment): SegmentPoint {
  const nearest = nearestPointOnLine(
    toLineString(segment),
    toGeoJsonPosition(point),
  );
  return {segment, point: toLatLng(nearest.geometry.coordinates)};
}

/** Snaps `vertex` to the nearest point of each path within `SNAP_DISTANCE_M`. */
function snapVertex(vertex: SegmentPoint, segmentIndex: SegmentIndex): Snap[] {
  const {point} = vertex;
  const targets = segmentIndex
    .findNear(point, SNAP_DISTANCE_M)
    .map(segment => projectPoint(point, segment))
    .filter(target => canSnap(vertex, target))
    .sort(
      (first, second) =>
        getDistanceM(point, first.point) - getDistanceM(point, second.point),
    );
  const targetsByPath = groupByKey(targets, ({segment}) => segment.pathIndex);
  return [...targetsByPath.values()].flatMap(([target]) =>
    target ? [{vertex: point, target}] : [],
  );
}

export function findSnaps(
  pathSegments: readonly PathSegment[],
  segmentIndex: SegmentIndex,
): Snap[] {
  const vertices = [
    ...pathSegments.map(segment => ({segment, point: segment.from})),
    ...pathSegments.slice(-1).map(segment => ({segment, point: segment.to})),
  ];
  return vertices.flatMap(vertex => snapVertex(vertex, segmentIndex));
}
