import {getDistanceM} from '../../../domain/geo/coordinates';
import {hashPin} from '../../../domain/pins/pinHash';
import {
  getProgressUpdate,
  isAtPin,
  type ReplyProgress,
  type ReplyStatus,
} from '../../../domain/pins/pinReplies';
import type {MeetPin} from '../../../domain/pins/schemas';
import type {ListenerContext} from '../listenerContext';
import {positionReceived} from '../location/slice';
import {selectWalkTo} from '../map/selectors';
import {selectMapSelection} from '../map/slice';
import {selectVisibleRouteName} from '../navigation/selectors';
import {selectIsSharingActive} from '../sharing/activeSharing';
import type {AppThunk, RootState} from '../types';
import {watchPinUpdates} from './pinChanges';
import {selectIsPinUnseen} from './replySelectors';
import {selectFriendActivePins, selectFriendPin} from './selectors';
import {ownReplyChanged, selectOwnReply, selectPinDraft} from './slice';
import type {OwnReply} from './storedPins';

function sendReply(
  pin: MeetPin,
  status: ReplyStatus,
  canSendWalk: boolean,
): AppThunk {
  return (dispatch, getState, {clock}) => {
    const walk =
      status === 'enRoute' && canSendWalk
        ? selectWalkTo(getState(), pin)
        : null;
    const reply = {
      pinOwnerUid: pin.ownerUid,
      pinId: pin.id,
      pinHash: hashPin(pin),
      status,
      walkMinutes: walk?.minutes ?? null,
      at: clock.getNowMs(),
    };
    dispatch(ownReplyChanged({reply, expiresAt: pin.expiresAt}));
  };
}

/**
 * Sends the user's reply. With sharing off, nothing else sends a walking time, since a series of
 * them reveals a position.
 */
export function replyToPin(pin: MeetPin, status: ReplyStatus): AppThunk {
  return sendReply(pin, status, true);
}

/** Keeps `pinHash`, since the user has not looked at the pin. */
function updateProgress(
  {reply, expiresAt}: OwnReply,
  progress: ReplyProgress,
): AppThunk {
  return dispatch => {
    dispatch(ownReplyChanged({reply: {...reply, ...progress}, expiresAt}));
  };
}

/** The friend's pin whose sheet the user is looking at. */
function selectViewedPin(state: RootState): MeetPin | undefined {
  const selection = selectMapSelection(state);
  const isSheetVisible =
    selectVisibleRouteName(state) === 'Map' && !selectPinDraft(state);
  return isSheetVisible && selection?.kind === 'pin'
    ? selectFriendPin(state, selection.ownerUid)?.pin
    : undefined;
}

function markPinSeen(pin: MeetPin): AppThunk {
  return (dispatch, getState) => {
    const reply = selectOwnReply(getState(), pin)?.reply;
    if (selectIsPinUnseen(getState(), pin)) {
      const canSendWalk = selectIsSharingActive(getState());
      dispatch(sendReply(pin, reply?.status ?? 'seen', canSendWalk));
    }
  };
}

function reportWalkProgress(pin: MeetPin): AppThunk {
  return (dispatch, getState, {clock}) => {
    const ownReply = selectOwnReply(getState(), pin);
    if (ownReply?.reply.status !== 'enRoute') {
      return;
    }
    const walk = selectWalkTo(getState(), pin);
    const progress =
      walk &&
      getProgressUpdate(ownReply.reply, pin.meetAt, walk, clock.getNowMs());
    if (progress) {
      dispatch(updateProgress(ownReply, progress));
    }
  };
}

function withdrawArrival(pin: MeetPin): AppThunk {
  return (dispatch, getState, {clock}) => {
    const ownReply = selectOwnReply(getState(), pin);
    if (ownReply?.reply.status === 'arrived') {
      dispatch(
        updateProgress(ownReply, {
          status: 'seen',
          walkMinutes: null,
          at: clock.getNowMs(),
        }),
      );
    }
  };
}

/** Keeps the user's replies true as they open pins, as they walk, and as pins move. */
export function startReplyUpdates(context: ListenerContext): void {
  const {dispatch, getState, watchState, startListening} = context;

  watchPinUpdates(context, ({pin}, previousPin) => {
    if (!isAtPin(getDistanceM(previousPin, pin))) {
      dispatch(withdrawArrival(pin));
    }
  });

  watchState(selectViewedPin, pin => {
    if (pin) {
      dispatch(markPinSeen(pin));
    }
  });

  startListening({
    predicate: (action, state) =>
      positionReceived.match(action) && selectIsSharingActive(state),
    effect: () => {
      for (const {pin} of selectFriendActivePins(getState())) {
        dispatch(reportWalkProgress(pin));
      }
    },
  });
}
