import type {PeerRequest} from '../../../domain/backend/callables';
import type {PairingConfirmationResult} from '../../../domain/bluetooth/schemas';
import {
  type FriendLink,
  friendLinkSchema,
} from '../../../domain/friends/schemas';
import {readActiveUser} from '../account/users';
import {
  type CallContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';
import {createFriendship} from '../friends/friendships';
import {
  getLinkRef,
  getOpenPairing,
  runLinkTransaction,
  writeLink,
} from '../friends/links';

/** A request by code on the same link outlives the pairing. */
function closePairing(context: TransactionContext, link: FriendLink): void {
  if (link.source === 'pairing') {
    context.transaction.delete(getLinkRef(context, link.id));
  } else {
    writeLink(context, {...link, pairing: null});
  }
}

export function confirmPairing(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<PairingConfirmationResult> {
  return runLinkTransaction(call, peerUid, async (context, link, user) => {
    if (link?.status === 'accepted') {
      return {outcome: 'accepted'};
    }
    const peer = await readActiveUser(context, peerUid);
    const pairing = getOpenPairing(link, call.nowMs);
    if (!peer || !link || !pairing) {
      return {outcome: 'expired'};
    }
    if (!pairing.confirmedUids.includes(peerUid)) {
      writeLink(context, {
        ...link,
        pairing: {...pairing, confirmedUids: [user.uid]},
      });
      return {outcome: 'pending'};
    }

    const outcome = await createFriendship(context, link, user, peer);
    if (outcome !== 'accepted') {
      closePairing(context, link);
    }
    return {outcome};
  });
}

export function cancelPairing(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<void> {
  return runLinkTransaction(call, peerUid, async (context, link) => {
    if (link?.pairing) {
      closePairing(context, link);
    }
  });
}

export async function closeExpiredPairings(
  server: ServerContext,
): Promise<void> {
  const {docs} = await server.firestore
    .collection('friendLinks')
    .where('pairing.expiresAt', '<=', server.nowMs)
    .get();
  for (const {ref} of docs) {
    await runTransaction(server, async context => {
      const link = await readDocument(context, ref, friendLinkSchema);
      if (link?.pairing && !getOpenPairing(link, server.nowMs)) {
        closePairing(context, link);
      }
    });
  }
}
