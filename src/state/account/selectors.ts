import {shallowEqual} from 'react-redux';

import type {Profile, User} from '../../../domain/account/schemas';
import {selectIsOnline} from '../device/slice';
import {selectHasQueuedRemoval} from '../friends/slice';
import {selectIsSharingActive} from '../sharing/activeSharing';
import {getPendingRevision} from '../sync/revision';
import {selectRefusedKey} from '../sync/slice';
import type {RootState} from '../types';

export const PROFILE_UPLOADER_NAME = 'uploadProfile';

export function selectDisplayName(state: RootState): string | null {
  return state.account.displayName;
}

/** The stored user document, available offline. Null until the first sign-in has succeeded. */
export function selectUser(state: RootState): User | null {
  return state.account.user;
}

export function selectUid(state: RootState): string | null {
  return state.account.user?.uid ?? null;
}

export function selectIsDeletionPending(state: RootState): boolean {
  return state.account.isDeletionPending;
}

export function selectSessionStatus(
  state: RootState,
): RootState['account']['sessionStatus'] {
  return state.account.sessionStatus;
}

/** The uid while this process may call the backend as the user, otherwise null. */
export function selectSessionUid(state: RootState): string | null {
  const isActive =
    selectSessionStatus(state) === 'ready' && !selectIsDeletionPending(state);
  return isActive ? selectUid(state) : null;
}

export function selectIsSessionOnline(state: RootState): boolean {
  return selectIsOnline(state) && selectSessionUid(state) !== null;
}

/** The profile as the other slices define it now, or null when it equals `queuedProfile`. */
export function selectChangedProfile(state: RootState): Profile | null {
  const {displayName, pushEndpoint, queuedProfile} = state.account;
  if (displayName === null) {
    return null;
  }
  const profile = {
    displayName,
    pushEndpoint,
    sharing: selectIsSharingActive(state),
    festivalId: state.festival.activeFestivalId,
  };
  return shallowEqual(profile, queuedProfile) ? null : profile;
}

export function selectIsProfileSynced(state: RootState): boolean {
  return (
    selectChangedProfile(state) === null &&
    getPendingRevision(state.account) === null
  );
}

/** A refused profile does not count, since it would block every other write indefinitely. */
export function selectIsProfileUploadPending(state: RootState): boolean {
  const isRefused =
    selectRefusedKey(state, PROFILE_UPLOADER_NAME) === state.account.revision;
  return !selectIsProfileSynced(state) && !isRefused;
}

/** Revocations go first: the profile upload deletes the stored fix, and a removal ends a friend's access. */
export function selectCanUpload(state: RootState): boolean {
  return (
    selectIsSessionOnline(state) &&
    !selectIsProfileUploadPending(state) &&
    !selectHasQueuedRemoval(state)
  );
}
