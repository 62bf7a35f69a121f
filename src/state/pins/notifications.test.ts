import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {receivePins} from '../../../tests/support/pinsApp';
import {openRemoteFestival} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {replyToPin} from './replies';

const PIN = buildMeetPin(buildPoint(0, 0));
const MOVED_PIN = buildMeetPin(buildPoint(360, 0));
let app;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA]});
});

async function receiveMessage(overrides = {}) {
  app.services.push.deliverMessage({
    kind: 'pin',
    id: 'message-id',
    senderUid: MINA.uid,
    festivalId: 'harrowfield',
    pinId: PIN.id,
    isMoved: false,
    createdAt: parseTime('19:00'),
    expiresAt: PIN.expiresAt,
    ...overrides,
  });
  await advanceTime();
}

const listNotifications = () => app.services.notifications.shown.getValue();
const listTitles = () => listNotifications().map(({title}) => title);

it('announces a new pin with a notification that opens it', async () => {
  await receivePins(app, [PIN]);
  await receiveMessage();

  expect(listNotifications()).toEqual([
    {
      id: 'pin/mina-uid',
      channel: 'friends',
      title: 'Mina dropped a pin',
      body: 'Meet here at 19:30\nUnder the big oak\nAt Meridian',
      target: {screen: 'Map', selection: {kind: 'pin', ownerUid: 'mina-uid'}},
    },
  ]);
});

it('waits for a pin that arrives after its message, across a relaunch', async () => {
  await receiveMessage();
  app = await relaunchApp(app);
  expect(listTitles()).toEqual([]);

  await receivePins(app, [PIN]);

  expect(listTitles()).toEqual(['Mina dropped a pin']);
});

it('does not describe the old pin when a replacement’s message arrives first', async () => {
  await receivePins(app, [PIN]);
  await receiveMessage({pinId: 'next-pin'});

  expect(listTitles()).toEqual([]);
});

it('keeps the newer of two reordered messages', async () => {
  await receiveMessage();
  await receiveMessage({pinId: 'earlier-pin', createdAt: parseTime('18:59')});
  await receivePins(app, [PIN]);

  expect(listTitles()).toEqual(['Mina dropped a pin']);
});

it('notifies once for a pin that was dropped and moved while the phone was offline', async () => {
  await receivePins(app, [MOVED_PIN]);
  await receiveMessage();
  await receiveMessage({isMoved: true});

  expect(listTitles()).toEqual(['Mina dropped a pin']);
});

it('ignores a message for another festival, also after switching to it', async () => {
  await receivePins(app, [{...PIN, festivalId: 'costa-sonora'}]);
  await receiveMessage({festivalId: 'costa-sonora'});
  await openRemoteFestival(app);

  expect(listTitles()).toEqual([]);
});

describe('after the first notification', () => {
  beforeEach(async () => {
    await receivePins(app, [PIN]);
    await receiveMessage();
    app.services.notifications.shown.setValue([]);
  });

  it('describes the new point when a move’s message arrives first', async () => {
    await receiveMessage({isMoved: true});
    await receivePins(app, [MOVED_PIN]);

    expect(listNotifications()).toMatchObject([
      {
        title: 'Mina moved their pin',
        body: expect.stringContaining('At Foundry'),
      },
    ]);
  });

  it('ignores a duplicated message', async () => {
    await receiveMessage();

    expect(listTitles()).toEqual([]);
  });

  it('is silent about an edit', async () => {
    await receivePins(app, [
      {...PIN, note: 'Red hat', meetAt: parseTime('19:15')},
    ]);

    expect(listTitles()).toEqual([]);
  });

  it('announces a new meeting time to a user on their way', async () => {
    app.store.dispatch(replyToPin(PIN, 'enRoute'));
    await receivePins(app, [{...PIN, meetAt: parseTime('19:15')}]);

    expect(listTitles()).toEqual(['Mina changed the meeting time']);
  });
});
