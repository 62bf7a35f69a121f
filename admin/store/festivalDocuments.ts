import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type {RecordCollection} from '../../domain/festival/schemas';

/** Filters by the prefix of the document id, which needs no index. Selects only the `version` field. */
export function queryFestivalDocuments(
  firestore: Firestore,
  collection: RecordCollection | 'festivalSnapshots',
  festivalId: string,
): Query {
  return firestore
    .collection(collection)
    .where(FieldPath.documentId(), '>', `${festivalId}_`)
    .where(FieldPath.documentId(), '<', `${festivalId}_\uf8ff`)
    .select('version');
}

export async function deleteDocuments(
  firestore: Firestore,
  documents: readonly QueryDocumentSnapshot[],
): Promise<void> {
  const writer = firestore.bulkWriter({throttling: false});
  const deletions = documents.map(({ref}) => writer.delete(ref));
  await Promise.all([...deletions, writer.close()]);
}
