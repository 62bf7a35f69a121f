import {createUser} from '../../../functions/src/account/accountCreation';
import {
  deleteAccount,
  resumeAccountDeletions,
} from '../../../functions/src/account/accountDeletion';
import {findPathsContaining} from '../support/documentSearch';
import {
  addUsers,
  auth,
  buildCall,
  buildServerContext,
  closeProject,
  firestore,
  resetProject,
} from '../support/testProject';

const UID = 'deletedUser';
const CALL = buildCall(UID);

function failNextAuthDeletion() {
  jest
    .spyOn(auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('injected failure'));
}

async function failDeletionAtAuthRecord(uid: string) {
  failNextAuthDeletion();
  await Promise.allSettled([deleteAccount(buildCall(uid))]);
}

function runCleanup() {
  return resumeAccountDeletions(buildServerContext());
}

async function listAuthUids() {
  return (await auth.listUsers()).users.map(user => user.uid);
}

beforeEach(() => resetProject());
afterEach(() => jest.restoreAllMocks());
afterAll(closeProject);

describe.each([
  ['with a user document', () => addUsers([UID])],
  ['without a user document', () => auth.createUser({uid: UID})],
])(
  'after a failure at the Auth record of an account %s',
  (_kind, createAccount) => {
    beforeEach(async () => {
      await createAccount();
      await failDeletionAtAuthRecord(UID);
    });

    it('deletes the record in the scheduled cleanup', async () => {
      await runCleanup();

      expect(await listAuthUids()).toEqual([]);
    });

    it('leaves the uid in no document after the scheduled cleanup', async () => {
      await runCleanup();

      expect(await findPathsContaining(UID)).toEqual([]);
    });

    it('refuses createUser', async () => {
      await expect(
        createUser(CALL, {displayName: 'Alex'}),
      ).rejects.toMatchObject({
        details: 'accountDeleted',
      });
    });
  },
);

describe('the scheduled cleanup', () => {
  beforeEach(() => addUsers([UID, 'otherUser']));

  it('completes a deletion that only isDeleting records', async () => {
    await firestore.doc(`users/${UID}`).update({isDeleting: true});

    await runCleanup();

    expect(await listAuthUids()).toEqual(['otherUser']);
  });

  it('completes the other deletions when one fails again', async () => {
    await failDeletionAtAuthRecord(UID);
    await failDeletionAtAuthRecord('otherUser');
    failNextAuthDeletion();

    await Promise.allSettled([runCleanup()]);

    expect(await listAuthUids()).toEqual([UID]);
  });

  it('rejects when a deletion fails again', async () => {
    await failDeletionAtAuthRecord(UID);
    failNextAuthDeletion();

    await expect(runCleanup()).rejects.toThrow(
      '1 of 1 account deletions failed',
    );
  });
});

describe('a first createUser', () => {
  beforeEach(() => auth.createUser({uid: UID}));

  function attemptUserCreation() {
    return Promise.allSettled([createUser(CALL, {displayName: 'Alex'})]);
  }

  /** Runs `action` before the next read of an Auth record returns. */
  function runDuringNextAuthRead(action: () => unknown) {
    const getUsers = auth.getUsers.bind(auth);
    jest.spyOn(auth, 'getUsers').mockImplementationOnce(async identifiers => {
      const result = await getUsers(identifiers);
      await action();
      return result;
    });
  }

  it('leaves no document when it starts during deleteAccount', async () => {
    runDuringNextAuthRead(attemptUserCreation);

    await deleteAccount(CALL);

    expect(await findPathsContaining(UID)).toEqual([]);
  });

  it('leaves no document when deleteAccount starts during it', async () => {
    let deletion;
    runDuringNextAuthRead(() => {
      deletion = deleteAccount(CALL);
    });

    await attemptUserCreation();
    await deletion;

    expect(await findPathsContaining(UID)).toEqual([]);
  });
});
