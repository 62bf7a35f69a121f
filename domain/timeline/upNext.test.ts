import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildTestPlan} from '../../tests/support/planBuilders';
import {createWalk} from '../geo/walking';
import {describeDeparture, findNextVisit} from './upNext';

const FESTIVAL = buildFestival();
const PLAN = buildTestPlan(
  [
    buildNamedSet('A', '19:00-19:45', 'glade'),
    buildNamedSet('B', '19:10-19:40', 'foundry'),
    buildNamedSet('C', '20:00-21:00'),
  ],
  {'A/B': 'first'},
);

describe('findNextVisit', () => {
  it.each([
    ['the first set of the day', parseTime('09:00'), 'A'],
    ['the set after a skipped one', parseTime('19:05'), 'C'],
    ['nothing during the last set', parseTime('20:00'), undefined],
    ['nothing on the day before', parseTime('22:00', '2027-06-25'), undefined],
  ])('returns %s', (_name, nowMs, expected) => {
    expect(findNextVisit(FESTIVAL, PLAN, nowMs)?.entry.set.id).toBe(expected);
  });
});

describe('describeDeparture', () => {
  const [firstVisit, secondVisit] = PLAN.visits;
  const walkFromPosition = createWalk(720, false);

  it.each([
    [
      'the planned walk during the set before',
      '19:30',
      walkFromPosition,
      'Leave by 19:54',
      '6 min walk',
    ],
    [
      'the walk from the position after it',
      '19:45',
      walkFromPosition,
      'Leave by 19:50',
      '10 min walk from here',
    ],
    [
      'the planned walk without a position',
      '19:53',
      null,
      'Leave by 19:54',
      '6 min walk',
    ],
    [
      'no time once the departure is due',
      '19:54',
      null,
      'Leave now',
      '6 min walk',
    ],
  ])('gives %s', (_name, now, walk, headline, walkText) => {
    expect(
      describeDeparture(FESTIVAL, secondVisit, walk, parseTime(now)),
    ).toEqual({headline, walkText});
  });

  it('gives the start time and stage when the walk is unknown', () => {
    expect(
      describeDeparture(FESTIVAL, firstVisit, null, parseTime('18:00')),
    ).toEqual({headline: '19:00 at Glade', walkText: null});
  });
});
