import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedStatsSchema = z.object({});

export const statsReducer = createSlice({
  name: 'stats',
  initialState: {},
  reducers: {},
}).reducer;
