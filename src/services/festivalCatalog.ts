import type {
  Festival,
  FestivalRecords,
  RecordCollection,
} from '../../domain/festival/schemas';

export interface RecordDelta {
  changedRecords: FestivalRecords;
  deletedIds: Record<RecordCollection, string[]>;
  /** The highest record version read. It exceeds `lineupVersion` when a publish overlaps the read. */
  maxVersion: number;
}

/** Published festivals. Needs no sign-in. */
export interface FestivalCatalog {
  listFestivals(): Promise<Festival[]>;
  /** Resolves to null when the festival has been removed. */
  getFestival(festivalId: string): Promise<Festival | null>;
  /** The chunks of `snapshotChunkIds`, joined in order, are the JSON text of `FestivalRecords`. */
  getSnapshotChunk(chunkId: string): Promise<string>;
  getRecordDelta(
    festivalId: string,
    installedVersion: number,
  ): Promise<RecordDelta>;
}
