import type {PlanarPoint} from '../routing/pathGraph';
import {
  type Box,
  createBox,
  getBoundingBox,
  getBoxCentre,
  getBoxSize,
  type Size,
} from './box';

export const MAX_SCALE = 8;
/** Close enough to tell a point from its neighbours. */
const DETAIL_SCALE = 0.9;
const MAX_FIT_SCALE = 1.5;
const MIN_SCALE_FACTOR = 0.75;
/** Leaves room for a marker and its label at the edge of the framed area. */
const FRAME_PADDING = 48;
/** How far beyond each edge of the screen tiles and markers are mounted. */
export const OVERSCAN = 120;

/** `x` and `y` are the scene point at the centre of the view, and `scale` is in points per metre. */
export interface Camera extends PlanarPoint {
  scale: number;
}

/** The size of the view, and the heights that controls or a sheet cover. */
export interface Viewport extends Size {
  topInset: number;
  bottomInset: number;
}

function getFrameSize(viewport: Viewport): Size {
  const height = viewport.height - viewport.topInset - viewport.bottomInset;
  return {
    width: Math.max(FRAME_PADDING, viewport.width - 2 * FRAME_PADDING),
    height: Math.max(FRAME_PADDING, height - 2 * FRAME_PADDING),
  };
}

function getFitScale(box: Box, frame: Size): number {
  const {width, height} = getBoxSize(box);
  return Math.min(frame.width / width, frame.height / height, MAX_FIT_SCALE);
}

export function getMinScale(groundsBox: Box, size: Size): number {
  return getFitScale(groundsBox, size) * MIN_SCALE_FACTOR;
}

/** The scene point at the centre of the uncovered part of the view. */
export function getVisibleCentre(
  camera: Camera,
  {topInset, bottomInset}: Viewport,
): PlanarPoint {
  return {
    x: camera.x,
    y: camera.y + (topInset - bottomInset) / 2 / camera.scale,
  };
}

/** The inverse of `getVisibleCentre`. */
export function centrePoint(
  point: PlanarPoint,
  scale: number,
  {topInset, bottomInset}: Viewport,
): Camera {
  return {x: point.x, y: point.y - (topInset - bottomInset) / 2 / scale, scale};
}

export function framePoints(
  points: readonly PlanarPoint[],
  viewport: Viewport,
): Camera {
  const box = getBoundingBox(points);
  const scale = getFitScale(box, getFrameSize(viewport));
  return centrePoint(getBoxCentre(box), scale, viewport);
}

/** Centres `point`, and zooms in to `minScale` if the scale is lower. */
export function focusPoint(
  camera: Camera,
  point: PlanarPoint,
  viewport: Viewport,
  minScale: number = DETAIL_SCALE,
): Camera {
  return centrePoint(point, Math.max(camera.scale, minScale), viewport);
}

function getExcess(offset: number, limit: number): number {
  return Math.sign(offset) * Math.max(0, Math.abs(offset) - limit);
}

/** Pans by the least distance that brings `point` into the uncovered part of the view. */
export function revealPoint(
  camera: Camera,
  point: PlanarPoint,
  viewport: Viewport,
): Camera {
  const centre = getVisibleCentre(camera, viewport);
  const {width, height} = getFrameSize(viewport);
  return {
    x: camera.x + getExcess(point.x - centre.x, width / 2 / camera.scale),
    y: camera.y + getExcess(point.y - centre.y, height / 2 / camera.scale),
    scale: camera.scale,
  };
}

export function zoomCamera(
  camera: Camera,
  factor: number,
  minScale: number,
  viewport: Viewport,
): Camera {
  // Framing a route from outside the grounds can leave the scale below `minScale`.
  const lowerLimit = Math.min(minScale, camera.scale);
  const scale = Math.min(
    MAX_SCALE,
    Math.max(lowerLimit, camera.scale * factor),
  );
  return centrePoint(getVisibleCentre(camera, viewport), scale, viewport);
}

/** The part of the scene that is on the screen or within `OVERSCAN` of it. */
export function getRenderBox(camera: Camera, size: Size): Box {
  return createBox(
    camera,
    (size.width + 2 * OVERSCAN) / camera.scale,
    (size.height + 2 * OVERSCAN) / camera.scale,
  );
}
