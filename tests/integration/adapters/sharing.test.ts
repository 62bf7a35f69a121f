import {
  buildFavouritesOf,
  buildFixOf,
  buildPinOf,
  buildReplyOf,
  buildSharedDocuments,
} from '../support/documentBuilders';
import {
  adminFirestore,
  closeAdminApp,
  closeClients,
  createFriendClients,
  recordMessages,
  recordSubscription,
  type TestClient,
  uploadProfile,
} from '../support/testClients';

let alex: TestClient;
let mina: TestClient;

function isNonEmpty(items: unknown[]) {
  return items.length > 0;
}

async function shareFix(client: TestClient) {
  const fix = {...buildFixOf(client.uid, Date.now()), stageId: 'foundry'};
  await uploadProfile(client, {sharing: true});
  await client.fixes.uploadFix(client, fix);
  return fix;
}

/** Bypasses the rules and `reportStats`, which both need a published festival. */
async function seedDocumentOfAlex(collectionId: string) {
  const path = `${collectionId}/${alex.uid}_harrowfield`;
  await adminFirestore
    .doc(path)
    .set(buildSharedDocuments(alex.uid, [mina.uid], 1000)[path]);
}

beforeEach(async () => {
  [alex, mina] = await createFriendClients();
});
afterEach(closeClients);
afterAll(closeAdminApp);

describe('a fix', () => {
  it('can be fetched by a friend', async () => {
    const fix = await shareFix(alex);

    expect(await mina.fixes.listFriendFixes(mina.uid)).toEqual([fix]);
  });

  it('is still listed beside an invalid document', async () => {
    const fix = await shareFix(alex);
    await adminFirestore
      .doc(`fixes/invalid-${alex.uid}`)
      .set({readerUids: [mina.uid], lat: 'north'});

    expect(await mina.fixes.listFriendFixes(mina.uid)).toEqual([fix]);
  });

  it.each([
    ['sharing is turned off', () => uploadProfile(alex, {sharing: false})],
    ['the friend is removed', () => alex.friends.removeLink(mina.uid)],
    ['the account is deleted', () => alex.account.deleteAccount()],
  ])("leaves a friend's listener when %s", async (_action, revokeFix) => {
    const fixes = await recordSubscription(
      mina.fixes.watchFriendFixes,
      mina.uid,
    );
    await shareFix(alex);
    await fixes.waitForValue(isNonEmpty);

    await revokeFix();

    expect(await fixes.waitForValue(({length}) => length !== 1)).toEqual([]);
  });

  it('alerts a friend at the same stage', async () => {
    const messages = await recordMessages(mina);
    await shareFix(mina);

    await shareFix(alex);

    expect(
      await messages.waitForValue(({kind}) => kind === 'arrival'),
    ).toMatchObject({senderUid: alex.uid, stageId: 'foundry'});
  });
});

