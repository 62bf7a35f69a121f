import {groupByKey, sortByKey} from '../collections';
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

/** By match, then stage, then start. The act on the bigger stage is more likely the one being typed. */
function sortByRelevance(entries: readonly SearchEntry[]): SearchEntry[] {
  const entriesByStart = sortByKey(entries, entry => entry.set.start);
  const entriesByStage = sortByKey(entriesByStart, entry => entry.stageRank);
  return sortByKey(entriesByStage, entry => entry.matchRank);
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
      const dayEntries = sortByRelevance(entriesByDay.get(day) ?? []);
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
