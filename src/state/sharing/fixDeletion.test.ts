import {MINUTE_MS} from '../../../domain/time/units';
import {
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  deferNextCall,
  getUploadedSharingFlag,
  launchAppOnGrounds,
  launchSharingApp,
  listUploadedFixes,
  openRemoteFestival,
  PATH_POINT,
  REMOTE_POINT,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchApp,
  relaunchApp,
} from '../../../tests/support/testApp';
import {buildUser} from '../../../tests/support/userBuilders';
import {commandQueued} from '../friends/slice';
import {selectToast} from '../toast/slice';
import {selectIsSharingEnabled} from './selectors';
import {sharingDisabled} from './slice';
import {enableSharing} from './thunks';

const FESTIVAL_END_MS = parseTime('06:00', '2027-06-28');

const STOP_CAUSES = [
  ['the switch is turned off', app => app.store.dispatch(sharingDisabled())],
  [
    'Stop sharing is pressed',
    app => app.services.backgroundSharing.pressStop(),
  ],
  ['the phone leaves the 5 km area', app => setGpsPoint(app, REMOTE_POINT)],
  [
    'the permission is revoked',
    app => setPermissionStatus(app, 'location', 'blocked'),
  ],
  ['another festival is opened', openRemoteFestival],
];

describe.each(STOP_CAUSES)('when %s', (_cause, stopSharing) => {
  it('deletes the stored fix', async () => {
    const app = await launchSharingApp();

    await stopSharing(app);
    await advanceTime(15_000);

    expect(getUploadedSharingFlag(app)).toBe(false);
  });

  it('offline, deletes the stored fix after a relaunch without GPS and a reconnect', async () => {
    const app = await launchSharingApp();
    app.services.network.setValue(false);
    await stopSharing(app);
    await advanceTime(16_000);
    setGpsPoint(app, null);
    await relaunchApp(app);

    app.services.network.setValue(true);
    await advanceTime();

    expect(getUploadedSharingFlag(app)).toBe(false);
  });

  it('discards a fix that was queued offline', async () => {
    const app = await launchSharingApp();
    app.services.network.setValue(false);
    await advanceTime(MINUTE_MS);
    await stopSharing(app);
    await advanceTime(15_000);
    app.services.fixes.uploadFix.mockClear();

    app.services.network.setValue(true);
    await advanceTime(MINUTE_MS);

    expect(listUploadedFixes(app)).toEqual([]);
  });

  it('does not retry a failed upload', async () => {
    const app = await launchSharingApp();
    app.services.fixes.uploadFix.mockImplementation(rejectAsUnavailable);
    await advanceTime(15_000);
    await stopSharing(app);
    await advanceTime(15_000);
    app.services.fixes.uploadFix.mockClear();

    await advanceTime(MINUTE_MS);

    expect(listUploadedFixes(app)).toEqual([]);
  });
});

it('deletes without waiting for an upload in flight', async () => {
  const app = await launchSharingApp();
  deferNextCall(app.services.fixes.uploadFix);
  await advanceTime(15_000);

  app.store.dispatch(sharingDisabled());
  await advanceTime();

  expect(getUploadedSharingFlag(app)).toBe(false);
});

it('shows no error when the deletion makes the server refuse an upload in flight', async () => {
  const {store, services} = await launchSharingApp();
  const finishUpload = deferNextCall(services.fixes.uploadFix);
  await advanceTime(15_000);
  store.dispatch(sharingDisabled());

  await finishUpload(rejectAsRefused());

  expect(selectToast(store.getState())).toBeNull();
});

it('uploads no fix when the switch is turned off while turning it on is in flight', async () => {
  const app = await launchAppOnGrounds();
  const finishUpload = deferNextCall(app.services.account.uploadProfile);
  await app.store.dispatch(enableSharing());
  app.store.dispatch(sharingDisabled());

  await finishUpload();

  expect(listUploadedFixes(app)).toEqual([]);
});

it('sends no other write on reconnect until the deletion has succeeded', async () => {
  const {store, services} = await launchSharingApp();
  services.network.setValue(false);
  store.dispatch(commandQueued({kind: 'accept', peerUid: 'theo-uid'}));
  store.dispatch(sharingDisabled());
  services.account.uploadProfile.mockImplementation(rejectAsUnavailable);

  services.network.setValue(true);
  await advanceTime(MINUTE_MS);

  expect(services.friends.acceptRequest).not.toHaveBeenCalled();
});

