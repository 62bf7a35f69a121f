import {isAtPin} from '../../../domain/pins/pinReplies';
import {selectFestivalId} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectWalkTo} from '../map/selectors';
import {
  cameraFocusChanged,
  directionsEnded,
  selectDirections,
  selectionChanged,
  selectMapSelection,
} from '../map/slice';
import {navigationRequested} from '../navigation/slice';
import type {RootState} from '../types';
import {selectFriendPin} from './selectors';
import {pinDraftClosed, pinDraftOpened} from './slice';
import {discardPinDraft} from './thunks';

function selectIsAtFriendPin(state: RootState, ownerUid: string): boolean {
  const walk = selectWalkTo(
    state,
    selectFriendPin(state, ownerUid)?.pin ?? null,
  );
  return walk !== null && isAtPin(walk.distanceM);
}

/** Opens and closes the pin sheets in response to the map and to navigation. */
export function startSheetTransitions({
  dispatch,
  getState,
  watchState,
  startListening,
}: ListenerContext): void {
  watchState(selectFestivalId, () => {
    dispatch(pinDraftClosed());
  });

  startListening({
    actionCreator: pinDraftOpened,
    effect: () => {
      dispatch(cameraFocusChanged({kind: 'selection'}));
    },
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

  // On arrival, the user needs the pin's note and its reply buttons.
  startListening({
    actionCreator: directionsEnded,
    effect: (_action, {getOriginalState}) => {
      const target = selectDirections(getOriginalState())?.target;
      if (
        target?.kind === 'pin' &&
        !selectMapSelection(getState()) &&
        selectIsAtFriendPin(getState(), target.ownerUid)
      ) {
        dispatch(selectionChanged(target));
      }
    },
  });
}
