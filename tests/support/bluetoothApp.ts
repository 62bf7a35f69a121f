import {getProximityUuid} from '../../domain/bluetooth/proximityUuid';
import {PAIRING_TOKEN_LIFETIME_MS} from '../../domain/bluetooth/schemas';
import {startPairing} from '../../src/state/bluetooth/pairingThunks';
import {proximityFriendChanged} from '../../src/state/bluetooth/slice';
import {
  MINA_KEY,
  MINA_TOKEN,
  OWN_KEY,
  OWN_TOKEN,
  READING_INTERVAL_MS,
} from './bluetoothBuilders';
import {launchAppOnGrounds} from './sharingApp';
import {advanceTime, createTestServices} from './testApp';
import {MINA, OWN_UID} from './userBuilders';

/** `launchAppOnGrounds`, with both keys stored and a server that issues `OWN_TOKEN`. */
export function launchBluetoothApp(options = {}) {
  const services = createTestServices();
  services.proximity.watchKeys.emitValue([
    {uid: OWN_UID, keyHex: OWN_KEY},
    {uid: MINA.uid, keyHex: MINA_KEY},
  ]);
  services.pairing.createToken.mockImplementation(async () => ({
    serviceUuid: OWN_TOKEN,
    expiresAt: Date.now() + PAIRING_TOKEN_LIFETIME_MS,
  }));
  return launchAppOnGrounds({services, ...options});
}

/** Dispatches `action` and runs the work that it starts. */
export async function runAction({store}, action) {
  store.dispatch(action);
  await advanceTime(1);
}

/** A user with no friends who has Tap phones open. */
export async function launchPairingApp(options = {}) {
  const app = await launchBluetoothApp({friends: [], ...options});
  await runAction(app, startPairing());
  return app;
}

/** A user who has Find Nearby open for Mina. */
export async function launchProximityApp(options = {}) {
  const app = await launchBluetoothApp(options);
  await runAction(app, proximityFriendChanged(MINA.uid));
  return app;
}

async function receiveReadings({services}, advertisement, durationMs) {
  for (let timeMs = 0; timeMs < durationMs; timeMs += READING_INTERVAL_MS) {
    services.bluetooth.receiveAdvertisement(advertisement);
    await advanceTime(READING_INTERVAL_MS);
  }
}

export function receivePairingSignal(app, rssiDbm, durationMs = 2500) {
  return receiveReadings(app, {serviceUuid: MINA_TOKEN, rssiDbm}, durationMs);
}

export function receiveProximitySignal(app, rssiDbm, durationMs = 3000) {
  const serviceUuid = getProximityUuid(MINA_KEY, Date.now());
  return receiveReadings(app, {serviceUuid, rssiDbm}, durationMs);
}

export async function receiveLinks({services}, links) {
  services.friends.watchLinks.emitValue(links);
  await advanceTime();
}

export function getAdvertisedUuid({services}) {
  return services.bluetooth.advertisedUuid.getValue();
}

export function getRadioActivity(app) {
  return {
    isScanning: app.services.bluetooth.activeScan.getValue() !== null,
    isAdvertising: getAdvertisedUuid(app) !== null,
  };
}
