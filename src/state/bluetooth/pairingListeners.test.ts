import {SECOND_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  launchBluetoothApp,
  launchPairingApp,
  receiveLinks,
  receivePairingSignal,
  runAction,
} from '../../../tests/support/bluetoothApp';
import {
  buildPairingLink,
  MINA_TOKEN,
} from '../../../tests/support/bluetoothBuilders';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  JONAS,
  MINA,
} from '../../../tests/support/userBuilders';
import {startPairing} from './pairingThunks';
import {pairingStepChanged, selectPairingStep} from './slice';

const getStep = ({store}) => selectPairingStep(store.getState());

describe('the request', () => {
  async function launchWithRequestResult(result) {
    const app = await launchPairingApp();
    app.services.pairing.requestPairing.mockResolvedValue(result);
    await receivePairingSignal(app, -40);
    return app;
  }

  it('is sent once, however long the phones touch', async () => {
    const app = await launchPairingApp();

    await receivePairingSignal(app, -40, 8 * SECOND_MS);

    expect(app.services.pairing.requestPairing.mock.calls).toEqual([
      [MINA_TOKEN],
    ]);
  });

  it('is not sent for a phone that is only near', async () => {
    const app = await launchPairingApp();

    await receivePairingSignal(app, -50, 8 * SECOND_MS);

    expect(app.services.pairing.requestPairing).not.toHaveBeenCalled();
  });

  it.each(['invalidToken', 'ownToken', 'ownLimitReached', 'peerLimitReached'])(
    'reports the refusal %s',
    async outcome => {
      const app = await launchWithRequestResult({outcome});

      expect(getStep(app)).toEqual({kind: 'requestFailed', reason: outcome});
    },
  );

  it('names an existing friend', async () => {
    const link = buildFriendLink(MINA);

    const app = await launchWithRequestResult({
      outcome: 'alreadyFriends',
      link,
    });

    expect(getStep(app)).toEqual({kind: 'alreadyFriends', peer: MINA});
  });

  it('fails when the server is unreachable', async () => {
    const app = await launchPairingApp();
    app.services.pairing.requestPairing.mockImplementation(rejectAsUnavailable);

    await receivePairingSignal(app, -40);

    expect(getStep(app).reason).toBe('unavailable');
  });

  it('fails when the link does not arrive within 10 s', async () => {
    const link = buildPairingLink(MINA);
    const app = await launchWithRequestResult({outcome: 'requested', link});

    await advanceTime(10 * SECOND_MS);

    expect(getStep(app).reason).toBe('unavailable');
  });

  it('is disregarded once the peer has opened the pairing', async () => {
    const app = await launchPairingApp();
    const resolveRequest = deferNextCall(app.services.pairing.requestPairing);
    await receivePairingSignal(app, -40);
    await receiveLinks(app, [buildPairingLink(MINA)]);

    await resolveRequest({outcome: 'invalidToken'});

    expect(getStep(app)).toEqual({kind: 'confirming', peer: MINA});
  });
});

describe('the phone with the greater token', () => {
  async function launchWithCompletedHold() {
    const app = await launchBluetoothApp({friends: []});
    app.services.pairing.createToken.mockResolvedValue({
      serviceUuid: '70656e6e-ffff-ffff-ffff-ffffffffffff',
      expiresAt: Infinity,
    });
    await runAction(app, startPairing());
    await receivePairingSignal(app, -40);
    return app;
  }

  it('sends no request when the peer opens the pairing within 3 s', async () => {
    const app = await launchWithCompletedHold();

    await receiveLinks(app, [buildPairingLink(MINA)]);
    await advanceTime(3 * SECOND_MS);

    expect(app.services.pairing.requestPairing).not.toHaveBeenCalled();
  });

  it('sends the request after 3 s otherwise', async () => {
    const app = await launchWithCompletedHold();

    await advanceTime(3 * SECOND_MS);

    expect(app.services.pairing.requestPairing).toHaveBeenCalledTimes(1);
  });
});

describe('an open pairing', () => {
  async function launchWithOpenPairing() {
    const app = await launchPairingApp();
    await receiveLinks(app, [buildPairingLink(MINA)]);
    return app;
  }

  function listCancelledUids({services}) {
    return services.pairing.cancelPairing.mock.calls.flat();
  }

  it.each([
    {kind: 'closed'},
    {kind: 'confirmationFailed', peer: MINA, reason: 'cancelled'},
  ])('is cancelled on the server in step $kind', async step => {
    const app = await launchWithOpenPairing();

    await runAction(app, pairingStepChanged(step));

    expect(listCancelledUids(app)).toEqual([MINA.uid]);
  });

  it('is cancelled on reconnect when the screen closed offline', async () => {
    const app = await launchWithOpenPairing();
    app.services.network.setValue(false);
    await runAction(app, pairingStepChanged({kind: 'closed'}));

    app.services.network.setValue(true);

    expect(listCancelledUids(app)).toEqual([MINA.uid]);
  });

  it('is cancelled at the next launch when the app was killed', async () => {
    const app = await relaunchApp(await launchWithOpenPairing());

    expect(listCancelledUids(app)).toEqual([MINA.uid]);
  });

  it('stays open while the app is in the background', async () => {
    const app = await launchWithOpenPairing();

    app.services.foreground.setValue(false);

    expect(listCancelledUids(app)).toEqual([]);
  });

  it('makes the app cancel a second pairing', async () => {
    const app = await launchWithOpenPairing();

    await receiveLinks(app, [buildPairingLink(JONAS), buildPairingLink(MINA)]);

    expect(listCancelledUids(app)).toEqual([JONAS.uid]);
  });
});
