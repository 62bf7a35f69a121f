import type {UserRecord} from 'firebase-admin/auth';

import type {CallContext} from '../context';

/** An ID token stays valid for an hour after its account is deleted, so a caller can have no record. */
export async function findAuthRecord({
  auth,
  uid,
}: CallContext): Promise<UserRecord | undefined> {
  const {users} = await auth.getUsers([{uid}]);
  return users[0];
}
