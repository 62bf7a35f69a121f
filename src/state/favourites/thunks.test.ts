import {HOUR_MS} from '../../../domain/time/units';
import {pressToastButton} from '../../../tests/support/pinsApp';
import {
  buildNamedSet,
  buildPackOfSets,
  buildTestPlan,
} from '../../../tests/support/planBuilders';
import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {selectLineupEntry} from '../festival/selectors';
import {selectToast} from '../toast/slice';
import {
  selectClashMinutes,
  selectDatesWithUnresolvedClashes,
} from './clashSelectors';
import {selectFavouriteSetIds} from './selectors';
import {
  saveClashResolutions,
  shareDayPlan,
  swapFavourite,
  toggleFavourite,
} from './thunks';

const SETS = [
  buildNamedSet('A', '20:00-21:00'),
  buildNamedSet('B', '20:30-21:30', 'foundry'),
  buildNamedSet('C', '20:15-21:00', 'glade'),
  buildNamedSet('A2', '23:00-23:40', 'glade', {artistId: 'A'}),
];
const {resolutions: SPLIT_RESOLUTIONS} = buildTestPlan(SETS, {'A/B': 'split'});

async function launchWithFavourites(...setIds) {
  const app = await launchAppAtFestival({pack: buildPackOfSets(SETS)});
  setIds.forEach(setId => app.store.dispatch(toggleFavourite(setId)));
  return app;
}

function listFavouriteIds(store) {
  return [...selectFavouriteSetIds(store.getState())].sort();
}

describe('toggleFavourite', () => {
  it.each([
    [['A', 'A2'], undefined],
    [['A', 'B'], 'Clashes with A by 30 min'],
    [['B', 'C', 'A'], 'Clashes with C by 45 min, and with 1 other set'],
  ])('after adding %j shows the toast %s', async (setIds, expected) => {
    const {store} = await launchWithFavourites(...setIds);

    expect(selectToast(store.getState())?.message).toBe(expected);
  });

  it('restores the favourite on Undo', async () => {
    const {store} = await launchWithFavourites('A');
    store.dispatch(toggleFavourite('A'));

    await pressToastButton({store});

    expect(listFavouriteIds(store)).toEqual(['A']);
  });

  it('restores the clash resolution on Undo', async () => {
    const {store} = await launchWithFavourites('A', 'B');
    store.dispatch(saveClashResolutions(SPLIT_RESOLUTIONS));
    store.dispatch(toggleFavourite('A'));

    await pressToastButton({store});

    expect(selectDatesWithUnresolvedClashes(store.getState())).toEqual([]);
  });
});

describe('swapFavourite', () => {
  function swapToSecondSet(store) {
    const [current, replacement] = ['A', 'A2'].map(setId =>
      selectLineupEntry(store.getState(), setId),
    );
    store.dispatch(swapFavourite(current, replacement));
  }

  it('moves the favourite to the other set', async () => {
    const {store} = await launchWithFavourites('A', 'B');

    swapToSecondSet(store);

    expect(listFavouriteIds(store)).toEqual(['A2', 'B']);
  });

  it.each([[['A', 'B']], [['A', 'A2', 'B']]])(
    'returns to the favourites %j on Undo',
    async setIds => {
      const {store} = await launchWithFavourites(...setIds);
      swapToSecondSet(store);

      await pressToastButton({store});

      expect(listFavouriteIds(store)).toEqual(setIds);
    },
  );
});

describe('clash selectors', () => {
  it.each([
    ['A', 45],
    ['B', 30],
    ['A2', null],
  ])('gives %s the largest overlap %s', async (setId, expected) => {
    const {store} = await launchWithFavourites('A', 'B', 'C', 'A2');

    expect(selectClashMinutes(store.getState(), setId)).toBe(expected);
  });

  it('marks a date that has an undecided clash', async () => {
    const {store} = await launchWithFavourites('A', 'B');

    expect(selectDatesWithUnresolvedClashes(store.getState())).toEqual([
      '2027-06-26',
    ]);
  });

  it('stops marking a date when its clash is over', async () => {
    const {store} = await launchWithFavourites('A', 'B');

    await advanceTime(2 * HOUR_MS);

    expect(selectDatesWithUnresolvedClashes(store.getState())).toEqual([]);
  });

  it('keeps a clash resolution after a relaunch', async () => {
    const app = await launchWithFavourites('A', 'B');
    app.store.dispatch(saveClashResolutions(SPLIT_RESOLUTIONS));

    const {store} = await relaunchApp(app);

    expect(selectDatesWithUnresolvedClashes(store.getState())).toEqual([]);
  });
});

describe('shareDayPlan', () => {
  it('shows an error when the share sheet fails', async () => {
    const {store, services} = await launchWithFavourites('A');
    jest
      .spyOn(services.share, 'shareText')
      .mockRejectedValue(new Error('no activity'));

    await store.dispatch(shareDayPlan('2027-06-26'));

    expect(selectToast(store.getState()).tone).toBe('danger');
  });
});
