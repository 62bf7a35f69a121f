import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {buildLineupEntries} from '../../tests/support/lineupBuilders';
import {buildDayList} from './dayList';

const ROWS = [
  {name: 'Early', time: '19:00-19:20'},
  {name: 'Playing', time: '19:20-19:50'},
  {name: 'Soon', time: '19:50-20:30'},
  {name: 'Late', time: '00:30-01:30'},
];

function buildList(rows, clockTime, festival = buildFestival()) {
  return buildDayList(festival, buildLineupEntries(rows), parseTime(clockTime));
}

function listLabels({rows}) {
  return rows.map(row => row.label ?? row.entry.artist.name);
}

it('groups sets under the hour in which they start', () => {
  expect(listLabels(buildList(ROWS, '12:00'))).toEqual([
    '19:00',
    'Early',
    'Playing',
    'Soon',
    '00:00',
    'Late',
  ]);
});

it('puts the sets that are on now between earlier and later ones', () => {
  expect(listLabels(buildList(ROWS.slice(0, 3), '19:30'))).toEqual([
    '19:00',
    'Early',
    'On now',
    'Playing',
    '19:00',
    'Soon',
  ]);
});

it('gives every row its own key when an hour appears twice', () => {
  const {rows} = buildList(ROWS, '19:30');

  expect(new Set(rows.map(row => row.key)).size).toBe(8);
});

it('lists the biggest stage first among the sets that are on now', () => {
  const rows = [
    {name: 'Headliner', stage: 'Meridian', time: '19:15-20:00'},
    {name: 'Workshop', stage: 'Foxhole', time: '12:00-22:00'},
  ];

  expect(listLabels(buildList(rows, '19:30'))).toEqual([
    'On now',
    'Headliner',
    'Workshop',
  ]);
});

it('does not list a cancelled set as on now', () => {
  const rows = [{name: 'A', time: '19:00-20:00', status: 'cancelled'}];

  expect(listLabels(buildList(rows, '19:30'))).toEqual(['19:00', 'A']);
});

it.each([
  ['12:00', 0],
  ['19:30', 2],
  ['22:00', 4],
  ['02:00', null],
])('has at %s the nowIndex %s', (clockTime, expectedIndex) => {
  expect(buildList(ROWS, clockTime).nowIndex).toBe(expectedIndex);
});

it('uses the hours of a zone with a half-hour offset', () => {
  const festival = buildFestival({utcOffsets: [{from: 0, offsetMinutes: 330}]});
  const rows = [{name: 'A', time: '15:00-16:00'}];

  expect(listLabels(buildList(rows, '12:00', festival))).toEqual([
    '19:00',
    'A',
  ]);
});
