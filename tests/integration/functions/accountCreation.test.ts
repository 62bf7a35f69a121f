import {createUser} from '../../../functions/src/account/accountCreation';
import {
  auth,
  buildCall,
  closeProject,
  firestore,
  NOW_MS,
  readData,
  resetProject,
} from '../support/testProject';

const ACCOUNT_DELETED_ERROR = {
  code: 'unauthenticated',
  details: 'accountDeleted',
};

function createAlex(displayName = 'Alex') {
  return createUser(buildCall('alex'), {displayName});
}

beforeEach(async () => {
  await resetProject();
  await auth.createUser({uid: 'alex'});
});
afterAll(closeProject);

it('creates a user with a code, no friends and sharing off', async () => {
  await createAlex();

  expect(await readData('users/alex')).toEqual({
    uid: 'alex',
    displayName: 'Alex',
    friendCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{8}$/),
    friendUids: [],
    sharing: false,
    festivalId: null,
    pushEndpoint: null,
    createdAt: NOW_MS,
    revision: 0,
  });
});

it('creates a 256-bit proximity key that nobody else can read', async () => {
  await createAlex();

  expect(await readData('proximityKeys/alex')).toEqual({
    uid: 'alex',
    keyHex: expect.stringMatching(/^[0-9a-f]{64}$/),
    readerUids: [],
  });
});

it('returns the existing user on a second call', async () => {
  const firstResult = await createAlex();

  expect(await createAlex('Renamed')).toEqual(firstResult);
});

it('reserves one code for two concurrent calls', async () => {
  await Promise.all([createAlex(), createAlex()]);

  expect(
    await firestore.collection('friendCodes').listDocuments(),
  ).toHaveLength(1);
});

it.each([
  ['whose Auth record is deleted', () => auth.deleteUser('alex')],
  [
    'whose Auth record is disabled',
    () => auth.updateUser('alex', {disabled: true}),
  ],
])('refuses a caller %s', async (_description, revokeAccount) => {
  await revokeAccount();

  await expect(createAlex()).rejects.toMatchObject(ACCOUNT_DELETED_ERROR);
});

it('refuses a caller whose deletion has started', async () => {
  await createAlex();
  await firestore.doc('users/alex').update({isDeleting: true});

  await expect(createAlex()).rejects.toMatchObject(ACCOUNT_DELETED_ERROR);
});
