import {
  buildFestivalPack,
  buildPoint,
} from '../../tests/support/festivalBuilders';
import {describeFixLocation} from './fixText';

const ORIGIN = buildPoint(0, -500);

it.each([
  ['At Foundry', buildPoint(360, 0), 'foundry', ORIGIN],
  ['280 m away', buildPoint(280, -500), null, ORIGIN],
  ['Close to you', buildPoint(10, -500), null, ORIGIN],
  ['Near Foundry', buildPoint(360, 100), null, null],
  ['Near Meridian', buildPoint(0, 100), 'deleted-stage', null],
  ['On the grounds', buildPoint(0, 900), null, null],
  ['Outside the grounds', buildPoint(0, 2000), null, null],
])('describes a fix as "%s"', (expected, point, stageId, origin) => {
  expect(
    describeFixLocation({...point, stageId}, buildFestivalPack(), origin),
  ).toBe(expected);
});
