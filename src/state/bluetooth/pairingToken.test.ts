import {MINUTE_MS, SECOND_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  getAdvertisedUuid,
  launchBluetoothApp,
  launchPairingApp,
  receiveLinks,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {
  buildPairingLink,
  OWN_TOKEN,
} from '../../../tests/support/bluetoothBuilders';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {selectIsPairingOffline} from './pairingSelectors';
import {startPairing} from './pairingThunks';
import {pairingStepChanged} from './slice';

const NEXT_TOKEN = {
  serviceUuid: '70656e6e-0000-0000-0000-000000000002',
  expiresAt: parseTime('19:04'),
};

it('advertises the token from the server', async () => {
  const app = await launchPairingApp();

  expect(getAdvertisedUuid(app)).toBe(OWN_TOKEN);
});

it('renews the token before it expires', async () => {
  const app = await launchPairingApp();
  app.services.pairing.createToken.mockResolvedValue(NEXT_TOKEN);

  await advanceTime(90 * SECOND_MS);

  expect(getAdvertisedUuid(app)).toBe(NEXT_TOKEN.serviceUuid);
});

it('stops advertising a token that it could not renew', async () => {
  const app = await launchPairingApp();
  app.services.pairing.createToken.mockImplementation(rejectAsUnavailable);

  await advanceTime(2 * MINUTE_MS);

  expect(getAdvertisedUuid(app)).toBeNull();
});

it('advertises a new token after a pairing', async () => {
  const app = await launchPairingApp();
  app.services.pairing.createToken.mockResolvedValue(NEXT_TOKEN);
  await receiveLinks(app, [buildPairingLink(MINA)]);
  await receiveLinks(app, []);

  await runAction(app, startPairing());

  expect(getAdvertisedUuid(app)).toBe(NEXT_TOKEN.serviceUuid);
});

it('discards a token that arrives after the screen has closed', async () => {
  const app = await launchBluetoothApp();
  const resolveToken = deferNextCall(app.services.pairing.createToken);
  await runAction(app, startPairing());
  await runAction(app, pairingStepChanged({kind: 'closed'}));

  await resolveToken(NEXT_TOKEN);

  expect(app.store.getState().bluetooth.pairingToken).toBeNull();
});

describe('when the first token request times out', () => {
  async function launchWithFailedRequest() {
    const app = await launchBluetoothApp();
    app.services.pairing.createToken.mockImplementationOnce(
      rejectAsUnavailable,
    );
    await runAction(app, startPairing());
    return app;
  }

  it('reports the phone as offline', async () => {
    const {store} = await launchWithFailedRequest();

    expect(selectIsPairingOffline(store.getState())).toBe(true);
  });

  it('recovers with the retry', async () => {
    const {store} = await launchWithFailedRequest();

    await advanceTime(SECOND_MS);

    expect(selectIsPairingOffline(store.getState())).toBe(false);
  });
});
