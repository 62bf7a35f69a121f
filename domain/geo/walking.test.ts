import {buildPoint, buildStage} from '../../tests/support/festivalBuilders';
import {
  createWalk,
  formatDistance,
  formatWalk,
  getWalkBetweenStages,
} from './walking';

const foundry = buildStage({id: 'foundry', centroid: buildPoint(360, 0)});

it('uses the published path distance between two stages', () => {
  const meridian = buildStage({walkingDistancesM: {foundry: 430}});

  expect(getWalkBetweenStages(meridian, foundry)).toEqual({
    distanceM: 430,
    minutes: 6,
    isEstimate: false,
  });
});

it('estimates a straight line when no path connects two stages', () => {
  expect(getWalkBetweenStages(buildStage(), foundry)).toMatchObject({
    minutes: 5,
    isEstimate: true,
  });
});

it('returns no walk when a stage has no location', () => {
  expect(
    getWalkBetweenStages(buildStage({centroid: null}), foundry),
  ).toBeNull();
});

it('marks an estimated walk with "about"', () => {
  expect(formatWalk(createWalk(430, true))).toBe('about 6 min walk');
});

it.each([
  [432, '430 m'],
  [996, '1.0 km'],
  [12_140, '12.1 km'],
])('formats %i m as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});
