import {
  type ClashChoice,
  type ClashResolution,
  clashResolutionSchema,
} from './clashResolution';
import {buildPlan} from './plan';
import type {Plan, PlanClash, Visit} from './planModel';
import {createPriorityCheck, removeContradictions} from './priorities';
import {countAttendedMinutes, isReachable} from './visits';

/** `set` also prefers the chosen set in its other undecided clashes. */
export type ChoiceScope = 'clash' | 'set';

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

/** The other undecided clashes of the set that `choice` prefers. */
export function listRelatedClashes(
  clash: PlanClash,
  choice: ClashChoice,
): PlanClash[] {
  return choice === 'split'
    ? []
    : clash[choice].clashes.filter(
        other => other !== clash && other.isUnresolved,
      );
}

function createResolution(
  {first, second}: PlanClash,
  choice: ClashChoice,
): ClashResolution {
  return clashResolutionSchema.parse({
    first: first.set,
    second: second.set,
    choice,
  });
}

/** After A over B and B over C, resolves an undecided clash of A and C for A. */
function addImpliedResolutions(plan: Plan): Plan {
  const isRankedAbove = createPriorityCheck(plan.resolutions);
  const impliedResolutions = plan.clashes
    .filter(clash => clash.isUnresolved && !clash.isReopened)
    .flatMap(clash => {
      const {first, second} = clash;
      if (isRankedAbove(first.set.id, second.set.id)) {
        return createResolution(clash, 'first');
      }
      return isRankedAbove(second.set.id, first.set.id)
        ? createResolution(clash, 'second')
        : [];
    });
  if (impliedResolutions.length === 0) {
    return plan;
  }
  // They count as the oldest, so that a contradiction drops them before the user's own choices.
  return addImpliedResolutions(
    buildPlan(plan.entries, [...plan.resolutions, ...impliedResolutions]),
  );
}

function createOption(
  plan: Plan,
  clash: PlanClash,
  choice: ClashChoice,
  scope: ChoiceScope,
): ClashOption {
  const chosenEntry = choice === 'first' ? clash.first : clash.second;
  const relatedClashes =
    scope === 'set' ? listRelatedClashes(clash, choice) : [];
  const ownResolutions = removeContradictions([
    createResolution(clash, choice),
    ...relatedClashes.map(other =>
      createResolution(other, other.first === chosenEntry ? 'first' : 'second'),
    ),
    ...listOtherResolutions(plan, clash),
  ]);
  const {resolutions, visits} = addImpliedResolutions(
    buildPlan(plan.entries, ownResolutions),
  );
  const reachableVisits = visits.filter(isReachable);
  return {
    choice,
    resolutions,
    firstVisits: reachableVisits.filter(
      ({entry}) => entry.set === clash.first.set,
    ),
    secondVisits: reachableVisits.filter(
      ({entry}) => entry.set === clash.second.set,
    ),
    overriddenClashes: plan.clashes.filter(
      other =>
        other !== clash &&
        other.resolution &&
        !resolutions.includes(other.resolution),
    ),
  };
}

/** When the user leaves the first set for the second. Null when the option has no such change of stage. */
export function getSwitchTime({
  firstVisits,
  secondVisits,
}: ClashOption): number | null {
  const [destination] = secondVisits;
  const earlierVisits = firstVisits.filter(
    visit => destination && visit.end <= destination.start,
  );
  return earlierVisits.at(-1)?.end ?? null;
}

/** Omits the split when it would leave out a set, or equal choosing the second. */
export function listClashOptions(
  plan: Plan,
  clash: PlanClash,
  scope: ChoiceScope = 'clash',
): ClashOption[] {
  const first = createOption(plan, clash, 'first', scope);
  const second = createOption(plan, clash, 'second', scope);
  const split = createOption(plan, clash, 'split', scope);
  const isSplitUseful =
    getSwitchTime(split) !== null &&
    countAttendedMinutes(split.firstVisits) >
      countAttendedMinutes(second.firstVisits);
  return isSplitUseful ? [first, second, split] : [first, second];
}
