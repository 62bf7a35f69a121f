import type {PermissionKind} from '../../services/deviceServices';
import {showErrorToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {permissionChanged, selectPermissionStatus} from './slice';

const PERMISSION_KINDS: PermissionKind[] = [
  'location',
  'bluetooth',
  'notifications',
];

export function checkPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {permissions}) => {
    await Promise.all(
      PERMISSION_KINDS.map(async kind =>
        dispatch(
          permissionChanged({
            kind,
            status: await permissions.checkPermission(kind),
          }),
        ),
      ),
    );
  };
}

/** Shows the system prompt, or the system settings once it is blocked. */
export function requestPermission(
  kind: PermissionKind,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {permissions, crashReporter}) => {
    try {
      if (selectPermissionStatus(getState(), kind) === 'blocked') {
        await permissions.openSettings();
      } else {
        const status = await permissions.requestPermission(kind);
        dispatch(permissionChanged({kind, status}));
      }
    } catch (error) {
      crashReporter.reportError(error, 'requestPermission');
      dispatch(
        showErrorToast(
          'Couldn’t ask for that. Allow it in your phone’s settings.',
        ),
      );
    }
  };
}

/** Opens the system's share sheet, and shows `failureMessage` when it cannot. */
export function shareText(
  text: string,
  failureMessage: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {share, crashReporter}) => {
    try {
      await share.shareText(text);
    } catch (error) {
      crashReporter.reportError(error, 'shareText');
      dispatch(showErrorToast(failureMessage));
    }
  };
}
