import {fireEvent, screen} from '@testing-library/react-native';

import {renderPendingFrames} from '../../../../tests/support/fakeFrames';
import {
  buildLineupPack,
  SUNDAY,
} from '../../../../tests/support/lineupBuilders';
import {
  listArtistNames,
  listSetLabels,
  pressControl,
  renderLineup,
} from '../../../../tests/support/renderLineup';
import {selectIsFavourite} from '../../../state/favourites/selectors';

const PACK = buildLineupPack([
  {name: 'Velvet Harbour', genres: ['Indie']},
  {name: 'Auntie Velvet', genres: ['Soul']},
  {name: 'Velvet Volt', genres: ['Techno'], stage: 'Foundry'},
  {name: 'Late Buses', genres: ['Soul'], date: SUNDAY},
]);

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search acts'), query);
  await renderPendingFrames();
}

it('lists a match on another day without a debounce', async () => {
  await renderLineup(PACK);

  await typeQuery('buses');

  expect(listSetLabels()).toEqual(['Late Buses, Meridian, Sun 20:00–21:00']);
});

it('puts a match under the heading of its day', async () => {
  await renderLineup(PACK);

  await typeQuery('buses');

  expect(screen.getByRole('heading', {name: 'Sunday 27'})).toBeOnTheScreen();
});

it('highlights the matching part of the name', async () => {
  await renderLineup(PACK);

  await typeQuery('bus');

  expect(screen.getByText('Bus')).toHaveStyle({color: '#2853C6'});
});

it.each([
  ['velvt', 1],
  ['velvet', 0],
])(
  'shows for "%s" %d "Close matches" heading',
  async (query, expectedCount) => {
    await renderLineup(PACK);

    await typeQuery(query);

    expect(screen.queryAllByText('Close matches')).toHaveLength(expectedCount);
  },
);

it('leaves no row of the previous query', async () => {
  await renderLineup(PACK);
  await typeQuery('velvet');

  await typeQuery('buses');

  expect(listArtistNames()).toEqual(['Late Buses']);
});

it('says so when no act matches', async () => {
  await renderLineup(PACK);

  await typeQuery('zzqxw');

  expect(screen.getByText('No acts found')).toBeOnTheScreen();
});

it('returns to the day when the search is cleared', async () => {
  await renderLineup(PACK);
  await typeQuery('buses');

  await pressControl('button', 'Clear search');

  expect(listArtistNames()).toEqual([
    'Auntie Velvet',
    'Velvet Harbour',
    'Velvet Volt',
  ]);
});

it('stars a search result', async () => {
  const {store} = await renderLineup(PACK);
  await typeQuery('buses');

  await pressControl('checkbox', 'Star Late Buses');

  expect(selectIsFavourite(store.getState(), 'Late Buses')).toBe(true);
});

it.each([
  ['techno', 'Techno sets'],
  ['foundry', 'Sets at Foundry'],
])('turns the query "%s" into a filter', async (query, chipLabel) => {
  await renderLineup(PACK);
  await typeQuery(query);

  await pressControl('button', chipLabel);

  expect(listArtistNames()).toEqual(['Velvet Volt']);
});

describe('with a genre selected', () => {
  beforeEach(async () => {
    await renderLineup(PACK);
    await pressControl('checkbox', /^Indie/);
  });

  it('counts the matches that the genre hides', async () => {
    await typeQuery('velvet');

    expect(screen.getByText('2 more in other genres')).toBeOnTheScreen();
  });

  it('counts a hidden match when it is the only one', async () => {
    await typeQuery('buses');

    expect(screen.getByText('1 more in other genres')).toBeOnTheScreen();
  });

  it('shows the hidden matches in one tap', async () => {
    await typeQuery('velvet');

    await pressControl('button', 'Clear genres');

    expect(listArtistNames()).toEqual([
      'Auntie Velvet',
      'Velvet Harbour',
      'Velvet Volt',
    ]);
  });
});
