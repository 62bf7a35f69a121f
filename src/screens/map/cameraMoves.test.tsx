import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildPoint} from '../../../tests/support/festivalBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {
  createTestServices,
  launchAppAtFestival,
} from '../../../tests/support/testApp';
import {cameraFocusChanged, selectionChanged} from '../../state/map/slice';
import {routeFocused} from '../../state/navigation/slice';
import {MapScreen} from './MapScreen';

const FOUNDRY = {kind: 'stage', stageId: 'foundry'};

async function renderMap() {
  const cameras = new Set();
  function OnlineMapView({camera}) {
    cameras.add(JSON.stringify(camera));
    return null;
  }
  const app = await launchAppAtFestival({
    services: {...createTestServices(), OnlineMapView},
  });
  app.store.dispatch(routeFocused('Map'));
  await renderWithProviders(<MapScreen />, app);
  return {
    countCameraMoves: () => cameras.size - 1,
    async dispatchAction(action) {
      act(() => app.store.dispatch(action));
      await advanceRenderedTime();
    },
  };
}

async function fireLayout(element, height) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {height}}});
  await advanceRenderedTime();
}

async function measureStageSheet() {
  await fireLayout(screen.getByRole('heading', {name: 'Foundry'}), 250);
  await fireLayout(screen.getByRole('button', {name: 'Walk here'}), 80);
}

it('does not move before the sheet is measured', async () => {
  const {dispatchAction, countCameraMoves} = await renderMap();

  await dispatchAction(selectionChanged(FOUNDRY));

  expect(countCameraMoves()).toBe(0);
});

it('moves once for a new sheet', async () => {
  const {dispatchAction, countCameraMoves} = await renderMap();

  await dispatchAction(selectionChanged(FOUNDRY));
  await measureStageSheet();

  expect(countCameraMoves()).toBe(1);
});

it('moves once when a sheet replaces one of another height', async () => {
  const {dispatchAction, countCameraMoves} = await renderMap();
  await dispatchAction(selectionChanged({kind: 'stageList'}));
  await fireLayout(screen.getByRole('heading', {name: 'Stages'}), 500);

  await dispatchAction(selectionChanged(FOUNDRY));
  await measureStageSheet();

  expect(countCameraMoves()).toBe(1);
});

it('does not wait for the sheet of a friend who is not on the map', async () => {
  const {dispatchAction, countCameraMoves} = await renderMap();
  await dispatchAction(selectionChanged({kind: 'friend', uid: 'absent'}));

  await dispatchAction(
    cameraFocusChanged({kind: 'point', point: buildPoint(0, 0), minScale: 4}),
  );

  expect(countCameraMoves()).toBe(1);
});
