import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {linksReceived} from './slice';

export function startFriendsListeners(context: ListenerContext): void {
  startServerSubscription(context, {
    subscribe: context.services.friends.watchLinks,
    onData: links => context.dispatch(linksReceived(links)),
  });
}
