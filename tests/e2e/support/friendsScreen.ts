import {linksReceived} from '../../../src/state/friends/slice';
import {buildFriendLink, buildFriends} from '../../support/userBuilders';
import {expect} from '@playwright/test';

import {readDocument} from './emulatorDocuments';
import type {Phone} from './phone';

export function openAlexAndMina(openPhone): Promise<Phone[]> {
  return Promise.all([openPhone(), openPhone({displayName: 'Mina'})]);
}

export function getSharingSwitch({page}: Phone) {
  return page.getByRole('switch', {name: 'Share my location'});
}

export async function enterFriendCode(phone: Phone, text: string) {
  await phone.openTab('Friends');
  await phone.page.getByRole('textbox', {name: 'Friend’s code'}).fill(text);
  await phone.page.getByRole('button', {name: 'Add', exact: true}).click();
}

export async function sendFriendRequest(requester: Phone, recipient: Phone) {
  const {friendCode} = await recipient.getAccount();
  await enterFriendCode(requester, friendCode);
}

export async function readStoredFix(phone: Phone) {
  const {uid} = await phone.getAccount();
  return readDocument(`fixes/${uid}`);
}

/** Resolves once the server has stored a fix. */
export async function enableSharing(phone: Phone) {
  await phone.openTab('Friends');
  await getSharingSwitch(phone).click();
  await expect.poll(() => readStoredFix(phone)).not.toBeNull();
}

/** Takes the phone offline, because the server would replace the 50 links. */
export async function fillFriendList(phone: Phone) {
  const {uid} = await phone.getAccount();
  const links = buildFriends(50).map(friend =>
    buildFriendLink(friend, {users: [uid, friend.uid]}),
  );
  await phone.setConnection('offline');
  await phone.page.evaluate(
    action => window.preview.store.dispatch(action),
    linksReceived(links),
  );
}
