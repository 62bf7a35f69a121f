import {MINUTE_MS} from '../../../domain/time/units';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  launchAppOnGrounds,
  launchSharingApp,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  relaunchApp,
} from '../../../tests/support/testApp';
import {deletionRequested} from '../account/slice';
import {sharingDisabled} from './slice';

const BEFORE_START_MS = parseTime('06:00', '2027-06-25') - MINUTE_MS;

function isSessionRunning({services}) {
  return services.backgroundSharing.isRunning.getValue();
}

describe('background session', () => {
  it('continues with the screen locked', async () => {
    const app = await launchSharingApp();

    app.services.foreground.setValue(false);

    expect(isSessionRunning(app)).toBe(true);
  });

  it.each([
    [
      'Stop sharing is pressed',
      app => app.services.backgroundSharing.pressStop(),
    ],
    [
      'the permission is revoked',
      app => setPermissionStatus(app, 'location', 'blocked'),
    ],
    [
      'account deletion is requested',
      app => app.store.dispatch(deletionRequested()),
    ],
  ])('stops when %s', async (_cause, applyChange) => {
    const app = await launchSharingApp();

    await applyChange(app);

    expect(isSessionRunning(app)).toBe(false);
  });

  it('starts on resume after a failed start', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.backgroundSharing, 'startSession')
      .mockRejectedValueOnce(new Error('service start is not allowed'));
    const app = await launchSharingApp({services});

    services.foreground.setValue(false);
    services.foreground.setValue(true);

    expect(isSessionRunning(app)).toBe(true);
  });

  it('does not start without the permission', async () => {
    const services = createTestServices();
    services.permissions.statuses.location.setValue('blocked');

    expect(isSessionRunning(await launchSharingApp({services}))).toBe(false);
  });

  it('does not start when the system launches the app in the background', async () => {
    const app = await launchSharingApp();
    app.services.foreground.setValue(false);

    expect(isSessionRunning(await relaunchApp(app))).toBe(false);
  });

  it.each([true, false])(
    'runs when the festival starts only if isForeground is true: %s',
    async isForeground => {
      const app = await launchSharingApp({nowMs: BEFORE_START_MS});
      app.services.foreground.setValue(isForeground);

      await advanceTime(MINUTE_MS);

      expect(isSessionRunning(app)).toBe(isForeground);
    },
  );
});

describe('first-day notification', () => {
  function listScheduled({services}) {
    return services.notifications.scheduled.getValue();
  }

  it('is scheduled for the first morning while sharing is on', async () => {
    const app = await launchSharingApp({nowMs: BEFORE_START_MS});

    expect(listScheduled(app)).toMatchObject([
      {
        title: 'Harrowfield starts today',
        triggerAt: parseTime('10:00', '2027-06-25'),
      },
    ]);
  });

  it('is not scheduled while sharing is off', async () => {
    expect(
      listScheduled(await launchAppOnGrounds({nowMs: BEFORE_START_MS})),
    ).toEqual([]);
  });

  it('is cancelled when sharing is turned off', async () => {
    const app = await launchSharingApp({nowMs: BEFORE_START_MS});

    app.store.dispatch(sharingDisabled());
    await advanceTime();

    expect(listScheduled(app)).toEqual([]);
  });

  it('is cancelled once the app has been open during the festival', async () => {
    const app = await launchSharingApp({nowMs: BEFORE_START_MS});

    await advanceTime(MINUTE_MS);

    expect(listScheduled(app)).toEqual([]);
  });
});
