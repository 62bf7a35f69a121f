import type {Gap} from './gapSuggestions';
import {isSkipped} from './plan';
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

export function countSetRows(rows: readonly TimelineRow[]): number {
  return rows.filter(row => row.kind === 'set').length;
}

/** Returns all of `rows` when no set would be left, so that a past day can still be read. */
function filterRows(
  rows: TimelineRow[],
  isKept: (row: TimelineRow) => boolean,
): TimelineRow[] {
  const keptRows = rows.filter(isKept);
  return countSetRows(keptRows) > 0 ? keptRows : rows;
}

export function removeFinishedRows(
  rows: TimelineRow[],
  nowMs: number,
): TimelineRow[] {
  const remainingRows = filterRows(rows, row => row.end > nowMs);
  const firstSetIndex = remainingRows.findIndex(row => row.kind === 'set');
  // A walk above the first remaining set has lost the row of its origin.
  return remainingRows.map((row, index) =>
    row.kind === 'transfer' && index < firstSetIndex
      ? {...row, isOriginNamed: true}
      : row,
  );
}

function includesSkippedSet(row: TimelineRow): boolean {
  switch (row.kind) {
    case 'set':
      return isSkipped(row.entry);
    case 'clash':
      return isSkipped(row.clash.first) || isSkipped(row.clash.second);
    case 'overlapGroup':
      return row.entries.some(isSkipped);
    default:
      return false;
  }
}

/** Removes skipped sets, with the clash bars and overviews that include them. Each walk then follows its origin. */
export function removeSkippedRows(rows: TimelineRow[]): TimelineRow[] {
  return filterRows(rows, row => !includesSkippedSet(row)).map(row =>
    row.kind === 'transfer' ? {...row, isOriginNamed: false} : row,
  );
}
