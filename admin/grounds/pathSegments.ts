import {destination} from '@turf/destination';
import Flatbush from 'flatbush';
import type {LineString} from 'geojson';

import {
  getDistanceM,
  type LatLng,
  toGeoJsonPosition,
} from '../../domain/geo/coordinates';
import {isSamePoint, toLatLng} from './geometry';

export interface Segment {
  from: LatLng;
  to: LatLng;
}

export interface PathSegment extends Segment {
  pathIndex: number;
  /** The distance along the path from its first vertex to `from`. */
  offsetM: number;
}

export interface SegmentIndex {
  /** Segments whose bounding box intersects that of `segment`. */
  findOverlapping(segment: Segment): PathSegment[];
  /** A superset of the segments within `radiusM` of `point`. */
  findNear(point: LatLng, radiusM: number): PathSegment[];
}

export function toLineString({from, to}: Segment): LineString {
  return {
    type: 'LineString',
    coordinates: [toGeoJsonPosition(from), toGeoJsonPosition(to)],
  };
}

/** Joins consecutive points, omitting segments of zero length. */
export function listSegments(points: readonly LatLng[]): Segment[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to && !isSamePoint(from, to) ? [{from, to}] : [];
  });
}

export function listPathSegments(
  path: readonly LatLng[],
  pathIndex: number,
): PathSegment[] {
  const segments: PathSegment[] = [];
  let offsetM = 0;
  for (const {from, to} of listSegments(path)) {
    segments.push({from, to, pathIndex, offsetM});
    offsetM += getDistanceM(from, to);
  }
  return segments;
}

function movePoint(point: LatLng, distanceM: number, bearing: number): LatLng {
  const {geometry} = destination(toGeoJsonPosition(point), distanceM, bearing, {
    units: 'meters',
  });
  return toLatLng(geometry.coordinates);
}

function getBoundingBox({from, to}: Segment): [number, number, number, number] {
  return [
    Math.min(from.lng, to.lng),
    Math.min(from.lat, to.lat),
    Math.max(from.lng, to.lng),
    Math.max(from.lat, to.lat),
  ];
}

/** `segments` must not be empty. */
export function createSegmentIndex(
  segments: readonly PathSegment[],
): SegmentIndex {
  const tree = new Flatbush(segments.length);
  for (const segment of segments) {
    tree.add(...getBoundingBox(segment));
  }
  tree.finish();

  function findOverlapping(segment: Segment): PathSegment[] {
    return tree
      .search(...getBoundingBox(segment))
      .flatMap(index => segments[index] ?? []);
  }

  function findNear(point: LatLng, radiusM: number): PathSegment[] {
    return findOverlapping({
      from: movePoint(point, 2 * radiusM, -135),
      to: movePoint(point, 2 * radiusM, 45),
    });
  }

  return {findOverlapping, findNear};
}
