import {DAY_MS} from '../../../domain/time/units';
import {
  acceptFriendRequest,
  declineFriendRequest,
  removeFriendLink,
} from '../../../functions/src/friends/requestResponses';
import {buildSharedDocuments} from '../support/documentBuilders';
import {
  addUsers,
  buildCall,
  closeProject,
  linkFriends,
  listMessages,
  NOW_MS,
  readData,
  readField,
  resetProject,
  sendRequest,
  setFriendCount,
  writeDocuments,
} from '../support/testProject';

const LINK_PATH = 'friendLinks/alex_mina';

function acceptAsMina(nowMs = NOW_MS) {
  return acceptFriendRequest(buildCall('mina', nowMs), {peerUid: 'alex'});
}

function listReaderUids(documents: object) {
  return Promise.all(
    Object.keys(documents).map(path => readField(path, 'readerUids')),
  );
}

beforeEach(async () => {
  await resetProject(['alex', 'mina', 'jonas']);
  await sendRequest('alex', 'mina');
});
afterAll(closeProject);

describe('accepting a request', () => {
  it('adds each user to the friends of the other', async () => {
    await acceptAsMina();

    expect(await readField('users/alex', 'friendUids')).toEqual(['mina']);
    expect(await readField('users/mina', 'friendUids')).toEqual(['alex']);
  });

  it.each([
    ['alex', 'mina'],
    ['mina', 'alex'],
  ])('shares every document of %s with %s', async (ownerUid, friendUid) => {
    await linkFriends(ownerUid, 'jonas');
    const documents = buildSharedDocuments(ownerUid, ['jonas'], NOW_MS);
    await writeDocuments(documents);

    await acceptAsMina();

    expect(await listReaderUids(documents)).toEqual(
      Array(7).fill(['jonas', friendUid]),
    );
  });

  it('notifies the requester', async () => {
    await acceptAsMina();

    expect(await listMessages('alex', 'friendAccepted')).toMatchObject([
      {senderUid: 'mina'},
    ]);
  });

  it('succeeds again on a retry without adding the friend twice', async () => {
    await acceptAsMina();

    expect(await acceptAsMina()).toEqual({outcome: 'accepted'});
    expect(await readField('users/mina', 'friendUids')).toEqual(['alex']);
  });

  it.each([
    [7 * DAY_MS - 1, 'accepted'],
    [7 * DAY_MS, 'expired'],
  ])('after %i ms is %s', async (ageMs, outcome) => {
    expect(await acceptAsMina(NOW_MS + ageMs)).toEqual({outcome});
  });

  it.each([
    ['the requester', 'alex', 'mina'],
    ['a third user', 'jonas', 'alex'],
  ])('is not possible for %s', async (_role, uid, peerUid) => {
    expect(await acceptFriendRequest(buildCall(uid), {peerUid})).toEqual({
      outcome: 'notFound',
    });
  });

  it('is not possible after it is declined', async () => {
    await declineFriendRequest(buildCall('mina'), {peerUid: 'alex'});

    expect(await acceptAsMina()).toEqual({outcome: 'notFound'});
  });

  it('is not possible after it is cancelled', async () => {
    await removeFriendLink(buildCall('alex'), {peerUid: 'mina'});

    expect(await acceptAsMina()).toEqual({outcome: 'notFound'});
  });

  it.each([
    ['mina', 'ownLimitReached'],
    ['alex', 'peerLimitReached'],
  ])('when %s has reached 50 friends gives %s', async (uid, outcome) => {
    await setFriendCount(uid, 50);

    expect(await acceptAsMina()).toEqual({outcome});
  });

  it('ends at exactly 50 friends after 20 concurrent accepts at 49', async () => {
    const requesterUids = Array.from(
      {length: 20},
      (_, index) => `requester${index}`,
    );
    await addUsers(requesterUids);
    await Promise.all(requesterUids.map(uid => sendRequest(uid, 'mina')));
    await setFriendCount('mina', 49);

    const results = await Promise.all(
      requesterUids.map(peerUid =>
        acceptFriendRequest(buildCall('mina'), {peerUid}),
      ),
    );

    expect(
      results.filter(result => result.outcome === 'accepted'),
    ).toHaveLength(1);
    expect(await readField('users/mina', 'friendUids')).toHaveLength(50);
  });
});

describe('declining', () => {
  it('has no effect when the requester does it', async () => {
    await declineFriendRequest(buildCall('alex'), {peerUid: 'mina'});

    expect(await readField(LINK_PATH, 'status')).toBe('pending');
  });

  it('has no effect on an accepted request', async () => {
    await acceptAsMina();

    await declineFriendRequest(buildCall('mina'), {peerUid: 'alex'});

    expect(await readField(LINK_PATH, 'status')).toBe('accepted');
  });
});

describe('removing a friend', () => {
  function removeMina() {
    return removeFriendLink(buildCall('alex'), {peerUid: 'mina'});
  }

  beforeEach(() => acceptAsMina());

  it('deletes the link', async () => {
    await removeMina();

    expect(await readData(LINK_PATH)).toBeUndefined();
  });

  it('succeeds again on a retry', async () => {
    await removeMina();

    await expect(removeMina()).resolves.toBeUndefined();
  });

  describe.each([
    ['alex', 'mina'],
    ['mina', 'alex'],
  ])('on the side of %s', (ownerUid, removedUid) => {
    const documents = buildSharedDocuments(
      ownerUid,
      ['jonas', removedUid],
      NOW_MS,
    );

    beforeEach(async () => {
      await linkFriends(ownerUid, 'jonas');
      await writeDocuments(documents);
    });

    it('leaves only the other friends as readers', async () => {
      await removeMina();

      expect(await listReaderUids(documents)).toEqual(Array(7).fill(['jonas']));
    });

    it('replaces the proximity key', async () => {
      await removeMina();

      expect(await readField(`proximityKeys/${ownerUid}`, 'keyHex')).toMatch(
        /^(?!a{64})[0-9a-f]{64}$/,
      );
    });

    it("deletes the reply to the other user's pin", async () => {
      const replyPath = `pinReplies/${ownerUid}_${removedUid}`;
      await writeDocuments({[replyPath]: {uid: ownerUid}});

      await removeMina();

      expect(await readData(replyPath)).toBeUndefined();
    });
  });
});
