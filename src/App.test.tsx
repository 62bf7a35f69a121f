import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildFestival} from '../tests/support/festivalBuilders';
import {advanceRenderedTime, renderApp} from '../tests/support/renderApp';
import {launchApp} from '../tests/support/testApp';
import {displayNameChanged} from './state/account/slice';
import {catalogReceived} from './state/festival/slice';

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp();
  app.store.dispatch(displayNameChanged('Alex'));
  await renderApp(app);
  act(() => {
    app.store.dispatch(catalogReceived([buildFestival({endDate: 'invalid'})]));
  });
  return app;
}

it('hides the splash once the first screen is mounted', async () => {
  const app = await launchApp();

  await renderApp(app);

  expect(app.services.display.isSplashVisible.getValue()).toBe(false);
});

it('reports a render error', async () => {
  const {services} = await renderCrashedApp();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    expect.any(RangeError),
    'render',
  );
});

it('returns to the app from the recovery screen', async () => {
  const {store} = await renderCrashedApp();
  store.dispatch(catalogReceived([]));

  fireEvent.press(screen.getByRole('button', {name: 'Restart Pennant'}));
  await advanceRenderedTime();

  expect(
    screen.getByRole('heading', {name: 'Pick your festival'}),
  ).toBeVisible();
});
