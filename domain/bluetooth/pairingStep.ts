import {type Friend, getLinkPeer} from '../friends/friendLinks';
import type {FriendLimitOutcome, FriendLink} from '../friends/schemas';

export type RequestFailure =
  FriendLimitOutcome | 'invalidToken' | 'ownToken' | 'unavailable';

export type ConfirmationFailure =
  FriendLimitOutcome | 'cancelled' | 'peerCancelled' | 'expired';

export type PairingStep =
  | {kind: 'closed'}
  | {kind: 'searching'}
  | {kind: 'requesting'; serviceUuid: string}
  | {kind: 'requestFailed'; reason: RequestFailure}
  | {kind: 'alreadyFriends'; peer: Friend}
  | {kind: 'confirming'; peer: Friend}
  | {kind: 'awaitingPeer'; peer: Friend}
  | {kind: 'confirmationFailed'; peer: Friend; reason: ConfirmationFailure}
  | {kind: 'paired'; peer: Friend};

/** Includes the refused requests, so that the other phone can finish its hold and learn the reason too. */
export function isAcceptingRequests({kind}: PairingStep): boolean {
  return (
    kind === 'searching' ||
    kind === 'requesting' ||
    kind === 'requestFailed' ||
    kind === 'alreadyFriends'
  );
}

/** The peer while a confirmation is outstanding, otherwise null. */
export function getPendingPeer(step: PairingStep): Friend | null {
  return step.kind === 'confirming' || step.kind === 'awaitingPeer'
    ? step.peer
    : null;
}

export function hasOpenPairing({pairing}: FriendLink, nowMs: number): boolean {
  return pairing !== null && nowMs < pairing.expiresAt;
}

/** The step to which the server's `links` lead from `step`, or null when it stays. */
export function getNextPairingStep(
  step: PairingStep,
  links: readonly FriendLink[],
  ownUid: string,
  nowMs: number,
): PairingStep | null {
  if (isAcceptingRequests(step)) {
    const openLink = links.find(link => hasOpenPairing(link, nowMs));
    return openLink
      ? {kind: 'confirming', peer: getLinkPeer(openLink, ownUid)}
      : null;
  }
  const peer = getPendingPeer(step);
  if (!peer) {
    return null;
  }
  const link = links.find(({users}) => users.includes(peer.uid));
  if (link?.status === 'accepted') {
    return {kind: 'paired', peer};
  }
  if (!link?.pairing) {
    return {kind: 'confirmationFailed', peer, reason: 'peerCancelled'};
  }
  if (!hasOpenPairing(link, nowMs)) {
    return {kind: 'confirmationFailed', peer, reason: 'expired'};
  }
  // A confirmation that timed out can still have reached the server.
  const isConfirmed = link.pairing.confirmedUids.includes(ownUid);
  return isConfirmed && step.kind === 'confirming'
    ? {kind: 'awaitingPeer', peer}
    : null;
}
