import {z} from 'zod';

import {
  type FestivalRecords,
  festivalRecordsSchema,
  RECORD_COLLECTIONS,
  type RecordCollection,
} from '../../../domain/festival/schemas';
import {
  joinCollections,
  serializeCollection,
  splitCollections,
} from '../../../domain/festival/snapshotText';
import type {Clock} from '../../services/clock';

const BATCH_SIZE = 500;
/** A stage holds its distance to every other stage. */
const STAGE_BATCH_SIZE = 20;
const collectionSchema = z.array(z.unknown());

/** Equivalent to `festivalRecordsSchema.parse`, in batches, so that the app stays responsive. */
export async function parseSnapshot(
  text: string,
  clock: Clock,
): Promise<FestivalRecords> {
  async function parseCollection<Item>(
    schema: z.ZodType<Item[]>,
    value: unknown,
    batchSize: number = BATCH_SIZE,
  ): Promise<Item[]> {
    const items = collectionSchema.parse(value);
    const records: Item[] = [];
    for (let index = 0; index < items.length; index += batchSize) {
      await clock.waitForNextTask();
      records.push(...schema.parse(items.slice(index, index + batchSize)));
    }
    return records;
  }

  await clock.waitForNextTask();
  const json: Partial<Record<RecordCollection, unknown>> = {};
  for (const objectText of splitCollections(text)) {
    await clock.waitForNextTask();
    Object.assign(json, JSON.parse(objectText));
  }
  const {shape} = festivalRecordsSchema;
  return {
    stages: await parseCollection(shape.stages, json.stages, STAGE_BATCH_SIZE),
    artists: await parseCollection(shape.artists, json.artists),
    sets: await parseCollection(shape.sets, json.sets),
    pathNodes: await parseCollection(shape.pathNodes, json.pathNodes),
    pathEdges: await parseCollection(shape.pathEdges, json.pathEdges),
    facilities: await parseCollection(shape.facilities, json.facilities),
    areas: await parseCollection(shape.areas, json.areas),
  };
}

/** Equivalent to `serializeSnapshot`, with a task per collection. */
export async function serializeSnapshotAsync(
  records: FestivalRecords,
  clock: Clock,
): Promise<string> {
  const objectTexts: string[] = [];
  for (const collection of RECORD_COLLECTIONS) {
    await clock.waitForNextTask();
    objectTexts.push(serializeCollection(records, collection));
  }
  return joinCollections(objectTexts);
}
