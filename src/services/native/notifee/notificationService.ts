import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';

import type {NotificationService} from '../../deviceServices';
import {createChannel} from './androidChannels';
import {buildNotifeeNotification} from './notificationContent';

/** Notifee silently drops an exact alarm when the user has revoked that permission. */
async function getAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createNotificationService(
  onPress: NotificationService['onPress'],
): NotificationService {
  return {
    showNotification: async notification => {
      await createChannel(notification.channel);
      await notifee.displayNotification(buildNotifeeNotification(notification));
    },
    scheduleNotification: async notification => {
      await createChannel(notification.channel);
      await notifee.createTriggerNotification(
        buildNotifeeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.triggerAt,
          alarmManager: {type: await getAlarmType()},
        },
      );
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
    clearNotifications: () => notifee.cancelAllNotifications(),
    onPress,
  };
}
