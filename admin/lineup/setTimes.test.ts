import {parseTime} from '../../tests/support/festivalBuilders';
import {buildFestivalSource} from '../../tests/support/publisherFixtures';

function parseTimeCells(cells, {columns = 'date,start,end', ...config} = {}) {
  return buildFestivalSource([`Odd Hours,Foundry,${cells}`], {
    header: `artist,stage,${columns}`,
    config,
  }).lineup;
}

it.each([
  'Sat,20:30,22:00',
  'Sat,20:30:00,22:00:00',
  'Sat,20.30,22.00',
  'Sat,2030,2200',
  'Sat,20h30,22h',
  'Sat,8:30 PM,10pm',
  'Sat,8.30 p.m.,10:00:00 PM',
  '2027-06-26 00:00:00,20:30,22:00',
  ',2027/06/26 20:30,2027/06/26 22:00',
  ',6/26/2027 8:30 PM,10:00 PM',
  ',2027-06-26T19:30:00.000Z,2027-06-26T21:00Z',
  ',2027-06-26T15:30-04:00,2027-06-26T23:00+0200',
])('reads %s as Saturday 20:30–22:00', cells => {
  expect(parseTimeCells(cells).entries).toMatchObject([
    {start: parseTime('20:30'), end: parseTime('22:00')},
  ]);
});

it.each([
  ['20:30 - 22:00', '20:30', '22:00'],
  ['20:30–22:00', '20:30', '22:00'],
  ['8:30pm to 10pm', '20:30', '22:00'],
  ['8-10pm', '20:00', '22:00'],
  ['11:30 - 1:00 PM', '11:30', '13:00'],
  ['11:30 - 1:00 AM', '23:30', '01:00'],
  ['11:30 PM - 12:15', '23:30', '00:15'],
  ['noon - 1pm', '12:00', '13:00'],
  ['11pm - midnight', '23:00', '00:00'],
  ['23:00 - 24:00', '23:00', '00:00'],
  ['24:30 - 26:00', '00:30', '02:00'],
  ['08:00 - 22:00', '08:00', '22:00'],
])('reads the range %s as %s–%s', (range, start, end) => {
  expect(
    parseTimeCells(`Sat,${range}`, {columns: 'date,time'}).entries,
  ).toMatchObject([{start: parseTime(start), end: parseTime(end)}]);
});

describe('a set after midnight', () => {
  it.each([
    ['programme', '2027-06-27T00:00Z'],
    ['calendar', '2027-06-26T00:00Z'],
  ])('follows the %s convention', (dateConvention, expected) => {
    const {entries} = parseTimeCells('Sat,01:00,02:00', {dateConvention});

    expect(entries[0].start).toBe(Date.parse(expected));
  });

  it('is ambiguous without a dateConvention', () => {
    expect(() =>
      parseTimeCells('Sat,01:00,02:00', {dateConvention: undefined}),
    ).toThrow('lineup.csv line 2: start time 01:00 on "Sat" is ambiguous');
  });

  it('needs no dateConvention when its start cell has the date', () => {
    const {entries} = parseTimeCells(',2027-06-27 01:00,02:00', {
      dateConvention: undefined,
    });

    expect(entries[0].start).toBe(Date.parse('2027-06-27T00:00Z'));
  });

  it('is valid on the night after endDate', () => {
    const {entries} = parseTimeCells('Mon,02:00,03:00', {
      dateConvention: 'calendar',
    });

    expect(entries[0].start).toBe(Date.parse('2027-06-28T01:00Z'));
  });
});

it('uses the offset of each end when the clocks change during a set', () => {
  const {entries} = parseTimeCells('Sat,23:00,03:00', {
    startDate: '2027-10-30',
    endDate: '2027-10-30',
  });

  expect(entries).toMatchObject([
    {
      start: Date.parse('2027-10-30T22:00Z'),
      end: Date.parse('2027-10-31T03:00Z'),
    },
  ]);
});

it('accepts an overnight set of exactly 12 hours', () => {
  expect(parseTimeCells('Sat,13:00,01:00').entries).toHaveLength(1);
});

it.each([
  ['Sat,,21:00', 'start time is missing'],
  ['Sat,20:00,', 'end time is missing'],
  ['Sat,8,9', 'start time "8" is not a clock time'],
  ['Sat,20:75,21:00', 'start time "20:75" is not a clock time'],
  ['Sat,20:00,late', 'end time "late" is not a clock time'],
  ['Sat,20:00,20:00', 'end time 20:00 is not after start time 20:00'],
  ['Sat,15:35,14:50', 'would make 23 h 15 min, more than 12 hours'],
  [',2027-06-26 23:00,2027-06-26 01:00', 'is not after start time'],
  [',2027-06-25 02:00,03:00', "outside the festival's days"],
  ['Mon,12:00,13:00', "outside the festival's days"],
])('reports %s as invalid', (cells, cause) => {
  expect(parseTimeCells(cells).invalidRows[0].cause).toContain(cause);
});
