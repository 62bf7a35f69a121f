import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedMapSchema = z.object({});

export const mapReducer = createSlice({
  name: 'map',
  initialState: {},
  reducers: {},
}).reducer;
