import {doc, getDoc, writeBatch} from 'firebase/firestore/lite';

import {userSchema} from '../../../domain/account/schemas';
import {CALLABLES} from '../../../domain/backend/callables';
import type {AccountService} from '../backendServices';
import {hasErrorCode} from '../serviceError';
import type {AdapterContext} from './adapterContext';
import {LONG_REQUEST_TIMEOUT_MS, runRequest} from './requests';

export function createAccountService({
  firestore,
  streams,
  callFunction,
}: AdapterContext): AccountService {
  return {
    createUser: displayName =>
      callFunction(CALLABLES.createUser, {displayName}),
    getUser: uid =>
      runRequest('getUser', async () => {
        const snapshot = await getDoc(doc(firestore, 'users', uid));
        return snapshot.exists() ? userSchema.parse(snapshot.data()) : null;
      }),
    watchUser: streams.watchUser,
    uploadProfile: (uid, profile, revision) =>
      runRequest('uploadProfile', () => {
        const batch = writeBatch(firestore);
        batch.update(doc(firestore, 'users', uid), {...profile, revision});
        if (!profile.sharing) {
          batch.delete(doc(firestore, 'fixes', uid));
        }
        return batch.commit();
      }),
    async deleteAccount() {
      try {
        await callFunction(
          CALLABLES.deleteAccount,
          null,
          LONG_REQUEST_TIMEOUT_MS,
        );
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) {
          throw error;
        }
      }
    },
  };
}
