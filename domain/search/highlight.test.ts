import fc from 'fast-check';

import {splitNameByMatch} from './highlight';

it.each([
  ['vel', '[Vel]vet Harbour'],
  ['har', 'Char [Har]bour'],
  ['velveth', '[Velvet H]arbour'],
  ['low', 'G[low]'],
  ['harb vel', '[Vel]vet [Harb]our'],
  ['bjork', '[Björk]'],
  ['acdc', '[AC/DC] Tribute'],
  ['asap', '[A$AP] Rocky'],
  ['pin', '[P!n]k'],
  ['sound', 'Æther [Sound]'],
  ['fable', 'Fen & [Fable]'],
  ['star', '🌟 [Star]'],
  ['!!!', '[!!!] (live)'],
  ['velvt', 'Blue [Velvet] Choir'],
  ['niel young', '[Neil] [Young] and Band'],
])('marks the match of "%s" as %s', (query, expectedText) => {
  const segments = splitNameByMatch(expectedText.replace(/[[\]]/g, ''), query);

  expect(
    segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe(expectedText);
});

it('keeps every character of any name for any query', () => {
  const textArbitrary = fc.string({unit: 'grapheme'});

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (name, query) => {
      const segments = splitNameByMatch(name, query);
      return segments.map(segment => segment.text).join('') === name;
    }),
    {seed: 1},
  );
});
