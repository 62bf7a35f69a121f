import {type Auth, signInAnonymously, signOut, type User} from 'firebase/auth';

import type {AuthService} from '../backendServices';
import {ServiceError} from '../serviceError';
import {runRequest, toServiceError} from './requests';
import {createSessionBackup, type SessionOptions} from './sessionBackup';

export interface Session extends AuthService {
  /** Restores the stored session if necessary, but never creates an account. */
  requireUser(): Promise<User>;
}

export function createSession(auth: Auth, options: SessionOptions): Session {
  const backup = createSessionBackup(auth, options);
  let lastTask: Promise<unknown> = Promise.resolve();

  // A sign-in continues after its timeout; a retry that overlapped it would create a second account.
  function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  // Auth reports no user when the storage is unreadable. Reading the backup then rejects.
  async function restoreUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser ?? backup.restoreUser();
  }

  async function signIn(): Promise<string> {
    const user = (await restoreUser()) ?? (await signInAnonymously(auth)).user;
    await backup.saveUser(user);
    return user.uid;
  }

  // No timeout: this sends no request, and must succeed even if Auth's start-up request hangs first.
  async function clearSession(): Promise<void> {
    try {
      await backup.removeUser();
      await signOut(auth);
    } catch (error) {
      throw toServiceError('clearSession', error);
    }
  }

  return {
    signIn: () => runRequest('signIn', () => runSerially(signIn)),
    clearSession: () => runSerially(clearSession),
    async requireUser() {
      const user = await runSerially(restoreUser);
      if (!user) {
        throw new ServiceError('unauthenticated', 'no session is stored');
      }
      return user;
    },
  };
}
