import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';

import type {NotificationChannel} from '../../deviceServices';

type ChannelId = NotificationChannel | 'sharing';

const ICON_COLOR = '#2853C6';

const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  reminders: {
    name: 'Reminders',
    description: 'When it’s time to leave for a set or a meeting',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  lineup: {
    name: 'Lineup changes',
    description: 'When a starred set moves or is cancelled',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  friends: {
    name: 'Friends',
    description: 'Requests, Meet Here pins and arrivals at your stage',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  sharing: {
    name: 'Location sharing',
    description: 'Shown while location sharing is on',
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  },
};

/** Idempotent, and does nothing on iOS. */
export async function createChannel(channelId: ChannelId): Promise<void> {
  await notifee.createChannel({id: channelId, ...CHANNELS[channelId]});
}

export function buildAndroidOptions(channelId: ChannelId): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
    // Without this action, a press does not open the app.
    pressAction: {id: 'default'},
  };
}
