import {isDeepStrictEqual} from 'node:util';

import {indexById} from '../../domain/collections';
import {
  type FestivalRecords,
  RECORD_COLLECTIONS,
  type RecordCollection,
} from '../../domain/festival/schemas';

const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
/** Firestore also counts the document name, and the index entries that a write adds and deletes. */
const WRITE_OVERHEAD_BYTES = 600;
/** The wire format of a polygon is larger than its JSON. */
const WIRE_BYTES_PER_JSON_BYTE = 2;

type FestivalRecord = FestivalRecords[RecordCollection][number];

export interface RecordWrite {
  collection: RecordCollection;
  document: FestivalRecord & {
    festivalId: string;
    version: number;
    isDeleted: boolean;
  };
}

/** One write per new or changed record, and a tombstone per deleted record. */
export function listRecordWrites(
  published: FestivalRecords,
  next: FestivalRecords,
  festivalId: string,
  version: number,
): RecordWrite[] {
  return RECORD_COLLECTIONS.flatMap(collection => {
    const publishedById = indexById<FestivalRecord>(published[collection]);
    const nextById = indexById<FestivalRecord>(next[collection]);
    const changedRecords = next[collection].filter(
      record => !isDeepStrictEqual(record, publishedById.get(record.id)),
    );
    const deletedRecords = published[collection].filter(
      record => !nextById.has(record.id),
    );
    return [...changedRecords, ...deletedRecords].map(record => ({
      collection,
      document: {
        ...record,
        festivalId,
        version,
        isDeleted: !nextById.has(record.id),
      },
    }));
  });
}

export function splitIntoCommits(
  writes: readonly RecordWrite[],
): RecordWrite[][] {
  const commits: RecordWrite[][] = [];
  let remainingBytes = 0;
  for (const write of writes) {
    const jsonBytes = Buffer.byteLength(JSON.stringify(write.document));
    const writeBytes =
      jsonBytes * WIRE_BYTES_PER_JSON_BYTE + WRITE_OVERHEAD_BYTES;
    if (writeBytes > remainingBytes) {
      commits.push([]);
      remainingBytes = MAX_COMMIT_BYTES;
    }
    commits.at(-1)?.push(write);
    remainingBytes -= writeBytes;
  }
  return commits;
}
