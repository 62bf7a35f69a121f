import {
  type FirebaseApp,
  type FirebaseOptions,
  initializeApp,
} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import {
  type Firestore as StreamingFirestore,
  getFirestore as getStreamingFirestore,
  setLogLevel as setStreamingLogLevel,
} from 'firebase/firestore';
import {
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import {type Functions, getFunctions} from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** The lite SDK, for writes and one-shot reads: offline, it fails instead of queueing. */
  firestore: Firestore;
  /** The full SDK, for `onSnapshot` only. */
  streamingFirestore: StreamingFirestore;
  /** Belongs to an app without Auth, so that festival reads never wait for sign-in. */
  catalogFirestore: Firestore;
}

interface FirebaseClientsOptions {
  appName: string;
  firebaseOptions: FirebaseOptions;
  catalogOptions: FirebaseOptions;
  createAuth(app: FirebaseApp): Auth;
}

export function createFirebaseClients({
  appName,
  firebaseOptions,
  catalogOptions,
  createAuth,
}: FirebaseClientsOptions): FirebaseClients {
  // Firestore logs the body of a failed write, coordinates included. Failures surface as ServiceError.
  setLogLevel('silent');
  setStreamingLogLevel('silent');
  const app = initializeApp(firebaseOptions, appName);
  const catalogApp = initializeApp(catalogOptions, `${appName}-catalog`);
  return {
    auth: createAuth(app),
    functions: getFunctions(app),
    firestore: getFirestore(app),
    streamingFirestore: getStreamingFirestore(app),
    catalogFirestore: getFirestore(catalogApp),
  };
}
