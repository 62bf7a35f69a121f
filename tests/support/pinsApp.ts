import {
  selectActivePins,
  selectOwnActivePin,
} from '../../src/state/pins/selectors';
import {pinDraftEdited, pinDraftMoved} from '../../src/state/pins/slice';
import {
  startPinChange,
  startPinDraft,
  submitPinDraft,
} from '../../src/state/pins/thunks';
import {selectToast} from '../../src/state/toast/slice';
import {buildPoint} from './festivalBuilders';
import {advanceTime} from './testApp';

export function getOwnPin({store}) {
  return selectOwnActivePin(store.getState())?.pin ?? null;
}

export function listActivePins({store}) {
  return selectActivePins(store.getState()).map(({pin}) => pin);
}

/** A null item is a removal. */
export function listUploadedPins({services}) {
  return services.pins.uploadPin.mock.calls.map(([, pin]) => pin);
}

export async function dropPin(
  app,
  {point = buildPoint(0, 0), note = '', meetAt = null} = {},
) {
  app.store.dispatch(startPinDraft({point}));
  app.store.dispatch(
    pinDraftEdited({note, meeting: meetAt && {label: null, meetAt}}),
  );
  app.store.dispatch(submitPinDraft());
  await advanceTime();
  return getOwnPin(app);
}

export async function moveOwnPin(app, point) {
  app.store.dispatch(startPinChange(getOwnPin(app), 'move'));
  app.store.dispatch(pinDraftMoved(point));
  app.store.dispatch(submitPinDraft());
  await advanceTime();
  return getOwnPin(app);
}

export async function receivePins({services}, pins) {
  services.pins.watchFriendPins.emitValue(pins);
  await advanceTime();
}

export async function pressToastButton({store}) {
  store.dispatch(selectToast(store.getState()).button.action);
  await advanceTime();
}
