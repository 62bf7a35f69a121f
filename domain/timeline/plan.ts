import {groupByKey} from '../collections';
import {getLineupEntry, type LineupIndex} from '../festival/lineupEntry';
import type {LineupSet} from '../festival/schemas';
import {type FestivalCalendar, getFestivalDate} from '../time/festivalCalendar';
import {createAttendanceLookup, type ResolvedClash} from './attendance';
import {findClashes} from './clashes';
import {
  type ClashResolution,
  getClashId,
  isResolutionCurrent,
} from './clashResolution';
import {hasOverlap} from './intervals';
import {buildVisits, type PlanEntry, type Visit} from './visits';

export interface PlanClash {
  id: string;
  first: PlanEntry;
  second: PlanEntry;
  overlapMinutes: number;
  overlapEnd: number;
  resolution: ClashResolution | null;
  /** False once this clash, or other clashes of its sets, are decided so that the visits no longer overlap. */
  isUndecided: boolean;
  /** True when a set has moved since the user decided this clash. */
  isReopened: boolean;
}

/** What a user's favourites and resolutions mean for the whole festival. Lists are in time order. */
export interface Plan {
  /** Includes cancelled sets. */
  entries: readonly PlanEntry[];
  clashes: PlanClash[];
  clashesBySetId: Map<string, PlanClash[]>;
  /** The resolutions that still apply, newest first. */
  resolutions: ClashResolution[];
  visits: Visit[];
  /** A cancelled or skipped set is absent. */
  visitsBySetId: Map<string, Visit[]>;
}

export function createPlanEntry(
  festival: FestivalCalendar,
  index: LineupIndex,
  set: LineupSet,
): PlanEntry {
  const {artist, stage, stageRank} = getLineupEntry(index, set);
  const date = getFestivalDate(festival, set.start);
  return {set, artist, stage, stageRank, date};
}

/** Omits a resolution whose sets are no longer both starred, playing and in the same slots. */
function listResolvedClashes(
  entriesById: Map<string, PlanEntry>,
  resolutions: readonly ClashResolution[],
): ResolvedClash[] {
  return resolutions.flatMap(resolution => {
    const first = entriesById.get(resolution.first.id);
    const second = entriesById.get(resolution.second.id);
    return first &&
      second &&
      isResolutionCurrent(resolution, {first: first.set, second: second.set})
      ? [{first, second, resolution}]
      : [];
  });
}

/** Lists each clash under both of its sets. */
function groupClashesBySetId(
  clashes: readonly PlanClash[],
): Map<string, PlanClash[]> {
  const clashesBySetId = groupByKey(clashes, ({second}) => second.set.id);
  groupByKey(clashes, ({first}) => first.set.id).forEach((group, setId) =>
    clashesBySetId.set(
      setId,
      clashesBySetId.get(setId)?.concat(group) ?? group,
    ),
  );
  return clashesBySetId;
}

/** `entries` must be in time order, and `storedResolutions` free of contradictions. */
export function buildPlan(
  entries: readonly PlanEntry[],
  storedResolutions: readonly ClashResolution[],
): Plan {
  const playingEntries = entries.filter(({set}) => set.status !== 'cancelled');
  const entriesById = new Map(
    playingEntries.map(entry => [entry.set.id, entry]),
  );
  const resolvedClashes = listResolvedClashes(entriesById, storedResolutions);
  const getAttendedIntervals = createAttendanceLookup(resolvedClashes);
  const storedResolutionsById = new Map(
    storedResolutions.map(resolution => [getClashId(resolution), resolution]),
  );

  const clashes: PlanClash[] = [];
  for (const clash of findClashes(playingEntries.map(({set}) => set))) {
    const first = entriesById.get(clash.first.id);
    const second = entriesById.get(clash.second.id);
    if (first && second) {
      const id = getClashId(clash);
      const stored = storedResolutionsById.get(id) ?? null;
      const isReopened = stored !== null && !isResolutionCurrent(stored, clash);
      const secondIntervals = getAttendedIntervals(second);
      clashes.push({
        id,
        first,
        second,
        overlapMinutes: clash.overlapMinutes,
        overlapEnd: Math.min(first.set.end, second.set.end),
        resolution: isReopened ? null : stored,
        isUndecided: getAttendedIntervals(first).some(interval =>
          secondIntervals.some(other => hasOverlap(interval, other)),
        ),
        isReopened,
      });
    }
  }

  const visits = buildVisits(
    playingEntries.flatMap(entry =>
      getAttendedIntervals(entry).map(({start, end}) => ({entry, start, end})),
    ),
  );
  return {
    entries,
    clashes,
    clashesBySetId: groupClashesBySetId(clashes),
    resolutions: resolvedClashes.map(({resolution}) => resolution),
    visits,
    visitsBySetId: groupByKey(visits, visit => visit.entry.set.id),
  };
}

export function needsResolution(clash: PlanClash, nowMs: number): boolean {
  return clash.isUndecided && nowMs < clash.overlapEnd;
}

export function getOtherEntry(clash: PlanClash, setId: string): PlanEntry {
  return clash.first.set.id === setId ? clash.second : clash.first;
}
