import type {ListenerContext} from '../listenerContext';
import {startServerSubscription} from '../sync/serverSubscription';
import {proximityKeysReceived} from './slice';

/** Runs for the whole session, so that the keys are stored before the connection is lost. */
export function startKeySync(context: ListenerContext): void {
  const {services, dispatch} = context;

  startServerSubscription(context, {
    subscribe: services.proximity.watchKeys,
    onData: keys => dispatch(proximityKeysReceived(keys)),
  });
}
