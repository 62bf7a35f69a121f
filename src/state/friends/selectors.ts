import {createSelector} from '@reduxjs/toolkit';

import {
  type FriendCommand,
  getCommandKey,
} from '../../../domain/friends/friendCommands';
import {
  type Friend,
  getLinkPeer,
  MAX_FRIEND_COUNT,
} from '../../../domain/friends/friendLinks';
import {listFriendRequests} from '../../../domain/friends/friendRequests';
import type {FriendLink} from '../../../domain/friends/schemas';
import {selectIsSessionOnline, selectUid} from '../account/selectors';
import {selectNowMinuteMs} from '../device/slice';
import type {RootState} from '../types';
import {isRevocation} from './commandOrder';
import {selectQueuedCommands, selectRejectedCodes} from './slice';

function listFriends(links: FriendLink[], ownUid: string | null): Friend[] {
  if (ownUid === null) {
    return [];
  }
  return links
    .filter(link => link.status === 'accepted' && link.users.includes(ownUid))
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(link => getLinkPeer(link, ownUid));
}

function selectStoredLinks(state: RootState): FriendLink[] {
  return state.friends.links;
}

/** The user's links, without those whose removal or decline still awaits a connection. */
export const selectFriendLinks = createSelector(
  [selectStoredLinks, selectQueuedCommands, selectUid],
  (links, commands, ownUid) => {
    const hiddenUids = commands.flatMap(command =>
      isRevocation(command) ? command.peerUid : [],
    );
    return links.filter(
      ({users}) =>
        ownUid !== null &&
        users.includes(ownUid) &&
        !users.some(uid => hiddenUids.includes(uid)),
    );
  },
);

/** Accepted friends, oldest link first. */
export const selectFriends = createSelector(
  [selectFriendLinks, selectUid],
  listFriends,
);

export const selectFriendsByUid = createSelector(
  [selectFriends],
  friends => new Map(friends.map(friend => [friend.uid, friend])),
);

export function selectHasFriends(state: RootState): boolean {
  return selectFriends(state).length > 0;
}

export function selectIsAtFriendLimit(state: RootState): boolean {
  return selectFriends(state).length >= MAX_FRIEND_COUNT;
}

export const selectFriendRequests = createSelector(
  [selectFriendLinks, selectUid, selectNowMinuteMs],
  (links, ownUid, nowMs) =>
    ownUid === null ? [] : listFriendRequests(links, ownUid, nowMs),
);

/** The requests that await the user's answer. */
export const selectIncomingRequests = createSelector(
  [selectFriendRequests, selectQueuedCommands],
  (requests, commands) =>
    requests.filter(
      ({isIncoming, peer}) =>
        isIncoming &&
        !commands.some(
          command => command.kind === 'accept' && command.peerUid === peer.uid,
        ),
    ),
);

export const selectQueuedCodes = createSelector(
  [selectQueuedCommands],
  commands =>
    commands.flatMap(command =>
      command.kind === 'request' ? command.friendCode : [],
    ),
);

export function selectHasRequestRows(state: RootState): boolean {
  return [
    selectFriendRequests(state),
    selectQueuedCodes(state),
    selectRejectedCodes(state),
  ].some(rows => rows.length > 0);
}

export const selectFriendsAwaitingRemoval = createSelector(
  [selectStoredLinks, selectFriendsByUid, selectUid],
  (links, friendsByUid, ownUid) =>
    listFriends(links, ownUid).filter(({uid}) => !friendsByUid.has(uid)),
);

export function selectIsCommandQueued(
  state: RootState,
  command: FriendCommand,
): boolean {
  return selectQueuedCommands(state)
    .map(getCommandKey)
    .includes(getCommandKey(command));
}

export function selectIsQueueDelayed(state: RootState): boolean {
  return state.friends.isQueueDelayed || !selectIsSessionOnline(state);
}

export function selectIsSendingAccept(state: RootState): boolean {
  return (
    !selectIsQueueDelayed(state) &&
    selectQueuedCommands(state).some(({kind}) => kind === 'accept')
  );
}

/** Index into the categorical palette. A user who is not a friend yet gets the next free one. */
export function selectFriendColorIndex(state: RootState, uid: string): number {
  const friends = selectFriends(state);
  const index = friends.findIndex(friend => friend.uid === uid);
  return index === -1 ? friends.length : index;
}
