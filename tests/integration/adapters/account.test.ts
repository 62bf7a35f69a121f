import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
} from '../../../dev/emulatorBackend';
import {
  closeAdminApp,
  closeClients,
  createClient,
  recordMessages,
  recordSubscription,
  type TestClient,
  uploadProfile,
} from '../support/testClients';

let alex: TestClient;

beforeEach(async () => {
  alex = await createClient('Alex');
});
afterEach(closeClients);
afterAll(closeAdminApp);

it('stores the registered push endpoint with the profile', async () => {
  await uploadProfile(alex, {pushEndpoint: await alex.push.register()});

  expect(await alex.account.getUser(alex.uid)).toMatchObject({
    pushEndpoint: `firestore:${alex.uid}`,
  });
});

it('delivers a regenerated code to the user listener', async () => {
  const users = await recordSubscription(alex.account.watchUser, alex.uid);

  const friendCode = await alex.friends.regenerateCode();

  expect(
    await users.waitForValue(user => user?.friendCode !== alex.friendCode),
  ).toMatchObject({friendCode});
});

it('keeps listeners open across a restart of the streams', async () => {
  const users = await recordSubscription(alex.account.watchUser, alex.uid);
  await users.waitForValue();

  await alex.connection.restartStreams();
  await uploadProfile(alex, {displayName: 'Sasha'});

  expect(await users.waitForValue(user => user?.revision)).toMatchObject({
    displayName: 'Sasha',
  });
});

it('reports a write that the rules deny as refused', async () => {
  await expect(uploadProfile(alex, {displayName: ''})).rejects.toMatchObject({
    code: 'refused',
  });
});

it('reports a listener that the rules deny as refused', async () => {
  const users = await recordSubscription(alex.account.watchUser, 'anotherUid');

  expect(await users.waitForError()).toMatchObject({code: 'refused'});
});

it('reports invalid function input as refused, and names the field', async () => {
  await expect(alex.friends.sendRequest('K7QM')).rejects.toMatchObject({
    code: 'refused',
    message: expect.stringContaining('friendCode'),
  });
});

it('refuses a function call without an ID token', async () => {
  const response = await fetch(
    `http://127.0.0.1:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/createUser`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({data: {displayName: 'Alex'}}),
    },
  );

  expect(response.status).toBe(401);
});

describe('after account deletion', () => {
  beforeEach(() => alex.account.deleteAccount());

  it('reports unauthenticated for the still-valid token', async () => {
    await expect(alex.account.createUser('Alex')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('serves a new account with the same adapters', async () => {
    await alex.auth.clearSession();
    await alex.auth.signIn();
    const {user} = await alex.account.createUser('Sasha');
    const mina = await createClient('Mina');

    await mina.friends.sendRequest(user.friendCode);
    const messages = await recordMessages(alex);

    expect(await messages.waitForValue()).toMatchObject({
      kind: 'friendRequest',
      senderUid: mina.uid,
    });
  });
});
