import {deleteApp, type FirebaseApp} from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {connectFirestoreEmulator as connectStreamingFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';

import type {
  BackendServices,
  CredentialStorage,
} from '../src/services/backendServices';
import {createFirebaseClients} from '../src/services/firebase/firebaseClients';
import {createAdapters} from '../src/services/firebase/firebaseServices';

export const EMULATOR_PROJECT_ID = 'demo-pennant';
/** The ports in firebase.json. */
export const EMULATOR_PORTS = {auth: 9099, firestore: 8080, functions: 5001};

interface EmulatorBackendOptions {
  /** Unique among the backends of one process. It is part of every credential key. */
  appName: string;
  /** Must store its values in `credentialStorage` for the session backup to be restorable. */
  authPersistence: Persistence;
  credentialStorage: CredentialStorage;
  host?: string;
  ports?: typeof EMULATOR_PORTS;
  /** The project that festivals are read from, for a test that publishes its own. */
  festivalProjectId?: string;
}

export interface EmulatorBackend extends BackendServices {
  dispose(): Promise<void>;
}

/** The real Firebase adapters, connected to the local emulators. */
export function createEmulatorBackend({
  appName,
  authPersistence,
  credentialStorage,
  host = '127.0.0.1',
  ports = EMULATOR_PORTS,
  festivalProjectId = EMULATOR_PROJECT_ID,
}: EmulatorBackendOptions): EmulatorBackend {
  const authUrl = `http://${host}:${ports.auth}`;

  function createAuth(app: FirebaseApp): Auth {
    const auth = initializeAuth(app, {persistence: authPersistence});
    connectAuthEmulator(auth, authUrl, {disableWarnings: true});
    return auth;
  }

  const clients = createFirebaseClients({
    appName,
    firebaseOptions: {projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator'},
    catalogOptions: {projectId: festivalProjectId},
    createAuth,
  });
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFirestoreEmulator(clients.catalogFirestore, host, ports.firestore);
  connectStreamingFirestoreEmulator(
    clients.streamingFirestore,
    host,
    ports.firestore,
  );

  return {
    ...createAdapters(clients, {
      credentialStorage,
      createAuth,
      tokenUrl: `${authUrl}/securetoken.googleapis.com/v1/token`,
    }),
    async dispose() {
      await deleteApp(clients.firestore.app);
      await deleteApp(clients.catalogFirestore.app);
    },
  };
}
