import {
  launchBluetoothApp,
  receiveLinks,
  receiveProximitySignal,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {MINA_KEY} from '../../../tests/support/bluetoothBuilders';
import {relaunchApp} from '../../../tests/support/testApp';
import {buildFriendLink, MINA} from '../../../tests/support/userBuilders';
import {commandQueued} from '../friends/slice';
import {
  proximityFriendChanged,
  selectProximityKey,
  selectProximityMeter,
} from './slice';

it('finds a friend with the stored key after an offline launch', async () => {
  const firstApp = await launchBluetoothApp();
  firstApp.services.network.setValue(false);
  const app = await relaunchApp(firstApp);

  await runAction(app, proximityFriendChanged(MINA.uid));
  await receiveProximitySignal(app, -45);

  expect(selectProximityMeter(app.store.getState()).status).toBe('veryClose');
});

it('erases the stored key of a friend who is removed offline', async () => {
  const app = await launchBluetoothApp();
  app.services.network.setValue(false);

  await runAction(app, commandQueued({kind: 'remove', peerUid: MINA.uid}));
  const {store} = await relaunchApp(app);

  expect(selectProximityKey(store.getState(), MINA.uid)).toBeNull();
});

it('erases the key of a friend who has removed the user', async () => {
  const app = await launchBluetoothApp();

  await receiveLinks(app, []);

  expect(selectProximityKey(app.store.getState(), MINA.uid)).toBeNull();
});

it('keeps a key that arrives before its link', async () => {
  const app = await launchBluetoothApp({friends: []});
  app.services.proximity.watchKeys.emitValue([
    {uid: MINA.uid, keyHex: MINA_KEY},
  ]);

  await receiveLinks(app, [buildFriendLink(MINA)]);

  expect(selectProximityKey(app.store.getState(), MINA.uid)).toBe(MINA_KEY);
});
