import {formatCount} from '../text/textFormat';
import {DAY_MS} from '../time/units';
import {
  type Friend,
  getLinkPeer,
  getRequestExpiryTime,
  isRequestExpired,
} from './friendLinks';
import type {FriendLink} from './schemas';

export interface FriendRequest {
  peer: Friend;
  isIncoming: boolean;
  expiresAt: number;
}

/** The unanswered, unexpired requests by code, newest first. */
export function listFriendRequests(
  links: readonly FriendLink[],
  ownUid: string,
  nowMs: number,
): FriendRequest[] {
  return links
    .filter(
      link =>
        link.source === 'code' &&
        link.status === 'pending' &&
        !isRequestExpired(link, nowMs),
    )
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(link => ({
      peer: getLinkPeer(link, ownUid),
      isIncoming: link.requester !== ownUid,
      expiresAt: getRequestExpiryTime(link),
    }));
}

/** "6 days left", "Under a day left" */
export function formatRequestTimeLeft(
  expiresAt: number,
  nowMs: number,
): string {
  const dayCount = (expiresAt - nowMs) / DAY_MS;
  return dayCount < 1
    ? 'Under a day left'
    : `${formatCount(Math.round(dayCount), 'day')} left`;
}
