import {z} from 'zod';

import {groupByKey, indexById} from '../collections';
import {
  createPartialIndex,
  getLineupEntry,
  type LineupEntry,
} from './lineupEntry';
import {compareSets} from './recordOrder';
import type {FestivalRecords, LineupSet} from './schemas';
import {isSameSlot} from './setSlot';

/** Holds names, since a later version may no longer contain the artist or the stage. */
const setSummarySchema = z.object({
  setId: z.string(),
  artistName: z.string(),
  stageName: z.string(),
  start: z.number(),
  end: z.number(),
});
export type SetSummary = z.infer<typeof setSummarySchema>;

export const lineupChangeSchema = z.object({
  /** `replaced`: the set is cancelled and another artist has its slot. `renamed`: the set has a new artist name. */
  kind: z.enum([
    'added',
    'reinstated',
    'moved',
    'renamed',
    'replaced',
    'cancelled',
  ]),
  setId: z.string(),
  /** Equal to `current` for an added set. */
  previous: setSummarySchema,
  /** The set that took the slot for `replaced`; equal to `previous` for `cancelled`. */
  current: setSummarySchema,
});
export type LineupChange = z.infer<typeof lineupChangeSchema>;

function summarizeEntry({set, artist, stage}: LineupEntry): SetSummary {
  return {
    setId: set.id,
    artistName: artist.name,
    stageName: stage.name,
    start: set.start,
    end: set.end,
  };
}

function isPlaying(set: LineupSet | undefined): boolean {
  return set !== undefined && set.status !== 'cancelled';
}

function getChangeKind(
  previous: LineupSet | undefined,
  current: LineupSet,
): LineupChange['kind'] | null {
  if (!previous) {
    return 'added';
  }
  if (previous.status === 'cancelled') {
    return 'reinstated';
  }
  if (!isSameSlot(previous, current)) {
    return 'moved';
  }
  return previous.artistId === current.artistId ? null : 'renamed';
}

function coversMostOfSlot(candidate: SetSummary, slot: SetSummary): boolean {
  const overlapMs =
    Math.min(candidate.end, slot.end) - Math.max(candidate.start, slot.start);
  return overlapMs > (slot.end - slot.start) / 2;
}

/** Drops the set objects that both lists hold, which after a delta update is nearly all of them. */
function removeSharedSets(
  previousSets: readonly LineupSet[],
  currentSets: readonly LineupSet[],
): [LineupSet[], LineupSet[]] {
  const previousOnly: LineupSet[] = [];
  const currentOnly: LineupSet[] = [];
  let index = 0;
  for (const set of currentSets) {
    let previousSet = previousSets[index];
    while (
      previousSet &&
      previousSet !== set &&
      compareSets(previousSet, set) <= 0
    ) {
      previousOnly.push(previousSet);
      index += 1;
      previousSet = previousSets[index];
    }
    if (previousSet === set) {
      index += 1;
    } else {
      currentOnly.push(set);
    }
  }
  return [previousOnly.concat(previousSets.slice(index)), currentOnly];
}

/** Compares two versions of a festival. The result is in time order. */
export function findLineupChanges(
  previousRecords: FestivalRecords,
  currentRecords: FestivalRecords,
): LineupChange[] {
  const [previousSets, currentSets] = removeSharedSets(
    previousRecords.sets,
    currentRecords.sets,
  );
  const previousIndex = createPartialIndex(previousRecords, previousSets);
  const currentIndex = createPartialIndex(currentRecords, currentSets);
  const previousSetsById = indexById(previousSets);
  const currentSetsById = indexById(currentSets);
  const changes: LineupChange[] = [];

  for (const set of currentSets.filter(isPlaying)) {
    const previousSet = previousSetsById.get(set.id);
    const kind = getChangeKind(previousSet, set);
    if (kind) {
      const current = summarizeEntry(getLineupEntry(currentIndex, set));
      const previous = previousSet
        ? summarizeEntry(getLineupEntry(previousIndex, previousSet))
        : current;
      changes.push({kind, setId: set.id, previous, current});
    }
  }

  const newSlotsByStageName = groupByKey(
    changes.map(change => change.current),
    slot => slot.stageName,
  );
  for (const set of previousSets) {
    if (isPlaying(set) && !isPlaying(currentSetsById.get(set.id))) {
      const previous = summarizeEntry(getLineupEntry(previousIndex, set));
      const replacement = newSlotsByStageName
        .get(previous.stageName)
        ?.find(slot => coversMostOfSlot(slot, previous));
      changes.push({
        kind: replacement ? 'replaced' : 'cancelled',
        setId: set.id,
        previous,
        current: replacement ?? previous,
      });
    }
  }

  const replacementIds = new Set(
    changes
      .filter(({kind}) => kind === 'replaced')
      .map(({current}) => current.setId),
  );
  return changes
    .filter(({kind, setId}) => kind !== 'added' || !replacementIds.has(setId))
    .sort((first, second) => first.current.start - second.current.start);
}
