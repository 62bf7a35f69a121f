import {buildFestival, parseTime} from '../../tests/support/festivalBuilders';
import {buildNamedSet, buildTestPlan} from '../../tests/support/planBuilders';
import {createWalk} from '../geo/walking';
import {chooseDepartureWalk, describeDeparture, findNextVisit} from './upNext';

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
  const visit = PLAN.visits[1];

  it.each([
    ['19:53', 'Leave by 19:54 · 6 min walk'],
    ['19:54', 'Leave now · 6 min walk'],
  ])('at %s gives "%s"', (now, expected) => {
    expect(
      describeDeparture(FESTIVAL, visit, visit.transfer.walk, parseTime(now)),
    ).toBe(expected);
  });

  it('gives the start time and stage when the walk is unknown', () => {
    expect(describeDeparture(FESTIVAL, visit, null, parseTime('19:00'))).toBe(
      '20:00 at Meridian',
    );
  });
});

describe('chooseDepartureWalk', () => {
  it.each([
    [
      'the planned walk during the set before',
      '19:30',
      createWalk(720, false),
      6,
    ],
    [
      'the walk from the position after it',
      '19:45',
      createWalk(720, false),
      10,
    ],
    ['the planned walk without a position', '19:45', null, 6],
  ])('returns %s', (_name, now, walkFromPosition, expected) => {
    expect(
      chooseDepartureWalk(PLAN.visits[1], walkFromPosition, parseTime(now))
        .minutes,
    ).toBe(expected);
  });
});
