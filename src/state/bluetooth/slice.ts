import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {PairingSignal} from '../../../domain/bluetooth/pairingDetector';
import type {PairingStep} from '../../../domain/bluetooth/pairingStep';
import type {ProximityMeter} from '../../../domain/bluetooth/proximityMeter';
import {
  type PairingToken,
  type ProximityKey,
  proximityKeySchema,
} from '../../../domain/bluetooth/schemas';
import type {BluetoothState} from '../../services/deviceServices';
import {friendsRemoved} from '../friends/slice';

export const storedBluetoothSchema = z.object({
  /** The user's own key and the keys of their friends. */
  proximityKeys: z.array(proximityKeySchema),
});

interface BluetoothSliceState extends z.infer<typeof storedBluetoothSchema> {
  /** Null while the app does not observe the radio. */
  radioState: BluetoothState | null;
  hasScanFailed: boolean;
  hasAdvertisingFailed: boolean;
  pairingStep: PairingStep;
  pairingSignal: PairingSignal | null;
  pairingToken: PairingToken | null;
  hasTokenRequestFailed: boolean;
  /** The friend for whom Find Nearby is open. */
  proximityFriendUid: string | null;
  proximityMeter: ProximityMeter;
}

const initialState: BluetoothSliceState = {
  proximityKeys: [],
  radioState: null,
  hasScanFailed: false,
  hasAdvertisingFailed: false,
  pairingStep: {kind: 'closed'},
  pairingSignal: null,
  pairingToken: null,
  hasTokenRequestFailed: false,
  proximityFriendUid: null,
  proximityMeter: {status: 'searching', level: null},
};

const bluetoothSlice = createSlice({
  name: 'bluetooth',
  initialState,
  reducers: {
    radioStateChanged: (
      state,
      action: PayloadAction<BluetoothState | null>,
    ) => {
      state.radioState = action.payload;
      state.hasScanFailed = false;
    },
    scanFailed: state => {
      state.hasScanFailed = true;
    },
    scanRetried: state => {
      state.hasScanFailed = false;
    },
    scanStopped: state => {
      state.pairingSignal = null;
      state.proximityMeter = initialState.proximityMeter;
    },
    advertisingStarted: state => {
      state.hasAdvertisingFailed = false;
    },
    advertisingFailed: state => {
      state.hasAdvertisingFailed = true;
    },
    pairingStepChanged: (state, action: PayloadAction<PairingStep>) => {
      state.pairingStep = action.payload;
      state.hasScanFailed = false;
    },
    pairingSignalChanged: (
      state,
      action: PayloadAction<PairingSignal | null>,
    ) => {
      state.pairingSignal = action.payload;
    },
    pairingTokenChanged: (
      state,
      action: PayloadAction<PairingToken | null>,
    ) => {
      state.pairingToken = action.payload;
      state.hasTokenRequestFailed = false;
    },
    tokenRequestFailed: state => {
      state.hasTokenRequestFailed = true;
    },
    proximityFriendChanged: (state, action: PayloadAction<string | null>) => {
      state.proximityFriendUid = action.payload;
      state.hasScanFailed = false;
    },
    proximityMeterChanged: (state, action: PayloadAction<ProximityMeter>) => {
      state.proximityMeter = action.payload;
    },
    proximityKeysReceived: (state, action: PayloadAction<ProximityKey[]>) => {
      state.proximityKeys = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(friendsRemoved, (state, {payload: uids}) => {
      state.proximityKeys = state.proximityKeys.filter(
        ({uid}) => !uids.includes(uid),
      );
    });
  },
  selectors: {
    selectHasAdvertisingFailed: state => state.hasAdvertisingFailed,
    selectPairingStep: state => state.pairingStep,
    selectPairingSignal: state => state.pairingSignal,
    selectProximityMeter: state => state.proximityMeter,
    selectProximityKey: (state, uid: string | null) =>
      state.proximityKeys.find(key => key.uid === uid)?.keyHex ?? null,
  },
});

export const bluetoothReducer = bluetoothSlice.reducer;
export const {
  radioStateChanged,
  scanFailed,
  scanRetried,
  scanStopped,
  advertisingStarted,
  advertisingFailed,
  pairingStepChanged,
  pairingSignalChanged,
  pairingTokenChanged,
  tokenRequestFailed,
  proximityFriendChanged,
  proximityMeterChanged,
  proximityKeysReceived,
} = bluetoothSlice.actions;
export const {
  selectHasAdvertisingFailed,
  selectPairingStep,
  selectPairingSignal,
  selectProximityMeter,
  selectProximityKey,
} = bluetoothSlice.selectors;
