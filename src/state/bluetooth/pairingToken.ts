import {isAcceptingRequests} from '../../../domain/bluetooth/pairingStep';
import {
  PAIRING_TOKEN_LIFETIME_MS,
  type PairingToken,
} from '../../../domain/bluetooth/schemas';
import {SECOND_MS} from '../../../domain/time/units';
import {selectIsSessionOnline} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import {retryWithBackoff, waitForDelay} from '../sync/retryWithBackoff';
import type {RootState} from '../types';
import {selectCanUseRadio, selectIsPairingVisible} from './selectors';
import {
  pairingTokenChanged,
  selectPairingStep,
  tokenRequestFailed,
} from './slice';

/** Leaves time for a slow renewal, and for a peer's request that carries the previous token. */
const RENEWAL_INTERVAL_MS = PAIRING_TOKEN_LIFETIME_MS - 30 * SECOND_MS;

function selectIsTokenNeeded(state: RootState): boolean {
  return (
    selectIsPairingVisible(state) &&
    isAcceptingRequests(selectPairingStep(state)) &&
    selectCanUseRadio(state) &&
    selectIsSessionOnline(state)
  );
}

/** A pairing may have consumed the token, so every search that follows one gets a new token. */
export function startTokenRenewal({
  services,
  dispatch,
  runWhile,
  startTask,
}: ListenerContext): void {
  async function requestToken(signal: AbortSignal): Promise<PairingToken> {
    try {
      return await services.pairing.createToken();
    } catch (error) {
      if (!signal.aborted) {
        dispatch(tokenRequestFailed());
      }
      throw error;
    }
  }

  async function renewTokens(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const token = await retryWithBackoff(() => requestToken(signal), signal);
      if (!signal.aborted) {
        dispatch(pairingTokenChanged(token));
      }
      await waitForDelay(RENEWAL_INTERVAL_MS, signal);
    }
  }

  runWhile(selectIsTokenNeeded, () => {
    const stopRenewal = startTask('renewPairingTokens', renewTokens);
    return () => {
      stopRenewal();
      dispatch(pairingTokenChanged(null));
    };
  });
}
