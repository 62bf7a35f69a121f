import {
  buildFestival,
  buildFestivalPack,
  buildPoint,
  buildStage,
} from '../../tests/support/festivalBuilders';
import {buildArea, buildFacility} from '../../tests/support/mapBuilders';
import {describePoint} from './describePoint';

const pack = buildFestivalPack({
  facilities: [
    buildFacility({name: 'Water point 3', ...buildPoint(200, -100)}),
    buildFacility({kind: 'bar', name: 'The Plough', ...buildPoint(40, 40)}),
    buildFacility({kind: 'toilet', name: null, ...buildPoint(0, -250)}),
  ],
  areas: [buildArea()],
});

it.each([
  [220, -100, '20 m east of Water point 3, near Foundry'],
  [203, -100, 'At Water point 3, near Foundry'],
  [0, 5, 'At Meridian'],
  [-40, 0, 'At Meridian, west side'],
  [40, 20, '20 m south of The Plough, at Meridian'],
  [-30, -220, '40 m north-west of Toilets, in Badger Wood'],
  [-150, 0, '150 m west of Meridian'],
  [0, -800, '550 m south of Toilets'],
  [0, 3300, '2.3 km outside Harrowfield'],
])('describes %i m east and %i m north as "%s"', (eastM, northM, expected) => {
  expect(describePoint(pack, buildPoint(eastM, northM))).toBe(expected);
});

it('gives the coordinates for a festival without grounds data', () => {
  const packWithoutGrounds = buildFestivalPack({
    festival: buildFestival({bounds: null}),
    stages: [buildStage({polygon: [], centroid: null})],
  });

  expect(describePoint(packWithoutGrounds, {lat: 51.5, lng: -0.12})).toBe(
    '51.50000, -0.12000',
  );
});
