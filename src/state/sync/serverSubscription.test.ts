import {
  advanceTime,
  launchApp,
  launchAppAtFestival,
} from '../../../tests/support/testApp';

it('opens no live query before the user document exists', async () => {
  const {services} = await launchApp();

  expect(services.account.watchUser).not.toHaveBeenCalled();
});

it('replaces a live query that ended with an error', async () => {
  const {watchUser} = (await launchAppAtFestival()).services.account;

  watchUser.emitError(new Error('stream closed'));
  await advanceTime(1000);

  expect(watchUser).toHaveBeenCalledTimes(2);
  expect(watchUser.getListenerCount()).toBe(1);
});
