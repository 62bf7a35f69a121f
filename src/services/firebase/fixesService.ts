import {
  collection,
  doc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import {locationFixSchema} from '../../../domain/location/schemas';
import type {FixesService} from '../backendServices';
import type {AdapterContext} from './adapterContext';
import {parseDocuments} from './documents';
import {runRequest} from './requests';

export function createFixesService({
  firestore,
  streams,
}: AdapterContext): FixesService {
  const fixes = collection(firestore, 'fixes');
  return {
    uploadFix: (owner, fix) =>
      runRequest('uploadFix', () =>
        setDoc(doc(fixes, owner.uid), {
          ...locationFixSchema.parse(fix),
          readerUids: owner.friendUids,
        }),
      ),
    listFriendFixes: uid =>
      runRequest('listFriendFixes', async () =>
        parseDocuments(
          locationFixSchema,
          await getDocs(
            query(fixes, where('readerUids', 'array-contains', uid)),
          ),
        ),
      ),
    watchFriendFixes: streams.watchFriendFixes,
  };
}
