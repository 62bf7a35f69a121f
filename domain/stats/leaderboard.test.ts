import {listLeadingEntries, rankCompetitors} from './leaderboard';
import {EMPTY_TOTALS} from './totals';

function rankDistances(distancesByName) {
  const competitors = Object.entries(distancesByName).map(
    ([displayName, distanceM]) => ({
      uid: displayName,
      displayName,
      totals: {...EMPTY_TOTALS, distanceM},
    }),
  );
  return rankCompetitors(competitors, 'marathon').map(
    ({rank, displayName}) => `${rank} ${displayName}`,
  );
}

it('ranks the highest value first', () => {
  expect(rankDistances({Alex: 7400, Jonas: 12_100})).toEqual([
    '1 Jonas',
    '2 Alex',
  ]);
});

it('shares a rank between distances that read the same', () => {
  expect(rankDistances({Alex: 7410, Jonas: 7480, Mina: 6800})).toEqual([
    '1 Alex',
    '1 Jonas',
    '3 Mina',
  ]);
});

it('omits the friends after the leading entries', () => {
  const entries = [{uid: 'mina'}, {uid: null}, {uid: 'jonas'}];

  expect(listLeadingEntries(entries, 2)).toEqual([{uid: 'mina'}, {uid: null}]);
});

it('keeps the own entry when it is not among the leading ones', () => {
  const entries = [{uid: 'mina'}, {uid: 'jonas'}, {uid: null}];

  expect(listLeadingEntries(entries, 1)).toEqual([{uid: 'mina'}, {uid: null}]);
});
