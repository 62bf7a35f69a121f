import {parseTime} from '../../tests/support/festivalBuilders';
import {
  buildBusyDayPack,
  buildLineupEntries,
} from '../../tests/support/lineupBuilders';
import {createLineupIndex, getLineupEntry} from '../festival/lineupEntry';
import {formatClockTime} from '../time/timeFormat';
import {createGridLayout} from './gridLayout';
import {
  getGridWindow,
  getOpeningY,
  listWindowCells,
  listWindowColumns,
} from './gridWindow';

const pack = buildBusyDayPack();
const index = createLineupIndex(pack);
const GRID_OPTIONS = {scale: 1, minWidth: 0};
const layout = createGridLayout(
  pack.festival,
  pack.sets.map(set => getLineupEntry(index, set)),
  GRID_OPTIONS,
);
/** Shows Stage 10 and Stage 11 from 15:00 to 17:00. */
const VIEWPORT = {x: 1290, y: 432, width: 200, height: 288};

it('mounts one column on each side of the visible ones', () => {
  const columns = listWindowColumns(layout, getGridWindow(layout, VIEWPORT));

  expect(columns.map(({stage}) => stage.name)).toEqual([
    'Stage 9',
    'Stage 10',
    'Stage 11',
    'Stage 12',
  ]);
});

it('mounts one hour before and after the visible times', () => {
  const cells = listWindowCells(layout, getGridWindow(layout, VIEWPORT));

  const times = [cells[0].entry.set.start, cells.at(-1).entry.set.end];
  expect(times.map(timeMs => formatClockTime(pack.festival, timeMs))).toEqual([
    '14:00',
    '18:00',
  ]);
});

it.each([
  [-80, 'Stage 0'],
  [9000, 'Stage 49'],
])('mounts the edge column when the grid bounces to x = %d', (x, stageName) => {
  const gridWindow = getGridWindow(layout, {...VIEWPORT, x});

  expect(
    listWindowColumns(layout, gridWindow).map(({stage}) => stage.name),
  ).toContain(stageName);
});

describe('getOpeningY', () => {
  it.each([
    ['09:00', 0],
    ['15:00', 288],
    ['03:00', 1584],
  ])('opens the current day at %s at y = %d', (clockTime, expectedY) => {
    expect(getOpeningY(layout, parseTime(clockTime))).toBe(expectedY);
  });

  it('opens another day where the biggest stages start', () => {
    const entries = buildLineupEntries([
      {name: 'A', stage: 'Meridian', time: '13:00-14:00'},
      {name: 'B', stage: 'Foundry', time: '12:30-14:00'},
      {name: 'C', stage: 'Orchard', time: '13:00-14:00'},
      {name: 'Yoga', stage: 'Foxhole', time: '09:00-10:00'},
    ]);

    expect(
      getOpeningY(createGridLayout(pack.festival, entries, GRID_OPTIONS), null),
    ).toBe(432);
  });
});
