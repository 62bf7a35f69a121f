import {buildSquare} from '../../tests/support/festivalBuilders';
import {buildArea, buildScene} from '../../tests/support/mapBuilders';
import {listSymbolPoints} from './areaSymbols';

const [area] = buildScene({
  areas: [buildArea({polygon: buildSquare(0, 0, 200)})],
}).areas;

it('keeps whole symbols inside the area', () => {
  const points = listSymbolPoints(area, area.box, 20, 5);

  const largestOffset = Math.max(
    ...points.flatMap(({x, y}) => [Math.abs(x), Math.abs(y)]),
  );
  expect(largestOffset).toBeGreaterThan(80);
  expect(largestOffset).toBeLessThanOrEqual(95);
});

it('gives neighbouring tiles the same symbols along their shared edge', () => {
  const listEdgePoints = box =>
    listSymbolPoints(area, box, 20, 5).filter(({x}) => Math.abs(x) <= 5);

  const westPoints = listEdgePoints({...area.box, maxX: 0});

  expect(westPoints).not.toEqual([]);
  expect(listEdgePoints({...area.box, minX: 0})).toEqual(westPoints);
});
