import {createSelector} from '@reduxjs/toolkit';

import {
  buildSearchRows,
  listSearchEntries,
  type SearchEntry,
} from '../../../domain/lineup/searchList';
import {filterEntries} from '../../../domain/lineup/setFilters';
import {searchArtists} from '../../../domain/search/searchArtists';
import {createSearchIndex} from '../../../domain/search/searchIndex';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectArtists,
  selectLineupIndex,
  selectSetsByArtistId,
} from '../festival/selectors';
import {selectFriendsBySetId} from '../friendPlans/selectors';
import type {RootState} from '../types';
import {createLatestSelector} from './createLatestSelector';
import {selectLineupDays} from './daySelectors';
import {selectFilters, selectLineupView, selectQuery} from './slice';

/** The query waits while the Timeline or the Grid is shown. */
export function selectIsSearching(state: RootState): boolean {
  return selectLineupView(state) === 'list' && selectQuery(state).trim() !== '';
}

export const selectSearchIndex = createSelector(
  [selectArtists],
  createSearchIndex,
);

const selectArtistMatches = createLatestSelector(
  [selectSearchIndex, selectQuery],
  searchArtists,
);

export function selectHasOnlyCloseMatches(state: RootState): boolean {
  return selectArtistMatches(state)[0]?.kind === 'close';
}

/** The sets that match the query on any day, before filters. */
export const selectSearchEntries = createLatestSelector(
  [selectArtistMatches, selectSetsByArtistId, selectLineupIndex],
  listSearchEntries,
);

export const selectFilteredSearchEntries = createLatestSelector(
  [selectSearchEntries, selectFilters, selectFriendsBySetId],
  filterEntries<SearchEntry>,
);

export const selectSearchRows = createLatestSelector(
  [
    selectQuery,
    selectFilteredSearchEntries,
    selectLineupDays,
    selectNowMinuteMs,
  ],
  buildSearchRows,
);
