import type {Gap} from './gapSuggestions';
import type {PlanClash, PlanEntry, Visit} from './planModel';

type RowContent =
  | {kind: 'set'; entry: PlanEntry}
  /** A visit that begins after the user has been at a set further down the timeline. */
  | {kind: 'laterVisit'; visit: Visit; isReturn: boolean}
  /** `isOriginNamed` is true when the set in the row above is not where the walk starts. */
  | {kind: 'transfer'; visit: Visit; isOriginNamed: boolean}
  /** `otherEntry` is null for a bar that lies between its own two sets. */
  | {kind: 'clash'; clash: PlanClash; otherEntry: PlanEntry | null}
  | {kind: 'overlapGroup'; entries: PlanEntry[]}
  | {kind: 'gap'; gap: Gap}
  | {kind: 'pin'; pinId: string; meetAt: number};

export type TimelineRow = RowContent & {
  key: string;
  /** The row counts as finished from this time. */
  end: number;
};

/** Rows that stay together, at `time` in the day's order. */
export interface RowBlock {
  time: number;
  rows: TimelineRow[];
}

/** Returns every row of a day that has no set left, so that a past day can still be read. */
export function removeFinishedRows(
  rows: TimelineRow[],
  nowMs: number,
): TimelineRow[] {
  const remainingRows = rows.filter(row => row.end > nowMs);
  return countSetRows(remainingRows) > 0 ? remainingRows : rows;
}

export function countSetRows(rows: readonly TimelineRow[]): number {
  return rows.filter(row => row.kind === 'set').length;
}
