import {createUser} from '../../../functions/src/account/accountCreation';
import {
  deleteAccount,
  resumeAccountDeletions,
} from '../../../functions/src/account/accountDeletion';
import {sendArrivalAlerts} from '../../../functions/src/alerts/arrivalAlerts';
import {sendPinAlerts} from '../../../functions/src/alerts/pinAlerts';
import {notifyProximitySearch} from '../../../functions/src/alerts/proximityAlerts';
import {regenerateFriendCode} from '../../../functions/src/friends/friendCodes';
import {sendFriendRequest} from '../../../functions/src/friends/friendRequests';
import {
  declineFriendRequest,
  removeFriendLink,
} from '../../../functions/src/friends/requestResponses';
import {
  createPairingToken,
  requestPairing,
} from '../../../functions/src/pairing/pairingRequests';
import {reportStats} from '../../../functions/src/stats/statsReports';
import {buildFestival} from '../../support/festivalBuilders';
import {
  buildFixOf,
  buildPinOf,
  buildSharedDocuments,
} from '../support/documentBuilders';
import {findPathsContaining} from '../support/documentSearch';
import {
  auth,
  buildCall,
  buildServerContext,
  closeProject,
  firestore,
  linkFriends,
  NOW_MS,
  readField,
  resetProject,
  sendRequest,
  writeDocuments,
} from '../support/testProject';

const UID = 'deletedUser';
const CALL = buildCall(UID);
const STATS_REPORT = {
  festivalId: 'harrowfield',
  totals: {stagesVisited: [], distanceM: 0, mainStageMinutes: 180},
};

async function runTriggers(uid: string) {
  const fix = {...buildFixOf(uid, NOW_MS), stageId: 'foundry'};
  await sendArrivalAlerts(buildServerContext(), {
    before: undefined,
    after: fix,
  });
  await sendPinAlerts(buildServerContext(), {
    before: undefined,
    after: buildPinOf(uid, NOW_MS),
  });
}

async function exerciseFriendFeatures(
  friendUidsByUid: Record<string, string[]>,
) {
  for (const [uid, friendUids] of Object.entries(friendUidsByUid)) {
    await writeDocuments(buildSharedDocuments(uid, friendUids, NOW_MS));
    await firestore.doc(`fixes/${uid}`).update({stageId: 'foundry'});
    await notifyProximitySearch(buildCall(uid), {peerUid: friendUids[0]});
  }
  for (const uid of Object.keys(friendUidsByUid)) {
    await runTriggers(uid);
  }
}

beforeEach(async () => {
  await resetProject([
    UID,
    'friend',
    'removed',
    'pending',
    'declining',
    'pairing',
  ]);
  await writeDocuments({'festivals/harrowfield': buildFestival()});
  await linkFriends(UID, 'friend');
  await linkFriends('removed', UID);
  await exerciseFriendFeatures({
    [UID]: ['friend', 'removed'],
    friend: [UID],
    removed: [UID],
  });
  await removeFriendLink(CALL, {peerUid: 'removed'});
  await sendRequest('pending', UID);
  await sendRequest(UID, 'declining');
  await declineFriendRequest(buildCall('declining'), {peerUid: UID});
  await sendFriendRequest(CALL, {friendCode: '22222222'});
  await regenerateFriendCode(CALL);
  await createPairingToken(CALL);
  await requestPairing(CALL, await createPairingToken(buildCall('pairing')));
  await reportStats(CALL, STATS_REPORT);
});
afterEach(() => jest.restoreAllMocks());
afterAll(closeProject);

it('starts from a user who is named in every collection of user data', async () => {
  const paths = await findPathsContaining(UID);

  expect(
    [...new Set(paths.map(path => path.split('/').at(-2)))].sort(),
  ).toEqual([
    'arrivalCooldowns',
    'badges',
    'favourites',
    'fixes',
    'friendCodes',
    'friendLinks',
    'pairingTokens',
    'pinAlerts',
    'pinReplies',
    'pins',
    'proximityKeys',
    'pushMessages',
    'rateLimits',
    'stats',
    'users',
  ]);
});

it('leaves the uid in no document of any collection', async () => {
  await deleteAccount(CALL);

  expect(await findPathsContaining(UID)).toEqual([]);
});

it('deletes the Auth record', async () => {
  await deleteAccount(CALL);

  await expect(auth.getUser(UID)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it("keeps a friend's documents and other friendships", async () => {
  await linkFriends('friend', 'pending');

  await deleteAccount(CALL);

  expect(await readField('pins/friend', 'readerUids')).toEqual(['pending']);
});

it('succeeds again after it has completed', async () => {
  await deleteAccount(CALL);

  await expect(deleteAccount(CALL)).resolves.toBeUndefined();
});

it('leaves the uid in no document when a friend deletes their account concurrently', async () => {
  await Promise.all([deleteAccount(CALL), deleteAccount(buildCall('friend'))]);

  expect(await findPathsContaining(UID)).toEqual([]);
});

it('lets neither a still-valid token nor a late event recreate a document', async () => {
  await deleteAccount(CALL);

  await Promise.allSettled([
    createUser(CALL, {displayName: 'Alex'}),
    sendRequest(UID, 'friend'),
    regenerateFriendCode(CALL),
    createPairingToken(CALL),
    reportStats(CALL, STATS_REPORT),
    runTriggers(UID),
  ]);

  expect(await findPathsContaining(UID)).toEqual([]);
});

describe('after a failure halfway', () => {
  beforeEach(async () => {
    jest.spyOn(firestore, 'collectionGroup').mockImplementationOnce(() => {
      throw new Error('injected failure');
    });
    await Promise.allSettled([deleteAccount(CALL)]);
  });

  it('keeps the Auth record, so that the phone can call again', async () => {
    expect(await auth.getUser(UID)).toMatchObject({disabled: false});
  });

  it.each([
    ['a second call', () => deleteAccount(CALL)],
    [
      'the scheduled cleanup',
      () => resumeAccountDeletions(buildServerContext()),
    ],
  ])('is completed by %s', async (_trigger, resumeDeletion) => {
    await resumeDeletion();

    expect(await findPathsContaining(UID)).toEqual([]);
  });
});
