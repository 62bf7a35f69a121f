import {
  applyRecordDelta,
  canUpdateByDelta,
  hasPublishedRecordCounts,
} from '../../../domain/festival/recordDelta';
import type {Festival, FestivalPack} from '../../../domain/festival/schemas';
import type {Services} from '../../services/services';
import {parseSnapshot} from './snapshotCodec';

type DownloadServices = Pick<Services, 'festivalCatalog' | 'clock'>;

/** Downloads and validates a whole version. `onChunk` receives the number of chunks received so far. */
export async function fetchSnapshot(
  {festivalCatalog, clock}: DownloadServices,
  festival: Festival,
  onChunk?: (chunkCount: number) => void,
): Promise<FestivalPack> {
  const chunks: string[] = [];
  // One request at a time: on a weak connection, parallel requests would all reach their timeout.
  for (const chunkId of festival.snapshotChunkIds) {
    chunks.push(await festivalCatalog.getSnapshotChunk(chunkId));
    onChunk?.(chunks.length);
  }
  return {
    festival,
    ...(await parseSnapshot(chunks.join(''), clock)),
  };
}

/** Reads only the changed records when they give exactly the version `festival`, otherwise its snapshot. */
export async function fetchUpdate(
  services: DownloadServices,
  installed: FestivalPack,
  festival: Festival,
): Promise<FestivalPack> {
  if (canUpdateByDelta(installed.festival, festival)) {
    const delta = await services.festivalCatalog.getRecordDelta(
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
  return fetchSnapshot(services, festival);
}
