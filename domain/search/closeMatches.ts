import Fuse from 'fuse.js';

import type {Artist} from '../festival/schemas';
import {findTextIndexes} from './joinedTexts';
import type {NormalizedText} from './normalizeText';
import {getEntries, type IndexedArtist, type SearchIndex} from './searchIndex';

const MIN_QUERY_LENGTH = 3;
const CANDIDATE_COUNT = 20;
const MAX_MATCH_COUNT = 8;
/** The part of the query's bigrams that a candidate must contain. */
const MIN_SHARED_FRACTION = 0.4;
/** Fuse.js splits a longer pattern into parts and accepts a name that matches only one of them. */
const MAX_PATTERN_LENGTH = 32;
/** A long name shares bigrams with any query by chance, so every character costs this part of one. */
const LENGTH_PENALTY = 0.04;

interface CloseMatch {
  artist: Artist;
  /** The fraction of the query's characters that are wrong. */
  errorRate: number;
}

export function listBigrams(text: string): string[] {
  const bigrams = new Set<string>();
  for (let index = 0; index + 2 <= text.length; index += 1) {
    bigrams.add(text.slice(index, index + 2));
  }
  return [...bigrams];
}

/** Fuse.js counts two swapped letters as two errors. */
function getMaxErrorCount(queryLength: number): number {
  if (queryLength < 5) {
    return 1;
  }
  return queryLength < 12 ? 2 : 3;
}

/** The names that share the most bigrams with `text`, best first. */
function findCandidates(index: SearchIndex, text: string): IndexedArtist[] {
  const bigrams = listBigrams(text);
  const minSharedCount = Math.ceil(bigrams.length * MIN_SHARED_FRACTION);
  const sharedCounts = new Uint16Array(index.entries.length);
  const entryIndexes: number[] = [];
  for (const bigram of bigrams) {
    findTextIndexes(index.spacedNames, bigram).forEach(entryIndex => {
      const sharedCount = (sharedCounts[entryIndex] ?? 0) + 1;
      sharedCounts[entryIndex] = sharedCount;
      if (sharedCount === minSharedCount) {
        entryIndexes.push(entryIndex);
      }
    });
  }
  const getScore = (entryIndex: number): number =>
    (sharedCounts[entryIndex] ?? 0) -
    (index.entries[entryIndex]?.spaced.length ?? 0) * LENGTH_PENALTY;
  entryIndexes.sort((first, second) => getScore(second) - getScore(first));
  return getEntries(index, entryIndexes.slice(0, CANDIDATE_COUNT));
}

/** Typo-tolerant matches, best first. Fuse.js is too slow for every name, so it ranks a shortlist. */
export function findCloseMatches(
  index: SearchIndex,
  query: NormalizedText,
): CloseMatch[] {
  if (query.compact.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const maxErrorCount = getMaxErrorCount(query.compact.length);
  // The leading space favours the start of a word; the last word may still be incomplete.
  const pattern = query.spaced.trimEnd().slice(0, MAX_PATTERN_LENGTH);
  const fuse = new Fuse(findCandidates(index, query.spaced), {
    keys: ['spaced'],
    threshold: maxErrorCount / pattern.length,
    includeScore: true,
    isCaseSensitive: true,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
  return fuse
    .search(pattern)
    .slice(0, MAX_MATCH_COUNT)
    .map(({item, score = 0}) => ({artist: item.artist, errorRate: score}));
}
