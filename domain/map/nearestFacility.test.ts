import {buildPoint} from '../../tests/support/festivalBuilders';
import {buildFacility, buildPathRecords} from '../../tests/support/mapBuilders';
import {createPathGraph} from '../routing/pathGraph';
import {findFacilityByShortestWalk} from './nearestFacility';

const facilities = [
  buildFacility({name: 'Along the path', ...buildPoint(150, 0)}),
  buildFacility({name: 'Across the lake', ...buildPoint(0, 100)}),
];

it('prefers a short walk to a short straight line', () => {
  const {pathNodes, pathEdges} = buildPathRecords([
    buildPoint(0, 0),
    buildPoint(300, 0),
    buildPoint(300, 100),
    buildPoint(0, 100),
  ]);
  const graph = createPathGraph(pathNodes, pathEdges);

  expect(
    findFacilityByShortestWalk(graph, facilities, buildPoint(0, 0)).name,
  ).toBe('Along the path');
});

it('takes the closest facility on grounds without paths', () => {
  const graph = createPathGraph([], []);

  expect(
    findFacilityByShortestWalk(graph, facilities, buildPoint(0, 0)).name,
  ).toBe('Across the lake');
});
