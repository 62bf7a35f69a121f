import {buildReadings} from '../../tests/support/bluetoothBuilders';
import {filterSignal} from './signalFilter';

function getOutputDbm(readings) {
  return readings.reduce(filterSignal, null).rssiDbm;
}

it('starts at the first reading', () => {
  expect(getOutputDbm(buildReadings([-70, 1]))).toBe(-70);
});

it('ignores a fade that is shorter than a second', () => {
  expect(getOutputDbm(buildReadings([-60, 10], [-90, 9]))).toBe(-60);
});

it('follows a lasting fall', () => {
  const readings = buildReadings([-60, 10], [-80, 60]);

  expect(getOutputDbm(readings)).toBeCloseTo(-80, 0);
});

it.each([100, 500, 1000])(
  'covers 63%% of a rise in a second at one reading per %i ms',
  intervalMs => {
    const readings = buildReadings([-80, 1], [-70, 10]).filter(
      ({at}) => at % intervalMs === 0,
    );

    expect(getOutputDbm(readings)).toBeCloseTo(-73.68);
  },
);

it('keeps its output when the clock moves back', () => {
  const readings = [
    {at: 60_000, rssiDbm: -70},
    {at: 0, rssiDbm: -60},
  ];

  expect(getOutputDbm(readings)).toBe(-70);
});
