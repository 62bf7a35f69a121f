import {z} from 'zod';

/** One user's favourites at one festival. */
export const favouriteListSchema = z.object({
  uid: z.string(),
  festivalId: z.string(),
  addedAtBySetId: z.record(z.string(), z.number()),
  isShared: z.boolean(),
  revision: z.int(),
});
export type FavouriteList = z.infer<typeof favouriteListSchema>;
