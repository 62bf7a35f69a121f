import {HttpsError} from 'firebase-functions/v2/https';

import type {User} from '../../../domain/account/schemas';
import {ACCOUNT_DELETED_DETAILS} from '../../../domain/backend/callables';
import {type CallContext, runTransaction} from '../context';
import {reserveFriendCode} from '../friends/friendCodes';
import {generateProximityKeyHex} from '../friends/sharedDocuments';
import {findAuthRecord} from './authRecords';
import {getDeletionMarkers} from './deletionMarkers';
import {getUserRef, readUser} from './users';

function findOrCreateUser(
  call: CallContext,
  displayName: string,
): Promise<User> {
  const {firestore, uid, nowMs} = call;
  return runTransaction(call, async context => {
    const existingUser = await readUser(context, uid);
    if (existingUser && !existingUser.isDeleting) {
      return existingUser;
    }
    // The read locks the marker, so a deletion that starts now waits for this commit and sees it.
    const marker = await context.transaction.get(
      getDeletionMarkers(context).doc(uid),
    );
    const isDeleting = marker.exists || existingUser?.isDeleting;
    const authRecord = await findAuthRecord(call);
    if (isDeleting || !authRecord || authRecord.disabled) {
      throw new HttpsError(
        'unauthenticated',
        'the account of the caller has been deleted',
        ACCOUNT_DELETED_DETAILS,
      );
    }

    const user: User = {
      uid,
      displayName,
      friendCode: await reserveFriendCode(context, uid),
      friendUids: [],
      sharing: false,
      festivalId: null,
      pushEndpoint: null,
      createdAt: nowMs,
      revision: 0,
    };
    context.transaction.create(getUserRef(context, uid), user);
    context.transaction.set(firestore.collection('proximityKeys').doc(uid), {
      uid,
      keyHex: generateProximityKeyHex(),
      readerUids: [],
    });
    return user;
  });
}

export async function createUser(
  call: CallContext,
  {displayName}: Pick<User, 'displayName'>,
): Promise<{user: User; serverTimeMs: number}> {
  const user = await findOrCreateUser(call, displayName);
  return {user, serverTimeMs: call.nowMs};
}
