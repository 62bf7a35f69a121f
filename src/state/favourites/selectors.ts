import {createSelector} from '@reduxjs/toolkit';

import {selectFestivalId} from '../festival/selectors';
import type {RootState} from '../types';

function selectAddedAtBySetId(
  state: RootState,
): Record<string, number> | undefined {
  const festivalId = selectFestivalId(state);
  return festivalId === null
    ? undefined
    : state.favourites.byFestivalId[festivalId]?.addedAtBySetId;
}

export const selectFavouriteSetIds = createSelector(
  [selectAddedAtBySetId],
  (addedAtBySetId): ReadonlySet<string> =>
    new Set(Object.keys(addedAtBySetId ?? {})),
);

export function selectIsFavourite(state: RootState, setId: string): boolean {
  return selectFavouriteSetIds(state).has(setId);
}
