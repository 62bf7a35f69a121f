import {z} from 'zod';

import {setSlotSchema} from '../festival/schemas';
import {isSameSlot} from '../festival/setSlot';

const resolvedSetSchema = setSlotSchema.extend({id: z.string()});
type ResolvedSet = z.infer<typeof resolvedSetSchema>;

/** Records both slots, because the choice applies only while neither set has moved. */
export const clashResolutionSchema = z.object({
  first: resolvedSetSchema,
  second: resolvedSetSchema,
  /** `split` changes from `first` to `second` in the middle of the overlap. */
  choice: z.enum(['first', 'second', 'split']),
});
export type ClashResolution = z.infer<typeof clashResolutionSchema>;
export type ClashChoice = ClashResolution['choice'];

export function isSameSetAndSlot(
  left: ResolvedSet,
  right: ResolvedSet,
): boolean {
  return left.id === right.id && isSameSlot(left, right);
}
