import {
  buildFestival,
  buildPoint,
  buildSquare,
  buildStage,
} from '../../tests/support/festivalBuilders';
import {
  buildArea,
  buildPathRecords,
  buildScene,
} from '../../tests/support/mapBuilders';

it('is null for a festival without grounds data', () => {
  expect(buildScene({festival: buildFestival({bounds: null})})).toBeNull();
});

it('keeps the rank of a stage that follows one without a location', () => {
  const scene = buildScene({
    stages: [
      buildStage({polygon: [], centroid: null}),
      buildStage({id: 'foundry', capacity: 100}),
    ],
  });

  expect(scene.stages).toMatchObject([{id: 'foundry', rank: 1}]);
});

it('draws a lake over the wood around it, and both over the boundary', () => {
  const scene = buildScene({
    areas: [
      buildArea({id: 'a', kind: 'lake'}),
      buildArea({id: 'b', kind: 'woodland'}),
      buildArea({id: 'c', kind: 'boundary'}),
    ],
  });

  expect(scene.areas.map(area => area.kind)).toEqual([
    'boundary',
    'woodland',
    'lake',
  ]);
});

it('joins path edges into lines that end at junctions', () => {
  const junction = buildPoint(20, 0);
  const scene = buildScene(
    buildPathRecords(
      [buildPoint(0, 0), buildPoint(10, 0), junction, buildPoint(30, 0)],
      [junction, buildPoint(20, 10)],
    ),
  );

  expect(scene.paths.map(path => path.points.length).sort()).toEqual([2, 2, 3]);
});

it('draws a closed loop that has no junction', () => {
  const square = buildSquare(0, 0, 50);
  const scene = buildScene(buildPathRecords([...square, square[0]]));

  expect(scene.paths.map(path => path.points.length)).toEqual([5]);
});
