import {formatCount, formatNameList} from '../text/textFormat';
import {listRelatedClashes} from './clashOptions';
import type {ClashChoice} from './clashResolution';
import {getOtherEntry} from './plan';
import type {PlanClash} from './planModel';

const MAX_NAME_COUNT = 5;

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
  if (!clash.isUnresolved) {
    return 'Settled by your other choices';
  }
  return clash.isReopened ? 'A set has moved' : null;
}

/** Names the sets that `choice` can also be preferred to. Null when neither set has another undecided clash. */
export function describeRelatedClashes(
  clash: PlanClash,
  choice: ClashChoice | null,
): string | null {
  const relatedCount =
    listRelatedClashes(clash, 'first').length +
    listRelatedClashes(clash, 'second').length;
  if (relatedCount === 0) {
    return null;
  }
  if (choice === null || choice === 'split') {
    return 'When you pick one act';
  }
  const {set, artist} = clash[choice];
  const names = listRelatedClashes(clash, choice).map(
    other => getOtherEntry(other, set.id).artist.name,
  );
  return names.length === 0
    ? `${artist.name} has none`
    : `Also over ${formatNameList(names, MAX_NAME_COUNT)}`;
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
