import type {DocumentOwner} from '../../services/backendServices';
import {hasErrorCode} from '../../services/serviceError';
import {selectCanUpload, selectUser} from '../account/selectors';
import {userReceived} from '../account/slice';
import type {ListenerContext} from '../listenerContext';
import {showErrorToast} from '../toast/slice';
import type {AppSelector, AppThunk, RootState} from '../types';
import {retryWithBackoff} from './retryWithBackoff';
import {type PendingKey, selectRefusedKey, uploadRefused} from './slice';

interface Uploader {
  name: string;
  /** Null when nothing awaits upload. */
  selectPendingKey: AppSelector<PendingKey | null>;
  /** Sends the latest value and marks it as synced, so that the pending key changes. */
  uploadValue(owner: DocumentOwner): AppThunk<Promise<void>>;
  /** Shown to the user when the server refuses the value. */
  refusalMessage: string;
  /** By default, uploads wait for a connection, the session and the profile upload. */
  selectIsAllowed?: AppSelector<boolean>;
}

/** Sends a slice's unsent value whenever it has one. The store is the write queue. */
export function startUploader(
  {services, dispatch, getState, runWhile, startTask}: ListenerContext,
  {
    name,
    selectPendingKey,
    uploadValue,
    refusalMessage,
    selectIsAllowed = selectCanUpload,
  }: Uploader,
): void {
  function selectHasPendingUpload(state: RootState): boolean {
    const pendingKey = selectIsAllowed(state) ? selectPendingKey(state) : null;
    return pendingKey !== null && pendingKey !== selectRefusedKey(state, name);
  }

  /** After a refusal, rereads the user document and retries once, since `friendUids` may be stale. */
  async function uploadLatestValue(signal: AbortSignal): Promise<void> {
    const user = selectUser(getState());
    if (!user) {
      throw new Error(`uploader ${name} ran without a user document`);
    }
    try {
      await dispatch(uploadValue(user));
    } catch (error) {
      const currentUser = hasErrorCode(error, 'refused')
        ? await services.account.getUser(user.uid)
        : null;
      if (!currentUser || signal.aborted) {
        throw error;
      }
      dispatch(userReceived(currentUser));
      await dispatch(uploadValue(currentUser));
    }
  }

  async function uploadUntilSynced(signal: AbortSignal): Promise<void> {
    while (!signal.aborted && selectHasPendingUpload(getState())) {
      const pendingKey = selectPendingKey(getState());
      try {
        await retryWithBackoff(() => uploadLatestValue(signal), signal);
      } catch (error) {
        if (!signal.aborted) {
          services.crashReporter.reportError(error, name);
          dispatch(uploadRefused({name, pendingKey}));
          dispatch(showErrorToast(refusalMessage));
        }
      }
    }
  }

  runWhile(selectHasPendingUpload, () => startTask(name, uploadUntilSynced));
}
