import type {User} from '../../../domain/account/schemas';
import {MAX_FRIEND_COUNT} from '../../../domain/friends/friendLinks';
import type {
  FriendLimitOutcome,
  FriendLink,
} from '../../../domain/friends/schemas';
import {readUser} from '../account/users';
import type {TransactionContext} from '../context';
import {getLinkRef, writeLink} from './links';
import {
  grantFriendAccess,
  readSharedDocuments,
  revokeFriendAccess,
} from './sharedDocuments';

export function findLimitOutcome(
  user: User,
  peer: User,
): FriendLimitOutcome | null {
  if (user.friendUids.length >= MAX_FRIEND_COUNT) {
    return 'ownLimitReached';
  }
  return peer.friendUids.length >= MAX_FRIEND_COUNT ? 'peerLimitReached' : null;
}

/** The one code path that makes two users friends. It writes nothing when either is at the limit. */
export async function createFriendship(
  context: TransactionContext,
  link: FriendLink,
  user: User,
  peer: User,
): Promise<'accepted' | FriendLimitOutcome> {
  const limitOutcome = findLimitOutcome(user, peer);
  if (limitOutcome) {
    return limitOutcome;
  }
  const [userDocuments, peerDocuments] = await Promise.all([
    readSharedDocuments(context, user),
    readSharedDocuments(context, peer),
  ]);
  grantFriendAccess(context, userDocuments, peer.uid);
  grantFriendAccess(context, peerDocuments, user.uid);
  writeLink(context, {...link, status: 'accepted', pairing: null});
  return 'accepted';
}

export async function deleteFriendship(
  context: TransactionContext,
  link: FriendLink,
  user: User,
  peerUid: string,
): Promise<void> {
  const peer = await readUser(context, peerUid);
  const [userDocuments, peerDocuments] = await Promise.all([
    readSharedDocuments(context, user),
    peer && readSharedDocuments(context, peer),
  ]);
  revokeFriendAccess(context, userDocuments, peerUid);
  if (peerDocuments) {
    revokeFriendAccess(context, peerDocuments, user.uid);
  }
  context.transaction.delete(getLinkRef(context, link.id));
}
