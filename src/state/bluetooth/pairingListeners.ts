import type {PairingStep} from '../../../domain/bluetooth/pairingStep';
import type {PairingRequestResult} from '../../../domain/bluetooth/schemas';
import {getLinkPeer} from '../../../domain/friends/friendLinks';
import {SECOND_MS} from '../../../domain/time/units';
import {selectIsSessionOnline, selectUid} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import {enableSharingForFirstRequest} from '../sharing/thunks';
import {retryWithBackoff, waitForDelay} from '../sync/retryWithBackoff';
import type {AppThunk} from '../types';
import {
  selectAbandonedPeerUid,
  selectNextPairingStep,
} from './pairingSelectors';
import {startTokenRenewal} from './pairingToken';
import {pairingStepChanged, selectPairingStep} from './slice';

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
function requestPairing(
  serviceUuid: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {pairing}) => {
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

export function startPairingListeners(context: ListenerContext): void {
  const {services, dispatch, watchState, startTask} = context;

  startTokenRenewal(context);

  watchState(selectPairingStep, step =>
    step.kind === 'requesting'
      ? startTask('requestPairing', signal =>
          dispatch(requestPairing(step.serviceUuid, signal)),
        )
      : undefined,
  );

  watchState(selectNextPairingStep, nextStep => {
    if (nextStep) {
      dispatch(pairingStepChanged(nextStep));
    }
  });

  watchState(
    state => selectPairingStep(state).kind,
    kind => {
      if (kind === 'confirming') {
        services.haptics.triggerHaptic('tick');
      } else if (kind === 'paired') {
        services.haptics.triggerHaptic('success');
        dispatch(enableSharingForFirstRequest());
      }
    },
  );

  watchState(
    state =>
      selectIsSessionOnline(state) ? selectAbandonedPeerUid(state) : null,
    peerUid =>
      peerUid === null
        ? undefined
        : startTask('cancelPairing', signal =>
            retryWithBackoff(
              () => services.pairing.cancelPairing(peerUid),
              signal,
            ),
          ),
  );
}
