import fc from 'fast-check';

import {
  buildFestival,
  buildStage,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {buildLineupEntries} from '../../tests/support/lineupBuilders';
import {MINUTE_MS} from '../time/units';
import {createGridLayout, listAxisTimes, SLOT_MS} from './gridLayout';

function buildLayout(rows, overrides = {}, scale = 1) {
  const entries = buildLineupEntries(rows, overrides);
  return createGridLayout(buildFestival(), entries, {scale, minWidth: 0});
}

function isOverlapping(first, second) {
  const tolerance = 0.001;
  return (
    first.x + tolerance < second.x + second.width &&
    second.x + tolerance < first.x + first.width &&
    first.y + tolerance < second.y + second.height &&
    second.y + tolerance < first.y + first.height
  );
}

describe('columns', () => {
  it('orders stages by capacity, with an unknown capacity last', () => {
    const stages = [
      buildStage({id: 'unknown', capacity: null}),
      buildStage({id: 'small', capacity: 500}),
      buildStage({id: 'big', capacity: 9000}),
    ];
    const rows = stages.map(({id}) => ({name: id, stage: id}));

    const {columns} = buildLayout(rows, {stages});

    expect(columns.map(({stage}) => stage.id)).toEqual([
      'big',
      'small',
      'unknown',
    ]);
  });

  it('widens two columns to fill the screen', () => {
    const rows = [
      {name: 'A', stage: 'meridian'},
      {name: 'B', stage: 'foundry'},
    ];

    const {columns} = createGridLayout(
      buildFestival(),
      buildLineupEntries(rows),
      {scale: 1, minWidth: 320},
    );

    expect(columns.map(({width}) => width)).toEqual([160, 160]);
  });

  it('has 26 columns when 26 of 94 stages are in use', () => {
    const stages = Array.from({length: 94}, (_, index) =>
      buildStage({id: `stage-${index}`, capacity: index}),
    );
    const rows = stages.slice(0, 26).map(({id}) => ({name: id, stage: id}));

    expect(buildLayout(rows, {stages}).columns).toHaveLength(26);
  });
});

describe('times', () => {
  it('places sets at their exact minutes', () => {
    const {columns} = buildLayout([
      {name: 'A', time: '20:05-20:15'},
      {name: 'B', time: '20:15-21:00'},
    ]);

    expect(columns[0].cells).toMatchObject([
      {x: 0, y: 12, height: 24},
      {x: 0, y: 36, height: 108},
    ]);
  });

  it('draws a 5-minute set tall enough for its name', () => {
    const {columns} = buildLayout([{name: 'A', time: '20:00-20:05'}]);

    expect(columns[0].cells).toMatchObject([{y: 0, height: 24}]);
  });

  it('spans whole hours around a set that crosses midnight', () => {
    expect(buildLayout([{name: 'A', time: '23:45-01:10'}]).axis).toMatchObject({
      start: parseTime('23:00'),
      end: parseTime('02:00'),
    });
  });

  it('divides an hour into 15-minute slots', () => {
    const {axis} = buildLayout([{name: 'A', time: '20:00-21:00'}]);

    expect(listAxisTimes(axis, SLOT_MS)).toEqual(
      ['20:00', '20:15', '20:30', '20:45', '21:00'].map(text =>
        parseTime(text),
      ),
    );
  });

  it('grows with the text size', () => {
    const layout = buildLayout([{name: 'A', time: '20:00-21:00'}], {}, 1.5);

    expect(layout).toMatchObject({width: 192, height: 216});
  });
});

describe('lanes', () => {
  const OVERLAPPING_ROWS = [
    {name: 'A', time: '20:00-21:00'},
    {name: 'B', time: '20:30-21:30'},
  ];

  it('puts two overlapping sets side by side', () => {
    expect(buildLayout(OVERLAPPING_ROWS).columns[0].cells).toMatchObject([
      {x: 0, width: 96},
      {x: 96, width: 96},
    ]);
  });

  it('reuses a lane that has become free', () => {
    const rows = [...OVERLAPPING_ROWS, {name: 'C', time: '21:00-22:00'}];

    expect(buildLayout(rows).columns[0].cells[2]).toMatchObject({
      x: 0,
      width: 96,
    });
  });

  it('gives the whole column to a set that overlaps none', () => {
    const rows = [...OVERLAPPING_ROWS, {name: 'C', time: '21:30-22:00'}];

    expect(buildLayout(rows).columns[0].cells[2]).toMatchObject({
      x: 0,
      width: 192,
    });
  });

  it('widens a column to keep each of 16 lanes tappable', () => {
    const rows = Array.from({length: 16}, (_, index) => ({
      name: `Act ${index}`,
    }));

    const widths = buildLayout(rows).columns[0].cells.map(cell => cell.width);

    expect(widths).toEqual(Array(16).fill(96));
  });

  it('never draws one cell over another', () => {
    const slotArbitrary = fc.record({
      stage: fc.constantFrom('Meridian', 'Foundry'),
      startMinute: fc.integer({min: 0, max: 300}),
      minuteCount: fc.integer({min: 1, max: 120}),
    });

    fc.assert(
      fc.property(
        fc.array(slotArbitrary, {minLength: 2, maxLength: 20}),
        slots => {
          const rows = slots.map(({stage, startMinute, minuteCount}, index) => {
            const start = parseTime('12:00') + startMinute * MINUTE_MS;
            return {
              name: `Act ${index}`,
              stage,
              start,
              end: start + minuteCount * MINUTE_MS,
            };
          });
          const cells = buildLayout(rows).columns.flatMap(
            column => column.cells,
          );
          return cells.every(first =>
            cells.every(
              second => first === second || !isOverlapping(first, second),
            ),
          );
        },
      ),
      {seed: 1},
    );
  });
});
