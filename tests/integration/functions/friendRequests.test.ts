import {DAY_MS, MINUTE_MS} from '../../../domain/time/units';
import {regenerateFriendCode} from '../../../functions/src/friends/friendCodes';
import {sendFriendRequest} from '../../../functions/src/friends/friendRequests';
import {
  declineFriendRequest,
  removeFriendLink,
} from '../../../functions/src/friends/requestResponses';
import {
  buildCall,
  closeProject,
  firestore,
  linkFriends,
  listMessages,
  NOW_MS,
  readData,
  readField,
  resetProject,
  sendRequest,
  setFriendCount,
} from '../support/testProject';

beforeEach(() => resetProject(['alex', 'mina']));
afterAll(closeProject);

it('stores a pending link with both display names', async () => {
  await sendRequest('mina', 'alex');

  expect(await readData('friendLinks/alex_mina')).toEqual({
    id: 'alex_mina',
    users: ['mina', 'alex'],
    displayNames: {alex: 'alex', mina: 'mina'},
    requester: 'mina',
    status: 'pending',
    createdAt: NOW_MS,
    pairing: null,
    source: 'code',
  });
});

it('notifies the recipient once of a request that is sent twice', async () => {
  await sendRequest('alex', 'mina');
  await sendRequest('alex', 'mina');

  expect(await listMessages('mina', 'friendRequest')).toMatchObject([
    {senderUid: 'alex', expiresAt: NOW_MS + 7 * DAY_MS},
  ]);
});

it("creates no request for the caller's own code", async () => {
  expect(await sendRequest('alex', 'alex')).toEqual({outcome: 'ownCode'});
  expect(await firestore.collection('friendLinks').listDocuments()).toEqual([]);
});

it.each([
  ['duplicate', 'alex', 'mina'],
  ['crossed', 'mina', 'alex'],
])(
  'answers a %s request with the existing one',
  async (_kind, requesterUid, recipientUid) => {
    await sendRequest('alex', 'mina');

    expect(
      await sendRequest(requesterUid, recipientUid, NOW_MS + DAY_MS),
    ).toMatchObject({
      outcome: 'alreadyPending',
      link: {requester: 'alex', createdAt: NOW_MS},
    });
  },
);

it('creates one request from two concurrent crossed requests', async () => {
  const results = await Promise.all([
    sendRequest('alex', 'mina'),
    sendRequest('mina', 'alex'),
  ]);

  expect(results.map(result => result.outcome).sort()).toEqual([
    'alreadyPending',
    'sent',
  ]);
});

it('replaces an expired request', async () => {
  await sendRequest('alex', 'mina');

  expect(await sendRequest('mina', 'alex', NOW_MS + 7 * DAY_MS)).toMatchObject({
    outcome: 'sent',
    link: {requester: 'mina'},
  });
});

it('reports an existing friendship', async () => {
  await linkFriends('alex', 'mina');

  expect(await sendRequest('alex', 'mina')).toMatchObject({
    outcome: 'alreadyFriends',
  });
});

it.each([
  ['alex', 49, 'sent'],
  ['alex', 50, 'ownLimitReached'],
  ['mina', 49, 'sent'],
  ['mina', 50, 'peerLimitReached'],
])(
  'when %s has %i friends, a request from alex is %s',
  async (uid, friendCount, outcome) => {
    await setFriendCount(uid, friendCount);

    expect(await sendRequest('alex', 'mina')).toMatchObject({outcome});
  },
);

describe('once the deletion of an account has started', () => {
  beforeEach(() => firestore.doc('users/mina').update({isDeleting: true}));

  it('treats its code as unknown', async () => {
    expect(await sendRequest('alex', 'mina')).toEqual({outcome: 'unknownCode'});
  });

  it('refuses its requests', async () => {
    await expect(sendRequest('mina', 'alex')).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('a declined request', () => {
  beforeEach(async () => {
    await sendRequest('alex', 'mina');
    await declineFriendRequest(buildCall('mina'), {peerUid: 'alex'});
  });

  it('cannot be repeated before it expires', async () => {
    expect(await sendRequest('alex', 'mina', NOW_MS + 7 * DAY_MS - 1)).toEqual({
      outcome: 'declined',
    });
  });

  it('can be repeated once it expires', async () => {
    expect(
      await sendRequest('alex', 'mina', NOW_MS + 7 * DAY_MS),
    ).toMatchObject({outcome: 'sent'});
  });

  it('cannot be repeated by cancelling it first', async () => {
    await removeFriendLink(buildCall('alex'), {peerUid: 'mina'});

    expect(await sendRequest('alex', 'mina')).toEqual({outcome: 'declined'});
  });

  it('does not keep the user who declined from sending their own', async () => {
    expect(await sendRequest('mina', 'alex')).toMatchObject({
      outcome: 'sent',
      link: {requester: 'mina', status: 'pending'},
    });
  });
});

describe('the limit on unknown codes', () => {
  async function sendUnknownCodes(attemptCount: number) {
    const outcomes = [];
    for (let index = 0; index < attemptCount; index++) {
      const {outcome} = await sendFriendRequest(buildCall('alex'), {
        friendCode: '22222222',
      });
      outcomes.push(outcome);
    }
    return outcomes;
  }

  it('starts with the eleventh attempt', async () => {
    const outcomes = await sendUnknownCodes(11);

    expect(outcomes.slice(9)).toEqual(['unknownCode', 'rateLimited']);
  });

  it.each([
    [10 * MINUTE_MS - 1, 'rateLimited'],
    [10 * MINUTE_MS, 'sent'],
  ])('answers a valid code %i ms later with %s', async (delayMs, outcome) => {
    await sendUnknownCodes(10);

    expect(await sendRequest('alex', 'mina', NOW_MS + delayMs)).toMatchObject({
      outcome,
    });
  });

  it('applies to one user only', async () => {
    await sendUnknownCodes(10);

    expect(await sendRequest('mina', 'alex')).toMatchObject({outcome: 'sent'});
  });
});

describe('regenerating a code', () => {
  it('makes the old code unknown', async () => {
    const friendCode = await readField('users/mina', 'friendCode');

    await regenerateFriendCode(buildCall('mina'));

    expect(await sendFriendRequest(buildCall('alex'), {friendCode})).toEqual({
      outcome: 'unknownCode',
    });
  });

  it('stores a new code that finds the user', async () => {
    await regenerateFriendCode(buildCall('mina'));

    expect(await sendRequest('alex', 'mina')).toMatchObject({outcome: 'sent'});
  });
});
