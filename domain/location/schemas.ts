import {z} from 'zod';

import {latLngSchema} from '../geo/coordinates';

/** A GPS reading. `at` is the capture time. */
const positionSchema = latLngSchema.extend({
  accuracyM: z.number().nonnegative(),
  at: z.number(),
});
export type Position = z.infer<typeof positionSchema>;

export const locationFixSchema = positionSchema.extend({
  uid: z.string(),
  festivalId: z.string(),
  stageId: z.string().nullable(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export const batteryModeSchema = z.enum(['auto', 'normal', 'saver']);
export type BatteryMode = z.infer<typeof batteryModeSchema>;
