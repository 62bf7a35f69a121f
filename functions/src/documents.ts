import type {DocumentReference} from 'firebase-admin/firestore';
import type {z} from 'zod';

import type {TransactionContext} from './context';

/** Resolves to null when the document does not exist. */
export async function readDocument<Value>(
  {transaction}: TransactionContext,
  ref: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const snapshot = await transaction.get(ref);
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}
