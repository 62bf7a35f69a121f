import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
  requestLocationAccuracy,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionKind,
  PermissionsService,
  PermissionStatus,
} from '../../deviceServices';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'GroundsNavigation';

const NATIVE_PERMISSIONS = {
  location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  bluetooth: PERMISSIONS.IOS.BLUETOOTH,
};

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  denied: 'undetermined',
  blocked: 'blocked',
  granted: 'granted',
  limited: 'granted',
  // Restricted by Screen Time or device management.
  unavailable: 'blocked',
};

async function checkPermission(
  kind: PermissionKind,
): Promise<PermissionStatus> {
  if (kind === 'notifications') {
    return STATUSES[(await checkNotifications()).status];
  }
  const status = await check(NATIVE_PERMISSIONS[kind]);
  if (kind === 'bluetooth' && status === 'unavailable') {
    // The settings cannot change this. `BluetoothService.watchState` reports the cause.
    return 'granted';
  }
  const isApproximate =
    kind === 'location' &&
    status === 'granted' &&
    (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : STATUSES[status];
}

async function requestPermission(
  kind: PermissionKind,
): Promise<PermissionStatus> {
  if (kind === 'notifications') {
    await requestNotifications(['alert', 'sound']);
  } else if ((await checkPermission(kind)) === 'approximate') {
    await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
  } else {
    await request(NATIVE_PERMISSIONS[kind]);
  }
  // A request's own result omits the location accuracy, and is `unavailable` while Bluetooth is off.
  return checkPermission(kind);
}

export function createIosPermissions(): PermissionsService {
  return {
    checkPermission,
    requestPermission,
    openSettings: () => openSettings(),
  };
}
