import {getPlanarDistanceM} from '../routing/edgeSnapping';
import {compareTexts} from '../text/textFormat';
import {type Box, expandBox, getBoxCentre, getBoxSize, type Size} from './box';
import {type Camera, getRenderBox} from './camera';

const TILE_SIZE = 256;
/** Tiles overlap, so that no seam shows at a fractional offset. */
const TILE_OVERLAP = 2;
const OVERVIEW_SIZE = 512;
const OVERVIEW_MARGIN_M = 150;

/** A part of the scene, drawn at `scale` points per metre. */
export interface TileArea extends Box {
  scale: number;
}

interface MapTile extends TileArea {
  key: string;
}

/** At the camera's exact scale, the nearest to its centre first. Panning keeps the tiles that stay in view. */
export function listVisibleTiles(camera: Camera, size: Size): MapTile[] {
  const {scale} = camera;
  const {minX, minY, maxX, maxY} = getRenderBox(camera, size);
  const sideM = TILE_SIZE / scale;
  const overlapM = TILE_OVERLAP / scale;
  const tiles: MapTile[] = [];
  for (let row = Math.floor(minY / sideM); row * sideM < maxY; row += 1) {
    for (
      let column = Math.floor(minX / sideM);
      column * sideM < maxX;
      column += 1
    ) {
      tiles.push({
        key: `${scale}:${column}:${row}`,
        scale,
        minX: column * sideM,
        minY: row * sideM,
        maxX: (column + 1) * sideM + overlapM,
        maxY: (row + 1) * sideM + overlapM,
      });
    }
  }
  const getCameraDistanceM = (tile: MapTile): number =>
    getPlanarDistanceM(getBoxCentre(tile), camera);
  return tiles.sort(
    (first, second) => getCameraDistanceM(first) - getCameraDistanceM(second),
  );
}

/** In drawing order, with the tiles of `scale` on top. A pan does not change it, because a reordered view is removed and inserted again. */
export function sortTiles<Tile extends MapTile>(
  tiles: readonly Tile[],
  scale: number,
): Tile[] {
  const getZIndex = (tile: Tile): number => (tile.scale === scale ? 1 : 0);
  return [...tiles].sort(
    (first, second) =>
      getZIndex(first) - getZIndex(second) ||
      compareTexts(first.key, second.key),
  );
}

/** The whole grounds at a low resolution. It shows wherever a gesture outruns the other tiles. */
export function getOverviewTile(groundsBox: Box): TileArea {
  const box = expandBox(groundsBox, OVERVIEW_MARGIN_M);
  const {width, height} = getBoxSize(box);
  return {
    ...box,
    scale: OVERVIEW_SIZE / Math.max(width, height),
  };
}
