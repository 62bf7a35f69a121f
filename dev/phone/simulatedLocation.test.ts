import {createFakeLocation} from '../fakes/fakeLocation';
import {createSimulatedLocation} from './simulatedLocation';

function startWatch() {
  const nativeLocation = createFakeLocation();
  nativeLocation.coordinates.setValue({lat: 1, lng: 0, accuracyM: 20});
  const location = createSimulatedLocation(nativeLocation);
  const latitudes = [];
  const unsubscribe = location.watchPosition(
    {intervalMs: 15_000, accuracy: 'high'},
    ({lat}) => latitudes.push(lat),
  );
  jest.advanceTimersByTime(0);
  return {location, latitudes, unsubscribe};
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['a simulated point', [{lat: 2, lng: 0}], [1, 2]],
  [
    'a second simulated point',
    [
      {lat: 2, lng: 0},
      {lat: 3, lng: 0},
    ],
    [1, 2, 3],
  ],
  ['the real position again', [{lat: 2, lng: 0}, null], [1, 2, 1]],
])(
  'switches a running watch to %s at once',
  (_name, points, expectedLatitudes) => {
    const {location, latitudes} = startWatch();

    for (const point of points) {
      location.setSimulatedPoint(point);
      jest.advanceTimersByTime(0);
    }

    expect(latitudes).toEqual(expectedLatitudes);
  },
);

it('delivers nothing after unsubscribe', () => {
  const {location, latitudes, unsubscribe} = startWatch();
  location.setSimulatedPoint({lat: 2, lng: 0});

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(latitudes).toEqual([1]);
});
