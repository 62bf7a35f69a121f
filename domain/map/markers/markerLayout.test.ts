import fc from 'fast-check';

import {
  buildPoint,
  buildSquare,
  buildStage,
} from '../../../tests/support/festivalBuilders';
import {
  buildArea,
  buildFacility,
  buildScene,
  VIEWPORT,
} from '../../../tests/support/mapBuilders';
import {facilityKindSchema} from '../../festival/schemas';
import {intersectsBox} from '../box';
import {getMarkerBox} from './markerGeometry';
import {layOutMarkers} from './markerLayout';

function layOutAtScale(scene, scale, overrides = {}) {
  return layOutMarkers({
    scene,
    camera: {x: 0, y: 0, scale},
    size: VIEWPORT,
    fixedMarkers: [],
    artistNamesByStageId: new Map(),
    selectedStageId: null,
    selectedFacility: null,
    highlightedKind: null,
    ...overrides,
  });
}

function buildStages(offsets) {
  return offsets.map(([eastM, northM], index) =>
    buildStage({
      id: `stage-${index}`,
      name: `Stage ${index}`,
      capacity: 1000 - index,
      polygon: buildSquare(eastM, northM, 30),
      centroid: buildPoint(eastM, northM),
    }),
  );
}

const waterScene = buildScene({
  stages: [],
  facilities: [
    buildFacility(buildPoint(-15, 0)),
    buildFacility(buildPoint(15, 0)),
  ],
});
const crowdedScene = buildScene({stages: buildStages(Array(12).fill([0, 0]))});

it('lets no two markers overlap', () => {
  const offset = fc.integer({min: -300, max: 300});
  const kind = fc.constantFrom(...facilityKindSchema.options);

  fc.assert(
    fc.property(
      fc.array(fc.tuple(offset, offset), {minLength: 30, maxLength: 60}),
      fc.array(fc.tuple(offset, offset, kind), {
        minLength: 100,
        maxLength: 300,
      }),
      fc.constantFrom(0.1, 0.3, 0.7, 1.5, 4),
      (stageOffsets, facilityRows, scale) => {
        const scene = buildScene({
          stages: buildStages(stageOffsets),
          facilities: facilityRows.map(row =>
            buildFacility({kind: row[2], ...buildPoint(row[0], row[1])}),
          ),
        });
        const boxes = layOutAtScale(scene, scale).map(marker =>
          getMarkerBox(marker, scale),
        );
        return boxes.every(
          (box, index) =>
            !boxes.slice(0, index).some(other => intersectsBox(box, other)),
        );
      },
    ),
    {seed: 1, numRuns: 25},
  );
});

it('clusters facilities of one kind that are close on the screen', () => {
  expect(layOutAtScale(waterScene, 0.5)).toMatchObject([
    {kind: 'facilityCluster', facilityKind: 'water', facilityCount: 2},
  ]);
});

it('splits a cluster at its expansion scale', () => {
  const [cluster] = layOutAtScale(waterScene, 0.5);

  expect(layOutAtScale(waterScene, cluster.expansionScale)).toMatchObject([
    {kind: 'facility'},
    {kind: 'facility'},
  ]);
});

it('hides water points on an overview', () => {
  expect(layOutAtScale(waterScene, 0.1)).toEqual([]);
});

it('shows the highlighted kind on an overview', () => {
  expect(
    layOutAtScale(waterScene, 0.1, {highlightedKind: 'water'}),
  ).toMatchObject([{isHighlighted: true}]);
});

it('leaves out what is far from the screen', () => {
  expect(layOutAtScale(buildScene(), 4).map(marker => marker.label)).toEqual([
    'Meridian',
  ]);
});

it('labels the largest of crowded stages and not the smallest', () => {
  const labels = layOutAtScale(crowdedScene, 0.5).map(marker => marker.label);

  expect(labels).toContain('Stage 0');
  expect(labels).not.toContain('Stage 11');
});

it('labels the selected stage however small it is', () => {
  const markers = layOutAtScale(crowdedScene, 0.3, {
    selectedStageId: 'stage-11',
  });

  expect(markers.map(marker => marker.label)).toContain('Stage 11');
});

it('moves a name that would lie on the neighbouring stage', () => {
  const scene = buildScene({
    stages: buildStages([
      [0, 0],
      [0, -35],
    ]),
  });

  const marker = layOutAtScale(scene, 0.5).find(
    ({label}) => label === 'Stage 0',
  );

  expect(marker.y).toBeCloseTo(-35);
});

it('keeps a stage label when a pin covers the centre of the stage', () => {
  const pin = {kind: 'pin', key: 'pin', x: 0, y: 0, label: 'Mina'};

  const markers = layOutAtScale(buildScene(), 2, {fixedMarkers: [pin]});

  expect(markers.map(marker => marker.label)).toEqual(['Mina', 'Meridian']);
});

it.each([
  [0.3, null],
  [1, 'Now · June Atlas'],
])('at scale %f, names %s under the stage', (scale, expected) => {
  const markers = layOutAtScale(buildScene({stages: [buildStage()]}), scale, {
    artistNamesByStageId: new Map([['meridian', 'June Atlas']]),
  });

  expect(markers).toMatchObject([{nowText: expected}]);
});

it('names a campsite once when it is both an area and a facility', () => {
  const scene = buildScene({
    stages: [],
    areas: [buildArea({kind: 'campsite', name: 'Lark Meadow'})],
    facilities: [
      buildFacility({
        kind: 'camping',
        name: 'Lark Meadow',
        ...buildPoint(0, -170),
      }),
    ],
  });

  expect(layOutAtScale(scene, 1).map(marker => marker.label)).toEqual([
    'Lark Meadow',
  ]);
});
