import {z} from 'zod';

import {
  type FavouriteList,
  favouriteListSchema,
} from '../../../domain/favourites/schemas';
import {clashResolutionSchema} from '../../../domain/timeline/clashResolution';
import {
  advanceRevision,
  getPendingRevision,
  INITIAL_REVISIONS,
  revisionsSchema,
} from '../sync/revision';

/** The phone's copy of the favourites at one festival. */
export const localListSchema = revisionsSchema.extend({
  addedAtBySetId: favouriteListSchema.shape.addedAtBySetId,
  /** Favourites added or removed since the last confirmed upload. */
  unsyncedSetIds: z.array(z.string()),
  /** Newest first, and free of contradictions. They are never uploaded. */
  clashResolutions: z.array(clashResolutionSchema),
});
export type LocalList = z.infer<typeof localListSchema>;

export function createLocalList(): LocalList {
  return {
    ...INITIAL_REVISIONS,
    addedAtBySetId: {},
    unsyncedSetIds: [],
    clashResolutions: [],
  };
}

/** Replaces the favourites in `list` with the server's, then applies the unsynced changes again. */
export function rebaseLocalList(
  list: LocalList,
  serverList: FavouriteList,
  nowMs: number,
): void {
  const addedAtBySetId = {...serverList.addedAtBySetId};
  for (const setId of list.unsyncedSetIds) {
    const addedAt = list.addedAtBySetId[setId];
    if (addedAt === undefined) {
      delete addedAtBySetId[setId];
    } else {
      addedAtBySetId[setId] = addedAt;
    }
  }
  const isUploadPending = getPendingRevision(list) !== null;
  list.addedAtBySetId = addedAtBySetId;
  list.revision = serverList.revision;
  list.syncedRevision = serverList.revision;
  if (isUploadPending) {
    advanceRevision(list, nowMs);
  }
}
