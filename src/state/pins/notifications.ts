import {describePin} from '../../../domain/pins/pinText';
import type {MeetPin} from '../../../domain/pins/schemas';
import {pushMessageReceived} from '../account/slice';
import {selectFestivalId, selectPack} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {showNotification} from '../notifications/thunks';
import type {RootState} from '../types';
import {watchPinUpdates} from './pinChanges';
import {
  type ActivePin,
  getPinTarget,
  selectFriendActivePins,
} from './selectors';
import {
  alertReceived,
  alertShown,
  selectOwnReply,
  selectPinAlert,
} from './slice';

/** A message and its pin arrive separately, in either order. True once both have. */
function selectIsAlertDue(state: RootState, pin: MeetPin): boolean {
  const alert = selectPinAlert(state, pin.ownerUid);
  if (!alert?.isPending || alert.pinId !== pin.id) {
    return false;
  }
  return (
    alert.notifiedPoint?.lat !== pin.lat || alert.notifiedPoint.lng !== pin.lng
  );
}

export function startPinNotifications(context: ListenerContext): void {
  const {dispatch, getState, watchState, startListening, startTask} = context;

  function showPinNotification(activePin: ActivePin, event: string): void {
    const pack = selectPack(getState());
    if (!pack) {
      return;
    }
    const {pin, ownerName} = activePin;
    startTask('showPinNotification', () =>
      dispatch(
        showNotification({
          id: `pin/${pin.ownerUid}`,
          channel: 'friends',
          title: `${ownerName} ${event}`,
          body: describePin(pack, pin),
          target: {screen: 'Map', selection: getPinTarget(activePin)},
        }),
      ),
    );
  }

  startListening({
    actionCreator: pushMessageReceived,
    effect: ({payload: message}) => {
      if (
        message.kind === 'pin' &&
        message.festivalId === selectFestivalId(getState())
      ) {
        dispatch(alertReceived(message));
      }
    },
  });

  watchState(
    state =>
      selectFriendActivePins(state).find(({pin}) =>
        selectIsAlertDue(state, pin),
      ),
    activePin => {
      if (activePin) {
        const alert = selectPinAlert(getState(), activePin.pin.ownerUid);
        dispatch(alertShown(activePin.pin));
        showPinNotification(
          activePin,
          alert?.isMoved ? 'moved their pin' : 'dropped a pin',
        );
      }
    },
  );

  // The server announces no edit, but someone on their way would otherwise arrive at the old time.
  watchPinUpdates(context, (activePin, previousPin) => {
    const {pin} = activePin;
    const isMoved = pin.lat !== previousPin.lat || pin.lng !== previousPin.lng;
    const isEnRoute =
      selectOwnReply(getState(), pin)?.reply.status === 'enRoute';
    if (pin.meetAt !== previousPin.meetAt && isEnRoute && !isMoved) {
      showPinNotification(activePin, 'changed the meeting time');
    }
  });
}
