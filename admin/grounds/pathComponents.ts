import {groupByKey} from '../../domain/collections';
import type {PathNode} from '../../domain/festival/schemas';
import type {PathNetwork} from './pathNetwork';

export interface PathComponent {
  firstNode: PathNode;
  nodeIds: Set<string>;
  lengthM: number;
}

/** The connected components of the network, longest first. */
export function findPathComponents({
  pathNodes,
  pathEdges,
}: PathNetwork): PathComponent[] {
  const reversedEdges = pathEdges.map(edge => ({
    ...edge,
    fromNode: edge.toNode,
    toNode: edge.fromNode,
  }));
  const edgesByNodeId = groupByKey(
    [...pathEdges, ...reversedEdges],
    edge => edge.fromNode,
  );

  const components: PathComponent[] = [];
  const visitedIds = new Set<string>();
  for (const firstNode of pathNodes) {
    if (visitedIds.has(firstNode.id)) {
      continue;
    }
    const nodeIds = new Set([firstNode.id]);
    let twoWayLengthM = 0;
    // A Set iterator also visits the ids added during iteration, which makes this a breadth-first search.
    for (const nodeId of nodeIds) {
      visitedIds.add(nodeId);
      for (const edge of edgesByNodeId.get(nodeId) ?? []) {
        nodeIds.add(edge.toNode);
        twoWayLengthM += edge.lengthM;
      }
    }
    components.push({firstNode, nodeIds, lengthM: twoWayLengthM / 2});
  }
  return components.sort((first, second) => second.lengthM - first.lengthM);
}
