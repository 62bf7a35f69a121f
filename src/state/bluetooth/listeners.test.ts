import {
  getRadioActivity,
  launchBluetoothApp,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {setPermissionStatus} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {settingsChanged} from '../settings/slice';
import {startPairing} from './pairingThunks';
import {pairingStepChanged, proximityFriendChanged} from './slice';

const ACTIVE = {isScanning: true, isAdvertising: true};
const IDLE = {isScanning: false, isAdvertising: false};

describe.each([
  ['Tap phones', startPairing(), pairingStepChanged({kind: 'closed'})],
  [
    'Find Nearby',
    proximityFriendChanged(MINA.uid),
    proximityFriendChanged(null),
  ],
])('the radio for %s', (_screenName, openAction, closeAction) => {
  async function launchWithOpenScreen() {
    const app = await launchBluetoothApp();
    await runAction(app, openAction);
    return app;
  }

  it('scans and advertises while the screen is open', async () => {
    const app = await launchWithOpenScreen();

    expect(getRadioActivity(app)).toEqual(ACTIVE);
  });

  it('stops when the screen closes', async () => {
    const app = await launchWithOpenScreen();

    await runAction(app, closeAction);

    expect(getRadioActivity(app)).toEqual(IDLE);
  });

  it('stops in the background', async () => {
    const app = await launchWithOpenScreen();

    app.services.foreground.setValue(false);

    expect(getRadioActivity(app)).toEqual(IDLE);
  });

  it('restarts in the foreground', async () => {
    const app = await launchWithOpenScreen();
    app.services.foreground.setValue(false);

    app.services.foreground.setValue(true);
    await advanceTime();

    expect(getRadioActivity(app)).toEqual(ACTIVE);
  });

  it('stops when Bluetooth goes off', async () => {
    const app = await launchWithOpenScreen();

    app.services.bluetooth.state.setValue('off');

    expect(getRadioActivity(app)).toEqual(IDLE);
  });

  it('restarts when Bluetooth comes back on', async () => {
    const app = await launchWithOpenScreen();
    app.services.bluetooth.state.setValue('off');

    app.services.bluetooth.state.setValue('on');
    await advanceTime();

    expect(getRadioActivity(app)).toEqual(ACTIVE);
  });

  it('is not accessed before the permission is granted', async () => {
    const app = await launchBluetoothApp();
    await setPermissionStatus(app, 'bluetooth', 'undetermined');
    const watchState = jest.spyOn(app.services.bluetooth, 'watchState');

    await runAction(app, openAction);

    expect(watchState).not.toHaveBeenCalled();
  });

  it('scans on a phone that cannot advertise', async () => {
    const app = await launchBluetoothApp();
    jest
      .spyOn(app.services.bluetooth, 'startAdvertising')
      .mockRejectedValue(new Error('E_UNAVAILABLE'));

    await runAction(app, openAction);

    expect(getRadioActivity(app).isScanning).toBe(true);
  });
});

it('requests the permission when the background switch is turned on', async () => {
  const app = await launchBluetoothApp();
  await setPermissionStatus(app, 'bluetooth', 'undetermined');

  await runAction(app, settingsChanged({isFindableInBackground: true}));

  expect(app.services.permissions.statuses.bluetooth.getValue()).toBe(
    'granted',
  );
});
