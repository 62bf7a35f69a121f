import {indexById} from '../../domain/collections';
import {sortRecords} from '../../domain/festival/recordOrder';
import type {FestivalRecords, LineupSet} from '../../domain/festival/schemas';
import {buildGroundsRecords} from '../grounds/groundsRecords';
import {matchSets} from '../matching/matchSets';
import {matchStages} from '../matching/matchStages';
import type {PublishedSet} from '../matching/publishedSets';
import type {FestivalSource} from '../source/readFestivalSource';
import {buildArtists} from './buildArtists';
import {buildSets} from './buildSets';
import {buildStages, listNamedStages} from './buildStages';
import {addWalkingDistances} from './walkingDistances';

export const EMPTY_RECORDS: FestivalRecords = {
  stages: [],
  artists: [],
  sets: [],
  pathNodes: [],
  pathEdges: [],
  facilities: [],
  areas: [],
};

interface NextRecords {
  records: FestivalRecords;
  /** Published sets that stay unchanged because their row is invalid. */
  skippedSets: PublishedSet[];
}

function cancelSet({record}: PublishedSet): LineupSet {
  return {...record, status: 'cancelled'};
}

/** Adds the published records that the lineup no longer lists but a set still refers to. */
function addReferencedRecords<Item extends {id: string}>(
  listedRecords: readonly Item[],
  publishedRecords: readonly Item[],
  referencedIds: ReadonlySet<string | undefined>,
): Item[] {
  const referenced = publishedRecords.filter(({id}) => referencedIds.has(id));
  return [...indexById([...referenced, ...listedRecords]).values()];
}

/** Builds the version that follows `published`, which is `EMPTY_RECORDS` for a first version. */
export function buildRecords(
  source: FestivalSource,
  published: FestivalRecords,
): NextRecords {
  const lineup = matchStages(source.lineup, published);
  const {matches, skippedSets, removedSets} = matchSets(lineup, published);
  const listedSets = buildSets(lineup.entries, matches, published.sets);
  const sets = [
    ...listedSets.map(({set}) => set),
    ...skippedSets.map(({record}) => record),
    ...removedSets.map(cancelSet),
  ];
  const artists = addReferencedRecords(
    buildArtists(listedSets),
    published.artists,
    new Set(sets.map(set => set.artistId)),
  );
  const namedStages = addReferencedRecords(
    listNamedStages(lineup.entries),
    published.stages,
    new Set(sets.flatMap(set => [set.stageId, set.previousSlot?.stageId])),
  );
  const grounds = buildGroundsRecords(source.features);
  const records = sortRecords({
    stages: addWalkingDistances(buildStages(namedStages, source), grounds),
    artists,
    sets,
    ...grounds,
  });
  return {records, skippedSets};
}
