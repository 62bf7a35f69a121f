import {z} from 'zod';

export const revisionsSchema = z.object({
  revision: z.int(),
  syncedRevision: z.int(),
});
export type Revisions = z.infer<typeof revisionsSchema>;

export const INITIAL_REVISIONS: Revisions = {revision: 0, syncedRevision: 0};

/** Follows the clock, so that the next revision exceeds the server's even after local data is lost. */
export function advanceRevision(value: Revisions, nowMs: number): void {
  value.revision = Math.max(value.revision + 1, nowMs);
}

export function markRevisionSynced(value: Revisions, revision: number): void {
  value.syncedRevision = Math.max(value.syncedRevision, revision);
}

/** The revision that awaits upload, or null. */
export function getPendingRevision({
  revision,
  syncedRevision,
}: Revisions): number | null {
  return revision > syncedRevision ? revision : null;
}
