import {deleteApp, type FirebaseApp, initializeApp} from 'firebase/app';
import {type Auth, updateCurrentUser, type User} from 'firebase/auth';
import {z} from 'zod';

import type {CredentialStorage} from '../backendServices';
import {ServiceError} from '../serviceError';
import {runRequest} from './requests';

export interface SessionOptions {
  /** The storage behind the persistence that `createAuth` uses. */
  credentialStorage: CredentialStorage;
  createAuth(app: FirebaseApp): Auth;
  /** The Auth REST endpoint that exchanges a refresh token for an ID token. */
  tokenUrl: string;
}

/**
 * Auth erases its stored session at launch on any error but a network error, and an anonymous
 * account has no other credential. The backup is a copy of that session under a second key.
 */
interface SessionBackup {
  saveUser(user: User): Promise<void>;
  /** Signs `auth` in from the backup. Resolves to null only when no backup is stored. */
  restoreUser(): Promise<User | null>;
  removeUser(): Promise<void>;
}

const backupSchema = z.object({
  stsTokenManager: z.object({refreshToken: z.string()}),
});

const revokedTokenResponseSchema = z.object({
  error: z.object({
    message: z.enum([
      'INVALID_REFRESH_TOKEN',
      'TOKEN_EXPIRED',
      'USER_DISABLED',
      'USER_NOT_FOUND',
    ]),
  }),
});

function parseRefreshToken(backupText: string): string {
  try {
    return backupSchema.parse(JSON.parse(backupText)).stsTokenManager
      .refreshToken;
  } catch {
    throw new ServiceError('unauthenticated', 'the session backup is corrupt');
  }
}

export function createSessionBackup(
  auth: Auth,
  {credentialStorage, createAuth, tokenUrl}: SessionOptions,
): SessionBackup {
  const {apiKey} = auth.config;
  const backupKey = `sessionBackup:${auth.name}`;

  // Auth reads its persistence only when it starts, so a temporary app loads the backup.
  async function loadBackup(backupText: string): Promise<void> {
    const appName = `${auth.name}-recovery`;
    const persistenceKey = `firebase:authUser:${apiKey}:${appName}`;
    await credentialStorage.setItem(persistenceKey, backupText);
    const recoveryAuth = createAuth(initializeApp(auth.app.options, appName));
    try {
      await recoveryAuth.authStateReady();
      await updateCurrentUser(auth, recoveryAuth.currentUser);
    } finally {
      await deleteApp(recoveryAuth.app);
      await credentialStorage.removeItem(persistenceKey);
    }
  }

  // Auth does not expose why it rejected a stored session; the REST API does.
  async function isTokenRevoked(refreshToken: string): Promise<boolean> {
    const response = await fetch(`${tokenUrl}?key=${apiKey}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
    });
    return revokedTokenResponseSchema.safeParse(await response.json()).success;
  }

  return {
    saveUser: user =>
      credentialStorage.setItem(backupKey, JSON.stringify(user)),
    removeUser: () => credentialStorage.removeItem(backupKey),
    async restoreUser() {
      const backupText = await credentialStorage.getItem(backupKey);
      if (backupText === null) {
        return null;
      }
      const refreshToken = parseRefreshToken(backupText);
      if (await runRequest('checkToken', () => isTokenRevoked(refreshToken))) {
        throw new ServiceError(
          'unauthenticated',
          'the stored account no longer exists',
        );
      }
      await loadBackup(backupText);
      if (!auth.currentUser) {
        throw new ServiceError(
          'unavailable',
          'Auth rejected the session backup',
        );
      }
      return auth.currentUser;
    },
  };
}
