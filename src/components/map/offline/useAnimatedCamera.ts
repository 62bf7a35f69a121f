import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {type Camera, OVERSCAN} from '../../../../domain/map/camera';
import type {SourcedCamera} from '../../../services/mapView';

export const CAMERA_TIMING = {duration: 280, easing: Easing.out(Easing.cubic)};

/** The camera on the UI thread. Both functions are worklets. */
export interface AnimatedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  /** Stops any animation, and tells the app that the user now moves the map. */
  beginGesture(): void;
  reportCamera(): void;
}

export function useAnimatedCamera(
  camera: SourcedCamera,
  onCameraChange: (camera: Camera) => void,
): AnimatedCamera {
  const x = useSharedValue(camera.x);
  const y = useSharedValue(camera.y);
  const scale = useSharedValue(camera.scale);
  // Null while the app moves the map.
  const reportedCamera = useSharedValue<Camera | null>(null);

  useEffect(() => {
    if (camera.source === 'app') {
      reportedCamera.set(null);
      x.set(withTiming(camera.x, CAMERA_TIMING));
      y.set(withTiming(camera.y, CAMERA_TIMING));
      scale.set(withTiming(camera.scale, CAMERA_TIMING));
    }
  }, [camera, reportedCamera, x, y, scale]);

  const reportCamera = (): void => {
    'worklet';
    const currentCamera = {x: x.get(), y: y.get(), scale: scale.get()};
    reportedCamera.set(currentCamera);
    scheduleOnRN(onCameraChange, currentCamera);
  };

  const beginGesture = (): void => {
    'worklet';
    cancelAnimation(x);
    cancelAnimation(y);
    cancelAnimation(scale);
    reportCamera();
  };

  // A long pan mounts more tiles on its way. A pinch waits for its end, as it redraws every tile.
  useAnimatedReaction(
    () => {
      const reported = reportedCamera.get();
      return (
        reported?.scale === scale.get() &&
        Math.hypot(x.get() - reported.x, y.get() - reported.y) >
          OVERSCAN / reported.scale
      );
    },
    isBeyondOverscan => {
      if (isBeyondOverscan) {
        reportCamera();
      }
    },
  );

  return {x, y, scale, beginGesture, reportCamera};
}
