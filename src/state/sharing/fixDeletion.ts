import {getFestivalInterval} from '../../../domain/time/festivalCalendar';
import {selectIsProfileSynced} from '../account/selectors';
import {profileQueued} from '../account/slice';
import {selectPermissionStatus} from '../device/slice';
import {
  selectFestival,
  selectFestivalId,
  selectFestivalPhase,
} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectOwnPosition} from '../location/selectors';
import type {AppThunk, RootState} from '../types';
import {
  selectIsFixDeletionPending,
  selectIsSharingActive,
} from './activeSharing';
import {selectPositionNearGrounds} from './selectors';
import {
  nearbyFestivalChanged,
  serverFixDeleted,
  sharingDisabled,
} from './slice';

/** Without a recent position the stored value stands, so that friends keep the last fix of a phone with GPS paused. */
function selectNearbyFestivalId(state: RootState): string | null {
  const status = selectPermissionStatus(state, 'location');
  if (status !== null && status !== 'granted') {
    return null;
  }
  if (!selectOwnPosition(state)) {
    return state.sharing.nearbyFestivalId;
  }
  return selectPositionNearGrounds(state) ? selectFestivalId(state) : null;
}

/** A user who turns the switch on after the end, to find friends on the way out, keeps it on. */
function selectHasFestivalEndedWhileEnabled(state: RootState): boolean {
  const {isEnabled, enabledAt} = state.sharing;
  const festival = selectFestival(state);
  if (!isEnabled || !festival || selectFestivalPhase(state) !== 'ended') {
    return false;
  }
  return (enabledAt ?? 0) < getFestivalInterval(festival).end;
}

/** The server has a later profile than the phone stored, as when its storage was full. */
function selectIsProfileOutdated({account}: RootState): boolean {
  return account.user !== null && account.user.revision > account.revision;
}

/** Queues the profile above the server's revision. Where the two differ on `sharing`, it turns off. */
function requeueProfile(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const {user, queuedProfile} = getState().account;
    if (!user || !queuedProfile) {
      return;
    }
    if (user.sharing !== queuedProfile.sharing) {
      dispatch(sharingDisabled());
    }
    const profile = {
      ...queuedProfile,
      sharing: selectIsSharingActive(getState()),
    };
    dispatch(profileQueued({profile, nowMs: clock.getNowMs()}));
  };
}

/**
 * Slices are stored one by one, so the profile can say off while the switch still says on.
 * Dispatch at launch, before the profile is derived from the switch.
 */
export function reconcileStoredSharing(): AppThunk {
  return (dispatch, getState) => {
    const {queuedProfile} = getState().account;
    if (queuedProfile?.sharing === false && selectIsSharingActive(getState())) {
      dispatch(sharingDisabled());
    }
  };
}

/** Each case makes `selectIsSharingActive` false; the profile upload then deletes the fix. */
export function startFixDeletion({
  dispatch,
  runWhile,
  watchState,
}: ListenerContext): void {
  watchState(selectNearbyFestivalId, festivalId => {
    dispatch(nearbyFestivalChanged(festivalId));
  });

  runWhile(selectHasFestivalEndedWhileEnabled, () => {
    dispatch(sharingDisabled());
  });

  runWhile(selectIsProfileOutdated, () => dispatch(requeueProfile()));

  runWhile(
    state => selectIsFixDeletionPending(state) && selectIsProfileSynced(state),
    () => {
      dispatch(serverFixDeleted());
    },
  );
}
