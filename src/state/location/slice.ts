import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Position} from '../../../domain/location/schemas';
import {permissionChanged, serverOffsetMeasured} from '../device/slice';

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
  extraReducers: builder => {
    builder
      // `at` was computed with the previous offset.
      .addCase(serverOffsetMeasured, () => initialState)
      .addCase(permissionChanged, (state, {payload: {kind, status}}) =>
        kind === 'location' && status !== 'granted' ? initialState : state,
      );
  },
});

export const locationReducer = locationSlice.reducer;
export const {positionReceived} = locationSlice.actions;
