import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const storedFriendPlansSchema = z.object({});

export const friendPlansReducer = createSlice({
  name: 'friendPlans',
  initialState: {},
  reducers: {},
}).reducer;
