import {selectFestivalId} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {navigationRequested} from '../navigation/slice';
import {startPinCleanup} from './cleanup';
import {startPinLinks} from './links';
import {startPinNotifications} from './notifications';
import {startLeaveReminders} from './reminders';
import {startReplyUpdates} from './replies';
import {pinDraftClosed} from './slice';
import {startPinSync} from './sync';
import {discardPinDraft} from './thunks';

export function startPinsListeners(context: ListenerContext): void {
  const {dispatch, watchState, startListening} = context;

  watchState(selectFestivalId, () => {
    dispatch(pinDraftClosed());
  });
  // A draft would hide the sheet that a notification or a link opens.
  startListening({
    actionCreator: navigationRequested,
    effect: ({payload: target}) => {
      if (target.screen === 'Map' && target.selection) {
        dispatch(discardPinDraft());
      }
    },
  });

  startPinCleanup(context);
  startPinSync(context);
  startPinNotifications(context);
  startReplyUpdates(context);
  startLeaveReminders(context);
  startPinLinks(context);
}
