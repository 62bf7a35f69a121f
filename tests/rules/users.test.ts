import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteField, increment} from 'firebase/firestore';

import {firestore} from '../integration/support/testProject';
import {
  closeRulesProject,
  getClient,
  loadRules,
  resetOwner,
} from './rulesEnvironment';

function updateProfile(fields: object) {
  return getClient('owner')
    .doc('users/owner')
    .update({revision: 6, ...fields});
}

beforeAll(loadRules);
beforeEach(resetOwner);
afterAll(closeRulesProject);

it.each([
  {displayName: 'A'},
  {displayName: 'a'.repeat(24)},
  {displayName: '🎪'.repeat(24)},
  {displayName: '祭'.repeat(24)},
  {festivalId: 'neon-mesa'},
  {pushEndpoint: 'firestore:owner'},
  {sharing: false},
  {revision: 5},
  {revision: 1_800_000_000_000},
])('accepts a profile update with %j', async fields => {
  await assertSucceeds(updateProfile(fields));
});

it.each([
  {displayName: ''},
  {displayName: '   '},
  {displayName: 'a'.repeat(25)},
  {displayName: '🎪'.repeat(25)},
  {displayName: 7},
  {festivalId: 'a/b'},
  {pushEndpoint: 'firestore:friend'},
  {sharing: 'yes'},
  {revision: 4},
  {revision: 6.5},
])('refuses the invalid value %j', async fields => {
  await assertFails(updateProfile(fields));
});

it.each([
  {uid: 'friend'},
  {friendCode: 'AAAAAAAA'},
  {friendUids: ['friend', 'nonFriend']},
  {createdAt: 0},
  {isDeleting: true},
  {role: 'admin'},
  {isPaid: true},
])('refuses the server-only or unknown field %j', async fields => {
  await assertFails(updateProfile(fields));
});

it.each([
  'displayName',
  'sharing',
  'festivalId',
  'pushEndpoint',
  'revision',
  'friendUids',
])('refuses to delete %s', async field => {
  await assertFails(updateProfile({[field]: deleteField()}));
});

it('refuses a revision above the largest safe integer', async () => {
  await assertFails(
    updateProfile({revision: increment(Number.MAX_SAFE_INTEGER)}),
  );
});

it('refuses a profile update once account deletion has started', async () => {
  await firestore.doc('users/owner').update({isDeleting: true});

  await assertFails(updateProfile({displayName: 'Alex'}));
});
