import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionKind,
  PermissionsService,
  PermissionStatus,
} from '../../deviceServices';

const ANDROID_12_API_LEVEL = 31;
const {ANDROID} = PERMISSIONS;

function listPermissions(
  kind: 'location' | 'bluetooth',
  apiLevel: number,
): Permission[] {
  if (kind === 'location') {
    return [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
  // Before Android 12, a Bluetooth scan requires the location permission.
  return apiLevel < ANDROID_12_API_LEVEL
    ? [ANDROID.ACCESS_FINE_LOCATION]
    : [
        ANDROID.BLUETOOTH_SCAN,
        ANDROID.BLUETOOTH_ADVERTISE,
        ANDROID.BLUETOOTH_CONNECT,
      ];
}

function combineStatuses(
  statusByPermission: Record<string, NativeStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.every(status => status === 'granted')) {
    return 'granted';
  }
  if (statusByPermission[ANDROID.ACCESS_COARSE_LOCATION] === 'granted') {
    return 'approximate';
  }
  return statuses.includes('blocked') ? 'blocked' : 'undetermined';
}

export function createAndroidPermissions(apiLevel: number): PermissionsService {
  // Android reports `blocked` only in reply to a request, so checks rely on the last reply.
  const lastRequestStatuses = new Map<PermissionKind, PermissionStatus>();
  return {
    checkPermission: async kind => {
      const status = combineStatuses(
        kind === 'notifications'
          ? {notifications: (await checkNotifications()).status}
          : await checkMultiple(listPermissions(kind, apiLevel)),
      );
      const isBlocked =
        status === 'undetermined' &&
        lastRequestStatuses.get(kind) === 'blocked';
      return isBlocked ? 'blocked' : status;
    },
    requestPermission: async kind => {
      const status = combineStatuses(
        kind === 'notifications'
          ? {notifications: (await requestNotifications()).status}
          : await requestMultiple(listPermissions(kind, apiLevel)),
      );
      lastRequestStatuses.set(kind, status);
      return status;
    },
    openSettings: () => openSettings(),
  };
}
