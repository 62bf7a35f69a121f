import type {Plan, PlanEntry, Visit} from './planModel';
import type {RowBlock, TimelineRow} from './timelineRow';
import {isReachable, MIN_GAP_MS} from './visits';

interface VisitRows {
  /** Walks that lead straight to a set's own row. */
  transferRowsByEntry: Map<PlanEntry, TimelineRow[]>;
  /** Gaps, and later visits with their walks. */
  blocks: RowBlock[];
}

function getVisitKey({entry, start}: Visit): string {
  return `${entry.set.id}/${start}`;
}

function createTransferRow(visit: Visit): TimelineRow {
  return {
    kind: 'transfer',
    key: `transfer/${getVisitKey(visit)}`,
    end: visit.arrivalTime,
    visit,
    isOriginNamed: false,
  };
}

function createGapBlock(origin: Visit, visit: Visit): RowBlock {
  const gap = {
    start: origin.end,
    end: visit.start,
    origin: origin.entry,
    destination: visit.entry,
  };
  return {
    time: gap.start,
    rows: [{kind: 'gap', key: `gap/${getVisitKey(visit)}`, end: gap.end, gap}],
  };
}

export function buildVisitRows(plan: Plan, date: string): VisitRows {
  const transferRowsByEntry = new Map<PlanEntry, TimelineRow[]>();
  const blocks: RowBlock[] = [];
  let lastRowTime = -Infinity;
  let lastEndTime = -Infinity;

  for (const visit of plan.visits.filter(({entry}) => entry.date === date)) {
    const {entry, start, end, transfer} = visit;
    // Inside an undecided clash there is no walk or gap to show yet.
    const isTransferKnown =
      transfer !== null && start >= Math.max(lastEndTime, transfer.origin.end);
    if (isTransferKnown && start - transfer.origin.end >= MIN_GAP_MS) {
      blocks.push(createGapBlock(transfer.origin, visit));
    }

    const rows =
      isTransferKnown && transfer.walk ? [createTransferRow(visit)] : [];
    const isReturn = entry.visits[0] !== visit;
    if (isReturn || entry.set.start < lastRowTime) {
      const key = `visit/${getVisitKey(visit)}`;
      rows.push({kind: 'laterVisit', key, end, visit, isReturn});
      blocks.push({time: start, rows});
      lastRowTime = start;
    } else {
      transferRowsByEntry.set(entry, rows);
      lastRowTime = entry.set.start;
    }
    if (isReachable(visit)) {
      lastEndTime = Math.max(lastEndTime, end);
    }
  }
  return {transferRowsByEntry, blocks};
}
