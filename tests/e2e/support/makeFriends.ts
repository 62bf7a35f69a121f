import {expect} from '@playwright/test';

import type {Phone} from './phone';

function waitUntilFriend(phone: Phone, friendUid: string) {
  return phone.page.waitForFunction(
    uid => window.preview.getAccount().friendUids.includes(uid),
    friendUid,
  );
}

/** Links two phones through the backend adapters. Unlike the Friends screen, it leaves sharing off. */
export async function makeFriends(requester: Phone, recipient: Phone) {
  const requesterAccount = await requester.getAccount();
  const recipientAccount = await recipient.getAccount();
  // Both calls are idempotent, and can fail on contention with a phone's first profile upload.
  await expect(async () => {
    await requester.page.evaluate(
      friendCode => window.preview.services.friends.sendRequest(friendCode),
      recipientAccount.friendCode,
    );
    await recipient.page.evaluate(
      uid => window.preview.services.friends.acceptRequest(uid),
      requesterAccount.uid,
    );
  }).toPass();
  await waitUntilFriend(requester, recipientAccount.uid);
  await waitUntilFriend(recipient, requesterAccount.uid);
}
