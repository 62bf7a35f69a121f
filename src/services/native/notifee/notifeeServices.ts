import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type {DeviceServices} from '../../deviceServices';
import type {NavigationTarget} from '../../navigationTarget';
import {createBufferedEmitter} from '../bufferedEmitter';
import {
  createBackgroundSharingService,
  STOP_SHARING_ACTION_ID,
} from './backgroundSharingService';
import {parseNotificationData} from './notificationContent';
import {createNotificationService} from './notificationService';

/** Notifee accepts a single background handler, so both services take their events from here. */
export function createNotifeeServices(): Pick<
  DeviceServices,
  'backgroundSharing' | 'notifications'
> {
  const presses = createBufferedEmitter<NavigationTarget>();
  const stopRequests = createBufferedEmitter<void>();
  let lastPressedInstanceId: string | null = null;

  // The press that launches the app arrives as the initial notification, as an event, or as both.
  function handlePress(notification: Notification | undefined): void {
    const data = parseNotificationData(notification);
    if (data && data.instanceId !== lastPressedInstanceId) {
      lastPressedInstanceId = data.instanceId;
      presses.emitValue(data.target);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    } else if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === STOP_SHARING_ACTION_ID
    ) {
      stopRequests.emitValue();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(launchPress => handlePress(launchPress?.notification));

  return {
    backgroundSharing: createBackgroundSharingService(stopRequests.subscribe),
    notifications: createNotificationService(presses.subscribe),
  };
}
