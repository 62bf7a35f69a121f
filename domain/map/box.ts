import type {PlanarPoint} from '../routing/pathGraph';

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `points` must not be empty. */
export function getBoundingBox(points: readonly PlanarPoint[]): Box {
  const box = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  for (const {x, y} of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

export function createBox(
  centre: PlanarPoint,
  width: number,
  height: number,
): Box {
  return {
    minX: centre.x - width / 2,
    minY: centre.y - height / 2,
    maxX: centre.x + width / 2,
    maxY: centre.y + height / 2,
  };
}

export function expandBox(box: Box, margin: number): Box {
  return {
    minX: box.minX - margin,
    minY: box.minY - margin,
    maxX: box.maxX + margin,
    maxY: box.maxY + margin,
  };
}

export function getBoxCentre(box: Box): PlanarPoint {
  return {x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2};
}

export function getBoxSize(box: Box): Size {
  return {width: box.maxX - box.minX, height: box.maxY - box.minY};
}

export function containsPoint(box: Box, {x, y}: PlanarPoint): boolean {
  return box.minX <= x && x <= box.maxX && box.minY <= y && y <= box.maxY;
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}
