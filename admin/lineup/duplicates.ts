import {PublisherError} from '../errors';
import {getNameKey} from '../names';
import type {SourceEntry} from './parseLineup';

function mergeEntries(first: SourceEntry, second: SourceEntry): SourceEntry {
  return {
    ...first,
    sourceId: first.sourceId ?? second.sourceId,
    genres: [...new Set([...first.genres, ...second.genres])],
    streamingUrl: first.streamingUrl ?? second.streamingUrl,
    isCancelled: first.isCancelled || second.isCancelled,
  };
}

/** Rows with the same artist, stage and times are one set. */
export function mergeDuplicates(
  entries: readonly SourceEntry[],
): SourceEntry[] {
  const entriesByKey = new Map<string, SourceEntry>();
  for (const entry of entries) {
    const {artistName, stageId, start, end} = entry;
    const key = [getNameKey(artistName), stageId, start, end].join(' ');
    const original = entriesByKey.get(key);
    entriesByKey.set(key, original ? mergeEntries(original, entry) : entry);
  }
  return [...entriesByKey.values()];
}

export function assertUniqueSourceIds(entries: readonly SourceEntry[]): void {
  const locationsById = new Map<string, string>();
  for (const {sourceId, location} of entries) {
    if (sourceId === undefined) {
      continue;
    }
    if (locationsById.has(sourceId)) {
      throw new PublisherError(
        `${location}: id "${sourceId}" is also used at ${locationsById.get(sourceId)}; give each set its own id, or rename the column`,
      );
    }
    locationsById.set(sourceId, location);
  }
}
