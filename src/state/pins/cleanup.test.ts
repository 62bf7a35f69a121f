import {parseTime} from '../../../tests/support/festivalBuilders';
import {buildMeetPin, buildPinReply} from '../../../tests/support/pinBuilders';
import {
  dropPin,
  listActivePins,
  receivePins,
} from '../../../tests/support/pinsApp';
import {openRemoteFestival} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  JONAS,
  MINA,
} from '../../../tests/support/userBuilders';
import {openFestival} from '../festival/thunks';
import {replyToPin} from './replies';

let app;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA]});
});

it.each([
  [12_344, 1],
  [12_345, 0],
])(
  'offline, %i ms into a lifetime of 12,345 ms, shows %i pins',
  async (durationMs, expectedCount) => {
    await receivePins(app, [buildMeetPin({expiresAt: Date.now() + 12_345})]);
    app.services.network.setValue(false);
    await advanceTime(durationMs);

    expect(listActivePins(app)).toHaveLength(expectedCount);
  },
);

it('hides pins that expired in the background as soon as the app resumes', async () => {
  await dropPin(app);
  await receivePins(app, [buildMeetPin()]);
  app.services.foreground.setValue(false);
  jest.setSystemTime(parseTime('22:00'));
  app.services.foreground.setValue(true);

  expect(listActivePins(app)).toEqual([]);
});

it('ignores an expired pin that the server has not deleted yet', async () => {
  await receivePins(app, [buildMeetPin({expiresAt: parseTime('18:59')})]);

  expect(listActivePins(app)).toEqual([]);
});

it('keeps a friend’s pin across a relaunch without a connection', async () => {
  await receivePins(app, [buildMeetPin()]);
  app.services.pins.watchFriendPins.mockReturnValue(() => {});

  expect(listActivePins(await relaunchApp(app))).toEqual([buildMeetPin()]);
});

it('erases everything about a removed friend', async () => {
  await receivePins(app, [buildMeetPin()]);
  app.services.pins.watchFriendReplies.emitValue([
    buildPinReply(await dropPin(app)),
  ]);
  app.store.dispatch(replyToPin(buildMeetPin(), 'enRoute'));

  app.services.friends.watchLinks.emitValue([]);

  expect(JSON.stringify(app.store.getState().pins)).not.toContain('mina-');
});

it('shows a new friend’s pin that arrived before their link', async () => {
  const pin = buildMeetPin({ownerUid: JONAS.uid});
  await receivePins(app, [pin]);
  expect(listActivePins(app)).toEqual([]);

  app.services.friends.watchLinks.emitValue([
    buildFriendLink(MINA),
    buildFriendLink(JONAS),
  ]);

  expect(listActivePins(app)).toEqual([pin]);
});

describe('after a festival switch', () => {
  beforeEach(async () => {
    await dropPin(app);
    await receivePins(app, [buildMeetPin()]);
    await openRemoteFestival(app);
  });

  it('shows no pin of the first festival', () => {
    expect(listActivePins(app)).toEqual([]);
  });

  it('shows them again after switching back', async () => {
    await app.store.dispatch(openFestival('harrowfield'));

    expect(listActivePins(app)).toHaveLength(2);
  });
});
