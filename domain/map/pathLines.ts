import type {LatLng} from '../geo/coordinates';
import type {GraphNode, PathNetwork} from '../routing/pathGraph';

/** Joins edges into lines that end at junctions, so that a view draws hundreds of lines, not thousands. */
export function listPathLines({nodesById}: PathNetwork): LatLng[][] {
  const visitedEdgeKeys = new Set<number>();

  function getEdgeKey(from: GraphNode, to: GraphNode): number {
    return (
      Math.min(from.index, to.index) * nodesById.size +
      Math.max(from.index, to.index)
    );
  }

  function findUnvisitedNeighbour(from: GraphNode): GraphNode | undefined {
    return from.neighbours.find(
      ({node}) => !visitedEdgeKeys.has(getEdgeKey(from, node)),
    )?.node;
  }

  function traceLine(start: GraphNode): LatLng[] {
    const line = [start.point];
    let current = start;
    let next = findUnvisitedNeighbour(start);
    while (next) {
      visitedEdgeKeys.add(getEdgeKey(current, next));
      line.push(next.point);
      current = next;
      next =
        current.neighbours.length === 2
          ? findUnvisitedNeighbour(current)
          : undefined;
    }
    return line;
  }

  const nodes = [...nodesById.values()];
  const endNodes = nodes.filter(node => node.neighbours.length !== 2);
  const lines: LatLng[][] = [];
  // After the end nodes, only the edges of closed loops remain.
  for (const node of [...endNodes, ...nodes]) {
    while (findUnvisitedNeighbour(node)) {
      lines.push(traceLine(node));
    }
  }
  return lines;
}
