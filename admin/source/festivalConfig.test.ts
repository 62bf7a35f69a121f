import {FESTIVAL_JSON} from '../../tests/support/publisherFixtures';
import {parseFestivalConfig} from './festivalConfig';

it('defaults dayStartHour to 6', () => {
  expect(parseFestivalConfig(FESTIVAL_JSON, 'festival.json').dayStartHour).toBe(
    6,
  );
});

it.each([
  [{id: 'test_field'}, 'id: must be 1 to 40 lower-case letters'],
  [{name: ' '}, 'name: must not be empty'],
  [
    {timezone: 'Europe/Testfield'},
    'timezone: "Europe/Testfield" is not an IANA time zone',
  ],
  [{timezone: 'BST'}, 'timezone: "BST" is not an IANA time zone'],
  [
    {startDate: '25/06/2027'},
    'startDate: must be a date in the form YYYY-MM-DD',
  ],
  [{endDate: '2027-06-24'}, 'endDate: must not be before startDate'],
  [{endDate: '2028-06-27'}, 'endDate: a festival lasts at most 62 days'],
  [{daystarthour: 8}, 'Unrecognized key: "daystarthour"'],
  [
    {stages: [{name: 'Meridian', capacity: -1}]},
    'stages[0].capacity: Too small',
  ],
  [
    {stages: [{name: 'Big Top'}, {name: 'big top'}]},
    'stages: stage "big top" is listed twice',
  ],
  [
    {stages: ['A', 'B'].map(name => ({name, isMainStage: true}))},
    'stages: only one stage can have isMainStage',
  ],
])('rejects %j', (overrides, message) => {
  expect(() =>
    parseFestivalConfig({...FESTIVAL_JSON, ...overrides}, 'festival.json'),
  ).toThrow(`festival.json: ${message}`);
});
