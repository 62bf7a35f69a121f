import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {
  type LineupChange,
  lineupChangeSchema,
} from '../../../domain/festival/lineupChanges';
import {festivalUninstalled} from '../festival/slice';

export const storedLineupUpdatesSchema = z.object({
  checkedAtByFestivalId: z.record(z.string(), z.number()),
  changesByFestivalId: z.record(z.string(), z.array(lineupChangeSchema)),
});

interface LineupUpdatesState extends z.infer<typeof storedLineupUpdatesSchema> {
  /** Identifies the newest running check. An older one installs nothing. */
  activeCheckId: string | null;
}

const initialState: LineupUpdatesState = {
  checkedAtByFestivalId: {},
  changesByFestivalId: {},
  activeCheckId: null,
};

const lineupUpdatesSlice = createSlice({
  name: 'lineupUpdates',
  initialState,
  reducers: {
    checkStarted: (state, action: PayloadAction<string>) => {
      state.activeCheckId = action.payload;
    },
    checkEnded: (state, action: PayloadAction<string>) => {
      if (state.activeCheckId === action.payload) {
        state.activeCheckId = null;
      }
    },
    versionConfirmed: (
      state,
      {payload}: PayloadAction<{festivalId: string; nowMs: number}>,
    ) => {
      state.checkedAtByFestivalId[payload.festivalId] = payload.nowMs;
    },
    changesRecorded: (
      state,
      {payload}: PayloadAction<{festivalId: string; changes: LineupChange[]}>,
    ) => {
      state.changesByFestivalId[payload.festivalId] = payload.changes;
    },
  },
  extraReducers: builder => {
    builder.addCase(festivalUninstalled, (state, {payload: festivalId}) => {
      delete state.checkedAtByFestivalId[festivalId];
      delete state.changesByFestivalId[festivalId];
    });
  },
});

export const lineupUpdatesReducer = lineupUpdatesSlice.reducer;
export const {checkStarted, checkEnded, versionConfirmed, changesRecorded} =
  lineupUpdatesSlice.actions;
