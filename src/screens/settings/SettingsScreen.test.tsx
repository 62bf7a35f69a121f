import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {SettingsScreen} from './SettingsScreen';

async function renderSettings({isOnline = true} = {}) {
  const app = await launchAppAtFestival();
  app.services.network.setValue(isOnline);
  await renderWithProviders(<SettingsScreen />, app);
  return app;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceRenderedTime();
}

it('warns that reinstalling loses the account', async () => {
  await renderSettings();

  expect(
    screen.getByText('Reinstalling the app also loses your account.'),
  ).toBeVisible();
});

it.each(['Show friends my starred sets', 'Findable in the background'])(
  'starts with "%s" off',
  async name => {
    await renderSettings();

    expect(screen.getByRole('switch', {name})).not.toBeChecked();
  },
);

it('uploads a changed display name', async () => {
  const {services} = await renderSettings();

  await pressButton(/^Display name/);
  fireEvent.changeText(
    screen.getByLabelText('What should friends call you?'),
    'Sam',
  );
  await pressButton('Save name');

  expect(services.account.uploadProfile.mock.lastCall[1].displayName).toBe(
    'Sam',
  );
});

it('applies the dark appearance over the system setting', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('radio', {name: 'Dark'}));

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: '#F2F4F8',
  });
});

it('reports the result of Check updates', async () => {
  await renderSettings();

  await pressButton('Check updates');

  expect(screen.getByText('Your lineup is up to date')).toBeVisible();
});

it.each([
  ['', true],
  ['delet', true],
  ['delete ', false],
])(
  'with the confirmation text "%s", disabled deletion is %s',
  async (text, disabled) => {
    await renderSettings();

    await pressButton(/^Delete account/);
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);

    expect(
      screen.getByRole('button', {name: 'Delete for good', disabled}),
    ).toBeOnTheScreen();
  },
);

it('blocks deletion while offline', async () => {
  await renderSettings({isOnline: false});

  await pressButton(/^Delete account/);

  expect(screen.getByText('Connect to delete')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Delete for good'})).toBeDisabled();
});
