import type {User} from '../../domain/account/schemas';
import {type Friend, getFriendLinkId} from '../../domain/friends/friendLinks';
import type {FriendLink} from '../../domain/friends/schemas';
import type {Stats} from '../../domain/stats/schemas';
import {EMPTY_TOTALS} from '../../domain/stats/totals';
import {parseTime} from './festivalBuilders';

export const OWN_UID = 'alex-uid';
export const MINA = {uid: 'mina-uid', displayName: 'Mina'};
export const JONAS = {uid: 'jonas-uid', displayName: 'Jonas'};

export function buildFriends(count) {
  return Array.from({length: count}, (_, index) => ({
    uid: `friend-${index}`,
    displayName: `Friend ${index + 1}`,
  }));
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    uid: OWN_UID,
    displayName: 'Alex',
    friendCode: 'K7QM4XWD',
    friendUids: [],
    sharing: false,
    festivalId: null,
    pushEndpoint: null,
    createdAt: parseTime('12:00'),
    revision: 0,
    ...overrides,
  };
}

/** An accepted link between the own user and `peer`, who sent the request. */
export function buildFriendLink(
  peer: Friend,
  overrides: Partial<FriendLink> = {},
): FriendLink {
  return {
    id: getFriendLinkId(OWN_UID, peer.uid),
    users: [OWN_UID, peer.uid],
    displayNames: {[OWN_UID]: 'Alex', [peer.uid]: peer.displayName},
    requester: peer.uid,
    status: 'accepted',
    createdAt: parseTime('12:00'),
    pairing: null,
    source: 'code',
    ...overrides,
  };
}

export function buildStats(overrides: Partial<Stats> = {}): Stats {
  return {
    ...EMPTY_TOTALS,
    uid: OWN_UID,
    festivalId: 'harrowfield',
    updatedAt: parseTime('19:00'),
    ...overrides,
  };
}
