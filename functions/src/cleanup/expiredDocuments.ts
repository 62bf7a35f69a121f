import {
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {z} from 'zod';

import {FRIEND_REQUEST_LIFETIME_MS} from '../../../domain/friends/friendLinks';
import {FIX_EXPIRY_MS} from '../../../domain/location/fixFreshness';
import {PIN_LIFETIME_MS} from '../../../domain/pins/schemas';
import type {ServerContext} from '../context';
import {closeExpiredPairings} from '../pairing/pairingResponses';

const PAGE_SIZE = 500;
const COLLECTIONS_WITH_EXPIRY = [
  'pins',
  'pinAlerts',
  'pairingTokens',
  'arrivalCooldowns',
  'rateLimits',
];

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

/** Keeps a document that was rewritten after it was read, such as a new pin in place of an expired one. */
async function deleteIfUnchanged(
  document: QueryDocumentSnapshot,
): Promise<void> {
  try {
    await document.ref.delete({lastUpdateTime: document.updateTime});
  } catch (error) {
    if (!conflictErrorSchema.safeParse(error).success) {
      throw error;
    }
  }
}

async function deleteInPages(
  query: Query,
  isExpired: (document: QueryDocumentSnapshot) => boolean = () => true,
): Promise<void> {
  const {docs} = await query.limit(PAGE_SIZE).get();
  await Promise.all(docs.filter(isExpired).map(deleteIfUnchanged));
  if (docs.length === PAGE_SIZE) {
    await deleteInPages(query.startAfter(docs.at(-1)), isExpired);
  }
}

export async function deleteExpiredDocuments(
  server: ServerContext,
): Promise<void> {
  const {firestore, nowMs} = server;
  // A scan, because an index on `at` would limit the collection to 500 writes a second.
  await deleteInPages(
    firestore.collection('fixes').select('at'),
    fix => nowMs - fix.get('at') > FIX_EXPIRY_MS,
  );
  for (const collectionId of COLLECTIONS_WITH_EXPIRY) {
    await deleteInPages(
      firestore.collection(collectionId).where('expiresAt', '<=', nowMs),
    );
  }
  // A tombstone blocks late writes of the removed pin for as long as that pin could be active.
  await deleteInPages(
    firestore.collection('pins').where('isDeleted', '==', true),
    tombstone => nowMs - tombstone.updateTime.toMillis() >= PIN_LIFETIME_MS,
  );
  await deleteInPages(
    firestore
      .collection('pinReplies')
      .where('at', '<=', nowMs - PIN_LIFETIME_MS),
  );
  await deleteInPages(
    firestore.collectionGroup('pushMessages').where('expiresAt', '<=', nowMs),
  );
  await deleteInPages(
    firestore
      .collection('friendLinks')
      .where('status', 'in', ['pending', 'declined'])
      .where('createdAt', '<=', nowMs - FRIEND_REQUEST_LIFETIME_MS),
  );
  await closeExpiredPairings(server);
}
