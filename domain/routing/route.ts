import {getDistanceM, type LatLng} from '../geo/coordinates';
import {getEdgePoint, snapToNearestEdge} from './edgeSnapping';
import type {PathGraph} from './pathGraph';
import {findShortestPath} from './shortestPath';

export interface Route {
  /** Starts at `from` and ends at `to`. Consecutive points may coincide. */
  points: LatLng[];
  distanceM: number;
  /** True when the route is a straight line that follows no path. */
  isEstimate: boolean;
}

/**
 * Routes from `from` to its nearest path, along the paths, and on to `to`. Returns the straight
 * line when no path connects the ends, or when it is shorter than the two off-path legs alone.
 */
export function findRoute(graph: PathGraph, from: LatLng, to: LatLng): Route {
  const straightRoute = {
    points: [from, to],
    distanceM: getDistanceM(from, to),
    isEstimate: true,
  };
  const start = snapToNearestEdge(graph, from);
  const goal = snapToNearestEdge(graph, to);
  if (!start || !goal) {
    return straightRoute;
  }

  const entryPoint = getEdgePoint(start);
  const exitPoint = getEdgePoint(goal);
  const offPathDistanceM =
    getDistanceM(from, entryPoint) + getDistanceM(exitPoint, to);
  if (straightRoute.distanceM < offPathDistanceM) {
    return straightRoute;
  }

  const path = findShortestPath(graph, start, goal);
  if (!path) {
    return straightRoute;
  }
  return {
    points: [from, entryPoint, ...path.points, exitPoint, to],
    distanceM: offPathDistanceM + path.distanceM,
    isEstimate: false,
  };
}
