import {createSelector} from '@reduxjs/toolkit';

import {SECOND_MS} from '../../../domain/time/units';
import type {ScheduledNotification} from '../../services/deviceServices';
import {selectIsForeground} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import {startNotificationSchedule} from '../notifications/notificationSchedule';
import type {RootState} from '../types';
import {selectIsFixDeletionPending} from './activeSharing';

const WARNING_ID = 'fixDeletionQueued';
const WARNING_DELAY_MS = 30 * SECOND_MS;

const selectWarnings = createSelector(
  [
    selectIsFixDeletionPending,
    selectIsForeground,
    (state: RootState) => state.sharing.uploadsStoppedAt,
  ],
  (isDeletionPending, isForeground, stoppedAt): ScheduledNotification[] => {
    if (!isDeletionPending || isForeground || stoppedAt === null) {
      return [];
    }
    return [
      {
        id: WARNING_ID,
        channel: 'friends',
        title: 'Sharing stopped',
        body: 'Friends may still see your last position. Open Pennant when you have signal to remove it.',
        target: {screen: 'Friends'},
        triggerAt: stoppedAt + WARNING_DELAY_MS,
      },
    ];
  },
);

/** Once sharing stops, the system suspends the app's timers, so a failed deletion may get no retry. */
export function startDeletionWarning(context: ListenerContext): void {
  startNotificationSchedule(context, {
    idPrefix: WARNING_ID,
    selectNotifications: selectWarnings,
  });
}
