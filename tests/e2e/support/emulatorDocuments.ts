import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  where,
  type WhereFilterOp,
} from 'firebase/firestore/lite';

import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
} from '../../../dev/emulatorBackend';

const firestore = getFirestore(initializeApp({projectId: EMULATOR_PROJECT_ID}));
// The emulator applies no rules to the token "owner".
connectFirestoreEmulator(firestore, '127.0.0.1', EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

export async function readDocument(path: string) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.data() ?? null;
}

export async function queryDocuments(
  collectionPath: string,
  field: string,
  operator: WhereFilterOp,
  value: unknown,
) {
  const {docs} = await getDocs(
    query(collection(firestore, collectionPath), where(field, operator, value)),
  );
  return docs.map(snapshot => snapshot.data());
}
