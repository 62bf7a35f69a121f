import type {MeetPin} from '../../../domain/pins/schemas';
import type {ListenerContext} from '../listenerContext';
import {
  type ActivePin,
  selectFriendActivePins,
  selectFriendPin,
} from './selectors';
import {friendPinsReceived} from './slice';

/** Calls `listener` for each friend's pin that a server snapshot delivers again, changed or not. */
export function watchPinUpdates(
  {startListening}: ListenerContext,
  listener: (activePin: ActivePin, previousPin: MeetPin) => void,
): void {
  startListening({
    actionCreator: friendPinsReceived,
    effect: (_action, {getState, getOriginalState}) => {
      for (const {pin} of selectFriendActivePins(getOriginalState())) {
        const activePin = selectFriendPin(getState(), pin.ownerUid);
        if (activePin?.pin.id === pin.id) {
          listener(activePin, pin);
        }
      }
    },
  });
}
