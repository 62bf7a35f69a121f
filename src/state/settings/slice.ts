import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {batteryModeSchema} from '../../../domain/location/schemas';

export const storedSettingsSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']),
  batteryMode: batteryModeSchema,
  arrivalAlerts: z.boolean(),
  /** Null turns set reminders off. */
  reminderLeadMinutes: z.int().nullable(),
  areFavouritesShared: z.boolean(),
  isFindableInBackground: z.boolean(),
});
export type Settings = z.infer<typeof storedSettingsSchema>;

const initialState: Settings = {
  appearance: 'system',
  batteryMode: 'auto',
  arrivalAlerts: true,
  reminderLeadMinutes: 10,
  areFavouritesShared: false,
  isFindableInBackground: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {selectSettings: state => state},
});

export const settingsReducer = settingsSlice.reducer;
export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
