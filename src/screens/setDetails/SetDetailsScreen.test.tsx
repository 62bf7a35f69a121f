import {act, screen} from '@testing-library/react-native';

import {
  buildPoint,
  buildStage,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {buildLineupPack, SUNDAY} from '../../../tests/support/lineupBuilders';
import {advanceRenderedTime} from '../../../tests/support/renderApp';
import {pressControl, renderLineup} from '../../../tests/support/renderLineup';
import {selectIsFavourite} from '../../state/favourites/selectors';
import {selectMapSelection} from '../../state/map/slice';
import {navigationRequested} from '../../state/navigation/slice';
import {selectPinDraftPoint} from '../../state/pins/selectors';

const FIRST_ROW = {
  id: 'first',
  name: 'Velvet Harbour',
  genres: ['Dream pop'],
  streamingUrl: 'https://example.com/velvet',
};
const PACK = buildLineupPack([
  FIRST_ROW,
  {id: 'second', name: 'Velvet Harbour', stage: 'Orchard', date: SUNDAY},
]);

async function renderDetails({pack = PACK, setId = 'first', ...options} = {}) {
  const app = await renderLineup(pack, options);
  act(() => {
    app.store.dispatch(navigationRequested({screen: 'SetDetails', setId}));
  });
  await advanceRenderedTime();
  return app;
}

it.each(['Dream pop', 'Starts in 1 h', 'Saturday 20:00–21:00', 'Meridian'])(
  'shows "%s"',
  async text => {
    await renderDetails();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('shows the walk from the own position', async () => {
  const {services} = await renderDetails();

  services.location.coordinates.setValue({...buildPoint(430, 0), accuracyM: 5});
  await advanceRenderedTime(15_000);

  expect(screen.getByText('430 m · about 6 min walk')).toBeOnTheScreen();
});

it('names the friends who are going', async () => {
  await renderDetails({friendSetIds: ['first']});

  expect(screen.getByText('Mina')).toBeOnTheScreen();
});

it('stars the set', async () => {
  const {store} = await renderDetails();

  await pressControl('button', 'Star set');

  expect(selectIsFavourite(store.getState(), 'first')).toBe(true);
});

it('opens another set of the act', async () => {
  await renderDetails();

  await pressControl('button', 'Sunday 20:00–21:00, Orchard');

  expect(screen.getByText('27 June · 1 h · festival time')).toBeOnTheScreen();
});

it('opens the streaming link', async () => {
  const {services} = await renderDetails();

  await pressControl('button', 'Listen');

  expect(services.links.openedUrls.getValue()).toEqual([
    'https://example.com/velvet',
  ]);
});

it('shares the set as text', async () => {
  const {services} = await renderDetails();

  await pressControl('button', 'Share');

  expect(services.share.sharedTexts.getValue()).toEqual([
    expect.stringContaining('Velvet Harbour at Harrowfield'),
  ]);
});

it('selects the stage on the map', async () => {
  const {store} = await renderDetails();

  await pressControl('button', 'Show on map');

  expect(selectMapSelection(store.getState())).toEqual({
    kind: 'stage',
    stageId: 'Meridian',
  });
});

it('disables "Show on map" for a stage without a location', async () => {
  const stages = [buildStage({id: 'Meridian', centroid: null, polygon: []})];

  await renderDetails({pack: buildLineupPack([FIRST_ROW], {stages})});

  expect(screen.getByRole('button', {name: 'Show on map'})).toBeDisabled();
});

it('starts a Meet Here pin at the stage', async () => {
  const {store} = await renderDetails();

  await pressControl('button', 'Meet here');

  expect(selectPinDraftPoint(store.getState())).toEqual({lat: 52, lng: -2});
});

it('offers no meeting at a finished set', async () => {
  await renderDetails({nowMs: parseTime('21:00')});

  expect(screen.queryByRole('button', {name: 'Meet here'})).toBeNull();
});

it('explains a set that is no longer in the lineup', async () => {
  await renderDetails({setId: 'removed'});

  expect(screen.getByText('Set not found')).toBeOnTheScreen();
});
