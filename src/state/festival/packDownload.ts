import {
  applyRecordDelta,
  canUpdateByDelta,
  hasPublishedRecordCounts,
} from '../../../domain/festival/recordDelta';
import {
  type Festival,
  type FestivalPack,
  festivalRecordsSchema,
} from '../../../domain/festival/schemas';
import type {FestivalCatalog} from '../../services/festivalCatalog';

/** Downloads and validates a whole version. `onChunk` receives the number of chunks received so far. */
export async function fetchSnapshot(
  catalog: FestivalCatalog,
  festival: Festival,
  onChunk?: (chunkCount: number) => void,
): Promise<FestivalPack> {
  const chunks: string[] = [];
  // One request at a time: on a weak connection, parallel requests would all reach their timeout.
  for (const chunkId of festival.snapshotChunkIds) {
    chunks.push(await catalog.getSnapshotChunk(chunkId));
    onChunk?.(chunks.length);
  }
  return {
    festival,
    ...festivalRecordsSchema.parse(JSON.parse(chunks.join(''))),
  };
}

/** Reads only the changed records when they give exactly the version `festival`, otherwise its snapshot. */
export async function fetchUpdate(
  catalog: FestivalCatalog,
  installed: FestivalPack,
  festival: Festival,
): Promise<FestivalPack> {
  if (canUpdateByDelta(installed.festival, festival)) {
    const delta = await catalog.getRecordDelta(
      festival.id,
      installed.festival.lineupVersion,
    );
    const records = applyRecordDelta(installed, delta);
    if (
      delta.maxVersion <= festival.lineupVersion &&
      hasPublishedRecordCounts(records, festival)
    ) {
      return {festival, ...records};
    }
  }
  return fetchSnapshot(catalog, festival);
}
