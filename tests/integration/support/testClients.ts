import './emulatorEnvironment';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {
  EMULATOR_PROJECT_ID,
  type EmulatorBackend,
} from '../../../dev/emulatorBackend';
import {createNodeBackend} from '../../../dev/simulatedUsers/nodeBackend';
import type {Observer, Unsubscribe} from '../../../src/services/subscription';
import {createRecorder} from './recorder';

const adminApp = initializeApp(
  {projectId: EMULATOR_PROJECT_ID},
  EMULATOR_PROJECT_ID,
);
const backends: EmulatorBackend[] = [];
const subscriptions: Unsubscribe[] = [];

/** The project in which the emulators run the functions. Other clients use it too, so never clear it. */
export const adminFirestore = getFirestore(adminApp);

export type TestClient = Awaited<ReturnType<typeof createClient>>;

/** The real adapters, signed in as a new user. */
export async function createClient(displayName: string) {
  const backend = createNodeBackend();
  backends.push(backend);
  const uid = await backend.auth.signIn();
  const {user} = await backend.account.createUser(displayName);
  return {
    ...backend,
    uid,
    friendCode: user.friendCode,
    friendUids: user.friendUids,
  };
}

export async function createFriendClients() {
  const alex = await createClient('Alex');
  const mina = await createClient('Mina');
  await alex.friends.sendRequest(mina.friendCode);
  await mina.friends.acceptRequest(alex.uid);
  return [
    {...alex, friendUids: [mina.uid]},
    {...mina, friendUids: [alex.uid]},
  ];
}

/** Records until `closeClients`. It waits for the first event, because the emulator can miss a write while it adds a listener. */
export async function recordSubscription<Value>(
  subscribe: (uid: string, observer: Observer<Value>) => Unsubscribe,
  uid: string,
) {
  const recorder = createRecorder<Value>();
  subscriptions.push(subscribe(uid, recorder));
  await recorder.waitForFirstEvent();
  return recorder;
}

/** The client must have an undelivered message, which is the first event. */
export function recordMessages({push, uid}: TestClient) {
  return recordSubscription<{kind: string}>(
    (_uid, {onData, onError}) => push.onMessage(onData, onError),
    uid,
  );
}

export function uploadProfile({account, uid}: TestClient, fields: object) {
  const profile = {
    displayName: 'Alex',
    sharing: false,
    festivalId: 'harrowfield',
    pushEndpoint: null,
  };
  return account.uploadProfile(uid, {...profile, ...fields}, Date.now());
}

export async function closeClients() {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  await Promise.all(backends.splice(0).map(backend => backend.dispose()));
}

export function closeAdminApp() {
  return deleteApp(adminApp);
}
