import {getDistanceM, isInsidePolygon} from '../../domain/geo/coordinates';
import {
  buildFestivalSource,
  buildPathFeature,
  buildPointFeature,
  buildPolygonFeature,
} from '../../tests/support/publisherFixtures';
import {buildRecords, EMPTY_RECORDS} from './buildRecords';

const ROWS = [
  'Odd Hours,Big Top,Sat,20:00,21:00',
  'Edie Blue,Foundry,Sat,20:00,21:00',
];
const STAGE_POINTS = [
  buildPointFeature('stage', 'BIG  TOP', [0, 0]),
  buildPointFeature('stage', 'Foundry', [300, 400]),
];

function buildStagesById({stages = [], features = []}) {
  const {records} = buildRecords(
    buildFestivalSource(ROWS, {config: {stages}, features}),
    EMPTY_RECORDS,
  );
  return Object.fromEntries(records.stages.map(stage => [stage.id, stage]));
}

describe('the main stage', () => {
  it.each([
    ['foundry', undefined],
    ['bigtop', true],
  ])(
    'is %s when the smaller stage has isMainStage %s',
    (expectedId, isMainStage) => {
      const stages = buildStagesById({
        stages: [
          {name: 'Big Top', capacity: 5000, isMainStage},
          {name: 'Foundry', capacity: 18_000},
        ],
      });

      expect(
        Object.values(stages).filter(stage => stage.isMainStage),
      ).toMatchObject([{id: expectedId}]);
    },
  );
});

describe('the location', () => {
  it('matches by name regardless of case and spacing', () => {
    expect(buildStagesById({features: STAGE_POINTS}).bigtop.centroid).toEqual({
      lat: 52,
      lng: -2,
    });
  });

  it('matches by groundsFeatureName', () => {
    const {bigtop} = buildStagesById({
      stages: [{name: 'Big Top', groundsFeatureName: 'Tent 4'}],
      features: [buildPointFeature('stage', 'Tent 4', [0, 0])],
    });

    expect(bigtop.centroid).toEqual({lat: 52, lng: -2});
  });

  it('is absent for a stage that the grounds omit', () => {
    expect(buildStagesById({}).bigtop).toMatchObject({
      centroid: null,
      polygon: [],
    });
  });

  it.each([
    [40_000, 80],
    [10_000, 40],
    [null, 15],
  ])(
    'of a point with capacity %s is a circle of radius %d m',
    (capacity, radiusM) => {
      const {bigtop} = buildStagesById({
        stages: [{name: 'Big Top', capacity}],
        features: STAGE_POINTS,
      });

      expect(getDistanceM(bigtop.centroid, bigtop.polygon[0])).toBeCloseTo(
        radiusM,
        0,
      );
    },
  );

  it('is the largest polygon with the name', () => {
    const {bigtop} = buildStagesById({
      features: [
        buildPolygonFeature('stage', 'Big Top', [200, 0], [210, 0], [200, 10]),
        buildPolygonFeature('stage', 'Big Top', [-50, -50], [50, -50], [0, 50]),
      ],
    });

    expect(isInsidePolygon({lat: 52, lng: -2}, bigtop.polygon)).toBe(true);
  });
});

describe('walkingDistancesM', () => {
  it('follows the paths in both directions', () => {
    const path = buildPathFeature('Track', [0, 0], [0, 400], [300, 400]);

    expect(buildStagesById({features: [...STAGE_POINTS, path]})).toMatchObject({
      bigtop: {walkingDistancesM: {foundry: 700}},
      foundry: {walkingDistancesM: {bigtop: 700}},
    });
  });

  it('omits a stage that no path reaches', () => {
    const paths = [
      buildPathFeature('South', [0, 0], [50, 0]),
      buildPathFeature('North', [250, 400], [300, 400]),
    ];

    expect(
      buildStagesById({features: [...STAGE_POINTS, ...paths]}).bigtop
        .walkingDistancesM,
    ).toEqual({});
  });
});
