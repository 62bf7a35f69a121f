import type {Auth} from 'firebase-admin/auth';
import type {Firestore, Transaction} from 'firebase-admin/firestore';

/** The dependencies of a handler. Tests pass their own project and time. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  nowMs: number;
}

export interface CallContext extends ServerContext {
  /** The caller. */
  uid: string;
}

/** Firestore requires every read of a transaction to precede its first write. */
export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

export function runTransaction<Result>(
  context: ServerContext,
  updateDocuments: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(transaction =>
    updateDocuments({...context, transaction}),
  );
}

/** The data of a document around one write; undefined where the document does not exist. */
export interface DocumentChange {
  before: unknown;
  after: unknown;
}
