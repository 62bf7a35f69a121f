import type {ListenerContext} from '../listenerContext';
import {startReminderSchedule} from './reminders';
import {startFavouritesRestore, startFavouritesUploaders} from './sync';

export function startFavouritesListeners(context: ListenerContext): void {
  startFavouritesRestore(context);
  startFavouritesUploaders(context);
  startReminderSchedule(context);
}
