import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {distance} from '@turf/distance';
import {z} from 'zod';

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

export const boundsSchema = z.object({
  n: z.number(),
  s: z.number(),
  e: z.number(),
  w: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

/** Converts to GeoJSON axis order. */
export function toGeoJsonPosition({lat, lng}: LatLng): [number, number] {
  return [lng, lat];
}

/** Haversine distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  return distance(toGeoJsonPosition(from), toGeoJsonPosition(to), {
    units: 'meters',
  });
}

/** `polygon` is an open ring: its first vertex is not repeated at the end. */
export function isInsidePolygon(
  point: LatLng,
  polygon: readonly LatLng[],
): boolean {
  if (polygon.length < 3) {
    return false;
  }
  const closedRing = [...polygon, ...polygon.slice(0, 1)].map(
    toGeoJsonPosition,
  );
  return booleanPointInPolygon(toGeoJsonPosition(point), {
    type: 'Polygon',
    coordinates: [closedRing],
  });
}

/** Returns 0 for a point inside `bounds`. */
export function getDistanceToBoundsM(point: LatLng, bounds: Bounds): number {
  return getDistanceM(point, {
    lat: Math.min(bounds.n, Math.max(bounds.s, point.lat)),
    lng: Math.min(bounds.e, Math.max(bounds.w, point.lng)),
  });
}

const NEAR_GROUNDS_DISTANCE_M = 5000;

/** A festival without grounds data has no location, so no point is near it. */
export function isNearGrounds(point: LatLng, bounds: Bounds | null): boolean {
  return (
    bounds !== null &&
    getDistanceToBoundsM(point, bounds) <= NEAR_GROUNDS_DISTANCE_M
  );
}
