import type {User} from '../../../domain/account/schemas';
import {SECOND_MS} from '../../../domain/time/units';
import {serverOffsetMeasured} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import {uploadRefused} from '../sync/slice';
import type {AppThunk} from '../types';
import {selectDisplayName} from './selectors';

const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** `createUser` is idempotent, and the only request that returns the server's time. */
export function createUserAndCorrectClock(): AppThunk<Promise<User>> {
  return async (dispatch, getState, {account, clock}) => {
    const requestStartMs = clock.getNowMs();
    const {user, serverTimeMs} = await account.createUser(
      selectDisplayName(getState()) ?? '',
    );
    const nowMs = clock.getNowMs();
    // The server read its clock during the request, so only a time outside that interval shows an error.
    if (
      serverTimeMs < requestStartMs - CLOCK_TOLERANCE_MS ||
      serverTimeMs > nowMs + CLOCK_TOLERANCE_MS
    ) {
      dispatch(
        serverOffsetMeasured(clock.getServerOffsetMs() + serverTimeMs - nowMs),
      );
    }
    return user;
  };
}

/** The rules refuse a time in the future, which a change of the phone's clock since launch produces. */
export function startClockCorrection({
  dispatch,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: uploadRefused,
    effect: async () => {
      await dispatch(createUserAndCorrectClock());
    },
  });
}
