import type {MeetPin} from '../pins/schemas';
import {containsTime} from '../time/units';
import type {FestivalDay} from '../time/festivalCalendar';
import {findOverlapGroups} from './overlapGroups';
import {getOtherEntry, type Plan, type PlanClash} from './plan';
import type {RowBlock, TimelineRow} from './timelineRow';
import {buildVisitRows} from './visitRows';
import type {PlanEntry} from './visits';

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
  plan: Plan,
  entry: PlanEntry,
  previousEntry: PlanEntry | undefined,
  transferRows: TimelineRow[],
): TimelineRow[] {
  const {id, end} = entry.set;
  const clashes = plan.clashesBySetId.get(id) ?? [];
  const setRow: TimelineRow = {
    kind: 'set',
    key: id,
    end,
    entry,
    visits: plan.visitsBySetId.get(id) ?? [],
    hasUndecidedClash: clashes.some(clash => clash.isUndecided),
  };

  const onlyClash = clashes.length === 1 ? clashes[0] : undefined;
  const isIsolatedPair =
    onlyClash !== undefined &&
    onlyClash.first === previousEntry &&
    plan.clashesBySetId.get(previousEntry.set.id)?.length === 1;
  if (isIsolatedPair) {
    return [createClashRow(onlyClash, null), ...transferRows, setRow];
  }
  const clashRows = clashes
    .filter(({second}) => second === entry || second.date !== entry.date)
    .map(clash => createClashRow(clash, getOtherEntry(clash, id)));
  return transferRows.concat(setRow, clashRows);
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

function nameHiddenOrigins(rows: TimelineRow[]): void {
  let entryAbove: PlanEntry | undefined;
  for (const row of rows) {
    if (row.kind === 'set') {
      entryAbove = row.entry;
    } else if (row.kind === 'laterVisit') {
      entryAbove = row.visit.entry;
    } else if (row.kind === 'transfer') {
      row.isOriginNamed = row.visit.transfer?.origin.entry !== entryAbove;
    }
  }
}

export function buildTimelineRows(
  plan: Plan,
  day: FestivalDay,
  pins: readonly MeetPin[],
): TimelineRow[] {
  const entries = plan.entries.filter(entry => entry.date === day.date);
  const {transferRowsBySetId, blocks} = buildVisitRows(plan, day.date);
  const groupsByFirstEntry = new Map(
    findOverlapGroups(entries).map(group => [group[0], group]),
  );

  const setBlocks = entries.map((entry, index): RowBlock => {
    const {id, start} = entry.set;
    const transferRows = transferRowsBySetId.get(id) ?? [];
    const rows = listSetRows(plan, entry, entries[index - 1], transferRows);
    const group = groupsByFirstEntry.get(entry);
    return {
      time: start,
      rows: group ? [createGroupRow(id, group), ...rows] : rows,
    };
  });

  const rows = blocks
    .concat(listPinBlocks(pins, day), setBlocks)
    .sort((left, right) => left.time - right.time)
    .flatMap(block => block.rows);
  nameHiddenOrigins(rows);
  return rows;
}
