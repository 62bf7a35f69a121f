import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  advanceTime,
  createTestServices,
  launchApp,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {buildUser, OWN_UID} from '../../../tests/support/userBuilders';
import {ServiceError} from '../../services/serviceError';
import {createClock} from '../../services/clock';
import {selectNowMs} from '../device/slice';
import {selectFestivalId} from '../festival/selectors';
import {selectSessionUid} from './selectors';

it('signs in before the user has entered a name', async () => {
  const {services} = await launchApp();

  expect(services.auth.signIn).toHaveBeenCalledTimes(1);
});

it('creates no user document before the user has entered a name', async () => {
  const {services} = await launchApp();

  expect(services.account.createUser).not.toHaveBeenCalled();
});

it('retries a failed sign-in', async () => {
  const services = createTestServices();
  services.auth.signIn
    .mockImplementationOnce(rejectAsUnavailable)
    .mockImplementationOnce(rejectAsUnavailable);
  const {store} = await launchAppAtFestival({services});

  await advanceTime(3000);

  expect(selectSessionUid(store.getState())).toBe(OWN_UID);
});

it('downloads a festival while sign-in hangs', async () => {
  const services = createTestServices();
  services.auth.signIn.mockImplementation(createPendingPromise);

  const {store} = await launchAppAtFestival({services});

  expect(selectFestivalId(store.getState())).toBe('harrowfield');
});

it('signs in on reconnect without waiting for the backoff', async () => {
  const services = createTestServices();
  services.auth.signIn.mockImplementationOnce(rejectAsUnavailable);
  const {store} = await launchAppAtFestival({services});

  services.network.setValue(false);
  services.network.setValue(true);
  await advanceTime();

  expect(selectSessionUid(store.getState())).toBe(OWN_UID);
});

it.each([
  ['signIn', services => services.auth.signIn],
  ['createUser', services => services.account.createUser],
])(
  'replaces the account when %s reports that it no longer exists',
  async (_name, getRequest) => {
    const services = createTestServices();
    getRequest(services).mockRejectedValueOnce(
      new ServiceError('unauthenticated', 'user not found'),
    );

    const {store} = await launchAppAtFestival({services});

    expect(services.auth.clearSession).toHaveBeenCalledTimes(1);
    expect(selectSessionUid(store.getState())).toBe(OWN_UID);
  },
);

describe('with a phone clock that is 20 minutes slow', () => {
  function launchWithSlowClock() {
    const services = createTestServices();
    services.account.createUser.mockResolvedValue({
      user: buildUser(),
      serverTimeMs: parseTime('19:20'),
    });
    return launchAppAtFestival({services, nowMs: parseTime('19:00')});
  }

  it('adopts the server time', async () => {
    const {store} = await launchWithSlowClock();

    expect(selectNowMs(store.getState())).toBe(parseTime('19:20'));
  });

  it('keeps the correction over an offline relaunch', async () => {
    const app = await launchWithSlowClock();
    app.services.network.setValue(false);
    app.services.clock = createClock();

    const {store} = await relaunchApp(app);

    expect(selectNowMs(store.getState())).toBe(parseTime('19:20'));
  });
});
