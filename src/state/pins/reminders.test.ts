import {MINUTE_MS} from '../../../domain/time/units';
import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {dropPin, receivePins} from '../../../tests/support/pinsApp';
import {
  launchAppOnGrounds,
  PATH_POINT,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {replyToPin} from './replies';

const PIN = buildMeetPin();
let app;

beforeEach(async () => {
  app = await launchAppOnGrounds();
  await receivePins(app, [PIN]);
});

function listReminders() {
  return app.services.notifications.scheduled
    .getValue()
    .filter(({id}) => id.startsWith('pinReminder/'));
}

const listTriggerTimes = () => listReminders().map(({triggerAt}) => triggerAt);

async function sendReply(status) {
  app.store.dispatch(replyToPin(PIN, status));
  await advanceTime();
}

it('sets no reminder for a pin that was only seen', async () => {
  await sendReply('seen');

  expect(listReminders()).toEqual([]);
});

it('assumes a 10 minute walk when location is denied', async () => {
  await setPermissionStatus(app, 'location', 'blocked');
  await sendReply('enRoute');

  expect(listReminders()).toMatchObject([
    {title: 'Leave to meet Mina', triggerAt: parseTime('19:18')},
  ]);
});

describe('after On my way', () => {
  beforeEach(() => sendReply('enRoute'));

  it('reminds 2 minutes before the departure time', () => {
    expect(listReminders()).toMatchObject([
      {
        title: 'Leave to meet Mina · 5 min walk',
        triggerAt: parseTime('19:23'),
        target: {selection: {kind: 'pin', ownerUid: 'mina-uid'}},
      },
    ]);
  });

  it('follows the meeting time', async () => {
    await receivePins(app, [{...PIN, meetAt: parseTime('20:00')}]);

    expect(listTriggerTimes()).toEqual([parseTime('19:53')]);
  });

  it('follows the walking time', async () => {
    setGpsPoint(app, buildPoint(-350, -500));
    await advanceTime(15_000);

    expect(listTriggerTimes()).toEqual([parseTime('19:18')]);
  });

  it('reminds at once when a longer walk puts the departure time in the past', async () => {
    await advanceTime(20 * MINUTE_MS);
    setGpsPoint(app, buildPoint(-350, -500));
    await advanceTime(15_000);

    expect(listTriggerTimes()).toEqual([parseTime('19:20:20')]);
  });

  it('does not remind again as the user gets closer', async () => {
    await advanceTime(23 * MINUTE_MS);
    app.services.notifications.showDueNotifications();
    setGpsPoint(app, buildPoint(250, -500));
    await advanceTime(15_000);

    expect(listReminders()).toEqual([]);
  });

  it('keeps the last walking time after a relaunch without a position', async () => {
    setGpsPoint(app, null);
    app = await relaunchApp(app);

    expect(listTriggerTimes()).toEqual([parseTime('19:23')]);
  });

  it.each([
    ['the user cannot come', () => sendReply('declined')],
    ['the user is there', () => sendReply('arrived')],
    ['the pin is removed', () => receivePins(app, [])],
    ['the pin is replaced', () => receivePins(app, [{...PIN, id: 'next-pin'}])],
  ])('cancels the reminder when %s', async (_description, changeState) => {
    await changeState();

    expect(listReminders()).toEqual([]);
  });

  it('restores the reminder when a removal is undone', async () => {
    await receivePins(app, []);
    await receivePins(app, [PIN]);

    expect(listTriggerTimes()).toEqual([parseTime('19:23')]);
  });
});

describe('the owner of a timed pin', () => {
  it.each([
    [
      'is reminded when away from it',
      buildPoint(0, 0),
      ['Leave for your pin · 7 min walk'],
    ],
    ['is not reminded while at it', PATH_POINT, []],
  ])('%s', async (_description, point, expectedTitles) => {
    await dropPin(app, {point, meetAt: parseTime('19:30')});

    expect(listReminders().map(({title}) => title)).toEqual(expectedTitles);
  });
});
