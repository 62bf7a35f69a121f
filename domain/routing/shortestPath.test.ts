import fc from 'fast-check';
import createGraph from 'ngraph.graph';
import {aStar} from 'ngraph.path';

import {buildPoint} from '../../tests/support/festivalBuilders';
import {getDistanceM} from '../geo/coordinates';
import {getEdgePoint, snapToNearestEdge} from './edgeSnapping';
import {createPathGraph} from './pathGraph';
import {findPathBetweenNodes, findShortestPath} from './shortestPath';

const NODE_COUNT = 20;
const RUN_PARAMETERS = {seed: 20270625, numRuns: 300};

const offsetArbitrary = fc.integer({min: -700, max: 700});
const pointArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([eastM, northM]) => buildPoint(eastM, northM));
const nodeIdArbitrary = fc.nat(NODE_COUNT - 1).map(String);
const networkArbitrary = fc
  .tuple(
    fc.array(pointArbitrary, {minLength: NODE_COUNT, maxLength: NODE_COUNT}),
    fc.array(fc.tuple(nodeIdArbitrary, nodeIdArbitrary), {
      minLength: 10,
      maxLength: 50,
      size: 'max',
    }),
  )
  .map(([points, idPairs]) => {
    const nodes = points.map((point, index) => ({id: `${index}`, ...point}));
    const edges = idPairs.map(([from, to]) =>
      buildEdge(nodes[from], nodes[to]),
    );
    return {nodes, edges};
  });

function buildEdge(from, to) {
  return {
    id: `${from.id}-${to.id}`,
    fromNode: from.id,
    toNode: to.id,
    lengthM: getDistanceM(from, to),
  };
}

function sumLengthM(points) {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistanceM(points[index], point), 0);
}

/** The length of ngraph.path's result, or Infinity when it finds no path. */
function findReferenceDistanceM(nodes, edges, fromId, toId) {
  const graph = createGraph();
  nodes.forEach(node => graph.addNode(node.id, node));
  edges.forEach(edge => graph.addLink(edge.fromNode, edge.toNode, edge));
  const path = aStar(graph, {
    distance: (_from, _to, link) => link.data.lengthM,
  }).find(fromId, toId);
  return path.length === 0 ? Infinity : sumLengthM(path.map(({data}) => data));
}

describe('findPathBetweenNodes', () => {
  it('finds the same length as ngraph.path', () => {
    fc.assert(
      fc.property(
        networkArbitrary,
        nodeIdArbitrary,
        nodeIdArbitrary,
        ({nodes, edges}, fromId, toId) => {
          const graph = createPathGraph(nodes, edges);

          const path = findPathBetweenNodes(graph, fromId, toId);

          expect(path?.distanceM ?? Infinity).toBeCloseTo(
            findReferenceDistanceM(nodes, edges, fromId, toId),
            3,
          );
        },
      ),
      RUN_PARAMETERS,
    );
  });

  it('returns points whose segments add up to distanceM', () => {
    fc.assert(
      fc.property(networkArbitrary, nodeIdArbitrary, ({nodes, edges}, toId) => {
        const graph = createPathGraph(nodes, edges);

        const path = findPathBetweenNodes(graph, '0', toId);

        fc.pre(path !== null);
        expect(sumLengthM(path.points)).toBeCloseTo(path.distanceM, 3);
      }),
      RUN_PARAMETERS,
    );
  });
});

describe('findShortestPath', () => {
  it('finds the same length as ngraph.path with the snapped ends added as nodes', () => {
    fc.assert(
      fc.property(
        networkArbitrary,
        pointArbitrary,
        pointArbitrary,
        ({nodes, edges}, from, to) => {
          const graph = createPathGraph(nodes, edges);
          const start = snapToNearestEdge(graph, from);
          const goal = snapToNearestEdge(graph, to);
          fc.pre(start.edge !== goal.edge);
          const startNode = {id: 'start', ...getEdgePoint(start)};
          const goalNode = {id: 'goal', ...getEdgePoint(goal)};
          const expectedM = findReferenceDistanceM(
            [...nodes, startNode, goalNode],
            [
              ...edges,
              buildEdge(startNode, nodes[start.edge.from.index]),
              buildEdge(startNode, nodes[start.edge.to.index]),
              buildEdge(goalNode, nodes[goal.edge.from.index]),
              buildEdge(goalNode, nodes[goal.edge.to.index]),
            ],
            'start',
            'goal',
          );

          const path = findShortestPath(graph, start, goal);

          expect(path?.distanceM ?? Infinity).toBeCloseTo(expectedM, 0);
        },
      ),
      RUN_PARAMETERS,
    );
  });
});
