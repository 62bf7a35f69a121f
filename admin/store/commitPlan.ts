import type {Firestore, Transaction} from 'firebase-admin/firestore';

import {type Festival, RECORD_COLLECTIONS} from '../../domain/festival/schemas';
import {PublisherError} from '../errors';
import type {PublishPlan} from '../plan/planPublish';
import type {RecordWrite} from '../plan/recordWrites';
import {queryFestivalDocuments} from './festivalDocuments';
import {assertFestivalLimit} from './festivalStore';
import {deleteObsoleteChunks, writeSnapshotChunks} from './snapshotChunks';

/** An undefined `expected` means that the festival must not exist. */
async function isCurrentVersion(
  firestore: Firestore,
  transaction: Transaction,
  festivalId: string,
  expected: Festival | undefined,
): Promise<boolean> {
  const current = await transaction.get(
    firestore.doc(`festivals/${festivalId}`),
  );
  return (
    current.get('lineupVersion') === expected?.lineupVersion &&
    current.get('createdAt') === expected?.createdAt
  );
}

function writeRecords(
  firestore: Firestore,
  transaction: Transaction,
  writes: readonly RecordWrite[],
): void {
  for (const {collection, document} of writes) {
    const path = `${collection}/${document.festivalId}_${document.id}`;
    transaction.set(firestore.doc(path), document);
  }
}

/** Phones would read records left by an interrupted removal as updates to the new festival. */
async function assertNoOrphanedRecords(
  firestore: Firestore,
  festivalId: string,
): Promise<void> {
  const results = await Promise.all(
    RECORD_COLLECTIONS.map(collection =>
      queryFestivalDocuments(firestore, collection, festivalId).limit(1).get(),
    ),
  );
  if (results.some(result => !result.empty)) {
    throw new PublisherError(
      `the removal of "${festivalId}" did not finish; run "npm run festival -- remove ${festivalId}" again`,
    );
  }
}

async function commitVersion(
  firestore: Firestore,
  {published, next: {festival}, atomicWrites}: PublishPlan,
): Promise<void> {
  const {id} = festival;
  await firestore.runTransaction(async transaction => {
    const expected = published?.festival;
    if (!(await isCurrentVersion(firestore, transaction, id, expected))) {
      throw new PublisherError(
        `another command changed "${id}" during this publish, so nothing was published; run the command again`,
      );
    }
    if (!published) {
      const {docs} = await transaction.get(firestore.collection('festivals'));
      const publishedIds = docs.map(document => document.id);
      assertFestivalLimit(id, publishedIds);
      await assertNoOrphanedRecords(firestore, id);
    }
    writeRecords(firestore, transaction, atomicWrites);
    transaction.set(firestore.doc(`festivals/${id}`), festival);
  });
}

/**
 * No phone reads these records, because `minimumDeltaVersion` equals their version, so stopping
 * early is safe. The version check prevents overwriting a later publish.
 */
async function commitDeferredRecords(
  firestore: Firestore,
  {next: {festival}, deferredCommits}: PublishPlan,
): Promise<void> {
  const {id} = festival;
  for (const writes of deferredCommits) {
    await firestore.runTransaction(async transaction => {
      if (await isCurrentVersion(firestore, transaction, id, festival)) {
        writeRecords(firestore, transaction, writes);
      }
    });
  }
}

/** Readers switch versions at `commitVersion`; a process killed at any step leaves one whole version. */
export async function commitPlan(
  firestore: Firestore,
  plan: PublishPlan,
): Promise<void> {
  await writeSnapshotChunks(firestore, plan);
  await commitVersion(firestore, plan);
  await commitDeferredRecords(firestore, plan);
  await deleteObsoleteChunks(firestore, plan);
}
