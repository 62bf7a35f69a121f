import {fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Dimensions} from 'react-native';

import {parseTime} from '../../../../tests/support/festivalBuilders';
import {
  buildBusyDayPack,
  buildLineupPack,
  FRIDAY,
  SATURDAY,
} from '../../../../tests/support/lineupBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../../tests/support/renderApp';
import {
  listArtistNames,
  listSetLabels,
  pressControl,
  renderLineup,
} from '../../../../tests/support/renderLineup';
import {launchAppAtFestival} from '../../../../tests/support/testApp';
import {GridView} from './GridView';

const ROWS = [
  {
    name: 'Velvet Harbour',
    genres: ['Indie'],
    streamingUrl: 'https://example.com/velvet',
  },
  {name: 'Odd Hours', genres: ['Rock'], stage: 'Foundry', time: '20:30-21:30'},
];

async function renderGrid(rows, options = {}) {
  const app = await renderLineup(buildLineupPack(rows), options);
  await pressControl('radio', 'Grid');
  return app;
}

describe('cells', () => {
  it('speaks the act, stage and time of each', async () => {
    await renderGrid(ROWS);

    expect(listSetLabels()).toEqual([
      'Velvet Harbour, Meridian, 20:00–21:00',
      'Odd Hours, Foundry, 20:30–21:30',
    ]);
  });

  it('speaks the star and the clash of a set', async () => {
    await renderLineup(buildLineupPack(ROWS));
    await pressControl('checkbox', 'Star Velvet Harbour');
    await pressControl('checkbox', 'Star Odd Hours');

    await pressControl('radio', 'Grid');

    expect(listSetLabels()).toContain(
      'Odd Hours, Foundry, 20:30–21:30, Starred, Clash · 30 min',
    );
  });

  it('strikes a cancelled set through', async () => {
    await renderGrid([{name: 'Odd Hours', status: 'cancelled'}]);

    expect(screen.getByText('Odd Hours')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('dims the sets of other genres', async () => {
    await renderLineup(buildLineupPack(ROWS));
    await pressControl('checkbox', /^Indie/);

    await pressControl('radio', 'Grid');

    expect(listSetLabels()).toEqual([
      'Velvet Harbour, Meridian, 20:00–21:00',
      'Odd Hours, Foundry, 20:30–21:30, Outside your filters',
    ]);
  });

  it('keeps only the columns of the selected stages', async () => {
    await renderGrid(ROWS);
    await pressControl('button', 'Filters');

    await pressControl('checkbox', 'Foundry, 1 set');
    await pressControl('button', 'Show 1 set');

    expect(listArtistNames()).toEqual(['Odd Hours']);
  });

  it.each(['Short Set', 'Next Set', 'Overlapping Set'])(
    'opens the details of %s',
    async name => {
      await renderGrid([
        {name: 'Short Set', time: '20:05-20:15'},
        {name: 'Next Set', time: '20:15-21:00'},
        {name: 'Overlapping Set', time: '20:30-21:30'},
      ]);

      fireEvent.press(screen.getByText(name));

      expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
    },
  );

  it('opens the streaming link on a long press', async () => {
    const {services} = await renderGrid(ROWS);

    fireEvent(screen.getByText('Velvet Harbour'), 'longPress');

    expect(services.links.openedUrls.getValue()).toEqual([
      'https://example.com/velvet',
    ]);
  });
});

it.each([
  ['Fri 25', 1],
  ['Sat 26', 0],
])(
  'draws on %s %d now-line at 01:30 on Saturday',
  async (dayLabel, expectedCount) => {
    const rows = [FRIDAY, SATURDAY].map(date => ({
      name: date,
      date,
      time: '23:00-03:00',
    }));
    await renderGrid(rows, {nowMs: parseTime('01:30', FRIDAY)});

    await pressControl('radio', dayLabel);

    expect(screen.queryAllByLabelText('Now, 01:30')).toHaveLength(
      expectedCount,
    );
  },
);

describe('on a day of 1,200 sets', () => {
  const onRender = jest.fn();

  async function scrollGrid(testId, contentOffset) {
    fireEvent.scroll(screen.getByTestId(testId), {
      nativeEvent: {contentOffset},
    });
    await advanceRenderedTime(16);
  }

  beforeEach(async () => {
    // The default text size has the most cells on screen; Jest's is twice as large.
    Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});
    await renderWithProviders(
      <Profiler id="grid" onRender={onRender}>
        <GridView date={SATURDAY} />
      </Profiler>,
      await launchAppAtFestival({pack: buildBusyDayPack()}),
    );
    fireEvent(screen.getByTestId('grid-times'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 576}},
    });
  });

  it('mounts fewer than 150 cells', async () => {
    await scrollGrid('grid-stages', {x: 3000, y: 0});

    expect(screen.getAllByText(/^Act /).length).toBeLessThan(150);
  });

  it('mounts the cells that scroll into view', async () => {
    await scrollGrid('grid-stages', {x: 3000, y: 0});
    await scrollGrid('grid-times', {x: 0, y: 0});

    expect(listArtistNames()).toContain('Act 24-0');
  });

  it('renders twice in 20 frames of scrolling', async () => {
    await scrollGrid('grid-times', {x: 0, y: 101});
    onRender.mockClear();

    for (let frame = 1; frame <= 20; frame += 1) {
      await scrollGrid('grid-times', {x: 0, y: 101 + 4 * frame});
    }

    expect(onRender).toHaveBeenCalledTimes(2);
  });
});
