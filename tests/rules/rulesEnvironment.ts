import {readFileSync} from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';

import {
  closeProject,
  resetProject,
  TEST_PROJECT_ID,
  writeDocuments,
} from '../integration/support/testProject';
import {buildUser} from '../support/userBuilders';

export const SIGNED_OUT = 'signedOut';

const clientsByUid = new Map<
  string,
  ReturnType<RulesTestContext['firestore']>
>();
let environment: RulesTestEnvironment;

export async function loadRules() {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: TEST_PROJECT_ID,
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
}

export async function closeRulesProject() {
  await environment.cleanup();
  await closeProject();
}

/** A Firestore client that the rules see as `uid`. */
export function getClient(uid: string) {
  if (!clientsByUid.has(uid)) {
    const context =
      uid === SIGNED_OUT
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid);
    clientsByUid.set(uid, context.firestore());
  }
  return clientsByUid.get(uid)!;
}

export function writeAsOwner(path: string, data: object) {
  return getClient('owner').doc(path).set(data);
}

/** Leaves one user, `owner`, who has the friend `friend` and sharing on. */
export async function resetOwner() {
  await resetProject();
  await writeDocuments({
    'users/owner': buildUser({
      uid: 'owner',
      friendUids: ['friend'],
      sharing: true,
      revision: 5,
    }),
    'festivals/harrowfield': {id: 'harrowfield'},
  });
}
