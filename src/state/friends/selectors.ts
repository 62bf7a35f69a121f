import {createSelector} from '@reduxjs/toolkit';

import {type Friend, getLinkPeer} from '../../../domain/friends/friendLinks';
import type {FriendLink} from '../../../domain/friends/schemas';
import {selectUid} from '../account/selectors';
import type {RootState} from '../types';

export function selectFriendLinks(state: RootState): FriendLink[] {
  return state.friends.links;
}

/** Accepted friends, oldest link first. */
export const selectFriends = createSelector(
  [selectFriendLinks, selectUid],
  (links, ownUid): Friend[] =>
    ownUid === null
      ? []
      : links
          .filter(
            link => link.status === 'accepted' && link.users.includes(ownUid),
          )
          .sort((first, second) => first.createdAt - second.createdAt)
          .map(link => getLinkPeer(link, ownUid)),
);

export const selectFriendsByUid = createSelector(
  [selectFriends],
  friends => new Map(friends.map(friend => [friend.uid, friend])),
);

/** Index into the categorical palette. A user who is not a friend yet gets the next free one. */
export function selectFriendColorIndex(state: RootState, uid: string): number {
  const friends = selectFriends(state);
  const index = friends.findIndex(friend => friend.uid === uid);
  return index === -1 ? friends.length : index;
}
