import {createSelector} from '@reduxjs/toolkit';

import {listReminders} from '../../../domain/timeline/reminders';
import type {ScheduledNotification} from '../../services/deviceServices';
import {selectNowMinuteMs} from '../device/slice';
import {selectFestival} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {startNotificationSchedule} from '../notifications/notificationSchedule';
import {selectSettings} from '../settings/slice';
import type {RootState} from '../types';
import {selectPlan} from './selectors';

const ID_PREFIX = 'setReminder/';
/** iOS keeps at most 64 pending notifications, and other features schedule some too. */
const MAX_REMINDER_COUNT = 50;

const selectReminders = createSelector(
  [
    selectFestival,
    selectPlan,
    (state: RootState) => selectSettings(state).reminderLeadMinutes,
  ],
  (festival, plan, leadMinutes): ScheduledNotification[] => {
    if (!festival || leadMinutes === null) {
      return [];
    }
    return listReminders(festival, plan, leadMinutes).map(
      ({setId, ...content}) => ({
        ...content,
        id: ID_PREFIX + setId,
        channel: 'reminders',
        target: {screen: 'SetDetails', setId},
      }),
    );
  },
);

const selectUpcomingReminders = createSelector(
  [selectReminders, selectNowMinuteMs],
  (reminders, nowMs) =>
    reminders
      .filter(({triggerAt}) => triggerAt > nowMs)
      .slice(0, MAX_REMINDER_COUNT),
);

export function selectHasUpcomingReminders(state: RootState): boolean {
  return selectUpcomingReminders(state).length > 0;
}

export function startReminderSchedule(context: ListenerContext): void {
  startNotificationSchedule(context, {
    idPrefix: ID_PREFIX,
    selectNotifications: selectUpcomingReminders,
  });
}
