import {selectUser} from '../account/selectors';
import {selectIsForeground, selectPermissionStatus} from '../device/slice';
import {requestPermission} from '../device/thunks';
import {selectHasLocationPermission} from '../location/selectors';
import {showToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectWillRequestEnableSharing} from './selectors';
import {sharingDisabled, sharingEnabled} from './slice';

/** Sharing stays off until the first sign-in has succeeded. */
export function enableSharing(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock}) => {
    if (!selectUser(getState())) {
      return;
    }
    dispatch(sharingEnabled(clock.getNowMs()));
    const status = selectPermissionStatus(getState(), 'location');
    if (status === 'undetermined' && selectIsForeground(getState())) {
      await dispatch(requestPermission('location'));
    }
  };
}

/** `SharingHint` announces this beside the button that leads to it. */
export function enableSharingForFirstRequest(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectWillRequestEnableSharing(getState())) {
      return;
    }
    // The toast would time out behind the permission prompt.
    await dispatch(enableSharing());
    const button = {label: 'Undo', action: sharingDisabled()};
    dispatch(
      showToast(
        selectHasLocationPermission(getState())
          ? {message: 'Location sharing is on', tone: 'success', button}
          : {
              message: 'Sharing starts once you allow location',
              tone: 'warning',
              button,
            },
      ),
    );
  };
}
