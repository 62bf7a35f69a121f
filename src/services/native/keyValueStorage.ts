import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../deviceServices';

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('pennant');
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItems: keys => database.removeMany(keys),
    listKeys: () => database.getAllKeys(),
  };
}
