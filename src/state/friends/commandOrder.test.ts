import {MINUTE_MS} from '../../../domain/time/units';
import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  buildUser,
  JONAS,
  MINA,
  OWN_UID,
} from '../../../tests/support/userBuilders';
import {selectFriendRequests, selectIsQueueDelayed} from './selectors';
import {commandQueued} from './slice';

const ACCEPT_JONAS = {kind: 'accept', peerUid: JONAS.uid};
const DECLINE_JONAS = {kind: 'decline', peerUid: JONAS.uid};
const REMOVE_JONAS = {kind: 'remove', peerUid: JONAS.uid};
const REMOVE_MINA = {kind: 'remove', peerUid: MINA.uid};
const REQUEST_CODE = {kind: 'request', friendCode: 'MNPQ2345'};

let app;
let friends;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA]});
  friends = app.services.friends;
});

async function queueCommands(...commands) {
  commands.forEach(command => app.store.dispatch(commandQueued({...command})));
  await advanceTime();
}

function buildSentResult(peer) {
  return {
    outcome: 'sent',
    link: buildFriendLink(peer, {status: 'pending', requester: OWN_UID}),
  };
}

function listRemovedUids() {
  return friends.removeLink.mock.calls.flat();
}

describe.each([
  ['keeps failing', rejectAsUnavailable],
  ['hangs', createPendingPromise],
])('while an earlier command %s', (_fault, interruptRequest) => {
  it.each([
    ['accept', 'acceptRequest', ACCEPT_JONAS],
    ['decline', 'declineRequest', DECLINE_JONAS],
    ['code request', 'sendRequest', REQUEST_CODE],
  ])(
    'sends the removal of another user ahead of that %s',
    async (_kind, methodName, command) => {
      friends[methodName].mockImplementation(interruptRequest);

      await queueCommands(command, REMOVE_MINA);

      expect(listRemovedUids()).toEqual(['mina-uid']);
    },
  );

  it('sends a code request ahead of an accept', async () => {
    friends.acceptRequest.mockImplementation(interruptRequest);

    await queueCommands(ACCEPT_JONAS, REQUEST_CODE);

    expect(friends.sendRequest.mock.calls).toEqual([['MNPQ2345']]);
  });

  it('does not send a command about the same user', async () => {
    friends.acceptRequest.mockImplementation(interruptRequest);

    await queueCommands(ACCEPT_JONAS, REMOVE_JONAS);
    await advanceTime(MINUTE_MS);

    expect(listRemovedUids()).toEqual([]);
  });

  it('does not send a code, which may belong to the user being removed', async () => {
    friends.removeLink.mockImplementation(interruptRequest);

    await queueCommands(REMOVE_MINA, REQUEST_CODE);
    await advanceTime(MINUTE_MS);

    expect(friends.sendRequest).not.toHaveBeenCalled();
  });
});

it('sends a command once the previous one about that user has finished', async () => {
  const finishAccept = deferNextCall(friends.acceptRequest);
  await queueCommands(ACCEPT_JONAS, REMOVE_JONAS);

  await finishAccept({outcome: 'accepted'});

  expect(listRemovedUids()).toEqual(['jonas-uid']);
});

it.each([
  [49, 1],
  [50, 0],
])(
  'with %i friends, sends %i accepts ahead of an earlier removal',
  async (friendCount, expectedCount) => {
    const friendUids = Array.from(
      {length: friendCount},
      (_, index) => `friend${index}`,
    );
    app.services.account.watchUser.emitValue(buildUser({friendUids}));
    deferNextCall(friends.removeLink);

    await queueCommands(REMOVE_MINA, ACCEPT_JONAS);

    expect(friends.acceptRequest).toHaveBeenCalledTimes(expectedCount);
  },
);

it('keeps a failing command delayed when another one succeeds', async () => {
  await queueCommands(ACCEPT_JONAS);

  await queueCommands(REMOVE_MINA);

  expect(selectIsQueueDelayed(app.store.getState())).toBe(true);
});

describe('a code request that finishes after a later removal', () => {
  beforeEach(() => queueCommands(REQUEST_CODE, REMOVE_MINA));

  it('is withdrawn when the code belongs to the removed user', async () => {
    friends.sendRequest.mockResolvedValue(buildSentResult(MINA));

    await advanceTime(1000);

    expect(listRemovedUids()).toEqual(['mina-uid', 'mina-uid']);
  });

  it('is withdrawn after a relaunch too', async () => {
    friends.sendRequest.mockResolvedValue(buildSentResult(MINA));

    await relaunchApp(app);

    expect(listRemovedUids()).toEqual(['mina-uid', 'mina-uid']);
  });

  it('is kept when the code belongs to another user', async () => {
    friends.sendRequest.mockResolvedValue(buildSentResult(JONAS));

    await advanceTime(1000);

    expect(selectFriendRequests(app.store.getState())).toMatchObject([
      {peer: JONAS},
    ]);
  });

  it('is kept when the code is entered again', async () => {
    await queueCommands(REQUEST_CODE);
    friends.sendRequest.mockResolvedValue(buildSentResult(MINA));

    await advanceTime(1000);

    expect(selectFriendRequests(app.store.getState())).toMatchObject([
      {peer: MINA},
    ]);
  });
});

it('repeats a removal that was in flight when an earlier request to that user finished', async () => {
  const finishRequest = deferNextCall(friends.sendRequest);
  const finishRemoval = deferNextCall(friends.removeLink);
  await queueCommands(REQUEST_CODE, REMOVE_MINA);

  await finishRequest(buildSentResult(MINA));
  await finishRemoval();

  expect(listRemovedUids()).toEqual(['mina-uid', 'mina-uid']);
});
