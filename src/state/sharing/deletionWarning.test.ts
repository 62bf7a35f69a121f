import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  deferNextCall,
  launchSharingApp,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';

let app;

beforeEach(async () => {
  app = await launchSharingApp();
  app.services.foreground.setValue(false);
});

async function pressStopSharing() {
  app.services.backgroundSharing.pressStop();
  await advanceTime();
}

const listScheduled = () => app.services.notifications.scheduled.getValue();

it.each([
  ['the phone is offline', ({network}) => network.setValue(false)],
  ['the deletion hangs', ({account}) => deferNextCall(account.uploadProfile)],
])('schedules a warning when %s', async (_cause, configureServices) => {
  configureServices(app.services);

  await pressStopSharing();

  expect(listScheduled()).toMatchObject([
    {title: 'Sharing stopped', triggerAt: parseTime('19:00:30')},
  ]);
});

it('cancels the warning when the server confirms the deletion', async () => {
  const finishUpload = deferNextCall(app.services.account.uploadProfile);
  await pressStopSharing();

  await finishUpload();

  expect(listScheduled()).toEqual([]);
});

it('does not repeat the warning when the system relaunches the app', async () => {
  app.services.network.setValue(false);
  await pressStopSharing();
  await advanceTime(30_000);
  app.services.notifications.showDueNotifications();

  await relaunchApp(app);

  expect(listScheduled()).toEqual([]);
});
