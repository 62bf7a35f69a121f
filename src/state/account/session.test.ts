import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {
  advanceTime,
  createTestServices,
  launchApp,
  launchAppAtFestival,
} from '../../../tests/support/testApp';
import {OWN_UID} from '../../../tests/support/userBuilders';
import {ServiceError} from '../../services/serviceError';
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
