import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {listSymbolPoints} from '../../../../domain/map/areaSymbols';
import type {AreaShape} from '../../../../domain/map/scene';
import type {TileArea} from '../../../../domain/map/tiles';
import {getMapPalette} from '../../../theme/mapPalette';
import {useTheme} from '../../../theme/useTheme';
import {formatPoint, formatPolygon} from './svgPaths';

/** In points at a scale of 1. Symbols grow with the square root of the scale, up to the limit. */
const SYMBOL_RADIUS = 5.5;
const MAX_SYMBOL_RADIUS = 10;

interface AreaSymbol {
  /** The distance between two symbols, in radii. */
  spacing: number;
  /** Path data relative to the centre of a symbol of radius `r`. */
  formatOutline(r: number): string;
}

const TREE: AreaSymbol = {
  spacing: 3.4,
  formatOutline: r =>
    `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
};
const TENT: AreaSymbol = {
  spacing: 5,
  formatOutline: r =>
    `m0 ${-0.8 * r}l${r} ${1.5 * r}h${-0.7 * r}l${-0.3 * r} ${-0.7 * r}l${-0.3 * r} ${0.7 * r}h${-0.7 * r}z`,
};
const WAVE: AreaSymbol = {
  spacing: 5,
  formatOutline: r =>
    `m${-r} 0q${r / 2} ${-r / 2} ${r} 0t${r} 0v${r / 4}q${-r / 2} ${r / 2} ${-r} 0t${-r} 0z`,
};
const SYMBOLS = {woodland: TREE, campsite: TENT, lake: WAVE};

function formatSymbols(
  area: AreaShape,
  symbol: AreaSymbol,
  tile: TileArea,
): string {
  const radius = Math.min(
    MAX_SYMBOL_RADIUS,
    SYMBOL_RADIUS * Math.sqrt(tile.scale),
  );
  const radiusM = radius / tile.scale;
  const outline = symbol.formatOutline(radiusM);
  return listSymbolPoints(area, tile, radiusM * symbol.spacing, radiusM)
    .map(point => `M${formatPoint(point)}${outline}`)
    .join('');
}

interface AreaPathsProps extends TileArea {
  area: AreaShape;
}

export const AreaPaths = memo(function AreaPathsContent({
  area,
  ...tile
}: AreaPathsProps): ReactElement {
  const colors = getMapPalette(useTheme()).areas[area.kind];
  const {scale} = tile;
  return (
    <>
      <Path
        d={formatPolygon(area)}
        fill={colors.fill}
        stroke={colors.outline}
        strokeWidth={1.25 / scale}
        strokeDasharray={
          area.kind === 'boundary' ? [4 / scale, 5 / scale] : undefined
        }
      />
      {area.kind !== 'boundary' && (
        <Path
          d={formatSymbols(area, SYMBOLS[area.kind], tile)}
          fill={colors.symbol}
        />
      )}
    </>
  );
});
