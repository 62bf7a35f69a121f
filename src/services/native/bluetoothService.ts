import {BleManager, type Device, ScanMode, State} from 'react-native-ble-plx';

import {SECOND_MS} from '../../../domain/time/units';
import type {
  Advertisement,
  BluetoothService,
  BluetoothState,
} from '../deviceServices';
import type {Listener, Unsubscribe} from '../subscription';
import NativeBleAdvertiser from './specs/NativeBleAdvertiser';

const OVERFLOW_SUPPRESSION_MS = 5 * SECOND_MS;

/** Null marks a transient state, which another state follows. */
const BLUETOOTH_STATES: Record<State, BluetoothState | null> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'off',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: null,
  [State.Unknown]: null,
};

/**
 * An iPhone in the background advertises only a hash of its UUID, which iOS reports in
 * `overflowServiceUUIDs`. Another phone's hash can collide, so an exact match takes precedence.
 */
function createUuidMatcher(
  serviceUuids: string[] | null,
): (device: Device) => string[] {
  let lastExactMatchMs = -Infinity;

  function filterUuids(uuids: string[] | null): string[] {
    return (uuids ?? [])
      .map(uuid => uuid.toLowerCase())
      .filter(uuid => serviceUuids === null || serviceUuids.includes(uuid));
  }

  return device => {
    const exactMatches = filterUuids(device.serviceUUIDs);
    if (exactMatches.length > 0) {
      lastExactMatchMs = Date.now();
      return exactMatches;
    }
    const acceptsOverflow =
      serviceUuids !== null &&
      Date.now() - lastExactMatchMs >= OVERFLOW_SUPPRESSION_MS;
    return acceptsOverflow ? filterUuids(device.overflowServiceUUIDs) : [];
  };
}

function startScan(
  manager: BleManager,
  serviceUuids: string[] | null,
  listener: Listener<Advertisement>,
  onError: Listener<Error>,
): Unsubscribe {
  const matchUuids = createUuidMatcher(serviceUuids);

  function handleScanResult(error: Error | null, device: Device | null): void {
    if (error) {
      onError(error);
      return;
    }
    // Both platforms report an unavailable RSSI as 127.
    if (!device || device.rssi === null || device.rssi >= 0) {
      return;
    }
    for (const serviceUuid of matchUuids(device)) {
      listener({serviceUuid, rssiDbm: device.rssi});
    }
  }

  // A scan fails while the state is `Unknown`, as it is just after iOS creates the manager.
  const stateSubscription = manager.onStateChange(state => {
    if (state === State.PoweredOn) {
      stateSubscription.remove();
      const options = {allowDuplicates: true, scanMode: ScanMode.LowLatency};
      manager
        .startDeviceScan(serviceUuids, options, handleScanResult)
        .catch(onError);
    }
  }, true);

  return () => {
    stateSubscription.remove();
    manager.stopDeviceScan();
  };
}

export function createBluetoothService(): BluetoothService {
  let manager: BleManager | null = null;

  // Created on first use, because creating the manager shows the iOS permission prompt.
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    watchState: listener => {
      const subscription = getManager().onStateChange(nativeState => {
        const state = BLUETOOTH_STATES[nativeState];
        if (state) {
          listener(state);
        }
      }, true);
      return () => subscription.remove();
    },
    scanAdvertisements: (serviceUuids, listener, onError) =>
      startScan(getManager(), serviceUuids, listener, onError),
    startAdvertising: serviceUuid =>
      NativeBleAdvertiser.startAdvertising(serviceUuid),
    stopAdvertising: () => NativeBleAdvertiser.stopAdvertising(),
  };
}
