import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED, rememberReducer} from 'redux-remember';

import type {Services} from '../services/services';
import {appLaunched, foregroundChanged} from './device/slice';
import {loadInstalledFestivals} from './festival/thunks';
import {createListenerContext} from './listenerContext';
import {startListeners} from './listeners';
import {createPersistence} from './persistence/persistence';
import {rootReducer} from './rootReducer';
import {showErrorToast} from './toast/slice';
import type {AppDispatch, RootState} from './types';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Resolves when every change so far has been written to storage, or its write has failed. */
  flushStorage(): Promise<void>;
  /** Stops all timers and subscriptions. */
  stopListeners(): void;
}

export function createStore(services: Services): AppStore {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>({
    onError: error => services.crashReporter.reportError(error, 'runListener'),
  });
  const persistence = createPersistence(services, message =>
    store.dispatch(showErrorToast(message)),
  );
  const store: Store<RootState> & {dispatch: AppDispatch} = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks would traverse the whole festival on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(persistence.enhancer),
  });

  const flushStorage = (): Promise<void> =>
    persistence.flushState(store.getState());
  const context = createListenerContext({
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listenerMiddleware.startListening,
    flushStorage,
  });

  listenerMiddleware.startListening({
    type: REMEMBER_REHYDRATED,
    effect: async () => {
      persistence.reportUnreadableSlices();
      await store.dispatch(loadInstalledFestivals());
      startListeners(context);
      store.dispatch(appLaunched());
    },
  });

  // redux-remember delays its writes for as long as the phone's clock was set back.
  listenerMiddleware.startListening({
    actionCreator: foregroundChanged,
    effect: flushStorage,
  });

  return {
    ...store,
    flushStorage,
    stopListeners: () => {
      listenerMiddleware.clearListeners();
      context.runCleanups();
      persistence.stopWrites();
    },
  };
}
