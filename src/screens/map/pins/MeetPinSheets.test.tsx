import {act, fireEvent, screen} from '@testing-library/react-native';

import {MINUTE_MS} from '../../../../domain/time/units';
import {rejectAsRefused} from '../../../../tests/support/backendStubs';
import {parseTime} from '../../../../tests/support/festivalBuilders';
import {
  buildMeetPin,
  buildPinReply,
} from '../../../../tests/support/pinBuilders';
import {
  getOwnPin,
  listUploadedPins,
  receivePins,
} from '../../../../tests/support/pinsApp';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../../tests/support/renderApp';
import {
  buildLocationFix,
  launchAppOnGrounds,
  PATH_POINT,
  setPermissionStatus,
} from '../../../../tests/support/sharingApp';
import {JONAS, MINA} from '../../../../tests/support/userBuilders';
import {routeFocused} from '../../../state/navigation/slice';
import {MeetPinBar} from './MeetPinBar';
import {MeetPinSheets} from './MeetPinSheets';

let app;

beforeEach(async () => {
  app = await launchAppOnGrounds({friends: [MINA, JONAS]});
  app.store.dispatch(routeFocused('Map'));
  await renderWithProviders(
    <>
      <MeetPinBar />
      <MeetPinSheets />
    </>,
    app,
  );
});

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceRenderedTime();
}

describe('the composer', () => {
  beforeEach(() => pressControl('Meet Here'));

  it('sends a point and a time with the third tap', async () => {
    await pressControl('In 15 min', 'checkbox');
    await pressControl('Drop pin');

    expect(listUploadedPins(app)).toMatchObject([
      {...PATH_POINT, meetAt: parseTime('19:15')},
    ]);
  });

  it('says who can see the pin until when', () => {
    expect(
      screen.getByText('Your 2 friends can see it until 22:00.'),
    ).toBeOnTheScreen();
  });

  it('adds a quick note to the typed text', async () => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'Red hat');
    await pressControl('Front left', 'checkbox');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Red hat, Front left',
    );
  });

  it('adjusts a preset by 5 minutes', async () => {
    await pressControl('In 30 min', 'checkbox');
    await pressControl('Later');
    await pressControl('Drop pin');

    expect(getOwnPin(app).meetAt).toBe(parseTime('19:35'));
  });

  it('clears the time on a second tap', async () => {
    await pressControl('Now', 'checkbox');
    await pressControl('Now', 'checkbox');
    await pressControl('Drop pin');

    expect(getOwnPin(app).meetAt).toBeNull();
  });

  it('warns that a second pin replaces the first', async () => {
    await pressControl('Drop pin');
    await pressControl('Meet Here');

    expect(screen.getByText(/^Replaces your current pin/)).toBeOnTheScreen();
  });
});

it('puts the card of an unseen pin first', async () => {
  await pressControl('Meet Here');
  await pressControl('Drop pin');

  await act(() => receivePins(app, [buildMeetPin()]));

  const [firstCard] = screen.getAllByRole('button', {
    name: /^(Your pin|Meet Mina)/,
  });
  expect(firstCard).toHaveAccessibleName(/^Meet Mina/);
});

describe('the own pin', () => {
  it('offers a retry after a refusal', async () => {
    app.services.pins.uploadPin.mockImplementation(rejectAsRefused);
    await pressControl('Meet Here');
    await pressControl('Drop pin');
    app.services.pins.uploadPin.mockResolvedValue();

    await pressControl('Try again');

    expect(
      screen.getByRole('button', {name: 'Your pin, Sent'}),
    ).toBeOnTheScreen();
  });

  it('removed offline leaves a card until friends no longer see it', async () => {
    await pressControl('Meet Here');
    await pressControl('Drop pin');
    act(() => app.services.network.setValue(false));

    await pressControl('Remove');

    expect(screen.getByText('Friends can still see it')).toBeOnTheScreen();
  });
});

describe('a friend’s pin', () => {
  const pin = buildMeetPin({expiresAt: parseTime('19:31')});

  beforeEach(async () => {
    await act(() => receivePins(app, [pin]));
    await pressControl(/^Meet Mina at 19:30, .*, new$/);
  });

  it('shows the departure time', () => {
    expect(
      screen.getByText('Leave by 19:25 · 350 m · about 5 min walk'),
    ).toBeOnTheScreen();
  });

  it('shows another friend’s reply', () => {
    const reply = buildPinReply(pin, {
      uid: JONAS.uid,
      status: 'enRoute',
      walkMinutes: 3,
    });

    act(() => app.services.pins.watchFriendReplies.emitValue([reply]));

    expect(screen.getByText('On the way · 3 min')).toBeOnTheScreen();
  });

  it.each([
    ['18:59', 1],
    ['18:45', 0],
  ])(
    'with the owner’s fix from %s at the pin lists %i as here',
    (time, expectedCount) => {
      const fix = buildLocationFix({
        lat: pin.lat,
        lng: pin.lng,
        at: parseTime(time),
      });

      act(() => app.services.fixes.watchFriendFixes.emitValue([fix]));

      expect(screen.queryAllByText('Here')).toHaveLength(expectedCount);
    },
  );

  it('confirms a reply and its reminder', async () => {
    await pressControl('On my way', 'radio');

    expect(
      screen.getByText('Your reply was sent · Reminder at 19:23'),
    ).toBeOnTheScreen();
  });

  it('promises no reminder when notifications are denied', async () => {
    await act(() => setPermissionStatus(app, 'notifications', 'blocked'));
    await pressControl('On my way', 'radio');

    expect(screen.getByText('Your reply was sent')).toBeOnTheScreen();
  });

  it('shows an unsent reply on its card', async () => {
    act(() => app.services.network.setValue(false));
    await pressControl('Can’t come', 'radio');

    expect(
      screen.getByRole('button', {
        name: 'Meet Mina at 19:30, Reply not sent yet',
      }),
    ).toBeOnTheScreen();
  });

  it('says that it is gone when it expires while open', async () => {
    jest.setSystemTime(parseTime('19:30'));
    await advanceRenderedTime(MINUTE_MS);

    expect(screen.getByText('This pin is gone')).toBeOnTheScreen();
  });
});
