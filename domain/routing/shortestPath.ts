import FlatQueue from 'flatqueue';

import type {LatLng} from '../geo/coordinates';
import {type EdgePosition, getPlanarDistanceM} from './edgeSnapping';
import {getGraphNode, type GraphNode, type PathGraph} from './pathGraph';

interface ShortestPath {
  /** The nodes passed, in order. */
  points: LatLng[];
  distanceM: number;
}

function tracePoints(
  lastNode: GraphNode,
  predecessors: readonly GraphNode[],
): LatLng[] {
  const points: LatLng[] = [];
  let node: GraphNode | undefined = lastNode;
  while (node) {
    points.push(node.point);
    node = predecessors[node.index];
  }
  return points.reverse();
}

/** `endNode` is either end of `position.edge`. */
function getDistanceToEndM(position: EdgePosition, endNode: GraphNode): number {
  const {edge, fraction} = position;
  return edge.lengthM * (endNode === edge.from ? fraction : 1 - fraction);
}

/** A* search. Returns null when no path connects `start` and `goal`. */
export function findShortestPath(
  graph: PathGraph,
  start: EdgePosition,
  goal: EdgePosition,
): ShortestPath | null {
  if (start.edge === goal.edge) {
    const edgeFraction = Math.abs(goal.fraction - start.fraction);
    return {points: [], distanceM: edgeFraction * start.edge.lengthM};
  }

  const nodeCount = graph.nodesById.size;
  const distancesM = new Array<number>(nodeCount);
  const predecessors = new Array<GraphNode>(nodeCount);
  const isVisited = new Array<boolean>(nodeCount);
  const queue = new FlatQueue<GraphNode>();
  for (const node of [start.edge.from, start.edge.to]) {
    const distanceM = getDistanceToEndM(start, node);
    distancesM[node.index] = distanceM;
    queue.push(node, distanceM + getPlanarDistanceM(node, goal));
  }

  for (let current = queue.pop(); current; current = queue.pop()) {
    if (isVisited[current.index]) {
      continue;
    }
    isVisited[current.index] = true;
    const currentDistanceM = distancesM[current.index] ?? Infinity;
    // Edges are straight, so the heuristic is exact at both ends of the goal's edge and the first end reached is the best.
    if (current === goal.edge.from || current === goal.edge.to) {
      return {
        points: tracePoints(current, predecessors),
        distanceM: currentDistanceM + getDistanceToEndM(goal, current),
      };
    }
    for (const {node, lengthM} of current.neighbours) {
      const distanceM = currentDistanceM + lengthM;
      if (distanceM < (distancesM[node.index] ?? Infinity)) {
        distancesM[node.index] = distanceM;
        predecessors[node.index] = current;
        queue.push(node, distanceM + getPlanarDistanceM(node, goal));
      }
    }
  }
  return null;
}

function getNodePosition(graph: PathGraph, nodeId: string): EdgePosition {
  const node = getGraphNode(graph.nodesById, nodeId);
  const edge = {from: node, to: node, lengthM: 0};
  return {x: node.x, y: node.y, edge, fraction: 0};
}

export function findPathBetweenNodes(
  graph: PathGraph,
  fromNodeId: string,
  toNodeId: string,
): ShortestPath | null {
  return findShortestPath(
    graph,
    getNodePosition(graph, fromNodeId),
    getNodePosition(graph, toNodeId),
  );
}
