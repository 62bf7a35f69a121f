import {randomBytes} from 'node:crypto';

import type {DocumentReference} from 'firebase-admin/firestore';

import type {User} from '../../../domain/account/schemas';
import {getUserRef} from '../account/users';
import type {TransactionContext} from '../context';

const PROXIMITY_KEY_BYTE_COUNT = 32;

/** The collections whose documents carry `readerUids`, by how the owner's documents are found. */
const SHARED_COLLECTIONS = {
  byDocumentId: ['fixes', 'pins', 'proximityKeys'],
  byUidField: ['pinReplies', 'favourites', 'stats', 'badges'],
};

/** Every existing document of `owner` that carries `readerUids`. */
interface SharedDocuments {
  owner: User;
  refs: DocumentReference[];
}

export function generateProximityKeyHex(): string {
  return randomBytes(PROXIMITY_KEY_BYTE_COUNT).toString('hex');
}

export async function readSharedDocuments(
  {firestore, transaction}: TransactionContext,
  owner: User,
): Promise<SharedDocuments> {
  const refs = SHARED_COLLECTIONS.byDocumentId.map(collectionId =>
    firestore.collection(collectionId).doc(owner.uid),
  );
  const queries = SHARED_COLLECTIONS.byUidField.map(collectionId =>
    firestore.collection(collectionId).where('uid', '==', owner.uid).select(),
  );
  const [snapshots, queryResults] = await Promise.all([
    transaction.getAll(...refs),
    Promise.all(queries.map(query => transaction.get(query))),
  ]);
  const documents = [
    ...snapshots.filter(snapshot => snapshot.exists),
    ...queryResults.flatMap(result => result.docs),
  ];
  return {owner, refs: documents.map(document => document.ref)};
}

export function grantFriendAccess(
  context: TransactionContext,
  {owner, refs}: SharedDocuments,
  friendUid: string,
): void {
  const {transaction} = context;
  const friendUids = [...owner.friendUids, friendUid];
  transaction.update(getUserRef(context, owner.uid), {friendUids});
  for (const ref of refs) {
    transaction.update(ref, {readerUids: friendUids});
  }
}

export function revokeFriendAccess(
  context: TransactionContext,
  {owner, refs}: SharedDocuments,
  friendUid: string,
): void {
  const {transaction} = context;
  const friendUids = owner.friendUids.filter(uid => uid !== friendUid);
  transaction.update(getUserRef(context, owner.uid), {friendUids});
  for (const ref of refs) {
    if (ref.path === `pinReplies/${owner.uid}_${friendUid}`) {
      transaction.delete(ref);
    } else if (ref.parent.id === 'proximityKeys') {
      // The former friend has cached the old key.
      transaction.update(ref, {
        readerUids: friendUids,
        keyHex: generateProximityKeyHex(),
      });
    } else {
      transaction.update(ref, {readerUids: friendUids});
    }
  }
}
