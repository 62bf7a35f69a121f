import {MINUTE_MS} from '../../../domain/time/units';
import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  buildFestival,
  buildFestivalPack,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {
  deferNextCall,
  launchSharingApp,
  REMOTE_POINT,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  relaunchApp,
} from '../../../tests/support/testApp';
import {sharingDisabled} from './slice';
import {selectSharingStatus} from './status';

function getStatus({store}) {
  return selectSharingStatus(store.getState());
}

it.each([
  ['sharing', {}],
  ['noFriends', {friends: []}],
  ['foregroundOnly', {nowMs: parseTime('12:00', '2027-06-24')}],
  [
    'noGrounds',
    {pack: buildFestivalPack({festival: buildFestival({bounds: null})})},
  ],
])('starts as %s', async (expected, options) => {
  expect(getStatus(await launchSharingApp(options))).toBe(expected);
});

it.each([
  [
    'off',
    'the switch is turned off',
    app => app.store.dispatch(sharingDisabled()),
  ],
  [
    'noConnection',
    'the phone goes offline',
    app => app.services.network.setValue(false),
  ],
  [
    'noConnection',
    'an upload hangs',
    app => deferNextCall(app.services.fixes.uploadFix),
  ],
  [
    'pausedForBattery',
    'the battery falls to 10%',
    app => app.services.battery.setValue(10),
  ],
  [
    'sharing',
    'the battery falls to 25%',
    app => app.services.battery.setValue(25),
  ],
  ['outsideArea', 'the phone leaves', app => setGpsPoint(app, REMOTE_POINT)],
  ['noPosition', 'GPS loses its fix', app => setGpsPoint(app, null)],
  [
    'noPermission',
    'the permission is revoked',
    app => setPermissionStatus(app, 'location', 'blocked'),
  ],
])('is %s after %s', async (expected, _cause, applyChange) => {
  const app = await launchSharingApp();

  await applyChange(app);
  await advanceTime(6 * MINUTE_MS);

  expect(getStatus(app)).toBe(expected);
});

it('is noAccount before the first sign-in', async () => {
  const services = createTestServices();
  services.auth.signIn.mockImplementation(rejectAsUnavailable);

  expect(getStatus(await launchSharingApp({services}))).toBe('noAccount');
});

it('is uploadingFirstFix until the server confirms a fix', async () => {
  const services = createTestServices();
  deferNextCall(services.fixes.uploadFix);

  expect(getStatus(await launchSharingApp({services}))).toBe(
    'uploadingFirstFix',
  );
});

it('is deletingFix until the server confirms the deletion', async () => {
  const app = await launchSharingApp();
  deferNextCall(app.services.account.uploadProfile);

  app.store.dispatch(sharingDisabled());
  await advanceTime();

  expect(getStatus(app)).toBe('deletingFix');
});

it('is deletionQueued when the deletion hangs', async () => {
  const app = await launchSharingApp();
  deferNextCall(app.services.account.uploadProfile);

  app.store.dispatch(sharingDisabled());
  await advanceTime(20_000);

  expect(getStatus(app)).toBe('deletionQueued');
});

it('is still deletionQueued after a relaunch offline', async () => {
  const app = await launchSharingApp();
  app.services.network.setValue(false);
  app.store.dispatch(sharingDisabled());

  expect(getStatus(await relaunchApp(app))).toBe('deletionQueued');
});
