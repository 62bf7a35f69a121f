import type {FirebaseApp, FirebaseOptions} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';

import type {BackendServices, CredentialStorage} from '../backendServices';
import {createAccountService} from './accountService';
import type {AdapterContext} from './adapterContext';
import {
  createPairingService,
  createProximityService,
} from './bluetoothServices';
import {createFunctionCaller} from './callFunction';
import {createFavouritesService} from './favouritesService';
import {createFirebaseClients, type FirebaseClients} from './firebaseClients';
import {createFestivalCatalog} from './firestoreFestivalCatalog';
import {createFixesService} from './fixesService';
import {createFriendsService} from './friendsService';
import {createPinsService} from './pinsService';
import {createPushGateway} from './pushGateway';
import {createSession} from './session';
import type {SessionOptions} from './sessionBackup';
import {createStatsService} from './statsService';
import {createStreams} from './streams';

const APP_NAME = 'pennant';
const TOKEN_URL = 'https://securetoken.googleapis.com/v1/token';

interface FirebaseServicesOptions {
  firebaseOptions: FirebaseOptions;
  /** Must store its values in `credentialStorage`, under unchanged keys. */
  authPersistence: Persistence;
  credentialStorage: CredentialStorage;
}

export function createAdapters(
  clients: FirebaseClients,
  sessionOptions: SessionOptions,
): BackendServices {
  const session = createSession(clients.auth, sessionOptions);
  const context: AdapterContext = {
    firestore: clients.firestore,
    streams: createStreams(clients.streamingFirestore),
    callFunction: createFunctionCaller(clients.functions, session),
  };
  return {
    account: createAccountService(context),
    auth: session,
    connection: {restartStreams: context.streams.restartStreams},
    favourites: createFavouritesService(context),
    festivalCatalog: createFestivalCatalog(clients.catalogFirestore),
    fixes: createFixesService(context),
    friends: createFriendsService(context),
    pairing: createPairingService(context),
    pins: createPinsService(context),
    proximity: createProximityService(context),
    push: createPushGateway(context, clients.auth, session),
    stats: createStatsService(context),
  };
}

export function createFirebaseServices({
  firebaseOptions,
  authPersistence,
  credentialStorage,
}: FirebaseServicesOptions): BackendServices {
  function createAuth(app: FirebaseApp): Auth {
    return initializeAuth(app, {persistence: authPersistence});
  }

  const clients = createFirebaseClients({
    appName: APP_NAME,
    firebaseOptions,
    catalogOptions: firebaseOptions,
    createAuth,
  });
  return createAdapters(clients, {
    credentialStorage,
    createAuth,
    tokenUrl: TOKEN_URL,
  });
}
