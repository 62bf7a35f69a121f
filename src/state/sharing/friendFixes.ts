import {createSelector} from '@reduxjs/toolkit';

import type {FriendLink} from '../../../domain/friends/schemas';
import {getFixFreshness} from '../../../domain/location/fixFreshness';
import type {LocationFix} from '../../../domain/location/schemas';
import {MINUTE_MS} from '../../../domain/time/units';
import {hasErrorCode} from '../../services/serviceError';
import {selectSessionUid} from '../account/selectors';
import {selectNowMinuteMs} from '../device/slice';
import {selectFriendLinks, selectHasFriends} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectVisibleRouteName} from '../navigation/selectors';
import {startServerSubscription} from '../sync/serverSubscription';
import type {AppThunk, RootState} from '../types';
import {selectFixesUpdatedAt} from './selectors';
import {fixUploaded, friendFixesReceived, friendFixRemoved} from './slice';

const FETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** A pending link counts, since a new friend's fix can arrive just before the accepted link. */
function hasLink(fix: LocationFix, links: readonly FriendLink[]): boolean {
  return links.some(({users}) => users.includes(fix.uid));
}

/** The owner of a stored fix that has expired or belongs to a former friend. */
const selectObsoleteFixUid = createSelector(
  [
    (state: RootState) => state.sharing.friendFixes,
    selectFriendLinks,
    selectNowMinuteMs,
  ],
  (fixes, links, nowMs) =>
    fixes.find(
      fix => !hasLink(fix, links) || getFixFreshness(fix, nowMs) === 'expired',
    )?.uid,
);

function selectIsListenerNeeded(state: RootState): boolean {
  const routeName = selectVisibleRouteName(state);
  return (
    (routeName === 'Map' || routeName === 'Friends') && selectHasFriends(state)
  );
}

function storeFriendFixes(serverFixes: LocationFix[]): AppThunk {
  return (dispatch, getState, {clock}) => {
    const links = selectFriendLinks(getState());
    const fixes = serverFixes.filter(fix => hasLink(fix, links));
    dispatch(friendFixesReceived({fixes, nowMs: clock.getNowMs()}));
  };
}

function fetchFriendFixesIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock, fixes}) => {
    const state = getState();
    const uid = selectSessionUid(state);
    const updatedAt = selectFixesUpdatedAt(state);
    const isDue = clock.getNowMs() - (updatedAt ?? 0) >= FETCH_INTERVAL_MS;
    if (
      uid === null ||
      !isDue ||
      !selectHasFriends(state) ||
      selectIsListenerNeeded(state)
    ) {
      return;
    }
    const serverFixes = await fixes.listFriendFixes(uid);
    // A listener that opened during the request has delivered newer fixes.
    const isLatest = selectFixesUpdatedAt(getState()) === updatedAt;
    if (isLatest && selectSessionUid(getState()) === uid) {
      dispatch(storeFriendFixes(serverFixes));
    }
  };
}

export function startFriendFixes(context: ListenerContext): void {
  const {services, dispatch, startListening, watchState} = context;

  startServerSubscription(context, {
    subscribe: services.fixes.watchFriendFixes,
    onData: fixes => dispatch(storeFriendFixes(fixes)),
    selectIsEnabled: selectIsListenerNeeded,
  });

  // A successful upload proves that there is signal.
  startListening({
    actionCreator: fixUploaded,
    effect: async (_action, {subscribe, unsubscribe}) => {
      unsubscribe();
      try {
        await dispatch(fetchFriendFixesIfDue());
      } catch (error) {
        if (!hasErrorCode(error, 'unavailable')) {
          throw error;
        }
      } finally {
        subscribe();
      }
    },
  });

  watchState(selectObsoleteFixUid, uid => {
    if (uid !== undefined) {
      dispatch(friendFixRemoved(uid));
    }
  });
}
