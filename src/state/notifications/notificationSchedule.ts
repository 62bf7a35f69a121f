import {containsTime, MINUTE_MS} from '../../../domain/time/units';
import type {ScheduledNotification} from '../../services/deviceServices';
import {selectIsDeletionPending} from '../account/selectors';
import {selectPermissionStatus, selectServerOffsetMs} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {AppSelector, RootState} from '../types';

/** Android delivers an inexact alarm minutes late. */
const MAX_DELIVERY_DELAY_MS = 15 * MINUTE_MS;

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
  const requestsById = new Map<string, ScheduledNotification>();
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

  /** A notification leaves the selected list at its `triggerAt`, before the system has shown it. */
  function isAwaitingDelivery(id: string): boolean {
    const start = requestsById.get(id)?.triggerAt;
    const phoneTimeMs = clock.getNowMs() - clock.getServerOffsetMs();
    return (
      start !== undefined &&
      containsTime({start, end: start + MAX_DELIVERY_DELAY_MS}, phoneTimeMs)
    );
  }

  async function updateSchedule(): Promise<void> {
    const pendingIds = (await notifications.listScheduledIds()).filter(id =>
      id.startsWith(idPrefix),
    );
    const expected = (selectAllowedNotifications(getState()) ?? []).filter(
      ({triggerAt}) => triggerAt > clock.getNowMs(),
    );
    const obsoleteIds = pendingIds.filter(
      id =>
        !isAwaitingDelivery(id) &&
        !expected.some(notification => notification.id === id),
    );
    if (obsoleteIds.length > 0) {
      await notifications.cancelScheduled(obsoleteIds);
    }
    for (const notification of expected) {
      const request = {
        ...notification,
        triggerAt: notification.triggerAt - clock.getServerOffsetMs(),
      };
      const isCurrent =
        pendingIds.includes(request.id) &&
        JSON.stringify(requestsById.get(request.id)) ===
          JSON.stringify(request);
      if (!isCurrent && notification.triggerAt > clock.getNowMs()) {
        await notifications.scheduleNotification(request);
        requestsById.set(request.id, request);
      }
    }
  }

  function enqueueUpdate(): void {
    if (selectAllowedNotifications(getState())) {
      lastUpdate = lastUpdate
        .then(updateSchedule)
        .catch(error =>
          crashReporter.reportError(error, 'updateNotificationSchedule'),
        );
    }
  }

  watchState(selectAllowedNotifications, enqueueUpdate);
  watchState(selectServerOffsetMs, enqueueUpdate);
}
