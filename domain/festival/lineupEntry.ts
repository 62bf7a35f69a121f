import {indexById} from '../collections';
import type {Artist, FestivalRecords, LineupSet, Stage} from './schemas';

/** A set with the records that it refers to. */
export interface LineupEntry {
  set: LineupSet;
  artist: Artist;
  stage: Stage;
  /** Index of the stage by capacity, largest first. It selects the stage's colour. */
  stageRank: number;
}

export interface LineupIndex {
  artistsById: Map<string, Artist>;
  stagesById: Map<string, Stage>;
  stageRanksById: Map<string, number>;
}

export function createLineupIndex({
  artists,
  stages,
}: Pick<FestivalRecords, 'artists' | 'stages'>): LineupIndex {
  return {
    artistsById: indexById(artists),
    stagesById: indexById(stages),
    stageRanksById: new Map(stages.map((stage, rank) => [stage.id, rank])),
  };
}

/** An index that resolves only `sets`. For a few sets, it is much cheaper than the whole one. */
export function createPartialIndex(
  {artists, stages}: FestivalRecords,
  sets: readonly LineupSet[],
): LineupIndex {
  const artistIds = new Set(sets.map(set => set.artistId));
  return createLineupIndex({
    artists: artists.filter(artist => artistIds.has(artist.id)),
    stages,
  });
}

export function getLineupEntry(
  index: LineupIndex,
  set: LineupSet,
): LineupEntry {
  const artist = index.artistsById.get(set.artistId);
  const stage = index.stagesById.get(set.stageId);
  const stageRank = index.stageRanksById.get(set.stageId);
  if (!artist || !stage || stageRank === undefined) {
    throw new Error(
      `set ${set.id} refers to a missing artistId ${set.artistId} or stageId ${set.stageId}`,
    );
  }
  return {set, artist, stage, stageRank};
}
