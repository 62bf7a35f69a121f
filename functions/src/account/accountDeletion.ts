import type {Query} from 'firebase-admin/firestore';

import {type CallContext, runTransaction, type ServerContext} from '../context';
import {
  readSharedDocuments,
  revokeFriendAccess,
} from '../friends/sharedDocuments';
import {findAuthRecord} from './authRecords';
import {getDeletionMarkers} from './deletionMarkers';
import {getUserRef, readUser} from './users';

/** Sets `isDeleting`, deletes what friends can read, and resolves to the uids of those friends. */
function startDeletion(call: CallContext): Promise<string[]> {
  return runTransaction(call, async context => {
    const user = await readUser(context, call.uid);
    if (!user) {
      return [];
    }
    const {refs} = await readSharedDocuments(context, user);
    refs.forEach(ref => context.transaction.delete(ref));
    context.transaction.update(getUserRef(context, user.uid), {
      isDeleting: true,
    });
    return user.friendUids;
  });
}

function removeFromFriend(call: CallContext, friendUid: string): Promise<void> {
  return runTransaction(call, async context => {
    const friend = await readUser(context, friendUid);
    if (friend?.friendUids.includes(call.uid)) {
      revokeFriendAccess(
        context,
        await readSharedDocuments(context, friend),
        call.uid,
      );
    }
  });
}

function listQueriesNamingUser(call: CallContext): Query[] {
  const {firestore, uid} = call;
  return [
    firestore.collection('friendLinks').where('users', 'array-contains', uid),
    firestore.collection('friendCodes').where('uid', '==', uid),
    firestore.collection('pairingTokens').where('uid', '==', uid),
    firestore.collection('pinAlerts').where('uid', '==', uid),
    firestore
      .collection('arrivalCooldowns')
      .where('uids', 'array-contains', uid),
    firestore.collection('rateLimits').where('uids', 'array-contains', uid),
    firestore.collectionGroup('pushMessages').where('senderUid', '==', uid),
    getUserRef(call, uid).collection('pushMessages'),
  ];
}

async function deleteQueryResults(query: Query): Promise<void> {
  const {docs} = await query.select().get();
  await Promise.all(docs.map(document => document.ref.delete()));
}

/** Every step is idempotent, so a second call completes a deletion that failed halfway. */
export async function deleteAccount(call: CallContext): Promise<void> {
  const {auth, uid, nowMs} = call;
  const markerRef = getDeletionMarkers(call).doc(uid);
  await markerRef.set({attemptedAt: nowMs});

  for (const friendUid of await startDeletion(call)) {
    await removeFromFriend(call, friendUid);
  }
  await Promise.all(listQueriesNamingUser(call).map(deleteQueryResults));
  await getUserRef(call, uid).delete();
  if (await findAuthRecord(call)) {
    await auth.deleteUser(uid);
  }

  await markerRef.delete();
}

async function listUidsBeingDeleted(context: ServerContext): Promise<string[]> {
  const results = await Promise.all([
    getDeletionMarkers(context).get(),
    // A stored user can have `isDeleting` and no marker.
    context.firestore.collection('users').where('isDeleting', '==', true).get(),
  ]);
  const documents = results.flatMap(result => result.docs);
  return [...new Set(documents.map(document => document.id))];
}

/** Completes the deletions that failed halfway and that no phone has retried. */
export async function resumeAccountDeletions(
  context: ServerContext,
): Promise<void> {
  const uids = await listUidsBeingDeleted(context);
  const errors: unknown[] = [];
  for (const uid of uids) {
    await deleteAccount({...context, uid}).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${uids.length} account deletions failed`,
    );
  }
}
