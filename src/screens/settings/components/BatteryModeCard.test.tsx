import {fireEvent, screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../../tests/support/testApp';
import {BatteryModeCard} from './BatteryModeCard';

it('describes the effect of the chosen mode', async () => {
  await renderWithProviders(<BatteryModeCard />, await launchAppAtFestival());

  fireEvent.press(screen.getByRole('radio', {name: 'Saver'}));

  expect(
    screen.getByText('Your location updates every 2 min, less precisely'),
  ).toBeVisible();
});
