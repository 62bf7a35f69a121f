import {act, screen} from '@testing-library/react-native';

import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../../tests/support/renderApp';
import {
  launchAppOnGrounds,
  PATH_POINT,
} from '../../../../tests/support/sharingApp';
import {longPressMap} from '../../../state/map/thunks';
import {routeFocused} from '../../../state/navigation/slice';
import {MapScreen} from '../MapScreen';

it.each([/^Drop Meet Here pin/, /^Walk here/])(
  'offers %s after a long press on the map',
  async name => {
    const app = await launchAppOnGrounds();
    app.store.dispatch(routeFocused('Map'));
    await renderWithProviders(<MapScreen />, app);

    act(() => app.store.dispatch(longPressMap(PATH_POINT)));
    await advanceRenderedTime();

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  },
);
