import {z} from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 24;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH);

/** The fields of the user document that its owner writes. */
export const profileSchema = z.object({
  displayName: z.string(),
  sharing: z.boolean(),
  festivalId: z.string().nullable(),
  pushEndpoint: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({
  uid: z.string(),
  friendCode: z.string(),
  friendUids: z.array(z.string()),
  createdAt: z.number(),
  revision: z.int(),
});
export type User = z.infer<typeof userSchema>;
