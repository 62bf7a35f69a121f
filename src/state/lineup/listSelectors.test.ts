import {buildFestival} from '../../../tests/support/festivalBuilders';
import {buildLineupPack, SUNDAY} from '../../../tests/support/lineupBuilders';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {packLoaded} from '../festival/slice';
import {
  selectGenreOptions,
  selectHiddenSetCount,
  selectStageOptions,
} from './listSelectors';
import {genreToggled, queryChanged, stageToggled, viewSelected} from './slice';
import {showDay} from './thunks';

const ROWS = [
  {name: 'Velvet Harbour', genres: ['Indie']},
  {name: 'Velvet Volt', stage: 'Foundry', genres: ['Techno']},
  {name: 'Odd Hours', stage: 'Foundry', genres: ['Techno']},
  {name: 'Late Buses', date: SUNDAY, genres: ['Soul']},
];

async function getStateAfter(actions) {
  const {store} = await launchAppAtFestival({pack: buildLineupPack(ROWS)});
  actions.forEach(action => store.dispatch(action));
  return store.getState();
}

function formatOptions(options) {
  return options.map(({label, setCount}) => `${label} ${setCount}`).join(', ');
}

it.each([
  ['the current day', [], 'Techno 2, Indie 1, Soul 0'],
  ['another day', [showDay(SUNDAY)], 'Soul 1, Indie 0, Techno 0'],
  ['a search', [queryChanged('velvet')], 'Indie 1, Techno 1, Soul 0'],
  ['a stage filter', [stageToggled('Meridian')], 'Indie 1, Soul 0, Techno 0'],
  ['a genre filter', [genreToggled('Indie')], 'Techno 2, Indie 1, Soul 0'],
  [
    'the grid after a search',
    [queryChanged('velvet'), viewSelected('grid')],
    'Techno 2, Indie 1, Soul 0',
  ],
])(
  'counts genres, most common first, for %s',
  async (_label, actions, expectedText) => {
    const state = await getStateAfter(actions);

    expect(formatOptions(selectGenreOptions(state))).toBe(expectedText);
  },
);

it('counts the sets of each stage within the selected genres', async () => {
  const state = await getStateAfter([genreToggled('Techno')]);

  expect(formatOptions(selectStageOptions(state))).toBe(
    'Foundry 2, Meridian 0',
  );
});

it('hides no set after a genre is toggled twice', async () => {
  const state = await getStateAfter([
    genreToggled('Indie'),
    genreToggled('Indie'),
  ]);

  expect(selectHiddenSetCount(state)).toBe(0);
});

describe('when a pack is loaded', () => {
  const BROWSING_ACTIONS = [
    queryChanged('velvet'),
    genreToggled('Techno'),
    stageToggled('Foundry'),
    showDay(SUNDAY),
  ];

  it('resets the search, filters and day for another festival', async () => {
    const festival = buildFestival({id: 'neon-mesa'});
    const otherPack = buildLineupPack(ROWS, {festival});

    const state = await getStateAfter([
      ...BROWSING_ACTIONS,
      packLoaded(otherPack),
    ]);

    expect(state.lineup).toMatchObject({
      query: '',
      filters: {genres: [], stageIds: []},
      daySelection: null,
    });
  });

  it('keeps the search and filters for an update', async () => {
    const update = packLoaded(buildLineupPack(ROWS));

    const state = await getStateAfter([...BROWSING_ACTIONS, update]);

    expect(state.lineup).toMatchObject({
      query: 'velvet',
      filters: {genres: ['Techno'], stageIds: ['Foundry']},
    });
  });

  it('drops the filters whose genre or stage an update removed', async () => {
    const update = packLoaded(buildLineupPack([ROWS[0]]));

    const state = await getStateAfter([...BROWSING_ACTIONS, update]);

    expect(state.lineup.filters).toMatchObject({genres: [], stageIds: []});
  });
});
