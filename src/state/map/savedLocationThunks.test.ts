import {
  buildFestival,
  buildFestivalPack,
} from '../../../tests/support/festivalBuilders';
import {launchAppAtFestival, relaunchApp} from '../../../tests/support/testApp';
import {packLoaded} from '../festival/slice';
import {selectToast} from '../toast/slice';
import {removeSavedLocation, saveLocation} from './savedLocationThunks';
import {selectSavedLocations} from './selectors';

const TENT = {name: 'My tent', lat: 52.001, lng: -2.001};
const OTHER_POINT = {lat: 52.002, lng: -2.002};

async function launchWithSavedTent() {
  const app = await launchAppAtFestival();
  app.store.dispatch(saveLocation(TENT.name, TENT));
  return app;
}

function pressUndo(store) {
  store.dispatch(selectToast(store.getState()).button.action);
}

it('keeps a saved location over a relaunch', async () => {
  const app = await launchWithSavedTent();
  await app.store.flushStorage();

  const {store} = await relaunchApp(app);

  expect(selectSavedLocations(store.getState())).toEqual([TENT]);
});

it('moves the location that has the same name in any case', async () => {
  const {store} = await launchWithSavedTent();

  store.dispatch(saveLocation('MY TENT', OTHER_POINT));

  expect(selectSavedLocations(store.getState())).toEqual([
    {name: 'MY TENT', ...OTHER_POINT},
  ]);
});

it('undoes a save', async () => {
  const {store} = await launchWithSavedTent();

  pressUndo(store);

  expect(selectSavedLocations(store.getState())).toEqual([]);
});

it.each([
  ['move', saveLocation('My tent', OTHER_POINT)],
  ['removal', removeSavedLocation(TENT)],
])('undoes a %s', async (_name, thunk) => {
  const {store} = await launchWithSavedTent();
  store.dispatch(thunk);

  pressUndo(store);

  expect(selectSavedLocations(store.getState())).toEqual([TENT]);
});

it('keeps saved locations per festival', async () => {
  const {store} = await launchWithSavedTent();

  store.dispatch(
    packLoaded(buildFestivalPack({festival: buildFestival({id: 'neon-mesa'})})),
  );
  const otherFestivalLocations = selectSavedLocations(store.getState());
  store.dispatch(packLoaded(buildFestivalPack()));

  expect(otherFestivalLocations).toEqual([]);
  expect(selectSavedLocations(store.getState())).toEqual([TENT]);
});
