import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsRefused} from '../../../tests/support/backendStubs';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  launchSharingApp,
  listUploadedFixes,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {buildUser} from '../../../tests/support/userBuilders';
import {createClock} from '../../services/clock';
import {selectNowMs} from '../device/slice';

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

it('uploads server time again after the phone clock jumps 20 minutes ahead', async () => {
  const app = await launchSharingApp();
  app.services.account.createUser.mockImplementation(async () => ({
    user: buildUser(),
    serverTimeMs: Date.now() - 20 * MINUTE_MS,
  }));
  app.services.fixes.uploadFix.mockImplementation(async (_owner, fix) =>
    fix.at > parseTime('19:15') ? rejectAsRefused() : undefined,
  );

  jest.setSystemTime(parseTime('19:20'));
  await advanceTime(16_000);

  expect(listUploadedFixes(app).at(-1).at).toBeLessThan(parseTime('19:01'));
});
