import {centerOfMass} from '@turf/center-of-mass';
import {pointOnFeature} from '@turf/point-on-feature';
import type {Polygon, Position} from 'geojson';

import {
  isInsidePolygon,
  type LatLng,
  toGeoJsonPosition,
} from '../../domain/geo/coordinates';
import type {GroundsGeometry} from './groundsFeature';

/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;

function roundCoordinate(degrees: number): number {
  // Adding 0 turns -0 into 0, which is how JSON stores it.
  return Number(degrees.toFixed(COORDINATE_DECIMALS)) + 0;
}

export function toLatLng([lng = 0, lat = 0]: Position): LatLng {
  return {lat: roundCoordinate(lat), lng: roundCoordinate(lng)};
}

export function isSamePoint(first: LatLng, second: LatLng): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export function toOpenRing(ring: readonly Position[]): LatLng[] {
  const points = ring.map(toLatLng);
  const [first] = points;
  const last = points.at(-1);
  return first && last && isSamePoint(first, last)
    ? points.slice(0, -1)
    : points;
}

export function toPolygon(openRing: readonly LatLng[]): Polygon {
  const closedRing = [...openRing, ...openRing.slice(0, 1)];
  return {type: 'Polygon', coordinates: [closedRing.map(toGeoJsonPosition)]};
}

export function listPoints({type, coordinates}: GroundsGeometry): LatLng[] {
  if (type === 'Point') {
    return [toLatLng(coordinates)];
  }
  return type === 'MultiPoint' ? coordinates.map(toLatLng) : [];
}

export function listLines({type, coordinates}: GroundsGeometry): LatLng[][] {
  if (type === 'LineString') {
    return [coordinates.map(toLatLng)];
  }
  return type === 'MultiLineString'
    ? coordinates.map(line => line.map(toLatLng))
    : [];
}

/** The outer ring of each polygon, open. Holes are dropped. */
export function listRings({type, coordinates}: GroundsGeometry): LatLng[][] {
  if (type === 'Polygon') {
    return [toOpenRing(coordinates[0])];
  }
  return type === 'MultiPolygon'
    ? coordinates.map(([outerRing]) => toOpenRing(outerRing))
    : [];
}

export function listVertices(geometry: GroundsGeometry): LatLng[] {
  return [
    listPoints(geometry),
    ...listLines(geometry),
    ...listRings(geometry),
  ].flat();
}

/** The centre of mass, or a point on the polygon when a concave outline excludes that. */
export function findRingCentre(openRing: readonly LatLng[]): LatLng {
  const polygon = toPolygon(openRing);
  const centre = toLatLng(centerOfMass(polygon).geometry.coordinates);
  return isInsidePolygon(centre, openRing)
    ? centre
    : toLatLng(pointOnFeature(polygon).geometry.coordinates);
}
