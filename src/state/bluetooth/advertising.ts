import {createSelector} from '@reduxjs/toolkit';

import {getProximityUuid} from '../../../domain/bluetooth/proximityUuid';
import {selectUid} from '../account/selectors';
import {selectNowMinuteMs} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {RootState} from '../types';
import {selectPairingUuid} from './pairingSelectors';
import {selectCanUseRadio, selectIsFindable} from './selectors';
import {
  advertisingFailed,
  advertisingStarted,
  selectProximityKey,
} from './slice';

function selectOwnProximityKey(state: RootState): string | null {
  return selectProximityKey(state, selectUid(state));
}

const selectOwnProximityUuid = createSelector(
  [selectOwnProximityKey, selectNowMinuteMs],
  (keyHex, nowMs) => (keyHex === null ? null : getProximityUuid(keyHex, nowMs)),
);

/** An advertisement holds one UUID, so Tap phones suspends being findable. */
function selectAdvertisedUuid(state: RootState): string | null {
  if (!selectCanUseRadio(state)) {
    return null;
  }
  const proximityUuid = selectIsFindable(state)
    ? selectOwnProximityUuid(state)
    : null;
  return selectPairingUuid(state) ?? proximityUuid;
}

/** A phone that cannot advertise still scans, which is enough to pair and to find a friend. */
export function startAdvertising({
  services: {bluetooth},
  dispatch,
  watchState,
  startTask,
}: ListenerContext): void {
  async function advertiseUuid(
    serviceUuid: string,
    signal: AbortSignal,
  ): Promise<void> {
    dispatch(advertisingStarted());
    try {
      await bluetooth.startAdvertising(serviceUuid);
    } catch (error) {
      if (!signal.aborted) {
        dispatch(advertisingFailed());
      }
      throw error;
    }
  }

  watchState(selectAdvertisedUuid, serviceUuid => {
    if (serviceUuid === null) {
      return undefined;
    }
    const abortStart = startTask('startAdvertising', signal =>
      advertiseUuid(serviceUuid, signal),
    );
    return () => {
      abortStart();
      startTask('stopAdvertising', bluetooth.stopAdvertising);
    };
  });
}
