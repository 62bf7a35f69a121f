import {sortFriendsByName} from './friendOrder';

it.each([
  ['case', ['alex', 'Bea', 'chris']],
  ['accents', ['Dana', 'Émile', 'Finn']],
  ['a leading emoji', ['Alex', '🎪 Mina', 'Priya']],
])('ignores %s', (_description, expectedNames) => {
  const friends = expectedNames
    .map(displayName => ({uid: displayName, displayName}))
    .reverse();

  const names = sortFriendsByName(friends).map(friend => friend.displayName);

  expect(names).toEqual(expectedNames);
});
