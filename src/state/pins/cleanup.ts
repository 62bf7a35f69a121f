import {selectNowMs} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {RootState} from '../types';
import {expiryReached} from './slice';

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

/** Erases what has expired, so that no selector needs the time. */
export function startPinCleanup({
  services: {clock},
  dispatch,
  watchState,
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
}
