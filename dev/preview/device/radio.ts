import type {FakeBluetooth} from '../../fakes/fakeBluetooth';
import {
  createObservableValue,
  type ObservableValue,
} from '../../fakes/observable';
import type {RelayClient} from '../../relay/relayClient';
import type {RelayMessage} from '../../relay/relayMessages';

export const RADIO_RANGE_M = 40;
const INITIAL_DISTANCE_M = 10;
const SCAN_INTERVAL_MS = 200;
const RSSI_AT_ONE_METRE_DBM = -54;
const PATH_LOSS_DB_PER_DECADE = 22;
const MAX_NOISE_DB = 3;
const MAX_RSSI_DBM = -25;

export interface Radio {
  /** The distance between any two phones on the relay channel. */
  distanceM: ObservableValue<number>;
  setDistance(distanceM: number): void;
}

function sampleRssiDbm(distanceM: number): number {
  const pathLossDb = PATH_LOSS_DB_PER_DECADE * Math.log10(distanceM);
  const noiseDb = (Math.random() * 2 - 1) * MAX_NOISE_DB;
  const rssiDbm = Math.round(RSSI_AT_ONE_METRE_DBM - pathLossDb + noiseDb);
  return Math.min(MAX_RSSI_DBM, rssiDbm);
}

/** The scanner polls the advertisers, because a browser throttles the timers of a hidden tab. */
export function connectRadio(
  bluetooth: FakeBluetooth,
  relay: RelayClient,
  phoneId: string,
): Radio {
  const distanceM = createObservableValue(INITIAL_DISTANCE_M);
  const isEnabled = (): boolean => bluetooth.state.getValue() === 'on';

  function handleMessage(message: RelayMessage): void {
    const serviceUuid = bluetooth.advertisedUuid.getValue();
    const isInRange = isEnabled() && distanceM.getValue() <= RADIO_RANGE_M;
    if (message.kind === 'distance') {
      distanceM.setValue(message.distanceM);
    } else if (message.kind === 'scanRequest' && isEnabled() && serviceUuid) {
      relay.sendMessage({kind: 'advertisement', serviceUuid});
    } else if (message.kind === 'advertisement' && isInRange) {
      bluetooth.receiveAdvertisement({
        serviceUuid: message.serviceUuid,
        rssiDbm: sampleRssiDbm(distanceM.getValue()),
      });
    }
  }

  relay.subscribe(handleMessage);
  setInterval(() => {
    const scan = bluetooth.activeScan.getValue();
    if (scan && isEnabled()) {
      relay.sendMessage({kind: 'scanRequest', phoneId, ...scan});
    }
  }, SCAN_INTERVAL_MS);

  return {
    distanceM,
    setDistance: nextDistanceM => {
      distanceM.setValue(nextDistanceM);
      relay.sendMessage({kind: 'distance', distanceM: nextDistanceM});
    },
  };
}
