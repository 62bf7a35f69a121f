import {hasErrorCode} from '../../services/serviceError';
import {selectIsForeground, selectIsOnline} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import {retryWithBackoff} from '../sync/retryWithBackoff';
import {showErrorToast} from '../toast/slice';
import type {AppThunk, RootState} from '../types';
import {createUserAndCorrectClock} from './clockCorrection';
import {
  selectDisplayName,
  selectIsDeletionPending,
  selectSessionStatus,
  selectUid,
} from './selectors';
import {
  accountReplaced,
  sessionStarted,
  signInFailed,
  signInSucceeded,
} from './slice';

function signIn(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {auth}) => {
    await auth.signIn();
    if (!signal.aborted) {
      dispatch(signInSucceeded());
    }
  };
}

function startSession(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {push}) => {
    const user = await dispatch(createUserAndCorrectClock());
    const pushEndpoint = await push.register();
    if (signal.aborted) {
      return;
    }
    const storedUid = selectUid(getState());
    if (storedUid !== null && storedUid !== user.uid) {
      dispatch(accountReplaced());
      dispatch(
        showErrorToast(
          'Your old account is gone, so you have a new code. Add your friends again.',
        ),
      );
    }
    dispatch(sessionStarted({user, pushEndpoint}));
  };
}

type SessionStep = 'signIn' | 'startSession';

function selectNextStep(state: RootState): SessionStep | null {
  const status = selectSessionStatus(state);
  if (
    status === 'ready' ||
    !selectIsOnline(state) ||
    selectIsDeletionPending(state)
  ) {
    return null;
  }
  if (status !== 'signedIn') {
    return 'signIn';
  }
  return selectDisplayName(state) === null ? null : 'startSession';
}

/** Signs in and creates the user document. A reconnect or a resume retries without waiting for the backoff. */
export function startSessionListener({
  services,
  dispatch,
  watchState,
  startTask,
}: ListenerContext): void {
  let hasReplacedAccount = false;

  async function runStep(
    step: SessionStep,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await dispatch(step === 'signIn' ? signIn(signal) : startSession(signal));
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      // The stored account no longer exists. One replacement per launch bounds the accounts created.
      if (hasErrorCode(error, 'unauthenticated') && !hasReplacedAccount) {
        hasReplacedAccount = true;
        await services.auth.clearSession();
        dispatch(signInFailed());
        return step === 'signIn' ? runStep(step, signal) : undefined;
      }
      if (step === 'signIn') {
        dispatch(signInFailed());
      }
      throw error;
    }
  }

  watchState(
    state => ({
      step: selectNextStep(state),
      isForeground: selectIsForeground(state),
    }),
    ({step}) =>
      step === null
        ? undefined
        : startTask(step, signal =>
            retryWithBackoff(() => runStep(step, signal), signal),
          ),
  );
}
