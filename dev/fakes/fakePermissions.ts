import type {
  PermissionKind,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/deviceServices';
import {createObservableValue, type ObservableValue} from './observable';

export interface FakePermissions extends PermissionsService {
  statuses: Record<PermissionKind, ObservableValue<PermissionStatus>>;
  settingsOpenCount: ObservableValue<number>;
}

/** Grants an undetermined permission when the app requests it. */
export function createFakePermissions(
  initialStatus: PermissionStatus = 'granted',
): FakePermissions {
  const statuses = {
    location: createObservableValue(initialStatus),
    bluetooth: createObservableValue(initialStatus),
    notifications: createObservableValue(initialStatus),
  };
  const settingsOpenCount = createObservableValue(0);
  return {
    statuses,
    settingsOpenCount,
    checkPermission: async kind => statuses[kind].getValue(),
    requestPermission: async kind => {
      if (statuses[kind].getValue() === 'undetermined') {
        statuses[kind].setValue('granted');
      }
      return statuses[kind].getValue();
    },
    openSettings: async () =>
      settingsOpenCount.setValue(settingsOpenCount.getValue() + 1),
  };
}
