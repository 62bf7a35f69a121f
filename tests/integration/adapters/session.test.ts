import '../support/emulatorEnvironment';

import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';

import {
  createEmulatorBackend,
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  type EmulatorBackend,
} from '../../../dev/emulatorBackend';
import {createFakeKeychain} from '../support/fakeKeychain';
import {startFaultProxy} from '../support/faultProxy';

const adminAuth = getAuth(initializeApp({projectId: EMULATOR_PROJECT_ID}));

let authProxy: Awaited<ReturnType<typeof startFaultProxy>>;
let keychain: ReturnType<typeof createFakeKeychain>;
let appName: string;
let backend: EmulatorBackend;

function launchApp() {
  backend = createEmulatorBackend({
    appName,
    authPersistence: keychain.authPersistence,
    credentialStorage: keychain.credentialStorage,
    ports: {...EMULATOR_PORTS, auth: authProxy.port},
  });
}

async function relaunchApp() {
  await backend.dispose();
  launchApp();
}

// Auth leaves a 30 s timer after a failed request, which would delay Jest's exit.
jest.useFakeTimers({advanceTimers: true, doNotFake: ['nextTick']});

beforeEach(async () => {
  authProxy = await startFaultProxy(EMULATOR_PORTS.auth);
  keychain = createFakeKeychain();
  appName = randomUUID();
  launchApp();
});
afterEach(async () => {
  await backend.dispose();
  authProxy.close();
});

describe('the first sign-in', () => {
  it('creates an anonymous account', async () => {
    const uid = await backend.auth.signIn();

    expect(await adminAuth.getUser(uid)).toMatchObject({providerData: []});
  });

  it('creates one account for overlapping calls', async () => {
    const [firstUid, secondUid] = await Promise.all([
      backend.auth.signIn(),
      backend.auth.signIn(),
    ]);

    expect(secondUid).toBe(firstUid);
  });

  it.each([
    ['the connection fails', () => authProxy.setFault('connectionReset')],
    ['the server fails', () => authProxy.setFault('serverError')],
    ['the keychain is locked', () => keychain.setLocked(true)],
  ])('is unavailable while %s', async (_fault, applyFault) => {
    applyFault();

    await expect(backend.auth.signIn()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('with a stored account', () => {
  let uid: string;

  beforeEach(async () => {
    uid = await backend.auth.signIn();
  });

  it('signs in to it after a relaunch', async () => {
    await relaunchApp();

    expect(await backend.auth.signIn()).toBe(uid);
  });

  it('signs in to it after a relaunch without a connection', async () => {
    authProxy.setFault('connectionReset');
    await relaunchApp();

    expect(await backend.auth.signIn()).toBe(uid);
  });

  describe.each([
    [
      'a server error',
      (isActive: boolean) =>
        authProxy.setFault(isActive ? 'serverError' : null),
    ],
    ['a locked keychain', (isActive: boolean) => keychain.setLocked(isActive)],
  ])('after %s at launch', (_fault, setFaultActive) => {
    let launchResult: unknown;

    beforeEach(async () => {
      setFaultActive(true);
      await relaunchApp();
      launchResult = await backend.auth.signIn().catch(error => error);
      setFaultActive(false);
    });

    it('reports unavailable instead of creating a second account', () => {
      expect(launchResult).toMatchObject({code: 'unavailable'});
    });

    it('signs in to it on a retry', async () => {
      expect(await backend.auth.signIn()).toBe(uid);
    });

    it('signs in to it at the next launch', async () => {
      await relaunchApp();

      expect(await backend.auth.signIn()).toBe(uid);
    });

    it('authorises Firestore requests with the restored session', async () => {
      await backend.auth.signIn();

      expect(await backend.favourites.listOwnFavourites(uid)).toEqual([]);
    });
  });

  it('reports unauthenticated when the account no longer exists', async () => {
    await adminAuth.deleteUser(uid);
    await relaunchApp();

    await expect(backend.auth.signIn()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('reports unauthenticated when every stored credential is corrupt', async () => {
    keychain.items.forEach((_value, key) => keychain.items.set(key, '{'));
    await relaunchApp();

    await expect(backend.auth.signIn()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('treats a deletion whose response was lost as complete at the next launch', async () => {
    await adminAuth.deleteUser(uid);
    await relaunchApp();

    await expect(backend.account.deleteAccount()).resolves.toBeUndefined();
  });

  it('does not treat a deletion as complete while Auth fails', async () => {
    authProxy.setFault('serverError');
    await relaunchApp();

    await expect(backend.account.deleteAccount()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('erases every credential without a connection', async () => {
    authProxy.setFault('connectionReset');

    await backend.auth.clearSession();

    expect([...keychain.items.keys()]).toEqual([]);
  });

  it('creates a new account after the session is cleared', async () => {
    await backend.auth.clearSession();

    expect(await backend.auth.signIn()).not.toBe(uid);
  });
});
