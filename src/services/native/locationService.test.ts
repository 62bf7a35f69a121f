import Geolocation from '@react-native-community/geolocation';

import {createLocationService} from './locationService';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

function startWatch(options = {intervalMs: 15_000, accuracy: 'high'}) {
  const positions = [];
  const unsubscribe = createLocationService().watchPosition(options, position =>
    positions.push(position),
  );
  return {positions, unsubscribe};
}

function emitPosition(timestamp, accuracy = 8) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({
    coords: {latitude: 51.15, longitude: -2.58, accuracy},
    timestamp,
  });
}

it('delivers the first position at once, with a whole-millisecond time', () => {
  const {positions} = startWatch();

  emitPosition(1000.4);

  expect(positions).toEqual([{lat: 51.15, lng: -2.58, accuracyM: 8, at: 1000}]);
});

it('delivers 240 positions an hour from a receiver that reports every second', () => {
  const {positions} = startWatch();
  emitPosition(0);
  positions.length = 0;

  for (let second = 1; second <= 3600; second++) {
    emitPosition(second * 1000);
  }

  expect(positions).toHaveLength(240);
});

it.each([
  [
    'keeps a position that is slightly early',
    [0, 14_900, 29_800],
    [0, 14_900, 29_800],
  ],
  ['sends no burst after a gap', [0, 600_000, 601_000, 602_000], [0, 600_000]],
  [
    'continues after the clock is set back',
    [3_600_000, 1000, 2000],
    [3_600_000, 1000],
  ],
])('%s', (_name, timestamps, expectedTimestamps) => {
  const {positions} = startWatch();

  timestamps.forEach(timestamp => emitPosition(timestamp));

  expect(positions.map(({at}) => at)).toEqual(expectedTimestamps);
});

it('does not let an invalid position delay the next one', () => {
  const {positions} = startWatch();

  emitPosition(0, -1);
  emitPosition(1000);

  expect(positions.map(({at}) => at)).toEqual([1000]);
});

it.each([
  [15_000, 'high', true],
  [120_000, 'reduced', false],
])(
  'passes interval %d and %s accuracy to the library',
  (intervalMs, accuracy, enableHighAccuracy) => {
    startWatch({intervalMs, accuracy});

    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
      interval: intervalMs,
      enableHighAccuracy,
      distanceFilter: 0,
    });
  },
);

it('clears the watch on unsubscribe', () => {
  startWatch().unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
