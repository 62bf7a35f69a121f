import {lineIntersect} from '@turf/line-intersect';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';

import {groupByKey} from '../../domain/collections';
import {
  getDistanceM,
  type LatLng,
  toPosition,
} from '../../domain/geo/coordinates';
import {toLatLng} from './geometry';
import {
  type PathSegment,
  type SegmentIndex,
  toLineString,
} from './pathSegments';

export const SNAP_DISTANCE_M = 3;
/** A path end snaps to its own path only when that closes a loop of at least this length. */
const MIN_LOOP_LENGTH_M = 4 * SNAP_DISTANCE_M;

export interface SegmentPoint {
  segment: PathSegment;
  point: LatLng;
}

export interface Snap {
  pathEnd: LatLng;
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

function canSnap(pathEnd: SegmentPoint, target: SegmentPoint): boolean {
  if (getDistanceM(pathEnd.point, target.point) > SNAP_DISTANCE_M) {
    return false;
  }
  return (
    pathEnd.segment.pathIndex !== target.segment.pathIndex ||
    Math.abs(getOffsetM(pathEnd) - getOffsetM(target)) >= MIN_LOOP_LENGTH_M
  );
}

function projectPoint(point: LatLng, segment: PathSegment): SegmentPoint {
  const nearest = nearestPointOnLine(toLineString(segment), toPosition(point));
  return {segment, point: toLatLng(nearest.geometry.coordinates)};
}

/** Snaps `pathEnd` to the nearest point of each path within `SNAP_DISTANCE_M`. */
function snapPathEnd(
  pathEnd: SegmentPoint,
  segmentIndex: SegmentIndex,
): Snap[] {
  const {point} = pathEnd;
  const targets = segmentIndex
    .findNear(point, SNAP_DISTANCE_M)
    .map(segment => projectPoint(point, segment))
    .filter(target => canSnap(pathEnd, target))
    .sort(
      (first, second) =>
        getDistanceM(point, first.point) - getDistanceM(point, second.point),
    );
  const targetsByPath = groupByKey(targets, ({segment}) => segment.pathIndex);
  return [...targetsByPath.values()].flatMap(([target]) =>
    target ? [{pathEnd: point, target}] : [],
  );
}

export function findSnaps(
  pathSegments: readonly PathSegment[],
  segmentIndex: SegmentIndex,
): Snap[] {
  const [first] = pathSegments;
  const last = pathSegments.at(-1);
  if (!first || !last) {
    return [];
  }
  return [
    ...snapPathEnd({segment: first, point: first.from}, segmentIndex),
    ...snapPathEnd({segment: last, point: last.to}, segmentIndex),
  ];
}
