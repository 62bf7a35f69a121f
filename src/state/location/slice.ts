import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Position} from '../../../domain/location/schemas';

interface LocationState {
  position: Position | null;
}

const initialState: LocationState = {position: null};

const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    /** `at` is server time. */
    positionReceived: (state, action: PayloadAction<Position>) => {
      state.position = action.payload;
    },
  },
});

export const locationReducer = locationSlice.reducer;
export const {positionReceived} = locationSlice.actions;
