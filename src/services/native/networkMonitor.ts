import NetInfo from '@react-native-community/netinfo';

import type {Monitor} from '../deviceServices';

export function createNetworkMonitor(): Monitor<boolean> {
  // Only `isConnected` is read, and on iOS the reachability probe repeats every 5 s without signal.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener => {
      // Otherwise a new listener receives only the value of the last event.
      NetInfo.refresh();
      // `isConnected` is null while unknown, which must not block requests.
      return NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected ?? true),
      );
    },
  };
}
