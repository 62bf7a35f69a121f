import {
  getNextPairingStep,
  getPendingPeer,
  hasOpenPairing,
  isAcceptingRequests,
  type PairingStep,
} from '../../../domain/bluetooth/pairingStep';
import {getLinkPeer} from '../../../domain/friends/friendLinks';
import {selectIsSessionOnline, selectUid} from '../account/selectors';
import {selectNowMs} from '../device/slice';
import {selectFriendLinks} from '../friends/selectors';
import type {RootState} from '../types';
import {selectPairingStep} from './slice';

/** The own token while it is valid. */
export function selectPairingUuid(state: RootState): string | null {
  const token = state.bluetooth.pairingToken;
  return token && selectNowMs(state) < token.expiresAt
    ? token.serviceUuid
    : null;
}

/** Also true when the phone reports a connection on which no token arrives. */
export function selectIsPairingOffline(state: RootState): boolean {
  return (
    !selectIsSessionOnline(state) ||
    (state.bluetooth.hasTokenRequestFailed && selectPairingUuid(state) === null)
  );
}

export function selectNextPairingStep(state: RootState): PairingStep | null {
  const ownUid = selectUid(state);
  if (ownUid === null) {
    return null;
  }
  return getNextPairingStep(
    selectPairingStep(state),
    selectFriendLinks(state),
    ownUid,
    selectNowMs(state),
  );
}

export function selectHasPeerConfirmed(state: RootState): boolean {
  const peer = getPendingPeer(selectPairingStep(state));
  return (
    peer !== null &&
    selectFriendLinks(state).some(({pairing}) =>
      pairing?.confirmedUids.includes(peer.uid),
    )
  );
}

/** The peer of an open pairing that the user cancelled, left, or cannot answer during another one. */
export function selectAbandonedPeerUid(state: RootState): string | null {
  const step = selectPairingStep(state);
  const ownUid = selectUid(state);
  if (ownUid === null || isAcceptingRequests(step)) {
    return null;
  }
  const peerUids = selectFriendLinks(state)
    .filter(link => hasOpenPairing(link, selectNowMs(state)))
    .map(link => getLinkPeer(link, ownUid).uid);
  return peerUids.find(uid => uid !== getPendingPeer(step)?.uid) ?? null;
}
