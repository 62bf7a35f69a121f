import {buildFestivalSource} from '../../tests/support/publisherFixtures';
import {buildFirstVersion} from '../plan/planPublish';
import {matchSets} from './matchSets';

function buildSource(rows) {
  return buildFestivalSource(
    rows.map(row => `Sat,${row}`),
    {header: 'date,artist,stage,time,id,cancelled'},
  );
}

/** For each published set in time order: the index of its row in `nextRows`, 'skipped' or 'removed'. */
function matchRows(publishedRows, nextRows) {
  const published = buildFirstVersion(buildSource(publishedRows));
  const {matches, skippedSets, removedSets} = matchSets(
    buildSource(nextRows).lineup,
    published,
  );
  const locations = nextRows.map((_, index) => `lineup.csv line ${index + 2}`);
  const outcomes = new Map([
    ...[...matches].map(([entry, set]) => [
      set,
      locations.indexOf(entry.location),
    ]),
    ...skippedSets.map(set => [set.record, 'skipped']),
    ...removedSets.map(set => [set.record, 'removed']),
  ]);
  return published.sets.map(set => outcomes.get(set));
}

const ROW = 'Edi Blue,Foundry,20:00-21:00';
const EARLY_ROW = 'Edi Blue,Orchard,12:00-13:00';
const TBA_ROW = 'TBA,Foundry,20:00-21:00';

it.each([
  ['nothing', ROW],
  ['the case of the name', 'EDI BLUE,Foundry,20:00-21:00'],
  ['the stage and time', EARLY_ROW],
  ['the spelling and time', 'Edie Blue,Foundry,20:30-21:30'],
  ['the billing', 'Edi Blue b2b Odd Hours (DJ set),Foundry,20:00-21:00'],
  ['only a new id column', `${ROW},7`],
])('matches a row that differs in %s', (_description, nextRow) => {
  expect(matchRows([ROW], [nextRow])).toEqual([0]);
});

it.each([
  ['another artist in the slot', 'Odd Hours,Foundry,20:00-21:00'],
  ['an artist that shares one word', 'Blue Lantern,Foundry,20:00-21:00'],
  ['a similar name on another stage', 'Edie Blue,Orchard,20:00-21:00'],
  ['a similar name in the next slot', 'Edie Blue,Foundry,21:00-22:00'],
  ['a placeholder in the slot', TBA_ROW],
])('does not match %s', (_description, nextRow) => {
  expect(matchRows([ROW], [nextRow])).toEqual(['removed']);
});

it('prefers the id column to the artist and slot', () => {
  expect(
    matchRows([`${ROW},7`], [`${ROW},8`, 'Odd Hours,Orchard,12:00-13:00,7']),
  ).toEqual([1]);
});

it("matches the nearest of an artist's sets", () => {
  expect(matchRows([EARLY_ROW, ROW], ['Edi Blue,Orchard,19:00-20:00'])).toEqual(
    ['removed', 0],
  );
});

it('matches an unchanged set before a nearer moved one', () => {
  expect(
    matchRows([EARLY_ROW, ROW], ['Edi Blue,Orchard,20:00-21:00', ROW]),
  ).toEqual([0, 1]);
});

it('moves an active set before reinstating a nearer cancelled one', () => {
  expect(
    matchRows([EARLY_ROW, `${ROW},,yes`], ['Edi Blue,Orchard,19:00-20:00']),
  ).toEqual([0, 'removed']);
});

it('matches each of 100 shifted sets of one artist to its own row', () => {
  const indexes = Array.from({length: 100}, (_, index) => index);
  const buildRows = minuteDigit =>
    indexes.map(index => {
      const clockPrefix = `${7 + Math.floor(index / 6)}:${index % 6}`;
      return `Edi Blue,Foundry,${clockPrefix}${minuteDigit}-${clockPrefix}9`;
    });

  expect(matchRows(buildRows(0), buildRows(2))).toEqual(indexes);
});

describe('a placeholder', () => {
  it('matches the artist that fills its slot', () => {
    expect(
      matchRows([TBA_ROW], ['Odd Hours,Foundry,19:15-20:15', ROW]),
    ).toEqual([1]);
  });

  it('does not match a placeholder in another slot', () => {
    expect(matchRows([TBA_ROW], ['TBA,Foundry,22:00-23:00'])).toEqual([
      'removed',
    ]);
  });
});

describe('an invalid row', () => {
  it.each([
    ['an invalid end', 'Edi Blue,Foundry,20:00-20:00'],
    ['no time', 'Edi Blue,Foundry,'],
    ['no stage', 'Edi Blue,,20:00-21:00'],
    ['no artist', ',Foundry,20:00-21:00'],
    ['only an artist', 'Edi Blue,,'],
    ['only an id', ',,,7'],
    ['only a stage', ',Foundry,'],
    ['only a time', ',,20:00-21:00'],
    ['a new spelling and no time', 'Edie Blue,Foundry,'],
    ['an unquoted comma', 'Edi, Blue,Foundry,20:00-21:00,7,no'],
  ])('with %s retains its set', (_description, nextRow) => {
    expect(matchRows([`${ROW},7`], [nextRow])).toEqual(['skipped']);
  });

  it('retains the placeholder that it fills', () => {
    expect(matchRows([TBA_ROW], ['Odd Hours,Foundry,'])).toEqual(['skipped']);
  });

  it("does not retain another artist's set on its stage", () => {
    expect(matchRows([ROW], ['Odd Hours,Foundry,'])).toEqual(['removed']);
  });

  it("does not retain the artist's other set", () => {
    expect(matchRows([EARLY_ROW, ROW], ['Edi Blue,Foundry,'])).toEqual([
      'removed',
      'skipped',
    ]);
  });

  it("does not lose its set to the artist's new row", () => {
    expect(matchRows([ROW], ['Edi Blue,Foundry,20:00-', EARLY_ROW])).toEqual([
      'skipped',
    ]);
  });
});
