import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {Services} from '../services/services';
import type {RootState} from './rootReducer';

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type AppSelector<Value> = (state: RootState) => Value;
