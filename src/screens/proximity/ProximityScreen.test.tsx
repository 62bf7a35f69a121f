import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {SECOND_MS} from '../../../domain/time/units';
import {
  launchBluetoothApp,
  receiveLinks,
  receiveProximitySignal,
} from '../../../tests/support/bluetoothApp';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {setPermissionStatus} from '../../../tests/support/sharingApp';
import {MINA} from '../../../tests/support/userBuilders';
import {selectPendingTarget} from '../../state/navigation/slice';
import {ProximityScreen} from './ProximityScreen';

const SCREEN = <ProximityScreen route={{params: {friendUid: MINA.uid}}} />;

async function renderProximityScreen() {
  const app = await launchBluetoothApp();
  await renderWithProviders(SCREEN, app);
  return app;
}

it.each([
  [-60, 'Getting hotter'],
  [-75, 'In range'],
  [-90, 'Getting colder'],
  [-40, 'Very close'],
])('after a step from -75 to %i dBm shows "%s"', async (rssiDbm, expected) => {
  const app = await renderProximityScreen();
  await act(() => receiveProximitySignal(app, -75));

  await act(() => receiveProximitySignal(app, rssiDbm));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('announces a change of status once', async () => {
  const app = await renderProximityScreen();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(() => receiveProximitySignal(app, -50));
  await act(() => receiveProximitySignal(app, -40));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Very close\nLook up and around you'],
  ]);
});

it('states the iPhone limit when the friend is out of range', async () => {
  await renderProximityScreen();

  await advanceRenderedTime(10 * SECOND_MS);

  expect(
    screen.getByText(/An iPhone needs this screen open to be found by Android/),
  ).toBeOnTheScreen();
});

it('opens the friend on the map', async () => {
  const {store} = await renderProximityScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Show on map'}));

  expect(selectPendingTarget(store.getState())).toEqual({
    screen: 'Map',
    selection: {kind: 'friend', uid: MINA.uid},
  });
});

it('offers the system settings when the permission is denied', async () => {
  const app = await renderProximityScreen();
  await act(() => setPermissionStatus(app, 'bluetooth', 'blocked'));

  fireEvent.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(app.services.permissions.settingsOpenCount.getValue()).toBe(1);
});

it('asks for a connection when the key is not stored', async () => {
  const {services} = await renderProximityScreen();

  act(() => services.proximity.watchKeys.emitValue([]));

  expect(screen.getByText('Connect once first')).toBeOnTheScreen();
});

it('explains that the friendship has ended', async () => {
  const app = await renderProximityScreen();

  await act(() => receiveLinks(app, []));

  expect(screen.getByText('You’re no longer friends')).toBeOnTheScreen();
});

it('says so when the phone cannot advertise', async () => {
  const app = await launchBluetoothApp();
  jest
    .spyOn(app.services.bluetooth, 'startAdvertising')
    .mockRejectedValue(new Error('E_UNAVAILABLE'));

  await renderWithProviders(SCREEN, app);

  expect(screen.getByText(/Mina can’t find it right now/)).toBeOnTheScreen();
});
