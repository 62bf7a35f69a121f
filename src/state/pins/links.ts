import {createAction} from '@reduxjs/toolkit';

import {parsePinLink, type PinLink} from '../../../domain/pins/pinLink';
import {
  selectAvailableFestivals,
  selectDownload,
  selectFestivalId,
  selectIsInstalled,
} from '../festival/selectors';
import {openFestival} from '../festival/thunks';
import type {ListenerContext} from '../listenerContext';
import {selectAppPhase} from '../navigation/selectors';
import {navigationRequested} from '../navigation/slice';
import {showErrorToast, showToast} from '../toast/slice';
import type {AppThunk} from '../types';

const pinLinkReceived = createAction<PinLink>('pins/pinLinkReceived');
const festivalSwitchAccepted = createAction<PinLink>(
  'pins/festivalSwitchAccepted',
);

function showSharedPoint({lat, lng, note, meetAt}: PinLink): AppThunk {
  return dispatch => {
    dispatch(
      navigationRequested({
        screen: 'Map',
        selection: {kind: 'sharedPoint', point: {lat, lng}, note, meetAt},
      }),
    );
  };
}

function offerFestivalSwitch(link: PinLink): AppThunk {
  return (dispatch, getState) => {
    const festival = selectAvailableFestivals(getState()).find(
      ({id}) => id === link.festivalId,
    );
    if (!festival) {
      dispatch(
        showErrorToast('That pin is at a festival that isn’t in your list.'),
      );
      return;
    }
    dispatch(
      showToast({
        message: `That pin is at ${festival.name}.`,
        tone: 'warning',
        button: {
          label: selectIsInstalled(getState(), festival.id)
            ? 'Switch'
            : 'Download',
          action: festivalSwitchAccepted(link),
        },
      }),
    );
  };
}

function openLinkFestival(link: PinLink): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsInstalled(getState(), link.festivalId)) {
      dispatch(showToast({message: 'Downloading the festival…'}));
    }
    await dispatch(openFestival(link.festivalId));
    if (selectFestivalId(getState()) === link.festivalId) {
      dispatch(showSharedPoint(link));
    } else if (
      selectDownload(getState(), link.festivalId)?.status === 'failed'
    ) {
      dispatch(
        showToast({
          message: 'Couldn’t download that festival.',
          tone: 'danger',
          button: {label: 'Try again', action: festivalSwitchAccepted(link)},
        }),
      );
    }
  };
}

function receiveUrl(url: string): AppThunk {
  return (dispatch, _getState, {clock}) => {
    const link = parsePinLink(url);
    if (!link) {
      dispatch(
        showErrorToast(
          'That link is broken. Ask your friend to send it again.',
        ),
      );
    } else if (link.expiresAt <= clock.getNowMs()) {
      dispatch(
        showErrorToast('That pin has expired. Ask your friend for a new one.'),
      );
    } else {
      dispatch(pinLinkReceived(link));
    }
  };
}

/** Opens `pennant://` links. A link's point is held only in the map's selection, which is not stored. */
export function startPinLinks({
  services,
  dispatch,
  getState,
  startListening,
  addCleanup,
}: ListenerContext): void {
  startListening({
    actionCreator: pinLinkReceived,
    effect: async ({payload: link}, {cancelActiveListeners, condition}) => {
      cancelActiveListeners();
      if (selectAppPhase(getState()) !== 'festival') {
        dispatch(
          showToast({
            message: 'The pin will open once you’ve picked your festival.',
          }),
        );
        await condition(
          (_action, state) => selectAppPhase(state) === 'festival',
        );
      }
      const isActiveFestival = selectFestivalId(getState()) === link.festivalId;
      dispatch(
        isActiveFestival ? showSharedPoint(link) : offerFestivalSwitch(link),
      );
    },
  });
  startListening({
    actionCreator: festivalSwitchAccepted,
    effect: ({payload: link}) => dispatch(openLinkFestival(link)),
  });
  addCleanup(services.links.onIncomingUrl(url => dispatch(receiveUrl(url))));
}
