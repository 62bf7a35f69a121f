import type {Firestore} from 'firebase-admin/firestore';

import {RECORD_COLLECTIONS} from '../../domain/festival/schemas';
import {deleteDocuments, queryFestivalDocuments} from './festivalDocuments';

const COLLECTIONS = ['festivalSnapshots', ...RECORD_COLLECTIONS] as const;

/** Deletes the festival document first, so that no phone starts to download a partial festival. */
export async function removeFestival(
  firestore: Firestore,
  festivalId: string,
): Promise<boolean> {
  const festival = await firestore.doc(`festivals/${festivalId}`).get();
  await festival.ref.delete();
  let deletedCount = 0;
  for (const collection of COLLECTIONS) {
    const query = queryFestivalDocuments(firestore, collection, festivalId);
    const {docs} = await query.get();
    await deleteDocuments(firestore, docs);
    deletedCount += docs.length;
  }
  return festival.exists || deletedCount > 0;
}
