import {selectFriends, selectFriendsByUid} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {proximityKeyRemoved, proximityKeysReceived} from './slice';

/** Runs for the whole session, so that the keys are stored before the connection is lost. */
export function startKeySync(context: ListenerContext): void {
  const {services, dispatch, getState, watchState} = context;

  startServerSubscription(context, {
    subscribe: services.proximity.watchKeys,
    onData: keys => dispatch(proximityKeysReceived(keys)),
  });

  // A new friend's key can arrive before the link, so only the keys of former friends are removed.
  let previousFriends = selectFriends(getState());
  watchState(selectFriends, friends => {
    const friendsByUid = selectFriendsByUid(getState());
    previousFriends
      .filter(({uid}) => !friendsByUid.has(uid))
      .forEach(({uid}) => dispatch(proximityKeyRemoved(uid)));
    previousFriends = friends;
  });
}
