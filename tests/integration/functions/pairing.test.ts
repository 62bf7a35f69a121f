import {MINUTE_MS} from '../../../domain/time/units';
import {
  acceptFriendRequest,
  declineFriendRequest,
} from '../../../functions/src/friends/requestResponses';
import {
  createPairingToken,
  requestPairing,
} from '../../../functions/src/pairing/pairingRequests';
import {
  cancelPairing,
  closeExpiredPairings,
  confirmPairing,
} from '../../../functions/src/pairing/pairingResponses';
import {
  buildCall,
  buildServerContext,
  closeProject,
  linkFriends,
  NOW_MS,
  readData,
  readField,
  resetProject,
  sendRequest,
  setFriendCount,
} from '../support/testProject';

const LINK_PATH = 'friendLinks/alex_mina';

async function scanToken(
  scannerUid: string,
  advertiserUid: string,
  nowMs = NOW_MS,
) {
  const token = await createPairingToken(buildCall(advertiserUid));
  return requestPairing(buildCall(scannerUid, nowMs), token);
}

function confirmAsAlex() {
  return confirmPairing(buildCall('alex'), {peerUid: 'mina'});
}

function confirmAsMina(nowMs = NOW_MS) {
  return confirmPairing(buildCall('mina', nowMs), {peerUid: 'alex'});
}

beforeEach(() => resetProject(['alex', 'mina', 'jonas']));
afterAll(closeProject);

describe('a token', () => {
  it('is a service UUID with the fixed prefix, valid for 2 minutes', async () => {
    expect(await createPairingToken(buildCall('alex'))).toEqual({
      serviceUuid: expect.stringMatching(
        /^70656e6e(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
      ),
      expiresAt: NOW_MS + 2 * MINUTE_MS,
    });
  });

  it.each([
    [2 * MINUTE_MS - 1, 'requested'],
    [2 * MINUTE_MS, 'invalidToken'],
  ])('that is %i ms old gives %s', async (ageMs, outcome) => {
    expect(await scanToken('alex', 'mina', NOW_MS + ageMs)).toMatchObject({
      outcome,
    });
  });

  it('is refused from its own user', async () => {
    expect(await scanToken('alex', 'alex')).toEqual({outcome: 'ownToken'});
  });

  it('works for only one of two concurrent users', async () => {
    const token = await createPairingToken(buildCall('mina'));

    const results = await Promise.all(
      ['alex', 'jonas'].map(uid => requestPairing(buildCall(uid), token)),
    );

    expect(results.map(result => result.outcome).sort()).toEqual([
      'invalidToken',
      'requested',
    ]);
  });

  it('stays valid after an existing friend sends it', async () => {
    await linkFriends('alex', 'mina');
    const token = await createPairingToken(buildCall('mina'));
    await requestPairing(buildCall('alex'), token);

    expect(await requestPairing(buildCall('jonas'), token)).toMatchObject({
      outcome: 'requested',
    });
  });
});

describe('a pairing request', () => {
  it('shows each user the name of the other', async () => {
    await scanToken('alex', 'mina');

    expect(await readData(LINK_PATH)).toMatchObject({
      displayNames: {alex: 'alex', mina: 'mina'},
      source: 'pairing',
      pairing: {confirmedUids: [], expiresAt: NOW_MS + 2 * MINUTE_MS},
    });
  });

  it('gives both phones the same link when they send it concurrently', async () => {
    const [alexResult, minaResult] = await Promise.all([
      scanToken('alex', 'mina'),
      scanToken('mina', 'alex'),
    ]);

    expect(alexResult.outcome).toBe('requested');
    expect(minaResult).toEqual(alexResult);
  });

  it('from the second phone keeps an earlier confirmation', async () => {
    await scanToken('alex', 'mina');
    await confirmAsAlex();

    await scanToken('mina', 'alex');

    expect(await confirmAsMina()).toEqual({outcome: 'accepted'});
  });

  it('reports an existing friendship', async () => {
    await linkFriends('alex', 'mina');

    expect(await scanToken('alex', 'mina')).toMatchObject({
      outcome: 'alreadyFriends',
    });
  });

  it.each([
    ['alex', 'ownLimitReached'],
    ['mina', 'peerLimitReached'],
  ])('when %s has 50 friends gives %s', async (uid, outcome) => {
    await setFriendCount(uid, 50);

    expect(await scanToken('alex', 'mina')).toEqual({outcome});
  });
});

describe('an open pairing', () => {
  beforeEach(() => scanToken('alex', 'mina'));

  it('links both users when they confirm concurrently', async () => {
    await Promise.all([confirmAsAlex(), confirmAsMina()]);

    expect(await readField('users/alex', 'friendUids')).toEqual(['mina']);
    expect(await readField('users/mina', 'friendUids')).toEqual(['alex']);
  });

  it('links nobody when one user confirms twice', async () => {
    await confirmAsAlex();

    expect(await confirmAsAlex()).toEqual({outcome: 'pending'});
    expect(await readField('users/alex', 'friendUids')).toEqual([]);
  });

  it('cannot be accepted like a request by code', async () => {
    expect(
      await acceptFriendRequest(buildCall('mina'), {peerUid: 'alex'}),
    ).toEqual({outcome: 'notFound'});
  });

  it.each([
    [2 * MINUTE_MS - 1, 'accepted'],
    [2 * MINUTE_MS, 'expired'],
  ])(
    'with the second confirmation after %i ms is %s',
    async (delayMs, outcome) => {
      await confirmAsAlex();

      expect(await confirmAsMina(NOW_MS + delayMs)).toEqual({outcome});
    },
  );

  it('applies the friend limit again at the second confirmation', async () => {
    await confirmAsAlex();
    await setFriendCount('alex', 50);

    expect(await confirmAsMina()).toEqual({outcome: 'peerLimitReached'});
  });

  it('survives a request by code between the same users', async () => {
    await confirmAsAlex();
    await sendRequest('mina', 'alex');

    expect(await confirmAsMina()).toEqual({outcome: 'accepted'});
  });
});

describe.each([
  ['a cancelled', () => cancelPairing(buildCall('mina'), {peerUid: 'alex'})],
  [
    'an expired',
    () => closeExpiredPairings(buildServerContext(NOW_MS + 2 * MINUTE_MS)),
  ],
])('%s pairing', (_state, closePairing) => {
  it('leaves no link', async () => {
    await scanToken('alex', 'mina');

    await closePairing();

    expect(await readData(LINK_PATH)).toBeUndefined();
  });

  it('leaves a pending request by code unchanged', async () => {
    await sendRequest('mina', 'alex');
    const request = await readData(LINK_PATH);
    await scanToken('alex', 'mina');

    await closePairing();

    expect(await readData(LINK_PATH)).toEqual(request);
  });

  it('leaves a declined request declined', async () => {
    await sendRequest('alex', 'mina');
    await declineFriendRequest(buildCall('mina'), {peerUid: 'alex'});
    await scanToken('alex', 'mina');

    await closePairing();

    expect(await sendRequest('alex', 'mina')).toEqual({outcome: 'declined'});
  });
});
