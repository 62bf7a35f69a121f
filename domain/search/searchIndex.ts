import type {Artist} from '../festival/schemas';
import {type JoinedTexts, joinTexts} from './joinedTexts';
import {type NormalizedText, normalizeText} from './normalizeText';

export interface IndexedArtist extends NormalizedText {
  artist: Artist;
}

export interface SearchIndex {
  /** Shortest name first, so that a scan yields equally good matches with the closest in front. */
  entries: IndexedArtist[];
  compactNames: JoinedTexts;
  spacedNames: JoinedTexts;
}

export function createSearchIndex(artists: readonly Artist[]): SearchIndex {
  const entriesByLength: IndexedArtist[][] = [];
  for (const artist of artists) {
    const {spaced, compact} = normalizeText(artist.name);
    (entriesByLength[compact.length] ??= []).push({artist, spaced, compact});
  }
  const entries = entriesByLength.flat();
  return {
    entries,
    compactNames: joinTexts(entries.map(entry => entry.compact)),
    spacedNames: joinTexts(entries.map(entry => entry.spaced)),
  };
}

export function getEntries(
  {entries}: SearchIndex,
  entryIndexes: readonly number[],
): IndexedArtist[] {
  return entryIndexes
    .map(entryIndex => entries[entryIndex])
    .filter(entry => entry !== undefined);
}
