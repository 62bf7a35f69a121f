import {toGeoJsonPosition} from '../../domain/geo/coordinates';
import {buildPoint} from '../../tests/support/festivalBuilders';
import {toLatLng} from './geometry';
import {findPathComponents} from './pathComponents';
import {buildPathNetwork} from './pathNetwork';

function buildPath(...offsets) {
  return offsets.map(offset =>
    toLatLng(toGeoJsonPosition(buildPoint(...offset))),
  );
}

function listEdgeLengths(...paths) {
  return buildPathNetwork(paths)
    .pathEdges.map(edge => Math.round(edge.lengthM))
    .sort((first, second) => first - second);
}

const EAST_PATH = buildPath([0, 0], [100, 0]);

it('splits both paths at a crossing', () => {
  expect(listEdgeLengths(EAST_PATH, buildPath([30, -10], [30, 20]))).toEqual([
    10, 20, 30, 70,
  ]);
});

it('joins a path that ends 2 m short of another', () => {
  expect(listEdgeLengths(EAST_PATH, buildPath([30, 2], [30, 52]))).toEqual([
    2, 30, 50, 70,
  ]);
});

it('closes a loop that ends 2 m short of its own path', () => {
  expect(
    listEdgeLengths(buildPath([0, 0], [100, 0], [100, 42], [40, 42], [40, 2])),
  ).toEqual([2, 40, 40, 42, 60, 60]);
});

it('adds no shortcut between close vertices of one path', () => {
  expect(listEdgeLengths(buildPath([0, 0], [1, 0], [1, 1], [2, 1]))).toEqual([
    1, 1, 1,
  ]);
});

it('stores a path that is drawn in both directions once', () => {
  expect(listEdgeLengths(EAST_PATH, EAST_PATH.toReversed())).toEqual([100]);
});

it('ignores a repeated vertex', () => {
  expect(listEdgeLengths(buildPath([0, 0], [0, 0], [100, 0]))).toEqual([100]);
});

it.each([
  ['shares an end', buildPath([100, 0], [100, 50]), 1],
  ['ends exactly on it', buildPath([30, 0], [30, 50]), 1],
  ['starts 2.8 m beyond its end', buildPath([102.8, 0], [150, 0]), 1],
  ['bends within 2 m of it', buildPath([0, 50], [50, 2], [100, 50]), 1],
  ['ends 3.3 m from it', buildPath([30, 3.3], [30, 50]), 2],
])(
  'counts the components when a second path %s',
  (_description, path, expected) => {
    expect(
      findPathComponents(buildPathNetwork([EAST_PATH, path])),
    ).toHaveLength(expected);
  },
);

it('keeps the ids of a path when another is added before it', () => {
  const {pathEdges} = buildPathNetwork([
    buildPath([0, 50], [100, 50]),
    EAST_PATH,
  ]);

  expect(pathEdges).toContainEqual(buildPathNetwork([EAST_PATH]).pathEdges[0]);
});

it('returns an empty network for no paths', () => {
  expect(buildPathNetwork([])).toEqual({pathNodes: [], pathEdges: []});
});
