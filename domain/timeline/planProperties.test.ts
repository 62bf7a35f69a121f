import fc from 'fast-check';

import {
  buildFestival,
  buildLineupSet,
  parseTime,
} from '../../tests/support/festivalBuilders';
import {buildTestPlan} from '../../tests/support/planBuilders';
import {getFestivalDay} from '../time/festivalCalendar';
import {MINUTE_MS} from '../time/units';
import {getWalkMs} from './attendance';
import {listClashOptions} from './clashOptions';
import {buildPlan} from './plan';
import {buildTimelineRows} from './timelineRows';
import {isReachable} from './visits';

const SATURDAY = getFestivalDay(buildFestival(), '2027-06-26');
const STEP_MS = 5 * MINUTE_MS;

const slots = fc.array(
  fc.record({
    startStep: fc.integer({min: 0, max: 48}),
    stepCount: fc.integer({min: 1, max: 30}),
    stageId: fc.constantFrom(
      'meridian',
      'foundry',
      'glade',
      'island',
      'roaming',
    ),
  }),
  {minLength: 2, maxLength: 9},
);

/** Each of `optionIndexes` decides the earliest undecided clash, for as long as there is one. */
function buildRandomPlan([slotValues, optionIndexes]) {
  let plan = buildTestPlan(
    slotValues.map(({startStep, stepCount, stageId}, index) => {
      const start = parseTime('18:00') + startStep * STEP_MS;
      return buildLineupSet({
        id: `set-${index}`,
        stageId,
        start,
        end: start + stepCount * STEP_MS,
      });
    }),
  );
  for (const optionIndex of optionIndexes) {
    const clash = plan.clashes.find(({isUnresolved}) => isUnresolved);
    if (clash) {
      const options = listClashOptions(plan, clash);
      plan = buildPlan(
        plan.entries,
        options[optionIndex % options.length].resolutions,
      );
    }
  }
  return plan;
}

const partlyResolvedPlans = fc
  .tuple(slots, fc.array(fc.nat(5), {maxLength: 20}))
  .map(buildRandomPlan);
const resolvedPlans = fc
  .tuple(slots, fc.array(fc.nat(5), {minLength: 60, maxLength: 60}))
  .map(buildRandomPlan)
  .filter(plan => plan.clashes.every(clash => !clash.isUnresolved));

function assertForAll(plans, assertPlan) {
  fc.assert(fc.property(plans, assertPlan), {seed: 20270626, numRuns: 200});
}

describe('any plan', () => {
  it('can be walked once no clash is undecided', () => {
    assertForAll(resolvedPlans, plan => {
      const visits = plan.visits.filter(isReachable);
      visits.slice(1).forEach((visit, index) => {
        const origin = visits[index];
        expect(visit.arrivalTime).toBeGreaterThanOrEqual(
          origin.end + getWalkMs(origin.entry, visit.entry),
        );
      });
    });
  });

  it('keeps every visit inside its set', () => {
    assertForAll(partlyResolvedPlans, plan => {
      expect(
        plan.visits.filter(
          ({entry, start, end}) =>
            start < entry.set.start || end > entry.set.end,
        ),
      ).toEqual([]);
    });
  });

  it('never reports a clash with a resolution as undecided', () => {
    assertForAll(partlyResolvedPlans, plan => {
      expect(
        plan.clashes.filter(clash => clash.resolution && clash.isUnresolved),
      ).toEqual([]);
    });
  });

  it('has one timeline bar for each clash', () => {
    assertForAll(partlyResolvedPlans, plan => {
      const rows = buildTimelineRows(plan, SATURDAY, []);

      expect(rows.flatMap(row => row.clash?.id ?? []).sort()).toEqual(
        plan.clashes.map(clash => clash.id).sort(),
      );
    });
  });

  it('lists its walks in time order', () => {
    assertForAll(partlyResolvedPlans, plan => {
      const times = buildTimelineRows(plan, SATURDAY, [])
        .filter(row => row.kind === 'transfer')
        .map(row => row.visit.start);

      expect(times).toEqual([...times].sort());
    });
  });

  it('has a unique key for each timeline row', () => {
    assertForAll(partlyResolvedPlans, plan => {
      const keys = buildTimelineRows(plan, SATURDAY, []).map(row => row.key);

      expect(keys).toEqual([...new Set(keys)]);
    });
  });
});
