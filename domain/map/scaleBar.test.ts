import {getScaleBar} from './scaleBar';

it.each([
  [8, 10, 80],
  [2, 20, 40],
  [1, 50, 50],
  [0.25, 200, 50],
  [0.0625, 1000, 62.5],
])('at scale %f, shows %i m in %f points', (scale, distanceM, width) => {
  expect(getScaleBar(scale)).toEqual({distanceM, width});
});
