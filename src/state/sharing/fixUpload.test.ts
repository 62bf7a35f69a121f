import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {
  deferNextCall,
  launchAppOnGrounds,
  launchSharingApp,
  listUploadedFixes,
  PATH_POINT,
  REMOTE_POINT,
  setGpsPoint,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  relaunchApp,
} from '../../../tests/support/testApp';
import {buildUser, JONAS, MINA} from '../../../tests/support/userBuilders';
import {deletionRequested} from '../account/slice';
import {commandQueued} from '../friends/slice';
import {selectIsSharingEnabled} from './selectors';
import {enableSharing} from './thunks';

async function launchWithClearedUploads() {
  const app = await launchSharingApp();
  app.services.fixes.uploadFix.mockClear();
  return app;
}

it('uploads nothing by default', async () => {
  const app = await launchAppOnGrounds();

  await advanceTime(MINUTE_MS);

  expect(listUploadedFixes(app)).toEqual([]);
});

it('uploads a fix as soon as sharing is turned on', async () => {
  const app = await launchSharingApp();

  expect(listUploadedFixes(app)).toEqual([
    {
      ...PATH_POINT,
      accuracyM: 5,
      at: parseTime('19:00'),
      uid: 'alex-uid',
      festivalId: 'harrowfield',
      stageId: null,
    },
  ]);
});

it('uploads a fix as soon as a friend is gained', async () => {
  const app = await launchWithClearedUploads();

  app.services.account.watchUser.emitValue(
    buildUser({friendUids: [MINA.uid, JONAS.uid]}),
  );
  await advanceTime();

  expect(listUploadedFixes(app)).toHaveLength(1);
});

it('uploads one fix per interval in the background', async () => {
  const app = await launchWithClearedUploads();
  app.services.foreground.setValue(false);

  await advanceTime(MINUTE_MS);

  expect(listUploadedFixes(app)).toHaveLength(4);
});

it('names the stage whose polygon contains the fix', async () => {
  const app = await launchWithClearedUploads();

  setGpsPoint(app, buildPoint(360, 0));
  await advanceTime(15_000);

  expect(listUploadedFixes(app)).toMatchObject([{stageId: 'foundry'}]);
});

it.each([
  [buildPoint(5900, 0), 1],
  [REMOTE_POINT, 0],
])(
  'uploads a position at %j, on either side of 5 km, %i times',
  async (point, expectedCount) => {
    const app = await launchWithClearedUploads();

    setGpsPoint(app, point);
    await advanceTime(15_000);

    expect(listUploadedFixes(app)).toHaveLength(expectedCount);
  },
);

it('uploads only the latest fix after 20 minutes offline', async () => {
  const app = await launchWithClearedUploads();
  app.services.network.setValue(false);
  await advanceTime(20 * MINUTE_MS);

  app.services.network.setValue(true);
  await advanceTime(1000);

  expect(listUploadedFixes(app)).toMatchObject([{at: parseTime('19:20')}]);
});

it('uploads only the latest fix after a request has hung', async () => {
  const app = await launchSharingApp();
  const finishUpload = deferNextCall(app.services.fixes.uploadFix);
  await advanceTime(2 * MINUTE_MS);
  app.services.fixes.uploadFix.mockClear();

  await finishUpload();

  expect(listUploadedFixes(app)).toMatchObject([{at: parseTime('19:02')}]);
});

it.each([
  [25, [{at: parseTime('19:01')}]],
  [61, []],
])('uploads a fix that waited %i minutes as %j', async (minutes, expected) => {
  const app = await launchWithClearedUploads();
  app.services.network.setValue(false);
  await advanceTime(MINUTE_MS);
  setGpsPoint(app, null);
  await advanceTime(minutes * MINUTE_MS);

  app.services.network.setValue(true);
  await advanceTime();

  expect(listUploadedFixes(app)).toMatchObject(expected);
});

it.each([-20, 20])(
  'uploads server time from a phone whose clock is %i minutes off',
  async minutes => {
    const services = createTestServices();
    services.account.createUser.mockResolvedValue({
      user: buildUser(),
      serverTimeMs: parseTime('19:00'),
    });

    const app = await launchSharingApp({
      services,
      nowMs: parseTime('19:00') + minutes * MINUTE_MS,
    });

    expect(listUploadedFixes(app)).toMatchObject([{at: parseTime('19:00')}]);
  },
);

it('uploads no earlier time after the phone clock is set back', async () => {
  const app = await launchWithClearedUploads();

  jest.setSystemTime(parseTime('18:57'));
  await advanceTime(15_000);

  expect(listUploadedFixes(app)).toMatchObject([{at: parseTime('19:00')}]);
});

it('uploads no fix before the server has stored that sharing is on', async () => {
  const app = await launchAppOnGrounds();
  deferNextCall(app.services.account.uploadProfile);

  await app.store.dispatch(enableSharing());
  await advanceTime();

  expect(listUploadedFixes(app)).toEqual([]);
});

it('uploads no fix until the removal of a friend has reached the server', async () => {
  const app = await launchWithClearedUploads();
  app.services.friends.removeLink.mockImplementation(rejectAsUnavailable);

  app.store.dispatch(commandQueued({kind: 'remove', peerUid: MINA.uid}));
  await advanceTime(MINUTE_MS);

  expect(listUploadedFixes(app)).toEqual([]);
});

it.each([
  ['is in flight', deferNextCall, 0],
  ['has timed out', stub => stub.mockImplementation(rejectAsUnavailable), 1],
])(
  'while an accept %s, uploads the expected number of fixes',
  async (_state, stubAccept, expectedCount) => {
    const app = await launchWithClearedUploads();
    stubAccept(app.services.friends.acceptRequest);

    app.store.dispatch(commandQueued({kind: 'accept', peerUid: JONAS.uid}));
    await advanceTime(15_000);

    expect(listUploadedFixes(app)).toHaveLength(expectedCount);
  },
);

it('resumes after a relaunch', async () => {
  const app = await relaunchApp(await launchWithClearedUploads());

  await advanceTime(1000);

  expect(listUploadedFixes(app)).toHaveLength(1);
});

it('stays off until the first sign-in succeeds', async () => {
  const services = createTestServices();
  services.auth.signIn.mockImplementation(rejectAsUnavailable);

  const {store} = await launchSharingApp({services});

  expect(selectIsSharingEnabled(store.getState())).toBe(false);
});

it('does not retry a failed upload once account deletion is requested', async () => {
  const app = await launchSharingApp();
  app.services.fixes.uploadFix.mockImplementation(rejectAsUnavailable);
  await advanceTime(15_000);
  app.services.fixes.uploadFix.mockClear();
  deferNextCall(app.services.account.deleteAccount);

  app.store.dispatch(deletionRequested());
  await advanceTime(MINUTE_MS);

  expect(listUploadedFixes(app)).toEqual([]);
});
