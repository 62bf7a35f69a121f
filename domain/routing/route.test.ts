import {buildPoint} from '../../tests/support/festivalBuilders';
import {getDistanceM} from '../geo/coordinates';
import {createPathGraph} from './pathGraph';
import {findRoute} from './route';

/** Each path lists its vertices as "eastM,northM"; equal vertices are one node. */
function buildGraph(...paths: string[]) {
  const parseVertex = (id: string) => {
    const [eastM, northM] = id.split(',').map(Number);
    return {id, ...buildPoint(eastM, northM)};
  };
  const nodes = [...new Set(paths.flatMap(path => path.split(' ')))].map(
    parseVertex,
  );
  const edges = paths.flatMap(path => {
    const vertices = path.split(' ').map(parseVertex);
    return vertices.slice(1).map((to, index) => ({
      id: `${vertices[index].id} ${to.id}`,
      fromNode: vertices[index].id,
      toNode: to.id,
      lengthM: getDistanceM(vertices[index], to),
    }));
  });
  return createPathGraph(nodes, edges);
}

function matchPoint(eastM: number, northM: number) {
  const {lat, lng} = buildPoint(eastM, northM);
  return {lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6)};
}

const CORNER_PATH = '0,0 100,0 100,100';

describe('findRoute', () => {
  it('lists the ends, the snapped points and the nodes between them', () => {
    const graph = buildGraph(CORNER_PATH);

    const route = findRoute(graph, buildPoint(20, -10), buildPoint(105, 70));

    expect(route.points).toEqual([
      matchPoint(20, -10),
      matchPoint(20, 0),
      matchPoint(100, 0),
      matchPoint(100, 70),
      matchPoint(105, 70),
    ]);
  });

  it.each([
    [
      'adds the legs to and from the path',
      [CORNER_PATH],
      [20, -10],
      [105, 70],
      165,
    ],
    [
      'walks edges against their direction',
      [CORNER_PATH],
      [100, 70],
      [20, 0],
      150,
    ],
    [
      'stays on an edge that both ends snap to',
      [CORNER_PATH],
      [70, 5],
      [30, -5],
      50,
    ],
    [
      'snaps to the end node from beyond a path',
      [CORNER_PATH],
      [-30, -40],
      [100, 100],
      250,
    ],
    [
      'takes the shorter side of a loop',
      [CORNER_PATH, '100,100 0,100 0,0'],
      [40, 0],
      [90, 100],
      170,
    ],
    [
      'crosses an edge of zero length',
      ['0,0 50,0 50.0,0 100,0'],
      [50, 10],
      [100, 0],
      60,
    ],
    [
      'snaps to the nearest edge, not the nearest bounding box',
      ['0,0 300,400 310,400 310,0'],
      [290, 10],
      [310, 200],
      210,
    ],
  ])('%s', (_behaviour, paths, from, to, expectedM) => {
    const graph = buildGraph(...paths);

    const route = findRoute(graph, buildPoint(...from), buildPoint(...to));

    expect(route).toMatchObject({
      distanceM: expect.closeTo(expectedM, 1),
      isEstimate: false,
    });
  });

  it.each([
    ['there are no paths', []],
    ['no path connects the ends', ['0,0 10,0', '30,40 40,40']],
    ['the ends are closer to each other than to a path', ['0,200 100,200']],
  ])('estimates a straight line when %s', (_condition, paths) => {
    const from = buildPoint(0, 0);
    const to = buildPoint(30, 40);

    expect(findRoute(buildGraph(...paths), from, to)).toEqual({
      points: [from, to],
      distanceM: expect.closeTo(50, 1),
      isEstimate: true,
    });
  });

  it('has zero length from a point to itself', () => {
    const point = buildPoint(50, 20);

    expect(findRoute(buildGraph(CORNER_PATH), point, point).distanceM).toBe(0);
  });
});
