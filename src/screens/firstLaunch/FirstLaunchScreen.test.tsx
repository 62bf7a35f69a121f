import {fireEvent, screen} from '@testing-library/react-native';

import {
  createPendingPromise,
  rejectAsUnavailable,
} from '../../../tests/support/backendStubs';
import {advanceRenderedTime, renderApp} from '../../../tests/support/renderApp';
import {createTestServices, launchApp} from '../../../tests/support/testApp';

async function submitName(name) {
  fireEvent.changeText(
    screen.getByLabelText('What should friends call you?'),
    name,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  await advanceRenderedTime();
}

async function renderWithSignIn(signIn) {
  const services = createTestServices();
  services.auth.signIn.mockImplementation(signIn);
  await renderApp(await launchApp(services));
}

it('shows the independence notice', async () => {
  await renderApp(await launchApp());

  expect(
    screen.getByText(/not affiliated with any festival, artist or venue/),
  ).toBeVisible();
});

it('refuses a name of only spaces', async () => {
  await renderApp(await launchApp());

  await submitName('   ');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a name of 1 to 24 characters',
  );
});

it('creates the user with the trimmed name', async () => {
  const app = await launchApp();
  await renderApp(app);

  await submitName('  Alex ');

  expect(app.services.account.createUser).toHaveBeenCalledWith('Alex');
});

it('shows that sign-in is running', async () => {
  await renderWithSignIn(createPendingPromise);

  expect(screen.getByText('Setting up your private account')).toBeVisible();
});

it('continues to the picker while sign-in fails', async () => {
  await renderWithSignIn(rejectAsUnavailable);

  await submitName('Alex');

  expect(
    screen.getByRole('heading', {name: 'Pick your festival'}),
  ).toBeVisible();
});
