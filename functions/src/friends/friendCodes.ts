import {randomInt} from 'node:crypto';

import type {DocumentReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {User} from '../../../domain/account/schemas';
import {
  FRIEND_CODE_ALPHABET,
  FRIEND_CODE_LENGTH,
} from '../../../domain/friends/friendCode';
import {getUserRef, readActiveUser, requireCaller} from '../account/users';
import {
  type CallContext,
  runTransaction,
  type ServerContext,
  type TransactionContext,
} from '../context';
import {readDocument} from '../documents';

const codeOwnerSchema = z.object({uid: z.string()});

function getCodeRef(
  {firestore}: ServerContext,
  friendCode: string,
): DocumentReference {
  return firestore.collection('friendCodes').doc(friendCode);
}

function generateFriendCode(): string {
  return Array.from({length: FRIEND_CODE_LENGTH}, () =>
    FRIEND_CODE_ALPHABET.charAt(randomInt(FRIEND_CODE_ALPHABET.length)),
  ).join('');
}

/** Reads and then writes, so it must follow the other reads of the transaction. */
export async function reserveFriendCode(
  context: TransactionContext,
  uid: string,
): Promise<string> {
  const codeRef = getCodeRef(context, generateFriendCode());
  const {exists} = await context.transaction.get(codeRef);
  if (exists) {
    return reserveFriendCode(context, uid);
  }
  context.transaction.create(codeRef, {uid});
  return codeRef.id;
}

export async function readCodeOwner(
  context: TransactionContext,
  friendCode: string,
): Promise<User | null> {
  const owner = await readDocument(
    context,
    getCodeRef(context, friendCode),
    codeOwnerSchema,
  );
  return owner && readActiveUser(context, owner.uid);
}

export function regenerateFriendCode(call: CallContext): Promise<string> {
  return runTransaction(call, async context => {
    const user = await requireCaller(context, call.uid);
    const friendCode = await reserveFriendCode(context, user.uid);
    context.transaction.delete(getCodeRef(context, user.friendCode));
    context.transaction.update(getUserRef(context, user.uid), {friendCode});
    return friendCode;
  });
}
