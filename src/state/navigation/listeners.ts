import type {ListenerContext} from '../listenerContext';
import {navigationRequested} from './slice';

export function startNavigationListeners({
  services,
  dispatch,
  addCleanup,
}: ListenerContext): void {
  addCleanup(
    services.notifications.onPress(target =>
      dispatch(navigationRequested(target)),
    ),
  );
}
