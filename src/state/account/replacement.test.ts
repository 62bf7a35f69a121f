import {buildPoint} from '../../../tests/support/festivalBuilders';
import {dropPin, listUploadedPins} from '../../../tests/support/pinsApp';
import {launchSharingApp, setGpsPoint} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {
  buildStats,
  buildUser,
  JONAS,
} from '../../../tests/support/userBuilders';
import {commandQueued} from '../friends/slice';
import {selectToast} from '../toast/slice';

let app;

beforeEach(async () => {
  app = await launchSharingApp();
});

async function relaunchWithNewAccount() {
  await advanceTime();
  jest.clearAllMocks();
  const user = buildUser({uid: 'new-uid'});
  app.services.account.createUser.mockResolvedValue({
    user,
    serverTimeMs: Date.now(),
  });
  app.services.account.watchUser.mockReturnValue(() => {});
  app = await relaunchApp(app);
}

it('tells the user', async () => {
  await relaunchWithNewAccount();

  expect(selectToast(app.store.getState()).message).toMatch(
    /Add your friends again/,
  );
});

it('uploads the profile again', async () => {
  await relaunchWithNewAccount();

  expect(app.services.account.uploadProfile.mock.lastCall[0]).toBe('new-uid');
});

it('uploads the own pin again', async () => {
  await dropPin(app);

  await relaunchWithNewAccount();

  expect(listUploadedPins(app)).toMatchObject([{ownerUid: 'new-uid'}]);
});

it('reports the stats again', async () => {
  const {reportStats} = app.services.stats;
  reportStats.mockResolvedValue({stats: buildStats(), badges: []});
  setGpsPoint(app, buildPoint(360, 0));
  await advanceTime(15_000);

  await relaunchWithNewAccount();

  expect(reportStats.mock.lastCall[1].stagesVisited).toEqual(['foundry']);
});

it('discards the friend commands of the old account', async () => {
  app.store.dispatch(commandQueued({kind: 'accept', peerUid: JONAS.uid}));

  await relaunchWithNewAccount();

  expect(app.services.friends.acceptRequest).not.toHaveBeenCalled();
});
