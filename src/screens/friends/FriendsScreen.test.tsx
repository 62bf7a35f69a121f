import {act, fireEvent, screen} from '@testing-library/react-native';

import {rejectAsUnavailable} from '../../../tests/support/backendStubs';
import {
  advanceRenderedTime,
  renderWithProviders,
} from '../../../tests/support/renderApp';
import {
  buildLocationFix,
  launchAppOnGrounds,
} from '../../../tests/support/sharingApp';
import {createTestServices} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  buildFriends,
  JONAS,
  MINA,
  OWN_UID,
} from '../../../tests/support/userBuilders';
import {routeFocused, selectPendingTarget} from '../../state/navigation/slice';
import {FriendsScreen} from './FriendsScreen';

async function renderFriendsScreen(options = {}) {
  const app = await launchAppOnGrounds(options);
  app.store.dispatch(routeFocused('Friends'));
  app.services.fixes.watchFriendFixes.emitValue([buildLocationFix()]);
  await renderWithProviders(<FriendsScreen />, app);
  return app;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceRenderedTime();
}

function receiveLinks({services}, links) {
  act(() => services.friends.watchLinks.emitValue(links));
}

it('disables the sharing switch until there is an account', async () => {
  const services = createTestServices();
  services.auth.signIn.mockImplementation(rejectAsUnavailable);

  await renderFriendsScreen({services});

  expect(
    screen.getByRole('switch', {name: 'Share my location'}),
  ).toBeDisabled();
});

it('warns that the last position may be visible after sharing is turned off offline', async () => {
  const {services} = await renderFriendsScreen();
  fireEvent.press(screen.getByRole('switch'));
  await advanceRenderedTime();
  act(() => services.network.setValue(false));

  fireEvent.press(screen.getByRole('switch'));

  expect(
    screen.getByText(/Friends may still see your last position/),
  ).toBeVisible();
});

it('says that adding a first friend turns sharing on', async () => {
  await renderFriendsScreen({friends: []});

  expect(
    screen.getByText('Adding a friend turns on location sharing.'),
  ).toBeVisible();
});

it('replaces the code field with a notice at 50 friends', async () => {
  await renderFriendsScreen({friends: buildFriends(50)});

  expect(screen.getByText('Your list is full')).toBeVisible();
  expect(screen.queryByLabelText('Friend’s code')).toBeNull();
});

it('copies the own code', async () => {
  const {services} = await renderFriendsScreen();

  await pressButton(/^Copy my code/);

  expect(services.share.copiedTexts.getValue()).toEqual(['K7QM4XWD']);
});

it('shares the own code', async () => {
  const {services} = await renderFriendsScreen();

  await pressButton('Share my code');

  expect(services.share.sharedTexts.getValue()).toEqual([
    expect.stringContaining('My code is K7QM 4XWD'),
  ]);
});

it('replaces the own code after a confirmation', async () => {
  const {services} = await renderFriendsScreen();
  services.friends.regenerateCode.mockResolvedValue('MNPQ2345');

  await pressButton('Get a new code');
  await pressButton('Replace code');

  expect(screen.getByText('MNPQ 2345')).toBeVisible();
});

it('reports a failure to replace the own code', async () => {
  await renderFriendsScreen();

  await pressButton('Get a new code');
  await pressButton('Replace code');

  expect(screen.getByText(/Couldn’t get a new code/)).toBeVisible();
});

it('shows the new name of a renamed friend', async () => {
  const app = await renderFriendsScreen();

  receiveLinks(app, [buildFriendLink({...MINA, displayName: 'Wilhelmina'})]);

  expect(screen.getByText('Wilhelmina')).toBeVisible();
});

it('opens the map on a friend from their row', async () => {
  const {store} = await renderFriendsScreen();

  await pressButton('Mina, At Foundry · just now');

  expect(selectPendingTarget(store.getState())).toEqual({
    screen: 'Map',
    selection: {kind: 'friend', uid: 'mina-uid'},
  });
});

it('starts directions to a friend from their sheet', async () => {
  const {store} = await renderFriendsScreen();

  await pressButton('More for Mina');
  await pressButton(/^Walk here/);

  expect(store.getState().map.directions).toMatchObject({label: 'Mina'});
});

it('removes a friend after a confirmation', async () => {
  const {services} = await renderFriendsScreen();

  await pressButton('More for Mina');
  await pressButton('Remove friend');
  await pressButton('Remove');

  expect(services.friends.removeLink.mock.calls).toEqual([['mina-uid']]);
});

it('declines a request after a confirmation', async () => {
  const app = await renderFriendsScreen();
  receiveLinks(app, [buildFriendLink(JONAS, {status: 'pending'})]);

  await pressButton('Decline Jonas');
  await pressButton('Decline request');

  expect(app.services.friends.declineRequest.mock.calls).toEqual([
    ['jonas-uid'],
  ]);
});

it('cancels a sent request', async () => {
  const app = await renderFriendsScreen();
  receiveLinks(app, [
    buildFriendLink(JONAS, {status: 'pending', requester: OWN_UID}),
  ]);

  await pressButton('Cancel request to Jonas');
  await pressButton('Cancel request');

  expect(app.services.friends.removeLink.mock.calls).toEqual([['jonas-uid']]);
});

it('accepts a crossed request from the sheet that entering its code opens', async () => {
  const {services} = await renderFriendsScreen();
  services.friends.sendRequest.mockResolvedValue({
    outcome: 'alreadyPending',
    link: buildFriendLink(JONAS, {status: 'pending'}),
  });
  fireEvent.changeText(screen.getByLabelText('Friend’s code'), 'MNPQ2345');

  await pressButton('Add');
  await pressButton('Accept');

  expect(services.friends.acceptRequest).toHaveBeenCalledWith('jonas-uid');
});
