import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedBluetoothSchema = z.object({});

export const bluetoothReducer = createSlice({
  name: 'bluetooth',
  initialState: {},
  reducers: {},
}).reducer;
