import {z} from 'zod';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  data: z.unknown(),
});

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({schemaVersion: SCHEMA_VERSION, data});
}

/** Throws when `text` is not a stored value of the current version that matches `schema`. */
export function parseStoredValue<Data>(
  text: string,
  schema: z.ZodType<Data>,
): Data {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}

export function getSliceKey(sliceName: string): string {
  return `slice/${sliceName}`;
}

export function getBackupKey(sliceName: string): string {
  return `backup/${sliceName}`;
}
