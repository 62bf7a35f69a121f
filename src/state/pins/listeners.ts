import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {friendPinsReceived} from './slice';

export function startPinsListeners(context: ListenerContext): void {
  const {services, dispatch} = context;
  startServerSubscription(context, {
    subscribe: services.pins.watchFriendPins,
    onData: pins =>
      dispatch(
        friendPinsReceived(
          pins.filter(pin => pin.expiresAt > services.clock.getNowMs()),
        ),
      ),
  });
}
