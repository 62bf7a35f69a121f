import {createSelector} from '@reduxjs/toolkit';

import {
  getLineupEntry,
  type LineupEntry,
} from '../../../domain/festival/lineupEntry';
import {sortEntries} from '../../../domain/lineup/dayList';
import {
  findDefaultDay,
  type LineupDay,
  listLineupDays,
} from '../../../domain/lineup/lineupDays';
import {containsTime} from '../../../domain/time/units';
import {selectNowMinuteMs} from '../device/slice';
import {
  selectFestivalDays,
  selectLineupIndex,
  selectSets,
} from '../festival/selectors';
import type {RootState} from '../types';
import {selectDaySelection} from './slice';

export const selectLineupDays = createSelector(
  [selectFestivalDays, selectSets],
  listLineupDays,
);

/** Null outside the festival, and on a day without sets. */
export function selectCurrentDay(state: RootState): LineupDay | null {
  const nowMs = selectNowMinuteMs(state);
  return selectLineupDays(state).find(day => containsTime(day, nowMs)) ?? null;
}

/** Null when the festival has no sets. */
export function selectShownDay(state: RootState): LineupDay | null {
  const days = selectLineupDays(state);
  const nowMs = selectNowMinuteMs(state);
  const selection = selectDaySelection(state);
  const selectedDay =
    selection && nowMs < selection.expiresAt
      ? days.find(day => day.date === selection.date)
      : null;
  return selectedDay ?? findDefaultDay(days, nowMs);
}

export function selectIsCurrentDayShown(state: RootState): boolean {
  return selectShownDay(state) === selectCurrentDay(state);
}

export const selectDayEntries = createSelector(
  [selectShownDay, selectLineupIndex],
  (day, index): LineupEntry[] =>
    sortEntries((day?.sets ?? []).map(set => getLineupEntry(index, set))),
);
