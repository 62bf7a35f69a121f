import {formatCount} from '../text/textFormat';
import {getOtherEntry, type PlanClash} from './plan';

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
