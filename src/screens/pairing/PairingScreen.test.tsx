import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  launchBluetoothApp,
  receiveLinks,
  receivePairingSignal,
} from '../../../tests/support/bluetoothApp';
import {buildPairingLink} from '../../../tests/support/bluetoothBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {setPermissionStatus} from '../../../tests/support/sharingApp';
import {MINA} from '../../../tests/support/userBuilders';
import {PairingScreen} from './PairingScreen';

async function renderPairingScreen() {
  const app = await launchBluetoothApp({friends: []});
  await renderWithProviders(<PairingScreen />, app);
  return app;
}

it.each([
  [-60, 'Hold closer'],
  [-40, 'Hold still'],
])('at %i dBm shows "%s"', async (rssiDbm, expected) => {
  const app = await renderPairingScreen();

  await act(() => receivePairingSignal(app, rssiDbm, 1000));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['off', 'Bluetooth is off'],
  ['unsupported', 'No Bluetooth on this phone'],
])('in radio state %s shows "%s"', async (radioState, expected) => {
  const {services} = await renderPairingScreen();

  act(() => services.bluetooth.state.setValue(radioState));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('asks for a connection while offline', async () => {
  const {services} = await renderPairingScreen();

  act(() => services.network.setValue(false));

  expect(screen.getByText('Connect to tap phones')).toBeOnTheScreen();
});

it('starts searching once the user allows Bluetooth', async () => {
  const app = await renderPairingScreen();
  await act(() => setPermissionStatus(app, 'bluetooth', 'undetermined'));

  fireEvent.press(screen.getByRole('button', {name: 'Allow'}));
  await advanceRenderedTime();

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

describe('with an open pairing', () => {
  async function renderConfirmation() {
    const app = await renderPairingScreen();
    await act(() => receiveLinks(app, [buildPairingLink(MINA)]));
    return app;
  }

  it('says that the first friend turns sharing on', async () => {
    await renderConfirmation();

    expect(screen.getByText(/turns on location sharing/)).toBeOnTheScreen();
  });

  it('keeps the confirmation when the connection drops', async () => {
    const {services} = await renderConfirmation();

    act(() => services.network.setValue(false));

    expect(screen.getByText('Add Mina?')).toBeOnTheScreen();
  });

  it('can search again after the peer cancels', async () => {
    const app = await renderConfirmation();
    await act(() => receiveLinks(app, []));

    fireEvent.press(screen.getByRole('button', {name: 'Tap again'}));
    await advanceRenderedTime();

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });
});
