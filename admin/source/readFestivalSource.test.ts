import {parseTime} from '../../tests/support/festivalBuilders';
import {
  FESTIVAL_JSON,
  removeTemporaryDirectories,
  writeTemporaryDirectory,
} from '../../tests/support/publisherFixtures';
import {readFestivalSource} from './readFestivalSource';

const CSV_TEXT = 'artist,stage,date,time\nBjörk,Meridian,Sat,20:00-21:00';

function readFiles(files) {
  return readFestivalSource(
    writeTemporaryDirectory({
      'festival.json': JSON.stringify(FESTIVAL_JSON),
      ...files,
    }),
  );
}

function readClashfinderEvent(overrides) {
  const event = {
    name: 'Odd Hours',
    start: '2027-06-27 01:00',
    end: '2027-06-27 03:00',
    ...overrides,
  };
  const locations = [{name: 'Foundry', events: [event]}];
  return readFiles({'lineup.json': JSON.stringify({locations})}).lineup;
}

afterEach(removeTemporaryDirectories);

it('ignores a byte order mark', () => {
  const {lineup} = readFiles({'lineup.csv': `\ufeff${CSV_TEXT}`});

  expect(lineup.entries).toMatchObject([{artistName: 'Björk'}]);
});

it.each([
  ['lineup.csv: file not found', {}],
  [
    'lineup.csv: the file is not UTF-8',
    {'lineup.csv': Buffer.from(CSV_TEXT, 'latin1')},
  ],
  [
    'lineup.csv: file size 20.1 MB exceeds the limit of 20 MB',
    {'lineup.csv': Buffer.alloc(20_100_000)},
  ],
  [
    'both lineup.csv and lineup.json exist',
    {'lineup.csv': CSV_TEXT, 'lineup.json': '{}'},
  ],
  [
    'lineup.json: locations: expected the list of stages of a Clashfinder export',
    {'lineup.json': '{}'},
  ],
  ['festival.json line 3: invalid JSON', {'festival.json': '{\n"id": "a",\n}'}],
])('fails with "%s"', (message, files) => {
  expect(() => readFiles(files)).toThrow(message);
});

it('rejects a path that is not a directory', () => {
  expect(() => readFestivalSource(__filename)).toThrow('not a directory');
});

describe('a Clashfinder JSON export', () => {
  it('gives a set per event, on its calendar date', () => {
    expect(readClashfinderEvent({}).entries).toMatchObject([
      {
        artistName: 'Odd Hours',
        stageName: 'Foundry',
        start: parseTime('01:00'),
        end: parseTime('03:00'),
      },
    ]);
  });

  it('has its angle brackets unescaped', () => {
    expect(readClashfinderEvent({name: 'A&gt;B'}).entries).toMatchObject([
      {artistName: 'A>B'},
    ]);
  });

  it('has an invalid event reported by its JSON path', () => {
    expect(readClashfinderEvent({end: null}).invalidRows).toMatchObject([
      {
        location: expect.stringContaining('lineup.json locations[0].events[0]'),
        cause: 'end time is missing',
      },
    ]);
  });
});
