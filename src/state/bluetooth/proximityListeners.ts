import {getPulseIntervalMs} from '../../../domain/bluetooth/proximityMeter';
import type {Unsubscribe} from '../../services/subscription';
import {selectIsSessionOnline} from '../account/selectors';
import {pushMessageReceived} from '../account/slice';
import {selectFriendsByUid} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {showNotification} from '../notifications/thunks';
import {retryWithBackoff} from '../sync/retryWithBackoff';
import type {AppThunk} from '../types';
import {selectSearchedFriendUid} from './selectors';
import {selectProximityMeter} from './slice';

function startHapticPulses({services, getState}: ListenerContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function triggerPulse(): void {
    const level = selectProximityMeter(getState()).level ?? 0;
    timer = setTimeout(triggerPulse, getPulseIntervalMs(level));
    services.haptics.triggerHaptic('pulse');
  }
  triggerPulse();
  return () => clearTimeout(timer);
}

function showSearchNotification(senderUid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const friend = selectFriendsByUid(getState()).get(senderUid);
    // A friend who answers the user's own search sends this message too.
    if (!friend || selectSearchedFriendUid(getState()) === senderUid) {
      return;
    }
    await dispatch(
      showNotification({
        id: `proximitySearch/${senderUid}`,
        channel: 'friends',
        title: `${friend.displayName} is looking for you`,
        body: 'Open Find Nearby, so your phones can find each other.',
        target: {screen: 'Proximity', friendUid: senderUid},
      }),
    );
  };
}

export function startProximityListeners(context: ListenerContext): void {
  const {services, dispatch, watchState, runWhile, startListening, startTask} =
    context;

  runWhile(
    state => selectSearchedFriendUid(state) !== null,
    () => {
      services.display.setKeepAwake(true);
      return () => services.display.setKeepAwake(false);
    },
  );

  runWhile(
    state => selectProximityMeter(state).level !== null,
    () => startHapticPulses(context),
  );

  watchState(
    state =>
      selectIsSessionOnline(state) ? selectSearchedFriendUid(state) : null,
    friendUid =>
      friendUid === null
        ? undefined
        : startTask('notifyFriend', signal =>
            retryWithBackoff(
              () => services.proximity.notifyFriend(friendUid),
              signal,
            ),
          ),
  );

  startListening({
    actionCreator: pushMessageReceived,
    effect: async ({payload: {kind, senderUid}}) => {
      if (kind === 'proximitySearch') {
        await dispatch(showSearchNotification(senderUid));
      }
    },
  });
}
