import {act, fireEvent, screen} from '@testing-library/react-native';

import {parseTime} from '../../../../tests/support/festivalBuilders';
import {buildMeetPin} from '../../../../tests/support/pinBuilders';
import {
  buildNamedSet,
  buildPackOfSets,
} from '../../../../tests/support/planBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../../tests/support/renderApp';
import {
  createTestServices,
  launchAppAtFestival,
} from '../../../../tests/support/testApp';
import {MINA} from '../../../../tests/support/userBuilders';
import {toggleFavourite} from '../../../state/favourites/thunks';
import {TimelineView} from './TimelineView';

const PACK = buildPackOfSets([
  buildNamedSet('Early', '14:00-15:00', 'glade'),
  buildNamedSet('Velvet', '20:00-21:00'),
  buildNamedSet('Odd', '20:15-21:00', 'glade'),
  buildNamedSet('Nørrebro', '20:30-21:30', 'foundry'),
  buildNamedSet('Orchid', '21:35-22:30', 'glade'),
  buildNamedSet('Odd again', '23:00-23:45', 'meridian', {artistId: 'Odd'}),
]);

async function renderTimeline(favouriteSetIds, options = {}) {
  const app = await launchAppAtFestival({
    pack: PACK,
    friends: [MINA],
    ...options,
  });
  favouriteSetIds.forEach(setId => app.store.dispatch(toggleFavourite(setId)));
  const onBrowseLineup = jest.fn();
  await renderWithProviders(
    <TimelineView date="2027-06-26" onBrowseLineup={onBrowseLineup} />,
    app,
  );
  return {...app, onBrowseLineup};
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceRenderedTime();
}

async function saveOption(name) {
  await pressControl('radio', name);
  await pressControl('button', /^Save/);
}

describe('the timeline', () => {
  it('leads to the list when nothing is starred', async () => {
    const {onBrowseLineup} = await renderTimeline([]);

    await pressControl('button', 'Browse the lineup');

    expect(screen.getByText('Star acts to build your day.')).toBeOnTheScreen();
    expect(onBrowseLineup).toHaveBeenCalledTimes(1);
  });

  it('collapses finished sets until the user expands them', async () => {
    await renderTimeline(['Early', 'Velvet']);
    expect(screen.queryByText('Early')).toBeNull();

    await pressControl('button', '1 finished set');

    expect(screen.getByText('Early')).toBeOnTheScreen();
  });

  it('says when to leave for the next set', async () => {
    await renderTimeline(['Velvet', 'Orchid'], {nowMs: parseTime('20:30')});

    expect(screen.getByText('Leave by 21:29')).toBeOnTheScreen();
  });

  it('shares the day as text', async () => {
    const {services} = await renderTimeline(['Velvet']);

    await pressControl('button', 'Share this day’s plan');

    expect(services.share.sharedTexts.getValue()).toEqual([
      'My Harrowfield plan for Saturday 26 June\n\n20:00–21:00 Velvet · Meridian',
    ]);
  });

  it('schedules reminders once the user accepts the offer', async () => {
    const services = createTestServices();
    services.permissions.statuses.notifications.setValue('undetermined');
    await renderTimeline(['Velvet'], {services});

    await pressControl('button', 'Allow notifications');

    expect(services.notifications.scheduled.getValue()).toMatchObject([
      {title: 'Velvet starts at 20:00'},
    ]);
  });

  it('shows a friend’s timed pin', async () => {
    const {services} = await renderTimeline(['Velvet']);

    act(() =>
      services.pins.watchFriendPins.emitValue([
        buildMeetPin({ownerUid: MINA.uid, meetAt: parseTime('19:30')}),
      ]),
    );
    await advanceRenderedTime();

    expect(screen.getByRole('button', {name: /^Meet Mina/})).toBeOnTheScreen();
  });

  it('offers no suggestions for a gap that is over', async () => {
    await renderTimeline(['Early', 'Velvet'], {nowMs: parseTime('22:00')});

    expect(screen.getByText('Free for 5 h')).toBeOnTheScreen();
    expect(screen.queryByText('See what’s on')).toBeNull();
  });

  it('keeps a gap’s suggestion listed after it is starred', async () => {
    await renderTimeline(['Velvet', 'Odd again']);
    await pressControl('button', 'See what’s on');

    await pressControl('checkbox', 'Star Orchid');

    expect(screen.getByText('Fits your gap · 1')).toBeOnTheScreen();
  });
});

describe('deciding a clash', () => {
  it('keeps the overlap on the bar and names the choice', async () => {
    await renderTimeline(['Velvet', 'Nørrebro']);
    await pressControl('button', /^30 min clash/);

    await saveOption('Velvet');

    expect(
      screen.getByRole('button', {
        name: '30 min clash, Velvet and Nørrebro, You chose Velvet',
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the star of a skipped set', async () => {
    await renderTimeline(['Velvet', 'Odd']);
    await pressControl('button', /^45 min clash/);

    await saveOption('Velvet');

    expect(screen.getByRole('checkbox', {name: 'Star Odd'})).toBeChecked();
  });

  it('hides a skipped set on request', async () => {
    await renderTimeline(['Velvet', 'Odd']);
    await pressControl('button', /^45 min clash/);
    await saveOption('Velvet');

    await pressControl('checkbox', 'Hide skipped');

    expect(screen.queryByText('Odd')).toBeNull();
  });

  it('can be taken back', async () => {
    await renderTimeline(['Velvet', 'Nørrebro']);
    await pressControl('button', /^30 min clash/);
    await saveOption('Split them');
    await pressControl('button', /^30 min clash/);

    await pressControl('button', 'Decide later');

    expect(
      screen.getByRole('button', {name: 'Decide 1 clash'}),
    ).toBeOnTheScreen();
  });

  it('swaps to the act’s other set', async () => {
    await renderTimeline(['Velvet', 'Odd']);
    await pressControl('button', /^45 min clash/);

    await saveOption('See Odd on Sat 23:00');

    expect(
      screen.getByRole('button', {name: 'Odd, Meridian, 23:00–23:45'}),
    ).toBeOnTheScreen();
  });

  it('continues with the next clash of the day', async () => {
    await renderTimeline(['Velvet', 'Odd', 'Nørrebro']);
    await pressControl('button', 'Decide 3 clashes');

    await saveOption('Velvet');

    expect(screen.getByRole('radio', {name: 'Velvet'})).not.toBeChecked();
    expect(screen.getByRole('radio', {name: 'Nørrebro'})).toBeOnTheScreen();
  });

  it('closes the sheet when one choice settles every clash', async () => {
    await renderTimeline(['Velvet', 'Odd', 'Nørrebro']);
    await pressControl('button', 'Decide 3 clashes');
    await pressControl('switch', 'Use for its other clashes');

    await saveOption('Velvet');

    expect(screen.queryByText('Who do you want to see?')).toBeNull();
  });
});
