import {formatCount} from '../text/textFormat';
import {getOtherEntry} from './plan';
import type {PlanClash} from './planModel';

/** "Clashes with Velvet Harbour by 30 min", for the largest overlap. Null without a clash. */
export function describeNewClashes(
  clashes: readonly PlanClash[],
  setId: string,
): string | null {
  const [largest, ...others] = [...clashes].sort(
    (left, right) => right.overlapMinutes - left.overlapMinutes,
  );
  if (!largest) {
    return null;
  }
  const {artist} = getOtherEntry(largest, setId);
  const text = `Clashes with ${artist.name} by ${largest.overlapMinutes} min`;
  return others.length === 0
    ? text
    : `${text}, and with ${formatCount(others.length, 'other set')}`;
}

/** What became of a clash. Null for one that has never been decided. */
export function describeClashStatus(clash: PlanClash): string | null {
  const choice = clash.resolution?.choice;
  if (choice === 'split') {
    return 'You’re splitting them';
  }
  if (choice) {
    return `You chose ${clash[choice].artist.name}`;
  }
  if (!clash.isUndecided) {
    return 'Settled by your other choices';
  }
  return clash.isReopened ? 'A set has moved' : null;
}

/** A fact about the rest of the plan that bears on the decision, if there is one. */
export function describeClashContext(clash: PlanClash): string | null {
  if (clash.isReopened) {
    return 'A set has moved since you last decided.';
  }
  const hasRelatedClash = [
    ...clash.first.clashes,
    ...clash.second.clashes,
  ].some(other => other.id !== clash.id && other.isUndecided);
  return hasRelatedClash
    ? 'Other undecided clashes may still cut these minutes.'
    : null;
}

export function describeOverriddenClashes(
  clashes: readonly PlanClash[],
): string | null {
  const pairs = clashes.map(
    ({first, second}) =>
      `between ${first.artist.name} and ${second.artist.name}`,
  );
  return pairs.length === 0
    ? null
    : `Replaces your choice ${pairs.join(', and ')}`;
}
