import {SECOND_MS} from '../../../domain/time/units';
import type {DocumentOwner} from '../../services/backendServices';
import {hasErrorCode} from '../../services/serviceError';
import type {ListenerContext} from '../listenerContext';
import {startRestore} from '../sync/restore';
import {startServerSubscription} from '../sync/serverSubscription';
import {startUploader} from '../sync/uploader';
import type {AppThunk} from '../types';
import {
  PIN_UPLOADER_NAME,
  REPLY_UPLOADER_NAME,
  selectPendingPinKey,
  selectPendingReplies,
  selectPendingRepliesKey,
} from './deliverySelectors';
import {
  friendPinsReceived,
  friendRepliesReceived,
  ownPinRestored,
  ownPinSynced,
  ownReplySynced,
  uploadDelayChanged,
} from './slice';

const DELAYED_UPLOAD_MS = 4 * SECOND_MS;

function uploadPin(owner: DocumentOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock, pins}) => {
    const {ownPin, revision} = getState().pins;
    // The connection can return in the background, where the expiry timer does not run.
    const pin = ownPin && ownPin.expiresAt > clock.getNowMs() ? ownPin : null;
    await pins.uploadPin(owner, pin && {...pin, ownerUid: owner.uid}, revision);
    dispatch(ownPinSynced({pin, revision}));
  };
}

/** In parallel, so that one refused reply does not block the others. */
function uploadReplies(owner: DocumentOwner): AppThunk<Promise<void>> {
  return async (dispatch, getState, {pins}) => {
    const results = await Promise.allSettled(
      selectPendingReplies(getState()).map(async ownReply => {
        const {reply, revision} = ownReply;
        await pins.uploadReply(owner, {...reply, uid: owner.uid}, revision);
        dispatch(ownReplySynced(ownReply));
      }),
    );
    const errors: unknown[] = results.flatMap(result =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    if (errors.length > 0) {
      // The uploader retries only after `unavailable`.
      throw (
        errors.find(error => hasErrorCode(error, 'unavailable')) ?? errors[0]
      );
    }
  };
}

export function startPinSync(context: ListenerContext): void {
  const {services, dispatch, runWhile} = context;

  startRestore(context, {
    name: 'restorePin',
    selectIsRestored: state => state.pins.isRestored,
    fetchValue: services.pins.getOwnPin,
    mergeValue: version => dispatch(ownPinRestored(version)),
  });
  startUploader(context, {
    name: PIN_UPLOADER_NAME,
    selectPendingKey: selectPendingPinKey,
    uploadValue: uploadPin,
    refusalMessage: 'Couldn’t update your pin for your friends.',
  });
  startUploader(context, {
    name: REPLY_UPLOADER_NAME,
    selectPendingKey: selectPendingRepliesKey,
    uploadValue: uploadReplies,
    refusalMessage: 'Couldn’t send your reply to a pin.',
  });

  // With one bar of signal, the system reports a connection while requests hang.
  runWhile(
    state =>
      selectPendingPinKey(state) !== null ||
      selectPendingRepliesKey(state) !== null,
    () => {
      dispatch(uploadDelayChanged(false));
      const timer = setTimeout(
        () => dispatch(uploadDelayChanged(true)),
        DELAYED_UPLOAD_MS,
      );
      return () => clearTimeout(timer);
    },
  );

  startServerSubscription(context, {
    subscribe: services.pins.watchFriendPins,
    onData: pins => {
      const nowMs = services.clock.getNowMs();
      dispatch(friendPinsReceived(pins.filter(pin => pin.expiresAt > nowMs)));
    },
  });
  startServerSubscription(context, {
    subscribe: services.pins.watchFriendReplies,
    onData: replies => dispatch(friendRepliesReceived(replies)),
  });
}
