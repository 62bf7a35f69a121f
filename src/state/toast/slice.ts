import {
  createSlice,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'warning' | 'danger';
  /** A button, such as Undo, that dispatches `action`. */
  button?: {label: string; action: UnknownAction};
}

export interface Toast extends ToastContent {
  id: string;
}

interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = {current: null};

const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (content: ToastContent) => ({
        payload: {...content, id: nanoid()},
      }),
      reducer: (state, action: PayloadAction<Toast>) => {
        state.current = action.payload;
      },
    },
    dismissToast: (state, action: PayloadAction<string>) => {
      if (state.current?.id === action.payload) {
        state.current = null;
      }
    },
  },
  selectors: {selectToast: state => state.current},
});

export const toastReducer = toastSlice.reducer;
export const {showToast, dismissToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;

export function showErrorToast(message: string): PayloadAction<Toast> {
  return showToast({message, tone: 'danger'});
}

export function showUndoToast(
  message: string,
  action: UnknownAction,
): PayloadAction<Toast> {
  return showToast({message, button: {label: 'Undo', action}});
}
