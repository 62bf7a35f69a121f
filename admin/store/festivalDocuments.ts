import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type {RecordCollection} from '../../domain/festival/schemas';

/** A deletion counts the size of the document and its index entries towards the commit limit. */
const DELETE_BATCH_SIZES = {records: 200, snapshotChunks: 10};

/** Selects only the `version` field. */
export function queryFestivalDocuments(
  firestore: Firestore,
  collection: RecordCollection | 'festivalSnapshots',
  festivalId: string,
): Query {
  return firestore
    .collection(collection)
    .where('festivalId', '==', festivalId)
    .select('version');
}

/** `documents` must belong to one collection. */
export async function deleteDocuments(
  firestore: Firestore,
  documents: readonly QueryDocumentSnapshot[],
): Promise<void> {
  const batchSize =
    documents[0]?.ref.parent.id === 'festivalSnapshots'
      ? DELETE_BATCH_SIZES.snapshotChunks
      : DELETE_BATCH_SIZES.records;
  for (let index = 0; index < documents.length; index += batchSize) {
    const batch = firestore.batch();
    for (const {ref} of documents.slice(index, index + batchSize)) {
      batch.delete(ref);
    }
    await batch.commit();
  }
}
