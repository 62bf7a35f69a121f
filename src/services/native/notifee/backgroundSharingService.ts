import notifee, {
  AndroidForegroundServiceType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {SECOND_MS} from '../../../../domain/time/units';
import type {BackgroundSharingService} from '../../deviceServices';
import {buildAndroidOptions, createChannel} from './androidChannels';

export const STOP_SHARING_ACTION_ID = 'stopSharing';

/** Lets the request that deletes the stored fix finish: `fetch` settles through a timer. */
const STOP_GRACE_PERIOD_MS = 30 * SECOND_MS;

const SHARING_NOTIFICATION: Notification = {
  id: 'sharing',
  title: 'Location sharing is on',
  body: 'Friends can see where you are while you’re at the festival.',
  android: {
    ...buildAndroidOptions('sharing'),
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
    ongoing: true,
    autoCancel: false,
    actions: [
      {title: 'Stop sharing', pressAction: {id: STOP_SHARING_ACTION_ID}},
    ],
  },
};

export function createBackgroundSharingService(
  onStopRequested: BackgroundSharingService['onStopRequested'],
): BackgroundSharingService {
  let isSessionActive = false;
  let notifySessionStopped: (() => void) | null = null;

  // Android runs JavaScript timers in the background only while this task is pending.
  notifee.registerForegroundService(async () => {
    if (isSessionActive) {
      await new Promise<void>(resolve => {
        notifySessionStopped = resolve;
      });
      await new Promise<void>(resolve => {
        setTimeout(resolve, STOP_GRACE_PERIOD_MS);
      });
    }
  });

  return {
    startSession: async () => {
      // On iOS the location watch itself keeps the app running.
      if (Platform.OS !== 'android') {
        return;
      }
      isSessionActive = true;
      await createChannel('sharing');
      // `stopSession` can run while the channel is being created.
      if (isSessionActive) {
        await notifee.displayNotification(SHARING_NOTIFICATION);
      }
    },
    stopSession: async () => {
      isSessionActive = false;
      notifySessionStopped?.();
      await notifee.stopForegroundService();
    },
    onStopRequested,
  };
}
