import {nanoid} from '@reduxjs/toolkit';

import type {LatLng} from '../../../domain/geo/coordinates';
import {getDraftContent} from '../../../domain/pins/pinDraft';
import {PIN_LIFETIME_MS} from '../../../domain/pins/schemas';
import {selectFestivalId} from '../festival/selectors';
import {navigationRequested} from '../navigation/slice';
import type {AppThunk} from '../types';
import {
  ownPinChanged,
  pinDraftClosed,
  pinDraftOpened,
  selectPinDraft,
} from './slice';

/** Opens the Map with the composer at `point`. */
export function startPinDraft({
  point,
  setId,
}: {
  point: LatLng;
  setId?: string;
}): AppThunk {
  return dispatch => {
    dispatch(navigationRequested({screen: 'Map', selection: null}));
    dispatch(
      pinDraftOpened({
        mode: 'new',
        point,
        note: '',
        meeting: null,
        setId: setId ?? null,
      }),
    );
  };
}

export function submitPinDraft(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const draft = selectPinDraft(getState());
    const festivalId = selectFestivalId(getState());
    if (!draft || festivalId === null) {
      return;
    }
    const nowMs = clock.getNowMs();
    const pin = {
      ...getDraftContent(draft, nowMs),
      id: nanoid(),
      festivalId,
      createdAt: nowMs,
      expiresAt: nowMs + PIN_LIFETIME_MS,
    };
    dispatch(ownPinChanged({pin, nowMs}));
    dispatch(pinDraftClosed());
  };
}
