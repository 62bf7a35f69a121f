import {formatSharedSet} from '../../../domain/lineup/setText';
import {
  getFestivalDate,
  getFestivalDay,
} from '../../../domain/time/festivalCalendar';
import {shareText} from '../device/thunks';
import {selectFestival, selectLineupEntry} from '../festival/selectors';
import {showErrorToast, showToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {daySelected} from './slice';

export function showDay(date: string): AppThunk {
  return (dispatch, getState, {clock}) => {
    const festival = selectFestival(getState());
    if (festival) {
      const currentDate = getFestivalDate(festival, clock.getNowMs());
      const expiresAt = getFestivalDay(festival, currentDate).end;
      dispatch(daySelected({date, expiresAt}));
    }
  };
}

export function openStreamingLink(setId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {links}) => {
    const url = selectLineupEntry(getState(), setId)?.artist.streamingUrl;
    if (!url) {
      dispatch(showToast({message: 'No link'}));
      return;
    }
    try {
      await links.openUrl(url);
    } catch {
      dispatch(showErrorToast('Couldn’t open that link.'));
    }
  };
}

export function shareSet(setId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const festival = selectFestival(getState());
    const entry = selectLineupEntry(getState(), setId);
    if (!festival || !entry) {
      return;
    }
    await dispatch(
      shareText(
        formatSharedSet(festival, entry),
        'Couldn’t share this set. Try again.',
      ),
    );
  };
}
