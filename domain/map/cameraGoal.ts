import type {LatLng} from '../geo/coordinates';
import {
  type Camera,
  focusPoint,
  frameBox,
  framePoints,
  revealPoint,
  type Viewport,
} from './camera';
import type {MapScene} from './scene';

/** Below this scale a route preview would show too little of its destination. */
const MIN_PREVIEW_SCALE = 0.3;

export type CameraGoal =
  | {kind: 'grounds'}
  | {kind: 'reveal'; point: LatLng}
  | {kind: 'focus'; point: LatLng; minScale?: number}
  | {kind: 'route'; routePoints: LatLng[]}
  | {kind: 'routePreview'; point: LatLng; routePoints: LatLng[]};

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
      return frameBox(scene.initialBox, viewport);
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
      return framePoints(goal.routePoints.map(projectPoint), viewport);
    case 'routePreview': {
      const routeCamera = framePoints(
        goal.routePoints.map(projectPoint),
        viewport,
      );
      return routeCamera.scale >= MIN_PREVIEW_SCALE
        ? routeCamera
        : focusPoint(camera, projectPoint(goal.point), viewport);
    }
  }
}
