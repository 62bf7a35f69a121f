import type {User} from '../../../domain/account/schemas';
import {getRequestExpiryTime} from '../../../domain/friends/friendLinks';
import type {FriendRequestResult} from '../../../domain/friends/schemas';
import {MINUTE_MS} from '../../../domain/time/units';
import {requireCaller} from '../account/users';
import {sendPushMessage} from '../alerts/pushMessages';
import {
  type CallContext,
  runTransaction,
  type TransactionContext,
} from '../context';
import {readRateLimit} from '../rateLimits';
import {readCodeOwner} from './friendCodes';
import {findLimitOutcome} from './friendships';
import {
  buildPendingLink,
  getOpenPairing,
  isCurrentCodeRequest,
  readLink,
  writeLink,
} from './links';

const MAX_UNKNOWN_CODE_COUNT = 10;
const UNKNOWN_CODE_WINDOW_MS = 10 * MINUTE_MS;

async function openRequest(
  context: TransactionContext,
  user: User,
  peer: User,
): Promise<FriendRequestResult> {
  const {nowMs} = context;
  const existingLink = await readLink(context, user.uid, peer.uid);
  if (existingLink?.status === 'accepted') {
    return {outcome: 'alreadyFriends', link: existingLink};
  }
  if (existingLink && isCurrentCodeRequest(existingLink, nowMs)) {
    if (existingLink.status === 'pending') {
      return {outcome: 'alreadyPending', link: existingLink};
    }
    if (existingLink.requester === user.uid) {
      return {outcome: 'declined'};
    }
  }
  const limitOutcome = findLimitOutcome(user, peer);
  if (limitOutcome) {
    return {outcome: limitOutcome};
  }

  const link = {
    ...buildPendingLink(user, peer, 'code', nowMs),
    pairing: getOpenPairing(existingLink, nowMs),
  };
  writeLink(context, link);
  sendPushMessage(context, peer.uid, {
    kind: 'friendRequest',
    senderUid: user.uid,
    expiresAt: getRequestExpiryTime(link),
  });
  return {outcome: 'sent', link};
}

export function sendFriendRequest(
  call: CallContext,
  {friendCode}: Pick<User, 'friendCode'>,
): Promise<FriendRequestResult> {
  return runTransaction(call, async context => {
    const user = await requireCaller(context, call.uid);
    if (friendCode === user.friendCode) {
      return {outcome: 'ownCode'};
    }
    const unknownCodeLimit = await readRateLimit(context, {
      documentPath: `rateLimits/unknownCode_${user.uid}`,
      uids: [user.uid],
      maxCount: MAX_UNKNOWN_CODE_COUNT,
      windowMs: UNKNOWN_CODE_WINDOW_MS,
    });
    // Valid codes are refused too; otherwise the limit would not slow down guessing.
    if (unknownCodeLimit.isReached) {
      return {outcome: 'rateLimited'};
    }
    const peer = await readCodeOwner(context, friendCode);
    if (!peer) {
      unknownCodeLimit.recordEvent();
      return {outcome: 'unknownCode'};
    }
    return openRequest(context, user, peer);
  });
}
