import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RouteName} from '../../navigation/routes';
import type {NavigationTarget} from '../../services/navigationTarget';

interface NavigationState {
  focusedRouteName: RouteName | null;
  /** Held until the tabs are mounted, so that a cold start from a notification or link reaches it. */
  pendingTarget: NavigationTarget | null;
}

const initialState: NavigationState = {
  focusedRouteName: null,
  pendingTarget: null,
};

const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    routeFocused: (state, action: PayloadAction<RouteName | null>) => {
      state.focusedRouteName = action.payload;
    },
    navigationRequested: (state, action: PayloadAction<NavigationTarget>) => {
      // Navigating to the open tab would only render every navigator again.
      const isAlreadyOpen =
        action.payload.screen === 'Map' && state.focusedRouteName === 'Map';
      state.pendingTarget = isAlreadyOpen ? null : action.payload;
    },
    navigationHandled: state => {
      state.pendingTarget = null;
    },
  },
  selectors: {selectPendingTarget: state => state.pendingTarget},
});

export const navigationReducer = navigationSlice.reducer;
export const {routeFocused, navigationRequested, navigationHandled} =
  navigationSlice.actions;
export const {selectPendingTarget} = navigationSlice.selectors;
