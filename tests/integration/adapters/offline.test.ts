import {
  createEmulatorBackend,
  EMULATOR_PORTS,
  type EmulatorBackend,
} from '../../../dev/emulatorBackend';
import {buildPinOf} from '../support/documentBuilders';
import {createFakeKeychain} from '../support/fakeKeychain';
import {startFaultProxy} from '../support/faultProxy';
import {createRecorder} from '../support/recorder';

let proxy: Awaited<ReturnType<typeof startFaultProxy>>;
let backend: EmulatorBackend;
let uid: string;

beforeAll(async () => {
  proxy = await startFaultProxy(EMULATOR_PORTS.firestore);
  proxy.setFault('connectionReset');
  backend = createEmulatorBackend({
    ...createFakeKeychain(),
    appName: 'offline-test',
    ports: {...EMULATOR_PORTS, firestore: proxy.port, functions: proxy.port},
  });
  uid = await backend.auth.signIn();
});
afterAll(async () => {
  await backend.dispose();
  proxy.close();
});

it.each([
  ['a festival read', () => backend.festivalCatalog.listFestivals()],
  ['a query', () => backend.fixes.listFriendFixes(uid)],
  [
    'a write',
    () =>
      backend.pins.uploadPin(
        {uid, friendUids: []},
        buildPinOf(uid, Date.now()),
        1,
      ),
  ],
  ['a function call', () => backend.account.createUser('Alex')],
  ['account deletion', () => backend.account.deleteAccount()],
])('reports %s as unavailable', async (_kind, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({code: 'unavailable'});
});

it('delivers no empty cached result to a listener', async () => {
  const recorder = createRecorder();
  const unsubscribe = backend.friends.watchLinks(uid, recorder);

  // Disabling the network makes the SDK raise a cached snapshot, which it delivers in a later task.
  await backend.connection.restartStreams();
  await new Promise(resolve => setTimeout(resolve));

  unsubscribe();
  expect(recorder.values).toEqual([]);
});
