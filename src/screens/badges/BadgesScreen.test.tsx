import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildPoint} from '../../../tests/support/festivalBuilders';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {
  launchAppOnGrounds,
  setGpsPoint,
  setPermissionStatus,
} from '../../../tests/support/sharingApp';
import {advanceTime, relaunchApp} from '../../../tests/support/testApp';
import {
  buildFriends,
  buildStats,
  MINA,
} from '../../../tests/support/userBuilders';
import {routeFocused} from '../../state/navigation/slice';
import {BadgesScreen} from './BadgesScreen';

async function renderBadges(options = {}) {
  const app = await launchAppOnGrounds(options);
  await renderWithProviders(<BadgesScreen />, app);
  return app;
}

it('shows the leaderboard after an offline relaunch', async () => {
  const app = await launchAppOnGrounds();
  app.services.stats.listFriendStats.mockResolvedValue([
    buildStats({uid: MINA.uid, distanceM: 9960}),
  ]);
  app.store.dispatch(routeFocused('Badges'));
  await advanceTime();
  app.services.network.setValue(false);

  await renderWithProviders(<BadgesScreen />, await relaunchApp(app));

  expect(screen.getByLabelText('Rank 1, Mina, 9.9 km')).toBeVisible();
});

it('shows only the first ten of a long leaderboard', async () => {
  await renderBadges({friends: buildFriends(14)});

  expect(screen.getAllByLabelText(/^Rank \d/)).toHaveLength(10);
});

it('shows the whole leaderboard on request', async () => {
  await renderBadges({friends: buildFriends(14)});

  fireEvent.press(screen.getByRole('button', {name: 'Show all 15'}));
  await advanceRenderedTime();

  expect(screen.getAllByLabelText(/^Rank \d/)).toHaveLength(15);
});

it('offers to add friends when there are none', async () => {
  await renderBadges({friends: []});

  expect(
    screen.getByRole('button', {name: /^Add friends to compete/}),
  ).toBeVisible();
});

it('offers the system settings when location is denied', async () => {
  const app = await renderBadges();

  await act(() => setPermissionStatus(app, 'location', 'blocked'));

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
});

it('lists only the stages still to visit for Explorer', async () => {
  const app = await renderBadges();
  setGpsPoint(app, buildPoint(0, 0));
  await advanceRenderedTime(15_000);

  fireEvent.press(
    screen.getByRole('button', {name: 'Explorer, 1 of 5 stages'}),
  );

  expect(
    screen.getByRole('button', {name: /on the map$/}),
  ).toHaveAccessibleName('Show Foundry on the map');
});
