import {buildLineupEntries} from '../../tests/support/lineupBuilders';
import {describeHiddenSets, filterEntries, NO_FILTERS} from './setFilters';

const ENTRIES = buildLineupEntries([
  {name: 'A', stage: 'Meridian', genres: ['Indie', 'Folk']},
  {name: 'B', stage: 'Foundry', genres: ['Techno']},
  {name: 'C', stage: 'Foundry', genres: ['Indie']},
  {name: 'D', stage: 'Orchard'},
]);
const FRIEND_SET_IDS = new Set(['B', 'C']);

it.each([
  [{}, 'ABCD'],
  [{genres: ['Folk', 'Techno']}, 'AB'],
  [{stageIds: ['Meridian', 'Orchard']}, 'AD'],
  [{isFriendsOnly: true}, 'BC'],
  [{genres: ['Indie'], stageIds: ['Foundry']}, 'C'],
  [{genres: ['Folk'], isFriendsOnly: true}, ''],
])('keeps with filters %j the sets "%s"', (filters, expectedIds) => {
  const entries = filterEntries(
    ENTRIES,
    {...NO_FILTERS, ...filters},
    FRIEND_SET_IDS,
  );

  expect(entries.map(({set}) => set.id).join('')).toBe(expectedIds);
});

it.each([
  [{genres: ['Indie']}, '2 more in other genres'],
  [{stageIds: ['Foundry']}, '2 more on other stages'],
  [{genres: ['Indie'], stageIds: ['Foundry']}, '2 more outside your filters'],
  [{isFriendsOnly: true}, '2 more outside your filters'],
])('describes the sets that %j hides as "%s"', (filters, expectedText) => {
  expect(describeHiddenSets(2, {...NO_FILTERS, ...filters}).text).toBe(
    expectedText,
  );
});
