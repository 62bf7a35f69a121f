import {listEarnedBadgeKinds} from './badgeRules';
import {EMPTY_TOTALS} from './totals';

it.each([
  [{stagesVisited: ['a', 'b', 'c', 'd']}, []],
  [{stagesVisited: ['a', 'b', 'c', 'd', 'e']}, ['explorer']],
  [{distanceM: 9999}, []],
  [{distanceM: 10_000}, ['marathon']],
  [{mainStageMinutes: 179}, []],
  [{mainStageMinutes: 180}, ['mainstage_devotee']],
])('awards for the totals %j the badges %j', (totals, expectedKinds) => {
  expect(listEarnedBadgeKinds({...EMPTY_TOTALS, ...totals})).toEqual(
    expectedKinds,
  );
});
