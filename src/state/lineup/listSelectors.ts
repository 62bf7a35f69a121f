import {createSelector} from '@reduxjs/toolkit';

import {
  getLineupEntry,
  type LineupEntry,
} from '../../../domain/festival/lineupEntry';
import {buildDayList, type DayList} from '../../../domain/lineup/dayList';
import {
  countSetsByGenre,
  listGenreOptions,
  listGenres,
  listStageOptions,
} from '../../../domain/lineup/filterOptions';
import {
  findFilterSuggestions,
  listFilterSuggestions,
} from '../../../domain/lineup/filterSuggestions';
import type {LineupDay} from '../../../domain/lineup/lineupDays';
import {
  countFilters,
  filterEntries,
  matchesFilters,
  NO_FILTERS,
} from '../../../domain/lineup/setFilters';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectArtists,
  selectFestival,
  selectLineupIndex,
  selectStages,
} from '../festival/selectors';
import {selectFriendsBySetId} from '../friendPlans/selectors';
import type {RootState} from '../types';
import {createLatestSelector} from './createLatestSelector';
import {selectDayEntries, selectLineupDays} from './daySelectors';
import {
  selectFilteredSearchEntries,
  selectIsSearching,
  selectSearchEntries,
} from './searchSelectors';
import {selectFilters, selectQuery} from './slice';

const EMPTY_DAY_LIST: DayList = {rows: [], nowIndex: null, onNowCount: 0};

export function selectFilterCount(state: RootState): number {
  return countFilters(selectFilters(state));
}

export function selectMatchesFilters(
  state: RootState,
  entry: LineupEntry,
): boolean {
  return matchesFilters(
    entry,
    selectFilters(state),
    selectFriendsBySetId(state),
  );
}

/** What the filters apply to: the search results, or else the shown day. */
function selectUnfilteredEntries(state: RootState): readonly LineupEntry[] {
  return selectIsSearching(state)
    ? selectSearchEntries(state)
    : selectDayEntries(state);
}

const selectFilteredDayEntries = createLatestSelector(
  [selectDayEntries, selectFilters, selectFriendsBySetId],
  filterEntries<LineupEntry>,
);

export function selectShownSetCount(state: RootState): number {
  return selectIsSearching(state)
    ? selectFilteredSearchEntries(state).length
    : selectFilteredDayEntries(state).length;
}

export function selectHiddenSetCount(state: RootState): number {
  return selectUnfilteredEntries(state).length - selectShownSetCount(state);
}

export const selectDayList = createLatestSelector(
  [selectFestival, selectFilteredDayEntries, selectNowMinuteMs],
  (festival, entries, nowMs): DayList =>
    festival ? buildDayList(festival, entries, nowMs) : EMPTY_DAY_LIST,
);

/** The stage filter chooses the grid's columns; the other filters only dim its cells. */
export const selectGridEntries = createSelector(
  [selectDayEntries, (state: RootState) => selectFilters(state).stageIds],
  (entries, stageIds) =>
    filterEntries(entries, {...NO_FILTERS, stageIds}, new Set()),
);

/** The first day on which the filters match a set that is not over. */
export const selectNextMatchingDay = createLatestSelector(
  [
    selectLineupDays,
    selectLineupIndex,
    selectFilters,
    selectFriendsBySetId,
    selectNowMinuteMs,
  ],
  (days, index, filters, friendsBySetId, nowMs): LineupDay | null =>
    days.find(day =>
      day.sets.some(
        set =>
          set.end > nowMs &&
          matchesFilters(getLineupEntry(index, set), filters, friendsBySetId),
      ),
    ) ?? null,
);

const selectGenres = createSelector([selectArtists], listGenres);

const selectAllSuggestions = createSelector(
  [selectGenres, selectStages],
  listFilterSuggestions,
);

export const selectFilterSuggestions = createLatestSelector(
  [selectAllSuggestions, selectQuery],
  findFilterSuggestions,
);

/** Independent of the selected genres, so that toggling one does not count again. */
const selectSetCountsByGenre = createLatestSelector(
  [
    selectUnfilteredEntries,
    (state: RootState) => selectFilters(state).stageIds,
    (state: RootState) => selectFilters(state).isFriendsOnly,
    selectFriendsBySetId,
  ],
  (entries, stageIds, isFriendsOnly, friendsBySetId) =>
    countSetsByGenre(
      filterEntries(
        entries,
        {genres: [], stageIds, isFriendsOnly},
        friendsBySetId,
      ),
    ),
);

export const selectGenreOptions = createLatestSelector(
  [
    selectGenres,
    selectSetCountsByGenre,
    (state: RootState) => selectFilters(state).genres,
  ],
  listGenreOptions,
);

export const selectStageOptions = createSelector(
  [selectStages, selectUnfilteredEntries, selectFilters, selectFriendsBySetId],
  (stages, entries, filters, friendsBySetId) =>
    listStageOptions(
      stages,
      filterEntries(entries, {...filters, stageIds: []}, friendsBySetId),
      filters.stageIds,
    ),
);
