import {isDeepStrictEqual} from 'node:util';

import type {
  Festival,
  FestivalPack,
  FestivalRecords,
} from '../../domain/festival/schemas';
import {serializeSnapshot} from '../../domain/festival/snapshotText';
import {splitIntoChunks} from '../../domain/festival/textChunks';
import {computeBounds} from '../grounds/groundsRecords';
import type {PublishedSet} from '../matching/publishedSets';
import {createHashId} from '../recordIds';
import {buildRecords, EMPTY_RECORDS} from '../records/buildRecords';
import type {FestivalSource} from '../source/readFestivalSource';
import {
  listRecordWrites,
  type RecordWrite,
  splitIntoCommits,
} from './recordWrites';

type FestivalSettings = Pick<
  Festival,
  | 'id'
  | 'name'
  | 'timezone'
  | 'utcOffsets'
  | 'startDate'
  | 'endDate'
  | 'dayStartHour'
>;

/** Everything that one publish writes, computed without side effects. */
export interface PublishPlan {
  published: FestivalPack | null;
  next: FestivalPack;
  hasChanges: boolean;
  skippedSets: PublishedSet[];
  snapshotChunks: {id: string; text: string}[];
  /** Committed together with the festival document. Starts with the stages, which `reportStats` reads. */
  atomicWrites: RecordWrite[];
  /** The rest of a change that exceeds one commit; phones then read the snapshot. */
  deferredCommits: RecordWrite[][];
}

function getSettings(festival: FestivalSettings): FestivalSettings {
  const {id, name, timezone, utcOffsets, startDate, endDate, dayStartHour} =
    festival;
  return {id, name, timezone, utcOffsets, startDate, endDate, dayStartHour};
}

function countRecords(records: FestivalRecords): Festival['recordCounts'] {
  return {
    stages: records.stages.length,
    artists: records.artists.length,
    sets: records.sets.length,
    pathNodes: records.pathNodes.length,
    pathEdges: records.pathEdges.length,
    facilities: records.facilities.length,
    areas: records.areas.length,
  };
}

export function planPublish(
  source: FestivalSource,
  published: FestivalPack | null,
  nowMs: number,
): PublishPlan {
  const settings = getSettings(source.config);
  const publishedRecords = published ?? EMPTY_RECORDS;
  const version = (published?.festival.lineupVersion ?? 0) + 1;
  const {records, skippedSets} = buildRecords(source, publishedRecords);
  const writes = listRecordWrites(
    publishedRecords,
    records,
    settings.id,
    version,
  );
  const [atomicWrites = [], ...deferredCommits] = splitIntoCommits(writes);
  const isAtomic = deferredCommits.length === 0;
  // The content hash keeps concurrent publishes of one version from overwriting each other's chunks.
  const snapshotChunks = splitIntoChunks(serializeSnapshot(records)).map(
    text => ({
      id: `${settings.id}_${version}_${createHashId(text)}`,
      text,
    }),
  );

  const festival: Festival = {
    ...settings,
    bounds: computeBounds(records),
    createdAt: published?.festival.createdAt ?? nowMs,
    lineupVersion: version,
    minimumDeltaVersion:
      published && isAtomic ? published.festival.minimumDeltaVersion : version,
    snapshotChunkIds: snapshotChunks.map(chunk => chunk.id),
    recordCounts: countRecords(records),
  };
  const hasSameSettings =
    published && isDeepStrictEqual(settings, getSettings(published.festival));
  return {
    published,
    next: {festival, ...records},
    hasChanges: writes.length > 0 || !hasSameSettings,
    skippedSets,
    snapshotChunks,
    atomicWrites,
    deferredCommits,
  };
}

/** The version that a first publish would store, with `createdAt` 0 so that the result is deterministic. */
export function buildFirstVersion(source: FestivalSource): FestivalPack {
  return planPublish(source, null, 0).next;
}
