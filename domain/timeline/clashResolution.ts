import {z} from 'zod';

import {type SetSlot, setSlotSchema} from '../festival/schemas';

const resolvedSetSchema = setSlotSchema.extend({id: z.string()});

/** Records both slots, because the choice applies only while neither set has moved. */
export const clashResolutionSchema = z.object({
  first: resolvedSetSchema,
  second: resolvedSetSchema,
  /** `split` changes from `first` to `second` in the middle of the overlap. */
  choice: z.enum(['first', 'second', 'split']),
});
export type ClashResolution = z.infer<typeof clashResolutionSchema>;
export type ClashChoice = ClashResolution['choice'];

type SetPair = Pick<ClashResolution, 'first' | 'second'>;

/** Independent of which set starts first, so that it survives a move. */
export function getClashId({first, second}: SetPair): string {
  return first.id < second.id
    ? `${first.id}/${second.id}`
    : `${second.id}/${first.id}`;
}

function isSameSlot(left: SetSlot, right: SetSlot): boolean {
  return (
    left.start === right.start &&
    left.end === right.end &&
    left.stageId === right.stageId
  );
}

export function isResolutionCurrent(
  resolution: ClashResolution,
  clash: SetPair,
): boolean {
  return (
    resolution.first.id === clash.first.id &&
    isSameSlot(resolution.first, clash.first) &&
    isSameSlot(resolution.second, clash.second)
  );
}

/** In a split, `second` has priority from the moment that the user arrives there. */
export function getPreferredSetId(resolution: ClashResolution): string {
  return resolution[resolution.choice === 'first' ? 'first' : 'second'].id;
}

/** The set that gets only the time which the preferred set leaves free. */
export function getYieldingSetId(resolution: ClashResolution): string {
  return resolution[resolution.choice === 'first' ? 'second' : 'first'].id;
}
