import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

import {firestore} from './testProject';

/** The paths of all documents, at any depth, whose path or data contains `text`. */
export async function findPathsContaining(
  text: string,
  parent: Firestore | DocumentReference = firestore,
): Promise<string[]> {
  const collections = await parent.listCollections();
  const refs = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  const paths = await Promise.all(
    refs.flat().map(async ref => {
      const content = JSON.stringify([ref.path, (await ref.get()).data()]);
      const nestedPaths = await findPathsContaining(text, ref);
      return content.includes(text) ? [ref.path, ...nestedPaths] : nestedPaths;
    }),
  );
  return paths.flat();
}
