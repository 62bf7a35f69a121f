import {
  createPendingPromise,
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {buildUser, MINA} from '../../../tests/support/userBuilders';
import {toggleFavourite} from '../favourites/thunks';
import {openFestival} from '../festival/thunks';
import {selectAppPhase} from '../navigation/selectors';
import {deletionRequested, displayNameChanged} from './slice';

async function requestDeletion(configureServices = _services => {}) {
  const app = await launchAppAtFestival({friends: [MINA]});
  app.store.dispatch(toggleFavourite('velvet-harbour-set'));
  await advanceTime();
  configureServices(app.services);
  app.store.dispatch(deletionRequested());
  await advanceTime();
  return app;
}

function requestHangingDeletion() {
  return requestDeletion(services =>
    services.account.deleteAccount.mockImplementationOnce(createPendingPromise),
  );
}

it('returns to First launch', async () => {
  const {store} = await requestDeletion();

  expect(selectAppPhase(store.getState())).toBe('firstLaunch');
});

it('leaves no name, uid, friend or festival in storage', async () => {
  const {
    services: {storage},
  } = await requestDeletion();

  const storedValues = await Promise.all(
    (await storage.listKeys()).map(storage.getItem),
  );

  expect(storedValues.join()).not.toMatch(/alex|mina|harrowfield|velvet/i);
});

it('erases the stored credentials', async () => {
  const {services} = await requestDeletion();

  expect(services.auth.clearSession).toHaveBeenCalledTimes(1);
});

it('cancels the scheduled reminders', async () => {
  const {services} = await requestDeletion();

  expect(services.notifications.scheduled.getValue()).toEqual([]);
});

it.each([
  [
    'the reply is lost',
    services =>
      services.account.deleteAccount.mockImplementationOnce(
        rejectAsUnavailable,
      ),
  ],
  [
    'the server refuses once',
    services =>
      services.account.deleteAccount.mockImplementationOnce(rejectAsRefused),
  ],
  [
    'the keychain fails once',
    services =>
      services.auth.clearSession.mockRejectedValueOnce(
        new Error('keychain is locked'),
      ),
  ],
  [
    'storage is full',
    services =>
      jest
        .spyOn(services.storage, 'setItem')
        .mockRejectedValue(new Error('disk is full')),
  ],
])('finishes when %s', async (_cause, configureServices) => {
  const {store} = await requestDeletion(configureServices);

  await advanceTime(1000);

  expect(selectAppPhase(store.getState())).toBe('firstLaunch');
});

it('keeps the credentials until the server has confirmed', async () => {
  const {services} = await requestHangingDeletion();

  expect(services.auth.clearSession).not.toHaveBeenCalled();
});

it('closes the live queries while deletion is pending', async () => {
  const {services} = await requestHangingDeletion();

  expect(services.friends.watchLinks.getListenerCount()).toBe(0);
});

it('stops the GPS watch while deletion is pending', async () => {
  const {services} = await requestHangingDeletion();

  expect(services.location.activeWatch.getValue()).toBeNull();
});

it('uploads nothing while deletion is pending', async () => {
  const {store, services} = await requestHangingDeletion();
  services.account.uploadProfile.mockClear();

  store.dispatch(displayNameChanged('Sam'));
  await advanceTime();

  expect(services.account.uploadProfile).not.toHaveBeenCalled();
});

it('resumes at launch when the app was killed during the request', async () => {
  const {store} = await relaunchApp(await requestHangingDeletion());

  expect(selectAppPhase(store.getState())).toBe('firstLaunch');
});

it('does not recreate the user document when it resumes', async () => {
  const app = await requestHangingDeletion();
  app.services.account.createUser.mockClear();

  await relaunchApp(app);

  expect(app.services.account.createUser).not.toHaveBeenCalled();
});

it('finishes offline when the app was killed while erasing the phone', async () => {
  const app = await requestDeletion(services =>
    services.auth.clearSession.mockImplementationOnce(createPendingPromise),
  );
  app.services.network.setValue(false);

  const {store} = await relaunchApp(app);

  expect(selectAppPhase(store.getState())).toBe('firstLaunch');
});

describe('the next account in the same process', () => {
  let app;

  beforeEach(async () => {
    app = await requestDeletion();
    const user = buildUser({uid: 'new-uid'});
    app.services.account.createUser.mockResolvedValue({
      user,
      serverTimeMs: Date.now(),
    });
    app.services.account.watchUser.emitValue(user);
    app.store.dispatch(displayNameChanged('Sam'));
    await app.store.dispatch(openFestival('harrowfield'));
    app.store.dispatch(toggleFavourite('odd-hours-set'));
    await advanceTime();
  });

  it('uploads only its own favourites', () => {
    const [, {uid, addedAtBySetId}] =
      app.services.favourites.uploadFavourites.mock.lastCall;

    expect([uid, Object.keys(addedAtBySetId)]).toEqual([
      'new-uid',
      ['odd-hours-set'],
    ]);
  });

  it('opens its festival after a relaunch', async () => {
    const {store} = await relaunchApp(app);

    expect(selectAppPhase(store.getState())).toBe('festival');
  });
});
