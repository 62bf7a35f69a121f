import {mergeSorted} from '../collections';
import {compareIds, compareSets, compareStages} from './recordOrder';
import {
  type Festival,
  type FestivalRecords,
  RECORD_COLLECTIONS,
  type RecordCollection,
} from './schemas';

interface RecordChanges {
  changedRecords: FestivalRecords;
  deletedIds: Record<RecordCollection, string[]>;
}

/** Returns `installed` itself when nothing changed, so that its memoised indexes stay valid. */
function mergeRecords<Item extends {id: string}>(
  installed: Item[],
  changed: Item[],
  deletedIds: string[],
  compareItems: (first: Item, second: Item) => number = compareIds,
): Item[] {
  const replacedIds = new Set([
    ...deletedIds,
    ...changed.map(record => record.id),
  ]);
  if (replacedIds.size === 0) {
    return installed;
  }
  return mergeSorted(
    installed.filter(record => !replacedIds.has(record.id)),
    [...changed].sort(compareItems),
    compareItems,
  );
}

/** Keeps the order of `sortRecords`. */
export function applyRecordDelta(
  records: FestivalRecords,
  {changedRecords: changed, deletedIds}: RecordChanges,
): FestivalRecords {
  return {
    stages: mergeRecords(
      records.stages,
      changed.stages,
      deletedIds.stages,
      compareStages,
    ),
    artists: mergeRecords(records.artists, changed.artists, deletedIds.artists),
    sets: mergeRecords(
      records.sets,
      changed.sets,
      deletedIds.sets,
      compareSets,
    ),
    pathNodes: mergeRecords(
      records.pathNodes,
      changed.pathNodes,
      deletedIds.pathNodes,
    ),
    pathEdges: mergeRecords(
      records.pathEdges,
      changed.pathEdges,
      deletedIds.pathEdges,
    ),
    facilities: mergeRecords(
      records.facilities,
      changed.facilities,
      deletedIds.facilities,
    ),
    areas: mergeRecords(records.areas, changed.areas, deletedIds.areas),
  };
}

export function hasPublishedRecordCounts(
  records: FestivalRecords,
  festival: Festival,
): boolean {
  return RECORD_COLLECTIONS.every(
    collection =>
      records[collection].length === festival.recordCounts[collection],
  );
}

export function isSameVersion(
  installed: Festival,
  published: Festival,
): boolean {
  return (
    installed.createdAt === published.createdAt &&
    installed.lineupVersion === published.lineupVersion
  );
}

export function canUpdateByDelta(
  installed: Festival,
  published: Festival,
): boolean {
  return (
    installed.createdAt === published.createdAt &&
    installed.lineupVersion >= published.minimumDeltaVersion
  );
}