describe('a pin', () => {
  it('reaches a friend with emoji, right-to-left text and markup unchanged', async () => {
    const pins = await recordSubscription(mina.pins.watchFriendPins, mina.uid);
    const pin = {
      ...buildPinOf(alex.uid, Date.now()),
      note: '👨‍👩‍👧 عند العلم <b>now</b>',
    };

    await alex.pins.uploadPin(alex, pin, 1);

    expect(await pins.waitForValue(isNonEmpty)).toEqual([pin]);
  });

  it('alerts a friend', async () => {
    const messages = await recordMessages(mina);

    await alex.pins.uploadPin(alex, buildPinOf(alex.uid, Date.now()), 1);

    expect(
      await messages.waitForValue(({kind}) => kind === 'pin'),
    ).toMatchObject({senderUid: alex.uid, pinId: 'pin-1'});
  });

  it("leaves a friend's list when it is removed", async () => {
    await alex.pins.uploadPin(alex, buildPinOf(alex.uid, Date.now()), 1);
    const pins = await recordSubscription(mina.pins.watchFriendPins, mina.uid);
    await pins.waitForValue(isNonEmpty);

    await alex.pins.uploadPin(alex, null, 2);

    expect(await pins.waitForValue(value => !isNonEmpty(value))).toEqual([]);
  });

  it('leaves a tombstone without coordinates when it is removed', async () => {
    await alex.pins.uploadPin(alex, buildPinOf(alex.uid, Date.now()), 1);

    await alex.pins.uploadPin(alex, null, 2);

    const snapshot = await adminFirestore.doc(`pins/${alex.uid}`).get();
    expect(snapshot.data()).toEqual({
      ownerUid: alex.uid,
      isDeleted: true,
      readerUids: [mina.uid],
      revision: 2,
    });
  });

  it('is read back by its owner with its revision', async () => {
    const pin = buildPinOf(alex.uid, Date.now());
    await alex.pins.uploadPin(alex, pin, 1);

    expect(await alex.pins.getOwnPin(alex.uid)).toEqual({pin, revision: 1});
  });

  it('is read back as a tombstone once it is removed', async () => {
    await alex.pins.uploadPin(alex, null, 2);

    expect(await alex.pins.getOwnPin(alex.uid)).toEqual({
      pin: null,
      revision: 2,
    });
  });

  it('is read as null before the first upload', async () => {
    expect(await alex.pins.getOwnPin(alex.uid)).toBeNull();
  });

  it('is refused with an outdated list of friends', async () => {
    const outdatedOwner = {uid: alex.uid, friendUids: []};

    await expect(
      alex.pins.uploadPin(outdatedOwner, buildPinOf(alex.uid, Date.now()), 1),
    ).rejects.toMatchObject({code: 'refused'});
  });
});

it('delivers a reply to the owner of the pin', async () => {
  const replies = await recordSubscription(
    alex.pins.watchFriendReplies,
    alex.uid,
  );
  const reply = buildReplyOf(mina.uid, alex.uid, Date.now());

  await mina.pins.uploadReply(mina, reply, 1);

  expect(await replies.waitForValue(isNonEmpty)).toEqual([reply]);
});

describe('favourites', () => {
  beforeEach(() => seedDocumentOfAlex('favourites'));

  it('are listed for their owner as last uploaded', async () => {
    const favourites = {
      ...buildFavouritesOf(alex.uid),
      addedAtBySetId: {'mr.-fox/late': 2000},
      revision: 6,
    };

    await alex.favourites.uploadFavourites(alex, favourites);

    expect(await alex.favourites.listOwnFavourites(alex.uid)).toEqual([
      favourites,
    ]);
  });

  it("leave a friend's listener when they are no longer shared", async () => {
    const lists = await recordSubscription(
      mina.favourites.watchFriendFavourites,
      mina.uid,
    );
    await lists.waitForValue(isNonEmpty);

    await alex.favourites.uploadFavourites(alex, {
      ...buildFavouritesOf(alex.uid),
      isShared: false,
      revision: 6,
    });

    expect(await lists.waitForValue(({length}) => length !== 1)).toEqual([]);
  });
});

it.each([
  ['harrowfield', 1],
  ['neon-mesa', 0],
])(
  "lists, at %s, %i of a friend's Harrowfield stats",
  async (festivalId, expectedCount) => {
    await seedDocumentOfAlex('stats');

    expect(await mina.stats.listFriendStats(mina.uid, festivalId)).toHaveLength(
      expectedCount,
    );
  },
);

it('reports stats for an unpublished festival as refused', async () => {
  const totals = {stagesVisited: [], distanceM: 0, mainStageMinutes: 0};

  await expect(
    alex.stats.reportStats('unpublished', totals),
  ).rejects.toMatchObject({
    code: 'refused',
    message: expect.stringContaining('festivalId unpublished is not published'),
  });
});

it("delivers the user's own proximity key and their friend's", async () => {
  const keyLists = await recordSubscription(alex.proximity.watchKeys, alex.uid);

  const keys = await keyLists.waitForValue();

  expect(keys.map(key => key.uid).sort()).toEqual([alex.uid, mina.uid].sort());
});
