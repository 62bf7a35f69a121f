import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {
  buildLineupEntries,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '../../tests/support/lineupBuilders';
import {listFestivalDays} from '../time/festivalCalendar';
import {buildSearchRows} from './searchList';

/** The labels of the rows at noon on Saturday. Only `bestName` has the better rank. */
function listLabels(rows, bestName = '') {
  const entries = buildLineupEntries(rows).map(entry => ({
    ...entry,
    matchRank: entry.artist.name === bestName ? 0 : 1,
  }));
  const days = listFestivalDays(buildFestival());
  return buildSearchRows('query', entries, days, parseTime('12:00')).map(row =>
    row.kind === 'heading' ? row.label : row.entry.artist.name,
  );
}

it('lists the day of the best match first', () => {
  const rows = [
    {name: 'Other', date: SATURDAY},
    {name: 'Best', date: SUNDAY},
  ];

  expect(listLabels(rows, 'Best')).toEqual([
    'Sunday 27',
    'Best',
    'Saturday 26',
    'Other',
  ]);
});

it('lists a day that is over last among equal matches', () => {
  const rows = [
    {name: 'A', date: FRIDAY},
    {name: 'B', date: SUNDAY},
  ];

  expect(listLabels(rows)).toEqual(['Sunday 27', 'B', 'Friday 25', 'A']);
});

it('lists the bigger stage first among equal matches of a day', () => {
  const rows = [
    {name: 'Headliner', stage: 'Meridian', time: '22:00-23:00'},
    {name: 'Opener', stage: 'Foxhole', time: '13:00-14:00'},
  ];

  expect(listLabels(rows)).toEqual(['Saturday 26', 'Headliner', 'Opener']);
});
