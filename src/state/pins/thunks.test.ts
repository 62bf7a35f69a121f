import {buildPoint, parseTime} from '../../../tests/support/festivalBuilders';
import {
  dropPin,
  getOwnPin,
  listActivePins,
  listUploadedPins,
  moveOwnPin,
  pressToastButton,
} from '../../../tests/support/pinsApp';
import {launchAppOnGrounds} from '../../../tests/support/sharingApp';
import {advanceTime} from '../../../tests/support/testApp';
import {selectMapSelection} from '../map/slice';
import {selectToast} from '../toast/slice';
import {pinDraftEdited, pinDraftMoved, selectPinDraft} from './slice';
import {
  discardPinDraft,
  removeOwnPin,
  sendPinAsText,
  startPinChange,
  startPinDraft,
  submitPinDraft,
} from './thunks';

const FIRST_POINT = buildPoint(0, 0);
const SECOND_POINT = buildPoint(360, 0);
let app;

beforeEach(async () => {
  app = await launchAppOnGrounds();
});

describe('a draft', () => {
  const getDraft = () => selectPinDraft(app.store.getState());

  beforeEach(() => {
    app.store.dispatch(startPinDraft({point: FIRST_POINT}));
    app.store.dispatch(pinDraftEdited({note: 'Red hat'}));
  });

  it('becomes a pin at the adjusted point that lasts 3 hours', () => {
    app.store.dispatch(pinDraftMoved(SECOND_POINT));
    app.store.dispatch(submitPinDraft());

    expect(getOwnPin(app)).toEqual({
      ...SECOND_POINT,
      id: expect.any(String),
      ownerUid: 'alex-uid',
      festivalId: 'harrowfield',
      note: 'Red hat',
      meetAt: null,
      createdAt: parseTime('19:00'),
      expiresAt: parseTime('22:00'),
    });
  });

  it('closes when submitted', () => {
    app.store.dispatch(submitPinDraft());

    expect(getDraft()).toBeNull();
  });

  it('opens the pin’s sheet when submitted', () => {
    app.store.dispatch(submitPinDraft());

    expect(selectMapSelection(app.store.getState())).toEqual({kind: 'ownPin'});
  });

  it('drops one pin on a double tap', async () => {
    app.store.dispatch(submitPinDraft());
    app.store.dispatch(submitPinDraft());
    await advanceTime();

    expect(listUploadedPins(app)).toHaveLength(1);
  });

  it('replaces a meeting time that passed while it was open', () => {
    app.store.dispatch(
      pinDraftEdited({meeting: {label: 'Now', meetAt: parseTime('19:00')}}),
    );
    jest.setSystemTime(parseTime('19:40'));
    app.store.dispatch(submitPinDraft());

    expect(getOwnPin(app).meetAt).toBe(parseTime('19:40'));
  });

  it('is restored by Undo after a dismissal', async () => {
    app.store.dispatch(discardPinDraft());
    await pressToastButton(app);

    expect(getDraft().note).toBe('Red hat');
  });

  it('is dismissed without a toast when nothing was typed', () => {
    app.store.dispatch(pinDraftEdited({note: ' '}));
    app.store.dispatch(discardPinDraft());

    expect(selectToast(app.store.getState())).toBeNull();
  });

  it('passes its note on to a draft started elsewhere', () => {
    app.store.dispatch(startPinDraft({point: SECOND_POINT}));

    expect(getDraft()).toMatchObject({point: SECOND_POINT, note: 'Red hat'});
  });
});

describe('a dropped pin', () => {
  let pin;

  beforeEach(async () => {
    pin = await dropPin(app, {
      point: FIRST_POINT,
      note: 'Red hat',
      meetAt: parseTime('19:30'),
    });
    jest.setSystemTime(parseTime('19:45'));
  });

  it('is replaced by the next one, under a new id', async () => {
    const nextPin = await dropPin(app, {point: SECOND_POINT});

    expect(listActivePins(app)).toMatchObject([SECOND_POINT]);
    expect(nextPin.id).not.toBe(pin.id);
  });

  it('keeps its id, meeting time and expiry when moved', async () => {
    expect(await moveOwnPin(app, SECOND_POINT)).toEqual({
      ...pin,
      ...SECOND_POINT,
    });
  });

  it('keeps its id, point and expiry when edited', () => {
    app.store.dispatch(startPinChange(pin, 'edit'));
    app.store.dispatch(pinDraftEdited({note: 'Blue hat', meeting: null}));
    app.store.dispatch(submitPinDraft());

    expect(getOwnPin(app)).toEqual({...pin, note: 'Blue hat', meetAt: null});
  });

  it('is not uploaded again after an edit that changes nothing', async () => {
    await moveOwnPin(app, FIRST_POINT);

    expect(listUploadedPins(app)).toEqual([pin]);
  });

  it('turns its open edit into a new draft when it expires', async () => {
    app.store.dispatch(startPinChange(pin, 'edit'));
    jest.setSystemTime(parseTime('22:00'));
    await advanceTime(10_000);

    expect(selectPinDraft(app.store.getState())).toMatchObject({
      mode: 'new',
      note: 'Red hat',
    });
  });

  it.each([
    ['replacement', () => dropPin(app, {point: SECOND_POINT})],
    ['move', () => moveOwnPin(app, SECOND_POINT)],
    ['removal', () => app.store.dispatch(removeOwnPin())],
  ])(
    'is uploaded again when its %s is undone',
    async (_description, changePin) => {
      await changePin();
      await advanceTime();
      await pressToastButton(app);

      expect(listUploadedPins(app)[2]).toEqual(pin);
    },
  );

  it('reports a share sheet that fails to open', async () => {
    jest
      .spyOn(app.services.share, 'shareText')
      .mockRejectedValue(new Error('no activity'));

    await app.store.dispatch(sendPinAsText(pin));

    expect(selectToast(app.store.getState()).message).toBe(
      'Couldn’t share the pin. Try again.',
    );
  });
});
