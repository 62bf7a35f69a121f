import type {LineupEntry} from '../festival/lineupEntry';
import type {FestivalRecords} from '../festival/schemas';
import {formatInteger} from '../text/textFormat';

export interface SetFilters {
  /** A set matches when its artist has any of these; empty matches every set. */
  genres: string[];
  stageIds: string[];
  isFriendsOnly: boolean;
}

export const NO_FILTERS: SetFilters = {
  genres: [],
  stageIds: [],
  isFriendsOnly: false,
};

/** The ids of the sets that any friend has starred. */
type FriendSetIds = Pick<ReadonlySet<string>, 'has'>;

export function countFilters(filters: SetFilters): number {
  return (
    filters.genres.length +
    filters.stageIds.length +
    (filters.isFriendsOnly ? 1 : 0)
  );
}

/** Drops the genres and stages that a lineup update removed, which no chip could turn off. */
export function removeUnknownFilters(
  {genres, stageIds, isFriendsOnly}: SetFilters,
  {artists, stages}: Pick<FestivalRecords, 'artists' | 'stages'>,
): SetFilters {
  return {
    genres: genres.filter(genre =>
      artists.some(artist => artist.genres.includes(genre)),
    ),
    stageIds: stageIds.filter(id => stages.some(stage => stage.id === id)),
    isFriendsOnly,
  };
}

export function matchesFilters(
  {set, artist}: LineupEntry,
  {genres, stageIds, isFriendsOnly}: SetFilters,
  friendSetIds: FriendSetIds,
): boolean {
  return (
    (genres.length === 0 ||
      artist.genres.some(genre => genres.includes(genre))) &&
    (stageIds.length === 0 || stageIds.includes(set.stageId)) &&
    (!isFriendsOnly || friendSetIds.has(set.id))
  );
}

export function filterEntries<Entry extends LineupEntry>(
  entries: readonly Entry[],
  filters: SetFilters,
  friendSetIds: FriendSetIds,
): readonly Entry[] {
  return countFilters(filters) === 0
    ? entries
    : entries.filter(entry => matchesFilters(entry, filters, friendSetIds));
}

/** Names the filter that hides `hiddenCount` sets, and the action that shows them. */
export function describeHiddenSets(
  hiddenCount: number,
  filters: SetFilters,
): {text: string; actionLabel: string} {
  const countText = `${formatInteger(hiddenCount)} more`;
  const filterCount = countFilters(filters);
  if (filters.genres.length === filterCount) {
    return {text: `${countText} in other genres`, actionLabel: 'Clear genres'};
  }
  if (filters.stageIds.length === filterCount) {
    return {text: `${countText} on other stages`, actionLabel: 'Clear stages'};
  }
  return {
    text: `${countText} outside your filters`,
    actionLabel: 'Clear filters',
  };
}
