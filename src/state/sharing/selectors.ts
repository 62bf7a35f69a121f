import {createSelector} from '@reduxjs/toolkit';

import type {Friend} from '../../../domain/friends/friendLinks';
import {sortFriendsByName} from '../../../domain/friends/friendOrder';
import {isNearGrounds} from '../../../domain/geo/coordinates';
import {getFixFreshness} from '../../../domain/location/fixFreshness';
import {describeFixLocation} from '../../../domain/location/fixText';
import type {LocationFix} from '../../../domain/location/schemas';
import {joinDetails} from '../../../domain/text/textFormat';
import {formatTimeAgo} from '../../../domain/time/timeFormat';
import {selectNowMs} from '../device/slice';
import {
  selectFestival,
  selectFestivalId,
  selectPack,
} from '../festival/selectors';
import {selectFriends} from '../friends/selectors';
import {selectOwnPosition} from '../location/selectors';
import type {RootState} from '../types';

export interface VisibleFix {
  friend: Friend;
  fix: LocationFix;
  isStale: boolean;
}

const NO_FIXES: VisibleFix[] = [];

export function selectIsSharingEnabled(state: RootState): boolean {
  return state.sharing.isEnabled;
}

/** Once the switch has been on, only the user turns it on again. */
export function selectWillRequestEnableSharing(state: RootState): boolean {
  return state.sharing.enabledAt === null;
}

/** The own position while it is within 5 km of the grounds. */
export const selectPositionNearGrounds = createSelector(
  [selectOwnPosition, selectFestival],
  (position, festival) =>
    position && festival && isNearGrounds(position, festival.bounds)
      ? position
      : null,
);

/** The unexpired fixes of current friends at the active festival, in the order of `selectFriends`. */
export const selectVisibleFixes = createSelector(
  [
    (state: RootState) => state.sharing.friendFixes,
    selectFriends,
    selectFestivalId,
    selectNowMs,
  ],
  (fixes, friends, festivalId, nowMs): VisibleFix[] => {
    const visibleFixes = friends.flatMap(friend => {
      const fix = fixes.find(({uid}) => uid === friend.uid);
      if (fix?.festivalId !== festivalId) {
        return [];
      }
      const freshness = getFixFreshness(fix, nowMs);
      return freshness === 'expired'
        ? []
        : {friend, fix, isStale: freshness === 'stale'};
    });
    return visibleFixes.length > 0 ? visibleFixes : NO_FIXES;
  },
);

export function selectVisibleFix(
  state: RootState,
  uid: string,
): VisibleFix | null {
  return selectVisibleFixes(state).find(({fix}) => fix.uid === uid) ?? null;
}

const selectFriendsByName = createSelector([selectFriends], sortFriendsByName);

/** Friends who are on the map first, each group by name. */
export const selectSortedFriends = createSelector(
  [selectFriendsByName, selectVisibleFixes],
  (friends, visibleFixes) => {
    const visibleUids = new Set(visibleFixes.map(({fix}) => fix.uid));
    return [
      ...friends.filter(({uid}) => visibleUids.has(uid)),
      ...friends.filter(({uid}) => !visibleUids.has(uid)),
    ];
  },
);

/** When friends' fixes were last read from the server; null if they never were. */
export function selectFixesUpdatedAt(state: RootState): number | null {
  return state.sharing.fixesUpdatedAt;
}

/** "At Foundry · just now" for each visible fix. A distance to a stale fix would mislead. */
export const selectLocationTextsByUid = createSelector(
  [selectVisibleFixes, selectPack, selectPositionNearGrounds, selectNowMs],
  (visibleFixes, pack, ownPosition, nowMs) =>
    new Map(
      visibleFixes.map(({fix, isStale}) => [
        fix.uid,
        joinDetails([
          pack && describeFixLocation(fix, pack, isStale ? null : ownPosition),
          formatTimeAgo(fix.at, nowMs),
        ]),
      ]),
    ),
);
