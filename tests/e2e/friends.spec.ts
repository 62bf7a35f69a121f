import {queryDocuments} from './support/emulatorDocuments';
import {expect, test} from './support/fixtures';
import {
  enterFriendCode,
  fillFriendList,
  openAlexAndMina,
  sendFriendRequest,
} from './support/friendsScreen';
import {scrollUntilVisible} from './support/lineupScreen';

test('entering the own code shows "That\'s you" and creates no request', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const {uid, friendCode} = await phone.getAccount();

  await enterFriendCode(phone, friendCode.toLowerCase());

  await expect(phone.page.getByRole('alert')).toHaveText("That's you");
  expect(
    await queryDocuments('friendLinks', 'users', 'array-contains', uid),
  ).toEqual([]);
});

test('the notification of a request opens it', async ({openPhone}) => {
  const [alex, mina] = await openAlexAndMina(openPhone);
  await sendFriendRequest(alex, mina);

  await mina.pressNotification('Alex sent you a friend request');

  await expect(
    mina.page.getByRole('button', {name: 'Accept Alex'}),
  ).toBeVisible();
});

test('a code entered offline is sent after a relaunch and a reconnect', async ({
  openPhone,
}) => {
  const [alex, mina] = await openAlexAndMina(openPhone);
  await alex.setConnection('offline');
  await sendFriendRequest(alex, mina);
  await alex.relaunchApp();

  await alex.setConnection('online');

  await expect(
    mina.page.getByRole('tab', {name: 'Friends, 1 request'}),
  ).toBeVisible({timeout: 30_000});
});

test('the last friend of a full list can be opened', async ({openPhone}) => {
  const phone = await openPhone();
  await fillFriendList(phone);
  await phone.openTab('Friends');
  const lastButton = phone.page.getByRole('button', {
    name: 'More for Friend 9',
  });

  await scrollUntilVisible(lastButton, {deltaY: 500});
  await lastButton.click();

  await expect(
    phone.page.getByRole('dialog').getByRole('heading', {name: 'Friend 9'}),
  ).toBeVisible();
});
