import {
  createObservableValue,
  type ObservableValue,
} from '../../fakes/observable';
import {createInterruptibleFetch, type ConnectionState} from './connection';

/** Applies `selectedState`, or the browser's own offline state, to `fetch` and to `isConnected`. */
export function connectNetwork(
  selectedState: ObservableValue<ConnectionState>,
  isConnected: ObservableValue<boolean>,
): void {
  const effectiveState = createObservableValue<ConnectionState>('online');

  function updateState(): void {
    const state = navigator.onLine ? selectedState.getValue() : 'offline';
    effectiveState.setValue(state);
    if (isConnected.getValue() !== (state !== 'offline')) {
      isConnected.setValue(state !== 'offline');
    }
  }

  window.fetch = createInterruptibleFetch(fetch.bind(window), effectiveState);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  selectedState.subscribe(updateState);
}
