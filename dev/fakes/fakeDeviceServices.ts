import {version} from '../../package.json';
import type {DeviceServices} from '../../src/services/deviceServices';
import {createFakeBluetooth, type FakeBluetooth} from './fakeBluetooth';
import {createFakeLocation, type FakeLocation} from './fakeLocation';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import {createFakePermissions, type FakePermissions} from './fakePermissions';
import {createFakeStorage} from './fakeStorage';
import {
  createFakeBackgroundSharing,
  createFakeDisplay,
  createFakeHaptics,
  createFakeLinks,
  createFakeShare,
  type FakeBackgroundSharing,
  type FakeDisplay,
  type FakeHaptics,
  type FakeLinks,
  type FakeShare,
} from './fakeSystemServices';
import {createObservableValue, type ObservableValue} from './observable';

export interface FakeDeviceServices extends DeviceServices {
  backgroundSharing: FakeBackgroundSharing;
  battery: ObservableValue<number | null>;
  bluetooth: FakeBluetooth;
  display: FakeDisplay;
  foreground: ObservableValue<boolean>;
  haptics: FakeHaptics;
  links: FakeLinks;
  location: FakeLocation;
  network: ObservableValue<boolean>;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  share: FakeShare;
}

/** A phone that is online, in the foreground and 80% charged, with every permission granted. */
export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    appVersion: version,
    backgroundSharing: createFakeBackgroundSharing(),
    battery: createObservableValue<number | null>(80),
    bluetooth: createFakeBluetooth(),
    display: createFakeDisplay(),
    foreground: createObservableValue(true),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createObservableValue(true),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    share: createFakeShare(),
    storage: createFakeStorage(),
  };
}
