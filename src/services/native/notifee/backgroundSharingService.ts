import notifee, {
  AndroidForegroundServiceType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {BackgroundSharingService} from '../../deviceServices';
import {buildAndroidOptions, createChannel} from './androidChannels';

export const STOP_SHARING_ACTION_ID = 'stopSharing';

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
  let finishTask: (() => void) | null = null;

  // Android runs JavaScript timers in the background only while this task is pending.
  notifee.registerForegroundService(async () => {
    if (isSessionActive) {
      await new Promise<void>(resolve => {
        finishTask = resolve;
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
      finishTask?.();
      await notifee.stopForegroundService();
    },
    onStopRequested,
  };
}
