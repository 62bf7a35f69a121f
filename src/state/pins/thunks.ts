import {nanoid} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {LatLng} from '../../../domain/geo/coordinates';
import {
  getDraftContent,
  normalizeNote,
  type PinDraft,
} from '../../../domain/pins/pinDraft';
import {formatPinMessage} from '../../../domain/pins/pinText';
import {type MeetPin, PIN_LIFETIME_MS} from '../../../domain/pins/schemas';
import {shareText} from '../device/thunks';
import {selectFestivalId, selectPack} from '../festival/selectors';
import {selectionChanged} from '../map/slice';
import {navigationRequested} from '../navigation/slice';
import {showUndoToast} from '../toast/slice';
import type {AppThunk} from '../types';
import {
  ownPinChanged,
  pinDraftClosed,
  pinDraftOpened,
  selectPinDraft,
} from './slice';
import type {OwnPin} from './storedPins';

const CHANGE_MESSAGES: Record<PinDraft['mode'], string> = {
  new: 'Earlier pin replaced',
  edit: 'Pin updated',
  move: 'Pin moved',
};

/** Opens the Map with the composer at `point`. The note of a draft that is still open is kept. */
export function startPinDraft({
  point,
  setId,
}: {
  point: LatLng;
  setId?: string;
}): AppThunk {
  return (dispatch, getState) => {
    const note = selectPinDraft(getState())?.note ?? '';
    dispatch(navigationRequested({screen: 'Map', selection: null}));
    dispatch(
      pinDraftOpened({
        mode: 'new',
        point,
        note,
        meeting: null,
        setId: setId ?? null,
      }),
    );
  };
}

export function startPinChange(
  {lat, lng, note, meetAt}: MeetPin,
  mode: 'edit' | 'move',
): AppThunk {
  return dispatch => {
    const meeting = meetAt === null ? null : {label: null, meetAt};
    dispatch(
      pinDraftOpened({mode, point: {lat, lng}, note, meeting, setId: null}),
    );
  };
}

/** Offers Undo when typed text would be lost. */
export function discardPinDraft(): AppThunk {
  return (dispatch, getState) => {
    const {draft, ownPin} = getState().pins;
    if (!draft) {
      return;
    }
    dispatch(pinDraftClosed());
    const savedNote = draft.mode === 'new' ? '' : ownPin?.note;
    if (normalizeNote(draft.note) !== savedNote) {
      dispatch(showUndoToast('Note discarded', pinDraftOpened(draft)));
    }
  };
}

/** Offers Undo with `message` when there was a pin before. */
function changeOwnPin(pin: OwnPin | null, message: string): AppThunk {
  return (dispatch, getState, {clock}) => {
    const previousPin = getState().pins.ownPin;
    if (shallowEqual(pin, previousPin)) {
      return;
    }
    const nowMs = clock.getNowMs();
    dispatch(ownPinChanged({pin, nowMs}));
    if (previousPin) {
      const action = ownPinChanged({pin: previousPin, nowMs});
      dispatch(showUndoToast(message, action));
    }
  };
}

export function submitPinDraft(): AppThunk {
  return (dispatch, getState, {clock, haptics}) => {
    const {draft, ownPin} = getState().pins;
    const festivalId = selectFestivalId(getState());
    if (!draft || festivalId === null) {
      return;
    }
    const nowMs = clock.getNowMs();
    const basePin =
      ownPin && draft.mode !== 'new'
        ? ownPin
        : {
            id: nanoid(),
            festivalId,
            createdAt: nowMs,
            expiresAt: nowMs + PIN_LIFETIME_MS,
          };
    const pin = {...basePin, ...getDraftContent(draft, basePin.createdAt)};
    dispatch(changeOwnPin(pin, CHANGE_MESSAGES[draft.mode]));
    dispatch(pinDraftClosed());
    dispatch(selectionChanged({kind: 'ownPin'}));
    haptics.triggerHaptic('tick');
  };
}

export function removeOwnPin(): AppThunk {
  return dispatch => {
    dispatch(selectionChanged(null));
    dispatch(changeOwnPin(null, 'Pin removed'));
  };
}

/** Repeats an upload that the server refused, under a new revision. */
export function resendOwnPin(): AppThunk {
  return (dispatch, getState, {clock}) => {
    dispatch(
      ownPinChanged({pin: getState().pins.ownPin, nowMs: clock.getNowMs()}),
    );
  };
}

export function sendPinAsText(pin: MeetPin): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pack = selectPack(getState());
    if (pack) {
      const text = formatPinMessage(pack, pin);
      await dispatch(shareText(text, 'Couldn’t share the pin. Try again.'));
    }
  };
}
