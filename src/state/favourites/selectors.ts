import {createSelector} from '@reduxjs/toolkit';

import {buildPlan, listDatedEntries} from '../../../domain/timeline/plan';
import type {DatedEntry} from '../../../domain/timeline/planModel';
import {
  selectFestival,
  selectFestivalId,
  selectLineupIndex,
  selectSetsById,
} from '../festival/selectors';
import type {RootState} from '../types';
import type {LocalList} from './localList';

function selectActiveList(state: RootState): LocalList | undefined {
  const festivalId = selectFestivalId(state);
  return festivalId === null
    ? undefined
    : state.favourites.byFestivalId[festivalId];
}

export const selectFavouriteSetIds = createSelector(
  [(state: RootState) => selectActiveList(state)?.addedAtBySetId],
  (addedAtBySetId): ReadonlySet<string> =>
    new Set(Object.keys(addedAtBySetId ?? {})),
);

export function selectIsFavourite(state: RootState, setId: string): boolean {
  return selectFavouriteSetIds(state).has(setId);
}

const selectFavouriteEntries = createSelector(
  [selectFestival, selectLineupIndex, selectSetsById, selectFavouriteSetIds],
  (festival, index, setsById, setIds): DatedEntry[] =>
    festival
      ? listDatedEntries(
          festival,
          index,
          [...setIds].flatMap(setId => setsById.get(setId) ?? []),
        )
      : [],
);

export const selectPlan = createSelector(
  [
    selectFavouriteEntries,
    (state: RootState) => selectActiveList(state)?.clashResolutions,
  ],
  (entries, resolutions) => buildPlan(entries, resolutions ?? []),
);
