import type {LatLng} from '../geo/coordinates';
import type {PlanarPoint} from '../routing/pathGraph';
import {getBoxCentre} from './box';
import {
  type Camera,
  centrePoint,
  focusPoint,
  framePoints,
  getVisibleCentre,
  revealPoint,
  type Viewport,
} from './camera';
import type {MapScene} from './scene';

/** Below this scale a route preview would show too little of its destination. */
const MIN_PREVIEW_SCALE = 0.3;
/** A route keeps the current scale while it fills this much of its frame. The padding holds the excess. */
const MIN_ROUTE_FILL_FRACTION = 0.8;
const MAX_ROUTE_FILL_FRACTION = 1.08;

export type CameraGoal =
  | {kind: 'grounds'}
  | {kind: 'reveal'; point: LatLng}
  | {kind: 'focus'; point: LatLng; minScale?: number}
  | {kind: 'route'; routePoints: LatLng[]}
  | {kind: 'routePreview'; point: LatLng; routePoints: LatLng[]};

/** Fits the stages, and within that shows as much of the grounds as it can. */
export function frameGrounds(
  {groundsBox, initialBox}: MapScene,
  viewport: Viewport,
): Camera {
  const {minX, minY, maxX, maxY} = initialBox;
  const corners = [
    {x: minX, y: minY},
    {x: maxX, y: maxY},
  ];
  const {scale} = framePoints(corners, viewport);
  return corners.reduce<Camera>(
    (camera, corner) => revealPoint(camera, corner, viewport),
    centrePoint(getBoxCentre(groundsBox), scale, viewport),
  );
}

/** Every change of scale draws the map again, so a step along the route only pans. */
function frameRoute(
  routePoints: readonly PlanarPoint[],
  camera: Camera,
  viewport: Viewport,
): Camera {
  const fitCamera = framePoints(routePoints, viewport);
  const fillFraction = camera.scale / fitCamera.scale;
  return fillFraction >= MIN_ROUTE_FILL_FRACTION &&
    fillFraction <= MAX_ROUTE_FILL_FRACTION
    ? centrePoint(getVisibleCentre(fitCamera, viewport), camera.scale, viewport)
    : fitCamera;
}

/** The camera that meets `goal`, starting from `camera`. */
export function resolveCameraGoal(
  scene: MapScene,
  goal: CameraGoal,
  camera: Camera,
  viewport: Viewport,
): Camera {
  const {projectPoint} = scene.projection;
  switch (goal.kind) {
    case 'grounds':
      return frameGrounds(scene, viewport);
    case 'reveal':
      return revealPoint(camera, projectPoint(goal.point), viewport);
    case 'focus':
      return focusPoint(
        camera,
        projectPoint(goal.point),
        viewport,
        goal.minScale,
      );
    case 'route':
      return frameRoute(goal.routePoints.map(projectPoint), camera, viewport);
    case 'routePreview': {
      const routeCamera = frameRoute(
        goal.routePoints.map(projectPoint),
        camera,
        viewport,
      );
      return routeCamera.scale >= MIN_PREVIEW_SCALE
        ? routeCamera
        : focusPoint(camera, projectPoint(goal.point), viewport);
    }
  }
}
