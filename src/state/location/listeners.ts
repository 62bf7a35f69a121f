import {selectIsDeletionPending} from '../account/selectors';
import {selectIsForeground, selectServerOffsetMs} from '../device/slice';
import {selectFestival, selectFestivalPhase} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectIsSharingEnabled} from '../sharing/selectors';
import type {RootState} from '../types';
import {
  selectHasLocationPermission,
  selectIsMapOrProximityOpen,
  selectLocationPolicy,
} from './selectors';
import {positionReceived} from './slice';

function selectIsPositionNeeded(state: RootState): boolean {
  if (
    !selectHasLocationPermission(state) ||
    !selectFestival(state)?.bounds ||
    selectIsDeletionPending(state)
  ) {
    return false;
  }
  if (!selectIsForeground(state)) {
    return state.sharing.isBackgroundSessionActive;
  }
  return (
    selectIsMapOrProximityOpen(state) ||
    selectIsSharingEnabled(state) ||
    selectFestivalPhase(state) === 'live'
  );
}

/** Runs the app's only GPS watch. */
export function startLocationListeners({
  services: {clock, location},
  dispatch,
  watchState,
}: ListenerContext): void {
  watchState(
    state => ({
      policy: selectIsPositionNeeded(state)
        ? selectLocationPolicy(state)
        : null,
      serverOffsetMs: selectServerOffsetMs(state),
    }),
    ({policy, serverOffsetMs}) => {
      if (!policy) {
        return undefined;
      }
      return location.watchPosition(policy, position => {
        const at = Math.min(position.at + serverOffsetMs, clock.getNowMs());
        dispatch(positionReceived({...position, at}));
      });
    },
  );
}
