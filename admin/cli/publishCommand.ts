import type {FestivalRecords} from '../../domain/festival/schemas';
import {formatCount, formatInteger} from '../../domain/text/textFormat';
import {PublisherError} from '../errors';
import {planPublish} from '../plan/planPublish';
import {listSetChanges, type SetChanges} from '../plan/setChanges';
import {EMPTY_RECORDS} from '../records/buildRecords';
import {
  formatChangeCounts,
  formatSetChanges,
  formatSkippedSets,
  formatWriteCounts,
} from '../report/changeReport';
import type {FestivalSource} from '../source/readFestivalSource';
import {assertFestivalLimit, type FestivalStore} from '../store/festivalStore';
import {
  formatSourceReport,
  readCheckedSource,
  type SourceOptions,
} from './checkedSource';
import {
  type CommandContext,
  confirmOnRealProject,
  joinLines,
  runWithStore,
} from './commandContext';

export const MAX_CANCELLED_PERCENT = 20;

export interface PublishOptions extends SourceOptions {
  project: string;
  dryRun?: boolean;
  force?: boolean;
}

/** A truncated or filtered export would otherwise notify every attendee of cancellations. */
function findCancellationError(
  {cancelled}: SetChanges,
  {sets}: FestivalRecords,
): string | null {
  const activeCount = sets.filter(set => set.status !== 'cancelled').length;
  if (cancelled.length * 100 <= activeCount * MAX_CANCELLED_PERCENT) {
    return null;
  }
  return `this would cancel ${formatInteger(cancelled.length)} of ${formatCount(activeCount, 'set')}, more than ${MAX_CANCELLED_PERCENT}%; check that the lineup is complete, or pass --force`;
}

async function publishSource(
  source: FestivalSource,
  store: FestivalStore,
  options: PublishOptions,
  context: CommandContext,
): Promise<void> {
  const {id} = source.config;
  assertFestivalLimit(id, await store.listFestivalIds());
  const published = await store.readFestivalPack(id);
  const plan = planPublish(source, published, Date.now());
  context.writeOutput(formatSourceReport(source, plan.next));
  context.writeOutput(joinLines(['', ...formatSkippedSets(plan)]));
  if (published && !plan.hasChanges) {
    context.writeOutput(
      `No changes: "${id}" stays at version ${published.festival.lineupVersion}.\n`,
    );
    return;
  }

  const publishedRecords = published ?? EMPTY_RECORDS;
  const changes = listSetChanges(publishedRecords, plan.next);
  // A first version adds every set, so only a dry run lists them.
  const changeLines =
    published || options.dryRun
      ? formatSetChanges(changes, plan.next.festival)
      : [];
  context.writeOutput(
    joinLines([
      ...changeLines,
      formatChangeCounts(changes),
      formatWriteCounts(plan),
    ]),
  );
  const versionLabel = `version ${plan.next.festival.lineupVersion} of "${id}"`;
  const error = options.force
    ? null
    : findCancellationError(changes, publishedRecords);
  if (options.dryRun) {
    context.writeError(joinLines(error ? [`warning: ${error}`] : []));
    context.writeOutput(`Dry run: ${versionLabel} was not published.\n`);
    return;
  }
  if (error) {
    throw new PublisherError(error);
  }

  await confirmOnRealProject(
    context,
    options.project,
    `Publish ${versionLabel}`,
  );
  await store.commitPlan(plan);
  context.writeOutput(`Published ${versionLabel} to ${options.project}.\n`);
}

export async function runPublishCommand(
  directory: string,
  options: PublishOptions,
  context: CommandContext,
): Promise<void> {
  const source = readCheckedSource(directory, options, context);
  await runWithStore(context, options.project, store =>
    publishSource(source, store, options, context),
  );
}
