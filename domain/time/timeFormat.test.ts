import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {
  formatClockTime,
  formatDuration,
  formatTimeAgo,
  formatWeekday,
} from './timeFormat';
import {MINUTE_MS} from './units';

it('formats a time in the time zone of the festival', () => {
  expect(
    formatClockTime(buildFestival(), Date.parse('2027-06-25T20:00Z')),
  ).toBe('21:00');
});

it.each([
  ['2027-03-20T20:00Z', '20:00'],
  ['2027-04-03T20:00Z', '21:00'],
])('formats %s with the offset of its own date', (time, expectedText) => {
  const festival = buildFestival({
    startDate: '2027-04-02',
    endDate: '2027-04-04',
  });

  expect(formatClockTime(festival, Date.parse(time))).toBe(expectedText);
});

it.each([
  ['20:00', 'Sat'],
  ['01:15', 'Sat night'],
])('names the weekday of Saturday %s as "%s"', (time, expectedText) => {
  expect(formatWeekday(buildFestival(), parseTime(time))).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats a duration of %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

it.each([
  [0, 'just now'],
  [12, '12 min ago'],
  [185, '3 h ago'],
  [2880, '2 days ago'],
])('formats an age of %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatTimeAgo(0, minutes * MINUTE_MS)).toBe(expectedText);
});
