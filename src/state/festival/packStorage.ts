import {z} from 'zod';

import {hasPublishedRecordCounts} from '../../../domain/festival/recordDelta';
import {
  type Festival,
  type FestivalPack,
  type FestivalRecords,
  festivalSchema,
} from '../../../domain/festival/schemas';
import {splitIntoChunks} from '../../../domain/festival/textChunks';
import type {KeyValueStorage} from '../../services/deviceServices';
import {
  parseStoredValue,
  serializeStoredValue,
} from '../persistence/storedValue';

const MANIFEST_KEY_PREFIX = 'festivalManifest/';

const manifestSchema = z.object({
  festival: festivalSchema,
  chunkKeys: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

function getChunkKeyPrefix(festivalId: string): string {
  return `festivalChunk/${festivalId}/`;
}

async function readManifest(
  storage: KeyValueStorage,
  festivalId: string,
): Promise<Manifest> {
  const text = await storage.getItem(MANIFEST_KEY_PREFIX + festivalId);
  if (text === null) {
    throw new Error(`festivalId ${festivalId} has no stored manifest`);
  }
  return parseStoredValue(text, manifestSchema);
}

async function removeChunks(
  storage: KeyValueStorage,
  festivalId: string,
  retainedKeys: string[],
): Promise<void> {
  const keys = await storage.listKeys();
  await storage.removeItems(
    keys.filter(
      key =>
        key.startsWith(getChunkKeyPrefix(festivalId)) &&
        !retainedKeys.includes(key),
    ),
  );
}

export async function listStoredFestivalIds(
  storage: KeyValueStorage,
): Promise<string[]> {
  const keys = await storage.listKeys();
  return keys
    .filter(key => key.startsWith(MANIFEST_KEY_PREFIX))
    .map(key => key.slice(MANIFEST_KEY_PREFIX.length));
}

export async function readStoredFestival(
  storage: KeyValueStorage,
  festivalId: string,
): Promise<Festival> {
  return (await readManifest(storage, festivalId)).festival;
}

export function parsePack(
  festival: Festival,
  chunks: (string | null)[],
): FestivalPack {
  // The records were validated at download; validating them again would dominate the launch time.
  const records: FestivalRecords = JSON.parse(chunks.join(''));
  if (!hasPublishedRecordCounts(records, festival)) {
    throw new Error(
      `stored records of festivalId ${festival.id} differ from its recordCounts`,
    );
  }
  return {festival, ...records};
}

export async function readPack(
  storage: KeyValueStorage,
  festivalId: string,
): Promise<FestivalPack> {
  const {festival, chunkKeys} = await readManifest(storage, festivalId);
  const chunks = await Promise.all(chunkKeys.map(key => storage.getItem(key)));
  return parsePack(festival, chunks);
}

/** Writes the manifest last, so that a failure at any point leaves the previous version whole. */
export async function writePack(
  storage: KeyValueStorage,
  festival: Festival,
  snapshotText: string,
): Promise<void> {
  const versionPrefix = `${getChunkKeyPrefix(festival.id)}${festival.createdAt}-${festival.lineupVersion}/`;
  const chunkKeys: string[] = [];
  for (const chunk of splitIntoChunks(snapshotText)) {
    const key = versionPrefix + chunkKeys.length;
    await storage.setItem(key, chunk);
    chunkKeys.push(key);
  }
  await storage.setItem(
    MANIFEST_KEY_PREFIX + festival.id,
    serializeStoredValue({festival, chunkKeys}),
  );
  await removeChunks(storage, festival.id, chunkKeys);
}

export async function removePack(
  storage: KeyValueStorage,
  festivalId: string,
): Promise<void> {
  await storage.removeItems([MANIFEST_KEY_PREFIX + festivalId]);
  await removeChunks(storage, festivalId, []);
}
