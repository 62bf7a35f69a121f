import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {
  buildLocationFix,
  deferNextCall,
  launchAppOnGrounds,
  launchSharingApp,
  openRemoteFestival,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  JONAS,
  MINA,
} from '../../../tests/support/userBuilders';
import {commandQueued} from '../friends/slice';
import {routeFocused} from '../navigation/slice';
import {selectLocationTextsByUid, selectVisibleFixes} from './selectors';

const REMOVE_MINA = commandQueued({kind: 'remove', peerUid: MINA.uid});

function receiveFixes({store, services}, fixes) {
  store.dispatch(routeFocused('Map'));
  services.fixes.watchFriendFixes.emitValue(fixes);
}

async function launchWithFix(fix = buildLocationFix(), options = {}) {
  const app = await launchAppOnGrounds(options);
  receiveFixes(app, [fix]);
  return app;
}

describe('fix listener', () => {
  it.each([
    ['Map', 1],
    ['Friends', 1],
    ['Lineup', 0],
  ])('on %s has %i subscriptions', async (routeName, expectedCount) => {
    const {store, services} = await launchWithFix();

    store.dispatch(routeFocused(routeName));

    expect(services.fixes.watchFriendFixes.getListenerCount()).toBe(
      expectedCount,
    );
  });

  it('closes in the background', async () => {
    const {services} = await launchWithFix();

    services.foreground.setValue(false);

    expect(services.fixes.watchFriendFixes.getListenerCount()).toBe(0);
  });

  it('keeps the fix of a new friend that arrives before the accepted link', async () => {
    const app = await launchAppOnGrounds();
    const {watchLinks} = app.services.friends;
    watchLinks.emitValue([
      buildFriendLink(MINA),
      buildFriendLink(JONAS, {status: 'pending'}),
    ]);
    receiveFixes(app, [buildLocationFix({uid: JONAS.uid})]);

    watchLinks.emitValue([buildFriendLink(MINA), buildFriendLink(JONAS)]);

    expect(selectVisibleFixes(app.store.getState())).toMatchObject([
      {friend: JONAS},
    ]);
  });
});

describe('fetch after an upload', () => {
  it('runs once in 5 minutes', async () => {
    const {services} = await launchSharingApp();

    await advanceTime(14 * MINUTE_MS);

    expect(services.fixes.listFriendFixes).toHaveBeenCalledTimes(3);
  });

  it('does not run while uploads fail', async () => {
    const services = createTestServices();
    services.fixes.uploadFix.mockImplementation(rejectAsUnavailable);

    await launchSharingApp({services});
    await advanceTime(MINUTE_MS);

    expect(services.fixes.listFriendFixes).not.toHaveBeenCalled();
  });

  it('does not run while the listener is open', async () => {
    const {store, services} = await launchSharingApp();
    services.fixes.listFriendFixes.mockClear();

    store.dispatch(routeFocused('Map'));
    await advanceTime(6 * MINUTE_MS);

    expect(services.fixes.listFriendFixes).not.toHaveBeenCalled();
  });

  it('is repeated after the next upload when it fails', async () => {
    const services = createTestServices();
    services.fixes.listFriendFixes
      .mockImplementationOnce(rejectAsUnavailable)
      .mockResolvedValue([buildLocationFix()]);
    const {store} = await launchSharingApp({services});

    await advanceTime(15_000);

    expect(selectVisibleFixes(store.getState())).toMatchObject([
      {friend: MINA},
    ]);
  });

  it.each([
    ['the listener reported as deleted', app => receiveFixes(app, [])],
    [
      'belongs to a friend removed meanwhile',
      app => app.store.dispatch(REMOVE_MINA),
    ],
  ])('does not restore a fix that %s', async (_cause, applyChange) => {
    const services = createTestServices();
    const finishFetch = deferNextCall(services.fixes.listFriendFixes);
    const app = await launchSharingApp({services});
    applyChange(app);

    await finishFetch([buildLocationFix()]);

    expect(app.store.getState().sharing.friendFixes).toEqual([]);
  });
});

describe('a stored fix', () => {
  it.each([
    [10, [{isStale: false}]],
    [11, [{isStale: true}]],
    [60, [{isStale: true}]],
    [61, []],
  ])('after %i minutes offline shows as %j', async (minutes, expected) => {
    const {store, services} = await launchWithFix();
    services.network.setValue(false);

    await advanceTime(minutes * MINUTE_MS);

    expect(selectVisibleFixes(store.getState())).toMatchObject(expected);
  });

  it.each([
    ['At Foundry · 25 min ago', {at: parseTime('20:00')}],
    ['620 m away · just now', {at: parseTime('20:25'), stageId: null}],
    [
      'Near Foundry · 14 min ago',
      {...buildPoint(360, 100), at: parseTime('20:11'), stageId: null},
    ],
  ])('received at 20:25 reads "%s"', async (expected, overrides) => {
    const {store} = await launchWithFix(buildLocationFix(overrides), {
      nowMs: parseTime('20:25'),
    });

    expect(selectLocationTextsByUid(store.getState()).get(MINA.uid)).toBe(
      expected,
    );
  });

  it('is shown after a relaunch offline', async () => {
    const app = await launchWithFix();
    app.services.network.setValue(false);

    const {store} = await relaunchApp(app);

    expect(selectVisibleFixes(store.getState())).toMatchObject([
      {friend: MINA},
    ]);
  });

  it('is hidden at another festival', async () => {
    const app = await launchWithFix();

    await openRemoteFestival(app);

    expect(selectVisibleFixes(app.store.getState())).toEqual([]);
  });

  it.each([
    ['the user removes the friend', app => app.store.dispatch(REMOVE_MINA)],
    [
      'the friend removes the user',
      app => app.services.friends.watchLinks.emitValue([]),
    ],
    ['it expires', () => advanceTime(61 * MINUTE_MS)],
  ])('is erased from the phone when %s', async (_cause, applyChange) => {
    const app = await launchWithFix();
    app.services.network.setValue(false);

    await applyChange(app);

    expect(app.store.getState().sharing.friendFixes).toEqual([]);
  });
});
