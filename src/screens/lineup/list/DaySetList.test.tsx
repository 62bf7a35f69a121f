import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildFestivalPack,
  parseTime,
} from '../../../../tests/support/festivalBuilders';
import {
  buildBusyDayPack,
  buildLineupPack,
  SUNDAY,
} from '../../../../tests/support/lineupBuilders';
import {advanceRenderedTime} from '../../../../tests/support/renderApp';
import {
  listArtistNames,
  listSetLabels,
  pressControl,
  renderLineup,
} from '../../../../tests/support/renderLineup';

const PACK = buildLineupPack([
  {name: 'Velvet Harbour', streamingUrl: 'https://example.com/velvet'},
  {name: 'Odd Hours', stage: 'Foundry', time: '20:30-21:30'},
  {name: 'Late Buses', date: SUNDAY},
]);

describe('days', () => {
  it('lists the act, stage and time of each set of the current day', async () => {
    await renderLineup(PACK);

    expect(listSetLabels()).toEqual([
      'Velvet Harbour, Meridian, 20:00–21:00',
      'Odd Hours, Foundry, 20:30–21:30',
    ]);
  });

  it('lists the sets of a chosen day', async () => {
    await renderLineup(PACK);

    await pressControl('radio', 'Sun 27');

    expect(listArtistNames()).toEqual(['Late Buses']);
  });

  it('returns from another day to the current one', async () => {
    await renderLineup(PACK);
    await pressControl('radio', 'Sun 27');

    await pressControl('button', 'Back to now');

    expect(screen.getByRole('radio', {name: 'Sat 26'})).toBeChecked();
  });

  it('offers no way back to now before the festival', async () => {
    await renderLineup(PACK, {nowMs: parseTime('12:00', '2027-06-01')});

    await pressControl('radio', 'Sun 27');

    expect(screen.queryByRole('button', {name: 'Back to now'})).toBeNull();
  });

  it('marks a day that has an undecided clash', async () => {
    await renderLineup(PACK);

    await pressControl('checkbox', 'Star Velvet Harbour');
    await pressControl('checkbox', 'Star Odd Hours');

    expect(
      screen.getByRole('radio', {name: 'Sat 26, clashes to decide'}),
    ).toBeOnTheScreen();
  });

  it('explains a festival that has no sets', async () => {
    await renderLineup(buildFestivalPack({sets: []}));

    expect(screen.getByText('No set times yet')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('shows a set as on now as soon as the app resumes', async () => {
    const {services} = await renderLineup(PACK);
    act(() => services.foreground.setValue(false));
    jest.setSystemTime(parseTime('20:30'));

    await act(async () => services.foreground.setValue(true));

    expect(listSetLabels()).toContain(
      'Velvet Harbour, Meridian, 20:00–21:00, On now',
    );
  });

  it('mutes a finished set', async () => {
    await renderLineup(PACK, {nowMs: parseTime('22:00')});

    expect(screen.getByText('Velvet Harbour')).toHaveStyle({color: '#555E70'});
  });

  it('strikes a cancelled set through', async () => {
    await renderLineup(
      buildLineupPack([{name: 'Odd Hours', status: 'cancelled'}]),
    );

    expect(screen.getByText('Odd Hours')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('tags a moved set with its previous time', async () => {
    const previousSlot = {
      stageId: 'Meridian',
      start: parseTime('19:30'),
      end: parseTime('20:30'),
    };
    await renderLineup(
      buildLineupPack([{name: 'Odd Hours', status: 'changed', previousSlot}]),
    );

    expect(screen.getByText('Moved from 19:30')).toBeOnTheScreen();
  });

  it('tags both sets of a clash', async () => {
    await renderLineup(PACK);

    await pressControl('checkbox', 'Star Velvet Harbour');
    await pressControl('checkbox', 'Star Odd Hours');

    expect(screen.getAllByText('Clash · 30 min')).toHaveLength(2);
  });

  it('tags a set that a friend starred', async () => {
    await renderLineup(PACK, {friendSetIds: ['Odd Hours']});

    expect(listSetLabels()).toContain(
      'Odd Hours, Foundry, 20:30–21:30, 1 friend',
    );
  });

  it('opens the streaming link on a long press', async () => {
    const {services} = await renderLineup(PACK);

    fireEvent(screen.getByText('Velvet Harbour'), 'longPress');

    expect(services.links.openedUrls.getValue()).toEqual([
      'https://example.com/velvet',
    ]);
  });

  it('shows "No link" on a long press of an act without one', async () => {
    await renderLineup(PACK);

    fireEvent(screen.getByText('Odd Hours'), 'longPress');

    expect(screen.getByText('No link')).toBeOnTheScreen();
  });
});

describe('on a day of 1,200 sets', () => {
  /** A row that renders again has a new props object. */
  function listRowProps() {
    return screen.getAllByLabelText(/^Act /).map(row => row.props);
  }

  function listRenderedArtistNames(previousProps) {
    return listRowProps()
      .filter(props => !previousProps.includes(props))
      .map(props => props.accessibilityLabel.split(',')[0])
      .sort();
  }

  it('opens at what is on now', async () => {
    await renderLineup(buildBusyDayPack());

    expect(listSetLabels()).toContain('Act 0-14, Stage 0, 19:00–19:30, On now');
  });

  it('mounts fewer than 40 rows', async () => {
    await renderLineup(buildBusyDayPack());

    expect(listRowProps().length).toBeLessThan(40);
  });

  it('renders only the two clashing rows again when a set is starred', async () => {
    await renderLineup(buildBusyDayPack());
    await pressControl('checkbox', 'Star Act 0-14');
    const previousProps = listRowProps();

    await pressControl('checkbox', 'Star Act 2-14');

    expect(listRenderedArtistNames(previousProps)).toEqual([
      'Act 0-14',
      'Act 2-14',
    ]);
  });

  it('renders no row again when a minute passes', async () => {
    await renderLineup(buildBusyDayPack());
    await advanceRenderedTime(1000);
    const previousProps = listRowProps();

    await advanceRenderedTime(60_000);

    expect(listRenderedArtistNames(previousProps)).toEqual([]);
  });
});
