import {getLineupEntry, type LineupIndex} from '../festival/lineupEntry';
import {compareSets} from '../festival/recordOrder';
import type {LineupSet} from '../festival/schemas';
import {
  type FestivalCalendar,
  type FestivalDay,
  getFestivalDate,
  getFestivalDay,
} from '../time/festivalCalendar';
import {roundToMinutes} from '../time/units';
import {addVisits} from './attendance';
import {mapClashes} from './clashes';
import {type ClashResolution, isSameSetAndSlot} from './clashResolution';
import {hasAnyOverlap} from './intervals';
import type {DatedEntry, Plan, PlanClash, PlanEntry} from './planModel';
import {addTransfers} from './visits';

/** The input of `buildPlan`, in time order. */
export function listDatedEntries(
  festival: FestivalCalendar,
  index: LineupIndex,
  sets: readonly LineupSet[],
): DatedEntry[] {
  let day: FestivalDay | undefined;
  return [...sets].sort(compareSets).map(set => {
    if (!day || set.start >= day.end) {
      day = getFestivalDay(festival, getFestivalDate(festival, set.start));
    }
    const {artist, stage, stageRank} = getLineupEntry(index, set);
    return {set, artist, stage, stageRank, date: day.date};
  });
}

function createEntry({
  set,
  artist,
  stage,
  stageRank,
  date,
}: DatedEntry): PlanEntry {
  return {set, artist, stage, stageRank, date, clashes: [], visits: []};
}

function addClash(
  first: PlanEntry,
  second: PlanEntry,
  overlapEnd: number,
): PlanClash {
  const clash: PlanClash = {
    // Hermes evaluates a template literal as a function call, which is slower.
    id: first.set.id + '/' + second.set.id,
    first,
    second,
    overlapMinutes: roundToMinutes(overlapEnd - second.set.start),
    overlapEnd,
    resolution: null,
    isUnresolved: true,
    isReopened: false,
  };
  first.clashes.push(clash);
  second.clashes.push(clash);
  return clash;
}

export function getOtherEntry(clash: PlanClash, setId: string): PlanEntry {
  return clash.first.set.id === setId ? clash.second : clash.first;
}

function findClashWith(entry: PlanEntry, otherSetId: string): PlanClash | null {
  for (const clash of entry.clashes) {
    if (
      clash.second.set.id === otherSetId ||
      clash.first.set.id === otherSetId
    ) {
      return clash;
    }
  }
  return null;
}

/** Attaches each resolution whose sets still clash in the same slots, and returns those. */
function applyResolutions(
  entries: readonly PlanEntry[],
  resolutions: readonly ClashResolution[],
): ClashResolution[] {
  const entriesBySetId = new Map<string, PlanEntry>();
  for (const entry of entries) {
    entriesBySetId.set(entry.set.id, entry);
  }
  const appliedResolutions: ClashResolution[] = [];
  for (const resolution of resolutions) {
    const entry = entriesBySetId.get(resolution.first.id);
    const clash = entry && findClashWith(entry, resolution.second.id);
    if (!clash) {
      continue;
    }
    if (
      isSameSetAndSlot(resolution.first, clash.first.set) &&
      isSameSetAndSlot(resolution.second, clash.second.set)
    ) {
      clash.resolution = resolution;
      appliedResolutions.push(resolution);
    } else {
      clash.isReopened = true;
    }
  }
  return appliedResolutions;
}

/** `favourites` must be in time order, and `storedResolutions` free of contradictions. Neither is modified. */
export function buildPlan(
  favourites: readonly DatedEntry[],
  storedResolutions: readonly ClashResolution[],
): Plan {
  const entries = favourites.map(createEntry);
  const clashes = mapClashes(entries, addClash);
  const resolutions = applyResolutions(entries, storedResolutions);
  const visits = addVisits(entries);
  addTransfers(visits);
  for (const clash of clashes) {
    clash.isUnresolved =
      !clash.resolution &&
      hasAnyOverlap(clash.first.visits, clash.second.visits);
  }
  return {entries, clashes, visits, resolutions};
}

export function needsResolution(clash: PlanClash, nowMs: number): boolean {
  return clash.isUnresolved && nowMs < clash.overlapEnd;
}

export function includesSet(plan: Plan, setId: string): boolean {
  return plan.entries.some(({set}) => set.id === setId);
}

/** True when the user's choices leave no time for a set. */
export function isSkipped({set, visits}: PlanEntry): boolean {
  return visits.length === 0 && set.status !== 'cancelled';
}
