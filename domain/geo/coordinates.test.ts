import {buildPoint, buildSquare} from '../../tests/support/festivalBuilders';
import {getDistanceM, isInsidePolygon, isNearGrounds} from './coordinates';

it('measures the distance between two points', () => {
  expect(getDistanceM(buildPoint(0, 0), buildPoint(300, 400))).toBeCloseTo(
    500,
    0,
  );
});

it.each([
  [49, true],
  [51, false],
])(
  'tests a point %i m from the centre of a 100 m square',
  (eastM, expected) => {
    expect(isInsidePolygon(buildPoint(eastM, 0), buildSquare(0, 0, 100))).toBe(
      expected,
    );
  },
);

it('finds no point inside an empty polygon', () => {
  expect(isInsidePolygon(buildPoint(0, 0), [])).toBe(false);
});

it.each([
  [4990, true],
  [5010, false],
])('tests a point %i m outside the bounds for nearness', (northM, expected) => {
  const {lat, lng} = buildPoint(0, 0);
  const bounds = {n: lat, s: lat - 0.01, e: lng + 0.01, w: lng - 0.01};

  expect(isNearGrounds(buildPoint(0, northM), bounds)).toBe(expected);
});
