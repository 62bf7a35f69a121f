import {expect, test} from './support/fixtures';
import {openAlexAndMina, enableSharing} from './support/friendsScreen';
import {makeFriends} from './support/makeFriends';

test('acceptance 11: a deleted account leaves its friend’s screens and returns to First launch', async ({
  openPhone,
}) => {
  const [owner, friend] = await openAlexAndMina(openPhone);
  await makeFriends(owner, friend);
  await enableSharing(owner);
  await owner.openTab('Map');
  await owner.page
    .getByRole('button', {name: 'Meet Here', exact: true})
    .click();
  await owner.page.getByRole('button', {name: 'Drop pin'}).click();
  await owner.page
    .getByRole('dialog', {name: 'Your pin'})
    .getByRole('button', {name: 'Close'})
    .click();
  await friend.openTab('Map');
  await friend.page.getByRole('button', {name: /^Meet Alex/}).waitFor();

  await owner.openTab('Settings');
  await owner.page.getByRole('button', {name: /^Delete account/}).click();
  await owner.page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .pressSequentially('DELETE');
  await owner.page.getByRole('button', {name: 'Delete for good'}).click();

  await expect(
    owner.page.getByRole('textbox', {name: 'What should friends call you?'}),
  ).toHaveValue('');
  await expect(friend.page.getByRole('button', {name: /Alex/})).toHaveCount(0);
  await friend.openTab('Friends');
  await expect(friend.page.getByText('0 of 50')).toBeVisible();
});
