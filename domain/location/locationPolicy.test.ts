import {getLocationPolicy} from './locationPolicy';

const NORMAL = {intervalMs: 15_000, accuracy: 'high'};
const SAVER = {intervalMs: 120_000, accuracy: 'reduced'};

it.each([
  ['auto', 31, NORMAL],
  ['auto', 30, SAVER],
  ['auto', 11, SAVER],
  ['auto', 10, null],
  ['auto', 0, null],
  ['auto', null, NORMAL],
  ['normal', 5, NORMAL],
  ['saver', 100, SAVER],
  ['saver', 5, SAVER],
])(
  'in %s mode at %s percent gives %j',
  (batteryMode, batteryPercent, expected) => {
    expect(
      getLocationPolicy({
        batteryMode,
        batteryPercent,
        isMapOrProximityOpen: false,
      }),
    ).toEqual(expected);
  },
);

it('does not pause while Map or Find Nearby is open', () => {
  expect(
    getLocationPolicy({
      batteryMode: 'auto',
      batteryPercent: 10,
      isMapOrProximityOpen: true,
    }),
  ).toEqual(SAVER);
});
