import {selectNowMs} from '../device/slice';
import {selectFriends, selectFriendsByUid} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import type {RootState} from '../types';
import {expiryReached, friendsRemoved} from './slice';

function selectNextExpiry({pins}: RootState): number | null {
  const expiries = [
    pins.ownPin ?? [],
    pins.friendPins,
    pins.ownReplies,
    pins.alerts,
  ]
    .flat()
    .map(({expiresAt}) => expiresAt);
  return expiries.length > 0 ? Math.min(...expiries) : null;
}

/** Erases what has expired or belongs to a removed friend, so that no selector needs the time. */
export function startPinCleanup({
  services: {clock},
  dispatch,
  watchState,
  startListening,
}: ListenerContext): void {
  // Timers stop in the background, so each clock tick sets the timer again.
  watchState(
    state => ({expiresAt: selectNextExpiry(state), tickMs: selectNowMs(state)}),
    ({expiresAt}) => {
      if (expiresAt === null) {
        return undefined;
      }
      const nowMs = clock.getNowMs();
      if (expiresAt <= nowMs) {
        dispatch(expiryReached(nowMs));
        return undefined;
      }
      const timer = setTimeout(
        () => dispatch(expiryReached(expiresAt)),
        expiresAt - nowMs,
      );
      return () => clearTimeout(timer);
    },
  );

  // Compares friend lists, because a new friend's pin can arrive before their link does.
  startListening({
    predicate: (_action, state, previousState) =>
      selectFriends(state) !== selectFriends(previousState),
    effect: (_action, {getState, getOriginalState}) => {
      const removedUids = selectFriends(getOriginalState())
        .map(({uid}) => uid)
        .filter(uid => !selectFriendsByUid(getState()).has(uid));
      if (removedUids.length > 0) {
        dispatch(friendsRemoved(removedUids));
      }
    },
  });
}
