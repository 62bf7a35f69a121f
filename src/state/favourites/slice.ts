import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {FavouriteList} from '../../../domain/favourites/schemas';
import type {ClashResolution} from '../../../domain/timeline/clashResolution';
import {settingsChanged} from '../settings/slice';
import {advanceRevision, markRevisionSynced} from '../sync/revision';
import {
  createLocalList,
  type LocalList,
  localListSchema,
  rebaseLocalList,
} from './localList';

export const storedFavouritesSchema = z.object({
  byFestivalId: z.record(z.string(), localListSchema),
});

interface FavouritesState extends z.infer<typeof storedFavouritesSchema> {
  /** The user whose server lists have been merged since launch. Uploads wait for the merge. */
  restoredUid: string | null;
  areSkippedSetsHidden: boolean;
}

const initialState: FavouritesState = {
  byFestivalId: {},
  restoredUid: null,
  areSkippedSetsHidden: false,
};

interface FavouritesChange {
  festivalId: string;
  isFavouriteBySetId: Record<string, boolean>;
  nowMs: number;
}

interface FavouritesRestore {
  uid: string;
  serverLists: FavouriteList[];
  /** The current sharing setting. */
  isShared: boolean;
  nowMs: number;
}

function getOrCreateList(
  state: FavouritesState,
  festivalId: string,
): LocalList {
  state.byFestivalId[festivalId] ??= createLocalList();
  return state.byFestivalId[festivalId];
}

const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouritesChanged: (state, action: PayloadAction<FavouritesChange>) => {
      const {festivalId, isFavouriteBySetId, nowMs} = action.payload;
      const list = getOrCreateList(state, festivalId);
      for (const [setId, isFavourite] of Object.entries(isFavouriteBySetId)) {
        if (isFavourite) {
          list.addedAtBySetId[setId] ??= nowMs;
        } else {
          delete list.addedAtBySetId[setId];
        }
        if (!list.unsyncedSetIds.includes(setId)) {
          list.unsyncedSetIds.push(setId);
        }
      }
      advanceRevision(list, nowMs);
    },
    favouritesSynced: (
      state,
      {payload}: PayloadAction<{festivalId: string; revision: number}>,
    ) => {
      const list = state.byFestivalId[payload.festivalId];
      if (!list) {
        return;
      }
      markRevisionSynced(list, payload.revision);
      if (list.revision === payload.revision) {
        list.unsyncedSetIds = [];
      }
    },
    favouritesRestored: (state, action: PayloadAction<FavouritesRestore>) => {
      const {uid, serverLists, isShared, nowMs} = action.payload;
      for (const serverList of serverLists) {
        const list = getOrCreateList(state, serverList.festivalId);
        if (serverList.revision > list.syncedRevision) {
          rebaseLocalList(list, serverList, nowMs);
        }
      }
      for (const [festivalId, list] of Object.entries(state.byFestivalId)) {
        const isServerCurrent = serverLists.some(
          serverList =>
            serverList.festivalId === festivalId &&
            serverList.revision === list.revision &&
            serverList.isShared === isShared,
        );
        if (!isServerCurrent) {
          advanceRevision(list, nowMs);
        }
      }
      state.restoredUid = uid;
    },
    clashResolutionsChanged: (
      state,
      {
        payload,
      }: PayloadAction<{festivalId: string; resolutions: ClashResolution[]}>,
    ) => {
      getOrCreateList(state, payload.festivalId).clashResolutions =
        payload.resolutions;
    },
    skippedSetsToggled: state => {
      state.areSkippedSetsHidden = !state.areSkippedSetsHidden;
    },
  },
  selectors: {selectAreSkippedSetsHidden: state => state.areSkippedSetsHidden},
  extraReducers: builder => {
    // The setting is part of every uploaded list.
    builder.addCase(settingsChanged, (state, {payload}) => {
      if (payload.areFavouritesShared !== undefined) {
        for (const list of Object.values(state.byFestivalId)) {
          list.revision += 1;
        }
      }
    });
  },
});

export const favouritesReducer = favouritesSlice.reducer;
export const {
  favouritesChanged,
  favouritesSynced,
  favouritesRestored,
  clashResolutionsChanged,
  skippedSetsToggled,
} = favouritesSlice.actions;
export const {selectAreSkippedSetsHidden} = favouritesSlice.selectors;
