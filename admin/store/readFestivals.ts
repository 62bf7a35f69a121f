import type {Firestore} from 'firebase-admin/firestore';

import {
  type FestivalPack,
  festivalRecordsSchema,
  festivalSchema,
} from '../../domain/festival/schemas';
import {PublisherError} from '../errors';

export async function listFestivalIds(firestore: Firestore): Promise<string[]> {
  const {docs} = await firestore.collection('festivals').select().get();
  return docs.map(document => document.id);
}

async function readChunkText(
  firestore: Firestore,
  chunkId: string,
): Promise<string> {
  const chunk = await firestore.doc(`festivalSnapshots/${chunkId}`).get();
  if (!chunk.exists) {
    throw new PublisherError(
      `snapshot chunk ${chunkId} is missing; run the command again, and if it fails again remove the festival first`,
    );
  }
  return chunk.get('text');
}

export async function readFestivalPack(
  firestore: Firestore,
  festivalId: string,
): Promise<FestivalPack | null> {
  const document = await firestore.doc(`festivals/${festivalId}`).get();
  if (!document.exists) {
    return null;
  }
  const festival = festivalSchema.parse(document.data());
  const texts = await Promise.all(
    festival.snapshotChunkIds.map(id => readChunkText(firestore, id)),
  );
  return {festival, ...festivalRecordsSchema.parse(JSON.parse(texts.join('')))};
}
