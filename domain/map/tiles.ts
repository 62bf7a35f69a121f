import {type Box, expandBox, getBoxSize, type Size} from './box';
import {type Camera, getRenderBox} from './camera';

const TILE_SIZE = 256;
/** Tiles overlap, so that no seam shows at a fractional offset. */
const TILE_OVERLAP = 2;
const OVERVIEW_SIZE = 512;
const OVERVIEW_MARGIN_M = 150;

/** A part of the scene, drawn at `scale` points per metre. */
export interface MapTile extends Box {
  key: string;
  scale: number;
}

/** Tiles are drawn at the camera's exact scale. Panning keeps the tiles that stay in view. */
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
        key: `${column}:${row}`,
        scale,
        minX: column * sideM,
        minY: row * sideM,
        maxX: (column + 1) * sideM + overlapM,
        maxY: (row + 1) * sideM + overlapM,
      });
    }
  }
  return tiles;
}

/** The whole grounds at a low resolution. It shows wherever a gesture outruns the other tiles. */
export function getOverviewTile(groundsBox: Box): MapTile {
  const box = expandBox(groundsBox, OVERVIEW_MARGIN_M);
  const {width, height} = getBoxSize(box);
  return {
    ...box,
    key: 'overview',
    scale: OVERVIEW_SIZE / Math.max(width, height),
  };
}
