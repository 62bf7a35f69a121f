import {MINUTE_MS} from '../../../domain/time/units';
import {parseTime} from '../../../tests/support/festivalBuilders';
import {
  launchSharingApp,
  openRemoteFestival,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {commandQueued} from '../friends/slice';
import {settingsChanged} from '../settings/slice';
import {sharingDisabled} from './slice';

async function deliverArrival({services}) {
  services.push.deliverMessage({
    id: 'message-1',
    kind: 'arrival',
    senderUid: MINA.uid,
    festivalId: 'harrowfield',
    stageId: 'foundry',
    createdAt: parseTime('19:00'),
    expiresAt: parseTime('19:10'),
  });
  await advanceTime();
}

it('names the friend and the stage, and targets the friend on the map', async () => {
  const app = await launchSharingApp();

  await deliverArrival(app);

  expect(app.services.notifications.shown.getValue()).toMatchObject([
    {
      title: 'Mina arrived at Foundry',
      target: {screen: 'Map', selection: {kind: 'friend', uid: 'mina-uid'}},
    },
  ]);
});

it.each([
  [
    'the setting is off',
    app => app.store.dispatch(settingsChanged({arrivalAlerts: false})),
  ],
  ['sharing is off', app => app.store.dispatch(sharingDisabled())],
  [
    'notifications are denied',
    app => setPermissionStatus(app, 'notifications', 'blocked'),
  ],
  ['the message is over 10 minutes late', () => advanceTime(11 * MINUTE_MS)],
  ['another festival is open', openRemoteFestival],
  [
    'the friend was removed',
    app =>
      app.store.dispatch(commandQueued({kind: 'remove', peerUid: MINA.uid})),
  ],
])('shows nothing when %s', async (_cause, applyChange) => {
  const app = await launchSharingApp();
  await applyChange(app);

  await deliverArrival(app);

  expect(app.services.notifications.shown.getValue()).toEqual([]);
});
