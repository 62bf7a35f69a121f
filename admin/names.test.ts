import {
  cleanText,
  findMostCommon,
  getNameKey,
  isPlaceholderName,
} from './names';

describe('cleanText', () => {
  it.each([
    ['  Odd \u00a0 Hours\n', 'Odd Hours'],
    ['Bjo\u0308rk', 'Björk'],
    ['Odd\u200b Hours', 'Odd Hours'],
    ['<b>=SUM(A1)</b>', '<b>=SUM(A1)</b>'],
  ])('converts %j to %j', (text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });
});

describe('getNameKey', () => {
  it.each([
    ['Big Top', 'BIGTOP'],
    ["Bella's Field", 'Bella’s Field'],
    ['Pier - East', 'Pier – East'],
    ['Meridian', 'Meridian.'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });

  it.each([
    ['MØ', 'MO'],
    ['!!!', '...'],
  ])('differs for %s and %s', (first, second) => {
    expect(getNameKey(first)).not.toBe(getNameKey(second));
  });
});

describe('isPlaceholderName', () => {
  it.each([
    'TBA',
    't.b.c.',
    'TBA 2',
    'TBA (Disco set)',
    'Special Guests',
    '???',
  ])('accepts %s', name => {
    expect(isPlaceholderName(name)).toBe(true);
  });

  it.each(['The Guest List', 'Odd Hours b2b TBA', '!!!'])(
    'rejects %s',
    name => {
      expect(isPlaceholderName(name)).toBe(false);
    },
  );
});

describe('findMostCommon', () => {
  it.each([
    [['Soul', 'soul', 'soul'], 'soul'],
    [['soul', 'Soul'], 'Soul'],
    [['Soul', 'soul'], 'Soul'],
  ])('selects from %j the value %s', (values, expected) => {
    expect(findMostCommon(values)).toBe(expected);
  });
});
