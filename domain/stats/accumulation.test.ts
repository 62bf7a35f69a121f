import {
  buildFestivalPack,
  buildPoint,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {accumulatePosition} from './accumulation';
import {EMPTY_TOTALS} from './totals';

const pack = buildFestivalPack();

/** The main stage is a 100 m square at the origin, and Foundry is centred 360 m east. */
function accumulateTotals(readings) {
  const positions = readings.map(
    ({eastM = 0, northM = 0, seconds = 0, accuracyM = 5}) => ({
      ...buildPoint(eastM, northM),
      accuracyM,
      at: parseTime('19:00') + seconds * 1000,
    }),
  );
  const initialAccumulator = {totals: EMPTY_TOTALS, history: null};
  return positions.reduce(
    (accumulator, position) => accumulatePosition(accumulator, position, pack),
    initialAccumulator,
  ).totals;
}

it.each([
  ['an accuracy of 50 m', {northM: 100, seconds: 120, accuracyM: 50}, 100],
  ['an accuracy of 51 m', {northM: 100, seconds: 120, accuracyM: 51}, 0],
  ['a length of 499 m', {northM: 499, seconds: 600}, 499],
  ['a length of 501 m', {northM: 501, seconds: 600}, 0],
  ['a speed of 2.99 m/s', {northM: 299, seconds: 100}, 299],
  ['a speed of 3.01 m/s', {northM: 301, seconds: 100}, 0],
  ['a length of 16 m', {northM: 16, seconds: 15}, 16],
  ['a length of 14 m', {northM: 14, seconds: 15}, 0],
  ['a length above its accuracy', {northM: 31, seconds: 15, accuracyM: 30}, 31],
  ['a length below its accuracy', {northM: 29, seconds: 15, accuracyM: 30}, 0],
  ['an earlier time', {northM: 20, seconds: -15}, 0],
])('counts a step with %s', (_condition, reading, expectedDistanceM) => {
  expect(accumulateTotals([{}, reading]).distanceM).toBeCloseTo(
    expectedDistanceM,
    0,
  );
});

it('counts short steps once they add up to a movement', () => {
  const readings = [{}, {northM: 10, seconds: 15}, {northM: 20, seconds: 30}];

  expect(accumulateTotals(readings).distanceM).toBeCloseTo(20, 0);
});

it('does not count a jump that follows a long stop', () => {
  const readings = [{}, {seconds: 600}, {northM: 400, seconds: 615}];

  expect(accumulateTotals(readings).distanceM).toBe(0);
});

it('continues counting from the end of a jump', () => {
  const readings = [{}, {northM: 400, seconds: 15}, {northM: 420, seconds: 30}];

  expect(accumulateTotals(readings).distanceM).toBeCloseTo(20, 0);
});

it('lists each visited stage once', () => {
  const readings = [{}, {eastM: 360, seconds: 400}, {seconds: 800}];

  expect(accumulateTotals(readings).stagesVisited).toEqual([
    'meridian',
    'foundry',
  ]);
});

it.each([
  [285, 4.75],
  [315, 5],
])(
  'counts a gap of %i s at the main stage as %d minutes',
  (seconds, expectedMinutes) => {
    expect(accumulateTotals([{}, {seconds}]).mainStageMinutes).toBe(
      expectedMinutes,
    );
  },
);

it('does not count the walk to the main stage as time there', () => {
  expect(
    accumulateTotals([{eastM: 200}, {seconds: 180}]).mainStageMinutes,
  ).toBe(0);
});

it('ignores a position after the festival', () => {
  expect(accumulateTotals([{seconds: 3 * 86_400}])).toEqual(EMPTY_TOTALS);
});

it('ignores a walk outside the grounds', () => {
  expect(
    accumulateTotals([{northM: 1100}, {northM: 1200, seconds: 100}]),
  ).toEqual(EMPTY_TOTALS);
});
