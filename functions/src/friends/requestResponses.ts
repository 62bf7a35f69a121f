import type {PeerRequest} from '../../../domain/backend/callables';
import {isRequestExpired} from '../../../domain/friends/friendLinks';
import type {
  AcceptRequestResult,
  FriendLink,
} from '../../../domain/friends/schemas';
import {DAY_MS} from '../../../domain/time/units';
import {readActiveUser} from '../account/users';
import {sendPushMessage} from '../alerts/pushMessages';
import type {CallContext} from '../context';
import {createFriendship, deleteFriendship} from './friendships';
import {getLinkRef, runLinkTransaction, writeLink} from './links';

const ACCEPTED_MESSAGE_LIFETIME_MS = DAY_MS;

/** A link that pairing created is pending too, but only two confirmations can accept it. */
function isPendingRequestFrom(link: FriendLink, requesterUid: string): boolean {
  return (
    link.source === 'code' &&
    link.status === 'pending' &&
    link.requester === requesterUid
  );
}

export function acceptFriendRequest(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<AcceptRequestResult> {
  return runLinkTransaction(call, peerUid, async (context, link, user) => {
    if (link?.status === 'accepted') {
      return {outcome: 'accepted'};
    }
    const peer = await readActiveUser(context, peerUid);
    if (!peer || !link || !isPendingRequestFrom(link, peerUid)) {
      return {outcome: 'notFound'};
    }
    if (isRequestExpired(link, call.nowMs)) {
      return {outcome: 'expired'};
    }

    const outcome = await createFriendship(context, link, user, peer);
    if (outcome === 'accepted') {
      sendPushMessage(context, peerUid, {
        kind: 'friendAccepted',
        senderUid: user.uid,
        expiresAt: call.nowMs + ACCEPTED_MESSAGE_LIFETIME_MS,
      });
    }
    return {outcome};
  });
}

export function declineFriendRequest(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<void> {
  return runLinkTransaction(call, peerUid, async (context, link) => {
    if (link && isPendingRequestFrom(link, peerUid)) {
      writeLink(context, {...link, status: 'declined'});
    }
  });
}

/** Removes a friend or cancels an own pending request. A declined request stays until it expires. */
export function removeFriendLink(
  call: CallContext,
  {peerUid}: PeerRequest,
): Promise<void> {
  return runLinkTransaction(call, peerUid, async (context, link, user) => {
    if (link?.status === 'accepted') {
      await deleteFriendship(context, link, user, peerUid);
    } else if (link && isPendingRequestFrom(link, user.uid)) {
      context.transaction.delete(getLinkRef(context, link.id));
    }
  });
}
