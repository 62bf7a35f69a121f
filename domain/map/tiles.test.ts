import fc from 'fast-check';

import {VIEWPORT} from '../../tests/support/mapBuilders';
import {containsPoint, getBoxSize} from './box';
import {getOverviewTile, listVisibleTiles, sortTiles} from './tiles';

const cameraArbitrary = fc.record({
  x: fc.integer({min: -5000, max: 5000}),
  y: fc.integer({min: -5000, max: 5000}),
  scale: fc.double({min: 0.05, max: 8, noNaN: true}),
});

it('covers every point of the screen', () => {
  const offsetArbitrary = fc.record({
    x: fc.integer({min: -200, max: 200}),
    y: fc.integer({min: -400, max: 400}),
  });

  fc.assert(
    fc.property(cameraArbitrary, offsetArbitrary, (camera, offset) => {
      const point = {
        x: camera.x + offset.x / camera.scale,
        y: camera.y + offset.y / camera.scale,
      };
      return listVisibleTiles(camera, VIEWPORT).some(tile =>
        containsPoint(tile, point),
      );
    }),
    {seed: 1},
  );
});

it('mounts at most 24 tiles at any scale', () => {
  fc.assert(
    fc.property(
      cameraArbitrary,
      camera => listVisibleTiles(camera, VIEWPORT).length <= 24,
    ),
    {seed: 1},
  );
});

it('keeps a tile unchanged during a pan', () => {
  const findOriginTile = x =>
    listVisibleTiles({x, y: 0, scale: 2}, VIEWPORT).find(
      tile => tile.key === '2:0:0',
    );
  const expected = {
    key: '2:0:0',
    scale: 2,
    minX: 0,
    minY: 0,
    maxX: 129,
    maxY: 129,
  };

  expect([findOriginTile(0), findOriginTile(90)]).toEqual([expected, expected]);
});

it('lists the tile under the camera first', () => {
  const camera = {x: 700, y: -300, scale: 2};

  const [firstTile] = listVisibleTiles(camera, VIEWPORT);

  expect(containsPoint(firstTile, camera)).toBe(true);
});

it('keeps the drawing order during a pan', () => {
  const listSortedTiles = x =>
    sortTiles(listVisibleTiles({x, y: 0, scale: 2}, VIEWPORT), 2);

  expect(listSortedTiles(20)).toEqual(listSortedTiles(-20));
});

it.each([1, 4])(
  'draws the tiles of the camera’s scale over those of scale %d',
  previousScale => {
    const tiles = [2, previousScale].map(
      scale => listVisibleTiles({x: 0, y: 0, scale}, VIEWPORT)[0],
    );

    expect(sortTiles(tiles, 2).map(tile => tile.scale)).toEqual([
      previousScale,
      2,
    ]);
  },
);

it('draws the overview of large grounds 512 points wide', () => {
  const tile = getOverviewTile({minX: 0, minY: 0, maxX: 9000, maxY: 3000});

  expect(getBoxSize(tile).width * tile.scale).toBeCloseTo(512);
});
