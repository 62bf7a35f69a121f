import type {UnknownAction} from '@reduxjs/toolkit';

import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import type {ClashResolution} from '../../../domain/timeline/clashResolution';
import {describeNewClashes} from '../../../domain/timeline/clashText';
import {
  formatDayAndTime,
  formatDayPlan,
} from '../../../domain/timeline/planText';
import {shareText} from '../device/thunks';
import {
  selectFestival,
  selectFestivalId,
  selectLineupEntry,
} from '../festival/selectors';
import {showToast, showUndoToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {selectSetClashes} from './clashSelectors';
import {selectIsFavourite, selectPlan} from './selectors';
import {clashResolutionsChanged, favouritesChanged} from './slice';

export function toggleFavourite(setId: string): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const festivalId = selectFestivalId(getState());
    const entry = selectLineupEntry(getState(), setId);
    if (festivalId === null || !entry) {
      return;
    }
    const createChange = (isFavourite: boolean): UnknownAction =>
      favouritesChanged({
        festivalId,
        isFavouriteBySetId: {[setId]: isFavourite},
        nowMs: clock.getNowMs(),
      });

    haptics.triggerHaptic('tick');
    if (selectIsFavourite(getState(), setId)) {
      dispatch(createChange(false));
      dispatch(
        showUndoToast(`Unstarred ${entry.artist.name}`, createChange(true)),
      );
      return;
    }
    dispatch(createChange(true));
    const message = describeNewClashes(
      selectSetClashes(getState(), setId),
      setId,
    );
    if (message !== null) {
      dispatch(showToast({message, tone: 'warning'}));
    }
  };
}

/** Moves the favourite from `current` to `replacement`, another set by the same artist. */
export function swapFavourite(
  current: LineupEntry,
  replacement: LineupEntry,
): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const festival = selectFestival(getState());
    if (!festival) {
      return;
    }
    const wasReplacementFavourite = selectIsFavourite(
      getState(),
      replacement.set.id,
    );
    const createChange = (isSwapped: boolean): UnknownAction =>
      favouritesChanged({
        festivalId: festival.id,
        isFavouriteBySetId: {
          [current.set.id]: !isSwapped,
          [replacement.set.id]: isSwapped || wasReplacementFavourite,
        },
        nowMs: clock.getNowMs(),
      });

    haptics.triggerHaptic('tick');
    dispatch(createChange(true));
    dispatch(
      showUndoToast(
        `Seeing ${current.artist.name} on ${formatDayAndTime(festival, replacement.set.start)}`,
        createChange(false),
      ),
    );
  };
}

export function saveClashResolutions(resolutions: ClashResolution[]): AppThunk {
  return (dispatch, getState, {haptics}) => {
    const festivalId = selectFestivalId(getState());
    if (festivalId !== null) {
      haptics.triggerHaptic('tick');
      dispatch(clashResolutionsChanged({festivalId, resolutions}));
    }
  };
}

export function shareDayPlan(date: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const festival = selectFestival(getState());
    if (festival) {
      const text = formatDayPlan(festival, selectPlan(getState()), date);
      await dispatch(shareText(text, 'Couldn’t share your plan. Try again.'));
    }
  };
}
