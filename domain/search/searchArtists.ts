import {groupByKey} from '../collections';
import type {Artist} from '../festival/schemas';
import {findCloseMatches} from './closeMatches';
import {findTextIndexes} from './joinedTexts';
import {
  getLiteralMatchKind,
  getSymbolMatchKind,
  LITERAL_MATCH_KINDS,
  type LiteralMatchKind,
  parseQuery,
} from './literalMatch';
import {getEntries, type IndexedArtist, type SearchIndex} from './searchIndex';

export interface ArtistMatch {
  artist: Artist;
  kind: LiteralMatchKind | 'close';
  /** Lower is better; equally good matches have the same rank. */
  rank: number;
}

function rankLiteralMatches(
  entries: readonly IndexedArtist[],
  getKind: (entry: IndexedArtist) => LiteralMatchKind | null,
): ArtistMatch[] {
  const entriesByKind = groupByKey(entries, getKind);
  return LITERAL_MATCH_KINDS.flatMap((kind, rank) =>
    (entriesByKind.get(kind) ?? []).map(({artist}) => ({artist, kind, rank})),
  );
}

/** Best match first. Close matches are returned only when no name matches literally. */
export function searchArtists(
  index: SearchIndex,
  query: string,
): ArtistMatch[] {
  const text = query.trim();
  if (text === '') {
    return [];
  }
  const parsedQuery = parseQuery(text);
  if (parsedQuery.compact === '') {
    return rankLiteralMatches(index.entries, ({artist}) =>
      getSymbolMatchKind(artist.name, text),
    );
  }
  // Every kind of literal match contains each word, so one scan excludes most names.
  const longestWord = parsedQuery.words.reduce((longest, word) =>
    word.length > longest.length ? word : longest,
  );
  const literalMatches = rankLiteralMatches(
    getEntries(index, findTextIndexes(index.compactNames, longestWord)),
    entry => getLiteralMatchKind(entry, parsedQuery),
  );
  if (literalMatches.length > 0) {
    return literalMatches;
  }
  return findCloseMatches(index, parsedQuery).map(({artist, errorRate}) => ({
    artist,
    kind: 'close',
    rank: errorRate,
  }));
}
