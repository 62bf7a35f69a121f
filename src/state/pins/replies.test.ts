import {hashPin} from '../../../domain/pins/pinHash';
import {
  rejectAsRefused,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../tests/support/pinBuilders';
import {receivePins} from '../../../tests/support/pinsApp';
import {
  launchAppOnGrounds,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {JONAS, MINA} from '../../../tests/support/userBuilders';
import {selectionChanged} from '../map/slice';
import {routeFocused} from '../navigation/slice';
import {enableSharing} from '../sharing/thunks';
import {selectReplyUploadStatus} from './deliverySelectors';
import {replyToPin} from './replies';

const PIN = buildMeetPin({meetAt: null});
const MOVED_PIN = {...PIN, ...buildPoint(700, -500)};
let app;

beforeEach(async () => {
  app = await launchAppOnGrounds({friends: [MINA, JONAS]});
  app.store.dispatch(routeFocused('Map'));
  await receivePins(app, [PIN]);
});

function listUploadedReplies() {
  return app.services.pins.uploadReply.mock.calls.map(([, reply]) => reply);
}

async function openPin() {
  app.store.dispatch(selectionChanged({kind: 'pin', ownerUid: MINA.uid}));
  await advanceTime();
}

async function sendReply(status, pin = PIN) {
  app.store.dispatch(replyToPin(pin, status));
  await advanceTime();
}

describe('seen', () => {
  it('is not reported for a pin that is only on the map', () => {
    expect(listUploadedReplies()).toEqual([]);
  });

  it('is reported once, however often the pin is opened', async () => {
    await openPin();
    app.store.dispatch(selectionChanged(null));
    await openPin();

    expect(listUploadedReplies()).toEqual([
      {
        uid: 'alex-uid',
        pinOwnerUid: 'mina-uid',
        pinId: 'mina-pin',
        pinHash: hashPin(PIN),
        status: 'seen',
        walkMinutes: null,
        at: parseTime('19:00'),
      },
    ]);
  });

  it('is reported for a moved pin with the earlier reply status', async () => {
    await sendReply('enRoute');
    await receivePins(app, [MOVED_PIN]);
    await openPin();

    expect(listUploadedReplies().at(-1)).toMatchObject({
      pinHash: hashPin(MOVED_PIN),
      status: 'enRoute',
    });
  });

  it('does not carry a reply over to a replacement', async () => {
    await sendReply('enRoute');
    await receivePins(app, [{...PIN, id: 'next-pin'}]);
    await openPin();

    expect(listUploadedReplies().at(-1)).toMatchObject({
      pinId: 'next-pin',
      status: 'seen',
    });
  });

  it('is not reported for a move while the open sheet is in the background', async () => {
    await openPin();
    app.services.foreground.setValue(false);
    await receivePins(app, [MOVED_PIN]);

    expect(listUploadedReplies()).toHaveLength(1);
  });
});

describe('a reply', () => {
  it.each([
    ['enRoute', 5],
    ['arrived', null],
    ['declined', null],
  ])('with the status %s has walkMinutes %s', async (status, walkMinutes) => {
    await sendReply(status);

    expect(listUploadedReplies()).toMatchObject([{status, walkMinutes}]);
  });

  it('has no walking minutes when location is denied', async () => {
    await setPermissionStatus(app, 'location', 'blocked');
    await sendReply('enRoute');

    expect(listUploadedReplies()).toMatchObject([{walkMinutes: null}]);
  });

  it('waits for signal while offline', async () => {
    app.services.network.setValue(false);
    await sendReply('enRoute');

    expect(selectReplyUploadStatus(app.store.getState(), PIN)).toBe('delayed');
  });

  it('changed offline is uploaded once after a relaunch', async () => {
    app.services.network.setValue(false);
    await sendReply('enRoute');
    await sendReply('declined');
    app = await relaunchApp(app);
    app.services.network.setValue(true);
    await advanceTime();

    expect(listUploadedReplies()).toMatchObject([{status: 'declined'}]);
  });

  it('stops saying that the user is here when the pin moves away', async () => {
    await sendReply('arrived');
    await receivePins(app, [MOVED_PIN]);

    expect(listUploadedReplies().at(-1)).toMatchObject({
      status: 'seen',
      pinHash: hashPin(PIN),
    });
  });

  it('still says that the user is here when only the note changes', async () => {
    await sendReply('arrived');
    await receivePins(app, [{...PIN, note: 'Red hat'}]);
    await openPin();

    expect(listUploadedReplies().at(-1).status).toBe('arrived');
  });
});

describe('when the server refuses one of two replies', () => {
  const otherPin = buildMeetPin({id: 'jonas-pin', ownerUid: JONAS.uid});
  const getStatus = pin => selectReplyUploadStatus(app.store.getState(), pin);
  let uploadOtherReply;

  beforeEach(async () => {
    uploadOtherReply = jest.fn();
    app.services.pins.uploadReply.mockImplementation((_owner, reply) =>
      reply.pinId === PIN.id ? rejectAsRefused() : uploadOtherReply(),
    );
    await sendReply('enRoute');
  });

  it('marks only that reply as refused', async () => {
    await sendReply('declined', otherPin);

    expect([PIN, otherPin].map(getStatus)).toEqual(['refused', 'sent']);
  });

  it('retries the other reply after a timeout', async () => {
    uploadOtherReply.mockImplementation(rejectAsUnavailable);
    await sendReply('declined', otherPin);

    uploadOtherReply.mockResolvedValue();
    await advanceTime(1000);

    expect(getStatus(otherPin)).toBe('sent');
  });
});

describe('on the way with sharing on', () => {
  beforeEach(async () => {
    await app.store.dispatch(enableSharing());
    await sendReply('enRoute');
  });

  it('updates the walking minutes', async () => {
    setGpsPoint(app, buildPoint(150, -500));
    await advanceTime(60_000);

    expect(listUploadedReplies()).toMatchObject([
      {walkMinutes: 5},
      {walkMinutes: 3},
    ]);
  });

  it('reports the arrival', async () => {
    setGpsPoint(app, buildPoint(345, -500));
    await advanceTime(60_000);

    expect(listUploadedReplies().at(-1).status).toBe('arrived');
  });

  it('sends the walk to a moved pin on opening it', async () => {
    await receivePins(app, [MOVED_PIN]);
    await openPin();

    expect(listUploadedReplies().at(-1).walkMinutes).toBe(10);
  });
});

describe('on the way with sharing off', () => {
  beforeEach(() => sendReply('enRoute'));

  it('sends nothing as the user walks', async () => {
    setGpsPoint(app, buildPoint(150, -500));
    await advanceTime(60_000);

    expect(listUploadedReplies()).toHaveLength(1);
  });

  it('sends no walk to a moved pin on opening it', async () => {
    await receivePins(app, [MOVED_PIN]);
    await openPin();

    expect(listUploadedReplies().at(-1).walkMinutes).toBeNull();
  });
});
