import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {startCommandUpload} from './commandUpload';
import {startFriendNotifications} from './notifications';
import {selectFriends} from './selectors';
import {commandDequeued, friendsRemoved, linksReceived} from './slice';

/** Compares successive lists, because a new friend's documents can arrive before their link. */
function startRemovalDetection({dispatch, watchState}: ListenerContext): void {
  let previousUids: string[] = [];
  watchState(selectFriends, friends => {
    const uids = friends.map(friend => friend.uid);
    const removedUids = previousUids.filter(uid => !uids.includes(uid));
    previousUids = uids;
    if (removedUids.length > 0) {
      dispatch(friendsRemoved(removedUids));
    }
  });
}

export function startFriendsListeners(context: ListenerContext): void {
  startServerSubscription(context, {
    subscribe: context.services.friends.watchLinks,
    onData: links => context.dispatch(linksReceived(links)),
  });
  startRemovalDetection(context);
  startCommandUpload(context);
  startFriendNotifications(context);

  // An undone or refused removal has erased the friend's documents, and the server has no change to send.
  context.startListening({
    predicate: (action, state, previousState) =>
      commandDequeued.match(action) &&
      selectFriends(state).length > selectFriends(previousState).length,
    effect: () => context.services.connection.restartStreams(),
  });
}
