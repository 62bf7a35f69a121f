import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

import type {PlanarPoint} from '../routing/pathGraph';
import type {Box} from './box';
import type {Shape} from './scene';

export function createShapeTest({
  points,
}: Shape): (point: PlanarPoint) => boolean {
  const closedRing = [...points, ...points.slice(0, 1)].map(({x, y}) => [x, y]);
  return ({x, y}) =>
    booleanPointInPolygon([x, y], {type: 'Polygon', coordinates: [closedRing]});
}

/** A pseudo-random value from -0.2 to 0.2 that depends on the arguments alone. */
function getJitter(first: number, second: number): number {
  return (
    (Math.abs(Math.sin(first * 12.9898 + second * 78.233) * 43_758) % 1) * 0.4 -
    0.2
  );
}

/**
 * Positions for the trees, tents or waves of `area` around `box`, on a staggered grid with jitter.
 * The grid is fixed to the scene, so neighbouring tiles agree on a symbol that spans both.
 */
export function listSymbolPoints(
  area: Shape,
  box: Box,
  spacingM: number,
  radiusM: number,
): PlanarPoint[] {
  const toCellIndex = (value: number): number => Math.round(value / spacingM);
  const firstRow = toCellIndex(Math.max(box.minY, area.box.minY)) - 1;
  const lastRow = toCellIndex(Math.min(box.maxY, area.box.maxY)) + 1;
  const firstColumn = toCellIndex(Math.max(box.minX, area.box.minX)) - 1;
  const lastColumn = toCellIndex(Math.min(box.maxX, area.box.maxX)) + 1;

  const points: PlanarPoint[] = [];
  for (let row = firstRow; row <= lastRow; row += 1) {
    const stagger = row % 2 === 0 ? 0 : 0.5;
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      points.push({
        x: (column + stagger + getJitter(column, row)) * spacingM,
        y: (row + getJitter(row, column)) * spacingM,
      });
    }
  }
  const isInside = createShapeTest(area);
  return points.filter(
    ({x, y}) =>
      isInside({x, y: y - radiusM}) &&
      isInside({x: x - radiusM, y: y + radiusM}) &&
      isInside({x: x + radiusM, y: y + radiusM}),
  );
}
