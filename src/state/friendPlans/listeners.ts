import {selectFriends} from '../friends/selectors';
import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {friendListsReceived, friendPlansRemoved} from './slice';

/** Acts on removals only, because a new friend's list can arrive before their link. */
function clearPlansOfRemovedFriends({
  dispatch,
  watchState,
}: ListenerContext): void {
  let previousUids: string[] = [];
  watchState(selectFriends, friends => {
    const uids = friends.map(friend => friend.uid);
    const removedUids = previousUids.filter(uid => !uids.includes(uid));
    previousUids = uids;
    if (removedUids.length > 0) {
      dispatch(friendPlansRemoved(removedUids));
    }
  });
}

export function startFriendPlansListeners(context: ListenerContext): void {
  startServerSubscription(context, {
    subscribe: context.services.favourites.watchFriendFavourites,
    onData: lists => context.dispatch(friendListsReceived(lists)),
  });
  clearPlansOfRemovedFriends(context);
}