it('deletes the stored fix on a festival switch without a known position', async () => {
  const app = await launchSharingApp();
  setGpsPoint(app, null);
  await advanceTime(6 * MINUTE_MS);

  await openRemoteFestival(app);

  expect(getUploadedSharingFlag(app)).toBe(false);
});

it('keeps the stored fix while GPS is paused for the battery', async () => {
  const app = await launchSharingApp();

  app.services.battery.setValue(5);
  await advanceTime(20 * MINUTE_MS);

  expect(getUploadedSharingFlag(app)).toBe(true);
});

it('deletes the stored fix when the sharing slice is corrupt', async () => {
  const {store, services} = await launchSharingApp();
  store.stopListeners();
  await services.storage.setItem('slice/sharing', '{"schemaVer');

  expect(getUploadedSharingFlag(await launchApp(services))).toBe(false);
});

it('keeps the stored fix through a relaunch', async () => {
  const app = await launchSharingApp();
  app.services.account.uploadProfile.mockClear();

  await relaunchApp(app);

  expect(app.services.account.uploadProfile).not.toHaveBeenCalled();
});

it('shares again when the phone returns to the festival', async () => {
  const app = await launchSharingApp();
  setGpsPoint(app, REMOTE_POINT);
  await advanceTime(45_000);

  setGpsPoint(app, PATH_POINT);
  await advanceTime(15_000);

  expect(listUploadedFixes(app)).toMatchObject([
    {at: parseTime('19:00')},
    {at: parseTime('19:01')},
  ]);
});

it('deletes the stored fix with a revision above one from a fast clock', async () => {
  const {store, services} = await launchSharingApp();
  const serverRevision = parseTime('23:00');
  services.account.watchUser.emitValue(
    buildUser({sharing: true, revision: serverRevision}),
  );

  store.dispatch(sharingDisabled());
  await advanceTime();

  const [, , revision] = services.account.uploadProfile.mock.lastCall;
  expect(revision).toBeGreaterThan(serverRevision);
});

describe('at the end of the festival', () => {
  it('turns the switch off in the background', async () => {
    const {store, services} = await launchSharingApp({
      nowMs: FESTIVAL_END_MS - MINUTE_MS,
    });
    services.foreground.setValue(false);

    await advanceTime(MINUTE_MS);

    expect(selectIsSharingEnabled(store.getState())).toBe(false);
  });

  it('uploads nothing at the first launch afterwards', async () => {
    const app = await launchSharingApp();
    app.services.fixes.uploadFix.mockClear();
    jest.setSystemTime(FESTIVAL_END_MS + MINUTE_MS);

    await relaunchApp(app);
    await advanceTime(MINUTE_MS);

    expect(listUploadedFixes(app)).toEqual([]);
  });

  it('lets the user turn the switch on again', async () => {
    const {store} = await launchSharingApp({
      nowMs: FESTIVAL_END_MS + MINUTE_MS,
    });

    await advanceTime(MINUTE_MS);

    expect(selectIsSharingEnabled(store.getState())).toBe(true);
  });
});

describe('when storage was full', () => {
  async function relaunchAfterUnsavedAction(app, action) {
    const {account, storage} = app.services;
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValue(new Error('storage is full'));
    await advanceTime(1000);
    await app.store.dispatch(action);
    await advanceTime(1000);
    const [, profile, revision] = account.uploadProfile.mock.lastCall;
    const user = buildUser({...profile, revision});
    account.watchUser.emitValue(user);
    account.createUser.mockResolvedValue({user, serverTimeMs: Date.now()});
    return relaunchApp(app);
  }

  it('stays off although turning it off was not saved', async () => {
    const {store} = await relaunchAfterUnsavedAction(
      await launchSharingApp(),
      sharingDisabled(),
    );

    expect(selectIsSharingEnabled(store.getState())).toBe(false);
  });

  it('deletes the stored fix although turning it on was not saved', async () => {
    const app = await relaunchAfterUnsavedAction(
      await launchAppOnGrounds(),
      enableSharing(),
    );

    expect(getUploadedSharingFlag(app)).toBe(false);
  });
});
