import type {PermissionKind} from '../../services/deviceServices';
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

/** Shows the system prompt, or the system settings once it is blocked. Resolves to true when granted. */
export function requestPermission(
  kind: PermissionKind,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {permissions}) => {
    if (selectPermissionStatus(getState(), kind) === 'blocked') {
      await permissions.openSettings();
      return false;
    }
    const status = await permissions.requestPermission(kind);
    dispatch(permissionChanged({kind, status}));
    return status === 'granted';
  };
}
