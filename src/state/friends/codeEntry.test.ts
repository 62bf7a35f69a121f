import {formatInvitation} from '../../../domain/friends/invitationText';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  MINA,
  OWN_UID,
} from '../../../tests/support/userBuilders';
import {routeFocused} from '../navigation/slice';
import {selectIsSharingEnabled} from '../sharing/selectors';
import {
  selectFriendRequests,
  selectFriends,
  selectQueuedCodes,
} from './selectors';
import {
  codeTextChanged,
  commandDequeued,
  selectCodeEntry,
  selectOpenPeerUid,
  selectRejectedCodes,
} from './slice';
import {submitFriendCode} from './thunks';

const SENT_LINK = buildFriendLink(MINA, {
  status: 'pending',
  requester: OWN_UID,
});
const SENT = {outcome: 'sent', link: SENT_LINK};

async function launchWithResult(result = SENT) {
  const app = await launchAppAtFestival();
  app.store.dispatch(routeFocused('Friends'));
  app.services.friends.sendRequest.mockResolvedValue(result);
  return app;
}

async function enterCode({store}, text = 'mnpq-2345') {
  store.dispatch(codeTextChanged(text));
  store.dispatch(submitFriendCode());
  await advanceTime();
}

it.each(['mnpq-2345', formatInvitation('MNPQ2345')])(
  'sends the code in %j',
  async text => {
    const app = await launchWithResult();

    await enterCode(app, text);

    expect(app.services.friends.sendRequest.mock.calls).toEqual([['MNPQ2345']]);
  },
);

it.each(['k7qm 4xwd', 'MNPQ', ''])(
  'sends no request for the own or malformed code %j',
  async text => {
    const app = await launchWithResult();

    await enterCode(app, text);

    expect(app.services.friends.sendRequest).not.toHaveBeenCalled();
  },
);

it('lists a sent request before the live query reports it', async () => {
  const app = await launchWithResult();

  await enterCode(app);

  expect(selectFriendRequests(app.store.getState())).toMatchObject([
    {peer: MINA, isIncoming: false},
  ]);
});

it('keeps a friendship that was accepted before the response arrived', async () => {
  const app = await launchWithResult();
  const finishRequest = deferNextCall(app.services.friends.sendRequest);
  await enterCode(app);
  app.services.friends.watchLinks.emitValue([
    {...SENT_LINK, status: 'accepted'},
  ]);

  await finishRequest(SENT);

  expect(selectFriends(app.store.getState())).toEqual([MINA]);
});

it.each([
  ['sent', SENT, true],
  ['unknown', {outcome: 'unknownCode'}, false],
])(
  'turns sharing on only for a request that exists: %s code',
  async (_name, result, expected) => {
    const app = await launchWithResult(result);

    await enterCode(app);

    expect(selectIsSharingEnabled(app.store.getState())).toBe(expected);
  },
);

it.each([
  'unknownCode',
  'declined',
  'rateLimited',
  'ownLimitReached',
  'peerLimitReached',
])('keeps the typed text beside the error %s', async outcome => {
  const app = await launchWithResult({outcome});

  await enterCode(app);

  expect(selectCodeEntry(app.store.getState())).toEqual({
    text: 'mnpq-2345',
    error: outcome,
  });
});

it('keeps a second code that is typed while the first is in flight', async () => {
  const app = await launchWithResult();
  const finishRequest = deferNextCall(app.services.friends.sendRequest);
  await enterCode(app);
  app.store.dispatch(codeTextChanged('WXYZ'));

  await finishRequest(SENT);

  expect(selectCodeEntry(app.store.getState()).text).toBe('WXYZ');
});

it('opens the existing request for a duplicate', async () => {
  const app = await launchWithResult({
    outcome: 'alreadyPending',
    link: SENT_LINK,
  });

  await enterCode(app);

  expect(selectOpenPeerUid(app.store.getState())).toBe('mina-uid');
});

it('retries a request that timed out', async () => {
  const app = await launchWithResult();
  app.services.friends.sendRequest.mockImplementationOnce(rejectAsUnavailable);

  await enterCode(app);
  await advanceTime(1000);

  expect(selectFriendRequests(app.store.getState())).toHaveLength(1);
});

it('withdraws a request that was undone while in flight', async () => {
  const app = await launchWithResult();
  const finishRequest = deferNextCall(app.services.friends.sendRequest);
  await enterCode(app);
  app.store.dispatch(
    commandDequeued({kind: 'request', friendCode: 'MNPQ2345'}),
  );

  await finishRequest(SENT);

  expect(app.services.friends.removeLink.mock.calls).toEqual([['mina-uid']]);
});

describe('offline', () => {
  async function launchWithQueuedCode(result = SENT) {
    const app = await launchWithResult(result);
    app.services.network.setValue(false);
    await enterCode(app);
    return app;
  }

  it('queues a repeated code once', async () => {
    const app = await launchWithQueuedCode();

    await enterCode(app, 'MNPQ 2345');

    expect(selectQueuedCodes(app.store.getState())).toEqual(['MNPQ2345']);
  });

  it('turns sharing on while the user can still undo it', async () => {
    const {store} = await launchWithQueuedCode();

    expect(selectIsSharingEnabled(store.getState())).toBe(true);
  });

  it('sends the code after a relaunch and a reconnect', async () => {
    const {services} = await relaunchApp(await launchWithQueuedCode());

    services.network.setValue(true);
    await advanceTime();

    expect(services.friends.sendRequest.mock.calls).toEqual([['MNPQ2345']]);
  });

  it('keeps a later rejection through a relaunch', async () => {
    const app = await launchWithQueuedCode({outcome: 'unknownCode'});
    app.services.network.setValue(true);
    await advanceTime();

    const {store} = await relaunchApp(app);

    expect(selectRejectedCodes(store.getState())).toEqual([
      {friendCode: 'MNPQ2345', error: 'unknownCode'},
    ]);
  });
});
