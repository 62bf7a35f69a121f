import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {friendListsReceived} from './slice';

export function startFriendPlansListeners(context: ListenerContext): void {
  startServerSubscription(context, {
    subscribe: context.services.favourites.watchFriendFavourites,
    onData: lists => context.dispatch(friendListsReceived(lists)),
  });
}
