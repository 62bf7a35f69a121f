import type {LineupSet, SetSlot} from '../../domain/festival/schemas';
import {isSameSlot} from '../../domain/festival/setSlot';
import type {SourceEntry} from '../lineup/parseLineup';
import {getNameKey, isPlaceholderName} from '../names';
import {createHashId, findUnusedId} from '../recordIds';

/** A set that the lineup file lists, with its row. */
export interface ListedSet {
  entry: SourceEntry;
  set: LineupSet;
}

function getSlot({stageId, start, end}: SetSlot): SetSlot {
  return {stageId, start, end};
}

function createSetId(entry: SourceEntry): string {
  return entry.sourceId
    ? createHashId(entry.sourceId)
    : createHashId(getNameKey(entry.artistName), getSlot(entry));
}

/** Each placeholder is its own artist, so that the app does not offer one TBA as a repeat of another. */
function createArtistId(artistName: string, setId: string): string {
  return isPlaceholderName(artistName)
    ? createHashId('placeholder', setId)
    : createHashId(getNameKey(artistName));
}

function buildSet(
  id: string,
  entry: SourceEntry,
  publishedSet: LineupSet | undefined,
): LineupSet {
  const previousSlot =
    publishedSet && !isSameSlot(publishedSet, entry)
      ? getSlot(publishedSet)
      : publishedSet?.previousSlot;
  const activeStatus = previousSlot ? 'changed' : 'scheduled';
  return {
    id,
    artistId: createArtistId(entry.artistName, id),
    ...getSlot(entry),
    status: entry.isCancelled ? 'cancelled' : activeStatus,
    ...(previousSlot && {previousSlot}),
    ...(entry.sourceId && {sourceId: entry.sourceId}),
  };
}

export function buildSets(
  entries: readonly SourceEntry[],
  matches: ReadonlyMap<SourceEntry, LineupSet>,
  publishedSets: readonly LineupSet[],
): ListedSet[] {
  const usedIds = new Set(publishedSets.map(set => set.id));
  return entries.map(entry => {
    const publishedSet = matches.get(entry);
    const id = publishedSet?.id ?? findUnusedId(createSetId(entry), usedIds);
    usedIds.add(id);
    return {entry, set: buildSet(id, entry, publishedSet)};
  });
}
