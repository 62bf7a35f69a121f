import {z} from 'zod';

import type {TransactionContext} from './context';
import {readDocument} from './documents';

/** At most `maxCount` events in any `windowMs`. */
interface RateLimitRule {
  documentPath: string;
  /** Every uid in `documentPath`, so that account deletion finds the document. */
  uids: string[];
  maxCount: number;
  windowMs: number;
}

interface RateLimit {
  isReached: boolean;
  recordEvent(): void;
}

const eventLogSchema = z.object({eventTimes: z.array(z.number())});

export async function readRateLimit(
  context: TransactionContext,
  {documentPath, uids, maxCount, windowMs}: RateLimitRule,
): Promise<RateLimit> {
  const {firestore, transaction, nowMs} = context;
  const ref = firestore.doc(documentPath);
  const eventLog = await readDocument(context, ref, eventLogSchema);
  const recentTimes = (eventLog?.eventTimes ?? []).filter(
    timeMs => nowMs - timeMs < windowMs,
  );
  return {
    isReached: recentTimes.length >= maxCount,
    recordEvent() {
      transaction.set(ref, {
        uids,
        eventTimes: [...recentTimes, nowMs],
        expiresAt: nowMs + windowMs,
      });
    },
  };
}
