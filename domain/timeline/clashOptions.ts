import {
  type ClashChoice,
  type ClashResolution,
  clashResolutionSchema,
} from './clashResolution';
import {removeContradictions} from './contradictions';
import {buildPlan} from './plan';
import type {Plan, PlanClash, Visit} from './planModel';
import {countAttendedMinutes, isReachable} from './visits';

/** The outcome of one choice, taken from the plan that saving it would produce. */
export interface ClashOption {
  choice: ClashChoice;
  /** All resolutions to store when the user saves this option. */
  resolutions: ClashResolution[];
  firstVisits: Visit[];
  secondVisits: Visit[];
  /** Clashes whose earlier resolution this choice contradicts and removes. */
  overriddenClashes: PlanClash[];
}

export function listOtherResolutions(
  plan: Plan,
  clash: PlanClash,
): ClashResolution[] {
  return plan.resolutions.filter(resolution => resolution !== clash.resolution);
}

function createOption(
  plan: Plan,
  clash: PlanClash,
  choice: ClashChoice,
): ClashOption {
  const {first, second} = clash;
  const resolutions = removeContradictions([
    clashResolutionSchema.parse({first: first.set, second: second.set, choice}),
    ...listOtherResolutions(plan, clash),
  ]);
  const visits = buildPlan(plan.entries, resolutions).visits.filter(
    isReachable,
  );
  return {
    choice,
    resolutions,
    firstVisits: visits.filter(({entry}) => entry.set === first.set),
    secondVisits: visits.filter(({entry}) => entry.set === second.set),
    overriddenClashes: plan.clashes.filter(
      other =>
        other.id !== clash.id &&
        other.resolution &&
        !resolutions.includes(other.resolution),
    ),
  };
}

/** When the user leaves the first set for the second. Null when `option` has no such change of stage. */
export function getSwitchTime({
  firstVisits,
  secondVisits,
}: Pick<ClashOption, 'firstVisits' | 'secondVisits'>): number | null {
  const [destination] = secondVisits;
  const earlierVisits = firstVisits.filter(
    visit => destination && visit.end <= destination.start,
  );
  return earlierVisits.at(-1)?.end ?? null;
}

/** Omits the split when it would leave out a set, or equal choosing the second. */
export function listClashOptions(plan: Plan, clash: PlanClash): ClashOption[] {
  const first = createOption(plan, clash, 'first');
  const second = createOption(plan, clash, 'second');
  const split = createOption(plan, clash, 'split');
  const isSplitUseful =
    getSwitchTime(split) !== null &&
    countAttendedMinutes(split.firstVisits) >
      countAttendedMinutes(second.firstVisits);
  return isSplitUseful ? [first, second, split] : [first, second];
}
