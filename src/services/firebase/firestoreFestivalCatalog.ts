import {
  collection,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import {z} from 'zod';

import {
  festivalRecordsSchema,
  festivalSchema,
  RECORD_COLLECTIONS,
} from '../../../domain/festival/schemas';
import type {FestivalCatalog, RecordDelta} from '../festivalCatalog';
import {ServiceError} from '../serviceError';
import {parseDocuments} from './documents';
import {LONG_REQUEST_TIMEOUT_MS, runRequest} from './requests';

const snapshotChunkSchema = z.object({text: z.string()});
const versionedRecordSchema = z.looseObject({
  id: z.string(),
  version: z.int(),
  isDeleted: z.boolean(),
});
const deletedIdsSchema = z.record(
  z.enum(RECORD_COLLECTIONS),
  z.array(z.string()),
);

/** An update applies whole or not at all, so one invalid record rejects the delta. */
async function readRecordDelta(
  firestore: Firestore,
  festivalId: string,
  installedVersion: number,
): Promise<RecordDelta> {
  const changedRecords: Record<string, unknown[]> = {};
  const deletedIds: Record<string, string[]> = {};
  let maxVersion = installedVersion;

  await Promise.all(
    RECORD_COLLECTIONS.map(async collectionId => {
      const {docs} = await getDocs(
        query(
          collection(firestore, collectionId),
          where('festivalId', '==', festivalId),
          where('version', '>', installedVersion),
        ),
      );
      const records = docs.map(document =>
        versionedRecordSchema.parse(document.data()),
      );
      changedRecords[collectionId] = records.filter(
        record => !record.isDeleted,
      );
      deletedIds[collectionId] = records
        .filter(record => record.isDeleted)
        .map(record => record.id);
      for (const {version} of records) {
        maxVersion = Math.max(maxVersion, version);
      }
    }),
  );

  return {
    changedRecords: festivalRecordsSchema.parse(changedRecords),
    deletedIds: deletedIdsSchema.parse(deletedIds),
    maxVersion,
  };
}

async function readSnapshotChunk(
  firestore: Firestore,
  chunkId: string,
): Promise<string> {
  const snapshot = await getDoc(doc(firestore, 'festivalSnapshots', chunkId));
  if (!snapshot.exists()) {
    // A newer publish has replaced the chunk; a retry starts from the new festival document.
    throw new ServiceError('unavailable', `chunkId ${chunkId} does not exist`);
  }
  return snapshotChunkSchema.parse(snapshot.data()).text;
}

export function createFestivalCatalog(firestore: Firestore): FestivalCatalog {
  const festivals = collection(firestore, 'festivals');
  return {
    listFestivals: () =>
      runRequest('listFestivals', async () =>
        parseDocuments(festivalSchema, await getDocs(festivals)),
      ),
    getFestival: festivalId =>
      runRequest('getFestival', async () => {
        const snapshot = await getDoc(doc(festivals, festivalId));
        return snapshot.exists() ? festivalSchema.parse(snapshot.data()) : null;
      }),
    getSnapshotChunk: chunkId =>
      runRequest(
        'getSnapshotChunk',
        () => readSnapshotChunk(firestore, chunkId),
        LONG_REQUEST_TIMEOUT_MS,
      ),
    getRecordDelta: (festivalId, installedVersion) =>
      runRequest(
        'getRecordDelta',
        () => readRecordDelta(firestore, festivalId, installedVersion),
        LONG_REQUEST_TIMEOUT_MS,
      ),
  };
}
