import {
  createPendingPromise,
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {relaunchWithCorruptValues} from '../../../tests/support/faults';
import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {buildPinReply} from '../../../tests/support/pinBuilders';
import {
  dropPin,
  getOwnPin,
  listUploadedPins,
  moveOwnPin,
} from '../../../tests/support/pinsApp';
import {deferNextCall, setOnline} from '../../../tests/support/sharingApp';
import {
  advanceTime,
  createTestServices,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {
  selectIsRemovalUndelivered,
  selectPinDelivery,
} from './deliverySelectors';
import {removeOwnPin, resendOwnPin} from './thunks';

const OTHER_POINT = buildPoint(360, 0);
let app;

beforeEach(async () => {
  app = await launchAppAtFestival({friends: [MINA, JONAS]});
});

function getDelivery() {
  return selectPinDelivery(app.store.getState(), getOwnPin(app));
}

function receiveReplies(replies) {
  app.services.pins.watchFriendReplies.emitValue(replies);
}

describe('a pin dropped offline', () => {
  let pin;

  beforeEach(async () => {
    await setOnline(app, false);
    pin = await dropPin(app);
  });

  it('is waiting for signal', () => {
    expect(getDelivery()).toMatchObject({
      title: 'Waiting for signal',
      detail: 'Friends can’t see it yet. A text may get through.',
    });
  });

  it('is uploaded on reconnect after a relaunch', async () => {
    app = await relaunchApp(app);
    await setOnline(app, true);

    expect(listUploadedPins(app)).toEqual([pin]);
  });

  it('is uploaded once after several changes', async () => {
    const movedPin = await moveOwnPin(app, OTHER_POINT);
    await setOnline(app, true);

    expect(listUploadedPins(app)).toEqual([movedPin]);
  });

  it('is uploaded as a removal once it has expired', async () => {
    jest.setSystemTime(parseTime('22:00'));
    app = await relaunchApp(app);
    await setOnline(app, true);

    expect(listUploadedPins(app)).toEqual([null]);
  });

  it('is uploaded as a removal when it expired while timers were suspended', async () => {
    jest.setSystemTime(parseTime('23:00'));
    await setOnline(app, true);

    expect(listUploadedPins(app)).toEqual([null]);
  });
});

describe('an upload', () => {
  it.each([
    [3999, 'Sending…'],
    [4000, 'Waiting for signal'],
  ])('that hangs for %i ms reads %j', async (durationMs, expected) => {
    app.services.pins.uploadPin.mockImplementation(createPendingPromise);
    await dropPin(app);
    await advanceTime(durationMs);

    expect(getDelivery().title).toBe(expected);
  });

  it('is repeated after the connection drops', async () => {
    app.services.pins.uploadPin.mockImplementationOnce(rejectAsUnavailable);
    await dropPin(app);
    await advanceTime(1000);

    expect(getDelivery().title).toBe('Sent');
  });

  it('is repeated after the app is killed', async () => {
    app.services.pins.uploadPin.mockImplementationOnce(createPendingPromise);
    const pin = await dropPin(app);
    app = await relaunchApp(app);

    expect(listUploadedPins(app)).toEqual([pin, pin]);
  });

  it('is followed by a change made while it ran', async () => {
    const finishUpload = deferNextCall(app.services.pins.uploadPin);
    const pin = await dropPin(app);
    app.store.dispatch(removeOwnPin());
    await finishUpload();

    expect(listUploadedPins(app)).toEqual([pin, null]);
  });

  it('succeeds while storage is full', async () => {
    jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    await dropPin(app);

    expect(getDelivery().title).toBe('Sent');
  });

  it('waits for the first sign-in', async () => {
    const services = createTestServices();
    const finishSignIn = deferNextCall(services.auth.signIn);
    app = await launchAppAtFestival({services});
    await dropPin(app);
    await finishSignIn('alex-uid');

    expect(listUploadedPins(app)).toMatchObject([{ownerUid: 'alex-uid'}]);
  });
});

describe('the server’s copy at launch', () => {
  beforeEach(() => {
    const {pins} = app.services;
    pins.uploadPin.mockImplementation(async (_owner, pin, revision) => {
      pins.getOwnPin.mockResolvedValue({pin, revision});
    });
  });

  it('restores a pin whose stored copies are both corrupt', async () => {
    const pin = await dropPin(app);

    app = await relaunchWithCorruptValues(app, 'slice/pins', 'backup/pins');

    expect(getOwnPin(app)).toEqual(pin);
  });

  it('restores a pin that was dropped while storage was full', async () => {
    jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    const pin = await dropPin(app);

    expect(getOwnPin(await relaunchApp(app))).toEqual(pin);
  });

  it('does not restore a pin that was removed offline', async () => {
    await dropPin(app);
    await setOnline(app, false);
    app.store.dispatch(removeOwnPin());

    app = await relaunchApp(app);
    await setOnline(app, true);

    expect(getOwnPin(app)).toBeNull();
  });
});

describe('a refused pin', () => {
  beforeEach(async () => {
    app.services.pins.uploadPin.mockImplementation(rejectAsRefused);
    await dropPin(app);
  });

  it('stays on the phone as not sent', () => {
    expect(getDelivery().title).toBe('Not sent');
  });

  it('can be sent again', async () => {
    app.services.pins.uploadPin.mockResolvedValue();
    app.store.dispatch(resendOwnPin());
    await advanceTime();

    expect(getDelivery().title).toBe('Sent');
  });
});

describe('a sent pin', () => {
  let pin;

  beforeEach(async () => {
    pin = await dropPin(app);
  });

  it('names the friends who have seen it', () => {
    receiveReplies([
      buildPinReply(pin),
      buildPinReply(pin, {uid: JONAS.uid, status: 'declined'}),
    ]);

    expect(getDelivery().title).toBe('Seen by Mina and Jonas');
  });

  it('names the friends who have not seen it', () => {
    receiveReplies([buildPinReply(pin)]);

    expect(getDelivery().detail).toBe('Not yet by Jonas.');
  });

  it.each([
    ['moved', () => moveOwnPin(app, OTHER_POINT)],
    ['replaced', () => dropPin(app)],
  ])(
    'once %s is not seen by a later reply to the old copy',
    async (_description, changePin) => {
      await changePin();
      receiveReplies([buildPinReply(pin, {at: parseTime('19:05')})]);

      expect(getDelivery().title).toBe('Sent');
    },
  );

  it('ignores the reply of a non-friend', () => {
    receiveReplies([buildPinReply(pin, {uid: 'non-friend-uid'})]);

    expect(getDelivery().title).toBe('Sent');
  });

  it('says that friends see the earlier pin after a move offline', async () => {
    await setOnline(app, false);
    await moveOwnPin(app, OTHER_POINT);

    expect(getDelivery().detail).toMatch(/^Friends still see your earlier pin/);
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'removed with isOnline %s reports an undelivered removal: %s',
    async (isOnline, expected) => {
      await setOnline(app, isOnline);
      app.store.dispatch(removeOwnPin());

      expect(selectIsRemovalUndelivered(app.store.getState())).toBe(expected);
    },
  );

  it('is not called sent when there are no friends', () => {
    app.services.friends.watchLinks.emitValue([]);

    expect(getDelivery().title).toBe('Only you can see it');
  });
});
