import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {startCommandUpload} from './commandUpload';
import {startFriendNotifications} from './notifications';
import {linksReceived} from './slice';

export function startFriendsListeners(context: ListenerContext): void {
  startServerSubscription(context, {
    subscribe: context.services.friends.watchLinks,
    onData: links => context.dispatch(linksReceived(links)),
  });
  startCommandUpload(context);
  startFriendNotifications(context);
}
