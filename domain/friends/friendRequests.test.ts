import {
  buildFriendLink,
  JONAS,
  MINA,
  OWN_UID,
} from '../../tests/support/userBuilders';
import {DAY_MS} from '../time/units';
import {formatRequestTimeLeft, listFriendRequests} from './friendRequests';

const PENDING = {status: 'pending', createdAt: 0} as const;

it('lists requests in both directions, newest first', () => {
  const links = [
    buildFriendLink(MINA, PENDING),
    buildFriendLink(JONAS, {
      status: 'pending',
      createdAt: DAY_MS,
      requester: OWN_UID,
    }),
  ];

  expect(listFriendRequests(links, OWN_UID, DAY_MS)).toEqual([
    {peer: JONAS, isIncoming: false, expiresAt: 8 * DAY_MS},
    {peer: MINA, isIncoming: true, expiresAt: 7 * DAY_MS},
  ]);
});

it.each([
  [7 * DAY_MS - 1, 1],
  [7 * DAY_MS, 0],
])('lists a request that is %i ms old %i times', (nowMs, expectedCount) => {
  expect(
    listFriendRequests([buildFriendLink(MINA, PENDING)], OWN_UID, nowMs),
  ).toHaveLength(expectedCount);
});

it.each([{status: 'accepted'}, {status: 'declined'}, {source: 'pairing'}])(
  'omits a link with %j',
  overrides => {
    expect(
      listFriendRequests(
        [buildFriendLink(MINA, {...PENDING, ...overrides})],
        OWN_UID,
        0,
      ),
    ).toEqual([]);
  },
);

it.each([
  [7.001, '7 days left'],
  [6.2, '6 days left'],
  [1, '1 day left'],
  [0.9, 'Under a day left'],
])('formats %d days as "%s"', (dayCount, expected) => {
  expect(formatRequestTimeLeft(dayCount * DAY_MS, 0)).toBe(expected);
});
