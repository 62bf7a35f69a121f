import {AndroidStyle, type Notification} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {LocalNotification} from '../../deviceServices';
import {
  type NavigationTarget,
  navigationTargetSchema,
} from '../../navigationTarget';
import {buildAndroidOptions} from './androidChannels';

interface NotificationData {
  /** Distinguishes successive notifications that share an `id`. */
  instanceId: string;
  target: NavigationTarget;
}

/** Notifee renders the title and body as HTML on Android. */
function encodePlainText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

export function buildNotifeeNotification({
  id,
  channel,
  title,
  body,
  target,
}: LocalNotification): Notification {
  const text = encodePlainText(body);
  return {
    id,
    title: encodePlainText(title),
    body: text,
    // iOS stores `data` as a property list, which cannot hold the nulls of a target.
    data: {instanceId: `${id}@${Date.now()}`, target: JSON.stringify(target)},
    android: {
      ...buildAndroidOptions(channel),
      // Notifee rejects this style when its text is empty.
      ...(text !== '' && {style: {type: AndroidStyle.BIGTEXT, text}}),
    },
    ios: {sound: 'default'},
  };
}

/** Returns null for the sharing notification, and for a target that this app version lacks. */
export function parseNotificationData(
  notification: Notification | undefined,
): NotificationData | null {
  const {instanceId, target} = notification?.data ?? {};
  if (typeof instanceId !== 'string' || typeof target !== 'string') {
    return null;
  }
  const result = navigationTargetSchema.safeParse(JSON.parse(target));
  return result.success ? {instanceId, target: result.data} : null;
}
