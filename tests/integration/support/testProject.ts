import './emulatorEnvironment';

import {randomUUID} from 'node:crypto';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {createUser} from '../../../functions/src/account/accountCreation';
import {sendFriendRequest} from '../../../functions/src/friends/friendRequests';
import {acceptFriendRequest} from '../../../functions/src/friends/requestResponses';
import {parseTime} from '../../support/festivalBuilders';

/** Each test file has its own project, in which the emulators run no functions. */
export const TEST_PROJECT_ID = `demo-test-${randomUUID().slice(0, 8)}`;
/** The default time of a handler call: 38 hours after `buildFestival()` starts. */
export const NOW_MS = parseTime('20:00');

const app = initializeApp({projectId: TEST_PROJECT_ID}, TEST_PROJECT_ID);
export const firestore = getFirestore(app);
export const auth = getAuth(app);

export function buildServerContext(nowMs = NOW_MS) {
  return {firestore, auth, nowMs};
}

export function buildCall(uid: string, nowMs = NOW_MS) {
  return {...buildServerContext(nowMs), uid};
}

async function clearProject() {
  await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${TEST_PROJECT_ID}/databases/(default)/documents`,
    {method: 'DELETE'},
  );
  const {users} = await auth.listUsers();
  await Promise.all(users.map(user => auth.deleteUser(user.uid)));
}

/** Leaves only the given users, each with their uid as display name. */
export async function resetProject(uids: string[] = []) {
  await clearProject();
  await addUsers(uids);
}

export async function closeProject() {
  await clearProject();
  await deleteApp(app);
}

export async function addUsers(uids: string[]) {
  await Promise.all(
    uids.map(async uid => {
      await auth.createUser({uid});
      await createUser(buildCall(uid), {displayName: uid});
    }),
  );
}

export async function readData(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function readField(path: string, fieldPath: string) {
  return (await firestore.doc(path).get()).get(fieldPath);
}

export async function listMessages(uid: string, kind: string) {
  const {docs} = await firestore
    .collection(`users/${uid}/pushMessages`)
    .orderBy('createdAt')
    .get();
  return docs
    .map(document => document.data())
    .filter(message => message.kind === kind);
}

export async function sendRequest(
  requesterUid: string,
  recipientUid: string,
  nowMs = NOW_MS,
) {
  const friendCode = await readField(`users/${recipientUid}`, 'friendCode');
  return sendFriendRequest(buildCall(requesterUid, nowMs), {friendCode});
}

export async function linkFriends(requesterUid: string, recipientUid: string) {
  await sendRequest(requesterUid, recipientUid);
  await acceptFriendRequest(buildCall(recipientUid), {peerUid: requesterUid});
}

export async function setFriendCount(uid: string, friendCount: number) {
  await firestore.doc(`users/${uid}`).update({
    friendUids: Array.from(
      {length: friendCount},
      (_, index) => `friend${index}`,
    ),
  });
}

export async function writeDocuments(dataByPath: Record<string, object>) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(dataByPath)) {
    batch.set(firestore.doc(path), data);
  }
  await batch.commit();
}
