import type {Friend} from '../../../domain/friends/friendLinks';
import {selectIsAtFriendLimit} from '../friends/selectors';
import {showErrorToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {pairingStepChanged, selectPairingStep} from './slice';

export function startPairing(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      pairingStepChanged(
        selectIsAtFriendLimit(getState())
          ? {kind: 'requestFailed', reason: 'ownLimitReached'}
          : {kind: 'searching'},
      ),
    );
  };
}

function revertConfirmation(peer: Friend): AppThunk {
  return (dispatch, getState) => {
    dispatch(pairingStepChanged({kind: 'confirming', peer}));
    // The step advances at once if the link shows that only the response was lost.
    if (selectPairingStep(getState()).kind === 'confirming') {
      dispatch(showErrorToast('Couldn’t confirm. Try again with more signal.'));
    }
  };
}

export function confirmPairing(peer: Friend): AppThunk<Promise<void>> {
  return async (dispatch, getState, {pairing}) => {
    // A refusal deletes the link, which the live query can report first as a cancellation.
    function isResultAwaited(): boolean {
      const step = selectPairingStep(getState());
      const isUnresolved =
        step.kind === 'awaitingPeer' ||
        (step.kind === 'confirmationFailed' && step.reason === 'peerCancelled');
      return isUnresolved && step.peer.uid === peer.uid;
    }

    dispatch(pairingStepChanged({kind: 'awaitingPeer', peer}));
    const result = await pairing.confirmPairing(peer.uid).catch(() => null);
    if (!isResultAwaited()) {
      return;
    }
    if (!result) {
      dispatch(revertConfirmation(peer));
    } else if (result.outcome === 'accepted') {
      dispatch(pairingStepChanged({kind: 'paired', peer}));
    } else if (result.outcome !== 'pending') {
      const reason = result.outcome;
      dispatch(pairingStepChanged({kind: 'confirmationFailed', peer, reason}));
    }
  };
}
