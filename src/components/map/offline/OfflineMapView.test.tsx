import {act, render} from '@testing-library/react-native';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {buildScene, VIEWPORT} from '../../../../tests/support/mapBuilders';
import {OfflineMapView} from './OfflineMapView';

function renderMap() {
  const callbacks = {
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <OfflineMapView
        {...callbacks}
        scene={buildScene()}
        viewport={VIEWPORT}
        camera={{x: 0, y: 0, scale: 2, source: 'gesture'}}
        markers={[]}
        route={null}
        accuracyCircle={null}
        selectedStageId={null}
      />
    </GestureHandlerRootView>,
  );
  return callbacks;
}

async function fireGesture(testId, frames) {
  fireGestureHandler(getByGestureTestId(testId), [
    {state: State.BEGAN},
    ...frames.map(frame => ({...frame, state: State.ACTIVE})),
    {state: State.END, velocityX: 0, velocityY: 0},
  ]);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

function buildPanFrames(distance) {
  return Array.from({length: 51}, (_value, index) => ({
    translationX: (distance * index) / 50,
    translationY: 0,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('moves the camera against a pan', async () => {
  const {onCameraChange} = renderMap();

  await fireGesture('mapPan', buildPanFrames(100));

  expect(onCameraChange).toHaveBeenLastCalledWith({x: -50, y: 0, scale: 2});
});

it('reports a pan of 50 frames at most three times', async () => {
  const {onCameraChange} = renderMap();

  await fireGesture('mapPan', buildPanFrames(100));

  expect(onCameraChange.mock.calls.length).toBeLessThanOrEqual(3);
});

it('stops a pan at the edge of the grounds', async () => {
  const {onCameraChange} = renderMap();

  await fireGesture('mapPan', buildPanFrames(9000));

  expect(onCameraChange.mock.lastCall[0].x).toBeCloseTo(-1000);
});

it('keeps the point between the fingers still during a pinch', async () => {
  const {onCameraChange} = renderMap();

  await fireGesture(
    'mapPinch',
    [1, 2].map(scale => ({scale, focalX: 300, focalY: 400})),
  );

  expect(onCameraChange).toHaveBeenLastCalledWith({x: 25, y: 0, scale: 4});
});

it.each([
  ['mapTap', 'onPress'],
  ['mapLongPress', 'onLongPress'],
])('passes %s to %s as a scene point', async (testId, callbackName) => {
  const callbacks = renderMap();

  await fireGesture(testId, [{x: 300, y: 200}]);

  expect(callbacks[callbackName]).toHaveBeenCalledWith({x: 50, y: -100});
});
