import {createSelector} from '@reduxjs/toolkit';

import type {Friend} from '../../../domain/friends/friendLinks';
import {selectFestivalId} from '../festival/selectors';
import {selectFriends} from '../friends/selectors';
import type {RootState} from '../types';
import {selectFriendPlans} from './slice';

const NO_FRIENDS: Friend[] = [];

/** The current friends whose favourites include each set of the active festival. A set with none is absent. */
export const selectFriendsBySetId = createSelector(
  [selectFriendPlans, selectFriends, selectFestivalId],
  (plans, friends, activeFestivalId): Map<string, Friend[]> => {
    const friendsBySetId = new Map<string, Friend[]>();
    for (const friend of friends) {
      const plan = plans.find(
        ({uid, festivalId}) =>
          uid === friend.uid && festivalId === activeFestivalId,
      );
      for (const setId of plan?.setIds ?? []) {
        const earlierFriends = friendsBySetId.get(setId) ?? NO_FRIENDS;
        friendsBySetId.set(setId, [...earlierFriends, friend]);
      }
    }
    return friendsBySetId;
  },
);

export function selectFriendsGoing(state: RootState, setId: string): Friend[] {
  return selectFriendsBySetId(state).get(setId) ?? NO_FRIENDS;
}
