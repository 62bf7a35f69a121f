import type {Festival} from '../domain/festival/schemas';
import {PublisherError} from './errors';
import {planPublish} from './plan/planPublish';
import {formatInvalidRows} from './report/lineupReport';
import {readFestivalSource} from './source/readFestivalSource';
import type {FestivalStore} from './store/festivalStore';

/** Publishes from a script: no report, confirmation or cancellation limit. Resolves to the current version. */
export async function publishDirectory(
  store: FestivalStore,
  directory: string,
): Promise<Festival> {
  const source = readFestivalSource(directory);
  const {invalidRows} = source.lineup;
  if (invalidRows.length > 0) {
    throw new PublisherError(formatInvalidRows(invalidRows).join('\n'));
  }
  const published = await store.readFestivalPack(source.config.id);
  const plan = planPublish(source, published, Date.now());
  if (published && !plan.hasChanges) {
    return published.festival;
  }
  await store.commitPlan(plan);
  return plan.next.festival;
}
