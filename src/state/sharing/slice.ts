import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedSharingSchema = z.object({isEnabled: z.boolean()});

export const sharingReducer = createSlice({
  name: 'sharing',
  initialState: {isEnabled: false},
  reducers: {},
}).reducer;
