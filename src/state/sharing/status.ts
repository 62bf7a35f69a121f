import {SECOND_MS} from '../../../domain/time/units';
import {selectIsSessionOnline, selectUser} from '../account/selectors';
import {selectNowMs} from '../device/slice';
import {selectFestival, selectFestivalPhase} from '../festival/selectors';
import {selectHasFriends} from '../friends/selectors';
import {
  selectHasLocationPermission,
  selectLocationPolicy,
  selectOwnPosition,
} from '../location/selectors';
import type {RootState} from '../types';
import {
  selectIsFixDeletionPending,
  selectIsSharingActive,
} from './activeSharing';
import {selectIsSharingEnabled} from './selectors';

const MAX_WRITE_DELAY_MS = 10 * SECOND_MS;

export type SharingStatus =
  | 'noAccount'
  | 'deletingFix'
  | 'deletionQueued'
  | 'off'
  | 'noGrounds'
  | 'noPermission'
  | 'pausedForBattery'
  | 'noPosition'
  | 'outsideArea'
  | 'noConnection'
  | 'uploadingFirstFix'
  | 'noFriends'
  | 'foregroundOnly'
  | 'sharing';

/** Why no position is available for upload, or null when one is. */
function selectPositionStatus(state: RootState): SharingStatus | null {
  if (!selectFestival(state)?.bounds) {
    return 'noGrounds';
  }
  if (!selectHasLocationPermission(state)) {
    return 'noPermission';
  }
  if (!selectLocationPolicy(state)) {
    return 'pausedForBattery';
  }
  if (!selectOwnPosition(state)) {
    return 'noPosition';
  }
  return selectIsSharingActive(state) ? null : 'outsideArea';
}

/** A saturated cell still reports a connection, so a slow write counts too. */
function selectIsWriteDelayed(
  state: RootState,
  pendingSince: number | null,
): boolean {
  const pendingMs =
    pendingSince === null ? 0 : selectNowMs(state) - pendingSince;
  return pendingMs >= MAX_WRITE_DELAY_MS || !selectIsSessionOnline(state);
}

function selectUploadStatus(state: RootState): SharingStatus {
  const {pendingSince, uploadedFixAt} = state.sharing.upload;
  if (selectIsWriteDelayed(state, pendingSince)) {
    return 'noConnection';
  }
  if (uploadedFixAt === null) {
    return 'uploadingFirstFix';
  }
  if (!selectHasFriends(state)) {
    return 'noFriends';
  }
  return selectFestivalPhase(state) === 'live' ? 'sharing' : 'foregroundOnly';
}

export function selectSharingStatus(state: RootState): SharingStatus {
  if (!selectUser(state)) {
    return 'noAccount';
  }
  if (selectIsFixDeletionPending(state)) {
    return selectIsWriteDelayed(state, state.sharing.uploadsStoppedAt)
      ? 'deletionQueued'
      : 'deletingFix';
  }
  if (!selectIsSharingEnabled(state)) {
    return 'off';
  }
  return selectPositionStatus(state) ?? selectUploadStatus(state);
}
