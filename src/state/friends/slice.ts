import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  type FriendLink,
  friendLinkSchema,
} from '../../../domain/friends/schemas';

export const storedFriendsSchema = z.object({links: z.array(friendLinkSchema)});

const initialState: z.infer<typeof storedFriendsSchema> = {links: []};

const friendsSlice = createSlice({
  name: 'friends',
  initialState,
  reducers: {
    linksReceived: (state, action: PayloadAction<FriendLink[]>) => {
      state.links = action.payload;
    },
  },
});

export const friendsReducer = friendsSlice.reducer;
export const {linksReceived} = friendsSlice.actions;
