import {formatInTimeZone} from 'date-fns-tz';

import {getLiveStart, getUpcomingStart} from './festivalDates';

const FESTIVAL = {
  startDate: '2027-06-25',
  endDate: '2027-06-27',
  timezone: 'Europe/London',
};
const UTC_HOURS = Array.from({length: 24}, (_value, hour) => hour);

describe('getLiveStart', () => {
  // The clocks change in North America on 14 March 2027.
  it.each(UTC_HOURS)('finds a zone in its 19:00 hour at %i:10 UTC', hour => {
    const nowMs = Date.UTC(2027, 2, 13, hour, 10);

    const {timezone} = getLiveStart(FESTIVAL, nowMs);

    expect(formatInTimeZone(nowMs, timezone, 'HH:mm')).toBe('19:10');
  });

  it('prefers a half-hour zone that is closer to 19:00', () => {
    const nowMs = Date.parse('2027-01-08T13:35Z');

    const {timezone} = getLiveStart(FESTIVAL, nowMs);

    expect(formatInTimeZone(nowMs, timezone, 'HH:mm')).toBe('19:05');
  });

  it('starts the festival on the previous local date', () => {
    const start = getLiveStart(FESTIVAL, Date.parse('2027-01-08T03:10Z'));

    expect(start.startDate).toBe('2027-01-06');
  });
});

describe('getUpcomingStart', () => {
  it.each([
    ['2027-01-08', '2027-06-25'],
    ['2027-06-24', '2028-06-23'],
    ['2029-01-01', '2029-06-22'],
  ])('on %s starts the festival on %s', (date, expectedStartDate) => {
    const start = getUpcomingStart(FESTIVAL, Date.parse(date));

    expect(start.startDate).toBe(expectedStartDate);
  });
});
