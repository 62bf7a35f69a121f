import {
  type DocumentReference,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';

import {isSameVersion} from '../../domain/festival/recordDelta';
import {
  type Festival,
  festivalSchema,
  RECORD_COLLECTIONS,
} from '../../domain/festival/schemas';
import {PublisherError} from '../errors';
import type {RecordWrite} from '../plan/recordWrites';
import {queryFestivalDocuments} from './festivalDocuments';
import {assertFestivalLimit} from './festivalStore';

function hasStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}

function getRecordRef(
  firestore: Firestore,
  {collection, document}: RecordWrite,
): DocumentReference {
  return firestore.doc(`${collection}/${document.festivalId}_${document.id}`);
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

/** Resolves to false, with nothing written, when the festival exists. The transaction enforces the festival limit. */
export async function createFestival(
  firestore: Firestore,
  festival: Festival,
  writes: readonly RecordWrite[],
): Promise<boolean> {
  try {
    return await firestore.runTransaction(async transaction => {
      const {docs} = await transaction.get(firestore.collection('festivals'));
      const publishedIds = docs.map(document => document.id);
      if (publishedIds.includes(festival.id)) {
        return false;
      }
      assertFestivalLimit(festival.id, publishedIds);
      await assertNoOrphanedRecords(firestore, festival.id);
      for (const write of writes) {
        transaction.set(getRecordRef(firestore, write), write.document);
      }
      transaction.create(firestore.doc(`festivals/${festival.id}`), festival);
      return true;
    });
  } catch (error) {
    if (hasStatus(error, GrpcStatus.ABORTED)) {
      throw new PublisherError(
        'a running or interrupted publish has locked the festival list; run the command again in a minute',
      );
    }
    throw error;
  }
}

/**
 * Resolves to false, with nothing written, unless `expected` is the current version. Uses a
 * precondition, because a killed transaction keeps its lock and blocks the next attempt.
 */
export async function updateFestival(
  firestore: Firestore,
  festival: Festival,
  writes: readonly RecordWrite[],
  expected: Festival,
): Promise<boolean> {
  const current = await firestore.doc(`festivals/${festival.id}`).get();
  if (
    !current.exists ||
    !isSameVersion(expected, festivalSchema.parse(current.data()))
  ) {
    return false;
  }
  const batch = firestore.batch();
  for (const write of writes) {
    batch.set(getRecordRef(firestore, write), write.document);
  }
  batch.update(current.ref, festival, {lastUpdateTime: current.updateTime});
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (hasStatus(error, GrpcStatus.FAILED_PRECONDITION)) {
      return false;
    }
    throw error;
  }
}
