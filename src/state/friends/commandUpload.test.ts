import {
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {listActivePins, receivePins} from '../../../tests/support/pinsApp';
import {deferNextCall} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  JONAS,
  MINA,
} from '../../../tests/support/userBuilders';
import {deletionRequested} from '../account/slice';
import {selectIsSharingEnabled} from '../sharing/selectors';
import {selectToast} from '../toast/slice';
import {
  selectFriends,
  selectFriendsAwaitingRemoval,
  selectIncomingRequests,
  selectIsQueueDelayed,
} from './selectors';
import {commandQueued} from './slice';
import {acceptFriendRequest} from './thunks';

const REMOVE_MINA = commandQueued({kind: 'remove', peerUid: MINA.uid});
const DECLINE_JONAS = commandQueued({kind: 'decline', peerUid: JONAS.uid});

/** Mina is a friend, and Jonas has sent a request. */
async function launchWithLinks({isOnline = true} = {}) {
  const app = await launchAppAtFestival({friends: [MINA]});
  const {friends, network} = app.services;
  friends.watchLinks.emitValue([
    buildFriendLink(MINA),
    buildFriendLink(JONAS, {status: 'pending'}),
  ]);
  friends.acceptRequest.mockResolvedValue({outcome: 'accepted'});
  network.setValue(isOnline);
  return app;
}

describe('answering a request', () => {
  it('lists the new friend before the live query reports it', async () => {
    const {store} = await launchWithLinks();

    store.dispatch(acceptFriendRequest(JONAS.uid));
    await advanceTime();

    expect(selectFriends(store.getState())).toEqual([MINA, JONAS]);
  });

  it('turns sharing on for a first accept', async () => {
    const {store} = await launchWithLinks();

    store.dispatch(acceptFriendRequest(JONAS.uid));

    expect(selectIsSharingEnabled(store.getState())).toBe(true);
  });

  it.each([
    ['notFound', 'That request was cancelled.'],
    ['expired', 'That request has expired. Add them with their code.'],
    ['ownLimitReached', 'You have 50 friends. Remove one to add another.'],
    ['peerLimitReached', 'They already have 50 friends.'],
  ])('explains the outcome %s', async (outcome, expected) => {
    const {store, services} = await launchWithLinks();
    services.friends.acceptRequest.mockResolvedValue({outcome});

    store.dispatch(acceptFriendRequest(JONAS.uid));
    await advanceTime();

    expect(selectToast(store.getState())?.message).toBe(expected);
  });

  it.each([
    ['accept', acceptFriendRequest(JONAS.uid)],
    ['decline', DECLINE_JONAS],
  ])('offline, counts a queued %s as answered', async (_kind, action) => {
    const {store} = await launchWithLinks({isOnline: false});

    store.dispatch(action);

    expect(selectIncomingRequests(store.getState())).toEqual([]);
  });
});

describe('removing a friend', () => {
  it('takes effect on the phone at once while offline', async () => {
    const {store} = await launchWithLinks({isOnline: false});

    store.dispatch(REMOVE_MINA);

    expect(selectFriends(store.getState())).toEqual([]);
  });

  it('still shows as waiting after a relaunch offline', async () => {
    const app = await launchWithLinks({isOnline: false});
    app.store.dispatch(REMOVE_MINA);

    const {store} = await relaunchApp(app);

    expect(selectFriendsAwaitingRemoval(store.getState())).toEqual([MINA]);
  });

  it('does not restore the friend between the response and the live query', async () => {
    const {store} = await launchWithLinks();

    store.dispatch(REMOVE_MINA);
    await advanceTime();

    expect(selectFriends(store.getState())).toEqual([]);
  });

  it('fetches the friend’s pin again when the server refuses it', async () => {
    const app = await launchWithLinks();
    const deliverSnapshot = () => receivePins(app, [buildMeetPin()]);
    await deliverSnapshot();
    app.services.connection.restartStreams.mockImplementation(deliverSnapshot);
    app.services.friends.removeLink.mockImplementation(rejectAsRefused);

    app.store.dispatch(REMOVE_MINA);
    await advanceTime();

    expect(listActivePins(app)).toEqual([buildMeetPin()]);
  });

  it('changes nothing when the server refuses it', async () => {
    const {store, services} = await launchWithLinks();
    services.friends.removeLink.mockImplementation(rejectAsRefused);

    store.dispatch(REMOVE_MINA);
    await advanceTime();

    expect(selectFriends(store.getState())).toEqual([MINA]);
  });
});

describe('the queue', () => {
  it('continues after a refused command', async () => {
    const {store, services} = await launchWithLinks();
    services.friends.acceptRequest.mockImplementation(rejectAsRefused);

    store.dispatch(acceptFriendRequest(JONAS.uid));
    store.dispatch(DECLINE_JONAS);
    await advanceTime();

    expect(services.friends.declineRequest.mock.calls).toEqual([['jonas-uid']]);
  });

  it('does not repeat a request in flight on a reconnect', async () => {
    const {store, services} = await launchWithLinks();
    const finishRemoval = deferNextCall(services.friends.removeLink);
    store.dispatch(REMOVE_MINA);
    services.network.setValue(false);
    services.network.setValue(true);

    await finishRemoval();

    expect(services.friends.removeLink).toHaveBeenCalledTimes(1);
  });

  it('is delayed after a timeout although the phone reports a connection', async () => {
    const {store, services} = await launchWithLinks();
    services.friends.removeLink.mockImplementation(rejectAsUnavailable);

    store.dispatch(REMOVE_MINA);
    await advanceTime();

    expect(selectIsQueueDelayed(store.getState())).toBe(true);
  });

  it('sends nothing once account deletion is requested', async () => {
    const {store, services} = await launchWithLinks({isOnline: false});
    store.dispatch(acceptFriendRequest(JONAS.uid));
    store.dispatch(deletionRequested());

    services.network.setValue(true);
    await advanceTime(1000);

    expect(services.friends.acceptRequest).not.toHaveBeenCalled();
  });
});
