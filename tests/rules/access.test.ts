import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';

import {RECORD_COLLECTIONS} from '../../domain/festival/schemas';
import {removeFriendLink} from '../../functions/src/friends/requestResponses';
import {buildSharedDocuments} from '../integration/support/documentBuilders';
import {
  buildCall,
  firestore,
  linkFriends,
  readData,
  resetProject,
  sendRequest,
  writeDocuments,
} from '../integration/support/testProject';
import {
  closeRulesProject,
  getClient,
  loadRules,
  SIGNED_OUT,
} from './rulesEnvironment';

const ROLES = [
  'owner',
  'friend',
  'pending',
  'removed',
  'nonFriend',
  SIGNED_OUT,
];
const FESTIVAL_PATHS = [
  'festivals',
  'festivalSnapshots',
  ...RECORD_COLLECTIONS,
].map(collectionId => `${collectionId}/harrowfield`);
const SERVER_ONLY_PATHS = [
  'friendCodes',
  'pairingTokens',
  'arrivalCooldowns',
  'rateLimits',
  'pinAlerts',
  'accountDeletions',
  'unknownCollection',
].map(collectionId => `${collectionId}/owner`);

const OWNER = ['owner'];
const OWNER_AND_FRIEND = ['owner', 'friend'];
const ACCESS_TABLE = [
  {path: 'users/owner', readers: OWNER, writers: OWNER, deleters: []},
  {
    path: 'users/owner/pushMessages/message',
    readers: OWNER,
    writers: [],
    deleters: OWNER,
  },
  {
    path: 'friendLinks/friend_owner',
    readers: OWNER_AND_FRIEND,
    writers: [],
    deleters: [],
  },
  {
    path: 'friendLinks/owner_pending',
    readers: ['owner', 'pending'],
    writers: [],
    deleters: [],
  },
  {
    path: 'fixes/owner',
    readers: OWNER_AND_FRIEND,
    writers: OWNER,
    deleters: OWNER,
  },
  ...[
    'pins/owner',
    'pinReplies/owner_friend',
    'favourites/owner_harrowfield',
  ].map(path => ({
    path,
    readers: OWNER_AND_FRIEND,
    writers: OWNER,
    deleters: [],
  })),
  ...[
    'stats/owner_harrowfield',
    'badges/owner_harrowfield_marathon',
    'proximityKeys/owner',
  ].map(path => ({path, readers: OWNER_AND_FRIEND, writers: [], deleters: []})),
  ...FESTIVAL_PATHS.map(path => ({
    path,
    readers: ROLES,
    writers: [],
    deleters: [],
  })),
  ...SERVER_ONLY_PATHS.map(path => ({
    path,
    readers: [],
    writers: [],
    deleters: [],
  })),
];

type DocumentRef = ReturnType<ReturnType<typeof getClient>['doc']>;

/** Tries the request as each role, each time on the unchanged document. */
async function listAllowedRoles(
  path: string,
  sendAsRole: (ref: DocumentRef, data: object) => Promise<unknown>,
) {
  const data = (await readData(path))!;
  const allowedRoles = [];
  for (const role of ROLES) {
    try {
      await sendAsRole(getClient(role).doc(path), data);
      allowedRoles.push(role);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
    }
    await firestore.doc(path).set(data);
  }
  return allowedRoles;
}

beforeAll(async () => {
  await loadRules();
  await resetProject(['owner', 'friend', 'pending', 'removed', 'nonFriend']);
  await linkFriends('owner', 'friend');
  await linkFriends('owner', 'removed');
  await sendRequest('pending', 'owner');
  await firestore.doc('users/owner').update({sharing: true});
  const ownedData = {uid: 'owner', readerUids: ['friend']};
  await writeDocuments({
    ...buildSharedDocuments('owner', ['friend', 'removed'], Date.now()),
    ...Object.fromEntries(
      [...FESTIVAL_PATHS, ...SERVER_ONLY_PATHS].map(path => [path, ownedData]),
    ),
    'users/owner/pushMessages/message': {senderUid: 'friend'},
  });
  await removeFriendLink(buildCall('owner'), {peerUid: 'removed'});
});
afterAll(closeRulesProject);

describe.each(ACCESS_TABLE)('$path', ({path, readers, writers, deleters}) => {
  it(`is read only by [${readers}]`, async () => {
    expect(
      await listAllowedRoles(path, ref => ref.get({source: 'server'})),
    ).toEqual(readers);
  });

  it(`is updated only by [${writers}]`, async () => {
    expect(await listAllowedRoles(path, (ref, data) => ref.set(data))).toEqual(
      writers,
    );
  });

  const creators = path === 'users/owner' ? [] : writers;
  it(`is created only by [${creators}]`, async () => {
    const allowedRoles = await listAllowedRoles(path, async (ref, data) => {
      await firestore.doc(path).delete();
      await ref.set(data);
    });

    expect(allowedRoles).toEqual(creators);
  });

  it(`is deleted only by [${deleters}]`, async () => {
    expect(await listAllowedRoles(path, ref => ref.delete())).toEqual(deleters);
  });
});

describe.each([
  'fixes',
  'pins',
  'pinReplies',
  'stats',
  'badges',
  'proximityKeys',
])('a query of %s', collectionId => {
  function querySharedWith(readerUid: string, role: string) {
    return getClient(role)
      .collection(collectionId)
      .where('readerUids', 'array-contains', readerUid)
      .get();
  }

  it.each([
    ['friend', 1],
    ['pending', 0],
    ['removed', 0],
    ['nonFriend', 0],
  ])('for documents shared with %s returns %i', async (role, expectedCount) => {
    const {size} = await assertSucceeds(querySharedWith(role, role));

    expect(size).toBe(expectedCount);
  });

  it.each(['pending', 'removed', 'nonFriend', SIGNED_OUT])(
    'by %s for documents shared with another user is refused',
    async role => {
      await assertFails(querySharedWith('friend', role));
    },
  );

  it('without a filter is refused', async () => {
    await assertFails(getClient('friend').collection(collectionId).get());
  });
});

it.each(['users', 'friendLinks', 'favourites', 'friendCodes', 'pairingTokens'])(
  'refuses to list %s',
  async collectionId => {
    await assertFails(getClient('owner').collection(collectionId).get());
  },
);

it('refuses a query for the push messages of all users', async () => {
  await assertFails(getClient('owner').collectionGroup('pushMessages').get());
});
