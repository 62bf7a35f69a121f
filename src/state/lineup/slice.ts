import {createSlice} from '@reduxjs/toolkit';

export const lineupReducer = createSlice({
  name: 'lineup',
  initialState: {},
  reducers: {},
}).reducer;
