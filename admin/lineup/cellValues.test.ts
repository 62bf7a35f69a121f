import {parseGenres, parseIsCancelled, parseStreamingUrl} from './cellValues';

it.each([
  ['Soul/R&B', ['Soul', 'R&B']],
  ['Drum & Bass; Jungle, Dub,', ['Drum & Bass', 'Jungle', 'Dub']],
  ['N/A', []],
  ['', []],
])('reads the genres "%s" as %j', (text, expected) => {
  expect(parseGenres(text)).toEqual(expected);
});

it('keeps an https link', () => {
  expect(parseStreamingUrl('https://example.com/a?b=c')).toBe(
    'https://example.com/a?b=c',
  );
});

it.each([
  'NOT ON SPOTIFY',
  'spotify:artist:1',
  'example.com',
  'https://',
  'https://example.com and more',
])('reads "%s" as no link', text => {
  expect(parseStreamingUrl(text)).toBeNull();
});

it.each([
  [{cancelled: 'Yes'}, true],
  [{cancelled: 'TRUE'}, true],
  [{cancelled: 'x'}, true],
  [{status: 'Canceled'}, true],
  [{cancelled: 'no'}, false],
  [{cancelled: ''}, false],
  [{status: 'Contract sent'}, false],
])('reads %j as isCancelled %s', (cells, expected) => {
  expect(parseIsCancelled(cells)).toBe(expected);
});
