import {
  pairingStepChanged,
  proximityKeysReceived,
} from '../../src/state/bluetooth/slice';
import {
  getHeading,
  openPairing,
  openProximity,
  pressButton,
} from '../e2e/support/bluetoothScreens';
import {captureScreen} from '../e2e/support/captureScreen';
import {expect, test} from '../e2e/support/fixtures';
import {makeFriends} from '../e2e/support/makeFriends';
import type {Phone} from '../e2e/support/phone';

async function captureState(phone: Phone, heading: string, name: string) {
  await getHeading(phone, heading).waitFor();
  await captureScreen(phone, name);
}

async function getMeterPercent({page}: Phone) {
  const meter = page.getByRole('progressbar', {name: 'Signal strength'});
  return Number(await meter.getAttribute('aria-valuenow'));
}

function dispatchAction({page}: Phone, action) {
  return page.evaluate(value => window.preview.store.dispatch(value), action);
}

test('Tap phones, from searching to done', async ({openPhone}) => {
  const alex = await openPhone();
  const mina = await openPhone({displayName: 'Mina'});

  await openPairing(alex);
  await captureState(alex, 'Searching…', 'pairing-searching');
  await openPairing(mina);
  await alex.setBluetoothDistance(2);
  await captureState(alex, 'Hold closer', 'pairing-hold-closer');
  await alex.setBluetoothDistance(0.1);
  await captureState(alex, 'Add Mina?', 'pairing-confirm');
  await pressButton(alex, 'Confirm');
  await captureState(alex, 'Waiting for Mina', 'pairing-waiting');
  await pressButton(mina, 'Confirm');
  await captureState(alex, 'You’re friends', 'pairing-done');
});

test('Tap phones, when it cannot continue', async ({openPhone}) => {
  const phone = await openPhone();
  await openPairing(phone);

  await getHeading(phone, 'Searching…').waitFor();
  await dispatchAction(
    phone,
    pairingStepChanged({kind: 'requestFailed', reason: 'peerLimitReached'}),
  );
  await captureState(phone, 'Their friend list is full', 'pairing-limit');
  await pressButton(phone, 'Tap again');
  await phone.setConnection('offline');
  await captureState(phone, 'Connect to tap phones', 'pairing-offline');
  await phone.setBluetoothState('off');
  await captureState(phone, 'Bluetooth is off', 'pairing-bluetooth-off');
  await phone.setPermission('bluetooth', 'blocked');
  await captureState(phone, 'Bluetooth isn’t allowed', 'pairing-denied');
});

test('Find Nearby, at each signal level', async ({openPhone}) => {
  const alex = await openPhone();
  const mina = await openPhone({displayName: 'Mina'});
  await makeFriends(alex, mina);

  await openProximity(alex, 'Mina');
  await captureState(alex, 'Not in range, use the map', 'proximity-no-signal');
  await alex.setBluetoothDistance(0.5);
  await openProximity(mina, 'Alex');
  await captureState(alex, 'Very close', 'proximity-very-close');
  await alex.setBluetoothDistance(39);
  await captureState(alex, 'In range', 'proximity-weak');
  await alex.setBluetoothDistance(1.5);
  await expect.poll(() => getMeterPercent(alex)).toBeGreaterThan(70);
  // A trend lasts 4 s, which is less than the captures take.
  await alex.page.clock.setFixedTime(Date.now());
  await captureScreen(alex, 'proximity-rising');
});

test('Find Nearby, when it cannot search', async ({openPhone}) => {
  const displayName = 'Maximiliana Wolfeschlege';
  const alex = await openPhone();
  await makeFriends(alex, await openPhone({displayName}));

  await alex.setPermission('bluetooth', 'undetermined');
  await openProximity(alex, displayName);
  await captureState(alex, 'Allow Bluetooth', 'proximity-permission');
  await pressButton(alex, 'Allow');
  await captureState(alex, 'Searching…', 'proximity-searching');
  await alex.setConnection('offline');
  await dispatchAction(alex, proximityKeysReceived([]));
  await captureState(alex, 'Connect once first', 'proximity-no-key');
});
