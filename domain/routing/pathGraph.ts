import Flatbush from 'flatbush';

import type {PathEdge, PathNode} from '../festival/schemas';
import type {LatLng} from '../geo/coordinates';

export const METRES_PER_DEGREE = 111_195;

/** Equirectangular coordinates in metres. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface GraphNode extends PlanarPoint {
  index: number;
  point: LatLng;
  neighbours: {node: GraphNode; lengthM: number}[];
}

/** A straight segment that can be walked in both directions. */
export interface GraphEdge {
  from: GraphNode;
  to: GraphNode;
  lengthM: number;
}

export interface PathNetwork {
  nodesById: Map<string, GraphNode>;
  edges: GraphEdge[];
  projectPoint: (point: LatLng) => PlanarPoint;
}

export interface PathGraph extends PathNetwork {
  /** Bounding boxes of `edges`; null when there are none. */
  spatialIndex: Flatbush | null;
}

/** Scales longitude at the latitude nearest a pole, so that the A* heuristic never overestimates. */
function createProjection(
  points: readonly LatLng[],
): PathNetwork['projectPoint'] {
  const maxLatitude = points.reduce(
    (maximum, {lat}) => Math.max(maximum, Math.abs(lat)),
    0,
  );
  const longitudeScale = Math.cos((maxLatitude * Math.PI) / 180);
  return ({lat, lng}) => ({
    x: lng * METRES_PER_DEGREE * longitudeScale,
    y: lat * METRES_PER_DEGREE,
  });
}

function createSpatialIndex(edges: readonly GraphEdge[]): Flatbush | null {
  if (edges.length === 0) {
    return null;
  }
  const spatialIndex = new Flatbush(edges.length);
  for (const {from, to} of edges) {
    spatialIndex.add(
      Math.min(from.x, to.x),
      Math.min(from.y, to.y),
      Math.max(from.x, to.x),
      Math.max(from.y, to.y),
    );
  }
  spatialIndex.finish();
  return spatialIndex;
}

export function getGraphNode(
  nodesById: PathGraph['nodesById'],
  nodeId: string,
): GraphNode {
  const node = nodesById.get(nodeId);
  if (!node) {
    throw new Error(`node id "${nodeId}" is not in pathNodes`);
  }
  return node;
}

export function createPathNetwork(
  pathNodes: readonly PathNode[],
  pathEdges: readonly PathEdge[],
): PathNetwork {
  const projectPoint = createProjection(pathNodes);
  const nodesById = new Map<string, GraphNode>();
  pathNodes.forEach(({id, lat, lng}, index) => {
    const point = {lat, lng};
    const {x, y} = projectPoint(point);
    nodesById.set(id, {x, y, index, point, neighbours: []});
  });

  const edges = pathEdges.map(({fromNode, toNode, lengthM}) => ({
    from: getGraphNode(nodesById, fromNode),
    to: getGraphNode(nodesById, toNode),
    lengthM,
  }));
  for (const {from, to, lengthM} of edges) {
    from.neighbours.push({node: to, lengthM});
    to.neighbours.push({node: from, lengthM});
  }

  return {nodesById, edges, projectPoint};
}

export function addSpatialIndex(network: PathNetwork): PathGraph {
  return {...network, spatialIndex: createSpatialIndex(network.edges)};
}

export function createPathGraph(
  pathNodes: readonly PathNode[],
  pathEdges: readonly PathEdge[],
): PathGraph {
  return addSpatialIndex(createPathNetwork(pathNodes, pathEdges));
}
