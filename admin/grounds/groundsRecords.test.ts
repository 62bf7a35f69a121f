import {
  buildFestivalSource,
  buildLineupRows,
  buildPointFeature,
  buildPolygonFeature,
} from '../../tests/support/publisherFixtures';
import {buildFirstVersion} from '../plan/planPublish';

function buildPack(...features) {
  return buildFirstVersion(buildFestivalSource(buildLineupRows(1), {features}));
}

function buildSquareFeature(kind) {
  return buildPolygonFeature(
    kind,
    'North',
    [-50, -50],
    [50, -50],
    [50, 50],
    [-50, 50],
  );
}

it('puts a facility that is drawn as a polygon at its centre', () => {
  expect(buildPack(buildSquareFeature('toilet')).facilities).toMatchObject([
    {kind: 'toilet', name: 'North', lat: 52, lng: -2},
  ]);
});

it('stores identical facilities once', () => {
  const feature = buildPointFeature('water', 'Tap', [0, 0]);

  expect(buildPack(feature, feature).facilities).toHaveLength(1);
});

it('stores an area as an open ring', () => {
  expect(buildPack(buildSquareFeature('lake')).areas[0].polygon).toHaveLength(
    4,
  );
});

it('computes the bounds of the grounds', () => {
  expect(buildPack(buildSquareFeature('boundary')).festival.bounds).toEqual({
    n: 52.00045,
    s: 51.99955,
    e: -1.99927,
    w: -2.00073,
  });
});

it('has null bounds without grounds', () => {
  expect(buildPack().festival.bounds).toBeNull();
});
