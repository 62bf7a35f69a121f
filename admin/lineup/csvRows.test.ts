import {parseCsvRows} from './csvRows';

const HEADER = 'artist,stage,start,end';
const ROW = 'Odd Hours,Foundry,20:00,21:00';
const CSV_TEXT = `${HEADER}\n${ROW}\n`;
const EXPECTED_CELLS = {
  artist: 'Odd Hours',
  stage: 'Foundry',
  start: '20:00',
  end: '21:00',
};

function parseRows(text, columnMapping = {}) {
  return parseCsvRows(text, 'lineup.csv', columnMapping);
}

it.each([
  ['commas', CSV_TEXT],
  ['semicolons', CSV_TEXT.replaceAll(',', ';')],
  ['tabs', CSV_TEXT.replaceAll(',', '\t')],
  ['padded cells', CSV_TEXT.replaceAll(',', ' , ')],
  ['mixed line endings', `${HEADER}\r\n\r${ROW}\n`],
  ['empty rows', `\n${HEADER}\n,,,\n${ROW}\n\n`],
  ['a title above the header', `Stage times, final\n\n${CSV_TEXT}`],
  [
    'a title with another delimiter',
    `Sets, times, stages\n${CSV_TEXT.replaceAll(',', ';')}`,
  ],
  ['a repeated header', `${CSV_TEXT}${HEADER}`],
  ['other header names', `ACT,Venue,Start Time,end_time\n${ROW}`],
  ['an unrelated column', `${HEADER},Country\n${ROW},Wales`],
  [
    'a Clashfinder preamble',
    '// name,Testfield\n// Start,End,Name,Location,Short Name\n20:00,21:00,Odd Hours,Foundry,odd(1)',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseRows(text).map(row => row.cells)).toEqual([EXPECTED_CELLS]);
});

it('reads an unrecognised header through columnMapping', () => {
  const [row] = parseRows(`artist,Bühne,start,end\n${ROW}`, {stage: 'bühne'});

  expect(row.cells).toEqual(EXPECTED_CELLS);
});

it('does not also use a mapped column under its own header name', () => {
  const [row] = parseRows(`title,name,start,end\n${ROW}`, {stage: 'name'});

  expect(row.cells).toEqual(EXPECTED_CELLS);
});

it('counts titles, empty rows and line breaks in cells towards line numbers', () => {
  const rows = parseRows(`Title\n${HEADER}\n"Odd\nHours",A,1,2\n\n${ROW}`);

  expect(rows.map(row => row.location)).toEqual([
    'lineup.csv line 3',
    'lineup.csv line 6',
  ]);
});

it('marks a row that has more cells than the header', () => {
  const [row] = parseRows('stage,time,artist\nFoundry,20:00-21:00,Salt, Ash');

  expect(row.structureError).toContain('4 cells and the header has 3');
});

it.each([
  ['lineup.csv: the file has no header row', '\n'],
  ['lineup.csv: there are no rows below the header', HEADER],
  [
    'lineup.csv line 2: no column for stage',
    `Title\nartist,Bühne,start,end\n${ROW}`,
  ],
  [
    'lineup.csv line 1: several columns are named "stage"',
    `${HEADER},Stage\n${ROW},Orchard`,
  ],
  ['lineup.csv line 3: unbalanced quotes', `${CSV_TEXT}"${ROW}\n${ROW}`],
  [
    'lineup.csv: the row count exceeds the limit of 50,000 rows',
    `${HEADER}${'\na'.repeat(50_001)}`,
  ],
])('fails with "%s"', (message, text) => {
  expect(() => parseRows(text)).toThrow(message);
});

it('rejects a columnMapping that names no column', () => {
  expect(() => parseRows(CSV_TEXT, {genres: 'Sound'})).toThrow(
    'lineup.csv line 1: columnMapping.genres is "Sound"',
  );
});
