import {groupByKey} from '../collections';
import {
  getLineupEntry,
  type LineupEntry,
  type LineupIndex,
} from '../festival/lineupEntry';
import {compareSets} from '../festival/recordOrder';
import type {LineupSet} from '../festival/schemas';
import {MINUTE_MS, type TimeInterval} from '../time/units';
import {getWalkMs} from './attendance';
import {hasOverlap} from './intervals';

const MIN_PARTIAL_FIT_MS = 25 * MINUTE_MS;

/** The free time between two consecutive visits. */
export interface Gap extends TimeInterval {
  origin: LineupEntry;
  destination: LineupEntry;
}

export interface GapSuggestions {
  /** Sets that fit from start to end, after the walks there and onward. */
  wholeSets: LineupEntry[];
  partialSets: LineupEntry[];
}

interface GapSearch {
  gap: Gap;
  sets: readonly LineupSet[];
  index: LineupIndex;
  favourites: readonly LineupEntry[];
  nowMs: number;
}

/** Orders by how often the user has starred the artist's genres, then by stage size. */
function rankEntries(
  entries: LineupEntry[],
  favourites: readonly LineupEntry[],
): LineupEntry[] {
  const favouriteGenres = groupByKey(
    favourites.flatMap(({artist}) => artist.genres),
    genre => genre,
  );
  const getGenreScore = ({artist}: LineupEntry): number =>
    Math.max(
      0,
      ...artist.genres.map(genre => favouriteGenres.get(genre)?.length ?? 0),
    );
  return entries.sort(
    (left, right) =>
      getGenreScore(right) - getGenreScore(left) ||
      left.stageRank - right.stageRank ||
      compareSets(left.set, right.set),
  );
}

export function findGapSuggestions({
  gap,
  sets,
  index,
  favourites,
  nowMs,
}: GapSearch): GapSuggestions {
  const favouriteSetIds = new Set(favourites.map(({set}) => set.id));
  const candidates = sets
    .filter(
      set =>
        hasOverlap(set, gap) &&
        set.status !== 'cancelled' &&
        !favouriteSetIds.has(set.id),
    )
    .map(set => getLineupEntry(index, set));

  const suggestions: GapSuggestions = {wholeSets: [], partialSets: []};
  for (const entry of rankEntries(candidates, favourites)) {
    const {set} = entry;
    const start = Math.max(
      set.start,
      Math.max(gap.start, nowMs) + getWalkMs(gap.origin, entry),
    );
    const end = Math.min(set.end, gap.end - getWalkMs(entry, gap.destination));
    if (start === set.start && end === set.end) {
      suggestions.wholeSets.push(entry);
    } else if (end - start >= MIN_PARTIAL_FIT_MS) {
      suggestions.partialSets.push(entry);
    }
  }
  return suggestions;
}
