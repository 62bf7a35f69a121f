import {indexById} from '../../domain/collections';
import type {FestivalRecords, LineupSet} from '../../domain/festival/schemas';
import type {ComparableSet} from './matchRules';

export interface PublishedSet extends ComparableSet {
  record: LineupSet;
  stageName: string;
}

/** Joins each set with the names of its artist and stage. */
export function listPublishedSets({
  sets,
  artists,
  stages,
}: FestivalRecords): PublishedSet[] {
  const artistsById = indexById(artists);
  const stagesById = indexById(stages);
  return sets.map(record => ({
    record,
    sourceId: record.sourceId,
    artistName: artistsById.get(record.artistId)?.name ?? '',
    stageName: stagesById.get(record.stageId)?.name ?? '',
    stageId: record.stageId,
    start: record.start,
    end: record.end,
    isCancelled: record.status === 'cancelled',
  }));
}
