import {
  type FestivalPack,
  MAX_FESTIVAL_COUNT,
} from '../../domain/festival/schemas';
import {PublisherError} from '../errors';
import type {PublishPlan} from '../plan/planPublish';

/** The published festivals of one Firebase project. */
export interface FestivalStore {
  listFestivalIds(): Promise<string[]>;
  readFestivalPack(festivalId: string): Promise<FestivalPack | null>;
  /** Rejects, with nothing visible to readers, unless `plan.published` is still the current version. */
  commitPlan(plan: PublishPlan): Promise<void>;
  /** Resolves to false when there was nothing to remove. */
  removeFestival(festivalId: string): Promise<boolean>;
  close(): Promise<void>;
}

/** Firebase reserves the prefix for projects that exist only in the emulators. */
export function isEmulatorProject(projectId: string): boolean {
  return projectId.startsWith('demo-');
}

export function assertFestivalLimit(
  festivalId: string,
  publishedIds: readonly string[],
): void {
  if (
    !publishedIds.includes(festivalId) &&
    publishedIds.length >= MAX_FESTIVAL_COUNT
  ) {
    throw new PublisherError(
      `cannot add "${festivalId}": the app supports ${MAX_FESTIVAL_COUNT} festivals, and ${publishedIds.join(', ')} are published; run "npm run festival -- remove FESTIVAL_ID" first`,
    );
  }
}
