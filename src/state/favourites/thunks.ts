import {selectFestivalId} from '../festival/selectors';
import type {AppThunk} from '../types';
import {selectIsFavourite} from './selectors';
import {favouriteChanged} from './slice';

export function toggleFavourite(setId: string): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const festivalId = selectFestivalId(getState());
    if (festivalId === null) {
      return;
    }
    const isFavourite = !selectIsFavourite(getState(), setId);
    dispatch(
      favouriteChanged({
        festivalId,
        setId,
        isFavourite,
        nowMs: clock.getNowMs(),
      }),
    );
    haptics.triggerHaptic('tick');
  };
}
