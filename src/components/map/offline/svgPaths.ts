import {weakMapMemoize} from '@reduxjs/toolkit';

import {expandBox, intersectsBox} from '../../../../domain/map/box';
import type {Shape} from '../../../../domain/map/scene';
import type {TileArea} from '../../../../domain/map/tiles';
import type {PlanarPoint} from '../../../../domain/routing/pathGraph';

/** How far a stroke or a symbol can reach beyond its shape, in points. */
const MAX_OVERHANG = 12;

export function isInTile(shape: Shape, tile: TileArea): boolean {
  return intersectsBox(shape.box, expandBox(tile, MAX_OVERHANG / tile.scale));
}

export function formatPoint({x, y}: PlanarPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Memoised, because a shape has the same path data in every tile and at every scale. */
export const formatLine = weakMapMemoize(
  ({points}: Shape): string => `M${points.map(formatPoint).join('L')}`,
);

export function formatPolygon(shape: Shape): string {
  return `${formatLine(shape)}Z`;
}
