import type {CollectionReference} from 'firebase-admin/firestore';

import type {ServerContext} from '../context';

/** One document per uid, from before the first step of its account deletion until after the last. */
export function getDeletionMarkers({
  firestore,
}: ServerContext): CollectionReference {
  return firestore.collection('accountDeletions');
}
