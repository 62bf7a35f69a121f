import {createNodeBackend} from '../../dev/simulatedUsers/nodeBackend';
import {MINUTE_MS} from '../../domain/time/units';
import {captureScreen} from '../e2e/support/captureScreen';
import {expect, test} from '../e2e/support/fixtures';
import {
  enterFriendCode,
  getSharingSwitch,
  enableSharing,
  fillFriendList,
} from '../e2e/support/friendsScreen';
import {pressButton} from '../e2e/support/mapScreen';
import type {Phone} from '../e2e/support/phone';

const peerBackends = [];

test.afterEach(() =>
  Promise.all(peerBackends.splice(0).map(backend => backend.dispose())),
);

async function createPeer(displayName: string) {
  const backend = createNodeBackend();
  peerBackends.push(backend);
  await backend.auth.signIn();
  const {user} = await backend.account.createUser(displayName);
  return {backend, user};
}

async function receiveRequest(phone: Phone, displayName: string) {
  const peer = await createPeer(displayName);
  await peer.backend.friends.sendRequest((await phone.getAccount()).friendCode);
  return peer;
}

async function addFriend(phone: Phone, displayName: string, fix) {
  const {backend, user} = await receiveRequest(phone, displayName);
  await phone.page.getByRole('button', {name: `Accept ${displayName}`}).click();
  await phone.page
    .getByRole('button', {name: `More for ${displayName}`})
    .waitFor();
  const festivalId = 'harrowfield';
  await backend.account.uploadProfile(
    user.uid,
    {displayName, festivalId, sharing: true, pushEndpoint: null},
    1,
  );
  await backend.fixes.uploadFix(await backend.account.getUser(user.uid), {
    uid: user.uid,
    festivalId,
    accuracyM: 8,
    at: Date.now(),
    stageId: null,
    ...fix,
  });
}

async function addThreeFriends(phone: Phone) {
  const {stages} = await phone.getFestivalPack();
  const foundry = stages.find(({name}) => name === 'Foundry');
  const {centroid} = stages.find(({name}) => name === 'Big Top');
  await enableSharing(phone);
  await addFriend(phone, 'Priya', {
    ...centroid,
    at: Date.now() - 14 * MINUTE_MS,
  });
  await addFriend(phone, 'Jonas', {...centroid, at: Date.now() - MINUTE_MS});
  await addFriend(phone, 'Mina', {...foundry.centroid, stageId: foundry.id});
}

test('Friends before the first sign-in', async ({launchPhone}) => {
  const phone = await launchPhone();
  await phone.page.route('**/createUser', () => {});
  await phone.enterDisplayName('Alex');
  await phone.selectFestival('Harrowfield');
  await phone.setConnection('offline');
  await phone.openTab('Friends');
  await captureScreen(phone, 'friends-no-account');
});

test('Friends with no friends', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.openTab('Friends');
  await captureScreen(phone, 'friends-empty');

  await enterFriendCode(phone, '2222 2222');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.setPermission('location', 'blocked');
  await getSharingSwitch(phone).click();
  await captureScreen(phone, 'friends-errors');

  await pressButton(phone, 'Get a new code');
  await captureScreen(phone, 'friends-new-code');
});

test('Friends with requests', async ({openPhone}) => {
  const phone = await openPhone();
  const requester = await receiveRequest(phone, 'Maximiliana Featherstone');
  const recipient = await createPeer('Sam');
  await phone.setPermission('notifications', 'undetermined');
  await phone.openTab('Friends');
  await expect(phone.page.getByText('7 days left')).toBeVisible();
  await captureScreen(phone, 'friends-first-request');

  await enterFriendCode(phone, requester.user.friendCode);
  await phone.page.getByRole('dialog').waitFor();
  await captureScreen(phone, 'friends-crossed-request');

  await pressButton(phone, 'Decline');
  await captureScreen(phone, 'friends-decline');

  await pressButton(phone, 'Cancel');
  await enterFriendCode(phone, recipient.user.friendCode);
  await expect(phone.page.getByText('Sam', {exact: true})).toBeVisible();
  await captureScreen(phone, 'friends-requests');

  await pressButton(phone, 'Cancel request to Sam');
  await captureScreen(phone, 'friends-sent-request');
});

test('Friends with three friends', async ({openPhone}) => {
  const phone = await openPhone();
  await addThreeFriends(phone);
  await receiveRequest(phone, 'Theo');
  await expect(phone.page.getByText('Theo')).toBeVisible();
  await captureScreen(phone, 'friends');

  await pressButton(phone, 'More for Mina');
  await captureScreen(phone, 'friends-options');

  await phone.setConnection('offline');
  await pressButton(phone, 'Remove friend');
  await captureScreen(phone, 'friends-remove');

  await pressButton(phone, 'Remove');
  await getSharingSwitch(phone).click();
  await enterFriendCode(phone, 'WMWM 4XWD');
  await captureScreen(phone, 'friends-offline');
});

test('Friends at the limit', async ({openPhone}) => {
  const phone = await openPhone();
  await fillFriendList(phone);
  await phone.openTab('Friends');
  await captureScreen(phone, 'friends-limit');
});
