import {formatPinLink, parsePinLink} from './pinLink';

const LINK = {
  festivalId: 'harrowfield',
  lat: 51.79073,
  lng: -1.81555,
  note: 'Big oak',
  meetAt: Date.parse('2027-06-26T20:10Z'),
  expiresAt: Date.parse('2027-06-26T22:35Z'),
};
const URL =
  'pennant://pin?festival=harrowfield&lat=51.79073&lng=-1.81555&note=Big%20oak&at=30234010&until=30234155';

it('formats a link', () => {
  expect(formatPinLink(LINK)).toBe(URL);
});

it('parses a link', () => {
  expect(parsePinLink(URL)).toEqual(LINK);
});

it('accepts a scheme that a keyboard capitalised', () => {
  expect(parsePinLink(URL.replace('pennant', 'Pennant'))).toEqual(LINK);
});

it('ignores an unknown parameter', () => {
  expect(parsePinLink(`${URL}&source=sms`)).toEqual(LINK);
});

it.each([
  {note: '', meetAt: null},
  {note: '🎪'.repeat(60)},
  {note: 'عند الشجرة الكبيرة'},
  {note: '<b>oak</b> &lat=0 #1 100% a+b'},
  {lat: 0, lng: 0},
])('round-trips %j', fields => {
  const link = {...LINK, ...fields};

  expect(parsePinLink(formatPinLink(link))).toEqual(link);
});

it('escapes the punctuation at which messaging apps end a link', () => {
  expect(formatPinLink({...LINK, note: "(Jo's!)*"})).toContain(
    '&note=%28Jo%27s%21%29%2A&',
  );
});

it('rejects every truncation of a link', () => {
  const prefixes = Array.from(URL, (_character, index) => URL.slice(0, index));

  expect(prefixes.filter(parsePinLink)).toEqual([]);
});

it.each([
  ['another path', '//pin', '//friend'],
  ['another scheme', 'pennant:', 'other:'],
  ['no festival', 'harrowfield', ''],
  ['an empty latitude', '51.79073', ''],
  ['a latitude out of range', '51.79073', '91'],
  ['a longitude that is no number', '-1.81555', 'NaN'],
  ['a note of 61 characters', 'Big%20oak', 'a'.repeat(61)],
  ['an invalid escape sequence', '%20', '%E0%A4%'],
  ['a meeting time out of range', '30234010', '9'.repeat(30)],
])('rejects a link with %s', (_description, validText, invalidText) => {
  expect(parsePinLink(URL.replace(validText, invalidText))).toBeNull();
});
