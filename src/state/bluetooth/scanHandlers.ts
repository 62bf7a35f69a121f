import {shallowEqual} from 'react-redux';

import {
  getPairingSignal,
  type PairingCandidate,
  updatePairingCandidates,
} from '../../../domain/bluetooth/pairingDetector';
import {
  type ProximityEstimate,
  updateProximityEstimate,
} from '../../../domain/bluetooth/proximityEstimate';
import {getProximityMeter} from '../../../domain/bluetooth/proximityMeter';
import {listProximityUuids} from '../../../domain/bluetooth/proximityUuid';
import type {Reading} from '../../../domain/bluetooth/readings';
import type {ListenerContext} from '../listenerContext';
import {
  pairingSignalChanged,
  pairingStepChanged,
  proximityMeterChanged,
  selectPairingSignal,
  selectProximityMeter,
} from './slice';

/** Accumulates readings outside the store, since a phone can deliver dozens each second. */
export interface ScanHandler {
  serviceUuids: string[] | null;
  addReading(serviceUuid: string, reading: Reading): void;
  /** Dispatches the result of the readings so far, if it has changed. */
  publishResult(nowMs: number): void;
}

export function createPairingScanHandler({
  dispatch,
  getState,
}: ListenerContext): ScanHandler {
  let candidates: readonly PairingCandidate[] = [];
  return {
    // A token is random, and iOS cannot filter by prefix.
    serviceUuids: null,
    addReading: (serviceUuid, reading) => {
      candidates = updatePairingCandidates(candidates, serviceUuid, reading);
    },
    publishResult: nowMs => {
      const signal = getPairingSignal(candidates, nowMs);
      if (signal?.holdProgress === 1) {
        const {serviceUuid} = signal;
        dispatch(pairingStepChanged({kind: 'requesting', serviceUuid}));
      } else if (!shallowEqual(signal, selectPairingSignal(getState()))) {
        dispatch(pairingSignalChanged(signal));
      }
    },
  };
}

export function createProximityScanHandler(
  {services, dispatch, getState}: ListenerContext,
  friendKeyHex: string,
): ScanHandler {
  const startedAt = services.clock.getNowMs();
  let estimate: ProximityEstimate | null = null;
  return {
    serviceUuids: listProximityUuids(friendKeyHex, startedAt),
    addReading: (_serviceUuid, reading) => {
      estimate = updateProximityEstimate(estimate, reading);
    },
    publishResult: nowMs => {
      const meter = getProximityMeter(estimate, startedAt, nowMs);
      if (!shallowEqual(meter, selectProximityMeter(getState()))) {
        dispatch(proximityMeterChanged(meter));
      }
    },
  };
}
