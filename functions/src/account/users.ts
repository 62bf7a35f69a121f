import type {DocumentReference} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/v2/https';
import {z} from 'zod';

import {type User, userSchema} from '../../../domain/account/schemas';
import type {ServerContext, TransactionContext} from '../context';
import {readDocument} from '../documents';

const storedUserSchema = userSchema.extend({
  isDeleting: z.boolean().optional(),
});
type StoredUser = z.infer<typeof storedUserSchema>;

export function getUserRef(
  {firestore}: ServerContext,
  uid: string,
): DocumentReference {
  return firestore.collection('users').doc(uid);
}

export function readUser(
  context: TransactionContext,
  uid: string,
): Promise<StoredUser | null> {
  return readDocument(context, getUserRef(context, uid), storedUserSchema);
}

/** Resolves to null for a user whose deletion has started, so that no new document names them. */
export async function readActiveUser(
  context: TransactionContext,
  uid: string,
): Promise<User | null> {
  const user = await readUser(context, uid);
  return user?.isDeleting ? null : user;
}

export async function requireCaller(
  context: TransactionContext,
  uid: string,
): Promise<User> {
  const user = await readActiveUser(context, uid);
  if (!user) {
    throw new HttpsError(
      'failed-precondition',
      'the caller has no active user document',
    );
  }
  return user;
}
