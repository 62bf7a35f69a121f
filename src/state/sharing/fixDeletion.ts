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
import type {RootState} from '../types';
import {selectIsSharingActive} from './activeSharing';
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

/** The server has a later `sharing` value than the phone stored, as when its storage was full. */
function selectHasLostSharingChange({account}: RootState): boolean {
  const {user, revision, queuedProfile} = account;
  return (
    user !== null &&
    queuedProfile !== null &&
    user.revision > revision &&
    user.sharing !== queuedProfile.sharing
  );
}

/** Each case makes `selectIsSharingActive` false; the profile upload then deletes the fix. */
export function startFixDeletion({
  services,
  dispatch,
  getState,
  runWhile,
  watchState,
}: ListenerContext): void {
  watchState(selectNearbyFestivalId, festivalId => {
    dispatch(nearbyFestivalChanged(festivalId));
  });

  runWhile(selectHasFestivalEndedWhileEnabled, () => {
    dispatch(sharingDisabled());
  });

  runWhile(selectHasLostSharingChange, () => {
    const {queuedProfile} = getState().account;
    dispatch(sharingDisabled());
    if (queuedProfile) {
      const profile = {...queuedProfile, sharing: false};
      dispatch(profileQueued({profile, nowMs: services.clock.getNowMs()}));
    }
  });

  runWhile(
    state =>
      state.sharing.mayHaveServerFix &&
      !selectIsSharingActive(state) &&
      selectIsProfileSynced(state),
    () => {
      dispatch(serverFixDeleted());
    },
  );
}
