import {SECOND_MS} from '../../../domain/time/units';
import {
  launchBluetoothApp,
  launchProximityApp,
  receiveProximitySignal,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {advanceTime} from '../../../tests/support/testApp';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {pushMessageReceived} from '../account/slice';
import {proximityFriendChanged} from './slice';

describe('the display', () => {
  it('stays awake during a search', async () => {
    const {services} = await launchProximityApp();

    expect(services.display.isKeptAwake.getValue()).toBe(true);
  });

  it('can sleep after the screen closes', async () => {
    const app = await launchProximityApp();

    await runAction(app, proximityFriendChanged(null));

    expect(app.services.display.isKeptAwake.getValue()).toBe(false);
  });
});

describe('haptic pulses', () => {
  it.each([
    [-92, 5],
    [-70, 14],
    [-48, 40],
  ])('at %i dBm number %i in 10 s', async (rssiDbm, expectedCount) => {
    const app = await launchProximityApp();

    await receiveProximitySignal(app, rssiDbm, 10 * SECOND_MS);

    expect(app.services.haptics.triggeredKinds.getValue()).toHaveLength(
      expectedCount,
    );
  });

  it('stop when the signal is lost', async () => {
    const app = await launchProximityApp();
    await receiveProximitySignal(app, -48);
    await advanceTime(5 * SECOND_MS);
    app.services.haptics.triggeredKinds.setValue([]);

    await advanceTime(10 * SECOND_MS);

    expect(app.services.haptics.triggeredKinds.getValue()).toEqual([]);
  });
});

describe('the friend', () => {
  it('is notified when the screen opens', async () => {
    const {services} = await launchProximityApp();

    expect(services.proximity.notifyFriend.mock.calls).toEqual([[MINA.uid]]);
  });

  it('is notified when a connection returns during the search', async () => {
    const app = await launchBluetoothApp();
    app.services.network.setValue(false);
    await runAction(app, proximityFriendChanged(MINA.uid));

    app.services.network.setValue(true);

    expect(app.services.proximity.notifyFriend).toHaveBeenCalledTimes(1);
  });

  it('is not notified of a search that ended offline', async () => {
    const app = await launchBluetoothApp();
    app.services.network.setValue(false);
    await runAction(app, proximityFriendChanged(MINA.uid));
    await runAction(app, proximityFriendChanged(null));

    app.services.network.setValue(true);

    expect(app.services.proximity.notifyFriend).not.toHaveBeenCalled();
  });
});

describe('a search message', () => {
  function receiveSearchMessage(app, senderUid) {
    return runAction(
      app,
      pushMessageReceived({
        id: 'message-1',
        kind: 'proximitySearch',
        senderUid,
        createdAt: parseTime('19:00'),
        expiresAt: parseTime('19:05'),
      }),
    );
  }

  it('shows a notification that opens Find Nearby for the sender', async () => {
    const app = await launchBluetoothApp();

    await receiveSearchMessage(app, MINA.uid);

    expect(app.services.notifications.shown.getValue()).toMatchObject([
      {
        title: 'Mina is looking for you',
        target: {screen: 'Proximity', friendUid: MINA.uid},
      },
    ]);
  });

  it('shows nothing while the user searches for the sender', async () => {
    const app = await launchProximityApp();

    await receiveSearchMessage(app, MINA.uid);

    expect(app.services.notifications.shown.getValue()).toEqual([]);
  });

  it('shows nothing when the sender is not a friend', async () => {
    const app = await launchBluetoothApp();

    await receiveSearchMessage(app, JONAS.uid);

    expect(app.services.notifications.shown.getValue()).toEqual([]);
  });
});
