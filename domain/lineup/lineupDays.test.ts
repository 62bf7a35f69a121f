import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {
  buildLineupPack,
  FRIDAY,
  SATURDAY,
  SUNDAY,
} from '../../tests/support/lineupBuilders';
import {listFestivalDays} from '../time/festivalCalendar';
import {findDefaultDay, listLineupDays} from './lineupDays';

function buildDays(rows) {
  return listLineupDays(
    listFestivalDays(buildFestival()),
    buildLineupPack(rows).sets,
  );
}

it.each(['23:45-01:00', '01:00-02:00', '06:00-07:00'])(
  'lists a Friday set at %s once, on Friday',
  time => {
    expect(buildDays([{name: 'A', date: FRIDAY, time}])).toMatchObject([
      {date: FRIDAY, sets: [{id: 'A'}]},
    ]);
  },
);

describe('with no sets on Saturday', () => {
  const days = buildDays([
    {name: 'A', date: FRIDAY},
    {name: 'B', date: SUNDAY},
  ]);

  it('leaves Saturday out', () => {
    expect(days.map(day => day.date)).toEqual([FRIDAY, SUNDAY]);
  });

  it.each([
    ['before the festival', '2027-06-01', FRIDAY],
    ['on Saturday', SATURDAY, SUNDAY],
    ['on Sunday', SUNDAY, SUNDAY],
    ['after the festival', '2027-07-01', FRIDAY],
  ])('picks the default day %s', (_label, date, expectedDate) => {
    expect(findDefaultDay(days, parseTime('12:00', date))?.date).toBe(
      expectedDate,
    );
  });
});
