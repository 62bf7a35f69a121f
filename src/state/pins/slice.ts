import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedPinsSchema = z.object({});

export const pinsReducer = createSlice({
  name: 'pins',
  initialState: {},
  reducers: {},
}).reducer;
