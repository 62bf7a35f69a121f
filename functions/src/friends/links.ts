import type {DocumentReference} from 'firebase-admin/firestore';

import type {User} from '../../../domain/account/schemas';
import {hasOpenPairing} from '../../../domain/bluetooth/pairingStep';
import {
  getFriendLinkId,
  isRequestExpired,
} from '../../../domain/friends/friendLinks';
import {
  type FriendLink,
  friendLinkSchema,
} from '../../../domain/friends/schemas';
import {requireCaller} from '../account/users';
import {
  type CallContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';

export function getLinkRef(
  {firestore}: ServerContext,
  linkId: string,
): DocumentReference {
  return firestore.collection('friendLinks').doc(linkId);
}

export function readLink(
  context: TransactionContext,
  firstUid: string,
  secondUid: string,
): Promise<FriendLink | null> {
  const linkRef = getLinkRef(context, getFriendLinkId(firstUid, secondUid));
  return readDocument(context, linkRef, friendLinkSchema);
}

/** Runs a transaction that starts by reading the caller and their link with `peerUid`. */
export function runLinkTransaction<Result>(
  call: CallContext,
  peerUid: string,
  updateLink: (
    context: TransactionContext,
    link: FriendLink | null,
    user: User,
  ) => Promise<Result>,
): Promise<Result> {
  return runTransaction(call, async context => {
    const user = await requireCaller(context, call.uid);
    const link = await readLink(context, user.uid, peerUid);
    return updateLink(context, link, user);
  });
}

export function writeLink(context: TransactionContext, link: FriendLink): void {
  context.transaction.set(getLinkRef(context, link.id), link);
}

export function buildPendingLink(
  requester: User,
  recipient: User,
  source: FriendLink['source'],
  nowMs: number,
): FriendLink {
  return {
    id: getFriendLinkId(requester.uid, recipient.uid),
    users: [requester.uid, recipient.uid],
    displayNames: {
      [requester.uid]: requester.displayName,
      [recipient.uid]: recipient.displayName,
    },
    requester: requester.uid,
    status: 'pending',
    createdAt: nowMs,
    pairing: null,
    source,
  };
}

/** A pending or declined request by code that has not expired. */
export function isCurrentCodeRequest(link: FriendLink, nowMs: number): boolean {
  return (
    link.source === 'code' &&
    link.status !== 'accepted' &&
    !isRequestExpired(link, nowMs)
  );
}

export function getOpenPairing(
  link: FriendLink | null,
  nowMs: number,
): FriendLink['pairing'] {
  return link && hasOpenPairing(link, nowMs) ? link.pairing : null;
}
