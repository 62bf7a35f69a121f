import {HOUR_MS, SECOND_MS} from '../../../domain/time/units';
import {
  getRadioActivity,
  launchBluetoothApp,
  launchProximityApp,
  receiveProximitySignal,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {advanceTime} from '../../../tests/support/testApp';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {selectRadioError} from './selectors';
import {
  proximityFriendChanged,
  scanRetried,
  selectProximityMeter,
} from './slice';

const getMeter = ({store}) => selectProximityMeter(store.getState());

it('updates the store once for a burst of readings', async () => {
  const {store, services} = await launchProximityApp();
  const [serviceUuid] = services.bluetooth.activeScan.getValue().serviceUuids;
  const meters = new Set();
  store.subscribe(() => meters.add(getMeter({store})));

  for (let rssiDbm = -90; rssiDbm < -40; rssiDbm += 1) {
    services.bluetooth.receiveAdvertisement({serviceUuid, rssiDbm});
    await advanceTime(5);
  }

  expect([...meters].filter(({level}) => level !== null)).toHaveLength(1);
});

it('follows the friend’s id into later periods', async () => {
  const app = await launchProximityApp();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(11 * SECOND_MS);

  await receiveProximitySignal(app, -70);

  expect(getMeter(app).level).toBe(0.5);
});

it('resets the meter when the screen changes to another friend', async () => {
  const app = await launchProximityApp({friends: [MINA, JONAS]});
  await receiveProximitySignal(app, -45);

  await runAction(app, proximityFriendChanged(JONAS.uid));

  expect(getMeter(app)).toEqual({status: 'searching', level: null});
});

describe('the scan limit', () => {
  async function launchWithOpenCount(openCount) {
    const app = await launchBluetoothApp();
    for (let count = 0; count < openCount; count += 1) {
      await runAction(app, proximityFriendChanged(null));
      await runAction(app, proximityFriendChanged(MINA.uid));
    }
    return app;
  }

  it.each([
    {openCount: 5, elapsedS: 0, expected: true},
    {openCount: 6, elapsedS: 30, expected: false},
    {openCount: 6, elapsedS: 31, expected: true},
  ])(
    'runs scan $openCount after $elapsedS s: $expected',
    async ({openCount, elapsedS, expected}) => {
      const app = await launchWithOpenCount(openCount);

      await advanceTime(elapsedS * SECOND_MS);

      expect(getRadioActivity(app).isScanning).toBe(expected);
    },
  );

  it('does not make a friend appear out of range', async () => {
    const app = await launchWithOpenCount(6);

    await advanceTime(20 * SECOND_MS);

    expect(getMeter(app).status).toBe('searching');
  });
});

describe('a failed scan', () => {
  async function launchWithFailedScan() {
    const app = await launchBluetoothApp();
    const scan = jest.spyOn(app.services.bluetooth, 'scanAdvertisements');
    await runAction(app, proximityFriendChanged(MINA.uid));
    const [, , onError] = scan.mock.lastCall;
    onError(new Error('Location services are disabled'));
    return app;
  }

  it('is reported to the screen', async () => {
    const {store} = await launchWithFailedScan();

    expect(selectRadioError(store.getState())).toBe('scanFailed');
  });

  it('restarts with a retry', async () => {
    const app = await launchWithFailedScan();

    await runAction(app, scanRetried());

    expect(app.services.bluetooth.scanAdvertisements).toHaveBeenCalledTimes(2);
  });
});
