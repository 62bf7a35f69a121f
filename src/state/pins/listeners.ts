import type {ListenerContext} from '../listenerContext';
import {startPinCleanup} from './cleanup';
import {startPinLinks} from './links';
import {startPinNotifications} from './notifications';
import {startDepartureReminders} from './reminders';
import {startReplyUpdates} from './replies';
import {startSheetTransitions} from './sheetTransitions';
import {startPinSync} from './sync';

export function startPinsListeners(context: ListenerContext): void {
  startPinCleanup(context);
  startPinSync(context);
  startPinNotifications(context);
  startReplyUpdates(context);
  startDepartureReminders(context);
  startSheetTransitions(context);
  startPinLinks(context);
}
