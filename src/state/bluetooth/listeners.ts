import {selectPermissionStatus} from '../device/slice';
import {requestPermission} from '../device/thunks';
import type {ListenerContext} from '../listenerContext';
import {settingsChanged} from '../settings/slice';
import {startAdvertising} from './advertising';
import {startPairingListeners} from './pairingListeners';
import {startKeySync} from './proximityKeys';
import {startProximityListeners} from './proximityListeners';
import {startScanning} from './scanning';
import {selectIsRadioNeeded} from './selectors';
import {radioStateChanged} from './slice';

export function startBluetoothListeners(context: ListenerContext): void {
  const {services, dispatch, getState, runWhile, startListening} = context;

  runWhile(selectIsRadioNeeded, () => {
    const unsubscribe = services.bluetooth.watchState(radioState =>
      dispatch(radioStateChanged(radioState)),
    );
    return () => {
      unsubscribe();
      dispatch(radioStateChanged(null));
    };
  });

  startListening({
    actionCreator: settingsChanged,
    effect: async ({payload: {isFindableInBackground}}) => {
      const status = selectPermissionStatus(getState(), 'bluetooth');
      if (isFindableInBackground && status === 'undetermined') {
        await dispatch(requestPermission('bluetooth'));
      }
    },
  });

  startKeySync(context);
  startScanning(context);
  startAdvertising(context);
  startPairingListeners(context);
  startProximityListeners(context);
}
