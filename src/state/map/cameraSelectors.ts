import {isNearGrounds, type LatLng} from '../../../domain/geo/coordinates';
import type {CameraGoal} from '../../../domain/map/cameraGoal';
import {selectFestival} from '../festival/selectors';
import {selectOwnPosition} from '../location/selectors';
import type {RootState} from '../types';
import {
  selectDestination,
  selectIsSheetHeightCurrent,
  selectSelectedPoint,
  selectShownRoute,
} from './selectionSelectors';
import {selectIsMapVisible} from './selectors';
import {type CameraFocus, selectCameraFocus, selectDirections} from './slice';

export function selectIsCameraOnSelection(state: RootState): boolean {
  const kind = selectCameraFocus(state)?.kind;
  return kind === 'selection' || kind === 'pressedPoint';
}

/** When a sheet closes during directions, the camera returns to the route. */
function selectEffectiveFocus(state: RootState): CameraFocus | null {
  return selectIsCameraOnSelection(state) && !selectSelectedPoint(state)
    ? {kind: 'route'}
    : selectCameraFocus(state);
}

function selectFocusPoint(state: RootState, focus: CameraFocus): LatLng | null {
  switch (focus.kind) {
    case 'point':
    case 'deselectedPoint':
      return focus.point;
    case 'ownPosition':
      return selectOwnPosition(state);
    case 'route':
      return selectDestination(state);
    default:
      return selectSelectedPoint(state);
  }
}

/** Null leaves the camera where it is. The result is a new object: compare it shallowly. */
export function selectCameraGoal(state: RootState): CameraGoal | null {
  const focus = selectEffectiveFocus(state);
  if (focus?.kind === 'grounds') {
    return {kind: 'grounds'};
  }
  const point = focus && selectFocusPoint(state, focus);
  // There is nothing to draw around a distant point, such as one from another festival's link.
  if (!point || !isNearGrounds(point, selectFestival(state)?.bounds ?? null)) {
    return null;
  }
  if (focus.kind === 'point') {
    return {kind: 'focus', point, minScale: focus.minScale};
  }
  const route = selectShownRoute(state);
  if (focus.kind === 'route' && route) {
    return {kind: 'route', routePoints: route.points};
  }
  if (focus.kind === 'selection' && route && !selectDirections(state)) {
    return {kind: 'routePreview', point, routePoints: route.points};
  }
  const isPanOnly =
    focus.kind === 'pressedPoint' || focus.kind === 'deselectedPoint';
  return {kind: isPanOnly ? 'reveal' : 'focus', point};
}

export function selectCanMoveCamera(state: RootState): boolean {
  return selectIsMapVisible(state) && selectIsSheetHeightCurrent(state);
}
