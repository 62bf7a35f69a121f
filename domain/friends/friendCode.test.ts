import {
  findCodeFormatError,
  formatFriendCode,
  normalizeFriendCode,
} from './friendCode';

it.each(['k7qm4xwd', ' K7QM 4XWD\n', 'K7QM-4XWD', 'k7qm – 4xwd'])(
  'normalises %j',
  text => {
    expect(normalizeFriendCode(text)).toBe('K7QM4XWD');
  },
);

it.each([
  ['K7QM4XWD', null],
  ['', 'wrongLength'],
  ['K7QM4XW', 'wrongLength'],
  ['K7QM4XWDD', 'wrongLength'],
  ['K7QM4XW0', 'wrongCharacter'],
  ['K7QM4XWI', 'wrongCharacter'],
  ['K7QM4XW/', 'wrongCharacter'],
])('finds in %j the format error %s', (friendCode, expected) => {
  expect(findCodeFormatError(friendCode)).toBe(expected);
});

it('formats a code in two groups', () => {
  expect(formatFriendCode('K7QM4XWD')).toBe('K7QM 4XWD');
});
