import {type ComposedGesture, Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  type Camera,
  getMinScale,
  MAX_SCALE,
} from '../../../../domain/map/camera';
import type {PlanarPoint} from '../../../../domain/routing/pathGraph';
import type {MapViewProps} from '../../../services/mapView';
import {type AnimatedCamera, CAMERA_TIMING} from './useAnimatedCamera';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
const DOUBLE_TAP_DELAY_MS = 200;
const MAX_TAP_MOVEMENT = 12;
const MAX_DOUBLE_TAP_MOVEMENT = 40;
const DECELERATION = 0.996;

type Range = [min: number, max: number];

/** The app can move the camera beyond the limits of a gesture; the next gesture must not make it jump. */
function extendRange([min, max]: Range, value: number): Range {
  'worklet';
  return [Math.min(min, value), Math.max(max, value)];
}

function limitChange(current: number, next: number, range: Range): number {
  'worklet';
  const [min, max] = extendRange(range, current);
  return clamp(next, min, max);
}

export function useMapGesture(
  {x, y, scale, beginGesture, reportCamera}: AnimatedCamera,
  {scene: {groundsBox}, viewport, onPress, onLongPress}: MapViewProps,
): ComposedGesture {
  const {width, height} = viewport;
  const xRange: Range = [groundsBox.minX, groundsBox.maxX];
  const yRange: Range = [groundsBox.minY, groundsBox.maxY];
  const scaleRange: Range = [getMinScale(groundsBox, viewport), MAX_SCALE];

  const reportIfFinished = (isFinished?: boolean): void => {
    'worklet';
    if (isFinished) {
      reportCamera();
    }
  };

  const toScenePoint = (touch: PlanarPoint): PlanarPoint => {
    'worklet';
    return {
      x: x.get() + (touch.x - width / 2) / scale.get(),
      y: y.get() + (touch.y - height / 2) / scale.get(),
    };
  };

  /** Keeps the scene point under `touch` where it is on the screen. */
  const zoomAtTouch = (touch: PlanarPoint, factor: number): Camera => {
    'worklet';
    const anchor = toScenePoint(touch);
    const newScale = limitChange(scale.get(), scale.get() * factor, scaleRange);
    return {
      x: anchor.x - (touch.x - width / 2) / newScale,
      y: anchor.y - (touch.y - height / 2) / newScale,
      scale: newScale,
    };
  };

  const panAxis = (
    axis: SharedValue<number>,
    change: number,
    range: Range,
  ): void => {
    'worklet';
    axis.set(limitChange(axis.get(), axis.get() - change / scale.get(), range));
  };

  const flingAxis = (
    axis: SharedValue<number>,
    velocity: number,
    range: Range,
  ): void => {
    'worklet';
    const config = {
      velocity: -velocity / scale.get(),
      deceleration: DECELERATION,
      clamp: extendRange(range, axis.get()),
    };
    axis.set(withDecay(config, reportIfFinished));
  };

  const pan = Gesture.Pan()
    .withTestId('mapPan')
    .averageTouches(true)
    .onStart(beginGesture)
    .onChange(event => {
      panAxis(x, event.changeX, xRange);
      panAxis(y, event.changeY, yRange);
    })
    .onEnd(event => {
      flingAxis(x, event.velocityX, xRange);
      flingAxis(y, event.velocityY, yRange);
    });

  const pinch = Gesture.Pinch()
    .withTestId('mapPinch')
    .onStart(beginGesture)
    .onChange(({focalX, focalY, scaleChange}) => {
      const camera = zoomAtTouch({x: focalX, y: focalY}, scaleChange);
      x.set(camera.x);
      y.set(camera.y);
      scale.set(camera.scale);
    })
    .onEnd(reportCamera);

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_MOVEMENT)
    .onStart(event => {
      beginGesture();
      const camera = zoomAtTouch(event, DOUBLE_TAP_ZOOM_FACTOR);
      x.set(withTiming(camera.x, CAMERA_TIMING));
      y.set(withTiming(camera.y, CAMERA_TIMING));
      scale.set(withTiming(camera.scale, CAMERA_TIMING, reportIfFinished));
    });

  const tap = Gesture.Tap()
    .withTestId('mapTap')
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(event => scheduleOnRN(onPress, toScenePoint(event)));

  const longPress = Gesture.LongPress()
    .withTestId('mapLongPress')
    .onStart(event => scheduleOnRN(onLongPress, toScenePoint(event)));

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}
