import type {Firestore} from 'firebase-admin/firestore';

import {PublisherError} from '../errors';
import type {PublishPlan} from '../plan/planPublish';
import {createFestival, updateFestival} from './festivalCommits';
import {deleteObsoleteChunks, writeSnapshotChunks} from './snapshotChunks';

async function commitVersion(
  firestore: Firestore,
  {published, next: {festival}, atomicWrites}: PublishPlan,
): Promise<void> {
  const isCommitted = published
    ? await updateFestival(
        firestore,
        festival,
        atomicWrites,
        published.festival,
      )
    : await createFestival(firestore, festival, atomicWrites);
  if (!isCommitted) {
    throw new PublisherError(
      `another command changed "${festival.id}" during this publish, so nothing was published; run the command again`,
    );
  }
}

/**
 * No phone reads these records, because `minimumDeltaVersion` equals their version, so stopping
 * early is safe. The version condition prevents overwriting a later publish.
 */
async function commitDeferredRecords(
  firestore: Firestore,
  {next: {festival}, deferredCommits}: PublishPlan,
): Promise<void> {
  for (const writes of deferredCommits) {
    await updateFestival(firestore, festival, writes, festival);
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
