import {getPeriodIndex} from '../../../domain/bluetooth/proximityUuid';
import type {Unsubscribe} from '../../services/subscription';
import {selectNowMs} from '../device/slice';
import type {ListenerContext} from '../listenerContext';
import type {RootState} from '../types';
import {selectIsPairingOffline} from './pairingSelectors';
import {
  createPairingScanHandler,
  createProximityScanHandler,
} from './scanHandlers';
import {createScanLimiter} from './scanLimiter';
import {
  selectCanUseRadio,
  selectIsPairingVisible,
  selectSearchedFriendUid,
} from './selectors';
import {
  scanFailed,
  scanStopped,
  selectPairingStep,
  selectProximityKey,
} from './slice';

const PUBLISH_INTERVAL_MS = 250;

/** A change of any field restarts the scan. */
type ScanTarget =
  {kind: 'pairing'} | {kind: 'proximity'; keyHex: string; periodIndex: number};

function selectScanTarget(state: RootState): ScanTarget | null {
  if (!selectCanUseRadio(state) || state.bluetooth.hasScanFailed) {
    return null;
  }
  if (selectIsPairingVisible(state)) {
    const isSearching =
      selectPairingStep(state).kind === 'searching' &&
      !selectIsPairingOffline(state);
    return isSearching ? {kind: 'pairing'} : null;
  }
  const keyHex = selectProximityKey(state, selectSearchedFriendUid(state));
  const periodIndex = getPeriodIndex(selectNowMs(state));
  return keyHex === null ? null : {kind: 'proximity', keyHex, periodIndex};
}

function startScan(context: ListenerContext, target: ScanTarget): Unsubscribe {
  const {
    services: {bluetooth, clock, crashReporter},
    dispatch,
  } = context;
  const handler =
    target.kind === 'pairing'
      ? createPairingScanHandler(context)
      : createProximityScanHandler(context, target.keyHex);
  const stopScan = bluetooth.scanAdvertisements(
    handler.serviceUuids,
    ({serviceUuid, rssiDbm}) =>
      handler.addReading(serviceUuid, {at: clock.getNowMs(), rssiDbm}),
    error => {
      crashReporter.reportError(error, 'scanAdvertisements');
      dispatch(scanFailed());
    },
  );
  const timer = setInterval(
    () => handler.publishResult(clock.getNowMs()),
    PUBLISH_INTERVAL_MS,
  );
  return () => {
    clearInterval(timer);
    stopScan();
    dispatch(scanStopped());
  };
}

/** The only caller of `scanAdvertisements`, which supports one scan at a time. */
export function startScanning(context: ListenerContext): void {
  const scheduleScan = createScanLimiter();
  context.watchState(selectScanTarget, target =>
    target ? scheduleScan(() => startScan(context, target)) : undefined,
  );
}
