import {buildFestivalSource} from '../../tests/support/publisherFixtures';

function parseRows(...rows) {
  return buildFestivalSource(rows, {
    header: 'artist,stage,date,start,end,cancelled,id',
  }).lineup;
}

const ROW = 'Odd Hours,Foundry,Sat,20:00,21:00';

it.each([
  ['artist is missing', ',Foundry,Sat,20:00,21:00'],
  ['stage is missing', 'Odd Hours,,Sat,20:00,21:00'],
  ['artist "#NAME?" is a formula error', '#NAME?,Foundry,Sat,20:00,21:00'],
  ['artist length 509 exceeds 500 characters', `${'a'.repeat(500)}${ROW}`],
  ['cancelled "maybe" is neither yes nor no', `${ROW},maybe`],
])('reports with its line: %s', (cause, row) => {
  expect(parseRows(ROW, row).invalidRows).toMatchObject([
    {location: 'lineup.csv line 3', cause},
  ]);
});

it('counts identical rows once', () => {
  expect(parseRows(ROW, ROW.toUpperCase())).toMatchObject({
    entries: [{artistName: 'Odd Hours'}],
    duplicateRowCount: 1,
  });
});

it('keeps a cancellation that only the duplicate row has', () => {
  expect(parseRows(ROW, `${ROW},yes`).entries).toMatchObject([
    {isCancelled: true},
  ]);
});

it('accepts overlapping sets on one stage', () => {
  expect(
    parseRows(ROW, 'Edie Blue,Foundry,Sat,20:30,21:30').entries,
  ).toHaveLength(2);
});

it('rejects one id on two different sets', () => {
  expect(() =>
    parseRows(`${ROW},,7`, 'Edie Blue,Foundry,Sat,21:00,22:00,,7'),
  ).toThrow('lineup.csv line 3: id "7" is also used at lineup.csv line 2');
});
