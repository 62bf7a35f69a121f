import {CALLABLES} from './callables';

const TOTALS = {stagesVisited: [], distanceM: 0, mainStageMinutes: 0};

it('trims a display name', () => {
  expect(
    CALLABLES.createUser.requestSchema.parse({displayName: ' Alex '}),
  ).toEqual({displayName: 'Alex'});
});

it('ignores case, spaces and dashes in a friend code', () => {
  expect(
    CALLABLES.sendFriendRequest.requestSchema.parse({
      friendCode: ' k7qm-4xwd ',
    }),
  ).toEqual({friendCode: 'K7QM4XWD'});
});

it.each([
  ['createUser', {displayName: '  '}],
  ['createUser', {displayName: 'a'.repeat(25)}],
  ['createUser', {displayName: 'Alex', isPaid: true}],
  ['deleteAccount', {uid: 'mina'}],
  ['sendFriendRequest', {friendCode: 'K7QM4XW0'}],
  ['acceptFriendRequest', {peerUid: ''}],
  ['acceptFriendRequest', {peerUid: 'mina/pushMessages/message'}],
  ['requestPairing', {serviceUuid: '70656e6e'}],
  [
    'reportStats',
    {festivalId: 'harrowfield', totals: {...TOTALS, distanceM: -1}},
  ],
  [
    'reportStats',
    {festivalId: 'harrowfield', totals: {...TOTALS, mainStageMinutes: 1.5}},
  ],
  [
    'reportStats',
    {festivalId: 'harrowfield', totals: {...TOTALS, stagesVisited: ['a/b']}},
  ],
] as const)('%s refuses %j', (name, request) => {
  expect(CALLABLES[name].requestSchema.safeParse(request).success).toBe(false);
});
