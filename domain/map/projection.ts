import type {LatLng} from '../geo/coordinates';
import {METRES_PER_DEGREE, type PlanarPoint} from '../routing/pathGraph';

/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 256;

/** An equirectangular projection in metres from its origin. As on a screen, y grows southwards. */
export interface Projection {
  projectPoint(point: LatLng): PlanarPoint;
  unprojectPoint(point: PlanarPoint): LatLng;
  /** Converts points per metre to a Web Mercator zoom level. */
  toZoom(scale: number): number;
  toScale(zoom: number): number;
}

export function createProjection(origin: LatLng): Projection {
  const metresPerLongitude =
    METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const scaleAtZoomZero = WORLD_WIDTH / (360 * metresPerLongitude);
  return {
    projectPoint: ({lat, lng}) => ({
      x: (lng - origin.lng) * metresPerLongitude,
      y: (origin.lat - lat) * METRES_PER_DEGREE,
    }),
    unprojectPoint: ({x, y}) => ({
      lat: origin.lat - y / METRES_PER_DEGREE,
      lng: origin.lng + x / metresPerLongitude,
    }),
    toZoom: scale => Math.log2(scale / scaleAtZoomZero),
    toScale: zoom => scaleAtZoomZero * 2 ** zoom,
  };
}
