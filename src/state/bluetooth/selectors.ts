import {selectIsDeletionPending} from '../account/selectors';
import {selectIsForeground, selectPermissionStatus} from '../device/slice';
import {selectFriendsByUid} from '../friends/selectors';
import {selectHasQueuedRemoval} from '../friends/slice';
import {selectLocationPolicy} from '../location/selectors';
import {selectSettings} from '../settings/slice';
import {selectIsSharingActive} from '../sharing/activeSharing';
import type {RootState} from '../types';
import {selectPairingStep} from './slice';

export function selectIsPairingVisible(state: RootState): boolean {
  return (
    selectPairingStep(state).kind !== 'closed' && selectIsForeground(state)
  );
}

/** The current friend whom the visible Find Nearby screen searches for, otherwise null. */
export function selectSearchedFriendUid(state: RootState): string | null {
  const uid = state.bluetooth.proximityFriendUid;
  const isSearching =
    uid !== null &&
    selectIsForeground(state) &&
    selectFriendsByUid(state).has(uid);
  return isSearching ? uid : null;
}

/** Location updates keep the app running. A suspended app would advertise one id indefinitely. */
function selectCanRotateUuid(state: RootState): boolean {
  return (
    selectIsForeground(state) ||
    (state.sharing.isBackgroundSessionActive &&
      selectLocationPolicy(state) !== null)
  );
}

function selectIsFindableInBackground(state: RootState): boolean {
  return (
    selectSettings(state).isFindableInBackground &&
    selectIsSharingActive(state) &&
    selectCanRotateUuid(state) &&
    // A removed friend holds a valid key until the removal reaches the server.
    !selectHasQueuedRemoval(state)
  );
}

export function selectIsFindable(state: RootState): boolean {
  return (
    selectSearchedFriendUid(state) !== null ||
    selectIsFindableInBackground(state)
  );
}

function selectHasBluetoothPermission(state: RootState): boolean {
  return selectPermissionStatus(state, 'bluetooth') === 'granted';
}

/** Requires the permission, because iOS would otherwise prompt before the app has explained why. */
export function selectIsRadioNeeded(state: RootState): boolean {
  return (
    (selectIsPairingVisible(state) || selectIsFindable(state)) &&
    selectHasBluetoothPermission(state) &&
    !selectIsDeletionPending(state)
  );
}

export function selectCanUseRadio(state: RootState): boolean {
  return state.bluetooth.radioState === 'on' && selectIsRadioNeeded(state);
}

export type RadioError =
  'missingPermission' | 'off' | 'unsupported' | 'scanFailed';

export function selectRadioError(state: RootState): RadioError | null {
  const {radioState, hasScanFailed} = state.bluetooth;
  if (!selectHasBluetoothPermission(state)) {
    return 'missingPermission';
  }
  if (radioState === 'off' || radioState === 'unsupported') {
    return radioState;
  }
  return hasScanFailed ? 'scanFailed' : null;
}
