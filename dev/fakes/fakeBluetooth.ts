import type {
  Advertisement,
  BluetoothService,
  BluetoothState,
} from '../../src/services/deviceServices';
import {
  createEmitter,
  createObservableValue,
  type ObservableValue,
} from './observable';

export interface FakeBluetooth extends BluetoothService {
  state: ObservableValue<BluetoothState>;
  advertisedUuid: ObservableValue<string | null>;
  activeScan: ObservableValue<{serviceUuids: string[] | null} | null>;
  receiveAdvertisement(advertisement: Advertisement): void;
}

export function createFakeBluetooth(): FakeBluetooth {
  const state = createObservableValue<BluetoothState>('on');
  const advertisedUuid = createObservableValue<string | null>(null);
  const activeScan = createObservableValue<{
    serviceUuids: string[] | null;
  } | null>(null);
  const advertisements = createEmitter<Advertisement>();
  return {
    state,
    advertisedUuid,
    activeScan,
    receiveAdvertisement: advertisements.emitValue,
    watchState: state.subscribe,
    scanAdvertisements: (serviceUuids, listener) => {
      const unsubscribe = advertisements.subscribe(advertisement => {
        if (!serviceUuids || serviceUuids.includes(advertisement.serviceUuid)) {
          listener(advertisement);
        }
      });
      activeScan.setValue({serviceUuids});
      return () => {
        unsubscribe();
        activeScan.setValue(null);
      };
    },
    startAdvertising: async serviceUuid => advertisedUuid.setValue(serviceUuid),
    stopAdvertising: async () => advertisedUuid.setValue(null),
  };
}
