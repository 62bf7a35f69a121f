import {hasArrived} from '../../../domain/map/arrival';
import {selectLineupIndex} from '../festival/selectors';
import type {ListenerContext} from '../listenerContext';
import {selectOwnPosition} from '../location/selectors';
import {navigationRequested} from '../navigation/slice';
import {showToast, type ToastContent} from '../toast/slice';
import type {RootState} from '../types';
import {selectDestination} from './selectionSelectors';
import {type Directions, directionsEnded, selectDirections} from './slice';

interface DirectionsEnd {
  directions: Directions;
  cause: 'arrived' | 'targetRemoved';
}

function selectDirectionsEnd(state: RootState): DirectionsEnd | null {
  const directions = selectDirections(state);
  if (!directions) {
    return null;
  }
  const destination = selectDestination(state);
  if (!destination) {
    return {directions, cause: 'targetRemoved'};
  }
  const {target} = directions;
  const stage =
    target?.kind === 'stage'
      ? selectLineupIndex(state).stagesById.get(target.stageId)
      : null;
  const position = selectOwnPosition(state);
  return position && hasArrived(position, destination, stage?.polygon ?? [])
    ? {directions, cause: 'arrived'}
    : null;
}

function createEndToast({
  directions: {label, target},
  cause,
}: DirectionsEnd): ToastContent {
  if (cause === 'targetRemoved') {
    return {message: `${label} is no longer on the map`, tone: 'warning'};
  }
  return {
    message: `You’ve arrived: ${label}`,
    tone: 'success',
    button:
      target?.kind === 'friend'
        ? {
            label: 'Find Nearby',
            action: navigationRequested({
              screen: 'Proximity',
              friendUid: target.uid,
            }),
          }
        : undefined,
  };
}

export function startMapListeners({
  services,
  dispatch,
  watchState,
}: ListenerContext): void {
  watchState(selectDirectionsEnd, end => {
    if (!end) {
      return;
    }
    dispatch(directionsEnded());
    dispatch(showToast(createEndToast(end)));
    if (end.cause === 'arrived') {
      services.haptics.triggerHaptic('success');
    }
  });
}
