import type {MeetPin} from '../pins/schemas';
import {containsTime} from '../time/units';
import type {FestivalDay} from '../time/festivalCalendar';
import {findOverlapGroups} from './overlapGroups';
import type {Plan, PlanClash, PlanEntry} from './planModel';
import type {RowBlock, TimelineRow} from './timelineRow';
import {buildVisitRows} from './visitRows';

function createClashRow(
  clash: PlanClash,
  otherEntry: PlanEntry | null,
): TimelineRow {
  return {
    kind: 'clash',
    key: clash.id,
    end: clash.overlapEnd,
    clash,
    otherEntry,
  };
}

function createGroupRow(firstSetId: string, entries: PlanEntry[]): TimelineRow {
  return {
    kind: 'overlapGroup',
    key: `group/${firstSetId}`,
    end: Math.min(...entries.map(({set}) => set.end)),
    entries,
  };
}

/**
 * The row of a set with its clash bars. Two neighbours that clash only with each other get one bar
 * between them. Any other bar follows the later set, or each set when their dates differ.
 */
function listSetRows(
  entry: PlanEntry,
  previousEntry: PlanEntry | undefined,
  transferRows: TimelineRow[],
): TimelineRow[] {
  const {set, date, clashes} = entry;
  const rows = transferRows.concat({
    kind: 'set',
    key: set.id,
    end: set.end,
    entry,
  });
  for (const clash of clashes) {
    const {first, second} = clash;
    const isIsolatedPair =
      first.clashes.length === 1 && second.clashes.length === 1;
    if (isIsolatedPair && first === previousEntry) {
      rows.unshift(createClashRow(clash, null));
    } else if (second === entry) {
      rows.push(createClashRow(clash, first));
    } else if (second.date !== date) {
      rows.push(createClashRow(clash, second));
    }
  }
  return rows;
}

function listPinBlocks(pins: readonly MeetPin[], day: FestivalDay): RowBlock[] {
  return pins.flatMap(({id, meetAt, expiresAt}): RowBlock[] => {
    if (meetAt === null || !containsTime(day, meetAt)) {
      return [];
    }
    const key = `pin/${id}`;
    return [
      {
        time: meetAt,
        rows: [{kind: 'pin', key, end: expiresAt, pinId: id, meetAt}],
      },
    ];
  });
}

/** Puts the rows in time order, which decides whether a walk starts at the set above it. */
function joinBlocks(blocks: RowBlock[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let entryAbove: PlanEntry | undefined;
  for (const block of blocks.sort((left, right) => left.time - right.time)) {
    for (const row of block.rows) {
      if (row.kind === 'set') {
        entryAbove = row.entry;
      } else if (row.kind === 'laterVisit') {
        entryAbove = row.visit.entry;
      } else if (row.kind === 'transfer') {
        row.isOriginNamed = row.visit.transfer?.origin.entry !== entryAbove;
      }
      rows.push(row);
    }
  }
  return rows;
}

export function buildTimelineRows(
  plan: Plan,
  day: FestivalDay,
  pins: readonly MeetPin[],
): TimelineRow[] {
  const entries = plan.entries.filter(entry => entry.date === day.date);
  const {transferRowsByEntry, blocks} = buildVisitRows(plan, day.date);
  const groupsByFirstEntry = new Map(
    findOverlapGroups(entries).map(group => [group[0], group]),
  );

  const setBlocks = entries.map((entry, index): RowBlock => {
    const {id, start} = entry.set;
    const transferRows = transferRowsByEntry.get(entry) ?? [];
    const rows = listSetRows(entry, entries[index - 1], transferRows);
    const group = groupsByFirstEntry.get(entry);
    if (group) {
      rows.unshift(createGroupRow(id, group));
    }
    return {time: start, rows};
  });

  return joinBlocks(blocks.concat(listPinBlocks(pins, day), setBlocks));
}
