import type {Services} from '../../services/services';
import {selectIsForeground, selectIsOnline} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import {getSliceKey} from '../persistence/storedValue';
import {retryWithBackoff} from '../sync/retryWithBackoff';
import type {RootState} from '../types';
import {localDataErased, serverDeletionFinished} from './slice';

/** Keeps the account slice, whose `isDeletionPending` resumes this step if the app is killed. */
async function eraseDeviceData({
  auth,
  notifications,
  storage,
}: Services): Promise<void> {
  await auth.clearSession();
  await notifications.clearNotifications();
  const keys = await storage.listKeys();
  await storage.removeItems(keys.filter(key => key !== getSliceKey('account')));
}

/** The deletion screen has no exit, so every kind of error is retried. */
function retryUntilSuccess(
  runStep: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  return retryWithBackoff(runStep, signal, () => true);
}

function selectCanDeleteOnServer(state: RootState): boolean {
  const {isDeletionPending, isDeletedOnServer} = state.account;
  return (
    isDeletionPending &&
    !isDeletedOnServer &&
    selectIsOnline(state) &&
    selectIsForeground(state)
  );
}

export function startDeletionListeners({
  services,
  dispatch,
  flushStorage,
  runWhile,
  startTask,
}: ListenerContext): void {
  runWhile(selectCanDeleteOnServer, () =>
    startTask('deleteServerAccount', async signal => {
      await flushStorage();
      await retryUntilSuccess(services.account.deleteAccount, signal);
      if (!signal.aborted) {
        dispatch(serverDeletionFinished());
      }
    }),
  );

  runWhile(
    state => state.account.isDeletedOnServer,
    () =>
      startTask('eraseDeviceData', async signal => {
        await flushStorage();
        await retryUntilSuccess(() => eraseDeviceData(services), signal);
        dispatch(localDataErased());
      }),
  );
}
