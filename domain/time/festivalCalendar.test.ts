import {buildFestival} from '../../tests/support/festivalBuilders';
import {
  getFestivalDate,
  getFestivalDay,
  getFestivalPhase,
  listFestivalDays,
} from './festivalCalendar';
import {HOUR_MS} from './units';

const festival = buildFestival();

it('lists one day per date from startDate to endDate', () => {
  expect(listFestivalDays(festival).map(day => day.date)).toEqual([
    '2027-06-25',
    '2027-06-26',
    '2027-06-27',
  ]);
});

it.each([
  ['2027-06-26T01:30+01:00', '2027-06-25'],
  ['2027-06-26T05:59+01:00', '2027-06-25'],
  ['2027-06-26T06:00+01:00', '2027-06-26'],
])('assigns %s to the programme date %s', (time, expectedDate) => {
  expect(getFestivalDate(festival, Date.parse(time))).toBe(expectedDate);
});

it.each([
  ['2027-06-25T05:59+01:00', 'upcoming'],
  ['2027-06-25T06:00+01:00', 'live'],
  ['2027-06-28T02:00+01:00', 'live'],
  ['2027-06-28T06:00+01:00', 'ended'],
])('reports the phase at %s as %s', (time, expectedPhase) => {
  expect(getFestivalPhase(festival, Date.parse(time))).toBe(expectedPhase);
});

it('gives 25 hours to the day on which daylight saving ends', () => {
  const day = getFestivalDay(festival, '2027-10-30');

  expect((day.end - day.start) / HOUR_MS).toBe(25);
});
