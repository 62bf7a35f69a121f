import type {Persistence} from 'firebase/auth';

/** Credential storage with an Auth persistence on top, since Node lacks `getReactNativePersistence`. */
export function createFakeKeychain() {
  const items = new Map<string, string>();
  let isLocked = false;

  function getUnlockedItems() {
    if (isLocked) {
      throw new Error('the keychain is locked');
    }
    return items;
  }

  const credentialStorage = {
    getItem: async (key: string) => getUnlockedItems().get(key) ?? null,
    async setItem(key: string, value: string) {
      getUnlockedItems().set(key, value);
    },
    async removeItem(key: string) {
      getUnlockedItems().delete(key);
    },
  };

  const authPersistence: Persistence = class {
    static type = 'LOCAL' as const;
    _isAvailable = async () => !isLocked;
    _get = async (key: string) =>
      JSON.parse((await credentialStorage.getItem(key)) ?? 'null');
    _set = (key: string, value: unknown) =>
      credentialStorage.setItem(key, JSON.stringify(value));
    _remove = credentialStorage.removeItem;
    _addListener() {}
    _removeListener() {}
  };

  return {
    items,
    credentialStorage,
    authPersistence,
    setLocked(nextIsLocked: boolean) {
      isLocked = nextIsLocked;
    },
  };
}
