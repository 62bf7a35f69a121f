import {buildFestival} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildTestPlan} from '../../tests/support/planBuilders';
import {listClashOptions} from './clashOptions';
import {describeOverriddenClashes} from './clashText';
import {describeClashOption} from './optionText';

const SET_A = buildNamedSet('A', '20:00-21:00');
const SET_B = buildNamedSet('B', '20:30-21:30', 'foundry');

function listDetails(plan) {
  const clash = plan.clashes.find(({id}) => id === 'A/B');
  return listClashOptions(plan, clash).map(
    option => describeClashOption(buildFestival(), clash, option).detail,
  );
}

describe('clash options', () => {
  it('gives the minutes of each set after the walk', () => {
    expect(listDetails(buildTestPlan([SET_A, SET_B]))).toEqual([
      'All 60 min, then the last 22 of B',
      '22 min of A, then all 60',
      'Leave at 20:41, walk 8 min · 41 min of each',
    ]);
  });

  it('shortens a long name in the detail', () => {
    const longSet = buildNamedSet(
      'Leon Baptiste and the Late Buses',
      '20:30-21:30',
      'foundry',
    );
    const plan = buildTestPlan([SET_A, longSet]);
    const [clash] = plan.clashes;
    const [option] = listClashOptions(plan, clash);

    const {detail} = describeClashOption(buildFestival(), clash, option);

    expect(detail).toBe(
      'All 60 min, then the last 22 of Leon Baptiste and the L…',
    );
  });

  it('counts the time before and after a set inside another', () => {
    const sets = [
      buildNamedSet('A', '20:00-23:00'),
      buildNamedSet('B', '21:00-22:00', 'glade'),
    ];

    expect(listDetails(buildTestPlan(sets))).toEqual([
      'All 180 min, and none of B',
      'All 60 min, with 108 of A around it',
      'Leave at 21:27, walk 6 min · 141 min of A, 27 of B',
    ]);
  });

  it('deducts a late arrival from the set before', () => {
    const plan = buildTestPlan([
      buildNamedSet('C', '19:00-20:00', 'glade'),
      SET_A,
      SET_B,
    ]);

    expect(listDetails(plan)[0]).toBe('54 min, then the last 22 of B');
  });

  it('deducts the time given to another clash', () => {
    const plan = buildTestPlan(
      [SET_A, SET_B, buildNamedSet('C', '21:25-22:00', 'foundry')],
      {'B/C': 'second'},
    );

    expect(listDetails(plan).slice(0, 2)).toEqual([
      'All 60 min, then 17 of B',
      '22 min of A, then 55 min',
    ]);
  });

  it('offers no split when the walk would take most of both sets', () => {
    const sets = [
      buildNamedSet('A', '20:00-20:25', 'glade'),
      buildNamedSet('B', '20:00-20:25', 'foundry'),
    ];

    expect(listDetails(buildTestPlan(sets))).toEqual([
      'All 25 min, and none of B',
      'All 25 min, and none of A',
    ]);
  });

  it.each([
    ['island', 'Leave at 20:40, walk about 10 min · 40 min of each'],
    ['roaming', 'Leave at 20:45 · 45 min of each'],
  ])(
    'describes a split with the stage %s, which no path reaches',
    (stageId, expected) => {
      expect(listDetails(buildTestPlan([SET_A, {...SET_B, stageId}]))[2]).toBe(
        expected,
      );
    },
  );

  it.each([
    ['clash', ['A/B second']],
    ['set', ['A/B second', 'B/C first']],
  ])('with the scope %s stores %j for the second set', (scope, expected) => {
    const plan = buildTestPlan([
      SET_A,
      SET_B,
      buildNamedSet('C', '21:00-22:00', 'glade'),
    ]);

    const {resolutions} = listClashOptions(plan, plan.clashes[0], scope)[1];

    expect(
      resolutions.map(
        ({first, second, choice}) => `${first.id}/${second.id} ${choice}`,
      ),
    ).toEqual(expected);
  });

  it('names the earlier choice that an option contradicts', () => {
    const sets = [SET_A, SET_B, buildNamedSet('C', '20:40-22:00', 'glade')];
    const plan = buildTestPlan(sets, {'A/B': 'first', 'B/C': 'first'});

    const [first, second] = listClashOptions(
      plan,
      plan.clashes.find(({id}) => id === 'A/C'),
    );

    expect(
      [first, second].map(option =>
        describeOverriddenClashes(option.overriddenClashes),
      ),
    ).toEqual([null, 'Replaces your choice between A and B']);
  });
});
