import type {FestivalPack} from '../../../domain/festival/schemas';
import {selectPlan} from '../favourites/selectors';
import {selectDayEntries} from '../lineup/daySelectors';
import type {AppThunk} from '../types';

/** Memoises the plan and the shown day of `pack` in a task each, so that `packLoaded` is a short task. */
export function precomputeSelectors(
  pack: FestivalPack,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {clock}) => {
    for (const selector of [selectPlan, selectDayEntries]) {
      await clock.waitForNextTask();
      const state = getState();
      selector({...state, festival: {...state.festival, pack}});
    }
    await clock.waitForNextTask();
  };
}
