import type {PushMessage} from '../../../domain/push/schemas';
import {SECOND_MS} from '../../../domain/time/units';
import type {LocalNotification} from '../../services/deviceServices';
import {pushMessageReceived} from '../account/slice';
import type {ListenerContext} from '../listenerContext';
import {showNotification} from '../notifications/thunks';
import type {RootState} from '../types';
import {selectFriendsByUid, selectIncomingRequests} from './selectors';

const LINK_TIMEOUT_MS = 30 * SECOND_MS;

function selectRequestNotification(
  state: RootState,
  senderUid: string,
): LocalNotification | null {
  const request = selectIncomingRequests(state).find(
    ({peer}) => peer.uid === senderUid,
  );
  if (!request) {
    return null;
  }
  return {
    id: `friendRequest/${senderUid}`,
    channel: 'friends',
    title: `${request.peer.displayName} sent you a friend request`,
    body: 'Accept it to find each other on the map.',
    target: {screen: 'Friends'},
  };
}

function selectAcceptedNotification(
  state: RootState,
  senderUid: string,
): LocalNotification | null {
  const friend = selectFriendsByUid(state).get(senderUid);
  if (!friend) {
    return null;
  }
  return {
    id: `friendAccepted/${senderUid}`,
    channel: 'friends',
    title: `${friend.displayName} accepted your request`,
    body: 'You’re now friends on Pennant.',
    target: {screen: 'Friends'},
  };
}

function selectNotification(
  state: RootState,
  {kind, senderUid}: PushMessage,
): LocalNotification | null {
  return kind === 'friendRequest'
    ? selectRequestNotification(state, senderUid)
    : selectAcceptedNotification(state, senderUid);
}

export function startFriendNotifications({
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: pushMessageReceived,
    effect: async ({payload: message}, {condition, dispatch, getState}) => {
      if (
        message.kind !== 'friendRequest' &&
        message.kind !== 'friendAccepted'
      ) {
        return;
      }
      // The sender's name is in the link, which can arrive after the message.
      if (!selectNotification(getState(), message)) {
        await condition(
          (_action, state) => selectNotification(state, message) !== null,
          LINK_TIMEOUT_MS,
        );
      }
      const notification = selectNotification(getState(), message);
      if (notification) {
        await dispatch(showNotification(notification));
      }
    },
  });
}
