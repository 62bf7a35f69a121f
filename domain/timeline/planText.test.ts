import {buildFestival} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildTestPlan} from '../../tests/support/planBuilders';
import {
  describeDayTotals,
  describePartialVisit,
  formatDayPlan,
} from './planText';

const FESTIVAL = buildFestival();
const SATURDAY = '2027-06-26';
const SETS = [
  buildNamedSet('A', '20:00-21:00'),
  buildNamedSet('B', '20:30-21:30', 'foundry'),
  buildNamedSet('C', '23:45-01:00', 'glade'),
  buildNamedSet('D', '15:00-16:00', 'glade', {status: 'cancelled'}),
];

describe('formatDayPlan', () => {
  it('lists the times at which the user is at each set', () => {
    const text = formatDayPlan(
      FESTIVAL,
      buildTestPlan(SETS, {'A/B': 'first'}),
      SATURDAY,
    );

    expect(text.split('\n')).toEqual([
      'My Harrowfield plan for Saturday 26 June',
      '',
      '20:00–21:00 A · Meridian',
      '21:08–21:30 B · Foundry · part of the set',
      '23:45–01:00 C · Glade',
    ]);
  });

  it('names an undecided clash', () => {
    expect(formatDayPlan(FESTIVAL, buildTestPlan(SETS), SATURDAY)).toContain(
      '20:00–21:00 A · Meridian · clashes with B',
    );
  });
});

describe('describeDayTotals', () => {
  it.each([
    [{}, null],
    [{'A/B': 'split'}, '19 min on foot'],
  ])('with the choices %j gives the walking total %s', (choices, expected) => {
    expect(describeDayTotals(buildTestPlan(SETS, choices), SATURDAY)).toEqual({
      setText: '3 sets',
      walkText: expected,
    });
  });
});

describe('describePartialVisit', () => {
  it('names only the ends that differ from the set', () => {
    const {visits} = buildTestPlan(
      [...SETS, buildNamedSet('E', '21:20-22:00', 'foundry')],
      {'A/B': 'split', 'B/E': 'split'},
    );

    expect(visits.map(visit => describePartialVisit(FESTIVAL, visit))).toEqual([
      'Leave at 20:41',
      'There 20:49–21:25',
      'Join at 21:25',
      null,
    ]);
  });
});
