import {AppState, type AppStateStatus} from 'react-native';

import type {Monitor} from '../deviceServices';

// iOS reports `inactive` behind a permission prompt or Control Centre, where the app stays visible.
function isForeground(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createForegroundMonitor(): Monitor<boolean> {
  return {
    subscribe: listener => {
      let wasForeground = isForeground(AppState.currentState);
      const subscription = AppState.addEventListener('change', status => {
        if (isForeground(status) !== wasForeground) {
          wasForeground = !wasForeground;
          listener(wasForeground);
        }
      });
      listener(wasForeground);
      return () => subscription.remove();
    },
  };
}
