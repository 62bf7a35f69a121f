import type {z} from 'zod';

interface QueryResult {
  docs: {data(): unknown}[];
}

/** Omits documents that do not match `schema`, so that one invalid document does not hide the others. */
export function parseDocuments<Value>(
  schema: z.ZodType<Value>,
  {docs}: QueryResult,
): Value[] {
  return docs.flatMap(document => {
    const result = schema.safeParse(document.data());
    return result.success ? [result.data] : [];
  });
}
