import {parseTime} from '../../tests/support/festivalBuilders';
import {
  buildNamedSet,
  buildPlanEntries,
  buildTestPlan,
} from '../../tests/support/planBuilders';
import {findReplacement} from './swaps';

const SET_A = buildNamedSet('A', '20:00-21:00');
const SET_B = buildNamedSet('B', '20:30-21:30', 'foundry');

function findReplacementId(otherSets, favouriteSets = []) {
  const plan = buildTestPlan([SET_A, SET_B, ...favouriteSets]);
  const candidates = buildPlanEntries([SET_A, ...otherSets]);
  return findReplacement(plan, plan.entries[0], candidates, parseTime('19:00'))
    ?.set.id;
}

describe('findReplacement', () => {
  it('returns the earliest set at a free time', () => {
    expect(
      findReplacementId([
        buildNamedSet('A2', '21:38-22:30'),
        buildNamedSet('A3', '23:00-23:45'),
      ]),
    ).toBe('A2');
  });

  it('prefers a set that is already starred', () => {
    const favouriteSet = buildNamedSet('A3', '23:00-23:45');

    expect(
      findReplacementId(
        [buildNamedSet('A2', '21:38-22:30'), favouriteSet],
        [favouriteSet],
      ),
    ).toBe('A3');
  });

  it.each([
    ['has started', buildNamedSet('A2', '18:30-19:30')],
    ['clashes with a starred set', buildNamedSet('A2', '21:15-22:00')],
    ['leaves no time for the walk', buildNamedSet('A2', '21:37-22:30')],
    [
      'is cancelled',
      buildNamedSet('A2', '23:00-23:45', 'meridian', {status: 'cancelled'}),
    ],
  ])('rejects a set that %s', (_name, set) => {
    expect(findReplacementId([set])).toBeUndefined();
  });
});
