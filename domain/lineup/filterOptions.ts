import type {LineupEntry} from '../festival/lineupEntry';
import type {Artist, Stage} from '../festival/schemas';
import {getLiteralMatchKind, parseQuery} from '../search/literalMatch';
import {normalizeText} from '../search/normalizeText';

export interface FilterOption {
  /** A genre, or a stage id. */
  value: string;
  label: string;
  /** The sets that the option matches, given the day or search and the other kinds of filter. */
  setCount: number;
  isSelected: boolean;
}

function incrementCount(counts: Map<string, number>, value: string): void {
  counts.set(value, (counts.get(value) ?? 0) + 1);
}

export function countSetsByGenre(
  entries: readonly LineupEntry[],
): Map<string, number> {
  const counts = new Map<string, number>();
  const countGenre = (genre: string): void => incrementCount(counts, genre);
  entries.forEach(({artist}) => artist.genres.forEach(countGenre));
  return counts;
}

/** Every genre of the festival, in alphabetical order. */
export function listGenres(artists: readonly Artist[]): string[] {
  const genres = new Set<string>();
  const addGenre = (genre: string): unknown => genres.add(genre);
  artists.forEach(artist => artist.genres.forEach(addGenre));
  return [...genres].sort();
}

/** Most common first, then in the order of `genres`. */
export function listGenreOptions(
  genres: readonly string[],
  counts: ReadonlyMap<string, number>,
  selectedGenres: readonly string[],
): FilterOption[] {
  return genres
    .map(genre => ({
      value: genre,
      label: genre,
      setCount: counts.get(genre) ?? 0,
      isSelected: selectedGenres.includes(genre),
    }))
    .sort((first, second) => second.setCount - first.setCount);
}

/** In the order of `stages`, with those that have no set in `entries` last. */
export function listStageOptions(
  stages: readonly Stage[],
  entries: readonly LineupEntry[],
  selectedStageIds: readonly string[],
): FilterOption[] {
  const counts = new Map<string, number>();
  entries.forEach(({set}) => incrementCount(counts, set.stageId));
  return stages
    .map(({id, name}) => ({
      value: id,
      label: name,
      setCount: counts.get(id) ?? 0,
      isSelected: selectedStageIds.includes(id),
    }))
    .sort(
      (first, second) => Math.sign(second.setCount) - Math.sign(first.setCount),
    );
}

/** The options whose label matches `query` as an act's name would. An empty query matches all. */
export function searchOptions(
  options: readonly FilterOption[],
  query: string,
): FilterOption[] {
  const parsedQuery = parseQuery(query);
  return options.filter(
    ({label}) =>
      getLiteralMatchKind(normalizeText(label), parsedQuery) !== null,
  );
}

/** The first `maxCount` options that have sets, behind any selected option that is not among them. */
export function pickLeadingOptions(
  options: readonly FilterOption[],
  maxCount: number,
): FilterOption[] {
  const leadingOptions = options
    .filter(option => option.setCount > 0)
    .slice(0, maxCount);
  const otherSelectedOptions = options.filter(
    option => option.isSelected && !leadingOptions.includes(option),
  );
  return [...otherSelectedOptions, ...leadingOptions];
}
