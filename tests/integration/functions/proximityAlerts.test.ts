import {MINUTE_MS} from '../../../domain/time/units';
import {notifyProximitySearch} from '../../../functions/src/alerts/proximityAlerts';
import {
  buildCall,
  closeProject,
  linkFriends,
  listMessages,
  NOW_MS,
  resetProject,
} from '../support/testProject';

function searchForFriend(peerUid: string, nowMs = NOW_MS) {
  return notifyProximitySearch(buildCall('alex', nowMs), {peerUid});
}

beforeEach(async () => {
  await resetProject(['alex', 'mina', 'jonas']);
  await linkFriends('alex', 'mina');
});
afterAll(closeProject);

it('tells the friend who is looking for them', async () => {
  await searchForFriend('mina');

  expect(await listMessages('mina', 'proximitySearch')).toMatchObject([
    {senderUid: 'alex', expiresAt: NOW_MS + 5 * MINUTE_MS},
  ]);
});

it.each([
  [5 * MINUTE_MS - 1, 1],
  [5 * MINUTE_MS, 2],
])(
  'a second search after %i ms leaves %i messages',
  async (delayMs, expectedCount) => {
    await searchForFriend('mina');

    await searchForFriend('mina', NOW_MS + delayMs);

    expect(await listMessages('mina', 'proximitySearch')).toHaveLength(
      expectedCount,
    );
  },
);

it('limits each friend separately', async () => {
  await linkFriends('alex', 'jonas');
  await searchForFriend('mina');

  await searchForFriend('jonas');

  expect(await listMessages('jonas', 'proximitySearch')).toHaveLength(1);
});

it('refuses to notify a non-friend', async () => {
  await expect(searchForFriend('jonas')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
