import {DAY_MS} from '../time/units';
import type {FriendLink} from './schemas';

export const MAX_FRIEND_COUNT = 50;
export const FRIEND_REQUEST_LIFETIME_MS = 7 * DAY_MS;

export interface Friend {
  uid: string;
  displayName: string;
}

export function getFriendLinkId(firstUid: string, secondUid: string): string {
  return [firstUid, secondUid].sort().join('_');
}

/** The user of `link` who is not `ownUid`. */
export function getLinkPeer(link: FriendLink, ownUid: string): Friend {
  const uid = link.users[0] === ownUid ? link.users[1] : link.users[0];
  return {uid, displayName: link.displayNames[uid] ?? ''};
}

export function getRequestExpiryTime(link: FriendLink): number {
  return link.createdAt + FRIEND_REQUEST_LIFETIME_MS;
}

export function isRequestExpired(link: FriendLink, nowMs: number): boolean {
  return link.status !== 'accepted' && nowMs >= getRequestExpiryTime(link);
}
