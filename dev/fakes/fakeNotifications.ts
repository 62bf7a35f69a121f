import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/deviceServices';
import type {NavigationTarget} from '../../src/services/navigationTarget';
import {
  createEmitter,
  createObservableValue,
  type ObservableValue,
} from './observable';

export interface FakeNotifications extends NotificationService {
  /** Every notification shown so far, oldest first. */
  shown: ObservableValue<LocalNotification[]>;
  scheduled: ObservableValue<ScheduledNotification[]>;
  /** Shows the scheduled notifications whose `triggerAt` has passed. */
  showDueNotifications(): void;
  pressNotification(notification: LocalNotification): void;
}

export function createFakeNotifications(): FakeNotifications {
  const shown = createObservableValue<LocalNotification[]>([]);
  const scheduled = createObservableValue<ScheduledNotification[]>([]);
  const presses = createEmitter<NavigationTarget>();

  function removeScheduled(ids: string[]): void {
    scheduled.setValue(
      scheduled.getValue().filter(({id}) => !ids.includes(id)),
    );
  }

  return {
    shown,
    scheduled,
    showDueNotifications: () => {
      const dueNotifications = scheduled
        .getValue()
        .filter(({triggerAt}) => triggerAt <= Date.now());
      if (dueNotifications.length > 0) {
        removeScheduled(dueNotifications.map(({id}) => id));
        shown.setValue([...shown.getValue(), ...dueNotifications]);
      }
    },
    pressNotification: ({target}) => presses.emitValue(target),
    showNotification: async notification =>
      shown.setValue([...shown.getValue(), notification]),
    scheduleNotification: async notification => {
      if (notification.triggerAt <= Date.now()) {
        throw new Error(
          `triggerAt ${notification.triggerAt} is not in the future`,
        );
      }
      removeScheduled([notification.id]);
      scheduled.setValue([...scheduled.getValue(), notification]);
    },
    listScheduledIds: async () => scheduled.getValue().map(({id}) => id),
    cancelScheduled: async ids => removeScheduled(ids),
    clearNotifications: async () => {
      scheduled.setValue([]);
      shown.setValue([]);
    },
    onPress: presses.subscribe,
  };
}
