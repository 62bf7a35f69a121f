import {z} from 'zod';

import {latLngSchema} from '../geo/coordinates';

export const MAX_SAVED_LOCATION_NAME_LENGTH = 24;
export const TENT_NAME = 'My tent';
export const CAR_NAME = 'My car';

export const savedLocationNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_SAVED_LOCATION_NAME_LENGTH);

/** `name` identifies the location within its festival. */
export const savedLocationSchema = latLngSchema.extend({
  name: savedLocationNameSchema,
});
export type SavedLocation = z.infer<typeof savedLocationSchema>;

/** Names match regardless of case. */
export function findSavedLocation(
  locations: readonly SavedLocation[],
  name: string,
): SavedLocation | null {
  const lowerCaseName = name.toLowerCase();
  return (
    locations.find(location => location.name.toLowerCase() === lowerCaseName) ??
    null
  );
}
