import {
  type FestivalRecords,
  RECORD_COLLECTIONS,
  type RecordCollection,
} from './schemas';

/** `JSON.stringify` escapes every line break, so this cannot occur inside a collection. */
const COLLECTION_SEPARATOR = ',\n';

function removeBraces(objectText: string): string {
  return objectText.slice(1, -1);
}

/** A JSON object with `collection` as its only member. */
export function serializeCollection(
  records: FestivalRecords,
  collection: RecordCollection,
): string {
  return JSON.stringify({[collection]: records[collection]});
}

/** One JSON object with a line per collection, so that it can be parsed whole or line by line. */
export function joinCollections(objectTexts: readonly string[]): string {
  return `{${objectTexts.map(removeBraces).join(COLLECTION_SEPARATOR)}}`;
}

/** The inverse of `joinCollections`: one JSON object per line. */
export function splitCollections(snapshotText: string): string[] {
  return removeBraces(snapshotText)
    .split(COLLECTION_SEPARATOR)
    .map(line => `{${line}}`);
}

export function serializeSnapshot(records: FestivalRecords): string {
  return joinCollections(
    RECORD_COLLECTIONS.map(collection =>
      serializeCollection(records, collection),
    ),
  );
}
