import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getGenericPassword} from 'react-native-keychain';

import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createKeychainStorage} from './keychainStorage';
import {createKeyValueStorage} from './keyValueStorage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
  getGenericPassword: jest.fn(
    async ({service}) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: async (_username, password, {service}) =>
    mockKeychain.set(service, {password}),
  resetGenericPassword: async ({service}) => mockKeychain.delete(service),
}));

let markerDatabase;

function installApp() {
  markerDatabase = createFakeStorage();
  createAsyncStorage.mockReset().mockReturnValue(markerDatabase);
}

beforeEach(async () => {
  mockKeychain.clear();
  installApp();
  await createKeychainStorage().setItem('session', 'token');
});

it('keeps an item across a relaunch', async () => {
  expect(await createKeychainStorage().getItem('session')).toBe('token');
});

it('removes an item', async () => {
  const storage = createKeychainStorage();

  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

it('clears the items of a previous install', async () => {
  installApp();

  expect(await createKeychainStorage().getItem('session')).toBeNull();
});

it('keeps the items of other SDKs after a reinstall', async () => {
  mockKeychain.set('com.firebase.installations', {password: 'id'});
  installApp();

  await createKeychainStorage().getItem('session');

  expect([...mockKeychain.keys()]).toEqual(['com.firebase.installations']);
});

it('keeps the item for a retry when the install marker is unreadable', async () => {
  jest
    .spyOn(markerDatabase, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));
  const storage = createKeychainStorage();

  await expect(storage.getItem('session')).rejects.toThrow(
    'database is locked',
  );

  expect(await storage.getItem('session')).toBe('token');
});

it('rejects when the keychain is unreadable', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(createKeychainStorage().getItem('session')).rejects.toThrow(
    'keychain is locked',
  );
});

it('keeps the install marker out of the database that account deletion empties', () => {
  createKeyValueStorage();

  expect(createAsyncStorage.mock.calls).toEqual([
    ['pennant-install'],
    ['pennant'],
  ]);
});
