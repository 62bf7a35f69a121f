import {
  getLineupEntry,
  type LineupEntry,
  type LineupIndex,
} from '../festival/lineupEntry';
import type {LineupSet} from '../festival/schemas';
import type {ArtistMatch} from '../search/searchArtists';
import type {FestivalDay} from '../time/festivalCalendar';
import {formatDate} from '../time/timeFormat';
import {flattenSections, type ListRow} from './listRows';
import {groupByKey} from '../collections';

export interface SearchEntry extends LineupEntry {
  /** The `rank` of the artist's match. */
  matchRank: number;
}

/** Every set of every matching artist. */
export function listSearchEntries(
  matches: readonly ArtistMatch[],
  setsByArtistId: ReadonlyMap<string, LineupSet[]>,
  index: LineupIndex,
): SearchEntry[] {
  const entries: SearchEntry[] = [];
  for (const {artist, rank} of matches) {
    setsByArtistId.get(artist.id)?.forEach(set => {
      const {stage, stageRank} = getLineupEntry(index, set);
      entries.push({set, artist, stage, stageRank, matchRank: rank});
    });
  }
  return entries;
}

/** The act on the bigger stage is more likely to be the one that the user is typing. */
function compareRelevance(first: SearchEntry, second: SearchEntry): number {
  return (
    first.matchRank - second.matchRank ||
    first.stageRank - second.stageRank ||
    first.set.start - second.set.start
  );
}

/**
 * Groups `entries` by day. The day with the best match comes first; between equals, days that are
 * over come last.
 */
export function buildSearchRows(
  query: string,
  entries: readonly SearchEntry[],
  days: readonly FestivalDay[],
  nowMs: number,
): ListRow[] {
  const entriesByDay = groupByKey(entries, ({set}) =>
    days.find(day => set.start < day.end),
  );
  const sections = days
    .flatMap(day => {
      const dayEntries = (entriesByDay.get(day) ?? []).sort(compareRelevance);
      const [bestEntry] = dayEntries;
      if (!bestEntry) {
        return [];
      }
      return {
        label: formatDate(day.date, 'EEEE d'),
        isOnNow: false,
        entries: dayEntries,
        query,
        bestRank: bestEntry.matchRank,
        isOver: day.end <= nowMs,
      };
    })
    .sort(
      (first, second) =>
        first.bestRank - second.bestRank ||
        Number(first.isOver) - Number(second.isOver),
    );
  return flattenSections(query, sections);
}
