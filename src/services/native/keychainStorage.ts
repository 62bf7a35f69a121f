import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {CredentialStorage} from '../backendServices';

/** Separates these items from those that native SDKs keep in the same keychain. */
const SERVICE_PREFIX = 'pennant:';
const ACCOUNT_NAME = 'pennant';
const INSTALL_MARKER_KEY = 'isInstalled';

/** iOS keeps keychain items when the app is uninstalled. */
async function clearItemsOfPreviousInstall(): Promise<void> {
  // Account deletion empties the main database, which must not count as a reinstall.
  const markerDatabase = createAsyncStorage('pennant-install');
  if ((await markerDatabase.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    if (service.startsWith(SERVICE_PREFIX)) {
      await resetGenericPassword({service});
    }
  }
  await markerDatabase.setItem(INSTALL_MARKER_KEY, 'true');
}

/** Rejects when the keychain is unreadable, so that a caller never mistakes that for no account. */
export function createKeychainStorage(): CredentialStorage {
  let initialization: Promise<void> | null = null;

  function initializeOnce(): Promise<void> {
    initialization ??= clearItemsOfPreviousInstall().catch(error => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    getItem: async key => {
      await initializeOnce();
      const item = await getGenericPassword({service: SERVICE_PREFIX + key});
      return item ? item.password : null;
    },
    setItem: async (key, value) => {
      await initializeOnce();
      await setGenericPassword(ACCOUNT_NAME, value, {
        service: SERVICE_PREFIX + key,
        // Background sharing refreshes the session while the screen is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    removeItem: async key => {
      await initializeOnce();
      await resetGenericPassword({service: SERVICE_PREFIX + key});
    },
  };
}
