import {selectIsSessionOnline, selectUid} from '../account/selectors';
import {selectIsForeground} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {AppSelector} from '../types';
import {retryWithBackoff} from './retryWithBackoff';

interface Restore<Value> {
  name: string;
  selectIsRestored: AppSelector<boolean>;
  fetchValue(uid: string): Promise<Value>;
  /** Must make `selectIsRestored` true. */
  mergeValue(value: Value, uid: string): void;
}

/** Reads the server's copy once per launch, since the stored copy can be unreadable or out of date. */
export function startRestore<Value>(
  {watchState, startTask}: ListenerContext,
  {name, selectIsRestored, fetchValue, mergeValue}: Restore<Value>,
): void {
  async function restoreValue(uid: string, signal: AbortSignal): Promise<void> {
    const value = await retryWithBackoff(() => fetchValue(uid), signal);
    if (!signal.aborted) {
      mergeValue(value, uid);
    }
  }

  watchState(
    state => ({
      uid:
        selectIsSessionOnline(state) && !selectIsRestored(state)
          ? selectUid(state)
          : null,
      // A refused request is repeated on resume.
      isForeground: selectIsForeground(state),
    }),
    ({uid}) =>
      uid === null
        ? undefined
        : startTask(name, signal => restoreValue(uid, signal)),
  );
}
