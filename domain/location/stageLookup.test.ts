import {
  buildPoint,
  buildSquare,
  buildStage,
} from '../../tests/support/festivalBuilders';
import {findStageAt} from './stageLookup';

const STAGES = [
  buildStage({id: 'unmapped', polygon: [], centroid: null}),
  buildStage({id: 'meridian'}),
  buildStage({
    id: 'overlapping',
    polygon: buildSquare(50, 0, 40),
    centroid: buildPoint(50, 0),
  }),
];

it('finds the stage whose polygon contains the point', () => {
  expect(findStageAt(buildPoint(0, 49), STAGES)?.id).toBe('meridian');
});

it('finds no stage just outside the polygon', () => {
  expect(findStageAt(buildPoint(0, 51), STAGES)).toBeNull();
});

it('prefers the nearest centre where polygons overlap', () => {
  expect(findStageAt(buildPoint(40, 0), STAGES)?.id).toBe('overlapping');
});
