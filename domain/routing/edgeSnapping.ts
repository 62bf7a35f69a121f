import type {LatLng} from '../geo/coordinates';
import type {GraphEdge, PathGraph, PlanarPoint} from './pathGraph';

export interface EdgePosition extends PlanarPoint {
  edge: GraphEdge;
  /** 0 at `edge.from`, 1 at `edge.to`. */
  fraction: number;
}

export function getPlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function getEdgePoint({edge, fraction}: EdgePosition): LatLng {
  return {
    lat: interpolateValue(edge.from.point.lat, edge.to.point.lat, fraction),
    lng: interpolateValue(edge.from.point.lng, edge.to.point.lng, fraction),
  };
}

function snapToEdge(point: PlanarPoint, edge: GraphEdge): EdgePosition {
  const {from, to} = edge;
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const lineFraction = squaredLength === 0 ? 0 : dotProduct / squaredLength;
  const fraction = Math.min(1, Math.max(0, lineFraction));
  return {
    x: interpolateValue(from.x, to.x, fraction),
    y: interpolateValue(from.y, to.y, fraction),
    edge,
    fraction,
  };
}

/** Returns null when `graph` has no edges. */
export function snapToNearestEdge(
  graph: PathGraph,
  point: LatLng,
): EdgePosition | null {
  const origin = graph.projectPoint(point);
  const findEdges = (maxCount: number, radiusM: number): GraphEdge[] =>
    graph.spatialIndex
      ?.neighbors(origin.x, origin.y, maxCount, radiusM)
      .flatMap(index => graph.edges[index] ?? []) ?? [];

  const [firstEdge] = findEdges(1, Infinity);
  if (!firstEdge) {
    return null;
  }
  // The nearest bounding box need not hold the nearest edge, but its edge bounds the search radius.
  let nearest = snapToEdge(origin, firstEdge);
  let nearestDistanceM = getPlanarDistanceM(origin, nearest);
  for (const edge of findEdges(Infinity, nearestDistanceM)) {
    const candidate = snapToEdge(origin, edge);
    const distanceM = getPlanarDistanceM(origin, candidate);
    if (distanceM < nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}
