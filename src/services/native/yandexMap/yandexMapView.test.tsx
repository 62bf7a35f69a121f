import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {YamapInstance} from 'react-native-yamap-plus';

import {buildPoint} from '../../../../tests/support/festivalBuilders';
import {
  buildArea,
  buildPathRecords,
  buildScene,
  VIEWPORT,
} from '../../../../tests/support/mapBuilders';
import {createYandexMapView} from './yandexMapView';

const mockSetCenter = jest.fn();

jest.mock('react-native-yamap-plus', () => {
  const {createElement, useImperativeHandle} = require('react');
  return {
    YamapInstance: {setLocale: jest.fn(), init: jest.fn()},
    Yamap: ({ref, ...props}) => {
      useImperativeHandle(ref, () => ({setCenter: mockSetCenter}));
      return createElement('Yamap', props);
    },
    Circle: 'Circle',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

/** The zoom at which one point is one metre, at latitude 52. */
const METRE_ZOOM = 16.5548;
const scene = buildScene({
  areas: [buildArea()],
  ...buildPathRecords([buildPoint(0, 0), buildPoint(50, 0)]),
});

function buildProps(overrides = {}) {
  return {
    scene,
    viewport: VIEWPORT,
    camera: {x: 0, y: 0, scale: 1, source: 'app'},
    markers: [],
    route: null,
    accuracyCircle: null,
    selectedStageId: null,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onMarkerActivate: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
}

async function renderMap(
  overrides = {},
  MapView = createYandexMapView('api-key'),
) {
  const props = buildProps(overrides);
  render(<MapView {...props} />);
  await act(async () => {});
  return {
    props,
    updateProps: changes =>
      screen.rerender(<MapView {...props} {...changes} />),
  };
}

const listElements = type => screen.UNSAFE_queryAllByType(type);

function emitMapEvent(eventName, nativeEvent) {
  fireEvent(listElements('Yamap')[0], eventName, {nativeEvent});
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('initialization', () => {
  it('mounts no native map until init resolves', async () => {
    YamapInstance.init.mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(screen.toJSON()).toBeNull();
  });

  it('waits for the locale before it calls init', async () => {
    YamapInstance.setLocale.mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(YamapInstance.init).not.toHaveBeenCalled();
  });

  it('calls init once for any number of mounts', async () => {
    const MapView = createYandexMapView('api-key');

    await renderMap({}, MapView);
    await renderMap({}, MapView);

    expect(YamapInstance.init.mock.calls).toEqual([['api-key']]);
  });

  it('reports a failed init', async () => {
    const error = new Error('invalid key');
    YamapInstance.init.mockRejectedValueOnce(error);

    const {props} = await renderMap();

    expect(props.onError).toHaveBeenCalledWith(error);
  });
});

describe('overlays', () => {
  it('are direct children of the map', async () => {
    await renderMap({
      accuracyCircle: {x: 0, y: 0, radiusM: 10},
      markers: [{kind: 'ownPosition', key: 'own', x: 0, y: 0, label: null}],
    });

    expect(screen.toJSON().children.map(child => child.type)).toEqual([
      'Polygon',
      'Polyline',
      'Polygon',
      'Polygon',
      'Circle',
      'Marker',
    ]);
  });

  it.each([
    ['replace a marker whose content changes', {label: 'Mina · 21:30'}, false],
    ['keep a marker that only moves', {x: 40}, true],
  ])('%s', async (_name, changes, isSameInstance) => {
    const marker = {kind: 'pin', key: 'pin', x: 0, y: 0, label: 'Mina · 21:10'};
    const {updateProps} = await renderMap({markers: [marker]});
    const [firstInstance] = listElements('Marker');

    updateProps({markers: [{...marker, ...changes}]});

    expect(listElements('Marker')[0] === firstInstance).toBe(isSameInstance);
  });

  it('replace a dotted route that becomes solid', async () => {
    const {points} = scene.paths[0];
    const {updateProps} = await renderMap({route: {points, isEstimate: true}});
    const dottedInstance = listElements('Polyline').at(-1);

    updateProps({route: {points, isEstimate: false}});

    expect(listElements('Polyline').at(-1) === dottedInstance).toBe(false);
  });
});

describe('camera', () => {
  it('animates to a camera from the app, in seconds', async () => {
    const {updateProps} = await renderMap();

    updateProps({camera: {x: 0, y: 0, scale: 2, source: 'app'}});

    expect(mockSetCenter).toHaveBeenLastCalledWith(
      {lat: 52, lon: -2},
      expect.closeTo(METRE_ZOOM + 1),
      0,
      0,
      0.3,
    );
  });

  it('keeps initialRegion constant', async () => {
    const {updateProps} = await renderMap();

    updateProps({camera: {x: 500, y: 500, scale: 2, source: 'app'}});

    expect(listElements('Yamap')[0].props.initialRegion).toEqual({
      lat: 52,
      lon: -2,
      zoom: expect.closeTo(METRE_ZOOM),
    });
  });

  it('does not animate to a camera that it reported', async () => {
    await renderMap({camera: {x: 0, y: 0, scale: 1, source: 'gesture'}});

    expect(mockSetCenter).not.toHaveBeenCalled();
  });

  it.each([
    ['the first frame of a gesture', 'app', 'GESTURES', false, 1],
    ['a later frame of a gesture', 'gesture', 'GESTURES', false, 0],
    ['the end of a gesture', 'gesture', 'GESTURES', true, 1],
    ['the end of an animation by the app', 'app', 'APPLICATION', true, 0],
  ])(
    'decides whether to report %s',
    async (_name, source, reason, finished, expectedCallCount) => {
      const {props} = await renderMap({camera: {x: 0, y: 0, scale: 1, source}});

      emitMapEvent('cameraPositionChange', {
        reason,
        finished,
        point: {lat: 52, lon: -2},
        zoom: 16,
      });

      expect(props.onCameraChange).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

it.each([
  ['mapPress', 'onPress'],
  ['mapLongPress', 'onLongPress'],
])('passes %s to %s as a scene point', async (eventName, callbackName) => {
  const {props} = await renderMap();
  const {lat, lng} = buildPoint(30, 40);

  emitMapEvent(eventName, {lat, lon: lng});

  expect(props[callbackName]).toHaveBeenCalledWith({
    x: expect.closeTo(30),
    y: expect.closeTo(-40),
  });
});
