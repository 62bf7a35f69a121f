import {clear, createStore, delMany, get, keys, set} from 'idb-keyval';

import type {CredentialStorage} from '../../../src/services/backendServices';
import type {KeyValueStorage} from '../../../src/services/deviceServices';
import type {ObservableValue} from '../../fakes/observable';

export interface DeviceStorage {
  /** Part of every storage key of the device, and the name of its Firebase app. */
  namespace: string;
  /** Uses IndexedDB, because one large festival exceeds the quota of `localStorage`. */
  appStorage: KeyValueStorage;
  /** The storage of Firebase Auth, whose keys already contain the app name. */
  credentialStorage: CredentialStorage;
  /** Restores `value` and stores its changes, so that it survives a relaunch. */
  persistValue<Value>(key: string, value: ObservableValue<Value>): void;
  /** Erases the app's data, the account's credentials and the panel's settings. */
  eraseAll(): Promise<void>;
}

export function createDeviceStorage(deviceName: string): DeviceStorage {
  const namespace = `pennant[${deviceName}]`;
  const store = createStore(namespace, 'items');
  return {
    namespace,
    appStorage: {
      getItem: async key => (await get<string>(key, store)) ?? null,
      setItem: (key, value) => set(key, value, store),
      removeItems: itemKeys => delMany(itemKeys, store),
      listKeys: () => keys<string>(store),
    },
    credentialStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    persistValue: (key, value) => {
      const storageKey = `${namespace}:${key}`;
      const storedText = localStorage.getItem(storageKey);
      if (storedText !== null) {
        value.setValue(JSON.parse(storedText));
      }
      value.subscribe(currentValue =>
        localStorage.setItem(storageKey, JSON.stringify(currentValue)),
      );
    },
    eraseAll: async () => {
      await clear(store);
      Object.keys(localStorage)
        .filter(key => key.includes(namespace))
        .forEach(key => localStorage.removeItem(key));
    },
  };
}
