import {useDeferredValue, useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {
  type Camera,
  getMinScale,
  getVisibleCentre,
  MAX_SCALE,
  type Viewport,
  zoomCamera,
} from '../../../domain/map/camera';
import {frameGrounds, resolveCameraGoal} from '../../../domain/map/cameraGoal';
import type {MapScene} from '../../../domain/map/scene';
import {useAppDispatch} from '../../hooks/store';
import {useSelectorWhile} from '../../hooks/useSelectorWhile';
import type {SourcedCamera} from '../../services/mapView';
import {
  selectCameraGoal,
  selectCanMoveCamera,
} from '../../state/map/cameraSelectors';
import {cameraFocusChanged, centreChanged} from '../../state/map/slice';

const ZOOM_STEP = 2;

interface MapCamera {
  camera: SourcedCamera;
  reportGesture(camera: Camera): void;
  /** Null at the limit of the scale. */
  zoomIn: (() => void) | null;
  zoomOut: (() => void) | null;
}

/** Keeps the store's camera focus in view, until the user moves the map. */
export function useMapCamera(scene: MapScene, viewport: Viewport): MapCamera {
  const dispatch = useAppDispatch();
  // Deferred, because the same action often opens or closes a sheet.
  const goal = useDeferredValue(
    useSelectorWhile(selectCanMoveCamera, selectCameraGoal, shallowEqual),
  );
  const [camera, setCamera] = useState<SourcedCamera>(() => ({
    ...frameGrounds(scene, viewport),
    source: 'app',
  }));

  useEffect(() => {
    if (goal) {
      setCamera(current => ({
        ...resolveCameraGoal(scene, goal, current, viewport),
        source: 'app',
      }));
    }
  }, [scene, goal, viewport]);

  useEffect(() => {
    const centre = getVisibleCentre(camera, viewport);
    dispatch(centreChanged(scene.projection.unprojectPoint(centre)));
  }, [dispatch, scene, camera, viewport]);

  function reportGesture(gestureCamera: Camera): void {
    dispatch(cameraFocusChanged(null));
    setCamera({...gestureCamera, source: 'gesture'});
  }

  const minScale = getMinScale(scene.groundsBox, viewport);

  function zoomMap(factor: number): void {
    dispatch(cameraFocusChanged(null));
    setCamera({
      ...zoomCamera(camera, factor, minScale, viewport),
      source: 'app',
    });
  }

  return {
    camera,
    reportGesture,
    zoomIn: camera.scale < MAX_SCALE ? () => zoomMap(ZOOM_STEP) : null,
    zoomOut: camera.scale > minScale ? () => zoomMap(1 / ZOOM_STEP) : null,
  };
}
