import {createSelector} from '@reduxjs/toolkit';

import {
  getLineupEntry,
  type LineupEntry,
} from '../../../domain/festival/lineupEntry';
import {buildDayList, type DayList} from '../../../domain/lineup/dayList';
import {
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
import {selectIsSearching, selectSearchEntries} from './searchSelectors';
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

export const selectShownSetCount = createSelector(
  [selectUnfilteredEntries, selectFilters, selectFriendsBySetId],
  (entries, filters, friendsBySetId) =>
    filterEntries(entries, filters, friendsBySetId).length,
);

export function selectHiddenSetCount(state: RootState): number {
  return selectUnfilteredEntries(state).length - selectShownSetCount(state);
}

export const selectDayList = createLatestSelector(
  [
    selectFestival,
    selectDayEntries,
    selectFilters,
    selectFriendsBySetId,
    selectNowMinuteMs,
  ],
  (festival, entries, filters, friendsBySetId, nowMs): DayList =>
    festival
      ? buildDayList(
          festival,
          filterEntries(entries, filters, friendsBySetId),
          nowMs,
        )
      : EMPTY_DAY_LIST,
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

export const selectGenreOptions = createSelector(
  [selectGenres, selectUnfilteredEntries, selectFilters, selectFriendsBySetId],
  (genres, entries, filters, friendsBySetId) =>
    listGenreOptions(
      genres,
      filterEntries(entries, {...filters, genres: []}, friendsBySetId),
      filters.genres,
    ),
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
