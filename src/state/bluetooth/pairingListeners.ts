import {selectIsSessionOnline} from '../account/selectors';
import type {ListenerContext} from '../listenerContext';
import {enableSharingForFirstRequest} from '../sharing/thunks';
import {retryWithBackoff} from '../sync/retryWithBackoff';
import {requestPairing} from './pairingRequest';
import {
  selectAbandonedPeerUid,
  selectNextPairingStep,
} from './pairingSelectors';
import {startTokenRenewal} from './pairingToken';
import {pairingStepChanged, selectPairingStep} from './slice';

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
