import fc from 'fast-check';

import {buildArtist} from '../../tests/support/festivalBuilders';
import {searchArtists} from './searchArtists';
import {createSearchIndex} from './searchIndex';

const NAMES = [
  '!!!',
  'A$AP Rocky',
  'AC/DC',
  'Björk',
  'Charli XCX',
  'Fen & Fable',
  'Florence + the Machine',
  'Łona',
  'Moby',
  'MØ',
  'Nilüfer Yanya',
  'P!nk',
  'Sigur Rós',
  'Straße',
  'The Bailiff’s Daughters',
  'Velvet Harbour',
  'Æther',
  'Ёлка',
  'Σωκράτης',
  'ヨルシカ',
  '잠비나이',
  '万能青年旅店',
  'فَيْرُوز',
];

function findMatches(query, names = NAMES) {
  const artists = names.map(name => buildArtist({id: name, name}));
  return searchArtists(createSearchIndex(artists), query);
}

function findNames(query, names = NAMES) {
  return findMatches(query, names).map(match => match.artist.name);
}

describe('literal matches', () => {
  it.each([
    ['bjork', 'Björk'],
    ['BJÖRK', 'Björk'],
    ['bjo\u0308rk', 'Björk'],
    ['mo', 'MØ'],
    ['acdc', 'AC/DC'],
    ['ac dc', 'AC/DC'],
    ['asap', 'A$AP Rocky'],
    ['a$ap', 'A$AP Rocky'],
    ['pink', 'P!nk'],
    ['p!nk', 'P!nk'],
    ['nilufer', 'Nilüfer Yanya'],
    ['fen and fable', 'Fen & Fable'],
    ['fen fable', 'Fen & Fable'],
    ['florence & the', 'Florence + the Machine'],
    ['bailiffs', 'The Bailiff’s Daughters'],
    ["bailiff's", 'The Bailiff’s Daughters'],
    ['harbour velvet', 'Velvet Harbour'],
    ['velvetharbour', 'Velvet Harbour'],
    ['  sigur   ros ', 'Sigur Rós'],
    ['lona', 'Łona'],
    ['strasse', 'Straße'],
    ['aether', 'Æther'],
    ['елка', 'Ёлка'],
    ['ΣΩΚΡΑΤΗΣ', 'Σωκράτης'],
    ['よるしか', 'ヨルシカ'],
    ['잠ㅂ', '잠비나이'],
    ['青年', '万能青年旅店'],
    ['فيروز', 'فَيْرُوز'],
  ])('ranks the intended act first for "%s"', (query, expectedName) => {
    const [firstMatch] = findMatches(query);

    expect(firstMatch).toMatchObject({
      artist: {name: expectedName},
      kind: expect.not.stringMatching('close'),
    });
  });

  it('ranks exact, prefix, word prefix and substring matches in that order', () => {
    const names = ['Glow', 'The Low Tides', 'Lowland', 'Low'];

    expect(findNames('low', names)).toEqual([
      'Low',
      'Lowland',
      'The Low Tides',
      'Glow',
    ]);
  });

  it('ranks the shorter of two equally good matches first', () => {
    const names = ['Low Tide Orchestra', 'Low Tide'];

    expect(findNames('low', names)).toEqual(['Low Tide', 'Low Tide Orchestra']);
  });

  it('does not match from the middle of one word into the next', () => {
    expect(findNames('tha', ['Velvet Harbour', 'Bethan'])).toEqual(['Bethan']);
  });

  it('matches a name made of punctuation as typed', () => {
    expect(findNames('!!!')).toEqual(['!!!']);
  });

  it.each(['', '   ', '(', '.*', '\\', '[a-z'])(
    'finds nothing for "%s"',
    query => {
      expect(findNames(query)).toEqual([]);
    },
  );

  it('finds any name by its full text', () => {
    const nameArbitrary = fc
      .string({unit: 'grapheme', minLength: 1})
      .map(text => text.trim())
      .filter(text => text !== '');

    fc.assert(
      fc.property(nameArbitrary, name =>
        findNames(name, [...NAMES, name]).includes(name),
      ),
      {seed: 1},
    );
  });
});

describe('close matches', () => {
  it.each([
    ['charly xcx', 'Charli XCX'],
    ['velvt', 'Velvet Harbour'],
    ['velvvet', 'Velvet Harbour'],
    ['bjrok', 'Björk'],
    ['harbor', 'Velvet Harbour'],
  ])('offers the intended act for "%s"', (query, expectedName) => {
    expect(findMatches(query)).toMatchObject([
      {artist: {name: expectedName}, kind: 'close'},
    ]);
  });

  it('offers none when a name matches literally', () => {
    expect(findNames('velvt', ['Velvet', 'Velvt'])).toEqual(['Velvt']);
  });

  it('offers none for a query that resembles no name', () => {
    expect(findNames('zzqxwv')).toEqual([]);
  });

  it('offers none for a query of two characters', () => {
    expect(findNames('vx')).toEqual([]);
  });

  it('finds a 270-character name with one typo', () => {
    const name = 'An evening of stories and songs '.repeat(9).slice(0, 270);

    expect(findNames(name.replace('evening', 'evning'), [name])).toEqual([
      name,
    ]);
  });
});
