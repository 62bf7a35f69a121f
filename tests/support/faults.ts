import {
  LONG_REQUEST_TIMEOUT_MS,
  runRequest,
} from '../../src/services/firebase/requests';
import {createPendingPromise, rejectAsUnavailable} from './backendStubs';
import {advanceTime, launchApp} from './testApp';

/** The longest request timeout, plus the delay of the first retry. */
export const FAULT_DURATION_MS = LONG_REQUEST_TIMEOUT_MS + 1000;

function hangUntilTimeout() {
  return runRequest('stub', createPendingPromise, LONG_REQUEST_TIMEOUT_MS);
}

/** Rows for `it.each`: how the connection fails, and a stub implementation that fails that way. */
export const CONNECTION_FAULTS = [
  ['drops', rejectAsUnavailable],
  ['hangs', hangUntilTimeout],
];

/** `relaunchApp`, with the values of `keys` truncated while no process runs. */
export async function relaunchWithCorruptValues({store, services}, ...keys) {
  await advanceTime();
  store.stopListeners();
  for (const key of keys) {
    const text = await services.storage.getItem(key);
    await services.storage.setItem(key, text.slice(0, -10));
  }
  return launchApp(services);
}

/** Dispatches `action`, kills the app at its first write of a key with `keyPrefix`, and launches it offline. */
export async function relaunchDuringWrite(
  {store, services},
  action,
  keyPrefix,
) {
  const {storage} = services;
  const {setItem} = storage;
  storage.setItem = (key, value) =>
    key.startsWith(keyPrefix) ? createPendingPromise() : setItem(key, value);
  store.dispatch(action);
  await advanceTime();
  store.stopListeners();
  storage.setItem = setItem;
  services.network.setValue(false);
  return launchApp(services);
}
