import type {Firestore} from 'firebase-admin/firestore';

import type {PublishPlan} from '../plan/planPublish';
import {deleteDocuments, queryFestivalDocuments} from './festivalDocuments';

export async function writeSnapshotChunks(
  firestore: Firestore,
  {next: {festival}, snapshotChunks}: PublishPlan,
): Promise<void> {
  for (const {id, text} of snapshotChunks) {
    await firestore
      .doc(`festivalSnapshots/${id}`)
      .set({festivalId: festival.id, version: festival.lineupVersion, text});
  }
}

/** Keeps the previous version for downloads in progress, and later versions for publishes in progress. */
export async function deleteObsoleteChunks(
  firestore: Firestore,
  {published, next: {festival}}: PublishPlan,
): Promise<void> {
  const retainedIds = new Set([
    ...festival.snapshotChunkIds,
    ...(published?.festival.snapshotChunkIds ?? []),
  ]);
  const {docs} = await queryFestivalDocuments(
    firestore,
    'festivalSnapshots',
    festival.id,
  ).get();
  const obsoleteChunks = docs.filter(
    chunk =>
      chunk.get('version') <= festival.lineupVersion &&
      !retainedIds.has(chunk.id),
  );
  await deleteDocuments(firestore, obsoleteChunks);
}
