import {parseTime} from '../../tests/support/festivalBuilders';
import {
  buildNamedSet,
  buildPlanEntries,
  buildTestPlan,
  formatVisits,
} from '../../tests/support/planBuilders';
import {buildPlan} from './plan';

const SET_A = buildNamedSet('A', '20:00-21:00');
const SET_B = buildNamedSet('B', '20:30-21:30', 'foundry');
const NESTED_SETS = [
  buildNamedSet('A', '20:00-23:00'),
  buildNamedSet('B', '21:00-21:30', 'glade'),
];
const SIMULTANEOUS_SETS = [
  SET_A,
  buildNamedSet('B', '20:00-21:00', 'foundry'),
  buildNamedSet('C', '20:00-21:00', 'glade'),
];

function listUnresolvedIds(plan) {
  return plan.clashes
    .filter(clash => clash.isUnresolved)
    .map(clash => clash.id);
}

describe('a clash of two sets', () => {
  it('keeps both sets whole while it is undecided', () => {
    expect(formatVisits(buildTestPlan([SET_A, SET_B]))).toEqual([
      'A 20:00–21:00',
      'B 20:30–21:30',
    ]);
  });

  it.each([
    ['first', ['A 20:00–21:00', 'B 21:08–21:30']],
    ['second', ['A 20:00–20:22', 'B 20:30–21:30']],
    ['split', ['A 20:00–20:41', 'B 20:49–21:30']],
  ])('leaves time for the walk after the choice %s', (choice, expected) => {
    expect(
      formatVisits(buildTestPlan([SET_A, SET_B], {'A/B': choice})),
    ).toEqual(expected);
  });

  it.each([
    ['20:30-21:22', ['A 20:00–21:00']],
    ['20:30-21:23', ['A 20:00–21:00', 'B 21:08–21:23']],
  ])('keeps the remainder of %s only from 15 minutes', (times, expected) => {
    const plan = buildTestPlan([SET_A, buildNamedSet('B', times, 'foundry')], {
      'A/B': 'first',
    });

    expect(formatVisits(plan)).toEqual(expected);
  });

  it('returns to a long set after a preferred set inside it', () => {
    expect(formatVisits(buildTestPlan(NESTED_SETS, {'A/B': 'second'}))).toEqual(
      ['A 20:00–20:54', 'B 21:00–21:30', 'A 21:36–23:00'],
    );
  });

  it('skips a set inside a preferred set', () => {
    expect(formatVisits(buildTestPlan(NESTED_SETS, {'A/B': 'first'}))).toEqual([
      'A 20:00–23:00',
    ]);
  });
});

describe('a clash of three sets', () => {
  it('needs no decision between two skipped sets', () => {
    const plan = buildTestPlan(SIMULTANEOUS_SETS, {
      'A/B': 'first',
      'A/C': 'first',
    });

    expect(listUnresolvedIds(plan)).toEqual([]);
  });

  it('still needs a decision between two preferred sets', () => {
    const plan = buildTestPlan(SIMULTANEOUS_SETS, {
      'A/B': 'first',
      'B/C': 'second',
    });

    expect(listUnresolvedIds(plan)).toEqual(['A/C']);
  });

  it('prefers A to C after A over B and B over C', () => {
    const plan = buildTestPlan(SIMULTANEOUS_SETS, {
      'B/C': 'first',
      'A/B': 'first',
    });

    expect(formatVisits(plan)).toEqual(['A 20:00–21:00']);
  });

  it('takes no time from a set for a preferred set that is skipped', () => {
    const sets = [
      SET_A,
      buildNamedSet('B', '20:15-21:15', 'foundry'),
      buildNamedSet('C', '21:10-22:00', 'glade'),
    ];

    const plan = buildTestPlan(sets, {'B/C': 'first', 'A/B': 'first'});

    expect(formatVisits(plan)).toEqual(['A 20:00–21:00', 'C 21:10–22:00']);
  });

  it('drops the oldest of three choices that form a cycle', () => {
    const plan = buildTestPlan(SIMULTANEOUS_SETS, {
      'A/B': 'first',
      'B/C': 'first',
      'A/C': 'second',
    });

    expect(formatVisits(plan)).toEqual(['B 20:00–21:00']);
  });

  it('drops a split when later choices rank its second set above its first', () => {
    const plan = buildTestPlan(SIMULTANEOUS_SETS, {
      'A/B': 'split',
      'A/C': 'second',
      'B/C': 'first',
    });

    expect(formatVisits(plan)).toEqual(['B 20:00–21:00']);
  });

  it('moves through three sets with two splits', () => {
    const sets = [SET_A, SET_B, buildNamedSet('C', '20:56-22:00', 'glade')];

    const plan = buildTestPlan(sets, {'A/B': 'split', 'B/C': 'split'});

    expect(formatVisits(plan)).toEqual([
      'A 20:00–20:41',
      'B 20:49–21:07',
      'C 21:18–22:00',
    ]);
  });
});

describe('a decided clash after a lineup update', () => {
  const {resolutions} = buildTestPlan([SET_A, SET_B], {'A/B': 'first'});

  it.each([
    ['starts later', {start: parseTime('20:10')}],
    ['ends later', {end: parseTime('21:10')}],
    ['changes stage', {stageId: 'glade'}],
    ['now starts second', {start: parseTime('20:45'), end: parseTime('21:45')}],
  ])('is reopened when a set %s', (_name, change) => {
    const plan = buildPlan(
      buildPlanEntries([{...SET_A, ...change}, SET_B]),
      resolutions,
    );

    expect(plan.clashes).toMatchObject([
      {resolution: null, isUnresolved: true, isReopened: true},
    ]);
  });

  it('gives the other set its time back when the preferred set is cancelled', () => {
    const plan = buildPlan(
      buildPlanEntries([{...SET_A, status: 'cancelled'}, SET_B]),
      resolutions,
    );

    expect(formatVisits(plan)).toEqual(['B 20:30–21:30']);
  });
});

describe('walks', () => {
  it('delays the arrival when the walk does not fit', () => {
    const plan = buildTestPlan([
      SET_B,
      buildNamedSet('C', '21:35-22:30', 'glade'),
    ]);

    expect(formatVisits(plan)).toEqual(['B 20:30–21:30', 'C 21:41–22:30']);
  });

  it('does not start a walk from a set that cannot be reached', () => {
    const plan = buildTestPlan([
      SET_B,
      buildNamedSet('C', '21:30-21:40', 'glade'),
      buildNamedSet('D', '21:45-22:30'),
    ]);

    expect(plan.visits[2].transfer.origin.entry.set.id).toBe('B');
  });

  it('starts the walk after an undecided clash from the set that ends last', () => {
    const plan = buildTestPlan([
      ...NESTED_SETS,
      buildNamedSet('C', '23:15-23:45', 'foundry'),
    ]);

    expect(plan.visits[2].transfer.origin.entry.set.id).toBe('A');
  });

  it.each([
    ['06:10-07:00', true],
    ['12:00-13:00', false],
  ])(
    'connects a set that ends at 05:50 to one at %s: %s',
    (times, expected) => {
      const fridaySet = {
        ...SET_A,
        start: parseTime('05:00', '2027-06-25'),
        end: parseTime('05:50', '2027-06-25'),
      };

      const plan = buildTestPlan([
        fridaySet,
        buildNamedSet('B', times, 'glade'),
      ]);

      expect(plan.visits[1].transfer !== null).toBe(expected);
    },
  );
});
