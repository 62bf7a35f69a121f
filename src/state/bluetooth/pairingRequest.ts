import type {PairingStep} from '../../../domain/bluetooth/pairingStep';
import type {PairingRequestResult} from '../../../domain/bluetooth/schemas';
import {getLinkPeer} from '../../../domain/friends/friendLinks';
import {SECOND_MS} from '../../../domain/time/units';
import {selectUid} from '../account/selectors';
import {waitForDelay} from '../sync/retryWithBackoff';
import type {AppThunk} from '../types';
import {selectPairingUuid} from './pairingSelectors';
import {pairingStepChanged} from './slice';

const FALLBACK_REQUEST_DELAY_MS = 3 * SECOND_MS;
const LINK_TIMEOUT_MS = 10 * SECOND_MS;

/** The step after a request that opened no pairing. A null `result` is a request that failed. */
function getRefusalStep(
  result: PairingRequestResult | null,
  ownUid: string,
): PairingStep {
  if (!result || result.outcome === 'requested') {
    return {kind: 'requestFailed', reason: 'unavailable'};
  }
  if (result.outcome === 'alreadyFriends') {
    return {kind: 'alreadyFriends', peer: getLinkPeer(result.link, ownUid)};
  }
  return {kind: 'requestFailed', reason: result.outcome};
}

/** On success the live query delivers the link, which changes the step and aborts `signal`. */
export function requestPairing(
  serviceUuid: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {pairing}) => {
    // Both phones finish the hold together, and two requests would contend for the link's lock.
    const ownUuid = selectPairingUuid(getState());
    if (ownUuid !== null && ownUuid > serviceUuid) {
      await waitForDelay(FALLBACK_REQUEST_DELAY_MS, signal);
    }
    if (signal.aborted) {
      return;
    }
    const result = await pairing.requestPairing(serviceUuid).catch(() => null);
    if (result?.outcome === 'requested') {
      await waitForDelay(LINK_TIMEOUT_MS, signal);
    }
    const ownUid = selectUid(getState());
    if (!signal.aborted && ownUid !== null) {
      dispatch(pairingStepChanged(getRefusalStep(result, ownUid)));
    }
  };
}
