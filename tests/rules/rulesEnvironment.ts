import {readFileSync} from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';

import {
  closeProject,
  firestore,
  resetProject,
  TEST_PROJECT_ID,
} from '../integration/support/testProject';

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
  await resetProject(['owner']);
  await firestore
    .doc('users/owner')
    .update({friendUids: ['friend'], sharing: true, revision: 5});
  await firestore.doc('festivals/harrowfield').set({id: 'harrowfield'});
}
