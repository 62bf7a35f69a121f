import {buildFestival} from '../../tests/support/festivalBuilders';
import {InvalidRowError} from '../errors';
import {createDateResolver} from './dateResolver';

/** Resolves the first of a file's `dateTexts`. */
function resolveDate(dateTexts, festivalDates = {}) {
  return createDateResolver(dateTexts, buildFestival(festivalDates))(
    dateTexts[0],
    'lineup.csv line 2',
  );
}

const JUNE_TO_JULY = {startDate: '2027-06-05', endDate: '2027-07-10'};

it.each([
  '2027-06-26',
  '2027/6/26',
  '20270626',
  '26/06/2027',
  '6/26/2027',
  '26.06.27',
  '27-06-26',
  '26/6',
  '06/26',
  '26 June',
  '26-Jun-27',
  '26JUN2027',
  'June 26th, 2027',
  'Saturday the 26th of June',
  'Sat 26',
  'SATURDAY',
  'Sat.',
  '46564',
])('reads %s as 26 June 2027', dateText => {
  expect(resolveDate([dateText])).toBe('2027-06-26');
});

it.each([
  ['31 Dec', '2027-12-31'],
  ['1 Jan', '2028-01-01'],
])('reads %s as %s at a New Year festival', (dateText, expected) => {
  expect(
    resolveDate([dateText], {startDate: '2027-12-30', endDate: '2028-01-01'}),
  ).toBe(expected);
});

it.each([
  ['20/06', '2027-07-06'],
  ['06/20', '2027-06-07'],
])('reads 06/07 beside %s as %s', (otherDateText, expected) => {
  expect(resolveDate(['06/07', otherDateText], JUNE_TO_JULY)).toBe(expected);
});

it('does not reverse the order of one cell to bring it within the festival', () => {
  expect(() =>
    resolveDate(['06/07', '08/06', '09/06'], {
      startDate: '2027-06-05',
      endDate: '2027-06-10',
    }),
  ).toThrow(InvalidRowError);
});

it.each([
  ['06/07', '2027-07-06 or 2027-06-07'],
  ['Saturday', '2027-06-05 or 2027-06-12'],
])('reports %s as ambiguous', (dateText, alternatives) => {
  expect(() => resolveDate([dateText], JUNE_TO_JULY)).toThrow(
    `lineup.csv line 2: date "${dateText}" is ambiguous; write ${alternatives}`,
  );
});

it.each([
  ['', 'date is missing'],
  ['31/06/2027', 'is not recognised'],
  ['Day two', 'is not recognised'],
  ['26/06/2026', "is outside the festival's days"],
  ['Tuesday', "is outside the festival's days"],
  ['Friday 26 June', '2027-06-26 is a Saturday'],
])('rejects "%s"', (dateText, message) => {
  expect(() => resolveDate([dateText])).toThrow(message);
});
