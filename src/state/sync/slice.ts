import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {foregroundChanged} from '../device/slice';

/** Identifies one unsent value, usually by its revision. */
export type PendingKey = string | number;

interface SyncState {
  /** By uploader name, the value that the server refused. It is tried again on resume. */
  refusedKeys: Record<string, PendingKey | null>;
}

const initialState: SyncState = {refusedKeys: {}};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    uploadRefused: (
      state,
      action: PayloadAction<{name: string; pendingKey: PendingKey | null}>,
    ) => {
      state.refusedKeys[action.payload.name] = action.payload.pendingKey;
    },
  },
  extraReducers: builder => {
    builder.addCase(foregroundChanged, (state, {payload: isForeground}) =>
      isForeground ? initialState : state,
    );
  },
  selectors: {
    selectRefusedKey: (state, name: string) => state.refusedKeys[name] ?? null,
  },
});

export const syncReducer = syncSlice.reducer;
export const {uploadRefused} = syncSlice.actions;
export const {selectRefusedKey} = syncSlice.selectors;
