import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {FavouriteList} from '../../../domain/favourites/schemas';
import {friendsRemoved} from '../friends/slice';

const friendPlanSchema = z.object({
  uid: z.string(),
  festivalId: z.string(),
  setIds: z.array(z.string()),
});

export const storedFriendPlansSchema = z.object({
  plans: z.array(friendPlanSchema),
});

const initialState: z.infer<typeof storedFriendPlansSchema> = {plans: []};

const friendPlansSlice = createSlice({
  name: 'friendPlans',
  initialState,
  reducers: {
    friendListsReceived: (state, action: PayloadAction<FavouriteList[]>) => {
      state.plans = action.payload.map(({uid, festivalId, addedAtBySetId}) => ({
        uid,
        festivalId,
        setIds: Object.keys(addedAtBySetId),
      }));
    },
  },
  extraReducers: builder => {
    builder.addCase(friendsRemoved, (state, {payload: uids}) => {
      state.plans = state.plans.filter(({uid}) => !uids.includes(uid));
    });
  },
  selectors: {selectFriendPlans: state => state.plans},
});

export const friendPlansReducer = friendPlansSlice.reducer;
export const {friendListsReceived} = friendPlansSlice.actions;
export const {selectFriendPlans} = friendPlansSlice.selectors;
