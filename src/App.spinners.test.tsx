import {fireEvent, screen} from '@testing-library/react-native';

import {CONNECTION_FAULTS, FAULT_DURATION_MS} from '../tests/support/faults';
import {
  advanceRenderedTime,
  renderApp,
  renderWithProviders,
} from '../tests/support/renderApp';
import {launchApp, launchAppAtFestival} from '../tests/support/testApp';
import {SettingsScreen} from './screens/settings/SettingsScreen';
import {deletionRequested, displayNameChanged} from './state/account/slice';

describe.each(CONNECTION_FAULTS)(
  'when the connection %s',
  (_fault, interruptRequest) => {
    it('replaces the spinner of the picker with Retry', async () => {
      const app = await launchApp();
      app.services.festivalCatalog.listFestivals.mockImplementation(
        interruptRequest,
      );
      app.store.dispatch(displayNameChanged('Alex'));
      await renderApp(app);

      await advanceRenderedTime(FAULT_DURATION_MS);

      expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
    });

    it('ends the spinner of Check updates', async () => {
      const app = await launchAppAtFestival();
      app.services.festivalCatalog.getFestival.mockImplementation(
        interruptRequest,
      );
      await renderWithProviders(<SettingsScreen />, app);
      fireEvent.press(screen.getByRole('button', {name: 'Check updates'}));

      await advanceRenderedTime(FAULT_DURATION_MS);

      expect(
        screen.getByRole('button', {name: 'Check updates'}),
      ).not.toBeBusy();
    });

    it('replaces the spinner of account deletion with an explanation', async () => {
      const app = await launchAppAtFestival();
      app.services.account.deleteAccount.mockImplementation(interruptRequest);
      app.store.dispatch(deletionRequested());
      await renderApp(app);

      await advanceRenderedTime(FAULT_DURATION_MS);

      expect(screen.getByText('Waiting for signal')).toBeVisible();
    });
  },
);
