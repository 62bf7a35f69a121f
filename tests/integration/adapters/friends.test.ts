import {
  adminFirestore,
  closeAdminApp,
  closeClients,
  createClient,
  recordMessages,
  recordSubscription,
  type TestClient,
  uploadProfile,
} from '../support/testClients';

let alex: TestClient;
let mina: TestClient;

function recordLinks({friends, uid}: TestClient) {
  return recordSubscription(friends.watchLinks, uid);
}

beforeEach(async () => {
  alex = await createClient('Alex');
  mina = await createClient('Mina');
});
afterEach(closeClients);
afterAll(closeAdminApp);

describe('a request by code', () => {
  beforeEach(() => alex.friends.sendRequest(mina.friendCode));

  it.each([
    ['accepted', 'acceptRequest'],
    ['declined', 'declineRequest'],
  ] as const)(
    'shows as %s to the requester after %s',
    async (status, methodName) => {
      const links = await recordLinks(alex);

      await mina.friends[methodName](alex.uid);

      expect(
        await links.waitForValue(([link]) => link.status !== 'pending'),
      ).toMatchObject([{status}]);
    },
  );

  it('shows the new name of a renamed requester', async () => {
    const links = await recordLinks(mina);

    await uploadProfile(alex, {displayName: 'Sasha'});

    const [{displayNames}] = await links.waitForValue(
      ([link]) => link.displayNames[alex.uid] !== 'Alex',
    );
    expect(displayNames[alex.uid]).toBe('Sasha');
  });
});

describe('a push message', () => {
  beforeEach(() => alex.friends.sendRequest(mina.friendCode));

  it('is deleted after delivery', async () => {
    const snapshots = await recordSubscription<{size: number}>(
      (uid, {onData, onError}) =>
        adminFirestore
          .collection(`users/${uid}/pushMessages`)
          .onSnapshot(onData, onError),
      mina.uid,
    );
    await snapshots.waitForValue(({size}) => size === 1);

    await recordMessages(mina);

    const {size} = await snapshots.waitForValue(
      snapshot => snapshot.size !== 1,
    );
    expect(size).toBe(0);
  });

  it('is delivered once and in order with a later one', async () => {
    const messages = await recordMessages(mina);

    await mina.friends.acceptRequest(alex.uid);
    await alex.proximity.notifyFriend(mina.uid);

    await messages.waitForValue(({kind}) => kind === 'proximitySearch');
    expect(messages.values.map(({kind}) => kind)).toEqual([
      'friendRequest',
      'proximitySearch',
    ]);
  });
});

describe('a pairing', () => {
  beforeEach(async () => {
    const {serviceUuid} = await mina.pairing.createToken();
    await alex.pairing.requestPairing(serviceUuid);
  });

  it('is accepted by the second confirmation', async () => {
    const results = [
      await alex.pairing.confirmPairing(mina.uid),
      await mina.pairing.confirmPairing(alex.uid),
    ];

    expect(results).toEqual([{outcome: 'pending'}, {outcome: 'accepted'}]);
  });

  it("leaves the other user's links when it is cancelled", async () => {
    const links = await recordLinks(mina);
    await links.waitForValue(([link]) => link?.pairing);

    await alex.pairing.cancelPairing(mina.uid);

    expect(await links.waitForValue(([link]) => !link?.pairing)).toEqual([]);
  });
});
