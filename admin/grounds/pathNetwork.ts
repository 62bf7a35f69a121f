import {groupByKey, indexById} from '../../domain/collections';
import type {
  FestivalRecords,
  PathEdge,
  PathNode,
} from '../../domain/festival/schemas';
import {getDistanceM, type LatLng} from '../../domain/geo/coordinates';
import {createHashId} from '../recordIds';
import {findCrossings, findSnaps, type SegmentPoint} from './pathJunctions';
import {
  createSegmentIndex,
  listPathSegments,
  listSegments,
  type Segment,
} from './pathSegments';

export type PathNetwork = Pick<FestivalRecords, 'pathNodes' | 'pathEdges'>;

/** The id depends only on the coordinates, so editing one path leaves the other records unchanged. */
export function createPathNode({lat, lng}: LatLng): PathNode {
  return {id: createHashId(lat, lng), lat, lng};
}

function createPathEdge({from, to}: Segment): PathEdge {
  const firstId = createPathNode(from).id;
  const secondId = createPathNode(to).id;
  const [fromNode, toNode] =
    firstId < secondId ? [firstId, secondId] : [secondId, firstId];
  // Rounding up keeps the straight-line heuristic of A* admissible.
  const lengthM = Math.ceil(getDistanceM(from, to) * 100) / 100;
  return {id: createHashId(fromNode, toNode), fromNode, toNode, lengthM};
}

function splitSegment(
  {from, to}: Segment,
  junctions: readonly SegmentPoint[],
): Segment[] {
  const points = junctions
    .map(junction => junction.point)
    .sort(
      (first, second) => getDistanceM(from, first) - getDistanceM(from, second),
    );
  return listSegments([from, ...points, to]);
}

/** Splits `paths` where they cross, and joins each vertex to the paths within `SNAP_DISTANCE_M`. */
export function buildPathNetwork(paths: readonly LatLng[][]): PathNetwork {
  const segmentsByPath = paths.map(listPathSegments);
  const segments = segmentsByPath.flat();
  if (segments.length === 0) {
    return {pathNodes: [], pathEdges: []};
  }
  const segmentIndex = createSegmentIndex(segments);
  const snaps = segmentsByPath.flatMap(pathSegments =>
    findSnaps(pathSegments, segmentIndex),
  );
  const junctionsBySegment = groupByKey(
    [
      ...findCrossings(segments, segmentIndex),
      ...snaps.map(snap => snap.target),
    ],
    junction => junction.segment,
  );

  const edgeSegments = [
    ...segments.flatMap(segment =>
      splitSegment(segment, junctionsBySegment.get(segment) ?? []),
    ),
    ...snaps.flatMap(snap => listSegments([snap.vertex, snap.target.point])),
  ];
  const nodes = edgeSegments
    .flatMap(({from, to}) => [from, to])
    .map(createPathNode);
  return {
    pathNodes: [...indexById(nodes).values()],
    pathEdges: [...indexById(edgeSegments.map(createPathEdge)).values()],
  };
}
