import {getProximityUuid} from '../../../domain/bluetooth/proximityUuid';
import {MINUTE_MS} from '../../../domain/time/units';
import {
  getAdvertisedUuid,
  getRadioActivity,
  launchBluetoothApp,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {OWN_KEY, OWN_TOKEN} from '../../../tests/support/bluetoothBuilders';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {REMOTE_POINT, setGpsPoint} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {MINA, OWN_UID} from '../../../tests/support/userBuilders';
import {deletionRequested} from '../account/slice';
import {commandQueued} from '../friends/slice';
import {settingsChanged} from '../settings/slice';
import {sharingDisabled} from '../sharing/slice';
import {enableSharing} from '../sharing/thunks';
import {startPairing} from './pairingThunks';

async function launchFindableApp() {
  const app = await launchBluetoothApp();
  await runAction(app, enableSharing());
  await runAction(app, settingsChanged({isFindableInBackground: true}));
  app.services.foreground.setValue(false);
  return app;
}

it('does not advertise in the background by default', async () => {
  const app = await launchBluetoothApp();
  await runAction(app, enableSharing());

  app.services.foreground.setValue(false);

  expect(getAdvertisedUuid(app)).toBeNull();
});

describe('a phone that is findable in the background', () => {
  it('advertises without scanning', async () => {
    const app = await launchFindableApp();

    expect(getRadioActivity(app)).toEqual({
      isScanning: false,
      isAdvertising: true,
    });
  });

  it('changes its id with the period', async () => {
    const app = await launchFindableApp();

    await advanceTime(15 * MINUTE_MS);

    expect(getAdvertisedUuid(app)).toBe(
      getProximityUuid(OWN_KEY, parseTime('19:15')),
    );
  });

  it('changes its id when the server replaces the key', async () => {
    const app = await launchFindableApp();
    const keyHex = 'ff'.repeat(32);

    app.services.proximity.watchKeys.emitValue([{uid: OWN_UID, keyHex}]);

    expect(getAdvertisedUuid(app)).toBe(
      getProximityUuid(keyHex, parseTime('19:00')),
    );
  });

  it('advertises the token instead while Tap phones is open', async () => {
    const app = await launchFindableApp();
    app.services.foreground.setValue(true);

    await runAction(app, startPairing());

    expect(getAdvertisedUuid(app)).toBe(OWN_TOKEN);
  });

  it.each([
    ['sharing is off', sharingDisabled()],
    ['the switch is off', settingsChanged({isFindableInBackground: false})],
    ['a removal is queued', commandQueued({kind: 'remove', peerUid: MINA.uid})],
    ['the account is being deleted', deletionRequested()],
  ])('stops advertising offline once %s', async (_condition, action) => {
    const app = await launchFindableApp();
    app.services.network.setValue(false);

    await runAction(app, action);

    expect(getAdvertisedUuid(app)).toBeNull();
  });

  it('continues to advertise offline', async () => {
    const app = await launchFindableApp();

    app.services.network.setValue(false);

    expect(getRadioActivity(app).isAdvertising).toBe(true);
  });

  it('stops advertising away from the festival', async () => {
    const app = await launchFindableApp();

    setGpsPoint(app, REMOTE_POINT);
    await advanceTime(MINUTE_MS);

    expect(getAdvertisedUuid(app)).toBeNull();
  });

  it('stops advertising while GPS is paused for the battery', async () => {
    const app = await launchFindableApp();

    app.services.battery.setValue(10);

    expect(getAdvertisedUuid(app)).toBeNull();
  });
});
