import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';

import {buildSharedDocuments} from '../integration/support/documentBuilders';
import {firestore} from '../integration/support/testProject';
import {
  closeRulesProject,
  loadRules,
  resetOwner,
  writeAsOwner,
} from './rulesEnvironment';

const DOCUMENTS = buildSharedDocuments('owner', ['friend'], Date.now());
const PATHS_WITH_REVISION = [
  'pins/owner',
  'pinReplies/owner_friend',
  'favourites/owner_harrowfield',
];

beforeAll(loadRules);
beforeEach(resetOwner);
afterAll(closeRulesProject);

describe.each(['fixes/owner', ...PATHS_WITH_REVISION])('%s', path => {
  const data = DOCUMENTS[path];
  const forgedFields = [
    {['uid' in data ? 'uid' : 'ownerUid']: 'friend'},
    {readerUids: ['friend', 'nonFriend']},
    {readerUids: []},
    {role: 'admin'},
    {isPaid: true},
  ];

  it('accepts an identical retry', async () => {
    await writeAsOwner(path, data);

    await assertSucceeds(writeAsOwner(path, data));
  });

  it.each(forgedFields)('refuses a create with %j', async fields => {
    await assertFails(writeAsOwner(path, {...data, ...fields}));
  });

  it.each(forgedFields)('refuses an update with %j', async fields => {
    await writeAsOwner(path, data);

    await assertFails(writeAsOwner(path, {...data, ...fields}));
  });

  it.each(Object.keys(data))('refuses a create without %s', async field => {
    const entries = Object.entries(data).filter(([key]) => key !== field);

    await assertFails(writeAsOwner(path, Object.fromEntries(entries)));
  });

  it.each(Object.keys(data))(
    'refuses a value of the wrong type in %s',
    async field => {
      await assertFails(writeAsOwner(path, {...data, [field]: [1]}));
    },
  );

  it('refuses a create once account deletion has started', async () => {
    await firestore.doc('users/owner').update({isDeleting: true});

    await assertFails(writeAsOwner(path, data));
  });

  it('refuses a create with the token of a deleted account', async () => {
    await firestore.doc('users/owner').delete();

    await assertFails(writeAsOwner(path, data));
  });
});

describe.each(PATHS_WITH_REVISION)('the revision of %s', path => {
  function writeRevision(revision: number) {
    return writeAsOwner(path, {...DOCUMENTS[path], revision});
  }

  beforeEach(() => writeRevision(1_800_000_000_000));

  it('can increase', async () => {
    await assertSucceeds(writeRevision(1_800_000_000_001));
  });

  it('cannot decrease', async () => {
    await assertFails(writeRevision(1_799_999_999_999));
  });
});
