import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {launchAppAtFestival} from '../../../tests/support/testApp';
import {MINA} from '../../../tests/support/userBuilders';
import {toggleFavourite} from '../../state/favourites/thunks';
import {SetClashes} from './SetClashes';

async function renderClashes() {
  const app = await launchAppAtFestival({friends: [MINA]});
  app.store.dispatch(toggleFavourite('velvet-harbour-set'));
  app.store.dispatch(toggleFavourite('odd-hours-set'));
  app.services.favourites.watchFriendFavourites.emitValue([
    {
      uid: MINA.uid,
      festivalId: 'harrowfield',
      addedAtBySetId: {'odd-hours-set': 1},
    },
  ]);
  await renderWithProviders(<SetClashes setId="velvet-harbour-set" />, app);
}

describe('SetClashes', () => {
  it('names the other act, the overlap and its stage', async () => {
    await renderClashes();

    expect(
      screen.getByRole('button', {
        name: 'Clashes with Odd Hours, 30 min overlap · Foundry',
      }),
    ).toBeOnTheScreen();
  });

  it('opens a sheet that shows which set a friend is going to', async () => {
    await renderClashes();

    fireEvent.press(
      screen.getByRole('button', {name: /^Clashes with Odd Hours/}),
    );
    await advanceRenderedTime();

    expect(
      within(screen.getByRole('radio', {name: 'Odd Hours'})).getByText('Mina'),
    ).toBeOnTheScreen();
  });
});
