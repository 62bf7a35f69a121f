import {createSelector} from '@reduxjs/toolkit';

import {
  findDefaultDay,
  type LineupDay,
  listLineupDays,
} from '../../../domain/lineup/lineupDays';
import {selectNowMinuteMs} from '../device/slice';
import {selectFestivalDays, selectSets} from '../festival/selectors';
import type {RootState} from '../types';
import {selectDaySelection} from './slice';

export const selectLineupDays = createSelector(
  [selectFestivalDays, selectSets],
  listLineupDays,
);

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
