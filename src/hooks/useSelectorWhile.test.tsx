import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {useSelectorWhile} from './useSelectorWhile';

it.each([
  ['follows the store while the condition is true', true, true, 2],
  ['keeps the last value when the condition becomes false', true, false, 1],
  ['returns the current value when the condition becomes true', false, true, 2],
])('%s', (_name, wasActive, isActive, expectedValue) => {
  const store = configureStore({
    reducer: (state, action) => action.payload ?? state,
    preloadedState: {isActive: wasActive, value: 1},
  });
  const {result, rerender} = renderHook(
    () =>
      useSelectorWhile(
        state => state.isActive,
        state => state.value,
      ),
    {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
  );

  act(() => {
    store.dispatch({type: 'stateReplaced', payload: {isActive, value: 2}});
  });
  rerender();

  expect(result.current).toBe(expectedValue);
});
