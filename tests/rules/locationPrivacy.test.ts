import {assertFails} from '@firebase/rules-unit-testing';

import {removeFriendLink} from '../../functions/src/friends/requestResponses';
import {buildFixOf} from '../integration/support/documentBuilders';
import {createRecorder} from '../integration/support/recorder';
import {
  buildCall,
  linkFriends,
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

beforeAll(loadRules);
beforeEach(async () => {
  await resetProject(['owner', 'friend', 'pending', 'nonFriend']);
  await linkFriends('owner', 'friend');
  await sendRequest('pending', 'owner');
  await writeDocuments({
    'fixes/owner': {...buildFixOf('owner', Date.now()), readerUids: ['friend']},
    'fixes/friend': {
      ...buildFixOf('friend', Date.now()),
      readerUids: ['owner'],
    },
  });
});
afterAll(closeRulesProject);

describe.each(['nonFriend', 'pending', SIGNED_OUT])('the role %s', role => {
  it('cannot get the fix', async () => {
    await assertFails(getClient(role).doc('fixes/owner').get());
  });

  it('cannot query for the fix', async () => {
    await assertFails(
      getClient(role).collection('fixes').where('uid', '==', 'owner').get(),
    );
  });

  it('cannot listen to the fix', async () => {
    const recorder = createRecorder();

    getClient(role)
      .doc('fixes/owner')
      .onSnapshot(recorder.onData, recorder.onError);

    expect(await recorder.waitForError()).toMatchObject({
      code: 'permission-denied',
    });
    expect(recorder.values).toEqual([]);
  });
});

describe('removing a friend', () => {
  function removeFriend() {
    return removeFriendLink(buildCall('owner'), {peerUid: 'friend'});
  }

  it.each([
    ['friend', 'fixes/owner'],
    ['owner', 'fixes/friend'],
  ])('keeps %s from reading %s', async (role, path) => {
    await removeFriend();

    await assertFails(getClient(role).doc(path).get());
  });

  it('ends their open document listener without waiting for another fix', async () => {
    const recorder = createRecorder<{metadata: {fromCache: boolean}}>();
    getClient('friend')
      .doc('fixes/owner')
      .onSnapshot(
        {includeMetadataChanges: true},
        recorder.onData,
        recorder.onError,
      );
    await recorder.waitForValue(snapshot => !snapshot.metadata.fromCache);

    await removeFriend();

    expect(await recorder.waitForError()).toMatchObject({
      code: 'permission-denied',
    });
  });

  it('drops the fix from their open query listener without waiting for another fix', async () => {
    const recorder = createRecorder<{
      size: number;
      metadata: {fromCache: boolean};
    }>();
    const unsubscribe = getClient('friend')
      .collection('fixes')
      .where('readerUids', 'array-contains', 'friend')
      .onSnapshot(
        {includeMetadataChanges: true},
        recorder.onData,
        recorder.onError,
      );
    await recorder.waitForValue(
      ({size, metadata}) => size === 1 && !metadata.fromCache,
    );

    await removeFriend();

    const {size} = await recorder.waitForValue(snapshot => snapshot.size !== 1);
    unsubscribe();
    expect(size).toBe(0);
  });
});
