import type {ScheduledNotification} from '../../services/deviceServices';
import {selectIsDeletionPending} from '../account/selectors';
import {selectPermissionStatus} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {AppSelector, RootState} from '../types';

interface NotificationSchedule {
  /** Every id in this schedule starts with it, and no other schedule's id does. */
  idPrefix: string;
  /** Must be memoised. `triggerAt` is server time; a time in the past is skipped. */
  selectNotifications: AppSelector<ScheduledNotification[]>;
}

/** Keeps the system's pending notifications with `idPrefix` equal to the selected list. */
export function startNotificationSchedule(
  {services, getState, watchState}: ListenerContext,
  {idPrefix, selectNotifications}: NotificationSchedule,
): void {
  const {clock, notifications, crashReporter} = services;
  const scheduledJsonById = new Map<string, string>();
  let lastUpdate = Promise.resolve();

  /** Null while the permission is unknown, so that a launch does not cancel pending notifications. */
  function selectAllowedNotifications(
    state: RootState,
  ): ScheduledNotification[] | null {
    const status = selectPermissionStatus(state, 'notifications');
    if (status === null) {
      return null;
    }
    return status === 'granted' && !selectIsDeletionPending(state)
      ? selectNotifications(state)
      : [];
  }

  async function updateSchedule(): Promise<void> {
    const pendingIds = (await notifications.listScheduledIds()).filter(id =>
      id.startsWith(idPrefix),
    );
    const expected = (selectAllowedNotifications(getState()) ?? []).filter(
      ({triggerAt}) => triggerAt > clock.getNowMs(),
    );
    const obsoleteIds = pendingIds.filter(
      id => !expected.some(notification => notification.id === id),
    );
    if (obsoleteIds.length > 0) {
      await notifications.cancelScheduled(obsoleteIds);
    }
    for (const notification of expected) {
      const request = {
        ...notification,
        triggerAt: notification.triggerAt - clock.getServerOffsetMs(),
      };
      const json = JSON.stringify(request);
      const isCurrent =
        pendingIds.includes(request.id) &&
        scheduledJsonById.get(request.id) === json;
      if (!isCurrent && notification.triggerAt > clock.getNowMs()) {
        await notifications.scheduleNotification(request);
        scheduledJsonById.set(request.id, json);
      }
    }
  }

  watchState(selectAllowedNotifications, allowedNotifications => {
    if (allowedNotifications) {
      lastUpdate = lastUpdate
        .then(updateSchedule)
        .catch(error =>
          crashReporter.reportError(error, 'updateNotificationSchedule'),
        );
    }
  });
}
