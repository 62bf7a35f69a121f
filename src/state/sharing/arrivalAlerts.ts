import type {PushMessage} from '../../../domain/push/schemas';
import type {LocalNotification} from '../../services/deviceServices';
import {pushMessageReceived} from '../account/slice';
import {selectFestivalId, selectPack} from '../festival/selectors';
import {selectFriendsByUid} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {showNotification} from '../notifications/thunks';
import {selectSettings} from '../settings/slice';
import type {RootState} from '../types';
import {selectIsSharingEnabled} from './selectors';

function selectArrivalNotification(
  state: RootState,
  message: PushMessage,
): LocalNotification | null {
  if (
    message.kind !== 'arrival' ||
    message.festivalId !== selectFestivalId(state) ||
    !selectSettings(state).arrivalAlerts ||
    !selectIsSharingEnabled(state)
  ) {
    return null;
  }
  const friend = selectFriendsByUid(state).get(message.senderUid);
  const stage = selectPack(state)?.stages.find(
    ({id}) => id === message.stageId,
  );
  if (!friend || !stage) {
    return null;
  }
  return {
    id: `arrival/${friend.uid}`,
    channel: 'friends',
    title: `${friend.displayName} arrived at ${stage.name}`,
    body: 'See where they are on the map.',
    target: {screen: 'Map', selection: {kind: 'friend', uid: friend.uid}},
  };
}

export function startArrivalAlerts({startListening}: ListenerContext): void {
  startListening({
    actionCreator: pushMessageReceived,
    effect: async ({payload: message}, {dispatch, getState}) => {
      const notification = selectArrivalNotification(getState(), message);
      if (notification) {
        await dispatch(showNotification(notification));
      }
    },
  });
}
