import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  advanceRevision,
  INITIAL_REVISIONS,
  revisionsSchema,
} from '../sync/revision';

export const storedFavouritesSchema = z.object({
  byFestivalId: z.record(
    z.string(),
    revisionsSchema.extend({addedAtBySetId: z.record(z.string(), z.number())}),
  ),
});

const initialState: z.infer<typeof storedFavouritesSchema> = {byFestivalId: {}};

interface FavouriteChange {
  festivalId: string;
  setId: string;
  isFavourite: boolean;
  nowMs: number;
}

const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged: (state, {payload}: PayloadAction<FavouriteChange>) => {
      const list = state.byFestivalId[payload.festivalId] ?? {
        ...INITIAL_REVISIONS,
        addedAtBySetId: {},
      };
      if (payload.isFavourite) {
        list.addedAtBySetId[payload.setId] = payload.nowMs;
      } else {
        delete list.addedAtBySetId[payload.setId];
      }
      advanceRevision(list, payload.nowMs);
      state.byFestivalId[payload.festivalId] = list;
    },
  },
});

export const favouritesReducer = favouritesSlice.reducer;
export const {favouriteChanged} = favouritesSlice.actions;
